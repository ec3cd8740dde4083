import type Ionicons from '@expo/vector-icons/Ionicons';

import type { Direction } from '../domain/card';
import type { TemplateId } from '../domain/templates';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Up and down are changes of level, so they use trend lines instead of plain arrows. */
export const DIRECTION_ICONS: Record<Direction, IconName> = {
  straight: 'arrow-up',
  left: 'arrow-back',
  right: 'arrow-forward',
  back: 'arrow-undo',
  up: 'trending-up',
  down: 'trending-down',
  arrive: 'flag',
};

export const TEMPLATE_ICONS: Record<TemplateId, IconName> = {
  ticketGate: 'ticket-outline',
  stationExit: 'exit-outline',
  platform: 'train-outline',
  mainEntrance: 'business-outline',
  sideDoor: 'enter-outline',
  frontDoor: 'home-outline',
  parkingGarage: 'layers-outline',
  streetParking: 'car-outline',
  guestParking: 'key-outline',
  airportPickup: 'airplane-outline',
  curbside: 'car-sport-outline',
  busStop: 'bus-outline',
  landmark: 'flag-outline',
  picnic: 'leaf-outline',
  event: 'musical-notes-outline',
};
