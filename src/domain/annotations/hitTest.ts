import type { Point, Size } from '../geometry';
import { getDistanceToBox } from './annotationBox';
import { getHandles, getSelectionFrame, MIN_TOUCH_SIZE, type Handle } from './handles';
import type { Shape } from './shape';
import { projectPoint, unprojectPoint, type ViewTransform } from './viewport';

/** How much a shape's size counts against it, so that one inside a larger one stays selectable. */
const SIZE_PENALTY = 0.25;

export function isShapeHit(shape: Shape, canvasPoint: Point, view: ViewTransform): boolean {
  'worklet';
  return getDistanceToBox(getSelectionFrame(shape.box, view), canvasPoint) === 0;
}

/** Among the shapes within touch tolerance, prefers the near, then the small, then the topmost. */
export function findShapeAt(
  shapes: Shape[],
  canvasPoint: Point,
  view: ViewTransform,
): Shape | null {
  'worklet';
  const sourcePoint = unprojectPoint(canvasPoint, view);
  let bestShape: Shape | null = null;
  let bestScore = Infinity;
  for (const shape of shapes) {
    const { box } = shape;
    const score =
      getDistanceToBox(box, sourcePoint) + SIZE_PENALTY * Math.sqrt(box.width * box.height);
    if (score <= bestScore && isShapeHit(shape, canvasPoint, view)) {
      bestShape = shape;
      bestScore = score;
    }
  }
  return bestShape;
}

/** A touch that is nearer to the shape's centre than to any handle finds none, and so moves it. */
export function findHandleAt(
  shape: Shape,
  canvasPoint: Point,
  view: ViewTransform,
  canvasSize: Size,
): Handle | null {
  'worklet';
  const getDistance = ({ x, y }: Point) => Math.hypot(x - canvasPoint.x, y - canvasPoint.y);
  let nearestHandle: Handle | null = null;
  let maxDistance = Math.min(MIN_TOUCH_SIZE / 2, getDistance(projectPoint(shape.box.center, view)));
  for (const handle of getHandles(shape, view, canvasSize)) {
    const distance = getDistance(handle.position);
    if (distance <= maxDistance) {
      nearestHandle = handle;
      maxDistance = distance;
    }
  }
  return nearestHandle;
}
