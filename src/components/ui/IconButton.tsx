import { StyleSheet } from 'react-native';

import type { IconName } from '../../theme/icons';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/themedStyles';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'style' | 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  variant?: 'filled' | 'plain' | 'floating' | 'inverse';
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  variant = 'filled',
  isLoading = false,
  ...touchableProps
}: IconButtonProps) {
  const palette = usePalette();
  const variantStyles = {
    filled: { backgroundColor: palette.surfaceMuted },
    plain: null,
    floating: { backgroundColor: palette.surface, boxShadow: FLOATING_SHADOW },
    inverse: { backgroundColor: palette.surfaceInverse },
  };
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, variantStyles[variant]]}
    >
      {isLoading ? (
        <Spinner />
      ) : (
        <Icon name={icon} color={variant === 'inverse' ? 'textInverse' : color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
