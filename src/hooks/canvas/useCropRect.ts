import { useMemo } from 'react';

import type { Crop } from '../../domain/card';
import { getCropRect } from '../../domain/cropRect';
import type { Rect, Size } from '../../domain/geometry';

/** Returns the crop in source pixels, as the same object until one of its numbers changes. */
export function useCropRect({ x, y, w, h }: Crop, { width, height }: Size): Rect {
  return useMemo(
    () => getCropRect({ crop: { x, y, w, h }, width, height }),
    [x, y, w, h, width, height],
  );
}
