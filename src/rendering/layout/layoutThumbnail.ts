import type { AnnotationType, PhotoLayer } from '../../domain/card';
import { getCropRect } from '../../domain/cropRect';
import { clamp, type Point } from '../../domain/geometry';
import { COLORS } from './cardStyle';
import { createPhoto, offsetBlock, type Layout } from './elements';

/** In order of how precisely each type marks the meeting spot. */
const FOCUS_TYPES: AnnotationType[] = ['circle', 'arrow', 'text'];

/** Returns the centre of interest, as fractions of the cropped photo. */
function findFocus({ annotations }: PhotoLayer): Point {
  const focus = FOCUS_TYPES.flatMap((type) => annotations.filter((item) => item.type === type))
    .map(({ x, y, w, h }) => ({ x: x + w / 2, y: y + h / 2 }))
    .find(({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1);
  return focus ?? { x: 0.5, y: 0.5 };
}

/** Lays out a square of the annotated photo around its centre of interest. */
export function layoutThumbnail(layer: PhotoLayer, edgeLength: number): Layout {
  const source = getCropRect(layer);
  const scale = edgeLength / Math.min(source.width, source.height);
  const width = Math.round(source.width * scale);
  const height = Math.round(source.height * scale);
  const focus = findFocus(layer);
  const { elements } = offsetBlock(
    createPhoto(layer, { width, height }),
    clamp(edgeLength / 2 - focus.x * width, edgeLength - width, 0),
    clamp(edgeLength / 2 - focus.y * height, edgeLength - height, 0),
  );
  return { width: edgeLength, height: edgeLength, elements, backgroundColor: COLORS.surface };
}
