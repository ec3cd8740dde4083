import { useQueries } from '@tanstack/react-query';

import { useRuntime } from '../contexts/RuntimeContext';
import type { PhotoLayer } from '../domain/card';
import { isFaceVisible } from '../domain/faces';
import { getFaceQuery } from './useFaceHiding';

/** Counts, in the background, the faces that no mosaic covers. A failed detection counts none. */
export function useVisibleFaceCount(layers: PhotoLayer[]): number {
  const { vision } = useRuntime().services;
  const detections = useQueries({ queries: layers.map((layer) => getFaceQuery(vision, layer)) });
  return layers.flatMap(
    (layer, index) => detections[index]?.data?.filter((face) => isFaceVisible(face, layer)) ?? [],
  ).length;
}
