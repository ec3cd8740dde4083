import { setLabelText } from '../../domain/annotations/setLabelText';
import type { Annotation, PhotoLayer } from '../../domain/card';
import { layOutLabelText, type TextContext } from './labelText';

/** Sets a label's text and fits its box to the measured text; see `setLabelText`. */
export function changeLabelText(
  annotation: Annotation,
  layer: PhotoLayer,
  text: string,
  textContext: TextContext,
): Annotation {
  return setLabelText(annotation, layer, text, (measuredText) => {
    const { picture, size } = layOutLabelText(measuredText, annotation.color, textContext);
    picture.dispose();
    return size;
  });
}
