import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useRuntime } from '../../contexts/RuntimeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useFocusedFieldScroll } from '../../hooks/useFocusedFieldScroll';
import { RADIUS, SPACING, TRANSITION_DURATION_MS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/themedStyles';
import { Touchable } from './Touchable';

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Sheet({ id, content }: { id: number; content: ReactElement }) {
  const { t } = useTranslation();
  const { closeSheet } = useRuntime().overlays;
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const { scrollViewProps, contentProps } = useFocusedFieldScroll();
  useBackButton(closeSheet);
  useEffect(() => {
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, []);

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={styles.backdrop}
      >
        <Touchable aria-label={t('common.close')} onPress={closeSheet} style={styles.fill} />
      </Animated.View>
      <Animated.View
        exiting={SlideOutDown.duration(TRANSITION_DURATION_MS * 2)}
        onAccessibilityEscape={closeSheet}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          // The library's defaults make the sheet one element with an English label.
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACING.md}
          onClose={closeSheet}
        >
          <BottomSheetScrollView {...scrollViewProps} keyboardShouldPersistTaps="handled">
            <View
              key={id}
              {...contentProps}
              role="dialog"
              style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.xl) }]}
            >
              {content}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </>
  );
}

/** Shows the open sheet. It is a view, not a native modal, so iOS can present a picker at any time. */
export function SheetHost() {
  const sheet = useStore(useRuntime().overlays.store, (state) => state.sheet);
  return sheet && <Sheet {...sheet} />;
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: palette.backdrop },
  fill: { flex: 1 },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.surfaceSheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 48,
    height: 5,
    marginVertical: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
}));
