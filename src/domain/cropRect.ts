import type { PhotoLayer } from './card';
import type { Rect } from './geometry';

/** Returns the visible part of a layer's photo, in source pixels. */
export function getCropRect({
  crop,
  width,
  height,
}: Pick<PhotoLayer, 'crop' | 'width' | 'height'>): Rect {
  return { x: crop.x * width, y: crop.y * height, width: crop.w * width, height: crop.h * height };
}

/** Returns the cropped photo's width divided by its height. */
export function getAspectRatio(layer: PhotoLayer): number {
  const { width, height } = getCropRect(layer);
  return width / height;
}
