import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import {
  CATEGORIES,
  encodeSearchNames,
  UNITS_PER_DEGREE,
} from '../../src/services/gazetteer/storageFormat';
import type { SqlValue } from '../../src/services/sqlDatabase';
import type { Place, Town } from './records';
import { createSearchNames, expandUmlauts, HAN_VARIANTS, listSearchKeys } from './searchNames';
import { createAreaLookup, type Area } from './sources/regions';

const GERMAN_SPEAKING_COUNTRIES = ['DE', 'AT', 'CH'];

function insertRow(database: Database, table: string, values: SqlValue[]): void {
  database.run(`INSERT INTO ${table} VALUES (${values.map(() => '?').join()})`, values);
}

/** Returns a function that inserts each distinct row once and returns its id. */
function createRowInterner(database: Database, table: string): (values: SqlValue[]) => number {
  const ids = new Map<string, number>();
  return (values) => {
    const key = JSON.stringify(values);
    const id = ids.get(key) ?? ids.size + 1;
    if (!ids.has(key)) insertRow(database, table, [id, ...values]);
    ids.set(key, id);
    return id;
  };
}

function createRegionRow({ region, country }: Area): SqlValue[] {
  const names = [region, country].flatMap((area) =>
    area ? [area.name, area.englishName, ...area.aliases] : [],
  );
  return [
    region?.name ?? null,
    region?.englishName ?? null,
    country.name,
    country.englishName,
    encodeSearchNames(createSearchNames([], names)),
  ];
}

function insertPlaces(database: Database, places: Place[]): void {
  const getArea = createAreaLookup();
  const getSourceId = createRowInterner(database, 'source');
  const getRegionId = createRowInterner(database, 'region');
  const townIds = new Map<Town, number>(
    places.flatMap(({ category, town }, index) => (category === 'town' ? [[town, index + 1]] : [])),
  );

  for (const [index, place] of places.entries()) {
    const { name, englishName, aliases, category, town } = place;
    const id = index + 1;
    const displayNames = englishName === null ? [name] : [name, englishName];
    const umlautAliases = GERMAN_SPEAKING_COUNTRIES.includes(town.countryCode)
      ? [expandUmlauts(name)]
      : [];
    const searchNames = createSearchNames(displayNames, [...aliases, ...umlautAliases]);
    insertRow(database, 'place', [
      id,
      CATEGORIES.indexOf(category),
      place.importance,
      Math.round(place.lat * UNITS_PER_DEGREE),
      Math.round(place.lon * UNITS_PER_DEGREE),
      getSourceId([place.source]),
      getRegionId(createRegionRow(getArea(town))),
      category === 'town' ? null : (townIds.get(town) ?? null),
      name,
      englishName,
      encodeSearchNames(searchNames),
    ]);
    for (const key of listSearchKeys(searchNames, displayNames.length)) {
      insertRow(database, 'search_key', [key, id]);
    }
  }
}

/** Writes `places`, which must include the town of each record, to the new file `outputPath`. */
export function writeDatabase(outputPath: string, places: Place[]): void {
  const database = new Database();
  database.exec(readFileSync(path.join(__dirname, 'schema.sql'), 'utf8'));
  database.exec('BEGIN');
  insertPlaces(
    database,
    [...places].sort((first, second) => second.importance - first.importance),
  );
  for (const entry of HAN_VARIANTS) insertRow(database, 'han_variant', entry);
  database.exec('COMMIT');
  database.run('VACUUM INTO ?', [outputPath]);
  database.close();
}
