import { convertToJpeg, decodeOpaqueImage } from './images';

/** Re-encodes an image as JPEG with its transparency on white. Throws on undecodable `bytes`. */
export function flattenToJpeg(bytes: Uint8Array): Uint8Array {
  return convertToJpeg(decodeOpaqueImage(bytes));
}
