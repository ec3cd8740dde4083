export const LANGUAGE_CODES = [
  'en',
  'ja',
  'zh-Hans',
  'zh-Hant',
  'ko',
  'es',
  'fr',
  'de',
  'it',
  'pt-BR',
] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

/** One entry of the system's ordered language list. */
export interface PreferredLanguage {
  languageCode: string | null;
  scriptCode: string | null;
  /** The region of the language (`TW` in `zh-TW`), which can differ from the device region. */
  regionCode: string | null;
}

export interface DeviceLocale {
  preferredLanguages: PreferredLanguage[];
  regionCode: string | null;
  /** `null` when the system does not report a preference. */
  uses24HourClock: boolean | null;
  usesMiles: boolean;
}

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

function matchLanguage({
  languageCode,
  scriptCode,
  regionCode,
}: PreferredLanguage): LanguageCode | undefined {
  if (languageCode === 'zh') {
    const isTraditional = scriptCode
      ? scriptCode === 'Hant'
      : TRADITIONAL_CHINESE_REGIONS.includes(regionCode ?? '');
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  if (languageCode === 'pt') return 'pt-BR';
  return LANGUAGE_CODES.find((code) => code === languageCode);
}

/** Returns the first supported entry of `preferredLanguages`, or English. */
export function selectLanguage(preferredLanguages: PreferredLanguage[]): LanguageCode {
  return preferredLanguages.map(matchLanguage).find((code) => code !== undefined) ?? 'en';
}
