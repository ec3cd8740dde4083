import {
  FULL_CROP,
  MAX_STEP_COUNT,
  type Annotation,
  type Card,
  type PhotoLayer,
  type Place,
} from './card';
import { areCoordinatesValid, normalizeCoordinates } from './coordinates';
import type { StoredPhoto } from './createCard';
import { buildMapsLink } from './mapsLink';
import { findTemplate } from './templates';
import { TEXT_LIMITS, truncateText } from './text';

export type CardTextField = 'title' | 'landmark' | 'note';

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

const getLayerLimit = ({ kind }: Card) => (kind === 'route' ? MAX_STEP_COUNT : 1);

/** Returns `card` unchanged when `layers` is empty or has more entries than its kind allows. */
export function setLayers(card: Card, layers: PhotoLayer[]): Card {
  const [firstLayer, ...otherLayers] = layers;
  if (!firstLayer || layers.length > getLayerLimit(card)) return card;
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
  return setLayers(card, [...card.layers, ...layers].slice(0, getLayerLimit(card)));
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

export type PlaceFields = Pick<Place, 'name' | 'address' | 'lat' | 'lon' | 'providerRef'>;

export function createPlace(id: string, fields: PlaceFields): Place {
  const coordinates = normalizeCoordinates(fields);
  if (!areCoordinatesValid(coordinates)) {
    throw new RangeError(`lat ${fields.lat} must be within ±90 and lon ${fields.lon} finite.`);
  }
  const name = truncateText(fields.name.trim(), TEXT_LIMITS.placeName);
  return {
    id,
    name,
    address: truncateText(fields.address.trim(), TEXT_LIMITS.placeAddress),
    ...coordinates,
    mapImageUri: null,
    mapsLink: buildMapsLink(coordinates, name),
    providerRef: fields.providerRef,
  };
}

/** Every confirmed pin has a new id, so a late map image never attaches to a newer pin. */
export function attachMapImage(card: Card, placeId: string, mapImageUri: string): Card {
  return card.place?.id === placeId ? { ...card, place: { ...card.place, mapImageUri } } : card;
}
