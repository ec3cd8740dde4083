import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { MAX_STEP_COUNT, type PhotoLayer } from '../domain/card';
import type { Rect, Size } from '../domain/geometry';
import { resizeImage } from './drawImage';
import type { PhotoCache } from './photoCache';

/** Enough for a whole route in both layouts. */
export const MAX_COPY_COUNT = 2 * MAX_STEP_COUNT;
/** 20 MB. It exceeds the largest copy, a square Photo only export. */
const MAX_PIXEL_COUNT = 5e6;

/**
 * The most recently used photos, cropped and resized, without annotations. A photo is always drawn
 * through its copy, so the result does not depend on whether the copy was cached.
 */
export interface ResizedPhotoCache {
  prepareCopy(layer: PhotoLayer, size: Size): Promise<void>;
  /** `rect` must have whole-pixel values. */
  drawPhoto(canvas: SkCanvas, layer: PhotoLayer, rect: Rect): Promise<void>;
}

export function createResizedPhotoCache(photos: PhotoCache): ResizedPhotoCache {
  // In order of last use. A stored photo never changes, so an entry never becomes stale.
  const copies = new Map<string, SkImage>();

  function isOverLimit(): boolean {
    const pixelCounts = [...copies.values()].map((copy) => copy.width() * copy.height());
    const pixelCount = pixelCounts.reduce((sum, count) => sum + count, 0);
    return copies.size > MAX_COPY_COUNT || pixelCount > MAX_PIXEL_COUNT;
  }

  function storeCopy(key: string, copy: SkImage): SkImage {
    copies.delete(key);
    copies.set(key, copy);
    for (const [oldestKey, oldestCopy] of copies) {
      if (!isOverLimit()) break;
      copies.delete(oldestKey);
      oldestCopy.dispose();
    }
    return copy;
  }

  /** The copy is valid only during `onCopy`, since any later call can evict it. */
  async function loadCopy(
    { sourceUri, crop }: PhotoLayer,
    { width, height }: Size,
    onCopy: (copy: SkImage) => void,
  ): Promise<void> {
    const key = [sourceUri, crop.x, crop.y, crop.w, crop.h, width, height].join();
    const cachedCopy = copies.get(key);
    if (cachedCopy) return onCopy(storeCopy(key, cachedCopy));

    const { image, release } = await photos.acquirePhoto(sourceUri);
    try {
      // A concurrent call may have stored the copy during the decode.
      onCopy(storeCopy(key, copies.get(key) ?? resizeImage(image, crop, { width, height })));
    } finally {
      release();
    }
  }

  return {
    prepareCopy: (layer, size) => loadCopy(layer, size, () => undefined),
    drawPhoto: (canvas, layer, rect) =>
      loadCopy(layer, rect, (copy) => canvas.drawImage(copy, rect.x, rect.y)),
  };
}
