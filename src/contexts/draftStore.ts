import { dequal } from 'dequal';
import { createStore } from 'zustand';

import type { Card } from '../domain/card';
import { markEdited } from '../domain/cardEdits';
import type { LanguageCode } from '../domain/language';
import {
  createHistory,
  mapHistory,
  recordChange,
  redoChange,
  undoChange,
  type UndoHistory,
} from '../domain/undoHistory';
import { applyTemplateTitle } from '../i18n/applyTemplateTitle';
import type { CardRepository } from '../storage/cardRepository';
import { createSaveQueue } from '../storage/saveQueue';

export interface DraftState {
  /** `null` while no card is open. */
  history: UndoHistory<Card> | null;
  /** The layer on the Editor's canvas; `null` while a route's step list is shown. */
  editedLayerId: string | null;
  /** The error of the latest save; `null` when every card is stored. */
  saveError: unknown;
}

interface DraftStoreOptions {
  cards: CardRepository;
  getLanguage(): LanguageCode;
  /** Called when the stored cards may have changed. */
  onCardsChanged(): void;
}

export type DraftStore = ReturnType<typeof createDraftStore>;

/** Holds the open card with its undo history, and saves every change. */
export function createDraftStore({ cards, getLanguage, onCardsChanged }: DraftStoreOptions) {
  const store = createStore<DraftState>(() => ({
    history: null,
    editedLayerId: null,
    saveError: null,
  }));
  const saveQueue = createSaveQueue(cards.saveCard, (saveError) => {
    store.setState({ saveError });
    onCardsChanged();
  });

  const getOpenCard = () => store.getState().history?.present;

  function commitHistory(history: UndoHistory<Card>) {
    store.setState({ history });
    return saveQueue.enqueueCard(history.present);
  }

  /** Applies a user action, which returns the card to draft status. */
  function changeHistory(change: (history: UndoHistory<Card>) => UndoHistory<Card>) {
    const { history } = store.getState();
    const changed = history && change(history);
    if (!changed || changed === history) return;
    const present = markEdited(changed.present, new Date().toISOString());
    void commitHistory({ ...changed, present });
  }

  /** Applies `edit` as one undo step, or merges it into the previous step with the same `mergeKey`. */
  function editCard(edit: (card: Card) => Card, mergeKey?: string) {
    changeHistory((history) => {
      const card = applyTemplateTitle(edit(history.present), getLanguage());
      return dequal(card, history.present) ? history : recordChange(history, card, mergeKey);
    });
  }

  /** Returns the card's latest value, whether or not it has been stored. */
  async function loadCard(cardId: string): Promise<Card> {
    const card = saveQueue.getUnsavedCard(cardId) ?? (await cards.loadCard(cardId));
    // A change can be queued while the rows are being read.
    return saveQueue.getUnsavedCard(cardId) ?? card;
  }

  /** Applies a change that is not an edit, such as a star: no undo step and no new `updatedAt`. */
  async function amendCard(cardId: string, amend: (card: Card) => Card) {
    const { history } = store.getState();
    if (history?.present.id === cardId) await commitHistory(mapHistory(history, amend));
    else await saveQueue.enqueueCard(amend(await loadCard(cardId)));
  }

  /** Ends the undo history, and with it the need for replaced photos and map images. */
  async function closeCard() {
    const cardId = getOpenCard()?.id;
    if (!cardId) return;
    store.setState({ history: null, editedLayerId: null });
    await saveQueue.flushCards();
    const isInUse = getOpenCard()?.id === cardId || saveQueue.getUnsavedCard(cardId);
    if (!isInUse) await cards.removeUnusedFiles(cardId);
  }

  function openCard(card: Card) {
    void closeCard();
    const editedLayerId = card.kind === 'meeting' ? card.layers[0].id : null;
    store.setState({ history: createHistory(card), editedLayerId });
  }

  function openNewCard(card: Card) {
    const titledCard = applyTemplateTitle(card, getLanguage());
    openCard(titledCard);
    void saveQueue.enqueueCard(titledCard);
  }

  async function deleteCard(cardId: string) {
    saveQueue.discardCard(cardId);
    await cards.deleteCard(cardId);
    // The freed space may let other unsaved cards be stored.
    await saveQueue.flushCards();
  }

  return {
    store,
    getOpenCard,
    loadCard,
    openCard,
    openNewCard,
    closeCard,
    editCard,
    amendCard,
    deleteCard,
    undoEdit: () => changeHistory(undoChange),
    redoEdit: () => changeHistory(redoChange),
    flushCards: saveQueue.flushCards,
    setEditedLayer: (editedLayerId: string | null) => store.setState({ editedLayerId }),
  };
}
