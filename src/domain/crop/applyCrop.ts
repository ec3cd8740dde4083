import { getAnnotationBox, getAnnotationFields } from '../annotations/annotationBox';
import type { Crop, PhotoLayer } from '../card';

/** Replaces the crop and remaps every annotation, so that each stays on the same source pixels. */
export function applyCrop(layer: PhotoLayer, crop: Crop): PhotoLayer {
  const croppedLayer = { ...layer, crop };
  const annotations = layer.annotations.map((annotation) => ({
    ...annotation,
    ...getAnnotationFields(getAnnotationBox(annotation, layer), croppedLayer),
  }));
  return { ...croppedLayer, annotations };
}
