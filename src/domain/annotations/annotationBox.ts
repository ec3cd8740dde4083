import type { Annotation, PhotoLayer } from '../card';
import { getCropRect } from '../cropRect';
import { addVector, rotateVector, type Point, type Rect, type Size } from '../geometry';

/** An annotation's geometry in source pixels, which no crop changes. */
export interface AnnotationBox extends Size {
  center: Point;
  /** Clockwise degrees around `center`. */
  rotation: number;
}

export type LayerGeometry = Pick<PhotoLayer, 'crop' | 'width' | 'height'>;

/** Converts to the box's unrotated coordinate system, whose origin is the box centre. */
function convertToLocalPoint(box: AnnotationBox, sourcePoint: Point): Point {
  'worklet';
  const offset = { x: sourcePoint.x - box.center.x, y: sourcePoint.y - box.center.y };
  return rotateVector(offset, -box.rotation);
}

export function convertFromLocalPoint(box: AnnotationBox, localPoint: Point): Point {
  'worklet';
  return addVector(box.center, rotateVector(localPoint, box.rotation));
}

/** Returns 0 for a point inside `box`. */
export function getDistanceToBox(box: AnnotationBox, sourcePoint: Point): number {
  'worklet';
  const { x, y } = convertToLocalPoint(box, sourcePoint);
  return Math.hypot(
    Math.max(0, Math.abs(x) - box.width / 2),
    Math.max(0, Math.abs(y) - box.height / 2),
  );
}

/** Returns the smallest axis-aligned rectangle around the rotated `box`. */
export function getBoxBounds(box: AnnotationBox): Rect {
  const horizontalSide = rotateVector({ x: box.width, y: 0 }, box.rotation);
  const verticalSide = rotateVector({ x: 0, y: box.height }, box.rotation);
  const width = Math.abs(horizontalSide.x) + Math.abs(verticalSide.x);
  const height = Math.abs(horizontalSide.y) + Math.abs(verticalSide.y);
  return { x: box.center.x - width / 2, y: box.center.y - height / 2, width, height };
}

/** Ignores floating-point error. */
export function areBoxesEqual(first: AnnotationBox, second: AnnotationBox): boolean {
  const differences = [
    first.center.x - second.center.x,
    first.center.y - second.center.y,
    first.width - second.width,
    first.height - second.height,
    first.rotation - second.rotation,
  ];
  return differences.every((difference) => Math.abs(difference) < 1e-6);
}

export function getAnnotationBox(annotation: Annotation, layer: LayerGeometry): AnnotationBox {
  const cropRect = getCropRect(layer);
  return {
    center: {
      x: cropRect.x + (annotation.x + annotation.w / 2) * cropRect.width,
      y: cropRect.y + (annotation.y + annotation.h / 2) * cropRect.height,
    },
    width: annotation.w * cropRect.width,
    height: annotation.h * cropRect.height,
    rotation: annotation.rotation,
  };
}

/** Converts `box` to the fields that an annotation of `layer` stores. */
export function getAnnotationFields(
  box: AnnotationBox,
  layer: LayerGeometry,
): Pick<Annotation, 'x' | 'y' | 'w' | 'h' | 'rotation'> {
  const cropRect = getCropRect(layer);
  return {
    x: (box.center.x - box.width / 2 - cropRect.x) / cropRect.width,
    y: (box.center.y - box.height / 2 - cropRect.y) / cropRect.height,
    w: box.width / cropRect.width,
    h: box.height / cropRect.height,
    rotation: box.rotation,
  };
}

/** An arrow's box is as wide as its head, which is this multiple of its `strokeWidth`. */
export const ARROW_WIDTH_PER_STROKE = 6;

export function setAnnotationBox(
  annotation: Annotation,
  layer: LayerGeometry,
  box: AnnotationBox,
): Annotation {
  const strokeWidth =
    annotation.type === 'arrow' ? box.width / ARROW_WIDTH_PER_STROKE : annotation.strokeWidth;
  return { ...annotation, ...getAnnotationFields(box, layer), strokeWidth };
}

export function containsPoint(
  annotation: Annotation,
  layer: LayerGeometry,
  sourcePoint: Point,
): boolean {
  return getDistanceToBox(getAnnotationBox(annotation, layer), sourcePoint) === 0;
}
