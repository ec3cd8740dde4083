import {
  BlurStyle,
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkPath,
} from '@shopify/react-native-skia';

import type { Shape } from '../../domain/annotations/shape';
import { rotateVector } from '../../domain/geometry';

export interface OutlineStyle {
  /** The width of the coloured stroke along the path. */
  strokeWidth: number;
  outlineWidth: number;
  isFilled: boolean;
}

const OUTLINE_COLOR = '#FFFFFF';
const SHADOW_COLOR = 'rgba(0, 0, 0, 0.45)';
// Multiples of the outline width.
const SHADOW_SIGMA = 1.3;
const SHADOW_OFFSET = 0.9;

/** Draws `path` in the colour of `shape`, over a white outline and a soft shadow. */
export function drawOutlinedPath(
  canvas: SkCanvas,
  path: SkPath,
  shape: Shape,
  { strokeWidth, outlineWidth, isFilled }: OutlineStyle,
): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(strokeWidth + 2 * outlineWidth);

  // A mask filter blurs one 8-bit mask; an image filter would need an offscreen layer.
  const blur = Skia.MaskFilter.MakeBlur(BlurStyle.Normal, outlineWidth * SHADOW_SIGMA, true);
  const offset = rotateVector({ x: 0, y: outlineWidth * SHADOW_OFFSET }, -shape.box.rotation);
  const shadowPaint = paint.copy();
  shadowPaint.setColor(Skia.Color(SHADOW_COLOR));
  shadowPaint.setMaskFilter(blur);
  canvas.save();
  canvas.translate(offset.x, offset.y);
  canvas.drawPath(path, shadowPaint);
  canvas.restore();
  // The native mask filter has no `dispose` method, despite its type; it is garbage collected.
  shadowPaint.dispose();

  paint.setColor(Skia.Color(OUTLINE_COLOR));
  canvas.drawPath(path, paint);

  paint.setColor(Skia.Color(shape.color));
  paint.setStrokeWidth(strokeWidth);
  canvas.drawPath(path, paint);
  if (isFilled) {
    paint.setStyle(PaintStyle.Fill);
    canvas.drawPath(path, paint);
  }
  paint.dispose();
}
