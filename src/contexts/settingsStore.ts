import { dequal } from 'dequal';
import { createStore } from 'zustand';

import { selectLanguage, type DeviceLocale, type LanguageCode } from '../domain/language';
import type { Settings } from '../domain/settings';
import { setInterfaceLanguage } from '../i18n/translator';
import type { Services } from '../services';
import type { Database } from '../storage/database';
import { loadSettings, saveSettings } from '../storage/settingsRepository';

export interface SettingsState extends Settings {
  deviceLocale: DeviceLocale;
}

export function getInterfaceLanguage(state: SettingsState): LanguageCode {
  return state.languageOverride ?? selectLanguage(state.deviceLocale.preferredLanguages);
}

export async function loadSettingsStore(
  database: Database,
  { getDeviceLocale }: Pick<Services, 'getDeviceLocale'>,
) {
  const settings = await loadSettings(database);
  const store = createStore<SettingsState>(() => ({
    ...settings,
    deviceLocale: getDeviceLocale(),
  }));
  const getLanguage = () => getInterfaceLanguage(store.getState());

  setInterfaceLanguage(getLanguage());
  store.subscribe((state, previousState) => {
    const language = getInterfaceLanguage(state);
    if (language !== getInterfaceLanguage(previousState)) setInterfaceLanguage(language);
  });

  return {
    store,
    getLanguage,
    /** Takes effect at once; the promise reports whether it was stored. */
    updateSettings(changes: Partial<Settings>) {
      store.setState(changes);
      return saveSettings(database, changes);
    },
    /** Android changes the locale without restarting the app. */
    refreshDeviceLocale() {
      const deviceLocale = getDeviceLocale();
      if (!dequal(deviceLocale, store.getState().deviceLocale)) store.setState({ deviceLocale });
    },
  };
}
