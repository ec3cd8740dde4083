import { Mutex } from 'async-mutex';

import type { Card } from '../domain/card';
import { addSteps, markArrival, replacePhoto, updateLayer } from '../domain/cardEdits';
import { createCard, createLayer, type StoredPhoto } from '../domain/createCard';
import type { PhotoTarget } from '../domain/photoTarget';
import type { Services } from '../services';
import type { CardRepository } from '../storage/cardRepository';
import { importPhoto } from '../storage/importPhoto';
import type { DraftStore } from './draftStore';

type NewCardTarget = Extract<PhotoTarget, { type: 'newCard' }>;
type PhotoList = [StoredPhoto, ...StoredPhoto[]];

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

  function addPhotos(card: Card, photos: StoredPhoto[]) {
    const layers = photos.map((photo) => createLayer(createId(), photo, card.kind));
    return addSteps(card, layers);
  }

  function openNewCard(id: string, target: NewCardTarget, photos: PhotoList) {
    const { kind, templateId } = target;
    const [firstPhoto, ...otherPhotos] = photos;
    const layers: Card['layers'] = [createLayer(createId(), firstPhoto, kind)];
    const card = createCard({ id, kind, templateId, layers, createdAt: new Date().toISOString() });
    drafts.openNewCard(markArrival(addPhotos(card, otherPhotos)));
  }

  async function editTargetCard(target: Exclude<PhotoTarget, NewCardTarget>, photos: PhotoList) {
    // The user can leave the card during the import, and Android can end the process while the
    // picker is open.
    if (drafts.getOpenCard()?.id !== target.cardId) {
      drafts.openCard(await drafts.loadCard(target.cardId));
    }
    drafts.editCard((card) =>
      target.type === 'newSteps'
        ? addPhotos(card, photos)
        : updateLayer(card, target.layerId, (layer) => replacePhoto(layer, photos[0])),
    );
  }

  async function importPhotos(cardId: string, target: PhotoTarget, uris: string[]) {
    const { photos, errors } = await storePhotos(cardId, uris);
    const [firstPhoto, ...otherPhotos] = photos;
    if (!firstPhoto) return { card: null, errors };

    if (target.type === 'newCard') openNewCard(cardId, target, [firstPhoto, ...otherPhotos]);
    else await editTargetCard(target, [firstPhoto, ...otherPhotos]);
    return { card: drafts.getOpenCard() ?? null, errors };
  }

  /** Deletes the incoming files afterwards, unless the caller keeps them for another attempt. */
  return async (
    target: PhotoTarget,
    uris: string[],
    { keepsFiles = false } = {},
  ): Promise<ImportResult> => {
    const cardId = target.type === 'newCard' ? createId() : target.cardId;
    try {
      return await mutex.runExclusive(() =>
        drafts.retainFiles(cardId, () => importPhotos(cardId, target, uris)),
      );
    } finally {
      if (!keepsFiles) await Promise.all(uris.map((uri) => incomingFiles.discardFile(uri)));
    }
  };
}
