import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/**
 * A shared value that takes each new `value`. In between, the UI thread may write to it, so the
 * result of a gesture stays on screen until React passes it back.
 */
export function useSyncedValue<Value>(value: Value): SharedValue<Value> {
  const sharedValue = useSharedValue(value);
  useLayoutEffect(() => sharedValue.set(value), [sharedValue, value]);
  return sharedValue;
}
