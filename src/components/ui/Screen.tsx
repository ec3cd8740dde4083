import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/themedStyles';
import { SaveErrorBanner } from '../app/SaveErrorBanner';
import { ToastHost } from './ToastHost';

const EDGE_SWIPE_WIDTH = 24;
const EDGE_SWIPE_DISTANCE = 60;

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  footer?: ReactNode;
  background?: ColorName;
  /** True when the content has drag gestures of its own, which turns the iOS edge swipe off. */
  hasCanvas?: boolean;
  /** Height at the bottom of the content that toasts leave free. */
  toastInset?: number;
}

/** The frame of a full-screen route: safe areas, save errors, toasts and the iOS edge swipe. */
export function Screen(props: ScreenProps) {
  const { header, footer, background = 'background', hasCanvas = false, children } = props;
  const { goBack } = useAppNavigation();
  const insets = useSafeAreaInsets();
  const backgroundColor = usePalette()[background];
  const toastInset = props.toastInset ?? (footer ? 0 : insets.bottom);

  const edgeSwipe = Gesture.Pan()
    .enabled(Platform.OS === 'ios' && !hasCanvas)
    .hitSlop({ left: 0, width: EDGE_SWIPE_WIDTH })
    .activeOffsetX(SPACING.md)
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX > EDGE_SWIPE_DISTANCE) goBack();
    });

  return (
    <GestureDetector gesture={edgeSwipe}>
      <View style={[styles.fill, { backgroundColor, paddingTop: insets.top }]}>
        {header}
        <SaveErrorBanner />
        <View style={styles.fill}>
          {children}
          <ToastHost bottom={toastInset + SPACING.sm} />
        </View>
        {footer && (
          <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
            {footer}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
