import { ClipOp, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { FULL_CROP, type PhotoLayer } from '../domain/card';
import type { Rect } from '../domain/geometry';
import type { LanguageCode } from '../domain/language';
import { drawAnnotations } from './annotations/drawAnnotations';
import { drawImage } from './drawImage';
import { createSurface } from './images';
import type { BoxElement, Layout, LayoutElement, PhotoElement } from './layout/elements';
import type { Typography } from './typography';

export interface DrawingResources {
  /** Draws the cropped photo of `layer` into `rect`, without its annotations. */
  drawPhoto(canvas: SkCanvas, layer: PhotoLayer, rect: Rect): Promise<void> | void;
  typography: Typography;
  language: LanguageCode;
  mapImage: SkImage | null;
}

function roundCorners(rect: Rect, radius: number) {
  return { rect, rx: radius, ry: radius };
}

function drawBox(canvas: SkCanvas, { rect, color, radius }: BoxElement): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawRRect(roundCorners(rect, radius), paint);
  paint.dispose();
}

function drawQrModules(canvas: SkCanvas, modules: number[][], rect: Rect): void {
  const size = rect.width / modules.length;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('black'));
  paint.setAntiAlias(false);
  modules.forEach((row, rowIndex) =>
    row.forEach((isDark, columnIndex) => {
      if (!isDark) return;
      const position = { x: rect.x + columnIndex * size, y: rect.y + rowIndex * size };
      canvas.drawRect({ ...position, width: size, height: size }, paint);
    }),
  );
  paint.dispose();
}

async function drawAnnotatedPhoto(
  canvas: SkCanvas,
  { layer, rect, corners }: PhotoElement,
  { drawPhoto, typography, language }: DrawingResources,
): Promise<void> {
  await drawPhoto(canvas, layer, rect);
  drawAnnotations(canvas, layer, rect, { typography, language });
  if (!corners) return;

  // Drawing through a rounded clip instead is slow, and lets the photo show at a mosaic's edge.
  canvas.save();
  canvas.clipRect(rect, ClipOp.Intersect, false);
  canvas.clipRRect(roundCorners(rect, corners.radius), ClipOp.Difference, true);
  canvas.drawColor(Skia.Color(corners.color));
  canvas.restore();
}

async function drawElement(
  canvas: SkCanvas,
  element: LayoutElement,
  resources: DrawingResources,
): Promise<void> {
  switch (element.type) {
    case 'box':
      return drawBox(canvas, element);
    case 'photo':
      return drawAnnotatedPhoto(canvas, element, resources);
    case 'qrCode':
      return drawQrModules(canvas, element.modules, element.rect);
    case 'map':
      if (resources.mapImage) drawImage(canvas, resources.mapImage, FULL_CROP, element.rect);
      return;
    case 'text': {
      const { text, style, wrapWidth, rect } = element;
      const paragraph = resources.typography.createParagraph(text, style, wrapWidth);
      paragraph.paint(canvas, rect.x, rect.y);
      paragraph.dispose();
    }
  }
}

/**
 * Draws the elements of `layout` in order, holding one photo at a time. Rejects when any of them
 * fails. The caller disposes the result.
 */
export async function rasterizeLayout(
  layout: Layout,
  resources: DrawingResources,
): Promise<SkImage> {
  const surface = createSurface(layout);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(layout.backgroundColor));
    for (const element of layout.elements) await drawElement(canvas, element, resources);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
