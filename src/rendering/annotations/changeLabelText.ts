import { fitLabelToText } from '../../domain/annotations/fitLabelToText';
import type { Annotation, PhotoLayer } from '../../domain/card';
import { layoutLabelText, type TextContext } from './labelText';

/** Sets a label's text and fits its box to the measured text; see `fitLabelToText`. */
export function changeLabelText(
  annotation: Annotation,
  layer: PhotoLayer,
  text: string,
  textContext: TextContext,
): Annotation {
  return fitLabelToText(annotation, layer, text, (measuredText) => {
    const { picture, size } = layoutLabelText(measuredText, annotation.color, textContext);
    picture.dispose();
    return size;
  });
}
