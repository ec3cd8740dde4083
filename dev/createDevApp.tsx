import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import gazetteer from '../assets/gazetteer/gazetteer-1.db';
import { App } from '../src/App';
import { createGazetteerSearch } from '../src/services/gazetteer/createGazetteerSearch';
import { devFonts, fetchBytes, getAssetUri, MAP_TILE_URI, SAMPLE_URIS } from './assets';
import { createFakeServices } from './fakes/createFakeServices';
import { createFakeDevice } from './fakes/fakeDevice';
import { DevOverlay } from './overlay/DevOverlay';
import { openPersistentFileStore } from './persistentFileStore';

async function openGazetteer() {
  return deserializeDatabaseAsync(await fetchBytes(getAssetUri(gazetteer)));
}

/** Returns the app with fake device services, and real SQLite, Skia, clipboard and place search. */
export async function createDevApp() {
  const device = createFakeDevice(Intl.DateTimeFormat().resolvedOptions().locale);
  const files = await openPersistentFileStore();
  const services = createFakeServices(device, {
    createId: randomUUID,
    database: await openDatabaseAsync('meetmark-dev.db'),
    files,
    fonts: devFonts,
    placeSearch: createGazetteerSearch(openGazetteer),
    clipboard: {
      readText: () => Clipboard.getStringAsync(),
      writeText: async (text) => void (await Clipboard.setStringAsync(text)),
    },
    cameraImageUri: SAMPLE_URIS['station-gate'],
    mapTileUri: MAP_TILE_URI,
    readAsset: fetchBytes,
  });

  return function DevApp() {
    return (
      <>
        <App services={services} />
        <DevOverlay device={device} files={files} />
      </>
    );
  };
}
