import type { SkPicture } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { CanvasLayout } from '../../domain/annotations/viewport';
import { getFitScale } from '../../domain/geometry';
import { recordEditorFrame, recordScene } from '../../rendering/annotations/editorScene';
import type { EditorState } from './useEditorState';

export function useEditorPicture(
  photo: SkPicture,
  { shapes, selectedId, edit, viewport }: EditorState,
  layout: CanvasLayout,
): DerivedValue<SkPicture> {
  const pixelScale = getFitScale(layout.photoRect, layout.canvasSize) * PixelRatio.get();
  // A derived value depends on every shared value that it captures. This one must not capture
  // `edit` or `viewport`, or each frame would record all shapes again.
  const scene = useDerivedValue(() =>
    recordScene(photo, shapes.get(), selectedId.get(), pixelScale),
  );
  return useDerivedValue(() => recordEditorFrame(scene.get(), edit.get(), viewport.get(), layout));
}
