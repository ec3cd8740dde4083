import { QueryClient } from '@tanstack/react-query';

import { createRenderer } from '../rendering/createRenderer';
import { loadTypography } from '../rendering/typography';
import type { Services } from '../services';
import { createCardRepository } from '../storage/cardRepository';
import { prepareDatabase } from '../storage/database';
import { createCardExporter } from './cardExporter';
import { createDraftStore } from './draftStore';
import { createOverlayStore } from './overlayStore';
import { createPhotoImporter } from './photoImporter';
import { loadSettingsStore } from './settingsStore';

const LIST_THUMBNAIL_EDGE = 256;

/** The prefix of every query that reads stored cards. */
export const CARDS_QUERY_KEY = 'cards';

export type Runtime = Awaited<ReturnType<typeof createRuntime>>;

/** Opens the storage and builds the objects that live as long as the app. */
export async function createRuntime(services: Services) {
  const [database, typography] = await Promise.all([
    services.openDatabase().then(prepareDatabase),
    loadTypography(services.fonts),
  ]);
  const settings = await loadSettingsStore(database, services);
  const renderer = createRenderer({ files: services.files, typography });
  const cards = createCardRepository(database, services, (layer) =>
    renderer.renderThumbnail(layer, settings.getLanguage(), LIST_THUMBNAIL_EDGE),
  );
  await cards.removeOrphanFiles();

  // Queries read the device, so they neither wait for a network nor retry by themselves.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const drafts = createDraftStore({
    cards,
    getLanguage: settings.getLanguage,
    onCardsChanged: () => void queryClient.invalidateQueries({ queryKey: [CARDS_QUERY_KEY] }),
  });

  return {
    services,
    settings,
    renderer,
    cards,
    drafts,
    queryClient,
    overlays: createOverlayStore(),
    exportCard: createCardExporter(renderer, cards),
    importPhotos: createPhotoImporter(services, cards, drafts),
  };
}
