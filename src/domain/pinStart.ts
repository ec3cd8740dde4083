import type { Coordinates } from './coordinates';
import type { PlaceFields } from './place';

/** What Pin adjust opens with. */
export interface PinStart extends PlaceFields {
  /** `unknown` when the coordinates only position the map and the user has yet to pick a spot. */
  precision: 'exact' | 'approximate' | 'unknown';
}

const WORLD_CENTER = { lat: 25, lon: 10 };

export function createPinStart(
  place: Coordinates & { name?: string | null; address?: string; providerRef?: string },
  precision: PinStart['precision'] = 'exact',
): PinStart {
  const { lat, lon, name, address = '', providerRef = '' } = place;
  return { lat, lon, name: name ?? '', address, providerRef, precision };
}

/** Starts near `origin`, or on the world map when there is none. */
export function createMapPickStart(origin: Coordinates | null): PinStart {
  return origin ? createPinStart(origin, 'approximate') : createPinStart(WORLD_CENTER, 'unknown');
}
