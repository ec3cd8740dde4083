import type { Point, Rect, Size } from '../geometry';
import type { AnnotationBox } from './annotationBox';
import { dragCorner, dragEndpoint, dragRotation } from './dragHandle';
import type { Handle } from './handles';
import { findHandleAt, findShapeAt, isShapeHit } from './hitTest';
import type { Shape } from './shape';
import { IDENTITY_TRANSFORM, transformBox, type BoxTransform } from './transformBox';
import { unprojectPoint, type ViewTransform } from './viewport';

/** A change in progress. Simultaneous drag, pinch and rotation accumulate in one `transform`. */
export interface ShapeEdit {
  /** As it was before the change. */
  shape: Shape;
  /** `null` when the whole shape is transformed. */
  handle: Handle | null;
  /** The view at the start; it does not change during an edit. */
  view: ViewTransform;
  transform: BoxTransform;
}

export function createShapeEdit(
  shape: Shape,
  handle: Handle | null,
  view: ViewTransform,
): ShapeEdit {
  'worklet';
  return { shape, handle, view, transform: IDENTITY_TRANSFORM };
}

/** Returns the edit that a one-finger drag from `canvasPoint` starts. The selection has priority. */
export function findShapeEdit(
  shapes: Shape[],
  selectedShape: Shape | null,
  canvasPoint: Point,
  view: ViewTransform,
  canvasSize: Size,
): ShapeEdit | null {
  'worklet';
  if (selectedShape) {
    const handle = findHandleAt(selectedShape, canvasPoint, view, canvasSize);
    if (handle || isShapeHit(selectedShape, canvasPoint, view)) {
      return createShapeEdit(selectedShape, handle, view);
    }
  }
  const shape = findShapeAt(shapes, canvasPoint, view);
  return shape && createShapeEdit(shape, null, view);
}

/** Adds one gesture event. `change.translation` is in points. */
export function updateShapeEdit(edit: ShapeEdit, change: Partial<BoxTransform>): ShapeEdit {
  'worklet';
  const { translation, scale, rotation } = edit.transform;
  return {
    ...edit,
    transform: {
      translation: {
        x: translation.x + (change.translation?.x ?? 0) / edit.view.scale,
        y: translation.y + (change.translation?.y ?? 0) / edit.view.scale,
      },
      scale: scale * (change.scale ?? 1),
      rotation: rotation + (change.rotation ?? 0),
    },
  };
}

export function getEditedBox(edit: ShapeEdit, photoRect: Rect): AnnotationBox {
  'worklet';
  const { shape, handle, view, transform } = edit;
  if (!handle) return transformBox(shape.box, transform, photoRect);

  const start = unprojectPoint(handle.position, view);
  const drag = { side: handle.side, start, translation: transform.translation };
  switch (handle.kind) {
    case 'endpoint':
      return dragEndpoint(shape.box, drag, photoRect);
    case 'corner':
      return dragCorner(shape, drag, photoRect);
    case 'rotate':
      return dragRotation(shape.box, drag);
  }
}
