import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Chip } from './Chip';

export interface OptionGroupProps<Value> {
  values: readonly Value[];
  selectedValue: NoInfer<Value>;
  getLabel(value: NoInfer<Value>): string;
  onSelect(value: NoInfer<Value>): void;
}

/** A scrolling row of options that reaches the edges of a screen with the standard margin. */
export function ChipGroup<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
  isCentered = false,
}: OptionGroupProps<Value> & { isCentered?: boolean }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
    >
      {values.map((value) => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
