import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { findHandleAt, findShapeAt } from '../../domain/annotations/hitTest';
import {
  getFitViewport,
  getViewTransform,
  zoomViewport,
  type CanvasLayout,
} from '../../domain/annotations/viewport';
import type { EditorState } from './useEditorState';

/** In points, between the two taps. */
const MAX_DOUBLE_TAP_DISTANCE = 30;
const DOUBLE_TAP_ZOOM = 3;

/**
 * A tap selects; a double tap edits a label or zooms the photo. They are simultaneous, so selecting
 * does not wait for the double-tap timeout.
 */
export function useTapGesture(
  { shapes, selectedId, viewport }: EditorState,
  layout: CanvasLayout,
  onSelect: (id: string | null) => void,
  onEditText: (id: string) => void,
): ComposedGesture {
  const tap = Gesture.Tap()
    .withTestId('editor-tap')
    .onStart(({ x, y }) => {
      'worklet';
      const view = getViewTransform(viewport.get(), layout);
      const shape = findShapeAt(shapes.get(), { x, y }, view);
      const selectedShape = shapes.get().find(({ id }) => id === selectedId.get());
      const isOnHandle =
        selectedShape && findHandleAt(selectedShape, { x, y }, view, layout.canvasSize);
      if (shape || !isOnHandle) scheduleOnRN(onSelect, shape?.id ?? null);
    });

  const doubleTap = Gesture.Tap()
    .withTestId('editor-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      'worklet';
      const view = getViewTransform(viewport.get(), layout);
      const labels = shapes.get().filter(({ type }) => type === 'text');
      const label = findShapeAt(labels, { x, y }, view);
      if (label) {
        scheduleOnRN(onEditText, label.id);
      } else if (!findShapeAt(shapes.get(), { x, y }, view)) {
        const isZoomed = viewport.get().zoom > 1;
        viewport.set(
          isZoomed
            ? getFitViewport(layout.photoRect)
            : zoomViewport(viewport.get(), DOUBLE_TAP_ZOOM, { x, y }, layout),
        );
      }
    });

  return Gesture.Simultaneous(tap, doubleTap);
}
