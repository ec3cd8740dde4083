import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/RuntimeContext';
import { TEXT_LIMITS } from '../../domain/text';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { SheetHeader } from '../ui/SheetParts';
import { TextField } from '../ui/TextField';

/**
 * Commits when the sheet closes in any way, or the app leaves the foreground. Committing each
 * keystroke would redraw the canvas and the thumbnail.
 */
export function LabelSheet({
  initialText,
  onCommit,
}: {
  initialText: string;
  onCommit(text: string): void;
}) {
  const { t } = useTranslation();
  const { closeSheet } = useRuntime().overlays;
  const uncommittedTextRef = useRef<string | null>(null);

  function commitText() {
    if (uncommittedTextRef.current !== null) onCommit(uncommittedTextRef.current);
    uncommittedTextRef.current = null;
  }

  const commitOnClose = useEffectEvent(commitText);
  useEffect(() => () => commitOnClose(), []);
  useAppStateChange(() => {
    // Committing empty text deletes the label, which the user may be about to retype.
    if (uncommittedTextRef.current?.trim()) commitText();
  });

  return (
    <>
      <SheetHeader title={t('canvas.actions.editText')} onDone={closeSheet} />
      <TextField
        label={t('editor.labelField')}
        initialText={initialText}
        limit={TEXT_LIMITS.label}
        autoFocus
        selectTextOnFocus
        onChange={(text) => {
          uncommittedTextRef.current = text;
        }}
        onSubmit={closeSheet}
      />
    </>
  );
}
