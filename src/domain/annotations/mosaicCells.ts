import type { Size } from '../geometry';

const SHORT_SIDE_CELL_COUNT = 5;
/** Bounds the draw calls of a very thin region. */
const MAX_CELL_COUNT_PER_SIDE = 40;
/** The largest change of a colour channel, on a scale of 0–1. */
const NOISE_AMPLITUDE = 0.11;

export interface MosaicGrid {
  columnCount: number;
  rowCount: number;
}

export function getMosaicGrid({ width, height }: Size): MosaicGrid {
  'worklet';
  const cellSide = Math.max(
    Math.min(width, height) / SHORT_SIDE_CELL_COUNT,
    Math.max(width, height) / MAX_CELL_COUNT_PER_SIDE,
  );
  return {
    columnCount: Math.max(1, Math.round(width / cellSide)),
    rowCount: Math.max(1, Math.round(height / cellSide)),
  };
}

/** FNV-1a hash of an annotation id. */
export function getMosaicSeed(id: string): number {
  'worklet';
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index += 1) {
    hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  }
  return hash;
}

/** Returns the value added to each colour channel of a cell. It never depends on the photo. */
export function getCellNoise(seed: number, column: number, row: number): number {
  'worklet';
  let hash = seed ^ Math.imul(column * MAX_CELL_COUNT_PER_SIDE + row + 1, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) / 2 ** 31) * NOISE_AMPLITUDE;
}
