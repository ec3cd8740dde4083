import { version } from '../../package.json';
import type { DeviceLocale } from '../../src/domain/language';
import type { Services } from '../../src/services';
import { StorageFullError } from '../../src/services/fileStore';
import type { SqlDatabase } from '../../src/services/sqlDatabase';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import type { FakeDevice } from './fakeDevice';
import { createFakeMaps } from './fakeMaps';
import { createFakePermission, createFakePhotoServices } from './fakePhotos';
import { createFakeVision } from './fakeVision';

export const DEVICE_POSITION = { lat: 35.561892, lon: 139.722516 };

/** The parts that differ between the dev entry and Jest. */
interface Environment extends Pick<
  Services,
  'createId' | 'files' | 'fonts' | 'placeSearch' | 'clipboard'
> {
  database: SqlDatabase;
  cameraImageUri: string;
  mapTileUri: string;
  readAsset(uri: string): Promise<Uint8Array>;
}

function parseLocaleTag(tag: string): DeviceLocale {
  const [languageCode = null, ...subtags] = tag.split('-');
  const scriptCode = subtags.find(({ length }) => length === 4) ?? null;
  const regionCode = subtags.find(({ length }) => length === 2) ?? null;
  return {
    preferredLanguages: [{ languageCode, scriptCode, regionCode }],
    regionCode,
    uses24HourClock: null,
    usesMiles: regionCode === 'US',
  };
}

export function createFakeServices(device: FakeDevice, environment: Environment): Services {
  const { createId, database, files, fonts, placeSearch, clipboard, readAsset } = environment;
  const { store } = device;
  const simulateRead = () => device.simulateOperation('readsFail', 'readsStall');

  return {
    appVersion: version,
    createId,
    fonts,
    clipboard,
    ...createFakePhotoServices(device, environment.cameraImageUri, readAsset),
    vision: createFakeVision(device, files),
    maps: createFakeMaps(device, environment.mapTileUri, readAsset),
    DateTimePicker: FakeDateTimePicker,

    openDatabase: async () => ({
      execAsync: (source) => database.execAsync(source),
      getAllAsync: (source, parameters) =>
        simulateRead().then(() => database.getAllAsync(source, parameters)),
      async runAsync(source, parameters) {
        const growsDatabase = /^(INSERT INTO|REPLACE)/.test(source);
        if (growsDatabase && device.hasCondition('storageFull'))
          throw new Error('database or disk is full');
        return database.runAsync(source, parameters);
      },
    }),
    files: {
      ...files,
      readFile: (path) => simulateRead().then(() => files.readFile(path)),
      async writeFile(path, bytes) {
        if (device.hasCondition('storageFull'))
          throw new StorageFullError(`No space for path "${path}".`);
        await files.writeFile(path, bytes);
      },
    },
    placeSearch: {
      async search(query, near) {
        await device.simulateOperation('searchFails');
        return placeSearch.search(query, near);
      },
    },
    location: {
      permission: createFakePermission(device, 'locationDenied'),
      getLastKnownPosition: async () => DEVICE_POSITION,
      async getCurrentPosition() {
        await device.simulateOperation('locationFails');
        return DEVICE_POSITION;
      },
    },
    connectivity: {
      subscribe(listener) {
        const notifyListener = () => listener(device.hasCondition('offline'));
        notifyListener();
        return store.subscribe(notifyListener);
      },
    },
    getDeviceLocale: () => parseLocaleTag(store.getState().localeTag),
    shareImage: async (path) =>
      store.setState(({ sharedPaths }) => ({ sharedPaths: [...sharedPaths, path] })),
    openSystemSettings: async () =>
      store.setState(({ settingsOpenCount }) => ({ settingsOpenCount: settingsOpenCount + 1 })),
  };
}
