import { Directory, File, Paths } from 'expo-file-system';

import { StorageFullError } from '../../fileStore';
import { incomingFiles } from '../incomingFiles';
import { mockDecodedImage, SAVED_BYTES } from './manipulatorMock';

jest.mock('expo-image-manipulator', () => jest.requireActual('./manipulatorMock'));

const BYTES = new Uint8Array([1, 2, 3, 4]);
const JPEG_OPTIONS = { maxEdge: 3072, format: 'jpeg' } as const;

function createFile(uri: string) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return file;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  `${Paths.cache.uri}${encodeURIComponent('東口 #2 100%.jpg')}`,
  'content://com.android.externalstorage.documents/document/primary%3ADCIM%2F%E6%9D%B1%20%232.jpg',
  'content://0@media/external/images/media/42',
])('reads %s without altering the URI', async (uri) => {
  expect(createFile(uri).uri).toBe(uri);
  expect(await incomingFiles.getByteCount(uri)).toBe(4);
  expect(await incomingFiles.readFile(uri)).toEqual(BYTES);
});

test('rejects the byte count of an unreadable URI', async () => {
  await expect(incomingFiles.getByteCount('content://revoked/1')).rejects.toThrow('No readable');
});

describe('convertImage', () => {
  test('returns the encoded bytes and deletes the cache file', async () => {
    const { outputFile } = mockDecodedImage();
    expect(await incomingFiles.convertImage('file:///a', JPEG_OPTIONS)).toEqual(SAVED_BYTES);
    expect(outputFile.exists).toBe(false);
  });

  test('limits the long edge of the upright image', async () => {
    const { context } = mockDecodedImage({ width: 6048, height: 8064 });
    await incomingFiles.convertImage('file:///a', JPEG_OPTIONS);
    expect(context.resize).toHaveBeenCalledWith({ width: 2304, height: 3072 });
  });

  test('never enlarges', async () => {
    const { context } = mockDecodedImage({ width: 80, height: 80 });
    await incomingFiles.convertImage('file:///a', JPEG_OPTIONS);
    expect(context.resize).not.toHaveBeenCalled();
  });

  test.each(['jpeg', 'png'] as const)('encodes as %s', async (format) => {
    const { image } = mockDecodedImage();
    await incomingFiles.convertImage('file:///a', { maxEdge: 3072, format });
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
  });

  test('reports a full disk as StorageFullError', async () => {
    const { image } = mockDecodedImage();
    image.saveAsync.mockRejectedValue(new Error('write failed: ENOSPC'));
    await expect(incomingFiles.convertImage('file:///a', JPEG_OPTIONS)).rejects.toThrow(
      StorageFullError,
    );
  });

  test('releases native memory when encoding fails', async () => {
    const { context, image } = mockDecodedImage();
    image.saveAsync.mockRejectedValue(new Error('Writing image data has failed'));
    await expect(incomingFiles.convertImage('file:///a', JPEG_OPTIONS)).rejects.toThrow('failed');
    expect(image.release).toHaveBeenCalledTimes(2);
    expect(context.release).toHaveBeenCalledTimes(1);
  });
});

describe('discardFile', () => {
  test.each([
    [`${Paths.cache.uri}ImagePicker/a.heic`, false],
    ['file:///mock/group/a.jpg', false],
    [`${Paths.document.uri}cards/a.jpg`, true],
    [`${Paths.cache.uri}../document/cards/b.jpg`, true],
    ['file:///storage/emulated/0/DCIM/a.jpg', true],
    ['content://media/external/images/media/7', true],
  ])('leaves %s with exists = %s', async (uri, expectedExists) => {
    const containers = { group: new Directory('file:///mock/group/') };
    jest.spyOn(Paths, 'appleSharedContainers', 'get').mockReturnValue(containers);
    const file = createFile(uri);
    await incomingFiles.discardFile(uri);
    expect(file.exists).toBe(expectedExists);
  });

  test('resolves when deletion fails', async () => {
    const { uri } = createFile(`${Paths.cache.uri}locked.jpg`);
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(File.prototype, 'delete').mockImplementation(() => {
      throw new Error('Unable to delete file or directory');
    });
    await expect(incomingFiles.discardFile(uri)).resolves.toBeUndefined();
  });
});
