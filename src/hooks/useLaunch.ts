import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { createRuntime, type Runtime } from '../contexts/createRuntime';
import { selectLanguage } from '../domain/language';
import { setInterfaceLanguage } from '../i18n/translator';
import type { Services } from '../services';
import { BUNDLED_FONTS } from '../theme/fonts';

type Launch =
  | { status: 'loading' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

void SplashScreen.preventAutoHideAsync();

async function launchApp(services: Services): Promise<Launch> {
  try {
    const [runtime] = await Promise.all([createRuntime(services), Font.loadAsync(BUNDLED_FONTS)]);
    return { status: 'ready', runtime };
  } catch (error) {
    // The language override is in the database, which may be what failed.
    setInterfaceLanguage(selectLanguage(services.getDeviceLocale().preferredLanguages));
    return { status: 'failed', error };
  }
}

/** Builds the runtime behind the splash screen. */
export function useLaunch(services: Services) {
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });
  const isLoading = launch.status === 'loading';

  useEffect(() => {
    if (isLoading) void launchApp(services).then(setLaunch);
    else SplashScreen.hide();
  }, [isLoading, services]);

  return { launch, retryLaunch: () => setLaunch({ status: 'loading' }) };
}
