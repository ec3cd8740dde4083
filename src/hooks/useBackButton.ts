import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the action of Android's back button while the calling component is mounted. */
export function useBackButton(handler: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent(handler);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
