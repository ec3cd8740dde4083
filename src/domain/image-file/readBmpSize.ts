import type { Size } from '../geometry';

const BMP_SIGNATURE = 0x424d;
/** The lengths of BITMAPINFOHEADER and its extensions. They tell a bitmap from text such as "BMW". */
const INFO_HEADER_LENGTHS = [40, 52, 56, 64, 108, 124];

/** Returns `null` unless `view` starts with a BMP header. */
export function readBmpSize(view: DataView): Size | null {
  if (view.getUint16(0) !== BMP_SIGNATURE) return null;
  if (!INFO_HEADER_LENGTHS.includes(view.getUint32(14, true))) return null;
  // The height is negative when the rows are stored from top to bottom.
  return { width: view.getUint32(18, true), height: Math.abs(view.getInt32(22, true)) };
}
