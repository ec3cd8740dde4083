import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import { getShapes } from '../../domain/annotations/shape';
import type { PhotoLayer } from '../../domain/card';
import { getCropRect } from '../../domain/cropRect';
import type { Rect } from '../../domain/geometry';
import { drawShape } from './drawShape';
import { layoutLabelText, type TextContext } from './labelText';

/** Includes every pixel that `rect` covers partly, since the photo shows in those too. */
function roundOutRect(rect: Rect): Rect {
  const x = Math.floor(rect.x);
  const y = Math.floor(rect.y);
  const width = Math.ceil(rect.x + rect.width) - x;
  return { x, y, width, height: Math.ceil(rect.y + rect.height) - y };
}

/**
 * Draws the annotations of `layer` over its cropped photo, which the caller has drawn into
 * `destination`. One unit of `canvas` must be at least one device pixel.
 */
export function drawAnnotations(
  canvas: SkCanvas,
  layer: PhotoLayer,
  destination: Rect,
  textContext: TextContext,
): void {
  const cropRect = getCropRect(layer);
  const scaleX = destination.width / cropRect.width;
  const scaleY = destination.height / cropRect.height;

  canvas.save();
  canvas.clipRect(roundOutRect(destination), ClipOp.Intersect, false);
  canvas.translate(destination.x, destination.y);
  canvas.scale(scaleX, scaleY);
  canvas.translate(-cropRect.x, -cropRect.y);
  for (const shape of getShapes(layer)) {
    const label =
      shape.type === 'text' ? layoutLabelText(shape.text ?? '', shape.color, textContext) : null;
    drawShape(canvas, { ...shape, label }, Math.min(scaleX, scaleY));
    label?.picture.dispose();
  }
  canvas.restore();
}
