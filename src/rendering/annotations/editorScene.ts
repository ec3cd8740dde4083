import { ClipOp, type SkCanvas, type SkImage, type SkPicture } from '@shopify/react-native-skia';

import { getEditedBox, type ShapeEdit } from '../../domain/annotations/shapeEdit';
import {
  getViewTransform,
  type CanvasLayout,
  type Viewport,
  type ViewTransform,
} from '../../domain/annotations/viewport';
import { FULL_CROP } from '../../domain/card';
import type { Rect, Size } from '../../domain/geometry';
import { drawImage } from '../drawImage';
import { drawSelection } from './drawSelection';
import { drawShape, type DrawableShape } from './drawShape';
import { recordPicture } from './recordPicture';

/** Everything that stays the same during a gesture. The pictures are in source pixels. */
export interface EditorScene {
  photo: SkPicture;
  shapesBelow: SkPicture;
  selectedShape: DrawableShape | null;
  shapesAbove: SkPicture;
  /** Device pixels per source pixel, without zoom. */
  pixelScale: number;
}

/** The picture holds its own reference to the pixels, so it outlives a disposed `image`. */
export function recordPhoto(image: SkImage, { width, height }: Size): SkPicture {
  return recordPicture((canvas) =>
    drawImage(canvas, image, FULL_CROP, { x: 0, y: 0, width, height }),
  );
}

export function recordScene(
  photo: SkPicture,
  shapes: DrawableShape[],
  selectedId: string | null,
  pixelScale: number,
): EditorScene {
  'worklet';
  const recordShapes = (subset: DrawableShape[]) =>
    recordPicture((canvas) => {
      for (const shape of subset) drawShape(canvas, shape, pixelScale);
    });
  const selectedShape = shapes.find(({ id }) => id === selectedId) ?? null;
  const splitIndex = selectedShape ? shapes.indexOf(selectedShape) : shapes.length;
  return {
    photo,
    shapesBelow: recordShapes(shapes.slice(0, splitIndex)),
    selectedShape,
    shapesAbove: recordShapes(shapes.slice(splitIndex + 1)),
    pixelScale,
  };
}

/** Draws the `photoRect` part of `scene` on a canvas in points. */
export function drawScene(
  canvas: SkCanvas,
  scene: EditorScene,
  photoRect: Rect,
  view: ViewTransform,
): void {
  'worklet';
  canvas.save();
  canvas.translate(view.x, view.y);
  canvas.scale(view.scale, view.scale);
  canvas.clipRect(photoRect, ClipOp.Intersect, false);
  canvas.drawPicture(scene.photo);
  canvas.drawPicture(scene.shapesBelow);
  if (scene.selectedShape) drawShape(canvas, scene.selectedShape, scene.pixelScale);
  canvas.drawPicture(scene.shapesAbove);
  canvas.restore();
}

/** Records one frame. It issues the same number of draw calls for any number of annotations. */
export function recordEditorFrame(
  scene: EditorScene,
  edit: ShapeEdit | null,
  viewport: Viewport,
  layout: CanvasLayout,
): SkPicture {
  'worklet';
  const view = getViewTransform(viewport, layout);
  const selectedShape =
    edit && edit.shape.id === scene.selectedShape?.id
      ? { ...scene.selectedShape, box: getEditedBox(edit, layout.photoRect) }
      : scene.selectedShape;
  return recordPicture((canvas) => {
    drawScene(canvas, { ...scene, selectedShape }, layout.photoRect, view);
    if (selectedShape) drawSelection(canvas, selectedShape, view, layout.canvasSize);
  });
}
