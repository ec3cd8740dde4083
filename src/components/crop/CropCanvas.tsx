import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import { getStepTransform, MOVE_AND_RESIZE_ACTIONS } from '../../domain/annotations/stepActions';
import { projectRect } from '../../domain/annotations/viewport';
import { FULL_CROP, type Crop } from '../../domain/card';
import { getCropView, transformCropFrame } from '../../domain/crop/cropFrame';
import { ASPECT_RATIOS, convertRectToCrop, type CropRatio } from '../../domain/crop/cropRatios';
import type { Rect } from '../../domain/geometry';
import { useCanvasSize } from '../../hooks/canvas/useCanvasSize';
import { useCropGesture } from '../../hooks/canvas/useCropGesture';
import { useCropRect } from '../../hooks/canvas/useCropRect';
import { useSceneContent, type SceneProps } from '../../hooks/canvas/useSceneContent';
import { useSyncedValue } from '../../hooks/canvas/useSyncedValue';
import { recordCropPicture } from '../../rendering/annotations/cropScene';
import { recordScene } from '../../rendering/annotations/editorScene';
import { AccessibleRegion } from '../canvas/AccessibleRegion';
import { PictureCanvas } from '../canvas/PictureCanvas';

interface CropCanvasProps extends SceneProps {
  /** The crop being chosen. `layer.crop` only positions the annotations. */
  crop: Crop;
  ratio: CropRatio;
  /** Called once per gesture or accessibility action. */
  onChange(crop: Crop): void;
}

export function CropCanvas({ crop, ratio, onChange, ...sceneProps }: CropCanvasProps) {
  const { t } = useTranslation();
  const { canvasSize, handleLayout } = useCanvasSize();
  const photoRect = useCropRect(FULL_CROP, sceneProps.layer);
  const cropRect = useCropRect(crop, photoRect);
  const view = useMemo(() => getCropView(photoRect, canvasSize), [photoRect, canvasSize]);

  const { photo, shapes } = useSceneContent(sceneProps);
  const scene = useMemo(
    () => recordScene(photo, shapes, null, view.scale * PixelRatio.get()),
    [photo, shapes, view],
  );
  const frame = useSyncedValue(cropRect);
  const picture = useDerivedValue(() => recordCropPicture(scene, frame.get(), photoRect, view));

  const limits = { photoSize: photoRect, aspectRatio: ASPECT_RATIOS[ratio] };
  const commitFrame = (rect: Rect) => onChange(convertRectToCrop(rect, photoRect));
  const gesture = useCropGesture(frame, view, limits, commitFrame);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="crop-canvas" collapsable={false} style={styles.canvas} onLayout={handleLayout}>
        <PictureCanvas picture={picture} />
        <AccessibleRegion
          label={t('crop.frame')}
          rect={projectRect(cropRect, view)}
          actions={MOVE_AND_RESIZE_ACTIONS}
          onAction={(action) =>
            commitFrame(transformCropFrame(cropRect, getStepTransform(action, photoRect), limits))
          }
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
