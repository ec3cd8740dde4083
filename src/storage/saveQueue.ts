import { Mutex } from 'async-mutex';

import type { Card } from '../domain/card';
import type { CardRepository } from './cardRepository';

/** Saves the latest value of each card. A card whose save failed stays in memory until it succeeds. */
export interface SaveQueue {
  enqueueCard(card: Card): Promise<void>;
  /** Tries every unsaved card. Never rejects; the outcome goes to `onSettled`. */
  flushCards(): Promise<void>;
  getUnsavedCard(cardId: string): Card | undefined;
  /** Returns the card's latest value, whether or not it has been stored. */
  loadCard(cardId: string): Promise<Card>;
  /** Deletes the stored card, then its unsaved value, so that a failed deletion loses no edit. */
  deleteCard(cardId: string): Promise<void>;
}

export function createSaveQueue(
  cards: CardRepository,
  onSettled: (error: unknown) => void,
): SaveQueue {
  const unsavedCards = new Map<string, Card>();
  const mutex = new Mutex();
  let queuedFlush: Promise<void> | null = null;

  async function saveUnsavedCards() {
    queuedFlush = null;
    let saveError: unknown = null;
    for (const card of unsavedCards.values()) {
      try {
        await cards.saveCard(card);
        // An edit made during the save has queued another flush.
        if (unsavedCards.get(card.id) === card) unsavedCards.delete(card.id);
      } catch (error) {
        saveError = error;
      }
    }
    onSettled(saveError);
  }

  /** Calls share a flush that has not started, so a burst of edits retries a failing save once. */
  function flushCards() {
    queuedFlush ??= mutex.runExclusive(saveUnsavedCards);
    return queuedFlush;
  }

  return {
    flushCards,
    enqueueCard(card) {
      unsavedCards.set(card.id, card);
      return flushCards();
    },
    getUnsavedCard: (cardId) => unsavedCards.get(cardId),
    loadCard: (cardId) =>
      mutex.runExclusive(() => unsavedCards.get(cardId) ?? cards.loadCard(cardId)),
    deleteCard: (cardId) =>
      mutex.runExclusive(async () => {
        await cards.deleteCard(cardId);
        unsavedCards.delete(cardId);
      }),
  };
}
