import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { photoLibrary } from '../photoLibrary';

jest.mock('expo-image-manipulator', () => jest.requireActual('./manipulatorMock'));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const CANCELED = { canceled: true, assets: null };
const createResult = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });

afterEach(() => jest.clearAllMocks());

test.each([
  [1, false],
  [3, true],
])('picks up to %i unconverted images without a permission', async (limit, isMultiple) => {
  launchImageLibraryAsync.mockResolvedValue(createResult('file:///a.heic'));
  expect(await photoLibrary.pickPhotos(limit)).toEqual(['file:///a.heic']);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1,
    allowsMultipleSelection: isMultiple,
    orderedSelection: isMultiple,
    selectionLimit: limit,
  });
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('returns no photo when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELED);
  expect(await photoLibrary.pickPhotos(1)).toEqual([]);
});

test('drops and deletes the copies beyond the limit', async () => {
  const files = ['a', 'b', 'c'].map((name) => new File(Paths.cache, name));
  files.forEach((file) => file.create());
  launchImageLibraryAsync.mockResolvedValue(createResult(...files.map((file) => file.uri)));
  expect(await photoLibrary.pickPhotos(2)).toEqual([files[0].uri, files[1].uri]);
  expect(files.map((file) => file.exists)).toEqual([true, true, false]);
});

test.each([
  [null, []],
  [CANCELED, []],
  [createResult('file:///a.jpg'), ['file:///a.jpg']],
])('maps the pending result %j', async (result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await photoLibrary.getPendingPhotos()).toEqual(expectedUris);
});

test('rejects when the pending result is an error', async () => {
  getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Failed to read a file' });
  await expect(photoLibrary.getPendingPhotos()).rejects.toThrow('ERR_READ');
});

test('saves with write-only permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  expect(await photoLibrary.savePhoto('cards/a.jpg')).toBe('saved');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(Asset.create).toHaveBeenCalledWith(`${Paths.document.uri}cards/a.jpg`);
});

test('saves nothing when permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
  expect(await photoLibrary.savePhoto('cards/a.jpg')).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
