import { Mutex } from 'async-mutex';
import { dequal } from 'dequal';

import type { Card, PhotoLayer, Place } from '../domain/card';
import { getPhotoAppearance } from '../domain/cardEdits';
import { copyCard } from '../domain/copyCard';
import type { Services } from '../services';
import { StorageFullError } from '../services/fileStore';
import {
  createCardFiles,
  getCardDirectory,
  scheduleFileCleanup,
  type CardFiles,
} from './cardFiles';
import {
  selectCardSummaries,
  selectRecentPlaces,
  type CardFilter,
  type CardSummary,
} from './cardQueries';
import { deleteCardRows, replaceCardRows, selectCard, UnreadableCardError } from './cardRows';
import type { Database } from './database';

/** Cards with their files. Operations that change either run one at a time, in call order. */
export interface CardRepository extends Omit<CardFiles, 'listPendingCleanups'> {
  listCards(filter: CardFilter, lastSummary: CardSummary | null): Promise<CardSummary[]>;
  listRecentPlaces(): Promise<Place[]>;
  /** Rejects with `UnreadableCardError` when the card is missing or invalid. */
  loadCard(cardId: string): Promise<Card>;
  saveCard(card: Card): Promise<void>;
  /** Stores and returns an independent copy of `card`. */
  duplicateCard(card: Card): Promise<Card>;
  deleteCard(cardId: string): Promise<void>;
  /** Finishes the cleanups that an earlier run left. Call it at launch, before a card is opened. */
  removeOrphanFiles(): Promise<void>;
}

export function createCardRepository(
  database: Database,
  { files, createId }: Pick<Services, 'files' | 'createId'>,
  renderThumbnail: (layer: PhotoLayer) => Promise<Uint8Array>,
): CardRepository {
  const cardFiles = createCardFiles(database, { files, createId });
  const mutex = new Mutex();

  /** A failed cleanup stays in `pendingFileCleanups` and runs again at the next launch. */
  const removeUnusedFiles = (cardId: string) =>
    cardFiles.removeUnusedFiles(cardId).catch(() => undefined);

  async function addThumbnail(card: Card) {
    // A missing photo leaves the row without a thumbnail, but must not block saving other edits.
    const bytes = await renderThumbnail(card.layers[0]).catch(() => null);
    return bytes ? cardFiles.addFile(card.id, bytes, 'jpg') : '';
  }

  /** A thumbnail that cannot be deleted now is left to the card's scheduled cleanup. */
  async function deleteThumbnail(path: string | undefined) {
    if (path) await files.deletePath(path).catch(() => undefined);
  }

  /** Saving replaces invalid rows, so they count as no previous value. */
  async function selectPreviousValue(cardId: string) {
    try {
      return await database.read((sql) => selectCard(sql, cardId));
    } catch (error) {
      if (error instanceof UnreadableCardError) return null;
      throw error;
    }
  }

  function writeCardRows(card: Card, thumbnailUri: string) {
    return database.write(async (sql) => {
      await replaceCardRows(sql, { card, thumbnailUri });
      await scheduleFileCleanup(sql, card.id);
    });
  }

  async function saveCard(card: Card) {
    const previous = await selectPreviousValue(card.id);
    const isThumbnailCurrent =
      previous?.thumbnailUri &&
      dequal(getPhotoAppearance(previous.card.layers[0]), getPhotoAppearance(card.layers[0]));
    if (isThumbnailCurrent) return writeCardRows(card, previous.thumbnailUri);

    const thumbnailUri = await addThumbnail(card);
    try {
      await writeCardRows(card, thumbnailUri);
    } catch (error) {
      await deleteThumbnail(thumbnailUri);
      throw error;
    }
    await deleteThumbnail(previous?.thumbnailUri);
  }

  async function loadCard(cardId: string) {
    const stored = await database.read((sql) => selectCard(sql, cardId));
    if (!stored) throw new UnreadableCardError(`No card has cardId "${cardId}".`);
    const { card } = stored;
    if (!card.place?.mapImageUri) return card;
    // Without `mapImageUri`, Preview reports the missing map and offers to download it again.
    const paths = await files.listFiles(getCardDirectory(cardId));
    return paths.includes(card.place.mapImageUri)
      ? card
      : { ...card, place: { ...card.place, mapImageUri: null } };
  }

  async function duplicateCard(card: Card) {
    const id = createId();
    const copyFile = async (path: string) =>
      cardFiles.addFile(id, await files.readFile(path), path.endsWith('.png') ? 'png' : 'jpg');
    try {
      const createdAt = new Date().toISOString();
      const copy = await copyCard(card, { id, createdAt, createId, copyFile });
      await saveCard(copy);
      return copy;
    } finally {
      await removeUnusedFiles(id);
    }
  }

  async function deleteCard(cardId: string) {
    try {
      await database.write(async (sql) => {
        await deleteCardRows(sql, cardId);
        await scheduleFileCleanup(sql, cardId);
      });
    } catch (error) {
      if (!(error instanceof StorageFullError)) throw error;
      // Even a DELETE needs space for SQLite's journal, which only the card's files can provide.
      await files.deletePath(getCardDirectory(cardId));
      await database.write((sql) => deleteCardRows(sql, cardId));
    }
    await removeUnusedFiles(cardId);
  }

  async function removeOrphanFiles() {
    for (const cardId of await cardFiles.listPendingCleanups()) await removeUnusedFiles(cardId);
  }

  function wrapWithMutex<Arguments extends unknown[], Result>(
    operation: (...args: Arguments) => Promise<Result>,
  ) {
    return (...args: Arguments) => mutex.runExclusive(() => operation(...args));
  }

  return {
    listCards: (filter, lastSummary) =>
      database.read((sql) => selectCardSummaries(sql, filter, lastSummary)),
    listRecentPlaces: () => database.read(selectRecentPlaces),
    loadCard: wrapWithMutex(loadCard),
    saveCard: wrapWithMutex(saveCard),
    duplicateCard: wrapWithMutex(duplicateCard),
    deleteCard: wrapWithMutex(deleteCard),
    addFile: wrapWithMutex(cardFiles.addFile),
    replaceExport: wrapWithMutex(cardFiles.replaceExport),
    removeUnusedFiles: wrapWithMutex(removeUnusedFiles),
    removeOrphanFiles: wrapWithMutex(removeOrphanFiles),
  };
}
