import type { PlaceCategory } from '../places';

// The encodings that the build writes and the search reads. The tables are in
// tools/gazetteer/schema.sql.

/** `place.category` is an index into this list. */
export const CATEGORIES: readonly PlaceCategory[] = [
  'station',
  'airport',
  'landmark',
  'stadium',
  'town',
];

/** Coordinates are stored as integers in units of 0.00001°, about 1 m. */
export const UNITS_PER_DEGREE = 100_000;

/** `source.name` of the project-written records. */
export const MODEL_LABELLED_SOURCE = 'model-labelled';

const MAX_KEY_LENGTH = 16;

/** Joins tokens without spaces, so that "Shin Osaka" and "Shinosaka" have the same key. */
export function createSearchKey(tokens: string[]): string {
  return tokens.join('').slice(0, MAX_KEY_LENGTH);
}

export function encodeSearchNames(names: string[][]): string {
  return names.map((tokens) => tokens.join(' ')).join('|');
}

export function decodeSearchNames(searchNames: string): string[][] {
  return searchNames.split('|').map((name) => name.split(' '));
}
