import { getDistance } from 'geolib';

export interface Coordinates {
  lat: number;
  lon: number;
}

const DECIMAL_COUNT = 6;

function roundDegrees(degrees: number): number {
  // Adding 0 converts -0 to 0.
  return Number(degrees.toFixed(DECIMAL_COUNT)) + 0;
}

export function areCoordinatesValid({ lat, lon }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Wraps `lon` into ±180 (a map dragged across the date line reports 181) and rounds to 6 decimals. */
export function normalizeCoordinates({ lat, lon }: Coordinates): Coordinates {
  const wrappedLon = Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
  return { lat: roundDegrees(lat), lon: roundDegrees(wrappedLon) };
}

/** Formats with decimal points in every locale, so that any maps app accepts the text. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lon.toFixed(DECIMAL_COUNT)}`;
}

/** Returns the great-circle distance in metres. */
export function measureDistance(from: Coordinates, to: Coordinates): number {
  return getDistance({ lat: from.lat, lon: from.lon }, { lat: to.lat, lon: to.lon });
}
