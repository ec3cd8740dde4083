import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../contexts/RuntimeContext';
import type { Coordinates } from '../domain/coordinates';
import { useOpenCard } from './useOpenCard';
import { useRecentPlaces } from './useRecentPlaces';

/** Returns the device's position if already permitted, else the card's place, else the latest one. */
export function useSearchOrigin(): Coordinates | null {
  const { location } = useRuntime().services;
  const { place } = useOpenCard();
  const [latestPlace] = useRecentPlaces();
  const { data: devicePosition } = useQuery({
    queryKey: ['lastKnownPosition'],
    queryFn: async () =>
      (await location.permission.getStatus()) === 'granted'
        ? location.getLastKnownPosition()
        : null,
  });
  const origin = devicePosition ?? place ?? latestPlace;
  return origin ? { lat: origin.lat, lon: origin.lon } : null;
}
