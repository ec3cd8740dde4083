import { Mutex } from 'async-mutex';

import type { Card } from '../domain/card';

/** Saves the latest value of each card. A card whose save failed stays in memory until it succeeds. */
export interface SaveQueue {
  enqueueCard(card: Card): Promise<void>;
  /** Tries every unsaved card. Never rejects; the outcome goes to `onSettled`. */
  flushCards(): Promise<void>;
  getUnsavedCard(cardId: string): Card | undefined;
  discardCard(cardId: string): void;
}

export function createSaveQueue(
  saveCard: (card: Card) => Promise<void>,
  onSettled: (error: unknown) => void,
): SaveQueue {
  const unsavedCards = new Map<string, Card>();
  const mutex = new Mutex();

  async function saveUnsavedCards() {
    let saveError: unknown = null;
    for (const card of unsavedCards.values()) {
      try {
        await saveCard(card);
        // An edit made during the save has queued another flush.
        if (unsavedCards.get(card.id) === card) unsavedCards.delete(card.id);
      } catch (error) {
        saveError = error;
      }
    }
    onSettled(saveError);
  }

  const flushCards = () => mutex.runExclusive(saveUnsavedCards);

  return {
    flushCards,
    enqueueCard(card) {
      unsavedCards.set(card.id, card);
      return flushCards();
    },
    getUnsavedCard: (cardId) => unsavedCards.get(cardId),
    discardCard: (cardId) => void unsavedCards.delete(cardId),
  };
}
