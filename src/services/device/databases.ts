import { Paths } from 'expo-file-system';
import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import gazetteerAssetId from '../../../assets/gazetteer/gazetteer-1.db';
import type { SqlDatabase } from '../sqlDatabase';

const GAZETTEER_FILE_NAME = 'gazetteer.db';

export function openDatabase(): Promise<SqlDatabase> {
  return openDatabaseAsync('meetmark.db');
}

/**
 * Opens a fresh copy of the bundled gazetteer. The cache directory keeps the copy out of backups,
 * and `forceOverwrite` replaces one that is outdated or was interrupted.
 */
export async function openGazetteer(): Promise<SqlDatabase> {
  const directory = Paths.cache.uri;
  await importDatabaseFromAssetAsync(
    GAZETTEER_FILE_NAME,
    { assetId: gazetteerAssetId, forceOverwrite: true },
    directory,
  );
  return openDatabaseAsync(GAZETTEER_FILE_NAME, {}, directory);
}
