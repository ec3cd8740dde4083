import type { ComponentType, Ref } from 'react';

import type { Coordinates } from '../domain/coordinates';
import type { LanguageCode } from '../domain/language';
import type { Permission } from './photos';

export type PlaceCategory = 'station' | 'airport' | 'landmark' | 'stadium' | 'town';

export interface PlaceResult extends Coordinates {
  id: string;
  /** In the script of the query where the record has such a name. */
  name: string;
  /** The record's name in its other script, if it has one. */
  alternateName: string | null;
  /** Town, region and country, which tell equally named results apart. */
  area: string;
  /** `area`, or for a street address query, the query text. */
  address: string;
  category: PlaceCategory;
  /** True for towns and model-labelled records, whose position the user should check. */
  isApproximate: boolean;
}

export interface PlaceSearch {
  search(query: string, near: Coordinates | null): Promise<PlaceResult[]>;
}

export interface MapViewHandle {
  /** Returns the current centre. `lon` can be outside ±180. */
  getCenter(): Promise<Coordinates>;
  moveTo(center: Coordinates): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  initialCenter: Coordinates;
  initialZoom: number;
  language: LanguageCode;
  /** Height, in points, of the strip at the bottom edge that attribution must stay above. */
  attributionInset: number;
  /** Called when the map comes to rest after a movement. */
  onCenterChange(center: Coordinates): void;
  /** Called when the map cannot be shown: no access token, or the style failed to load. */
  onUnavailable(): void;
}

export interface Maps {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** Returns the encoded static map of `MAP_IMAGE_SIZE` with a pin at `center`. */
  downloadImage(center: Coordinates, signal: AbortSignal): Promise<Uint8Array>;
}

/** Pixel size of the static map image. */
export const MAP_IMAGE_SIZE = { width: 740, height: 400 } as const;

export interface DeviceLocation {
  permission: Permission;
  /** Waits for a precise fix; the caller applies the timeout. */
  getCurrentPosition(): Promise<Coordinates>;
  getLastKnownPosition(): Promise<Coordinates | null>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOffline: boolean) => void): () => void;
}
