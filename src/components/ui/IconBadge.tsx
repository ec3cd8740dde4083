import { View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { usePalette } from '../../theme/themedStyles';
import { Icon } from './Icon';

const SHAPES = {
  small: { edge: 38, borderRadius: 11, iconSize: 20 },
  medium: { edge: 44, borderRadius: 13, iconSize: 22 },
  large: { edge: 80, borderRadius: 40, iconSize: 38 },
};

interface IconBadgeProps {
  icon: IconName;
  size?: keyof typeof SHAPES;
  tone?: 'accent' | 'danger';
}

/** An icon on a tinted tile. */
export function IconBadge({ icon, size = 'medium', tone = 'accent' }: IconBadgeProps) {
  const { edge, borderRadius, iconSize } = SHAPES[size];
  const backgroundColor = usePalette()[`${tone}Subtle`];
  return (
    <View
      style={{
        width: edge,
        height: edge,
        borderRadius,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  );
}
