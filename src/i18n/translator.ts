// Hermes has no Intl.PluralRules, and i18next would fall back to English plural rules.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { LanguageCode } from '../domain/language';
import { loadCatalog } from './catalogs';
import type englishCatalog from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalog };
  }
}

const i18next = createInstance();

void i18next.use(initReactI18next).init({
  resources: {},
  lng: 'en',
  load: 'currentOnly',
  // Every catalogue is complete, so no second one has to be loaded.
  fallbackLng: false,
  // The output is native text, not HTML.
  interpolation: { escapeValue: false },
});

/** Returns a translator for `language`, whose catalogue is loaded on first use. */
export function getTranslator(language: LanguageCode): TFunction {
  if (!i18next.hasResourceBundle(language, 'translation')) {
    i18next.addResourceBundle(language, 'translation', loadCatalog(language));
  }
  return i18next.getFixedT(language);
}

export function setInterfaceLanguage(language: LanguageCode): void {
  getTranslator(language);
  void i18next.changeLanguage(language);
}
