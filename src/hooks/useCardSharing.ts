import { useRuntime } from '../contexts/RuntimeContext';
import type { Card } from '../domain/card';
import { useLocale } from './useLocale';

/** Sends a card's export to the share sheet or the photo library, and marks the card as exported. */
export function useCardSharing() {
  const { drafts, exportCard, services } = useRuntime();
  const { getCardLabels } = useLocale();

  const prepareExport = (card: Card) => exportCard(card, getCardLabels(card));

  /** A card that was edited meanwhile stays a draft. */
  const markExported = ({ id, updatedAt }: Card) =>
    drafts.amendCard(id, (card) =>
      card.updatedAt === updatedAt ? { ...card, status: 'exported' } : card,
    );

  async function shareCard(card: Card) {
    await services.shareImage((await prepareExport(card)).path);
    await markExported(card);
  }

  async function saveCardToPhotos(card: Card) {
    const result = await services.photoLibrary.savePhoto((await prepareExport(card)).path);
    if (result === 'saved') await markExported(card);
    return result;
  }

  return { prepareExport, shareCard, saveCardToPhotos };
}
