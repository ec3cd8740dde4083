import type { Annotation, PhotoLayer } from '../card';
import { getAnnotationBox, type AnnotationBox } from './annotationBox';

/** An annotation in source pixels: the form that gestures and draw functions use. */
export interface Shape extends Pick<Annotation, 'id' | 'type' | 'color' | 'text' | 'strokeWidth'> {
  box: AnnotationBox;
}

/** Labels are on top, so that an arrow can start under one. */
const Z_INDEXES = { mosaic: 0, circle: 1, arrow: 2, text: 3 };

/** Returns the annotations of `layer` in drawing order, bottom first. */
export function getShapes(layer: PhotoLayer): Shape[] {
  return layer.annotations
    .map((annotation) => {
      const { id, type, color, text, strokeWidth } = annotation;
      return { id, type, color, text, strokeWidth, box: getAnnotationBox(annotation, layer) };
    })
    .sort((first, second) => Z_INDEXES[first.type] - Z_INDEXES[second.type]);
}
