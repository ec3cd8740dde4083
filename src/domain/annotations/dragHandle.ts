import { addVector, rotateVector, type Point, type Rect, type Size } from '../geometry';
import { convertFromLocalPoint, type AnnotationBox } from './annotationBox';
import type { Shape } from './shape';
import { limitPoint, limitScale, limitSide, snapRotation } from './transformBox';

/** A drag of a handle, in source pixels. */
export interface HandleDrag {
  /** See `Handle.side`. */
  side: Point;
  start: Point;
  translation: Point;
}

function getAngleDegrees(from: Point, to: Point): number {
  'worklet';
  return (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
}

/** Moves an arrow's tip or tail; the other end stays fixed. */
export function dragEndpoint(box: AnnotationBox, drag: HandleDrag, photoRect: Rect): AnnotationBox {
  'worklet';
  const sign = drag.side.y;
  const anchor = convertFromLocalPoint(box, { x: 0, y: (-sign * box.height) / 2 });
  const start = convertFromLocalPoint(box, { x: 0, y: (sign * box.height) / 2 });
  const end = limitPoint(addVector(start, drag.translation), start, photoRect);
  const length = Math.hypot(end.x - anchor.x, end.y - anchor.y);
  const height = Math.max(length, Math.min(box.width, box.height));
  const rotation = snapRotation(getAngleDegrees(anchor, end) - sign * 90);
  const center = addVector(anchor, rotateVector({ x: 0, y: (sign * height) / 2 }, rotation));
  return { center: limitPoint(center, box.center, photoRect), width: box.width, height, rotation };
}

function getDraggedSize({ type, box }: Shape, drag: HandleDrag, photoRect: Rect): Size {
  'worklet';
  const localTranslation = rotateVector(drag.translation, -box.rotation);
  const width = box.width + drag.side.x * localTranslation.x;
  const height = box.height + drag.side.y * localTranslation.y;
  if (type !== 'text') {
    return {
      width: limitSide(width, box.width, photoRect),
      height: limitSide(height, box.height, photoRect),
    };
  }
  // A label keeps its proportions: the dragged corner is projected onto the diagonal.
  const projection = (width * box.width + height * box.height) / (box.width ** 2 + box.height ** 2);
  const scale = limitScale(projection, box, photoRect);
  return { width: box.width * scale, height: box.height * scale };
}

/** Resizes `shape`; the opposite corner stays fixed. */
export function dragCorner(shape: Shape, drag: HandleDrag, photoRect: Rect): AnnotationBox {
  'worklet';
  const { box } = shape;
  const { width, height } = getDraggedSize(shape, drag, photoRect);
  const center = convertFromLocalPoint(box, {
    x: (drag.side.x * (width - box.width)) / 2,
    y: (drag.side.y * (height - box.height)) / 2,
  });
  return { ...box, center: limitPoint(center, box.center, photoRect), width, height };
}

export function dragRotation(box: AnnotationBox, drag: HandleDrag): AnnotationBox {
  'worklet';
  const end = addVector(drag.start, drag.translation);
  const angle = getAngleDegrees(box.center, end) - getAngleDegrees(box.center, drag.start);
  return { ...box, rotation: snapRotation(box.rotation + angle) };
}
