import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { AnnotationBox } from '../../domain/annotations/annotationBox';
import {
  createShapeEdit,
  findShapeEdit,
  getEditedBox,
  updateShapeEdit,
} from '../../domain/annotations/shapeEdit';
import {
  getViewTransform,
  panViewport,
  zoomViewport,
  type CanvasLayout,
} from '../../domain/annotations/viewport';
import type { Point } from '../../domain/geometry';
import { useDragGesture } from './useDragGesture';
import type { EditorState } from './useEditorState';

/**
 * Drag, pinch and rotation. Together they change one shape, or the viewport when they address
 * none. `onCommit` runs on the JS thread, once, after the last of them has ended.
 */
export function useTransformGesture(
  { shapes, selectedId, edit, viewport }: EditorState,
  layout: CanvasLayout,
  onCommit: (id: string, box: AnnotationBox) => void,
): ComposedGesture {
  const activeGestureCount = useSharedValue(0);

  /** `touchPoint` is `null` for two fingers, which address the selection wherever they are. */
  const startGesture = (touchPoint: Point | null) => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
    if (edit.get()) return;
    const view = getViewTransform(viewport.get(), layout);
    const selectedShape = shapes.get().find(({ id }) => id === selectedId.get()) ?? null;
    const newEdit =
      touchPoint && activeGestureCount.get() === 1
        ? findShapeEdit(shapes.get(), selectedShape, touchPoint, view, layout.canvasSize)
        : selectedShape && createShapeEdit(selectedShape, null, view);
    if (!newEdit) return;
    edit.set(newEdit);
    selectedId.set(newEdit.shape.id);
  };

  const startTwoFingerGesture = () => {
    'worklet';
    startGesture(null);
  };

  const endGesture = () => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    const finishedEdit = edit.get();
    if (activeGestureCount.get() > 0 || !finishedEdit) return;
    const { id } = finishedEdit.shape;
    const box = getEditedBox(finishedEdit, layout.photoRect);
    shapes.set(shapes.get().map((shape) => (shape.id === id ? { ...shape, box } : shape)));
    edit.set(null);
    scheduleOnRN(onCommit, id, box);
  };

  const drag = useDragGesture({
    onStart: (touchPoint, pointerCount) => {
      'worklet';
      startGesture(pointerCount > 1 ? null : touchPoint);
    },
    onMove: (translation) => {
      'worklet';
      const currentEdit = edit.get();
      if (currentEdit) edit.set(updateShapeEdit(currentEdit, { translation }));
      else viewport.set(panViewport(viewport.get(), translation, layout));
    },
    onEnd: endGesture,
  }).withTestId('editor-drag');

  const pinch = Gesture.Pinch()
    .withTestId('editor-pinch')
    .onStart(startTwoFingerGesture)
    .onChange(({ scaleChange: scale, focalX: x, focalY: y }) => {
      'worklet';
      const currentEdit = edit.get();
      if (currentEdit) edit.set(updateShapeEdit(currentEdit, { scale }));
      else viewport.set(zoomViewport(viewport.get(), scale, { x, y }, layout));
    })
    .onEnd(endGesture);

  const rotation = Gesture.Rotation()
    .withTestId('editor-rotation')
    .onStart(startTwoFingerGesture)
    .onChange(({ rotationChange }) => {
      'worklet';
      const currentEdit = edit.get();
      const degrees = (rotationChange * 180) / Math.PI;
      if (currentEdit) edit.set(updateShapeEdit(currentEdit, { rotation: degrees }));
    })
    .onEnd(endGesture);

  return Gesture.Simultaneous(drag, pinch, rotation);
}
