import sharp from 'sharp';

import {
  createBmp,
  createDngHeader,
  createJpegHeader,
  cutInHalf,
  embedThumbnail,
  paintNoise,
} from '../../../test/support/imageFiles';
import {
  createSmallPhoto,
  expectFilesToMatchRows,
  importCard,
  importFiles,
  startApp,
  type TestApp,
} from '../../../test/support/runtimeDriver';
import {
  createSolidJpeg,
  decodePixels,
  getColorDistance,
  paintImage,
} from '../../../test/support/testImages';
import { ImageTooLargeError, UnreadableImageError } from '../../storage/importPhoto';

const SIZE = { width: 96, height: 64 };
const NEW_CARD = { type: 'newCard', kind: 'meeting', templateId: null } as const;

const createNoiseJpeg = () => paintNoise(SIZE).jpeg().toBuffer();

async function importSourcePhoto(bytes: Uint8Array) {
  const app = await startApp();
  const [layer] = (await importCard(app, 'meeting', [bytes])).layers;
  return { layer, bytes: Buffer.from(app.phone.fileContents.get(layer.sourceUri)) };
}

async function expectRefusal(app: TestApp, bytes: Uint8Array, errorType) {
  const result = await importFiles(app, NEW_CARD, [bytes]);

  expect(result).toEqual({ card: null, errors: [expect.any(errorType)] });
  expect(await app.phone.readStoredCards()).toEqual([]);
  expect(app.phone.fileContents.size).toBe(0);
  expect(app.phone.device.incomingFiles.size).toBe(0);
}

describe('unreadable files', () => {
  test.each([
    ['an empty file', () => new Uint8Array()],
    ['a PDF', () => Buffer.from('%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n')],
    ['text', () => Buffer.from('Meet me at the west exit.')],
    ['half of a JPEG', async () => cutInHalf(await createNoiseJpeg())],
    [
      'half of a JPEG with a thumbnail',
      async () => cutInHalf(await embedThumbnail(await createNoiseJpeg())),
    ],
    ['half of a PNG', async () => cutInHalf(await paintNoise(SIZE).png().toBuffer())],
    ['a header without pixels', () => createDngHeader(SIZE, [SIZE, SIZE])],
  ])('%s is refused and leaves nothing', async (_name, createFile) => {
    await expectRefusal(await startApp(), await createFile(), UnreadableImageError);
  });

  test.each(['jpeg', 'png'] as const)('a truncated %s conversion is refused', async (format) => {
    const app = await startApp();
    const bytes = await paintNoise(SIZE).toFormat(format).toBuffer();
    jest.spyOn(app.services.incomingFiles, 'convertImage').mockResolvedValue(cutInHalf(bytes));

    await expectRefusal(app, bytes, UnreadableImageError);
  });

  test('a route receives the readable photos of a selection', async () => {
    const app = await startApp();
    const photo = await createSmallPhoto();

    const result = await importFiles(app, { ...NEW_CARD, kind: 'route' }, [
      new Uint8Array(),
      photo,
      photo,
    ]);

    expect(result.card.layers).toHaveLength(2);
    expect(result.errors).toEqual([expect.any(UnreadableImageError)]);
  });
});

describe('limits', () => {
  const LARGE_SIZE = { width: 10_000, height: 7001 };

  test.each([
    ['a JPEG above 70 megapixels', () => createJpegHeader(LARGE_SIZE)],
    ['a DNG above 70 megapixels', () => createDngHeader(SIZE, [SIZE, LARGE_SIZE])],
    ['a file above 100 MB', () => new Uint8Array(100_000_001)],
  ])('%s is refused without conversion', async (_name, createFile) => {
    const app = await startApp();
    const convertImage = jest.spyOn(app.services.incomingFiles, 'convertImage');

    await expectRefusal(app, await createFile(), ImageTooLargeError);

    expect(convertImage).not.toHaveBeenCalled();
  });

  test('a photo of exactly 70 megapixels is converted', async () => {
    const app = await startApp();
    const converted = await createSmallPhoto();
    jest.spyOn(app.services.incomingFiles, 'convertImage').mockResolvedValue(converted);

    const card = await importCard(app, 'meeting', [
      await createJpegHeader({ width: 10_000, height: 7000 }),
    ]);

    expect(card.layers[0]).toMatchObject({ width: 64, height: 48 });
  });

  test.each([
    [6144, 200, { width: 3072, height: 100 }],
    [200, 6144, { width: 100, height: 3072 }],
    [80, 80, { width: 80, height: 80 }],
  ])('%d×%d is stored as %j', async (width, height, expectedSize) => {
    const { layer, bytes } = await importSourcePhoto(await createSolidJpeg({ width, height }));

    expect(layer).toMatchObject(expectedSize);
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', ...expectedSize });
  });

  test('a meeting card takes one photo however many arrive', async () => {
    const app = await startApp();
    const photo = await createSmallPhoto();

    await importCard(app, 'meeting', [photo, photo]);
    await app.drafts.closeCard();

    expect(await app.phone.readStoredCards()).toMatchObject([{ layers: [{ width: 64 }] }]);
    await expectFilesToMatchRows(app.phone);
  });
});

describe('conversion', () => {
  test.each([
    [
      'a JPEG with trailing data',
      async () => Buffer.concat([await createNoiseJpeg(), Buffer.alloc(999)]),
    ],
    ['a progressive JPEG', () => paintNoise(SIZE).jpeg({ progressive: true }).toBuffer()],
    ['a WebP', () => paintNoise(SIZE).webp().toBuffer()],
    ['a BMP', () => createBmp(SIZE)],
  ])('%s opens', async (_name, createFile) => {
    expect((await importSourcePhoto(await createFile())).layer).toMatchObject(SIZE);
  });

  // Each entry stores the upright photo so that its EXIF orientation restores it.
  test.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 270, true],
    [6, 270, false],
    [7, 90, true],
    [8, 90, false],
  ])('EXIF orientation %d gives the upright photo', async (orientation, degrees, isMirrored) => {
    const getColor = (x, y): [number, number, number] => [x < 48 ? 0 : 255, y < 32 ? 0 : 255, 0];
    const jpeg = await paintImage(SIZE, getColor)
      .flop(isMirrored)
      .rotate(degrees)
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const { layer, bytes } = await importSourcePhoto(jpeg);

    const pixels = await decodePixels(bytes);
    expect(layer).toMatchObject(SIZE);
    for (const [x, y] of [
      [8, 8],
      [88, 8],
      [8, 56],
    ]) {
      expect(getColorDistance(pixels.getColor(x, y), getColor(x, y))).toBeLessThan(16);
    }
  });

  test('GPS, XMP and the embedded thumbnail are removed', async () => {
    const jpeg = await paintNoise(SIZE)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 40/1 52/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
      .jpeg()
      .toBuffer();
    const source = await embedThumbnail(jpeg);
    const findMetadata = (file: Buffer) =>
      ['Exif', 'xmpmeta', 'JFXX'].filter((signature) => file.includes(signature));

    const { bytes } = await importSourcePhoto(source);

    expect(findMetadata(source)).toHaveLength(3);
    expect(findMetadata(bytes)).toEqual([]);
  });

  test.each(['png', 'webp', 'gif'] as const)('a transparent %s is white', async (format) => {
    const image = sharp({ create: { ...SIZE, channels: 4, background: '#00000000' } });

    const { bytes } = await importSourcePhoto(await image.toFormat(format).toBuffer());

    expect((await decodePixels(bytes)).getColor(48, 32)).toEqual([255, 255, 255]);
  });
});
