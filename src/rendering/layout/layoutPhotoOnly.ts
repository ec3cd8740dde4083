import type { PhotoLayer } from '../../domain/card';
import { getAspectRatio, getCropRect } from '../../domain/cropRect';
import { clamp } from '../../domain/geometry';
import { COLORS } from './cardStyle';
import { arrangeColumn, createPhoto, type Layout } from './elements';
import { MIN_PHOTO_EDGE } from './fitPhoto';

const MAX_LONG_EDGE = 2048;
const PHOTO_GAP = 8;

/** Stacks the annotated photos at one width, with a long edge of at most `MAX_LONG_EDGE`. */
export function layoutPhotoOnly(layers: PhotoLayer[]): Layout {
  const stackHeightPerWidth = layers.reduce((sum, layer) => sum + 1 / getAspectRatio(layer), 0);
  const longEdgePerWidth = Math.max(1, stackHeightPerWidth);
  const sourceWidth = Math.max(...layers.map((layer) => getCropRect(layer).width));
  // Each further photo needs its gap, and a pixel for the rounding of its height.
  const maxLongEdge = MAX_LONG_EDGE - (layers.length - 1) * (PHOTO_GAP + 1);
  const longEdge = clamp(sourceWidth * longEdgePerWidth, MIN_PHOTO_EDGE, maxLongEdge);
  const width = longEdge / longEdgePerWidth;

  const photos = layers.map((layer) =>
    createPhoto(layer, {
      width: Math.max(1, Math.round(width)),
      height: Math.max(1, Math.round(width / getAspectRatio(layer))),
    }),
  );
  return { ...arrangeColumn(photos, PHOTO_GAP), backgroundColor: COLORS.surface };
}
