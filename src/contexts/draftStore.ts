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
import { createFileCleanup } from '../storage/fileCleanup';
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
  const saveQueue = createSaveQueue(cards, (saveError) => {
    store.setState({ saveError });
    onCardsChanged();
  });

  const getOpenCard = () => store.getState().history?.present;
  const isCardOpen = (cardId: string) => getOpenCard()?.id === cardId;
  const getLatestValue = (card: Card) => saveQueue.getUnsavedCard(card.id) ?? card;

  const fileCleanup = createFileCleanup(
    cards.removeUnusedFiles,
    (cardId) => isCardOpen(cardId) || saveQueue.getUnsavedCard(cardId) !== undefined,
  );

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
      const edited = edit(history.present);
      const affectsTitle =
        edited.place?.name !== history.present.place?.name ||
        edited.languageCode !== history.present.languageCode;
      const card = affectsTitle ? applyTemplateTitle(edited, getLanguage()) : edited;
      return dequal(card, history.present) ? history : recordChange(history, card, mergeKey);
    });
  }

  /** Applies a change that is not an edit, such as a star: no undo step and no new `updatedAt`. */
  async function amendCard(cardId: string, amend: (card: Card) => Card) {
    const loadedCard = isCardOpen(cardId) ? null : await saveQueue.loadCard(cardId);
    // The card can be opened or changed while it is being loaded.
    const { history } = store.getState();
    if (history?.present.id === cardId) await commitHistory(mapHistory(history, amend));
    else if (loadedCard) await saveQueue.enqueueCard(amend(getLatestValue(loadedCard)));
  }

  /** Tries to save every unsaved card. Never rejects; the outcome is in `saveError`. */
  async function flushCards() {
    await saveQueue.flushCards();
    await fileCleanup.runCleanups();
  }

  /** Ends the undo history, and with it the need for replaced photos and map images. */
  async function closeCard() {
    const cardId = getOpenCard()?.id;
    if (!cardId) return;
    store.setState({ history: null, editedLayerId: null });
    fileCleanup.requestCleanup(cardId);
    await flushCards();
  }

  function openCard(card: Card) {
    void closeCard();
    const editedLayerId = card.kind === 'meeting' ? card.layers[0].id : null;
    store.setState({ history: createHistory(getLatestValue(card)), editedLayerId });
  }

  function openNewCard(card: Card) {
    const titledCard = applyTemplateTitle(card, getLanguage());
    openCard(titledCard);
    void saveQueue.enqueueCard(titledCard);
  }

  async function deleteCard(cardId: string) {
    // A further edit of the open card would store it again, without its files.
    if (isCardOpen(cardId)) void closeCard();
    await saveQueue.deleteCard(cardId);
    // The freed space may let other unsaved cards be stored.
    await flushCards();
  }

  return {
    store,
    getOpenCard,
    loadCard: saveQueue.loadCard,
    openCard,
    openNewCard,
    closeCard,
    editCard,
    amendCard,
    deleteCard,
    undoEdit: () => changeHistory(undoChange),
    redoEdit: () => changeHistory(redoChange),
    flushCards,
    retainFiles: fileCleanup.retainFiles,
    setEditedLayer: (editedLayerId: string | null) => store.setState({ editedLayerId }),
  };
}
