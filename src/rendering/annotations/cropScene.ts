import {
  ClipOp,
  PaintStyle,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';

import { projectRect, type ViewTransform } from '../../domain/annotations/viewport';
import type { Rect } from '../../domain/geometry';
import { drawScene, type EditorScene } from './editorScene';
import { recordPicture } from './recordPicture';

const DIM_COLOR = 'rgba(20, 17, 15, 0.62)';
const GRID_COLOR = 'rgba(255, 255, 255, 0.55)';
const FRAME_COLOR = '#FFFFFF';
// In points.
const GRID_WIDTH = 0.75;
const FRAME_WIDTH = 1.5;
const CORNER_WIDTH = 4;
const CORNER_LENGTH = 18;

/** Dims `photoRect` outside `frame` and draws the thirds grid and corner marks, all in points. */
function drawCropFrame(canvas: SkCanvas, frame: Rect, photoRect: Rect): void {
  'worklet';
  const { x: left, y: top, width, height } = frame;
  const paint = Skia.Paint();
  paint.setAntiAlias(true);

  canvas.save();
  canvas.clipRect(frame, ClipOp.Difference, true);
  paint.setColor(Skia.Color(DIM_COLOR));
  canvas.drawRect(photoRect, paint);
  canvas.restore();

  paint.setStyle(PaintStyle.Stroke);
  paint.setColor(Skia.Color(GRID_COLOR));
  paint.setStrokeWidth(GRID_WIDTH);
  for (const fraction of [1 / 3, 2 / 3]) {
    canvas.drawLine(left + width * fraction, top, left + width * fraction, top + height, paint);
    canvas.drawLine(left, top + height * fraction, left + width, top + height * fraction, paint);
  }

  paint.setColor(Skia.Color(FRAME_COLOR));
  paint.setStrokeWidth(FRAME_WIDTH);
  canvas.drawRect(frame, paint);

  paint.setStrokeWidth(CORNER_WIDTH);
  paint.setStrokeCap(StrokeCap.Square);
  const length = Math.min(CORNER_LENGTH, width / 4, height / 4);
  for (const sideX of [-1, 1]) {
    for (const sideY of [-1, 1]) {
      const x = sideX < 0 ? left : left + width;
      const y = sideY < 0 ? top : top + height;
      canvas.drawLine(x, y, x - sideX * length, y, paint);
      canvas.drawLine(x, y, x, y - sideY * length, paint);
    }
  }
  paint.dispose();
}

/** Records the photo under a crop `frame`. Both rectangles are in source pixels. */
export function recordCropPicture(
  scene: EditorScene,
  frame: Rect,
  photoRect: Rect,
  view: ViewTransform,
): SkPicture {
  'worklet';
  return recordPicture((canvas) => {
    drawScene(canvas, scene, photoRect, view);
    drawCropFrame(canvas, projectRect(frame, view), projectRect(photoRect, view));
  });
}
