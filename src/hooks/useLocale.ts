import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../contexts/RuntimeContext';
import { getInterfaceLanguage } from '../contexts/settingsStore';
import type { Card } from '../domain/card';
import { createCardLabels } from '../i18n/createCardLabels';
import { createFormatLocale } from '../i18n/formats';

/** Returns the interface language with the device's region, clock and units. */
export function useLocale() {
  const { settings } = useRuntime();
  const language = useStore(settings.store, getInterfaceLanguage);
  const deviceLocale = useStore(settings.store, (state) => state.deviceLocale);
  return useMemo(
    () => ({
      ...createFormatLocale(language, deviceLocale),
      getCardLabels: (card: Card) => createCardLabels(card, language, deviceLocale),
    }),
    [language, deviceLocale],
  );
}
