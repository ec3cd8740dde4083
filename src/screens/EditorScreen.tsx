import { useTranslation } from 'react-i18next';

import {
  AnnotationWorkspace,
  SELECTION_STRIP_HEIGHT,
} from '../components/editor/AnnotationWorkspace';
import { CanvasArea } from '../components/editor/CanvasArea';
import { EditorHeader } from '../components/editor/EditorHeader';
import { EditorHint } from '../components/editor/EditorHint';
import { EditorTools } from '../components/editor/EditorTools';
import { Screen } from '../components/ui/Screen';
import { useAnnotationEditing } from '../hooks/useAnnotationEditing';
import { useEditorHints } from '../hooks/useEditorHints';
import { useEditedStepNumber } from '../hooks/useOpenCard';
import { useAppNavigation } from '../navigation/useAppNavigation';

const HINTS = {
  gestures: { icon: 'hand-left-outline', messageKey: 'editor.gestureHint' },
  faces: { icon: 'eye-outline', messageKey: 'faces.distantHint' },
} as const;

/** Reads the edited layer but not the card, so that typing a title does not render the canvas. */
export function EditorScreen() {
  const { t } = useTranslation();
  const { navigate, goBack } = useAppNavigation();
  const editing = useAnnotationEditing();
  const stepNumber = useEditedStepNumber();
  const { hintName, showHint, dismissHint } = useEditorHints();
  const hint = hintName && HINTS[hintName];

  const header = stepNumber ? (
    <EditorHeader
      title={t('editor.step', { number: stepNumber })}
      action={{ label: t('common.done'), onPress: goBack }}
    />
  ) : (
    <EditorHeader action={{ label: t('editor.preview'), onPress: () => navigate('Preview') }} />
  );

  return (
    <Screen
      hasCanvas
      toastInset={editing.selectedAnnotation ? SELECTION_STRIP_HEIGHT : 0}
      header={header}
      footer={<EditorTools editing={editing} onFacesRequested={() => showHint('faces')} />}
    >
      <CanvasArea>
        {(image) => (
          <>
            {hint && (
              <EditorHint icon={hint.icon} message={t(hint.messageKey)} onDismiss={dismissHint} />
            )}
            <AnnotationWorkspace editing={editing} image={image} />
          </>
        )}
      </CanvasArea>
    </Screen>
  );
}
