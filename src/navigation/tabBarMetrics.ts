import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';

export const TAB_BAR_HEIGHT = 70;

/** Returns the gap between the floating tab bar and the bottom of the screen. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** Returns the height that content must leave free for the tab bar. */
export function useTabBarClearance(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT;
}
