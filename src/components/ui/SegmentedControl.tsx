import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppText } from './AppText';
import type { OptionGroupProps } from './ChipGroup';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: OptionGroupProps<Value>) {
  const styles = useStyles();
  const flexBasis = useHasLargeText() ? '50%' : 0;
  return (
    <View role="radiogroup" style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            isRepeatable
            onPress={() => onSelect(value)}
            style={[styles.segment, { flexBasis }, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              isCentered
            >
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.row,
    backgroundColor: palette.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  selectedSegment: { backgroundColor: palette.surfaceRaised },
}));
