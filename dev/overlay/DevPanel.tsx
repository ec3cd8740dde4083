import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/ui/AppText';
import { Button } from '../../src/components/ui/Button';
import { createThemedStyles } from '../../src/theme/themedStyles';

interface DevPanelProps extends PropsWithChildren {
  title: string;
  description: string;
  onClose(): void;
}

/** Stands where a phone would show a system screen. */
export function DevPanel({ title, description, onClose, children }: DevPanelProps) {
  const styles = useStyles();
  return (
    <View testID="dev-panel" style={styles.backdrop}>
      <View style={styles.panel}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="sheetTitle">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
          {children}
          <Button label="Close" variant="secondary" onPress={onClose} />
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: 16,
    backgroundColor: palette.backdrop,
  },
  panel: { maxHeight: '92%', borderRadius: 24, backgroundColor: palette.surfaceSheet },
  content: { gap: 12, padding: 16 },
}));
