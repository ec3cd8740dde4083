import type { Annotation } from '../card';
import { getCropRect } from '../cropRect';
import { getFitScale, type Size } from '../geometry';
import { getAnnotationBox, setAnnotationBox, type LayerGeometry } from './annotationBox';

const MAX_PHOTO_FRACTION = 0.94;

/**
 * Refits the box to `text`, keeping its centre and font size. The font shrinks only when the label
 * would exceed the cropped photo. `measureLabel` may use any fixed font size.
 */
export function fitLabelToText(
  annotation: Annotation,
  layer: LayerGeometry,
  text: string,
  measureLabel: (text: string) => Size,
): Annotation {
  const box = getAnnotationBox(annotation, layer);
  const size = measureLabel(text);
  const scale = Math.min(
    box.height / measureLabel(annotation.text ?? '').height,
    getFitScale(size, getCropRect(layer)) * MAX_PHOTO_FRACTION,
  );
  const fittedBox = { ...box, width: size.width * scale, height: size.height * scale };
  return setAnnotationBox({ ...annotation, text }, layer, fittedBox);
}
