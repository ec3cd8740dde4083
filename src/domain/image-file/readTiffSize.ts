import type { Size } from '../geometry';

const LITTLE_ENDIAN_SIGNATURE = 0x49492a00;
const BIG_ENDIAN_SIGNATURE = 0x4d4d002a;
const TAGS = { imageWidth: 256, imageLength: 257, subDirectories: 330 };
const SHORT_TYPE = 3;
const ENTRY_LENGTH = 12;
const INLINE_VALUE_LENGTH = 4;
/** Bounds the work for a damaged file. A DNG has fewer than ten subdirectories. */
const MAX_VALUE_COUNT = 32;

/**
 * Returns the size of the largest image in the first directory and its subdirectories, because a
 * DNG's first image is a preview. Returns `null` unless `view` is a TIFF file.
 */
export function readTiffSize(view: DataView): Size | null {
  const signature = view.getUint32(0);
  const isLittleEndian = signature === LITTLE_ENDIAN_SIGNATURE;
  if (!isLittleEndian && signature !== BIG_ENDIAN_SIGNATURE) return null;

  const readShort = (offset: number) => view.getUint16(offset, isLittleEndian);
  const readLong = (offset: number) => view.getUint32(offset, isLittleEndian);

  function readEntryValues(entryOffset: number): number[] {
    const isShort = readShort(entryOffset + 2) === SHORT_TYPE;
    const valueLength = isShort ? 2 : 4;
    const valueCount = Math.min(readLong(entryOffset + 4), MAX_VALUE_COUNT);
    const isInline = valueCount * valueLength <= INLINE_VALUE_LENGTH;
    const valuesOffset = isInline ? entryOffset + 8 : readLong(entryOffset + 8);
    return Array.from({ length: valueCount }, (_, index) =>
      (isShort ? readShort : readLong)(valuesOffset + index * valueLength),
    );
  }

  function readTagValues(directoryOffset: number, tag: number): number[] {
    for (let index = 0; index < readShort(directoryOffset); index += 1) {
      const entryOffset = directoryOffset + 2 + index * ENTRY_LENGTH;
      if (readShort(entryOffset) === tag) return readEntryValues(entryOffset);
    }
    return [];
  }

  const firstOffset = readLong(4);
  const largestSize = [firstOffset, ...readTagValues(firstOffset, TAGS.subDirectories)]
    .map((offset) => ({
      width: readTagValues(offset, TAGS.imageWidth)[0] ?? 0,
      height: readTagValues(offset, TAGS.imageLength)[0] ?? 0,
    }))
    .reduce((first, second) =>
      second.width * second.height > first.width * first.height ? second : first,
    );
  return largestSize.width * largestSize.height > 0 ? largestSize : null;
}
