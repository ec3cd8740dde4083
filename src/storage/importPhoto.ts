import type { Size } from '../domain/geometry';
import { readImageHeader } from '../domain/imageFile';
import { flattenToJpeg } from '../rendering/flattenToJpeg';
import { StorageFullError } from '../services/fileStore';
import type { IncomingFiles } from '../services/photos';

export const IMPORT_LIMITS = { megapixels: 70, megabytes: 100 };
const MAX_EDGE = 3072;

/** Formats that cameras write. Any other can have transparency, which JPEG would turn black. */
const OPAQUE_TYPES = ['jpeg', 'heic'];

export class UnreadableImageError extends Error {
  override name = 'UnreadableImageError';
}

export class ImageTooLargeError extends Error {
  override name = 'ImageTooLargeError';
}

export interface ImportedPhoto extends Size {
  bytes: Uint8Array;
}

function requireImageHeader(bytes: Uint8Array) {
  const header = readImageHeader(bytes);
  if (!header) throw new Error('bytes is not a complete image file.');
  return header;
}

async function convertPhoto(incomingFiles: IncomingFiles, uri: string): Promise<ImportedPhoto> {
  const byteCount = await incomingFiles.getByteCount(uri);
  if (byteCount > IMPORT_LIMITS.megabytes * 1e6) {
    throw new ImageTooLargeError(`byteCount ${byteCount} exceeds the import limit.`);
  }
  const source = requireImageHeader(await incomingFiles.readFile(uri));
  if (source.width * source.height > IMPORT_LIMITS.megapixels * 1e6) {
    throw new ImageTooLargeError(`Size ${source.width}×${source.height} exceeds the import limit.`);
  }

  const format = OPAQUE_TYPES.includes(source.type) ? 'jpeg' : 'png';
  const converted = await incomingFiles.convertImage(uri, { maxEdge: MAX_EDGE, format });
  // Android does not report a failed encode, so the output is checked too.
  const { width, height } = requireImageHeader(converted);
  return { bytes: format === 'png' ? flattenToJpeg(converted) : converted, width, height };
}

/** Converts an incoming file to an upright JPEG without metadata. */
export async function importPhoto(
  incomingFiles: IncomingFiles,
  uri: string,
): Promise<ImportedPhoto> {
  try {
    return await convertPhoto(incomingFiles, uri);
  } catch (error) {
    if (error instanceof ImageTooLargeError || error instanceof StorageFullError) throw error;
    throw new UnreadableImageError('The incoming file could not be converted.', { cause: error });
  }
}
