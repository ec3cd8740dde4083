import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../contexts/RuntimeContext';
import type { PhotoLayer } from '../domain/card';
import { getCropRect } from '../domain/cropRect';
import { mergeRecognizedLines } from '../domain/recognizedText';

/** Returns a query for the lines of text in the layer's cropped photo, in reading order. */
export function useRecognizedText(layer: PhotoLayer) {
  const { vision } = useRuntime().services;
  const region = { path: layer.sourceUri, rect: getCropRect(layer) };
  return useQuery({
    queryKey: ['recognizedText', region],
    queryFn: async () => mergeRecognizedLines(await vision.recognizeText(region)),
    staleTime: Infinity,
  });
}
