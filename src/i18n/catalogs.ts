import type { LanguageCode } from '../domain/language';

/** `require` defers evaluating a catalogue until its language is used. */
const CATALOG_LOADERS: Record<LanguageCode, () => object> = {
  en: () => require('./locales/en.json'),
  ja: () => require('./locales/ja.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  'zh-Hant': () => require('./locales/zh-Hant.json'),
  ko: () => require('./locales/ko.json'),
  es: () => require('./locales/es.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
  it: () => require('./locales/it.json'),
  'pt-BR': () => require('./locales/pt-BR.json'),
};

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ko: '한국어',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
};

export function loadCatalog(language: LanguageCode): object {
  return CATALOG_LOADERS[language]();
}
