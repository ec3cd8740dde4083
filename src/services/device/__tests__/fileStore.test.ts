import { File, Paths } from 'expo-file-system';

import { StorageFullError } from '../../fileStore';
import { fileStore } from '../fileStore';

// jest-expo backs expo-file-system with the library's own in-memory native module.
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

const BYTES = new Uint8Array([1, 2, 3]);
const writeBytes = File.prototype.write;

function mockWriteFailure(message: string) {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    writeBytes.call(this, bytes.slice(0, 1));
    throw new Error(message);
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deletePath('cards');
});

test('writes into new directories and reads the bytes back', async () => {
  await fileStore.writeFile('cards/a/photo.jpg', BYTES);
  expect(await fileStore.readFile('cards/a/photo.jpg')).toEqual(BYTES);
});

test('replaces an existing file', async () => {
  await fileStore.writeFile('cards/photo.jpg', new Uint8Array([9]));
  await fileStore.writeFile('cards/photo.jpg', BYTES);
  expect(await fileStore.readFile('cards/photo.jpg')).toEqual(BYTES);
});

test('rejects reading a missing file', async () => {
  await expect(fileStore.readFile('cards/missing.jpg')).rejects.toThrow();
});

test('resolves a path against the current document directory', () => {
  expect(fileStore.getUri('cards/a.jpg')).toBe(`${Paths.document.uri}cards/a.jpg`);
});

test('lists only the files directly inside a directory', async () => {
  await fileStore.writeFile('cards/a.jpg', BYTES);
  await fileStore.writeFile('cards/nested/b.jpg', BYTES);
  expect(await fileStore.listFiles('cards')).toEqual(['cards/a.jpg']);
  expect(await fileStore.listFiles('missing')).toEqual([]);
});

test.each(['cards/a/photo.jpg', 'cards/a'])('deletes %s, also twice', async (path) => {
  await fileStore.writeFile('cards/a/photo.jpg', BYTES);
  await fileStore.deletePath(path);
  await fileStore.deletePath(path);
  expect(await fileStore.listFiles('cards/a')).toEqual([]);
});

test('a failed write keeps the previous content and leaves no temporary file', async () => {
  await fileStore.writeFile('cards/photo.jpg', BYTES);
  mockWriteFailure('write failed: EIO');

  const write = fileStore.writeFile('cards/photo.jpg', new Uint8Array([8, 9]));

  await expect(write).rejects.toThrow('EIO');
  expect(await fileStore.readFile('cards/photo.jpg')).toEqual(BYTES);
  expect(Paths.cache.list()).toEqual([]);
});

describe('reports StorageFullError', () => {
  const expectStorageFull = () =>
    expect(fileStore.writeFile('cards/a.jpg', BYTES)).rejects.toBeInstanceOf(StorageFullError);

  test("for Android's ENOSPC", async () => {
    mockWriteFailure('java.io.IOException: write failed: ENOSPC (No space left on device)');
    await expectStorageFull();
  });

  test('for a localised iOS error when no space is available', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);
    mockWriteFailure('ボリュームの容量が足りないため、ファイルを保存できません。');
    await expectStorageFull();
  });

  test('for a short write that raises no error', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
      writeBytes.call(this, bytes.slice(0, 1));
    });
    await expectStorageFull();
  });
});
