import { useTranslation } from 'react-i18next';

import { PermissionSheet } from '../components/ui/PermissionSheet';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Card, CardLayout } from '../domain/card';
import { formatCardDetails } from '../i18n/formatCardDetails';
import { useAction } from './useAction';
import { useCardSharing } from './useCardSharing';
import { useLocale } from './useLocale';

export function usePreviewActions(card: Card) {
  const { t } = useTranslation();
  const { drafts, overlays, services } = useRuntime();
  const { getCardLabels } = useLocale();
  const { shareCard, saveCardToPhotos } = useCardSharing();

  const share = useAction(() => shareCard(card));

  const save = useAction(async () => {
    if ((await saveCardToPhotos(card)) === 'saved') {
      overlays.showToast({ message: t('preview.saved'), icon: 'checkmark-circle-outline' });
    } else {
      overlays.openSheet(
        <PermissionSheet title={t('preview.deniedTitle')} message={t('preview.deniedMessage')} />,
      );
    }
  });

  const copyDetails = useAction(async () => {
    const details = formatCardDetails(card, getCardLabels(card));
    if (details) await services.clipboard.writeText(details);
    overlays.showToast({
      message: t(details ? 'preview.copied' : 'preview.nothingToCopy'),
      icon: 'clipboard-outline',
    });
  });

  return {
    share,
    save,
    copyDetails,
    setLayout: (layout: CardLayout) => drafts.editCard((current) => ({ ...current, layout })),
    toggleFavorite: () =>
      void drafts.amendCard(card.id, (current) => ({ ...current, isFavorite: !card.isFavorite })),
  };
}
