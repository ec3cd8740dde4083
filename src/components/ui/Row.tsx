import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RowProps {
  leading?: ReactNode;
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Shown after the text, or below it when the text is large. */
  value?: string;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Makes the row one option of a group, with a check mark while selected. */
  isSelected?: boolean;
}

/** One line of a `Group`. */
export function Row(props: RowProps) {
  const { leading, title, titleColor, subtitle, value, trailing, onPress, isSelected } = props;
  const hasLargeText = useHasLargeText();
  const isOption = isSelected !== undefined;
  const valueText = value ? (
    <AppText variant="secondary" color="textSecondary" style={!hasLargeText && styles.value}>
      {value}
    </AppText>
  ) : null;

  const content = (
    <>
      {/* Large text needs the width of the decorative icon. */}
      {!hasLargeText && leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {isSelected && <Icon name="checkmark" color="accent" />}
      {trailing === undefined && onPress && !isOption ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  value: { flexShrink: 0, maxWidth: '45%', textAlign: 'right' },
});
