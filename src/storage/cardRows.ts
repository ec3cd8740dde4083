import { cardSchema, type Card } from '../domain/card';
import { foldText } from '../domain/text';
import type { SqlDatabase, SqlValue } from '../services/sqlDatabase';
import { insertRows } from './database';

type Row = Record<string, SqlValue>;

export class UnreadableCardError extends Error {
  override name = 'UnreadableCardError';
}

/** A card with the thumbnail that was rendered from it. */
export interface StoredCard {
  card: Card;
  thumbnailUri: string;
}

/** Returns `null` when no card has `cardId`. Throws `UnreadableCardError` for invalid rows. */
export async function selectCard(sql: SqlDatabase, cardId: string): Promise<StoredCard | null> {
  const [cardRow] = await sql.getAllAsync<Row>('SELECT * FROM cards WHERE id = ?', [cardId]);
  if (!cardRow) return null;
  const [placeRow] = await sql.getAllAsync<Row>('SELECT * FROM places WHERE id = ?', [
    cardRow.placeId ?? null,
  ]);
  const layerRows = await sql.getAllAsync<Row>(
    'SELECT * FROM photoLayers WHERE cardId = ? ORDER BY "order"',
    [cardId],
  );
  const annotationRows = await sql.getAllAsync<Row>(
    `SELECT * FROM annotations
     WHERE photoLayerId IN (SELECT id FROM photoLayers WHERE cardId = ?) ORDER BY "order"`,
    [cardId],
  );

  // Parsing also drops the columns that only relate or order rows.
  const result = cardSchema.safeParse({
    ...cardRow,
    isTitleEdited: cardRow.isTitleEdited === 1,
    isFavorite: cardRow.isFavorite === 1,
    place: placeRow ?? null,
    layers: layerRows.map((row) => ({
      ...row,
      crop: { x: row.cropX, y: row.cropY, w: row.cropW, h: row.cropH },
      annotations: annotationRows.filter(({ photoLayerId }) => photoLayerId === row.id),
    })),
  });
  if (!result.success) {
    throw new UnreadableCardError(`The rows of cardId "${cardId}" are invalid.`, {
      cause: result.error,
    });
  }
  return { card: result.data, thumbnailUri: String(cardRow.thumbnailUri) };
}

/** Deletes the card's place and row; layers and annotations follow by cascade. */
export async function deleteCardRows(sql: SqlDatabase, cardId: string): Promise<void> {
  await sql.runAsync('DELETE FROM places WHERE id = (SELECT placeId FROM cards WHERE id = ?)', [
    cardId,
  ]);
  await sql.runAsync('DELETE FROM cards WHERE id = ?', [cardId]);
}

/** Throws for a card that `selectCard` could not read back. */
export async function replaceCardRows(sql: SqlDatabase, stored: StoredCard): Promise<void> {
  const { layers, place, ...fields } = cardSchema.parse(stored.card);
  const searchedFields = [fields.title, fields.landmark, place?.name, place?.address];
  const cardRow = {
    ...fields,
    isTitleEdited: Number(fields.isTitleEdited),
    isFavorite: Number(fields.isFavorite),
    placeId: place?.id ?? null,
    thumbnailUri: stored.thumbnailUri,
    searchText: foldText(searchedFields.join('\n')),
  };
  const layerRows = layers.map(({ crop, annotations, ...layer }, order) => ({
    ...layer,
    cardId: fields.id,
    order,
    cropX: crop.x,
    cropY: crop.y,
    cropW: crop.w,
    cropH: crop.h,
  }));
  const annotationRows = layers.flatMap((layer) =>
    layer.annotations.map((annotation, order) => ({
      ...annotation,
      photoLayerId: layer.id,
      order,
    })),
  );

  await deleteCardRows(sql, fields.id);
  await insertRows(sql, 'places', place ? [place] : []);
  await insertRows(sql, 'cards', [cardRow]);
  await insertRows(sql, 'photoLayers', layerRows);
  await insertRows(sql, 'annotations', annotationRows);
}
