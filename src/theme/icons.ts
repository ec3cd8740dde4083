import type Ionicons from '@expo/vector-icons/Ionicons';

import type { Direction } from '../domain/card';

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
