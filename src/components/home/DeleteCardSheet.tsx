import { useTranslation } from 'react-i18next';

import { useSheetAction } from '../../hooks/useSheetAction';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SheetCancelButton } from '../ui/SheetParts';

export function DeleteCardSheet({ title, onConfirm }: { title: string; onConfirm(): void }) {
  const { t } = useTranslation();
  const createSheetAction = useSheetAction();
  return (
    <>
      <EmptyState
        icon="trash-outline"
        tone="danger"
        title={t('cardList.deleteTitle')}
        message={t('cardList.deleteMessage', { title })}
      />
      <Button label={t('common.delete')} variant="danger" onPress={createSheetAction(onConfirm)} />
      <SheetCancelButton />
    </>
  );
}
