import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

interface PictureCanvasProps {
  picture: DerivedValue<SkPicture>;
}

/** Fills its parent. Memoized, because Skia rebuilds its scene on every render of `Canvas`. */
export const PictureCanvas = memo(function PictureCanvas({ picture }: PictureCanvasProps) {
  return (
    // sRGB, so that colours match the exported JPEG on a wide-gamut display.
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Picture picture={picture} />
    </Canvas>
  );
});
