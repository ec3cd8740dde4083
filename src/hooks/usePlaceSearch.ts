import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useRuntime } from '../contexts/RuntimeContext';
import type { Coordinates } from '../domain/coordinates';
import { parseLocationText, type LocationTextFailure } from '../domain/parseLocationText';
import type { PlaceResult } from '../services/places';
import { withTimeout } from '../services/withTimeout';
import { useIsOffline } from './useIsOffline';

const SEARCH_TIMEOUT_MS = 8000;

export type PlaceSearchState =
  | { status: 'idle' | 'loading' }
  | { status: 'unavailable'; retry?(): void }
  | { status: 'coordinates'; location: Coordinates & { name: string | null } }
  | { status: 'invalidLocation'; reason: LocationTextFailure }
  | { status: 'results'; results: PlaceResult[]; isUpdating: boolean };

/** Interprets the search field: coordinates and links are read directly, other text is searched. */
export function usePlaceSearch(text: string, origin: Coordinates | null): PlaceSearchState {
  const { placeSearch } = useRuntime().services;
  const isOffline = useIsOffline();
  const query = text.trim();
  const location = parseLocationText(query);
  const isName = !location.ok && location.reason === 'noCoordinates';

  // Each query has its own cache entry, so a late reply never replaces a newer one.
  const search = useQuery({
    queryKey: ['placeSearch', query, origin],
    queryFn: () => withTimeout(SEARCH_TIMEOUT_MS, () => placeSearch.search(query, origin)),
    enabled: isName && query !== '' && !isOffline,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  if (location.ok) return { status: 'coordinates', location };
  if (!isName) return { status: 'invalidLocation', reason: location.reason };
  // The product requires this message offline for any `PlaceSearch`, the bundled one included.
  if (isOffline) return { status: 'unavailable' };
  if (query === '') return { status: 'idle' };
  if (search.isError) return { status: 'unavailable', retry: () => void search.refetch() };
  if (!search.data || (search.isPlaceholderData && search.data.length === 0)) {
    return { status: 'loading' };
  }
  return { status: 'results', results: search.data, isUpdating: search.isPlaceholderData };
}
