import {
  FULL_CROP,
  getLayerLimit,
  type Annotation,
  type Card,
  type CardTextField,
  type PhotoLayer,
} from './card';
import type { StoredPhoto } from './createCard';
import { findTemplate } from './templates';
import { TEXT_LIMITS, truncateText } from './text';

export function markEdited(card: Card, updatedAt: string): Card {
  return { ...card, status: 'draft', updatedAt };
}

export function setTextField(card: Card, field: CardTextField, text: string): Card {
  const isTitleEdited = card.isTitleEdited || field === 'title';
  return { ...card, [field]: truncateText(text, TEXT_LIMITS[field]), isTitleEdited };
}

/** Replaces the title or landmark with `line`, or appends `line` to the note. */
export function insertTextLine(card: Card, field: CardTextField, line: string): Card {
  return setTextField(card, field, field === 'note' && card.note ? `${card.note}\n${line}` : line);
}

/** Returns `card` unchanged when `layers` is empty or has more entries than its kind allows. */
export function setLayers(card: Card, layers: PhotoLayer[]): Card {
  const [firstLayer, ...otherLayers] = layers;
  if (!firstLayer || layers.length > getLayerLimit(card.kind)) return card;
  return { ...card, layers: [firstLayer, ...otherLayers] };
}

export function findLayer(card: Card, layerId: string | null): PhotoLayer | undefined {
  return card.layers.find(({ id }) => id === layerId);
}

/** Returns the fields that determine the pixels of a layer's annotated photo. */
export function getPhotoAppearance({ sourceUri, crop, annotations }: PhotoLayer) {
  return { sourceUri, crop, annotations };
}

export function updateLayer(
  card: Card,
  layerId: string,
  update: (layer: PhotoLayer) => PhotoLayer,
): Card {
  return setLayers(
    card,
    card.layers.map((layer) => (layer.id === layerId ? update(layer) : layer)),
  );
}

export function addSteps(card: Card, layers: PhotoLayer[]): Card {
  return setLayers(card, [...card.layers, ...layers].slice(0, getLayerLimit(card.kind)));
}

/** Sets the direction of the last of several steps to `arrive`. */
export function markArrival(card: Card): Card {
  const lastStep = card.layers.slice(1).at(-1);
  return lastStep
    ? updateLayer(card, lastStep.id, (layer) => ({ ...layer, direction: 'arrive' }))
    : card;
}

export function removeStep(card: Card, layerId: string): Card {
  return setLayers(
    card,
    card.layers.filter(({ id }) => id !== layerId),
  );
}

export function moveStep(card: Card, fromIndex: number, toIndex: number): Card {
  if (!card.layers[fromIndex] || !card.layers[toIndex]) return card;
  const layers = [...card.layers];
  layers.splice(toIndex, 0, ...layers.splice(fromIndex, 1));
  return setLayers(card, layers);
}

/** Keeps the direction and instruction. The crop and annotations belong to the old photo. */
export function replacePhoto(layer: PhotoLayer, photo: StoredPhoto): PhotoLayer {
  return { ...layer, ...photo, crop: FULL_CROP, annotations: [] };
}

export function addAnnotations(layer: PhotoLayer, annotations: Annotation[]): PhotoLayer {
  return { ...layer, annotations: [...layer.annotations, ...annotations] };
}

export function replaceAnnotation(layer: PhotoLayer, annotation: Annotation): PhotoLayer {
  const annotations = layer.annotations.map((current) =>
    current.id === annotation.id ? annotation : current,
  );
  return { ...layer, annotations };
}

export function removeAnnotation(layer: PhotoLayer, annotationId: string): PhotoLayer {
  return { ...layer, annotations: layer.annotations.filter(({ id }) => id !== annotationId) };
}

/** A new annotation matches the card's latest one, else the template, else the user's default. */
export function getNextAnnotationColor(card: Card, defaultColor: string): string {
  const latestAnnotation = card.layers
    .flatMap((layer) => layer.annotations)
    .findLast(({ type }) => type !== 'mosaic');
  return latestAnnotation?.color ?? findTemplate(card.templateId)?.defaultColor ?? defaultColor;
}
