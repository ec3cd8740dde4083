import { generateMatrix } from 'react-native-qrcode-skia/src/qrcode/generate-matrix';

import { createBlock, padBlock, type Block } from './elements';

const QUIET_ZONE_MODULE_COUNT = 4;

/** Messengers reduce an image to this long edge, at which a module must keep 3 pixels to decode. */
const REDUCED_LONG_EDGE = 1280;
const MIN_REDUCED_MODULE_SIZE = 3;

/** Returns the rows of modules, without the quiet zone. A module is dark when it is 1. */
export function encodeQrModules(text: string): number[][] {
  return generateMatrix(text, 'M');
}

/** Returns the smallest module size, in whole pixels, that decodes after a messenger's reduction. */
export function getMinModuleSize(cardHeight: number): number {
  return Math.ceil(MIN_REDUCED_MODULE_SIZE * Math.max(1, cardHeight / REDUCED_LONG_EDGE));
}

/** Returns the largest module size, in whole pixels, at which the code and quiet zone fit `width`. */
export function getMaxModuleSize(modules: number[][], width: number): number {
  return Math.floor(width / (modules.length + 2 * QUIET_ZONE_MODULE_COUNT));
}

/** Lays out the code inside its quiet zone. The caller puts it on white. */
export function layoutQrCode(modules: number[][], moduleSize: number): Block {
  const size = modules.length * moduleSize;
  const quietZone = QUIET_ZONE_MODULE_COUNT * moduleSize;
  const rect = { x: 0, y: 0, width: size, height: size };
  return padBlock(createBlock({ type: 'qrCode', rect, modules }), quietZone, quietZone);
}
