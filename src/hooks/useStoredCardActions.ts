import { useTranslation } from 'react-i18next';

import { useRuntime } from '../contexts/RuntimeContext';
import { useAppNavigation } from '../navigation/useAppNavigation';
import type { CardSummary } from '../storage/cardQueries';
import { useAction } from './useAction';
import { useCardSharing } from './useCardSharing';

/** The actions of a row in History or Favorites. */
export function useStoredCardActions({ id, isFavorite }: CardSummary) {
  const { t } = useTranslation();
  const { cards, drafts, overlays } = useRuntime();
  const { showCardEditor } = useAppNavigation();
  const { prepareExport, shareCard } = useCardSharing();

  const open = useAction(async () => {
    const card = await drafts.loadCard(id);
    drafts.openCard(card);
    showCardEditor(card.kind);
  });

  const toggleFavorite = useAction(() =>
    drafts.amendCard(id, (card) => ({ ...card, isFavorite: !isFavorite })),
  );

  const share = useAction(async () => {
    const card = await drafts.loadCard(id);
    await overlays.runWithProgress(t('preview.rendering'), () => prepareExport(card));
    await shareCard(card);
  });

  const duplicate = useAction(async () => {
    const copy = await overlays.runWithProgress(t('preview.rendering'), async () =>
      cards.duplicateCard(await drafts.loadCard(id)),
    );
    drafts.openNewCard(copy);
    showCardEditor(copy.kind);
    overlays.showToast({ message: t('cardList.duplicated'), icon: 'copy-outline' });
  });

  const remove = useAction(async () => {
    await drafts.deleteCard(id);
    overlays.showToast({ message: t('cardList.deleted'), icon: 'trash-outline' });
  });

  return {
    openCard: open.run,
    toggleFavorite: toggleFavorite.run,
    shareCard: share.run,
    duplicateCard: duplicate.run,
    deleteCard: remove.run,
  };
}
