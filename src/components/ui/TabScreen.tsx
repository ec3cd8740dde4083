import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarClearance } from '../../navigation/tabBarMetrics';
import { SPACING } from '../../theme/metrics';
import { SaveErrorBanner } from '../app/SaveErrorBanner';
import { ToastHost } from './ToastHost';

/** The frame of a screen in the tab bar. It stays mounted, so only the focused one shows notices. */
export function TabScreen({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const tabBarClearance = useTabBarClearance();
  return (
    <View style={{ flex: 1, paddingTop }}>
      {isFocused && <SaveErrorBanner />}
      {children}
      {isFocused && <ToastHost bottom={tabBarClearance + SPACING.sm} />}
    </View>
  );
}
