import * as Clipboard from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { createDeviceServices } from '..';

jest.mock('../../../../assets/gazetteer/gazetteer-1.db', () => 42, { virtual: true });
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@rnmapbox/maps', () => {
  throw new Error('@rnmapbox/maps must not be evaluated before a map is mounted.');
});
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => jest.requireActual('./manipulatorMock'));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  importDatabaseFromAssetAsync: jest.fn(),
  openDatabaseAsync: jest.fn(async () => ({ getAllAsync: async () => [] })),
}));

afterEach(() => jest.clearAllMocks());

test('opens no database at launch', () => {
  createDeviceServices();
  expect(importDatabaseFromAssetAsync).not.toHaveBeenCalled();
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

test('copies the gazetteer to the cache once, on the first search', async () => {
  const { placeSearch } = createDeviceServices();
  await placeSearch.search('Tokyo', null);
  await placeSearch.search('Paris', null);
  expect(importDatabaseFromAssetAsync.mock.calls).toEqual([
    ['gazetteer.db', { assetId: 42 }, Paths.cache.uri],
  ]);
  expect(openDatabaseAsync.mock.calls).toEqual([['gazetteer.db', {}, Paths.cache.uri]]);
});

test('replaces the gazetteer copy of an earlier launch', async () => {
  const copy = new File(Paths.cache, 'gazetteer.db');
  copy.write('outdated');
  importDatabaseFromAssetAsync.mockImplementationOnce(async () => {
    if (!copy.exists) copy.write('current');
  });
  await createDeviceServices().placeSearch.search('Tokyo', null);
  expect(await copy.text()).toBe('current');
});

test('opens the card database in the default, persistent directory', async () => {
  await createDeviceServices().openDatabase();
  expect(openDatabaseAsync.mock.calls).toEqual([['meetmark.db']]);
});

test('shares a sandbox file as a JPEG', async () => {
  await createDeviceServices().shareImage('cards/a.jpg');
  expect(shareAsync).toHaveBeenCalledWith(`${Paths.document.uri}cards/a.jpg`, {
    mimeType: 'image/jpeg',
    UTI: 'public.jpeg',
  });
});

test('reads back the text written to the clipboard', async () => {
  Clipboard.getStringAsync.mockImplementation(
    async () => Clipboard.setStringAsync.mock.lastCall[0],
  );
  const { clipboard } = createDeviceServices();
  await clipboard.writeText('東口 📍');
  expect(await clipboard.readText()).toBe('東口 📍');
});
