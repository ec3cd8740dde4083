import { addVector, clamp, type Point, type Rect } from '../geometry';
import type { AnnotationBox } from './annotationBox';
import { getBaseLength } from './thickness';

const SNAP_INTERVAL = 45;
const SNAP_TOLERANCE = 4;
const MIN_SIDE_PER_BASE_LENGTH = 0.012;
const MAX_SIDE_PER_LONG_EDGE = 1.5;

export interface BoxTransform {
  /** In source pixels. */
  translation: Point;
  scale: number;
  /** Clockwise degrees. */
  rotation: number;
}

export const IDENTITY_TRANSFORM: BoxTransform = {
  translation: { x: 0, y: 0 },
  scale: 1,
  rotation: 0,
};

/** Snaps `degrees` to a nearby multiple of 45 and wraps it into [0, 360). */
export function snapRotation(degrees: number): number {
  'worklet';
  const nearest = Math.round(degrees / SNAP_INTERVAL) * SNAP_INTERVAL;
  const snapped = Math.abs(degrees - nearest) <= SNAP_TOLERANCE ? nearest : degrees;
  return ((snapped % 360) + 360) % 360;
}

// A crop can leave an annotation outside the limits below. Each limit therefore includes the
// start value, so that the annotation does not jump when it is touched.

export function limitPoint(point: Point, start: Point, photoRect: Rect): Point {
  'worklet';
  const { x, y, width, height } = photoRect;
  return {
    x: clamp(point.x, Math.min(x, start.x), Math.max(x + width, start.x)),
    y: clamp(point.y, Math.min(y, start.y), Math.max(y + height, start.y)),
  };
}

export function limitSide(length: number, startLength: number, photoRect: Rect): number {
  'worklet';
  const minLength = MIN_SIDE_PER_BASE_LENGTH * getBaseLength(photoRect);
  const maxLength = MAX_SIDE_PER_LONG_EDGE * Math.max(photoRect.width, photoRect.height);
  return clamp(length, Math.min(minLength, startLength), Math.max(maxLength, startLength));
}

export function limitScale(scale: number, box: AnnotationBox, photoRect: Rect): number {
  'worklet';
  const side = scale < 1 ? Math.min(box.width, box.height) : Math.max(box.width, box.height);
  return limitSide(side * scale, side, photoRect) / side;
}

/** Scales and rotates `box` around its centre, which stays inside `photoRect`. */
export function transformBox(
  box: AnnotationBox,
  { translation, scale, rotation }: BoxTransform,
  photoRect: Rect,
): AnnotationBox {
  'worklet';
  const limitedScale = limitScale(scale, box, photoRect);
  const center = addVector(box.center, translation);
  return {
    center: limitPoint(center, box.center, photoRect),
    width: box.width * limitedScale,
    height: box.height * limitedScale,
    rotation: rotation === 0 ? box.rotation : snapRotation(box.rotation + rotation),
  };
}
