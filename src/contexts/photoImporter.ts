import { Mutex } from 'async-mutex';

import type { Card } from '../domain/card';
import { addSteps, replacePhoto, updateLayer } from '../domain/cardEdits';
import { createCard, createLayer, type StoredPhoto } from '../domain/createCard';
import type { PhotoTarget } from '../domain/settings';
import type { Services } from '../services';
import type { CardRepository } from '../storage/cardRepository';
import { importPhoto } from '../storage/importPhoto';
import type { DraftStore } from './draftStore';

export interface ImportResult {
  /** The open card that received the photos; `null` when none could be imported. */
  card: Card | null;
  /** One entry per photo that could not be imported. */
  errors: unknown[];
}

/** Returns a function that imports incoming files into a target and opens the target's card. */
export function createPhotoImporter(
  { incomingFiles, createId }: Pick<Services, 'incomingFiles' | 'createId'>,
  cards: CardRepository,
  drafts: DraftStore,
) {
  // A full-size decode can take hundreds of megabytes, so photos are imported one at a time.
  const mutex = new Mutex();

  async function storePhotos(cardId: string, uris: string[]) {
    const photos: StoredPhoto[] = [];
    const errors: unknown[] = [];
    for (const uri of uris) {
      try {
        const { bytes, ...size } = await importPhoto(incomingFiles, uri);
        photos.push({ sourceUri: await cards.addFile(cardId, bytes, 'jpg'), ...size });
      } catch (error) {
        errors.push(error);
      }
    }
    return { photos, errors };
  }

  async function importNewCard(
    { kind, templateId }: Extract<PhotoTarget, { type: 'newCard' }>,
    uris: string[],
  ): Promise<ImportResult> {
    const id = createId();
    const { photos, errors } = await storePhotos(id, uris);
    const [firstLayer, ...otherLayers] = photos.map((photo) =>
      createLayer(createId(), photo, kind),
    );
    if (!firstLayer) {
      await cards.removeUnusedFiles(id);
      return { card: null, errors };
    }
    const createdAt = new Date().toISOString();
    const card = createCard({ id, kind, templateId, createdAt, layers: [firstLayer] });
    drafts.openNewCard(addSteps(card, otherLayers));
    return { card, errors };
  }

  async function importIntoCard(
    target: Exclude<PhotoTarget, { type: 'newCard' }>,
    uris: string[],
  ): Promise<ImportResult> {
    const openCard = drafts.getOpenCard();
    // The card is closed when Android ended the process while the picker was open.
    const card = openCard?.id === target.cardId ? openCard : await drafts.loadCard(target.cardId);
    const { photos, errors } = await storePhotos(card.id, uris);
    const [firstPhoto] = photos;
    if (!firstPhoto) return { card: null, errors };

    if (card !== openCard) drafts.openCard(card);
    if (target.type === 'newSteps') {
      const layers = photos.map((photo) => createLayer(createId(), photo, card.kind));
      drafts.editCard((current) => addSteps(current, layers));
    } else {
      drafts.editCard((current) =>
        updateLayer(current, target.layerId, (layer) => replacePhoto(layer, firstPhoto)),
      );
    }
    return { card, errors };
  }

  return (target: PhotoTarget, uris: string[]) =>
    mutex.runExclusive(() =>
      target.type === 'newCard' ? importNewCard(target, uris) : importIntoCard(target, uris),
    );
}
