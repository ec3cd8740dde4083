import { imageDimensionsFromData } from 'image-dimensions';

import type { Size } from './geometry';

export interface ImageHeader extends Size {
  type: string;
}

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = [0xff, 0xd9];
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** Searches backwards, because a complete file has its end marker at or near its end. */
function findLastSequence(bytes: Uint8Array, sequence: number[]): number {
  for (let index = bytes.length - sequence.length; index >= 0; index -= 1) {
    if (bytes[index] !== sequence[0]) continue;
    if (sequence.every((byte, offset) => bytes[index + offset] === byte)) return index;
  }
  return -1;
}

/** Skips the header segments, whose embedded thumbnail has an end marker of its own. */
function findJpegScanOffset(bytes: Uint8Array): number {
  let offset = 2;
  while (bytes[offset] === JPEG_MARKER_PREFIX && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    const isFillByte = bytes[offset + 1] === JPEG_MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + (bytes[offset + 2] ?? 0) * 256 + (bytes[offset + 3] ?? 0);
  }
  return offset;
}

/** Decoders return a partly grey image for a truncated JPEG or PNG instead of failing. */
function isTruncated(bytes: Uint8Array, type: string): boolean {
  if (type === 'png') return findLastSequence(bytes, PNG_END_CHUNK) < 0;
  if (type === 'jpeg')
    return findLastSequence(bytes, JPEG_END_OF_IMAGE) < findJpegScanOffset(bytes);
  return false;
}

/** Reads the format and size without decoding. Returns `null` for a truncated or non-image file. */
export function readImageHeader(bytes: Uint8Array): ImageHeader | null {
  const header = imageDimensionsFromData(bytes);
  return header && !isTruncated(bytes, header.type) ? header : null;
}
