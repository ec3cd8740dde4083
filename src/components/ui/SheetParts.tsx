import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../contexts/RuntimeContext';
import { MAX_FONT_SCALE, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';

/** With `onDone`, the Done button is at the top, where the keyboard cannot hide it. */
export function SheetHeader({ title, onDone }: { title: string; onDone?(): void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="sheetTitle"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={styles.title}
      >
        {title}
      </AppText>
      {onDone && <Button label={t('common.done')} isCompact onPress={onDone} />}
    </View>
  );
}

export function SheetCancelButton({ label }: { label?: string }) {
  const { t } = useTranslation();
  const { closeSheet } = useRuntime().overlays;
  return <Button label={label ?? t('common.cancel')} variant="secondary" onPress={closeSheet} />;
}

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: 0 },
  header: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
