import { fetch } from 'expo/fetch';
import { imageDimensionsFromData } from 'image-dimensions';

import { ANNOTATION_COLORS } from '../../domain/annotationColors';
import type { Coordinates } from '../../domain/coordinates';
import { MAP_IMAGE_SIZE } from '../places';

export interface MapboxSettings {
  baseUrl: string;
  /** Empty when the build has no token. */
  accessToken: string;
}

/** The Static Images API does not support the newer Mapbox Standard style. */
export const MAPBOX_STYLE_ID = 'mapbox/streets-v12';

const ZOOM = 16;
const PIN_COLOR = ANNOTATION_COLORS.red.slice(1).toLowerCase();
const PIXEL_RATIO = 2;

function buildStaticMapUrl({ baseUrl, accessToken }: MapboxSettings, center: Coordinates): string {
  const position = `${center.lon.toFixed(6)},${center.lat.toFixed(6)}`;
  const pin = `pin-l+${PIN_COLOR}(${position})`;
  const size = `${MAP_IMAGE_SIZE.width / PIXEL_RATIO}x${MAP_IMAGE_SIZE.height / PIXEL_RATIO}`;
  const path = `${pin}/${position},${ZOOM}/${size}@${PIXEL_RATIO}x.png`;
  return `${baseUrl}/styles/v1/${MAPBOX_STYLE_ID}/static/${path}?access_token=${encodeURIComponent(accessToken)}`;
}

export async function downloadStaticMap(
  settings: MapboxSettings,
  center: Coordinates,
  signal: AbortSignal,
): Promise<Uint8Array> {
  if (!settings.accessToken) throw new Error('EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN is not set.');

  const response = await fetch(buildStaticMapUrl(settings, center), {
    signal,
    credentials: 'omit',
  });
  if (!response.ok) throw new Error(`The static map request returned HTTP ${response.status}.`);

  const bytes = new Uint8Array(await response.arrayBuffer());
  if (imageDimensionsFromData(bytes)?.type !== 'png') {
    throw new Error(`The static map response of ${bytes.length} bytes is not a PNG image.`);
  }
  return bytes;
}
