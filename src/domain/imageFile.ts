import { imageDimensionsFromData } from 'image-dimensions';

import type { Size } from './geometry';
import { isTruncated } from './image-file/isTruncated';
import { readBmpSize } from './image-file/readBmpSize';
import { readTiffSize } from './image-file/readTiffSize';

export interface ImageHeader extends Size {
  type: string;
}

/** Phones also decode BMP, TIFF and DNG, which image-dimensions does not read. */
function parseHeader(bytes: Uint8Array, view: DataView): ImageHeader | null {
  const bmpSize = readBmpSize(view);
  if (bmpSize) return { ...bmpSize, type: 'bmp' };
  const tiffSize = readTiffSize(view);
  if (tiffSize) return { ...tiffSize, type: 'tiff' };
  return imageDimensionsFromData(bytes) ?? null;
}

/** Reads the format and size without decoding. Returns `null` for a truncated or non-image file. */
export function readImageHeader(bytes: Uint8Array): ImageHeader | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    const header = parseHeader(bytes, view);
    return header && !isTruncated(bytes, view, header.type) ? header : null;
  } catch (error) {
    // DataView throws it when an offset in the file points past the end of the file.
    if (error instanceof RangeError) return null;
    throw error;
  }
}
