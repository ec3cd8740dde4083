import { useQuery } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { fromByteArray } from 'base64-js';

import { useRuntime } from '../contexts/RuntimeContext';
import type { PhotoLayer } from '../domain/card';
import { getPhotoAppearance } from '../domain/cardEdits';
import { useLocale } from './useLocale';

const LAYER_THUMBNAIL_EDGE = 320;

/** Keeps a route's steps from decoding their photos at the same time. */
const decodeMutex = new Mutex();

/** Returns a query for a data URI of the layer's annotated photo. */
export function useLayerThumbnail(layer: PhotoLayer) {
  const { renderer } = useRuntime();
  const { language } = useLocale();
  return useQuery({
    queryKey: ['thumbnail', getPhotoAppearance(layer), language],
    queryFn: async () => {
      const bytes = await decodeMutex.runExclusive(() =>
        renderer.renderThumbnail(layer, language, LAYER_THUMBNAIL_EDGE),
      );
      return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
    },
    staleTime: Infinity,
  });
}
