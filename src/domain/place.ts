import type { Card, Place } from './card';
import { areCoordinatesValid, normalizeCoordinates } from './coordinates';
import { buildMapsLink } from './mapsLink';
import { TEXT_LIMITS, truncateText } from './text';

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

/** Keeps the current map image when `place` only renames the card's place. */
export function setPlace(card: Card, place: Place): Card {
  const current = card.place;
  const isSamePosition = current?.lat === place.lat && current.lon === place.lon;
  return {
    ...card,
    place: isSamePosition ? { ...place, mapImageUri: current.mapImageUri } : place,
  };
}

/** Every confirmed pin has a new id, so a late map image never attaches to a newer pin. */
export function attachMapImage(card: Card, placeId: string, mapImageUri: string): Card {
  return card.place?.id === placeId ? { ...card, place: { ...card.place, mapImageUri } } : card;
}
