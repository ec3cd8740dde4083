import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/metrics';

/** Returns the padding of scrolling content that ends `bottomInset` points above the screen's edge. */
export function useContentPadding(bottomInset?: number) {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: (bottomInset ?? insets.bottom) + SPACING.xl,
  };
}

export function ScrollingContent({
  bottomInset,
  children,
}: PropsWithChildren<{ bottomInset?: number }>) {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[useContentPadding(bottomInset), { gap: SPACING.md }]}
    >
      {children}
    </ScrollView>
  );
}
