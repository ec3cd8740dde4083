import { useTranslation } from 'react-i18next';

import { useSheetAction } from '../../hooks/useSheetAction';
import type { useStepActions } from '../../hooks/useStepActions';
import { ActionRow } from '../ui/ActionRow';
import { SheetCancelButton, SheetHeader } from '../ui/SheetParts';

interface StepActionsSheetProps {
  stepNumber: number;
  actions: ReturnType<typeof useStepActions>;
}

export function StepActionsSheet({ stepNumber, actions }: StepActionsSheetProps) {
  const { t } = useTranslation();
  const createSheetAction = useSheetAction();
  return (
    <>
      <SheetHeader title={t('editor.step', { number: stepNumber })} />
      <ActionRow
        icon="brush-outline"
        title={t('route.markUpPhoto')}
        onPress={createSheetAction(actions.editPhoto)}
      />
      <ActionRow
        icon="images-outline"
        title={t('route.replacePhoto')}
        onPress={actions.replacePhoto}
      />
      {!actions.isOnlyStep && (
        <ActionRow
          icon="trash-outline"
          title={t('route.removeStep')}
          isDestructive
          onPress={createSheetAction(actions.removeStep)}
        />
      )}
      <SheetCancelButton />
    </>
  );
}
