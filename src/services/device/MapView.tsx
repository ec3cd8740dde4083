import {
  lazy,
  Suspense,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { MapViewProps } from '../places';
import type * as MapboxMapModule from './MapboxMap';

function UnavailableMap({ onUnavailable }: Pick<MapViewProps, 'onUnavailable'>) {
  const reportUnavailable = useEffectEvent(onUnavailable);
  useEffect(() => reportUnavailable(), []);
  return null;
}

/** Returns a map view that first evaluates and configures the Mapbox SDK when it is mounted. */
export function createMapView(accessToken: string): ComponentType<MapViewProps> {
  const LazyMapboxMap = lazy(async () => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run import().
    const { configureMapbox, MapboxMap }: typeof MapboxMapModule = require('./MapboxMap');
    await configureMapbox(accessToken);
    return { default: MapboxMap };
  });

  return function MapView({ ref, initialCenter, ...mapProps }: MapViewProps) {
    const mapRef = useRef<MapboxMapModule.MapboxMapHandle>(null);
    // Substitutes for the map's centre while the map is loading or unavailable.
    const [requestedCenter, setRequestedCenter] = useState(initialCenter);

    useImperativeHandle(ref, () => ({
      getCenter: async () => (await mapRef.current?.getCenter()) ?? requestedCenter,
      moveTo(center) {
        setRequestedCenter(center);
        mapRef.current?.moveTo(center);
      },
    }));

    const unavailableMap = <UnavailableMap onUnavailable={mapProps.onUnavailable} />;
    // The Android SDK throws natively on a blank token.
    if (!accessToken) return unavailableMap;

    return (
      <ErrorBoundary fallback={unavailableMap}>
        <Suspense>
          <LazyMapboxMap ref={mapRef} initialCenter={requestedCenter} {...mapProps} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}
