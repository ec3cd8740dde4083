import type { Card } from './card';
import { setLayers } from './cardEdits';

interface CopyOptions {
  id: string;
  createdAt: string;
  createId(): string;
  /** Copies the file at `path` for the new card and returns the copy's path. */
  copyFile(path: string): Promise<string>;
}

/** Returns an unstarred draft that shares no id and no file with `card`. */
export async function copyCard(card: Card, options: CopyOptions): Promise<Card> {
  const { id, createdAt, createId, copyFile } = options;
  const layers = [];
  for (const layer of card.layers) {
    layers.push({
      ...layer,
      id: createId(),
      sourceUri: await copyFile(layer.sourceUri),
      annotations: layer.annotations.map((annotation) => ({ ...annotation, id: createId() })),
    });
  }
  const place = card.place && {
    ...card.place,
    id: createId(),
    mapImageUri: card.place.mapImageUri && (await copyFile(card.place.mapImageUri)),
  };
  return {
    ...setLayers(card, layers),
    id,
    place,
    isFavorite: false,
    status: 'draft',
    createdAt,
    updatedAt: createdAt,
  };
}
