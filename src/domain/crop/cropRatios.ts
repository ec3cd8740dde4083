import type { Crop } from '../card';
import { getCropRect } from '../cropRect';
import { clamp, getFitScale, getRectCenter, type Rect, type Size } from '../geometry';

export const CROP_RATIOS = ['free', '1:1', '4:3', '3:4'] as const;
export type CropRatio = (typeof CROP_RATIOS)[number];

/** Width divided by height, in pixels. */
export const ASPECT_RATIOS: Record<CropRatio, number | null> = {
  free: null,
  '1:1': 1,
  '4:3': 4 / 3,
  '3:4': 3 / 4,
};

/** Converts `rect` from source pixels. Clamping keeps rounding errors within the schema's range. */
export function convertRectToCrop(rect: Rect, photoSize: Size): Crop {
  const w = Math.min(rect.width / photoSize.width, 1);
  const h = Math.min(rect.height / photoSize.height, 1);
  return {
    x: clamp(rect.x / photoSize.width, 0, 1 - w),
    y: clamp(rect.y / photoSize.height, 0, 1 - h),
    w,
    h,
  };
}

/**
 * Returns a crop of `ratio` around the centre of `crop`. It keeps the long edge where the photo
 * allows, so that switching between ratios does not shrink the frame each time.
 */
export function fitCropToRatio(crop: Crop, layer: Size, ratio: CropRatio): Crop {
  const aspectRatio = ASPECT_RATIOS[ratio];
  if (aspectRatio === null) return crop;

  const rect = getCropRect({ crop, width: layer.width, height: layer.height });
  const spansPhoto = Math.max(crop.w, crop.h) > 0.999;
  const maxHeight = getFitScale({ width: aspectRatio, height: 1 }, layer);
  const longEdge = Math.max(rect.width, rect.height);
  const height = spansPhoto ? maxHeight : Math.min(longEdge / Math.max(aspectRatio, 1), maxHeight);
  const width = height * aspectRatio;
  const center = getRectCenter(rect);
  return convertRectToCrop(
    { x: center.x - width / 2, y: center.y - height / 2, width, height },
    layer,
  );
}
