import path from 'node:path';

import { openNodeDatabase } from '../../test/support/nodeDatabase';

export const GAZETTEER_PATH = path.join(__dirname, '../../assets/gazetteer/gazetteer-1.db');

export async function openGazetteerAsset(): Promise<ReturnType<typeof openNodeDatabase>> {
  return openNodeDatabase(GAZETTEER_PATH, { readOnly: true });
}
