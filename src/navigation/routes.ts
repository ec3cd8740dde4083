import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import type { PhotoTarget } from '../domain/photoTarget';
import type { PinStart } from '../domain/pinStart';

export type RouteParameters = {
  History: undefined;
  Favorites: undefined;
  Settings: undefined;
  Templates: undefined;
  Privacy: undefined;
  Licenses: undefined;
  Camera: { target: PhotoTarget };
  Editor: undefined;
  RouteEditor: undefined;
  Crop: undefined;
  PlaceSearch: { query: string } | undefined;
  PinAdjust: { start: PinStart };
  Preview: undefined;
};

export type RouteName = keyof RouteParameters;
export type ScreenProps<Name extends RouteName> = BottomTabScreenProps<RouteParameters, Name>;

export const TAB_NAMES = ['History', 'Favorites', 'Settings'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export function isTabName(name: string | undefined): name is TabName {
  return TAB_NAMES.some((tabName) => tabName === name);
}
