import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';

import { convertFromLocalPoint } from '../../domain/annotations/annotationBox';
import { getHandles, getSelectionFrame, type Handle } from '../../domain/annotations/handles';
import type { Shape } from '../../domain/annotations/shape';
import type { ViewTransform } from '../../domain/annotations/viewport';
import type { Size } from '../../domain/geometry';

const LIGHT_COLOR = '#FFFFFF';
const DARK_COLOR = '#1A1714';
const FRAME_HALO_COLOR = 'rgba(0, 0, 0, 0.4)';
// In points.
const HANDLE_RADII = { endpoint: 9, corner: 6, rotate: 11 };
const LINE_WIDTH = 1.5;
const HALO_WIDTH = 3.5;
/** A circular arrow around the origin, as SVG path data. */
const ROTATE_ICON = 'M4.6 2 A5 5 0 1 1 4.3 -2.5 M5 -5.6 V-2 H1.4';

function drawHandle(canvas: SkCanvas, { kind, position }: Handle, paint: SkPaint): void {
  'worklet';
  canvas.save();
  canvas.translate(position.x, position.y);
  paint.setStyle(PaintStyle.Fill);
  paint.setColor(Skia.Color(LIGHT_COLOR));
  canvas.drawCircle(0, 0, HANDLE_RADII[kind], paint);
  paint.setStyle(PaintStyle.Stroke);
  paint.setColor(Skia.Color(DARK_COLOR));
  canvas.drawCircle(0, 0, HANDLE_RADII[kind], paint);
  const icon = kind === 'rotate' ? Skia.Path.MakeFromSVGString(ROTATE_ICON) : null;
  if (icon) {
    canvas.drawPath(icon, paint);
    icon.dispose();
  }
  canvas.restore();
}

/** Draws the frame and handles of `shape` on a canvas in points. */
export function drawSelection(
  canvas: SkCanvas,
  shape: Shape,
  view: ViewTransform,
  canvasSize: Size,
): void {
  'worklet';
  const handles = getHandles(shape, view, canvasSize);
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);

  const rotateHandle = handles.find(({ kind }) => kind === 'rotate');
  if (rotateHandle) {
    const frame = getSelectionFrame(shape.box, view);
    const stemStart = convertFromLocalPoint(frame, {
      x: 0,
      y: (rotateHandle.side.y * frame.height) / 2,
    });
    const corners = handles.filter(({ kind }) => kind === 'corner').map(({ position }) => position);
    const outline = Skia.Path.Polygon(corners, true);
    const drawFrame = (color: string, width: number) => {
      paint.setColor(Skia.Color(color));
      paint.setStrokeWidth(width);
      canvas.drawPath(outline, paint);
      const { x, y } = rotateHandle.position;
      canvas.drawLine(stemStart.x, stemStart.y, x, y, paint);
    };
    drawFrame(FRAME_HALO_COLOR, HALO_WIDTH);
    drawFrame(LIGHT_COLOR, LINE_WIDTH);
    outline.dispose();
  }

  paint.setStrokeWidth(LINE_WIDTH);
  for (const handle of handles) drawHandle(canvas, handle, paint);
  paint.dispose();
}
