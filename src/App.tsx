import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LaunchErrorView } from './components/app/LaunchErrorView';
import { RuntimeProviders } from './components/app/RuntimeProviders';
import { useLaunch } from './hooks/useLaunch';
import { NavigationRoot } from './navigation/NavigationRoot';
import type { Services } from './services';
import { usePalette } from './theme/themedStyles';

export function App({ services }: { services: Services }) {
  const { launch, retryLaunch } = useLaunch(services);
  const palette = usePalette();

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        {launch.status === 'failed' && (
          <LaunchErrorView error={launch.error} onRetry={retryLaunch} />
        )}
        {launch.status === 'ready' && (
          <RuntimeProviders runtime={launch.runtime}>
            <NavigationRoot />
          </RuntimeProviders>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
