import './hermesIntl';

import { LANGUAGE_CODES } from '../../domain/language';
import { getTranslator } from '../translator';

test('runs on the PluralRules polyfill', () => {
  expect(Intl.PluralRules).toHaveProperty('polyfill', true);
});

test.each([
  ['en', 1, '1 face hidden'],
  ['en', 2, '2 faces hidden'],
  ['de', 0, '0 Gesichter verdeckt'],
  ['de', 1, '1 Gesicht verdeckt'],
  ['fr', 0, '0\u00A0visage masqué'],
  ['fr', 2, '2\u00A0visages masqués'],
  ['ja', 1, '1人の顔を隠しました'],
  ['ko', 1, '얼굴 1개를 가렸어요'],
  ['zh-Hant', 1, '已遮住 1 張人臉'],
] as const)('selects the %s plural form for %i', (language, count, expected) => {
  expect(getTranslator(language)('faces.hidden', { count })).toBe(expected);
});

test.each(LANGUAGE_CODES)('%s has a plural form for every count from 0 to 1000', (language) => {
  const t = getTranslator(language);
  const counts = Array.from({ length: 1001 }, (_, count) => count);

  expect(counts.filter((count) => !t('faces.hidden', { count }).includes(`${count}`))).toEqual([]);
});

test('loading one language evaluates no other catalogue', () => {
  const loadedLanguages: string[] = [];
  for (const language of LANGUAGE_CODES) {
    jest.doMock(`../locales/${language}.json`, () => {
      loadedLanguages.push(language);
      return jest.requireActual(`../locales/${language}.json`);
    });
  }
  jest.resetModules();
  const translator = jest.requireActual('../translator');

  translator.setInterfaceLanguage('pt-BR');

  expect(translator.getTranslator('pt-BR')('common.back')).toBe('Voltar');
  expect(loadedLanguages).toEqual(['pt-BR']);
});
