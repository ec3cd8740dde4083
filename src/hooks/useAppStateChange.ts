import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `listener` when the app enters the foreground or leaves it. */
export function useAppStateChange(listener: (status: AppStateStatus) => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => notifyListener(status));
    return () => subscription.remove();
  }, []);
}
