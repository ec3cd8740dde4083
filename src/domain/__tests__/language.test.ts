import { selectLanguage } from '../language';

function buildLanguage(
  languageCode: string | null,
  regionCode: string | null = null,
  scriptCode: string | null = null,
) {
  return { languageCode, regionCode, scriptCode };
}

test('ignores the region of a supported language', () => {
  expect(selectLanguage([buildLanguage('de', 'CH')])).toBe('de');
});

test.each(['TW', 'HK', 'MO'])('zh-%s without a script is Traditional Chinese', (regionCode) => {
  expect(selectLanguage([buildLanguage('zh', regionCode)])).toBe('zh-Hant');
});

test.each(['CN', 'SG', null])('zh with region %s and no script is Simplified', (regionCode) => {
  expect(selectLanguage([buildLanguage('zh', regionCode)])).toBe('zh-Hans');
});

test.each([
  ['Hans', 'HK', 'zh-Hans'],
  ['Hant', 'CN', 'zh-Hant'],
])('script %s takes precedence over region %s', (scriptCode, regionCode, expected) => {
  expect(selectLanguage([buildLanguage('zh', regionCode, scriptCode)])).toBe(expected);
});

test.each(['BR', 'PT', 'AO', null])('Portuguese with region %s is pt-BR', (regionCode) => {
  expect(selectLanguage([buildLanguage('pt', regionCode)])).toBe('pt-BR');
});

test('an unsupported language falls back to the next preferred one', () => {
  expect(selectLanguage(['ca', 'es', 'en'].map((code) => buildLanguage(code)))).toBe('es');
});

test('falls back to English when no preferred language is supported', () => {
  expect(selectLanguage([buildLanguage('nl'), buildLanguage(null)])).toBe('en');
});

test('falls back to English when the system reports no language', () => {
  expect(selectLanguage([])).toBe('en');
});
