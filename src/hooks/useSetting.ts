import { useStore } from 'zustand';

import { useRuntime } from '../contexts/RuntimeContext';
import type { Settings } from '../domain/settings';
import { useErrorToast } from './useErrorToast';

/** Returns a setting and a setter that shows a toast when the value cannot be stored. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const { settings } = useRuntime();
  const showError = useErrorToast();
  const value = useStore(settings.store, (state: Settings) => state[name]);
  const setValue = (nextValue: Settings[Name]) => {
    settings.updateSettings({ [name]: nextValue }).catch(showError);
  };
  return [value, setValue] as const;
}
