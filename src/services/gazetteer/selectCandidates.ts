import type { Coordinates } from '../../domain/coordinates';
import { containsCjk } from '../../domain/text';
import type { PlaceCategory } from '../places';
import type { SqlDatabase, SqlValue } from '../sqlDatabase';
import { HAN_PATTERN, type HanVariants } from './normalizeText';
import type { ParsedName } from './parseName';
import { CATEGORIES, createSearchKey, UNITS_PER_DEGREE } from './storageFormat';

/** A record that can match a query, with its town and region. */
export interface Candidate extends Coordinates {
  id: number;
  source: string;
  category: PlaceCategory;
  /** From 0 to 100. */
  importance: number;
  name: string;
  englishName: string | null;
  /** Encoded. `name` is first and `englishName`, if present, second. */
  searchNames: string;
  /** Encoded names of the town, region and country. */
  areaSearchNames: string;
  townName: string | null;
  townEnglishName: string | null;
  regionName: string | null;
  regionEnglishName: string | null;
  countryName: string;
  countryEnglishName: string;
}

const MAX_SPAN_TOKEN_COUNT = 10;
const MIN_WORD_KEY_LENGTH = 4;

const CATEGORY_NAME = `CASE place.category
  ${CATEGORIES.map((category, index) => `WHEN ${index} THEN '${category}'`).join(' ')} END`;

// Parameters: ?1 and ?2 are the origin in degrees, ?3 is the category index. Each can be null.
const DEGREES_FROM_ORIGIN = `(abs(lat / ${UNITS_PER_DEGREE}.0 - ?1) + abs(lon / ${UNITS_PER_DEGREE}.0 - ?2))`;
/** An estimate of the score without the text match, which decides the rows that a limit keeps. */
const PRIORITY = `importance + 40 * (category IS ?3) + ifnull(60 / (1 + ${DEGREES_FROM_ORIGIN}), 0)`;
const INDEXED_PLACES = 'search_key JOIN place ON place.id = place_id';

function createPlaceholders(count: number, firstIndex: number): string {
  return Array.from({ length: count }, (_, index) => `?${firstIndex + index}`).join(', ');
}

/** Returns the key of every run of consecutive tokens. */
function listSpanKeys(tokens: string[]): string[] {
  const keys = tokens.flatMap((_, start) => {
    const tail = tokens.slice(start, start + MAX_SPAN_TOKEN_COUNT);
    return tail.map((_token, index) => createSearchKey(tail.slice(0, index + 1)));
  });
  return [...new Set(keys)];
}

/** Returns the key of the whole query and, for a query in another word order, of two words. */
function listPrefixKeys(tokens: string[]): string[] {
  const longestWords = tokens
    .filter((token) => token.length >= MIN_WORD_KEY_LENGTH && !containsCjk(token))
    .sort((first, second) => second.length - first.length)
    .slice(0, 2);
  return [...new Set([tokens, ...longestWords.map((word) => [word])].map(createSearchKey))];
}

function selectByIdQueries(
  database: SqlDatabase,
  idQueries: string[],
  parameters: SqlValue[],
): Promise<Candidate[]> {
  const ids = idQueries.map((idQuery) => `SELECT id FROM (${idQuery})`).join(' UNION ');
  return database.getAllAsync<Candidate>(
    `SELECT place.id, source.name AS source, ${CATEGORY_NAME} AS category, place.importance,
       place.lat / ${UNITS_PER_DEGREE}.0 AS lat, place.lon / ${UNITS_PER_DEGREE}.0 AS lon,
       place.name, place.english_name AS englishName, place.search_names AS searchNames,
       ifnull(town.search_names || '|', '') || region.search_names AS areaSearchNames,
       town.name AS townName, town.english_name AS townEnglishName,
       region.name AS regionName, region.english_name AS regionEnglishName,
       region.country_name AS countryName, region.country_english_name AS countryEnglishName
     FROM place
     JOIN source ON source.id = place.source_id
     JOIN region ON region.id = place.region_id
     LEFT JOIN place AS town ON town.id = place.town_id
     WHERE place.id IN (${ids})`,
    parameters,
  );
}

/** Selects a bounded number of records for `rankCandidates` to score. */
export async function selectCandidates(
  database: SqlDatabase,
  { tokens, category }: ParsedName,
  near: Coordinates | null,
): Promise<Candidate[]> {
  const parameters = [
    near?.lat ?? null,
    near?.lon ?? null,
    category && CATEGORIES.indexOf(category),
  ];

  if (tokens.length === 0) {
    if (!category || !near) return [];
    const nearestQuery = `SELECT id FROM place WHERE category = ?3 AND ${DEGREES_FROM_ORIGIN} < 1.5
      ORDER BY ${DEGREES_FROM_ORIGIN} LIMIT 20`;
    return selectByIdQueries(database, [nearestQuery], parameters);
  }

  const prefixKeys = listPrefixKeys(tokens);
  const prefixQueries = prefixKeys.map((_, index) => {
    const key = `?${parameters.length + 1 + index}`;
    return `SELECT id FROM ${INDEXED_PLACES} WHERE key >= ${key} AND key < ${key} || char(65535)
      ORDER BY ${PRIORITY} DESC LIMIT ${index === 0 ? 30 : 12}`;
  });
  const spanKeys = listSpanKeys(tokens);
  const spanQuery = `SELECT id FROM ${INDEXED_PLACES}
    WHERE key IN (${createPlaceholders(spanKeys.length, parameters.length + prefixKeys.length + 1)})
    ORDER BY ${PRIORITY} + 6 * length(key) DESC LIMIT 40`;
  return selectByIdQueries(
    database,
    [...prefixQueries, spanQuery],
    [...parameters, ...prefixKeys, ...spanKeys],
  );
}

/** Selects the simplified form of each Han character in `text` that has one. */
export async function selectHanVariants(database: SqlDatabase, text: string): Promise<HanVariants> {
  const characters = Array.from(text).filter((character) => HAN_PATTERN.test(character));
  if (characters.length === 0) return new Map();
  const rows = await database.getAllAsync<{ variant: string; simplified: string }>(
    `SELECT variant, simplified FROM han_variant
     WHERE variant IN (${createPlaceholders(characters.length, 1)})`,
    characters,
  );
  return new Map(rows.map(({ variant, simplified }) => [variant, simplified]));
}
