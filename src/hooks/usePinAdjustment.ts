import { useRef, useState } from 'react';

import { useRuntime } from '../contexts/RuntimeContext';
import { measureDistance, normalizeCoordinates, type Coordinates } from '../domain/coordinates';
import type { PinStart } from '../domain/pinStart';
import { createPlace, setPlace } from '../domain/place';
import { TEXT_LIMITS, truncateText } from '../domain/text';
import { useAppNavigation } from '../navigation/useAppNavigation';
import type { MapViewHandle } from '../services/places';
import { useAction } from './useAction';
import { useDeviceCoordinates } from './useDeviceCoordinates';
import { useIsOffline } from './useIsOffline';
import { useMapImage } from './useMapImage';
import { useOpenCard } from './useOpenCard';

export type PinAdjustment = ReturnType<typeof usePinAdjustment>;

export function usePinAdjustment(start: PinStart) {
  const { drafts, services } = useRuntime();
  const { showCardEditor } = useAppNavigation();
  const { kind } = useOpenCard();
  const { requestMapImage } = useMapImage();
  const isOffline = useIsOffline();
  const mapRef = useRef<MapViewHandle>(null);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const [center, setCenter] = useState<Coordinates>({ lat: start.lat, lon: start.lon });
  const [name, setName] = useState(truncateText(start.name, TEXT_LIMITS.placeName));
  const [address, setAddress] = useState(truncateText(start.address, TEXT_LIMITS.placeAddress));
  const movedMeters = measureDistance(start, center);

  const moveCenter = (coordinates: Coordinates) => setCenter(normalizeCoordinates(coordinates));

  const locate = useDeviceCoordinates((coordinates) => {
    moveCenter(coordinates);
    mapRef.current?.moveTo(coordinates);
  });

  const confirm = useAction(async () => {
    // `center` lags while the map is still moving.
    const coordinates = (await mapRef.current?.getCenter()) ?? center;
    const { providerRef } = start;
    const place = createPlace(services.createId(), { ...coordinates, name, address, providerRef });
    drafts.editCard((card) => setPlace(card, place));
    if (!drafts.getOpenCard()?.place?.mapImageUri) requestMapImage(place);
    showCardEditor(kind);
  });

  return {
    start,
    mapRef,
    isMapAvailable: !isOffline && !hasMapFailed,
    center,
    movedMeters,
    hasCoordinates: start.precision !== 'unknown' || movedMeters > 0,
    name,
    address,
    setName,
    setAddress,
    moveCenter,
    reportMapFailure: () => setHasMapFailed(true),
    locate,
    confirmPlace: confirm.run,
  };
}
