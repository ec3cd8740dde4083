import { StyleSheet } from 'react-native';

import type { IconName } from '../../theme/icons';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/themedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceMuted', content: 'textPrimary' },
  danger: { fill: 'danger', content: 'onAccent' },
} as const;

export interface ButtonAction {
  label: string;
  isLoading?: boolean;
  onPress(): void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANT_COLORS;
  /** A pill of the minimum touch height, for headers and banners. */
  isCompact?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon,
  isDisabled,
  isLoading = false,
}: ButtonProps) {
  const { fill, content } = VARIANT_COLORS[variant];
  const backgroundColor = usePalette()[fill];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }]}
    >
      {isLoading ? (
        <Spinner color={content} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <AppText
        variant="bodyStrong"
        maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE.bar : MAX_FONT_SCALE.heading}
        color={content}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.row,
  },
  compact: {
    flexGrow: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
