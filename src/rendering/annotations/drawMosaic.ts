import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import { getCellNoise, getMosaicGrid, getMosaicSeed } from '../../domain/annotations/mosaicCells';
import type { Shape } from '../../domain/annotations/shape';
import { clamp } from '../../domain/geometry';

/** The photo's mipmap filter spreads a covered pixel over up to this many device pixels. */
const FILTER_RADIUS = 3;

/** Draws around the origin. `pixelScale` is device pixels per source pixel. */
export function drawMosaic(canvas: SkCanvas, { id, color, box }: Shape, pixelScale: number): void {
  'worklet';
  // An enlarged photo is interpolated across one source pixel instead.
  const margin = Math.max(FILTER_RADIUS / pixelScale, 1);
  const { columnCount, rowCount } = getMosaicGrid(box);
  const seed = getMosaicSeed(id);
  const baseColor = Skia.Color(color);
  const paint = Skia.Paint();
  paint.setAntiAlias(false);

  const getEdge = (index: number, count: number, length: number) => {
    if (index <= 0) return -length / 2 - margin;
    return index >= count ? length / 2 + margin : length * (index / count - 0.5);
  };

  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      const noise = getCellNoise(seed, column, row);
      paint.setColor(baseColor.map((value, index) => (index < 3 ? clamp(value + noise, 0, 1) : 1)));
      // Each cell extends under the following ones, so that rotation leaves no gap between them.
      const x = getEdge(column, columnCount, box.width);
      const y = getEdge(row, rowCount, box.height);
      const width = getEdge(column + 2, columnCount, box.width) - x;
      const height = getEdge(row + 2, rowCount, box.height) - y;
      canvas.drawRect({ x, y, width, height }, paint);
    }
  }
  paint.dispose();
}
