import { isPointInPolygon } from 'geolib';

import type { Coordinates } from '../coordinates';

/**
 * A coarse, model-labelled outline of the area where maps use GCJ-02, as [longitude, latitude].
 * It excludes Hong Kong, Macau and Taiwan, and is not a border.
 */
// prettier-ignore
const OUTLINE: [number, number][] = [
  [108.05, 21.5], [108, 18], [111, 17.8], [113.52, 22], [113.528, 22.217], [113.8, 22.217],
  [113.88, 22.43], [114.07, 22.515], [114.17, 22.56], [114.45, 22.56], [114.6, 22.3], [117.5, 23],
  [118.2, 24.4], [118.25, 24.55], [118.7, 24.55], [120, 25.4], [119.8, 26.1], [123.3, 30],
  [123.2, 37.5], [124.41, 40.1], [128.2, 41.4], [131.2, 43], [131.2, 44.9], [133.1, 45.1],
  [134.7, 48.3], [131, 47.7], [127.52, 50.25], [123.5, 53.5], [117.3, 49.6], [115.6, 47.8],
  [119.8, 46.7], [111.9, 43.7], [105, 41.6], [96.4, 42.8], [87.5, 49.1], [80, 44.9], [80.2, 42.2],
  [73.7, 39.5], [79, 31], [86, 28], [92, 28.2], [95.5, 29.3], [98.3, 28.2], [97.6, 24],
  [101.3, 21.2], [102, 22.6], [105.3, 23.3], [106.8, 22],
];

export function isInMainlandChina({ lat, lon }: Coordinates): boolean {
  return isPointInPolygon([lon, lat], OUTLINE);
}
