import { queryOptions } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import type { PhotoLayer } from '../domain/card';
import { getCropRect } from '../domain/cropRect';
import type { Vision } from '../services/vision';

/** Each detection decodes a full photo, so a route's steps are detected one at a time. */
const detectionMutex = new Mutex();

/** The Faces tool and the check in Preview share one result per photo and crop. */
export function getFaceQuery(vision: Vision, layer: PhotoLayer) {
  const region = { path: layer.sourceUri, rect: getCropRect(layer) };
  return queryOptions({
    queryKey: ['faces', region],
    queryFn: () => detectionMutex.runExclusive(() => vision.detectFaces(region)),
    staleTime: Infinity,
  });
}
