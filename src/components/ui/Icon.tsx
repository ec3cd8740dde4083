import Ionicons from '@expo/vector-icons/Ionicons';

import type { IconName } from '../../theme/icons';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/themedStyles';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
