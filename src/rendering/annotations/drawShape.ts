import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import { LABEL_METRICS } from '../../domain/annotations/labelSize';
import type { Shape } from '../../domain/annotations/shape';
import { getFitScale, type Rect, type Size } from '../../domain/geometry';
import { drawMosaic } from './drawMosaic';
import { drawOutlinedPath } from './drawOutlinedPath';
import { LABEL_FONT_SIZE, type LabelText } from './labelText';

export interface DrawableShape extends Shape {
  /** `null` unless `type` is `text`. */
  label: LabelText | null;
}

/** Multiples of the head width. */
const ARROW_METRICS = {
  headLength: 1.05,
  neckLength: 0.86,
  neckWidth: 0.38,
  tailWidth: 0.07,
  cornerDiameter: 0.07,
  outlineWidth: 0.058,
};
const MAX_HEAD_WIDTH_PER_LENGTH = 0.55;
const MAX_RING_WIDTH_PER_DIAMETER = 0.16;
const OUTLINE_WIDTH_PER_RING_WIDTH = 0.35;

function getCenteredRect({ width, height }: Size): Rect {
  'worklet';
  return { x: -width / 2, y: -height / 2, width, height };
}

function drawArrow(canvas: SkCanvas, shape: Shape): void {
  'worklet';
  const headWidth = Math.min(shape.box.width, shape.box.height * MAX_HEAD_WIDTH_PER_LENGTH);
  const tipY = shape.box.height / 2;
  const rightSide = [
    { x: (ARROW_METRICS.tailWidth * headWidth) / 2, y: -tipY },
    {
      x: (ARROW_METRICS.neckWidth * headWidth) / 2,
      y: tipY - ARROW_METRICS.neckLength * headWidth,
    },
    { x: headWidth / 2, y: tipY - ARROW_METRICS.headLength * headWidth },
  ];
  const leftSide = rightSide.map(({ x, y }) => ({ x: -x, y })).reverse();
  const path = Skia.Path.Polygon(rightSide.concat({ x: 0, y: tipY }, leftSide), true);
  drawOutlinedPath(canvas, path, shape, {
    strokeWidth: ARROW_METRICS.cornerDiameter * headWidth,
    outlineWidth: ARROW_METRICS.outlineWidth * headWidth,
    isFilled: true,
  });
  path.dispose();
}

function drawCircle(canvas: SkCanvas, shape: Shape): void {
  'worklet';
  const diameter = Math.min(shape.box.width, shape.box.height);
  const strokeWidth = Math.min(shape.strokeWidth, diameter * MAX_RING_WIDTH_PER_DIAMETER);
  const path = Skia.Path.Oval(getCenteredRect(shape.box));
  const outlineWidth = Math.max(strokeWidth * OUTLINE_WIDTH_PER_RING_WIDTH, 0.1);
  drawOutlinedPath(canvas, path, shape, { strokeWidth, outlineWidth, isFilled: false });
  path.dispose();
}

function drawLabel(canvas: SkCanvas, shape: Shape, label: LabelText): void {
  'worklet';
  const fontSize = getFitScale(label.size, shape.box);
  const radius = LABEL_METRICS.cornerRadius * fontSize;
  const outlineWidth = LABEL_METRICS.outlineWidth * fontSize;
  const path = Skia.Path.RRect({ rect: getCenteredRect(shape.box), rx: radius, ry: radius });
  drawOutlinedPath(canvas, path, shape, {
    strokeWidth: outlineWidth / 2,
    outlineWidth,
    isFilled: true,
  });
  path.dispose();
  canvas.scale(fontSize / LABEL_FONT_SIZE, fontSize / LABEL_FONT_SIZE);
  canvas.drawPicture(label.picture);
}

/** Draws on a canvas in source pixels. `pixelScale` is device pixels per source pixel. */
export function drawShape(canvas: SkCanvas, shape: DrawableShape, pixelScale: number): void {
  'worklet';
  canvas.save();
  canvas.translate(shape.box.center.x, shape.box.center.y);
  canvas.rotate(shape.box.rotation, 0, 0);
  switch (shape.type) {
    case 'mosaic':
      drawMosaic(canvas, shape, pixelScale);
      break;
    case 'arrow':
      drawArrow(canvas, shape);
      break;
    case 'circle':
      drawCircle(canvas, shape);
      break;
    case 'text':
      if (shape.label) drawLabel(canvas, shape, shape.label);
  }
  canvas.restore();
}
