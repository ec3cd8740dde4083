import sharp from 'sharp';

import type { Size } from '../../src/domain/geometry';
import { createSolidJpeg, paintImage } from './testImages';

/** Returns a sharp pipeline whose pixel data, unlike a solid colour's, is most of the file. */
export function paintNoise(size: Size) {
  return paintImage(size, (x, y) => [(x * y * 37) % 256, (x * 91) % 256, (y * 53 + x) % 256]);
}

export function cutInHalf(bytes: Uint8Array) {
  return bytes.subarray(0, Math.floor(bytes.length / 2));
}

export function insertAfterJpegStart(jpeg: Uint8Array, bytes: Uint8Array) {
  return Buffer.concat([jpeg.subarray(0, 2), bytes, jpeg.subarray(2)]);
}

/** Adds a JFIF extension segment that holds a complete JPEG. */
export async function embedThumbnail(jpeg: Uint8Array) {
  const thumbnail = await createSolidJpeg({ width: 8, height: 8 });
  const segment = Buffer.concat([Buffer.from('\xFF\xE0\0\0JFXX\0\x10', 'latin1'), thumbnail]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return insertAfterJpegStart(jpeg, segment);
}

/** Returns a small JPEG whose frame header declares `size`. */
export async function createJpegHeader({ width, height }: Size) {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frameOffset + 5);
  jpeg.writeUInt16BE(width, frameOffset + 7);
  return jpeg;
}

/** Returns a white 32-bit BMP. A negative `height` stores the rows from top to bottom. */
export function createBmp({ width, height }: Size) {
  const header = Buffer.alloc(54);
  const pixels = Buffer.alloc(width * Math.abs(height) * 4, 0xff);
  header.write('BM');
  header.writeUInt32LE(header.length + pixels.length, 2);
  header.writeUInt32LE(header.length, 10);
  header.writeUInt32LE(40, 14);
  header.writeInt32LE(width, 18);
  header.writeInt32LE(height, 22);
  header.writeUInt16LE(1, 26);
  header.writeUInt16LE(32, 28);
  return Buffer.concat([header, pixels]);
}

/** Returns the directories of a big-endian DNG: a preview first, then two subdirectories. */
export function createDngHeader(previewSize: Size, subdirectorySizes: [Size, Size]) {
  const header = Buffer.alloc(256);
  const [listOffset, ...subdirectoryOffsets] = [64, 128, 192];

  function writeDirectory(offset: number, { width, height }: Size, ...otherEntries: number[][]) {
    const entries = [[256, 1, width], [257, 1, height], ...otherEntries];
    header.writeUInt16BE(entries.length, offset);
    entries.forEach(([tag, valueCount, value], index) => {
      const entryOffset = offset + 2 + index * 12;
      header.writeUInt16BE(tag, entryOffset);
      header.writeUInt16BE(4, entryOffset + 2);
      header.writeUInt32BE(valueCount, entryOffset + 4);
      header.writeUInt32BE(value, entryOffset + 8);
    });
  }

  header.write('MM\0*\0\0\0\x08', 'latin1');
  writeDirectory(8, previewSize, [330, 2, listOffset]);
  subdirectoryOffsets.forEach((offset, index) => {
    header.writeUInt32BE(offset, listOffset + index * 4);
    writeDirectory(offset, subdirectorySizes[index]);
  });
  return header;
}
