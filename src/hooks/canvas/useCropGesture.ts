import type { PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { projectRect, type ViewTransform } from '../../domain/annotations/viewport';
import {
  dragCropHandle,
  findCropHandle,
  type CropHandle,
  type CropLimits,
} from '../../domain/crop/cropFrame';
import type { Point, Rect } from '../../domain/geometry';
import { useDragGesture } from './useDragGesture';

interface CropDrag {
  handle: CropHandle;
  startFrame: Rect;
  /** In source pixels. */
  translation: Point;
}

/** Changes `frame`, in source pixels. `onCommit` runs on the JS thread when the drag ends. */
export function useCropGesture(
  frame: SharedValue<Rect>,
  view: ViewTransform,
  limits: CropLimits,
  onCommit: (frame: Rect) => void,
): PanGesture {
  const drag = useSharedValue<CropDrag | null>(null);

  return useDragGesture({
    onStart: (touchPoint) => {
      'worklet';
      const startFrame = frame.get();
      const handle = findCropHandle(projectRect(startFrame, view), touchPoint);
      drag.set(handle && { handle, startFrame, translation: { x: 0, y: 0 } });
    },
    onMove: (offset) => {
      'worklet';
      const currentDrag = drag.get();
      if (!currentDrag) return;
      const translation = {
        x: currentDrag.translation.x + offset.x / view.scale,
        y: currentDrag.translation.y + offset.y / view.scale,
      };
      drag.set({ ...currentDrag, translation });
      frame.set(dragCropHandle(currentDrag.startFrame, currentDrag.handle, translation, limits));
    },
    onEnd: () => {
      'worklet';
      if (drag.get()) scheduleOnRN(onCommit, frame.get());
      drag.set(null);
    },
  }).withTestId('crop-drag');
}
