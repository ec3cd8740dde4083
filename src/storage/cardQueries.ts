import * as z from 'zod/mini';

import { CARD_KINDS, placeSchema, type Place } from '../domain/card';
import { foldText } from '../domain/text';
import type { SqlDatabase, SqlValue } from '../services/sqlDatabase';
import { toSqlText } from './database';

export const CARD_PAGE_SIZE = 30;
const RECENT_PLACE_COUNT = 5;
const MAX_SEARCH_WORD_COUNT = 20;

/** An invalid value becomes a blank, so that a damaged card stays listed and can be deleted. */
const cardSummarySchema = z.object({
  id: z.string(),
  kind: z.catch(z.enum(CARD_KINDS), 'meeting'),
  title: z.catch(z.string(), ''),
  placeName: z.catch(z.string(), ''),
  status: z.catch(z.enum(['draft', 'exported']), 'draft'),
  isFavorite: z.coerce.boolean(),
  updatedAt: z.catch(z.nullable(z.iso.datetime()), null),
  /** The stored `updatedAt`, valid or not, from which the next page continues. */
  sortKey: z.coerce.string(),
  thumbnailUri: z.catch(z.string(), ''),
  stepCount: z.number(),
});

export type CardSummary = z.infer<typeof cardSummarySchema>;

export interface CardFilter {
  isFavoritesOnly: boolean;
  /** Every word must occur in the title, landmark, place name or address. */
  query: string;
}

/** Returns the page after `lastSummary`, newest first, by an index seek whatever the card count. */
export async function selectCardSummaries(
  sql: SqlDatabase,
  filter: CardFilter,
  lastSummary: CardSummary | null,
): Promise<CardSummary[]> {
  const words = foldText(filter.query).split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_WORD_COUNT);
  const conditions = words.map(() => 'instr(searchText, ?) > 0');
  const parameters: SqlValue[] = words.map(toSqlText);
  if (filter.isFavoritesOnly) conditions.push('isFavorite = 1');
  if (lastSummary) {
    conditions.push('(updatedAt, id) < (?, ?)');
    parameters.push(lastSummary.sortKey, lastSummary.id);
  }
  const rows = await sql.getAllAsync(
    `SELECT id, kind, title, status, isFavorite, updatedAt, updatedAt AS sortKey, thumbnailUri,
       (SELECT name FROM places WHERE places.id = placeId) AS placeName,
       (SELECT count(*) FROM photoLayers WHERE cardId = cards.id) AS stepCount
     FROM cards WHERE ${conditions.join(' AND ') || 'TRUE'}
     ORDER BY updatedAt DESC, id DESC LIMIT ${CARD_PAGE_SIZE}`,
    parameters,
  );
  return rows.map((row) => cardSummarySchema.parse(row));
}

/** Returns the distinct places of the most recently edited cards. */
export async function selectRecentPlaces(sql: SqlDatabase): Promise<Place[]> {
  const rows = await sql.getAllAsync(
    `SELECT places.* FROM cards INDEXED BY placedCardsByEditDate JOIN places ON places.id = placeId
     WHERE placeId IS NOT NULL ORDER BY updatedAt DESC LIMIT ${CARD_PAGE_SIZE}`,
    [],
  );
  return rows
    .flatMap((row) => placeSchema.safeParse(row).data ?? [])
    .filter((place, index, all) => all.findIndex((p) => p.mapsLink === place.mapsLink) === index)
    .slice(0, RECENT_PLACE_COUNT);
}
