import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { ShapeEdit } from '../../domain/annotations/shapeEdit';
import { getFitViewport, type Viewport } from '../../domain/annotations/viewport';
import type { Rect } from '../../domain/geometry';
import type { DrawableShape } from '../../rendering/annotations/drawShape';
import { useSyncedValue } from './useSyncedValue';

/** The canvas state that the UI thread reads and writes. */
export interface EditorState {
  shapes: SharedValue<DrawableShape[]>;
  selectedId: SharedValue<string | null>;
  /** `null` while no gesture changes a shape. */
  edit: SharedValue<ShapeEdit | null>;
  viewport: SharedValue<Viewport>;
}

/** A new `photoRect` resets the zoom. */
export function useEditorState(
  shapes: DrawableShape[],
  selectedId: string | null,
  photoRect: Rect,
): EditorState {
  const fitViewport = useMemo(() => getFitViewport(photoRect), [photoRect]);
  return {
    shapes: useSyncedValue(shapes),
    selectedId: useSyncedValue(selectedId),
    edit: useSharedValue<ShapeEdit | null>(null),
    viewport: useSyncedValue(fitViewport),
  };
}
