import type { Services } from '../services';
import type { SqlDatabase } from '../services/sqlDatabase';
import type { Database } from './database';

// A card's files live in its own directory and never change once written. A file is written before
// the row that refers to it and deleted after that row. `pendingFileCleanups` lists the directories
// that can hold unreferenced files, so cleaning up after a crash never scans the whole History.

export interface CardFiles {
  /** Writes a new file into the card's directory and returns its path. */
  addFile(cardId: string, bytes: Uint8Array, extension: 'jpg' | 'png'): Promise<string>;
  /** Replaces the card's previous export and returns the new path. */
  replaceExport(cardId: string, bytes: Uint8Array): Promise<string>;
  /** Deletes the files that no row refers to. Call it only when no undo step can need them. */
  removeUnusedFiles(cardId: string): Promise<void>;
  listPendingCleanups(): Promise<string[]>;
}

export const getCardDirectory = (cardId: string) => `cards/${cardId}`;

export function scheduleFileCleanup(sql: SqlDatabase, cardId: string): Promise<unknown> {
  return sql.runAsync('INSERT OR IGNORE INTO pendingFileCleanups VALUES (?)', [cardId]);
}

async function selectReferencedPaths(sql: SqlDatabase, cardId: string) {
  const rows = await sql.getAllAsync<{ path: string | null }>(
    `SELECT thumbnailUri AS path FROM cards WHERE id = ?
     UNION ALL SELECT sourceUri FROM photoLayers WHERE cardId = ?
     UNION ALL SELECT mapImageUri FROM places WHERE id = (SELECT placeId FROM cards WHERE id = ?)`,
    [cardId, cardId, cardId],
  );
  return rows.map(({ path }) => path);
}

export function createCardFiles(
  database: Database,
  { files, createId }: Pick<Services, 'files' | 'createId'>,
): CardFiles {
  async function writeCardFile(cardId: string, path: string, bytes: Uint8Array) {
    await database.write((sql) => scheduleFileCleanup(sql, cardId));
    await files.writeFile(path, bytes);
    return path;
  }

  return {
    addFile: (cardId, bytes, extension) =>
      writeCardFile(cardId, `${getCardDirectory(cardId)}/${createId()}.${extension}`, bytes),

    async replaceExport(cardId, bytes) {
      const exportDirectory = `${getCardDirectory(cardId)}/export`;
      await files.deletePath(exportDirectory);
      // Recipients see this name, and image caches key on it.
      const path = `${exportDirectory}/Meetmark-${createId().slice(0, 8)}.jpg`;
      return writeCardFile(cardId, path, bytes);
    },

    async removeUnusedFiles(cardId) {
      const directory = getCardDirectory(cardId);
      const referencedPaths = await database.read((sql) => selectReferencedPaths(sql, cardId));
      if (referencedPaths.length === 0) await files.deletePath(directory);
      for (const path of await files.listFiles(directory)) {
        if (!referencedPaths.includes(path)) await files.deletePath(path);
      }
      await database.write((sql) =>
        sql.runAsync('DELETE FROM pendingFileCleanups WHERE cardId = ?', [cardId]),
      );
    },

    async listPendingCleanups() {
      const rows = await database.read((sql) =>
        sql.getAllAsync<{ cardId: string }>('SELECT cardId FROM pendingFileCleanups', []),
      );
      return rows.map(({ cardId }) => cardId);
    },
  };
}
