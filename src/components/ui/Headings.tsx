import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';

interface PageHeadingProps {
  caption: string;
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function PageHeading({ caption, title, leading, trailing }: PageHeadingProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="secondary" color="textSecondary">
          {caption}
        </AppText>
        <AppText role="heading" variant="pageTitle" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View style={[styles.row, styles.section]}>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  section: { minHeight: MIN_TOUCH_SIZE, marginBottom: -SPACING.sm },
  text: { flex: 1 },
});
