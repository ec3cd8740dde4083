import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/themedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes the chip one option of a group. Without it, the chip is a button. */
  isSelected?: boolean;
}

function getChipColors(isSelected: boolean | undefined) {
  if (isSelected === undefined) return { fill: 'accentSubtle', content: 'accent' } as const;
  if (isSelected) return { fill: 'accent', content: 'onAccent' } as const;
  return { fill: 'surfaceMuted', content: 'textSecondary' } as const;
}

export function Chip({ label, onPress, icon, trailingIcon, isSelected }: ChipProps) {
  const { fill, content } = getChipColors(isSelected);
  const backgroundColor = usePalette()[fill];
  const isOption = isSelected !== undefined;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      isRepeatable={isOption}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={16} color={content} />}
        <AppText variant="secondaryStrong" color={content}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={content} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.pill,
  },
});
