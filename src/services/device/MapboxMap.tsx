import { Camera, MapView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { MapState } from '@rnmapbox/maps';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { formatCoordinates, type Coordinates } from '../../domain/coordinates';
import type { MapViewProps } from '../places';
import { MAPBOX_STYLE_ID } from './staticMap';

export interface MapboxMapHandle {
  /** Returns `null` until the style has loaded; the camera has no meaningful centre before. */
  getCenter(): Promise<Coordinates | null>;
  moveTo(center: Coordinates): void;
}

interface MapboxMapProps extends Omit<MapViewProps, 'ref'> {
  ref: Ref<MapboxMapHandle>;
}

const ORNAMENT_MARGIN = 8;
const MOVE_DURATION_MS = 400;

/** Must complete before a map mounts. On Android, `setTelemetryEnabled` needs the token. */
export async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

function parsePosition([lon, lat]: number[]): Coordinates | null {
  return lon === undefined || lat === undefined ? null : { lat, lon };
}

export function MapboxMap({
  ref,
  initialCenter,
  initialZoom,
  language,
  attributionInset,
  onCenterChange,
  onUnavailable,
}: MapboxMapProps) {
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef<Camera>(null);
  const isStyleLoaded = useRef(false);
  const lastCenter = useRef(initialCenter);
  const [defaultCamera] = useState({
    centerCoordinate: [initialCenter.lon, initialCenter.lat],
    zoomLevel: initialZoom,
  });

  useImperativeHandle(ref, () => ({
    async getCenter() {
      if (!isStyleLoaded.current || !mapRef.current) return null;
      return parsePosition(await mapRef.current.getCenter());
    },
    moveTo: ({ lat, lon }) =>
      cameraRef.current?.setCamera({
        centerCoordinate: [lon, lat],
        animationDuration: MOVE_DURATION_MS,
      }),
  }));

  // The map also becomes idle after loading tiles, without having moved.
  function handleIdle({ properties }: MapState) {
    const center = parsePosition(properties.center);
    if (!center || formatCoordinates(center) === formatCoordinates(lastCenter.current)) return;
    lastCenter.current = center;
    onCenterChange(center);
  }

  // After the style has loaded, an error concerns single tiles and the map stays usable.
  function handleLoadingError() {
    if (!isStyleLoaded.current) onUnavailable();
  }

  const ornamentBottom = attributionInset + ORNAMENT_MARGIN;
  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      styleURL={`mapbox://styles/${MAPBOX_STYLE_ID}`}
      localizeLabels={{ locale: language }}
      // A SurfaceView on Android ignores the clipping and opacity of its parents.
      surfaceView={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom: ornamentBottom, right: ORNAMENT_MARGIN }}
      onDidFinishLoadingStyle={() => (isStyleLoaded.current = true)}
      onMapLoadingError={handleLoadingError}
      onMapIdle={handleIdle}
    >
      <Camera ref={cameraRef} defaultSettings={defaultCamera} />
    </MapView>
  );
}
