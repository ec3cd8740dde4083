import { useImperativeHandle, useMemo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  areBoxesEqual,
  getAnnotationBox,
  setAnnotationBox,
  type AnnotationBox,
} from '../../domain/annotations/annotationBox';
import { getVisibleRect } from '../../domain/annotations/viewport';
import type { Rect } from '../../domain/geometry';
import { useCanvasSize } from '../../hooks/canvas/useCanvasSize';
import { useCropRect } from '../../hooks/canvas/useCropRect';
import { useEditorPicture } from '../../hooks/canvas/useEditorPicture';
import { useEditorState } from '../../hooks/canvas/useEditorState';
import { useSceneContent, type SceneProps } from '../../hooks/canvas/useSceneContent';
import { useTapGesture } from '../../hooks/canvas/useTapGesture';
import { useTransformGesture } from '../../hooks/canvas/useTransformGesture';
import { AnnotationRegions, type AnnotationEditingProps } from './AnnotationRegions';
import { PictureCanvas } from './PictureCanvas';

export interface EditorCanvasHandle {
  /** Returns the part of the photo that is on screen, in source pixels. */
  getVisibleRect(): Rect;
}

interface EditorCanvasProps extends SceneProps, AnnotationEditingProps {
  ref?: Ref<EditorCanvasHandle>;
}

export function EditorCanvas({ ref, image, typography, language, ...props }: EditorCanvasProps) {
  const { layer, selectedId, onSelect, onChange, onEditText } = props;
  const { canvasSize, handleLayout } = useCanvasSize();
  const photoRect = useCropRect(layer.crop, layer);
  const layout = useMemo(() => ({ photoRect, canvasSize }), [photoRect, canvasSize]);
  const { photo, shapes } = useSceneContent({ layer, image, typography, language });
  const state = useEditorState(shapes, selectedId, photoRect);
  const picture = useEditorPicture(photo, state, layout);

  useImperativeHandle(ref, () => ({
    getVisibleRect: () => getVisibleRect(state.viewport.get(), layout),
  }));

  function commitBox(id: string, box: AnnotationBox) {
    const annotation = layer.annotations.find((candidate) => candidate.id === id);
    if (!annotation) return;
    onSelect(id);
    if (areBoxesEqual(box, getAnnotationBox(annotation, layer))) return;
    onChange(setAnnotationBox(annotation, layer, box));
  }

  const gesture = Gesture.Race(
    useTransformGesture(state, layout, commitBox),
    useTapGesture(state, layout, onSelect, onEditText),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="editor-canvas"
        collapsable={false}
        style={styles.canvas}
        onLayout={handleLayout}
      >
        <PictureCanvas picture={picture} />
        <AnnotationRegions {...props} layout={layout} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
});
