import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { fakePlaceSearch } from '../../dev/fakes/fakePlaceSearch';
import { createMemoryFileStore } from '../../dev/fakes/memoryFileStore';
import type { SampleName } from '../../dev/samples/sampleScenes';
import { selectCard } from '../../src/storage/cardRows';
import { openNodeDatabase } from './nodeDatabase';
import { latinFonts } from './nodeFonts';

export function readSample(name: SampleName): Uint8Array {
  return readFileSync(require.resolve(`../../dev/samples/${name}.jpg`));
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** A phone with fake device services and real SQLite. Its storage outlives an app launch. */
export function createTestPhone({
  localeTag = 'en-US',
  fonts = latinFonts,
  database = openNodeDatabase(),
  fileContents = new Map<string, Uint8Array>(),
} = {}) {
  const device = createFakeDevice(localeTag);
  let clipboardText = '';
  const services = createFakeServices(device, {
    createId: randomUUID,
    database,
    files: createMemoryFileStore(fileContents),
    fonts,
    placeSearch: fakePlaceSearch,
    clipboard: {
      readText: async () => clipboardText,
      writeText: async (text) => void (clipboardText = text),
    },
    cameraImageUri: require.resolve('../../dev/samples/station-gate.jpg'),
    mapTileUri: require.resolve('../../dev/samples/map-tile.png'),
    readAsset: async (path) => readFileSync(path),
  });

  /** Returns the stored cards, oldest first. */
  async function readStoredCards() {
    const rows = await database.getAllAsync<{ id: string }>(
      'SELECT id FROM cards ORDER BY createdAt',
      [],
    );
    const storedCards = await Promise.all(rows.map(({ id }) => selectCard(database, id)));
    return storedCards.map((stored) => stored?.card);
  }

  return { device, services, database, fileContents, readStoredCards };
}
