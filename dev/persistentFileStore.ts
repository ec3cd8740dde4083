import { fromByteArray, toByteArray } from 'base64-js';
import { openDatabaseAsync } from 'expo-sqlite';

import type { FileStore } from '../src/services/fileStore';
import { createMemoryFileStore } from './fakes/memoryFileStore';

/** The memory file store, mirrored into a database so that files survive a reload. */
export async function openPersistentFileStore(): Promise<FileStore> {
  const database = await openDatabaseAsync('dev-files.db');
  // Base64, because in a browser expo-sqlite returns BLOBs as views that later rows overwrite.
  await database.execAsync('CREATE TABLE IF NOT EXISTS files (path TEXT PRIMARY KEY, base64 TEXT)');
  const rows = await database.getAllAsync<{ path: string; base64: string }>('SELECT * FROM files');
  const files = createMemoryFileStore(
    new Map(rows.map(({ path, base64 }) => [path, toByteArray(base64)])),
  );

  return {
    ...files,
    async writeFile(path, bytes) {
      await database.runAsync('REPLACE INTO files VALUES (?, ?)', [path, fromByteArray(bytes)]);
      await files.writeFile(path, bytes);
    },
    async deletePath(path) {
      await database.runAsync('DELETE FROM files WHERE path = ? OR path GLOB ?', [
        path,
        `${path}/*`,
      ]);
      await files.deletePath(path);
    },
  };
}
