import { useTranslation } from 'react-i18next';

import { useSheetAction } from '../../hooks/useSheetAction';
import { ActionRow } from '../ui/ActionRow';
import { SheetCancelButton, SheetHeader } from '../ui/SheetParts';

interface CardActionsSheetProps {
  title: string;
  onShare(): void;
  onDuplicate(): void;
  onDelete(): void;
}

export function CardActionsSheet({ title, onShare, onDuplicate, onDelete }: CardActionsSheetProps) {
  const { t } = useTranslation();
  const createSheetAction = useSheetAction();
  return (
    <>
      <SheetHeader title={title} />
      <ActionRow
        icon="share-outline"
        title={t('preview.share')}
        subtitle={t('cardList.shareHint')}
        onPress={createSheetAction(onShare)}
      />
      <ActionRow
        icon="copy-outline"
        title={t('cardList.duplicate')}
        subtitle={t('cardList.duplicateHint')}
        onPress={createSheetAction(onDuplicate)}
      />
      <ActionRow icon="trash-outline" title={t('common.delete')} isDestructive onPress={onDelete} />
      <SheetCancelButton />
    </>
  );
}
