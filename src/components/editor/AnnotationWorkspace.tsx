import type { SkImage } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../contexts/RuntimeContext';
import type { AnnotationEditing } from '../../hooks/useAnnotationEditing';
import { useTextContext } from '../../hooks/useTextContext';
import { SPACING } from '../../theme/metrics';
import { EditorCanvas } from '../canvas/EditorCanvas';
import { LabelSheet } from './LabelSheet';
import { SelectionBar } from './SelectionBar';

export const SELECTION_STRIP_HEIGHT = 66;

/** The canvas, with a strip below it for the selection bar, so that the bar never covers the photo. */
export function AnnotationWorkspace({
  editing,
  image,
}: {
  editing: AnnotationEditing;
  image: SkImage;
}) {
  const { overlays } = useRuntime();
  const textContext = useTextContext();
  const { canvasRef, layer, selectedAnnotation, changeAnnotation, deleteAnnotation } = editing;

  function editLabel(annotationId: string) {
    const label = layer.annotations.find(({ id }) => id === annotationId);
    if (!label) return;
    overlays.openSheet(
      <LabelSheet
        initialText={label.text ?? ''}
        onCommit={(text) => editing.commitLabelText(label, text)}
      />,
    );
  }

  return (
    <>
      <EditorCanvas
        ref={canvasRef}
        layer={layer}
        image={image}
        {...textContext}
        selectedId={selectedAnnotation?.id ?? null}
        onSelect={editing.selectAnnotation}
        onChange={changeAnnotation}
        onEditText={editLabel}
        onDelete={deleteAnnotation}
      />
      <View style={styles.selectionStrip}>
        {selectedAnnotation && (
          <SelectionBar
            key={selectedAnnotation.id}
            annotation={selectedAnnotation}
            layer={layer}
            onChange={changeAnnotation}
            onEditText={() => editLabel(selectedAnnotation.id)}
            onDelete={() => deleteAnnotation(selectedAnnotation.id)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  selectionStrip: {
    height: SELECTION_STRIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
