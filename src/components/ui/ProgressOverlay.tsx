import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../contexts/RuntimeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppText } from './AppText';
import { Spinner } from './Spinner';

export function ProgressLabel({ message }: { message: string }) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.label}>
      <Spinner />
      <AppText variant="bodyStrong">{message}</AppText>
    </View>
  );
}

function BlockingProgress({ message }: { message: string }) {
  // Leaving the screen would close the card that the operation is changing.
  useBackButton(() => undefined);
  return (
    <View style={useStyles().backdrop}>
      <ProgressLabel message={message} />
    </View>
  );
}

export function ProgressOverlay() {
  const message = useStore(useRuntime().overlays.store, (state) => state.progressMessage);
  return message === null ? null : <BlockingProgress message={message} />;
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
    backgroundColor: palette.backdrop,
  },
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
