import type { Annotation } from '../card';
import { getCropRect } from '../cropRect';
import type { Size } from '../geometry';
import {
  ARROW_WIDTH_PER_STROKE,
  getAnnotationBox,
  setAnnotationBox,
  type LayerGeometry,
} from './annotationBox';

export const THICKNESSES = ['thin', 'medium', 'thick'] as const;
export type Thickness = (typeof THICKNESSES)[number];

/** Fractions of the cropped photo's base length. */
const STROKE_FRACTIONS: Record<Thickness, number> = { thin: 0.009, medium: 0.014, thick: 0.021 };

/** The length that default sizes are fractions of: the long edge of a 4:3 area of the same size. */
export function getBaseLength({ width, height }: Size): number {
  'worklet';
  // The second term keeps annotations inside a panorama.
  return Math.min(Math.sqrt((width * height * 4) / 3), 2 * Math.min(width, height));
}

export function getStrokeWidth(thickness: Thickness, photoSize: Size): number {
  return STROKE_FRACTIONS[thickness] * getBaseLength(photoSize);
}

/** Returns the nearest thickness, since a pinch or a crop produces intermediate values. */
export function getThickness(annotation: Annotation, layer: LayerGeometry): Thickness {
  const getDifference = (thickness: Thickness) =>
    Math.abs(getStrokeWidth(thickness, getCropRect(layer)) - annotation.strokeWidth);
  return THICKNESSES.reduce((nearest, thickness) =>
    getDifference(thickness) < getDifference(nearest) ? thickness : nearest,
  );
}

export function setThickness(
  annotation: Annotation,
  layer: LayerGeometry,
  thickness: Thickness,
): Annotation {
  const strokeWidth = getStrokeWidth(thickness, getCropRect(layer));
  if (annotation.type !== 'arrow') return { ...annotation, strokeWidth };
  const width = strokeWidth * ARROW_WIDTH_PER_STROKE;
  return setAnnotationBox(annotation, layer, { ...getAnnotationBox(annotation, layer), width });
}
