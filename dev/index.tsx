import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Skia reads CanvasKit when it is first imported, so the app is imported after the browser is ready.
const DevApp = lazy(async () => {
  if (Platform.OS === 'web') await (await import('./prepareBrowser')).prepareBrowser();
  const { createDevApp } = await import('./createDevApp');
  return { default: await createDevApp() };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
