import { openDatabaseAsync } from 'expo-sqlite';

import type { FileStore } from '../src/services/fileStore';
import { createMemoryFileStore } from './fakes/memoryFileStore';

/** The memory file store, mirrored into a database so that files survive a reload. */
export async function openPersistentFileStore(): Promise<FileStore> {
  const database = await openDatabaseAsync('dev-files.db');
  await database.execAsync('CREATE TABLE IF NOT EXISTS files (path TEXT PRIMARY KEY, bytes BLOB)');
  const rows = await database.getAllAsync<{ path: string; bytes: Uint8Array }>(
    'SELECT * FROM files',
  );
  const files = createMemoryFileStore(new Map(rows.map(({ path, bytes }) => [path, bytes])));

  return {
    ...files,
    async writeFile(path, bytes) {
      await database.runAsync('REPLACE INTO files VALUES (?, ?)', [path, bytes]);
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
