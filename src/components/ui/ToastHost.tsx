import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Toast } from '../../contexts/overlayStore';
import { useRuntime } from '../../contexts/RuntimeContext';
import {
  FLOATING_SHADOW,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TRANSITION_DURATION_MS,
} from '../../theme/metrics';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

function ToastView({ toast, bottom }: { toast: Toast; bottom: number }) {
  const { hideToast } = useRuntime().overlays;
  const styles = useStyles();
  const { message, icon, action } = toast;

  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
      style={[styles.toast, { bottom }]}
    >
      <Icon name={icon} size={20} color="textInverse" />
      <AppText
        variant="secondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
        color="textInverse"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color="accentInverse"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

/** Shows the current toast `bottom` points above its parent's bottom edge. */
export function ToastHost({ bottom }: { bottom: number }) {
  const toast = useStore(useRuntime().overlays.store, (state) => state.toast);
  return toast && <ToastView toast={toast} bottom={bottom} />;
}

const useStyles = createThemedStyles((palette) => ({
  toast: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.surfaceInverse,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
