import type { Point, Size } from '../geometry';
import { convertFromLocalPoint, type AnnotationBox } from './annotationBox';
import type { Shape } from './shape';
import { projectPoint, type ViewTransform } from './viewport';

// All lengths in this file are in points.
export const MIN_TOUCH_SIZE = 44;
const FRAME_PADDING = 8;
const ROTATE_HANDLE_DISTANCE = 34;

export interface Handle {
  kind: 'endpoint' | 'corner' | 'rotate';
  /** The side of the unrotated box on each axis: -1, 0 or 1. An arrow's tip has `y` 1. */
  side: Point;
  /** On the canvas. */
  position: Point;
}

/** Returns the frame around `box` on the canvas. Its minimum size keeps the handles apart. */
export function getSelectionFrame(box: AnnotationBox, view: ViewTransform): AnnotationBox {
  'worklet';
  return {
    center: projectPoint(box.center, view),
    width: Math.max(box.width * view.scale + 2 * FRAME_PADDING, MIN_TOUCH_SIZE),
    height: Math.max(box.height * view.scale + 2 * FRAME_PADDING, MIN_TOUCH_SIZE),
    rotation: box.rotation,
  };
}

export function getHandles(
  { type, box }: Pick<Shape, 'type' | 'box'>,
  view: ViewTransform,
  canvasSize: Size,
): Handle[] {
  'worklet';
  const frame = getSelectionFrame(box, view);
  const createHandle = (kind: Handle['kind'], x: number, y: number): Handle => {
    const distanceY = frame.height / 2 + (kind === 'rotate' ? ROTATE_HANDLE_DISTANCE : 0);
    const position = convertFromLocalPoint(frame, { x: (x * frame.width) / 2, y: y * distanceY });
    return { kind, side: { x, y }, position };
  };
  if (type === 'arrow') return [createHandle('endpoint', 0, 1), createHandle('endpoint', 0, -1)];

  const upperHandle = createHandle('rotate', 0, -1);
  const { x, y } = upperHandle.position;
  const isOnCanvas = Math.min(x, y, canvasSize.width - x, canvasSize.height - y) >= FRAME_PADDING;
  return [
    createHandle('corner', -1, -1),
    createHandle('corner', 1, -1),
    createHandle('corner', 1, 1),
    createHandle('corner', -1, 1),
    isOnCanvas ? upperHandle : createHandle('rotate', 0, 1),
  ];
}
