import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../../domain/geometry';

/** Applies before the first layout and to a collapsed view; a view scale of 0 has no inverse. */
const MIN_SIDE = 1;

export function useCanvasSize() {
  const [canvasSize, setCanvasSize] = useState<Size>({ width: MIN_SIDE, height: MIN_SIDE });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setCanvasSize({
      width: Math.max(layout.width, MIN_SIDE),
      height: Math.max(layout.height, MIN_SIDE),
    });
  }

  return { canvasSize, handleLayout };
}
