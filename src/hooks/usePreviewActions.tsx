import { useTranslation } from 'react-i18next';

import { PermissionSheet } from '../components/ui/PermissionSheet';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Card, CardLayout } from '../domain/card';
import { formatCardDetails } from '../i18n/formatCardDetails';
import { useAction } from './useAction';
import { useCardSharing } from './useCardSharing';
import { useIsMounted } from './useIsMounted';
import { useLocale } from './useLocale';
import { useMapImage } from './useMapImage';

export function usePreviewActions(card: Card) {
  const { t } = useTranslation();
  const { drafts, overlays, services } = useRuntime();
  const { getCardLabels } = useLocale();
  const { shareCard, saveCardToPhotos } = useCardSharing();
  const { waitForDownloads } = useMapImage();
  const isMounted = useIsMounted();

  /** A map image that arrived later would replace the export while another app is reading it. */
  async function waitForFinishedCard() {
    await waitForDownloads();
    return isMounted() ? drafts.getOpenCard() : undefined;
  }

  const share = useAction(async () => {
    const finishedCard = await waitForFinishedCard();
    if (finishedCard) await shareCard(finishedCard);
  });

  const save = useAction(async () => {
    const finishedCard = await waitForFinishedCard();
    if (!finishedCard) return;
    if ((await saveCardToPhotos(finishedCard)) === 'saved') {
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
    // Comparing the layouts is not an edit, but the choice is kept for the next share.
    setLayout: (layout: CardLayout) =>
      void drafts.amendCard(card.id, (current) => ({ ...current, layout })),
    toggleFavorite: () =>
      void drafts.amendCard(card.id, (current) => ({ ...current, isFavorite: !card.isFavorite })),
  };
}
