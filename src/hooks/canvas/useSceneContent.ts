import type { SkImage } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import type { PhotoLayer } from '../../domain/card';
import { createShapeConverter } from '../../rendering/annotations/drawableShapes';
import { recordPhoto } from '../../rendering/annotations/editorScene';
import type { TextContext } from '../../rendering/annotations/labelText';

export interface SceneProps extends TextContext {
  layer: PhotoLayer;
  /** The whole source photo of `layer`. */
  image: SkImage;
}

/** Prepares on the JS thread what the UI thread cannot: the photo's picture and the label text. */
export function useSceneContent({ layer, image, typography, language }: SceneProps) {
  const { width, height } = layer;
  const photo = useMemo(() => recordPhoto(image, { width, height }), [image, width, height]);
  const convertShapes = useMemo(
    () => createShapeConverter({ typography, language }),
    [typography, language],
  );
  const shapes = useMemo(() => convertShapes(layer), [convertShapes, layer]);
  return { photo, shapes };
}
