import { useQueries } from '@tanstack/react-query';

import { useRuntime } from '../contexts/RuntimeContext';
import type { PhotoLayer } from '../domain/card';
import { isFaceVisible } from '../domain/faces';
import { getFaceQuery } from './faceQuery';

/** Counts, in the background, the faces that no mosaic covers. */
export function useFaceCheck(layers: PhotoLayer[]) {
  const { vision } = useRuntime().services;
  const detections = useQueries({ queries: layers.map((layer) => getFaceQuery(vision, layer)) });
  const visibleFaces = layers.flatMap(
    (layer, index) => detections[index]?.data?.filter((face) => isFaceVisible(face, layer)) ?? [],
  );
  return {
    visibleFaceCount: visibleFaces.length,
    hasCheckFailed: detections.some(({ isError }) => isError),
  };
}
