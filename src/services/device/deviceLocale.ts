import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../../domain/language';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const { regionCode, measurementSystem } = locales[0];

  return {
    preferredLanguages: locales.map((locale) => ({
      languageCode: locale.languageCode,
      scriptCode: locale.languageScriptCode,
      regionCode: locale.languageRegionCode,
    })),
    regionCode,
    uses24HourClock: getCalendars()[0].uses24hourClock,
    usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
  };
}
