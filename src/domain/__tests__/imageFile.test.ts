import * as fc from 'fast-check';

import {
  createBmp,
  createDngHeader,
  cutInHalf,
  embedThumbnail,
  insertAfterJpegStart,
  paintNoise,
} from '../../../test/support/imageFiles';
import { readImageHeader } from '../imageFile';

const SIZE = { width: 96, height: 64 };
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'avif', 'tiff'] as const;

const encodeImage = (format: (typeof FORMATS)[number]) =>
  paintNoise(SIZE).toFormat(format).toBuffer();

/** A comment segment, then padding, as some cameras and editors write. */
const PADDED_SEGMENT = Buffer.from([0xff, 0xfe, 0, 3, 0x41, 0, 0, 0, 0xff, 0xff]);

test.each(FORMATS)('reads the size of a %s file', async (type) => {
  expect(readImageHeader(await encodeImage(type))).toEqual({ ...SIZE, type });
});

test.each(['heic', 'heix', 'mif1'])('reads a HEIF file with the brand %s', async (brand) => {
  // HEIF and AVIF have the same container.
  const avif = await encodeImage('avif');
  const heif = Buffer.from(avif.toString('latin1').replaceAll('avif', brand), 'latin1');

  expect(readImageHeader(heif)).toEqual({ ...SIZE, type: 'heic' });
});

test.each([64, -64])('reads a BMP file with the height %d', (height) => {
  expect(readImageHeader(createBmp({ width: 96, height }))).toEqual({ ...SIZE, type: 'bmp' });
});

test("reads the size of a DNG's main image, not of its preview", () => {
  const mainSize = { width: 8064, height: 6048 };

  const header = readImageHeader(createDngHeader(SIZE, [{ width: 1024, height: 768 }, mainSize]));

  expect(header).toEqual({ ...mainSize, type: 'tiff' });
});

test('reads a JPEG with padding between its segments', async () => {
  const jpeg = insertAfterJpegStart(await encodeImage('jpeg'), PADDED_SEGMENT);

  expect(readImageHeader(jpeg)).toMatchObject(SIZE);
});

test.each(['jpeg', 'png', 'webp', 'avif'] as const)(
  'reads a %s file with trailing data',
  async (type) => {
    const bytes = Buffer.concat([await encodeImage(type), Buffer.alloc(5000, 'motion photo')]);

    expect(readImageHeader(bytes)).toMatchObject(SIZE);
  },
);

test.each(['jpeg', 'png', 'webp', 'avif'] as const)('refuses half of a %s file', async (type) => {
  expect(readImageHeader(cutInHalf(await encodeImage(type)))).toBeNull();
});

test('refuses half of a JPEG whose thumbnail follows padding', async () => {
  const jpeg = await embedThumbnail(await encodeImage('jpeg'));

  expect(readImageHeader(cutInHalf(insertAfterJpegStart(jpeg, PADDED_SEGMENT)))).toBeNull();
});

test('refuses text that starts like a BMP', () => {
  expect(readImageHeader(Buffer.from('BMW parked on level 2, next to the lifts'))).toBeNull();
});

test('never throws on a file with changed or missing bytes', async () => {
  const files = [
    ...(await Promise.all(FORMATS.map(encodeImage))),
    createBmp(SIZE),
    createDngHeader(SIZE, [SIZE, SIZE]),
  ];
  const changes = fc.array(fc.tuple(fc.nat(255), fc.nat(255)));

  fc.assert(
    fc.property(fc.constantFrom(...files), changes, fc.nat(4000), (file, byteChanges, length) => {
      const bytes = Uint8Array.from(file.subarray(0, length));
      for (const [offset, value] of byteChanges) bytes[offset] = value;

      expect(() => readImageHeader(bytes)).not.toThrow();
    }),
    { seed: 20270110, numRuns: 2000 },
  );
});
