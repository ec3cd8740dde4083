import { getShapes } from '../../domain/annotations/shape';
import type { PhotoLayer } from '../../domain/card';
import type { DrawableShape } from './drawShape';
import { getLabelTextColor, layoutLabelText, type LabelText, type TextContext } from './labelText';

/**
 * Returns a function that converts a layer to drawable shapes and lays out each distinct label
 * once. The labels are garbage collected, not disposed, since the UI thread may still draw them.
 */
export function createShapeConverter(
  textContext: TextContext,
): (layer: PhotoLayer) => DrawableShape[] {
  const labels = new Map<string, LabelText>();

  function getLabel(text: string, color: string): LabelText {
    const key = getLabelTextColor(color) + text;
    const label = labels.get(key) ?? layoutLabelText(text, color, textContext);
    labels.set(key, label);
    return label;
  }

  return (layer) =>
    getShapes(layer).map((shape) => ({
      ...shape,
      label: shape.type === 'text' ? getLabel(shape.text ?? '', shape.color) : null,
    }));
}
