import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../contexts/RuntimeContext';
import type { Place } from '../domain/card';
import { attachMapImage } from '../domain/place';
import { withTimeout } from '../services/withTimeout';
import { useIsOffline } from './useIsOffline';

const MAP_IMAGE_TIMEOUT_MS = 10_000;
const MUTATION_KEY = ['mapImage'];

/** Downloads the open card's map image. A download continues after the card has closed. */
export function useMapImage() {
  const { t } = useTranslation();
  const { cards, drafts, overlays, queryClient, services } = useRuntime();
  const isOffline = useIsOffline();

  async function downloadMapImage({ id, lat, lon }: Place) {
    const cardId = drafts.getOpenCard()?.id;
    if (!cardId) return;
    if (isOffline) throw new Error('The device is offline.');
    const bytes = await withTimeout(MAP_IMAGE_TIMEOUT_MS, (signal) =>
      services.maps.downloadImage({ lat, lon }, signal),
    );
    await drafts.retainFiles(cardId, async () => {
      const path = await cards.addFile(cardId, bytes, 'png');
      await drafts.amendCard(cardId, (card) => attachMapImage(card, id, path));
    });
  }

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: downloadMapImage,
    onError(_error, place) {
      if (drafts.getOpenCard()?.place?.id !== place.id) return;
      overlays.showToast({
        message: t('place.mapImageUnavailable'),
        icon: 'cloud-offline-outline',
      });
    },
  });

  /** Resolves when no download is running, at the latest after the timeout. */
  async function waitForDownloads() {
    while (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0) {
      await new Promise<void>((resolve) => {
        const unsubscribe = queryClient.getMutationCache().subscribe(() => resolve(unsubscribe()));
      });
    }
  }

  return {
    requestMapImage: mutation.mutate,
    waitForDownloads,
    isDownloading: useIsMutating({ mutationKey: MUTATION_KEY }) > 0,
  };
}
