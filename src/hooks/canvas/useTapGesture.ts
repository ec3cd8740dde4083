import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { findHandleAt, findShapeAt } from '../../domain/annotations/hitTest';
import { getViewTransform, type CanvasLayout } from '../../domain/annotations/viewport';
import type { EditorState } from './useEditorState';

/** In points, between the two taps. */
const MAX_DOUBLE_TAP_DISTANCE = 30;

/** The taps are simultaneous, so selecting does not wait for the double-tap timeout. */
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
      const labels = shapes.get().filter(({ type }) => type === 'text');
      const label = findShapeAt(labels, { x, y }, getViewTransform(viewport.get(), layout));
      if (label) scheduleOnRN(onEditText, label.id);
    });

  return Gesture.Simultaneous(tap, doubleTap);
}
