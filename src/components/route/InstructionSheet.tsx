import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/RuntimeContext';
import type { PhotoLayer } from '../../domain/card';
import { updateLayer } from '../../domain/cardEdits';
import { TEXT_LIMITS } from '../../domain/text';
import { SheetHeader } from '../ui/SheetParts';
import { TextField } from '../ui/TextField';

export function InstructionSheet({ layer, stepNumber }: { layer: PhotoLayer; stepNumber: number }) {
  const { t } = useTranslation();
  const { drafts, overlays } = useRuntime();
  const mergeKey = useId();

  const setInstruction = (instruction: string) =>
    drafts.editCard(
      (card) => updateLayer(card, layer.id, (current) => ({ ...current, instruction })),
      mergeKey,
    );

  return (
    <>
      <SheetHeader title={t('editor.step', { number: stepNumber })} onDone={overlays.closeSheet} />
      <TextField
        label={t('route.instruction')}
        initialText={layer.instruction}
        limit={TEXT_LIMITS.instruction}
        placeholder={t('route.instructionHint')}
        isMultiline
        autoFocus
        onChange={setInstruction}
      />
    </>
  );
}
