import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';

import {
  getAnnotationBox,
  getBoxBounds,
  getDistanceToBox,
  type AnnotationBox,
} from '../../domain/annotations/annotationBox';
import type { Annotation, PhotoLayer } from '../../domain/card';
import { getCropRect } from '../../domain/cropRect';
import type { Rect } from '../../domain/geometry';
import { createSurface } from '../images';

const GRID_SIZE = 48;
/** Source pixels between a sample and any mosaic; a sampled pixel is never partly covered. */
const MIN_CLEARANCE = 2;
const BAND_WIDTH_PER_LONG_SIDE = 0.15;
const MIN_BAND_WIDTH = 8;
/** For a region with no uncovered pixel around it. */
const NEUTRAL_COLOR = '#8C8782';

/** Returns the axis-aligned bounds of `box` plus `margin`, cut to `limit`. */
function getSampleRect(box: AnnotationBox, margin: number, limit: Rect): Rect {
  const bounds = getBoxBounds(box);
  const x = Math.max(bounds.x - margin, limit.x);
  const y = Math.max(bounds.y - margin, limit.y);
  return {
    x,
    y,
    width: Math.min(bounds.x + bounds.width + margin, limit.x + limit.width) - x,
    height: Math.min(bounds.y + bounds.height + margin, limit.y + limit.height) - y,
  };
}

/** Returns RGBA bytes of a square grid of pixels. Nearest sampling mixes in no neighbours. */
function samplePixels(image: SkImage, rect: Rect): ArrayLike<number> {
  const size = { width: GRID_SIZE, height: GRID_SIZE };
  const surface = createSurface(size);
  const canvas = surface.getCanvas();
  const destination = { x: 0, y: 0, ...size };
  canvas.drawImageRectOptions(image, rect, destination, FilterMode.Nearest, MipmapMode.None);
  const snapshot = surface.makeImageSnapshot();
  const pixels = snapshot.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  snapshot.dispose();
  surface.dispose();
  if (!pixels) throw new Error('Could not read the pixels around the mosaic.');
  return pixels;
}

/**
 * Returns the mean colour of a band around `annotation`. Pixels that any mosaic covers or that the
 * crop excludes do not contribute. `image` is the whole source photo.
 */
export function measureMosaicColor(
  image: SkImage,
  layer: PhotoLayer,
  annotation: Annotation,
): string {
  const box = getAnnotationBox(annotation, layer);
  const coveredBoxes = layer.annotations
    .filter(({ id, type }) => type === 'mosaic' && id !== annotation.id)
    .map((other) => getAnnotationBox(other, layer))
    .concat(box);
  const longSide = Math.max(box.width, box.height);
  const bandWidth = Math.max(longSide * BAND_WIDTH_PER_LONG_SIDE, MIN_BAND_WIDTH);
  const rect = getSampleRect(box, bandWidth, getCropRect(layer));
  if (rect.width <= 0 || rect.height <= 0) return NEUTRAL_COLOR;

  const sampleIndexes = Array.from({ length: GRID_SIZE ** 2 }, (_, index) => index).filter(
    (index) => {
      const point = {
        x: rect.x + (((index % GRID_SIZE) + 0.5) / GRID_SIZE) * rect.width,
        y: rect.y + ((Math.floor(index / GRID_SIZE) + 0.5) / GRID_SIZE) * rect.height,
      };
      return (
        getDistanceToBox(box, point) <= bandWidth &&
        coveredBoxes.every((covered) => getDistanceToBox(covered, point) >= MIN_CLEARANCE)
      );
    },
  );
  if (sampleIndexes.length === 0) return NEUTRAL_COLOR;

  const pixels = samplePixels(image, rect);
  const hexChannels = [0, 1, 2].map((channel) => {
    const sum = sampleIndexes.reduce(
      (total, index) => total + (pixels[index * 4 + channel] ?? 0),
      0,
    );
    return Math.round(sum / sampleIndexes.length)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${hexChannels.join('').toUpperCase()}`;
}
