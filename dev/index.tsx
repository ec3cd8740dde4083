import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { ActivityIndicator, Platform } from 'react-native';

import { LIGHT_PALETTE } from '../src/theme/palette';

// Skia reads CanvasKit when it is first imported, so the app is imported after the browser is ready.
const DevApp = lazy(async () => {
  if (Platform.OS === 'web') await (await import('./prepareBrowser')).prepareBrowser();
  const { createDevApp } = await import('./createDevApp');
  return { default: await createDevApp() };
});

registerRootComponent(() => (
  <Suspense
    fallback={<ActivityIndicator size="large" color={LIGHT_PALETTE.brand} style={{ flex: 1 }} />}
  >
    <DevApp />
  </Suspense>
));
