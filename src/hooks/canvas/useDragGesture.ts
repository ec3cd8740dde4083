import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Point } from '../../domain/geometry';

/** In points. A shorter movement is a tap. */
const ACTIVATION_DISTANCE = 6;

/** Worklets. Points and offsets are in canvas points. */
export interface DragHandlers {
  onStart(touchPoint: Point, pointerCount: number): void;
  onMove(offset: Point): void;
  onEnd(): void;
}

/** A pan that reports where the finger came down, and the movement before activation too. */
export function useDragGesture({ onStart, onMove, onEnd }: DragHandlers): PanGesture {
  const touchPoint = useSharedValue<Point>({ x: 0, y: 0 });

  return Gesture.Pan()
    .minDistance(ACTIVATION_DISTANCE)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      'worklet';
      touchPoint.set({ x, y });
    })
    .onStart(({ x, y, translationX, translationY, numberOfPointers }) => {
      'worklet';
      const start = touchPoint.get();
      onStart(start, numberOfPointers);
      // Translation restarts at activation. With two fingers, `x` and `y` are their midpoint.
      if (numberOfPointers > 1) return;
      onMove({ x: x - translationX - start.x, y: y - translationY - start.y });
    })
    .onChange(({ changeX, changeY }) => {
      'worklet';
      onMove({ x: changeX, y: changeY });
    })
    .onEnd(() => {
      'worklet';
      onEnd();
    });
}
