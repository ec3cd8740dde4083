const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = [0xff, 0xd9];
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const BOX_HEADER_LENGTH = 8;
const MEDIA_DATA_BOX_TYPE = 0x6d646174;

/** Searches backwards, because a complete file has its end marker at or near its end. */
function findLastSequence(bytes: Uint8Array, sequence: number[]): number {
  for (let index = bytes.length - sequence.length; index >= 0; index -= 1) {
    if (bytes[index] !== sequence[0]) continue;
    if (sequence.every((byte, offset) => bytes[index + offset] === byte)) return index;
  }
  return -1;
}

/** Skips the header segments, whose embedded thumbnail has an end marker of its own. */
function findJpegScanOffset(view: DataView): number {
  let offset = 2;
  for (;;) {
    const marker = view.getUint8(offset + 1);
    // Decoders skip any padding between two segments.
    const isPadding =
      view.getUint8(offset) !== JPEG_MARKER_PREFIX || marker === JPEG_MARKER_PREFIX || marker === 0;
    if (!isPadding && marker === JPEG_START_OF_SCAN) return offset;
    offset += isPadding ? 1 : 2 + view.getUint16(offset + 2);
  }
}

/** Returns where the pixel data of a HEIF or AVIF file ends. Any trailer after it is optional. */
function findMediaDataEnd(view: DataView): number {
  let offset = 0;
  for (;;) {
    const shortLength = view.getUint32(offset);
    // A length of 0 means up to the end of the file, and 1 that a 64-bit length follows.
    const length = shortLength === 1 ? view.getUint32(offset + 12) : shortLength;
    if (length < BOX_HEADER_LENGTH) return view.byteLength;
    const isMediaData = view.getUint32(offset + 4) === MEDIA_DATA_BOX_TYPE;
    offset += length;
    if (isMediaData || offset >= view.byteLength) return offset;
  }
}

/**
 * Decoders return a partly blank image for a truncated file instead of failing. Throws `RangeError`
 * when the file ends inside its header.
 */
export function isTruncated(bytes: Uint8Array, view: DataView, type: string): boolean {
  switch (type) {
    case 'jpeg':
      return findLastSequence(bytes, JPEG_END_OF_IMAGE) < findJpegScanOffset(view);
    case 'png':
      return findLastSequence(bytes, PNG_END_CHUNK) < 0;
    case 'webp':
      // The RIFF length excludes the first 8 bytes.
      return view.getUint32(4, true) + 8 > bytes.length;
    case 'heic':
    case 'avif':
      return findMediaDataEnd(view) > bytes.length;
    default:
      return false;
  }
}
