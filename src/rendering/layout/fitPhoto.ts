import type { LayerGeometry } from '../../domain/annotations/annotationBox';
import { getCropRect } from '../../domain/cropRect';
import { getFitScale, type Size } from '../../domain/geometry';

/** A small photo is enlarged to this long edge, so that its annotations stay legible. */
export const MIN_PHOTO_EDGE = 640;
/** Beyond `MIN_PHOTO_EDGE`, a larger enlargement would only show blur. */
const MAX_PHOTO_SCALE = 4;

/** Returns the whole-pixel size at which the cropped photo of `layer` is shown inside `bounds`. */
export function fitPhoto(layer: LayerGeometry, bounds: Size): Size {
  const source = getCropRect(layer);
  const longEdge = Math.max(source.width, source.height);
  const maxScale = Math.max(MAX_PHOTO_SCALE, MIN_PHOTO_EDGE / longEdge);
  const scale = Math.min(getFitScale(source, bounds), maxScale);
  return {
    width: Math.max(1, Math.round(source.width * scale)),
    height: Math.max(1, Math.round(source.height * scale)),
  };
}
