import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IncomingPhotoReceiver } from '../components/photo/IncomingPhotoReceiver';
import { ProgressOverlay } from '../components/ui/ProgressOverlay';
import { SheetHost } from '../components/ui/SheetHost';
import { ToastTimer } from '../components/ui/ToastTimer';
import { useRuntime } from '../contexts/RuntimeContext';
import { usePalette } from '../theme/themedStyles';
import { RootNavigator } from './RootNavigator';
import { isTabName } from './routes';

/** The navigator with the overlays above it. */
export function NavigationRoot() {
  const { drafts, overlays } = useRuntime();
  const palette = usePalette();
  const [isReady, setIsReady] = useState(false);
  const isCovered = useStore(overlays.store, (state) =>
    Boolean(state.sheet ?? state.progressMessage),
  );

  function handleStateChange(state: NavigationState | undefined) {
    const routeName = state?.routes[state.index]?.name;
    if (isTabName(routeName)) void drafts.closeCard();
    if (routeName === 'RouteEditor') drafts.setEditedLayer(null);
  }

  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: palette.background },
      }}
      onReady={() => setIsReady(true)}
      onStateChange={handleStateChange}
    >
      {/* Without `collapsable`, toggling `aria-hidden` would detach and reattach every screen. */}
      <View style={{ flex: 1 }} collapsable={false} aria-hidden={isCovered}>
        <RootNavigator />
      </View>
      <ToastTimer />
      <SheetHost />
      <ProgressOverlay />
      {isReady && <IncomingPhotoReceiver />}
    </NavigationContainer>
  );
}
