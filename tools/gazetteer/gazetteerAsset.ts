import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openNodeDatabase } from '../../test/support/nodeDatabase';

export const GAZETTEER_PATH = path.join(__dirname, '../../assets/gazetteer/gazetteer-1.db');

/**
 * Opens a temporary copy, which `close` or the end of the process removes. node-sqlite3-wasm locks
 * a file exclusively even to read it, so processes that shared the asset would fail.
 */
export async function openGazetteerAsset(): Promise<ReturnType<typeof openNodeDatabase>> {
  const directory = mkdtempSync(path.join(tmpdir(), 'meetmark-gazetteer-'));
  const removeCopy = () => rmSync(directory, { recursive: true, force: true });
  process.once('exit', removeCopy);

  const copyPath = path.join(directory, path.basename(GAZETTEER_PATH));
  copyFileSync(GAZETTEER_PATH, copyPath);
  const database = openNodeDatabase(copyPath, { readOnly: true });
  return {
    ...database,
    close() {
      database.close();
      removeCopy();
    },
  };
}
