import { readdirSync } from 'node:fs';
import path from 'node:path';

import { MODEL_LABELLED_SOURCE } from '../../../src/services/gazetteer/storageFormat';
import type { PlaceCategory } from '../../../src/services/places';
import { DATA_DIRECTORY, readTsv, splitList } from '../files';
import { listNames, type Place, type Town } from '../records';
import { getDistanceKm } from '../spatialIndex';

const PLACES_DIRECTORY = path.join(DATA_DIRECTORY, 'places');
const CITY_MARKER = '@';
const CATEGORY_CODES: Record<string, PlaceCategory> = {
  S: 'station',
  A: 'airport',
  L: 'landmark',
  T: 'stadium',
};

const MAX_CITY_DISTANCE_KM = 35;
const MAX_AIRPORT_DISTANCE_KM = 65;

/** Finds the largest town of that name, and gives it the row's names. */
function applyCityRow(row: string[], towns: Town[]): Town {
  const [, area = '', englishName = '', localName, aliases] = row;
  const [countryCode, regionCode] = area.split('-');
  const town = towns.find(
    (candidate) =>
      candidate.countryCode === countryCode &&
      (regionCode === undefined || candidate.regionCode === regionCode) &&
      listNames(candidate).includes(englishName),
  );
  if (!town) throw new Error(`GeoNames has no town "${englishName}" in ${area}.`);

  town.aliases = [...splitList(aliases), ...listNames(town)];
  town.name = localName || englishName;
  town.englishName = localName ? englishName : null;
  return town;
}

function parsePlaceRow(row: string[], town: Town | undefined): Place {
  const [code = '', lat, lon, name, englishName, aliases] = row;
  const category = CATEGORY_CODES[code];
  if (!town || !category || !name || !Number(lat) || !Number(lon)) {
    throw new Error(`Malformed row, or no city row before it: "${row.join(' ')}".`);
  }

  const point = { lat: Number(lat), lon: Number(lon) };
  const distanceKm = getDistanceKm(point, town);
  const limitKm = category === 'airport' ? MAX_AIRPORT_DISTANCE_KM : MAX_CITY_DISTANCE_KM;
  if (distanceKm > limitKm) {
    throw new Error(
      `"${name}" is ${Math.round(distanceKm)} km from ${town.name}; the limit is ${limitKm} km.`,
    );
  }
  return {
    ...point,
    source: MODEL_LABELLED_SOURCE,
    category,
    name,
    englishName: englishName || null,
    aliases: splitList(aliases),
    importance: Math.round(55 + town.importance / 4),
    town,
  };
}

/** Parses one market's rows. A city row applies to the place rows below it. */
export function parseMarketRows(rows: string[][], towns: Town[]): Place[] {
  const places: Place[] = [];
  let town: Town | undefined;
  for (const row of rows) {
    if (row[0] === CITY_MARKER) town = applyCityRow(row, towns);
    else places.push(parsePlaceRow(row, town));
  }
  return places;
}

/** Reads the project-written list, and renames the `towns` that it names. */
export function readModelLabelledPlaces(towns: Town[]): Place[] {
  return readdirSync(PLACES_DIRECTORY)
    .sort()
    .flatMap((filename) => parseMarketRows(readTsv(path.join(PLACES_DIRECTORY, filename)), towns));
}
