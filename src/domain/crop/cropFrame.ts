import { MIN_TOUCH_SIZE } from '../annotations/handles';
import type { BoxTransform } from '../annotations/transformBox';
import type { ViewTransform } from '../annotations/viewport';
import { clamp, getFitScale, type Point, type Rect, type Size } from '../geometry';

const MIN_SIDE_PER_SHORT_EDGE = 0.12;
/** In points. It keeps the corners away from the system's edge gestures. */
const CANVAS_MARGIN = 28;

export interface CropLimits {
  photoSize: Size;
  /** Width divided by height; `null` for a free crop. */
  aspectRatio: number | null;
}

/** The dragged side on each axis: -1, 0 or 1. Two zeros move the whole frame. */
export type CropHandle = Point;

/** Centres the whole photo on the canvas, with a margin. */
export function getCropView(photoSize: Size, canvasSize: Size): ViewTransform {
  const scale = getFitScale(photoSize, {
    width: Math.max(canvasSize.width - 2 * CANVAS_MARGIN, 1),
    height: Math.max(canvasSize.height - 2 * CANVAS_MARGIN, 1),
  });
  return {
    scale,
    x: (canvasSize.width - photoSize.width * scale) / 2,
    y: (canvasSize.height - photoSize.height * scale) / 2,
  };
}

function findSide(position: number, start: number, length: number): number | null {
  'worklet';
  const tolerance = MIN_TOUCH_SIZE / 2;
  if (position < start - tolerance || position > start + length + tolerance) return null;
  // The middle third of a small frame still moves it.
  const innerTolerance = Math.min(tolerance, length / 3);
  if (position <= start + innerTolerance) return -1;
  return position >= start + length - innerTolerance ? 1 : 0;
}

/** Both arguments are in canvas points. Returns `null` for a touch away from the frame. */
export function findCropHandle(frame: Rect, point: Point): CropHandle | null {
  'worklet';
  const x = findSide(point.x, frame.x, frame.width);
  const y = findSide(point.y, frame.y, frame.height);
  return x === null || y === null ? null : { x, y };
}

function getMaxLength(side: number, start: number, length: number, photoLength: number): number {
  'worklet';
  if (side === 0) return photoLength;
  return side > 0 ? photoLength - start : start + length;
}

function moveFrame(frame: Rect, translation: Point, photoSize: Size): Rect {
  'worklet';
  return {
    ...frame,
    x: clamp(frame.x + translation.x, 0, photoSize.width - frame.width),
    y: clamp(frame.y + translation.y, 0, photoSize.height - frame.height),
  };
}

/** Keeps the sides opposite `handle` fixed, or the centre on an axis where `handle` is 0. */
function resizeFrame(frame: Rect, handle: CropHandle, size: Size, limits: CropLimits): Rect {
  'worklet';
  const { photoSize, aspectRatio } = limits;
  const minSide = MIN_SIDE_PER_SHORT_EDGE * Math.min(photoSize.width, photoSize.height);
  const maxWidth = getMaxLength(handle.x, frame.x, frame.width, photoSize.width);
  const maxHeight = getMaxLength(handle.y, frame.y, frame.height, photoSize.height);
  const width = aspectRatio
    ? clamp(
        size.width,
        minSide * Math.max(aspectRatio, 1),
        Math.min(maxWidth, maxHeight * aspectRatio),
      )
    : clamp(size.width, minSide, maxWidth);
  const height = aspectRatio ? width / aspectRatio : clamp(size.height, minSide, maxHeight);
  const offset = {
    x: ((handle.x - 1) * (width - frame.width)) / 2,
    y: ((handle.y - 1) * (height - frame.height)) / 2,
  };
  return moveFrame({ x: frame.x, y: frame.y, width, height }, offset, photoSize);
}

/** `frame` and `translation` are in source pixels. The result is inside the photo. */
export function dragCropHandle(
  frame: Rect,
  handle: CropHandle,
  translation: Point,
  limits: CropLimits,
): Rect {
  'worklet';
  if (handle.x === 0 && handle.y === 0) return moveFrame(frame, translation, limits.photoSize);

  const width = frame.width + handle.x * translation.x;
  const height = frame.height + handle.y * translation.y;
  if (!limits.aspectRatio) return resizeFrame(frame, handle, { width, height }, limits);

  // Each dragged axis proposes a width; a corner takes the mean of both.
  const weightX = Math.abs(handle.x);
  const weightY = Math.abs(handle.y);
  const meanWidth = (weightX * width + weightY * height * limits.aspectRatio) / (weightX + weightY);
  return resizeFrame(frame, handle, { width: meanWidth, height }, limits);
}

/** Scales `frame` around its centre and moves it. A crop has no rotation. */
export function transformCropFrame(
  frame: Rect,
  { scale, translation }: BoxTransform,
  limits: CropLimits,
): Rect {
  const size = { width: frame.width * scale, height: frame.height * scale };
  return moveFrame(resizeFrame(frame, { x: 0, y: 0 }, size, limits), translation, limits.photoSize);
}
