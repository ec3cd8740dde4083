import { File, Paths } from 'expo-file-system';
import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import gazetteerAssetId from '../../../assets/gazetteer/gazetteer-1.db';
import type { SqlDatabase } from '../sqlDatabase';

const GAZETTEER_FILE_NAME = 'gazetteer.db';

export function openDatabase(): Promise<SqlDatabase> {
  return openDatabaseAsync('meetmark.db');
}

/**
 * Opens a fresh copy of the bundled gazetteer, since an earlier one can be outdated or incomplete.
 * The cache directory keeps the copy out of backups.
 */
export async function openGazetteer(): Promise<SqlDatabase> {
  const directory = Paths.cache.uri;
  // On iOS, `forceOverwrite` cannot remove a file from a `file://` directory, and the copy fails.
  const previousCopy = new File(directory, GAZETTEER_FILE_NAME);
  if (previousCopy.exists) previousCopy.delete();
  await importDatabaseFromAssetAsync(GAZETTEER_FILE_NAME, { assetId: gazetteerAssetId }, directory);
  return openDatabaseAsync(GAZETTEER_FILE_NAME, {}, directory);
}
