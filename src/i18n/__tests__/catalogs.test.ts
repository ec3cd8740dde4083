import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGE_CODES } from '../../domain/language';
import { loadCatalog } from '../catalogs';

const SOURCE_DIRECTORY = join(require.resolve('../catalogs'), '../..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const TRANSLATED_LANGUAGES = LANGUAGE_CODES.filter((language) => language !== 'en');

function flattenMessages(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function loadPermissionPrompts(language: string) {
  return JSON.parse(
    readFileSync(join(SOURCE_DIRECTORY, `i18n/locales/native/${language}.json`), 'utf8'),
  );
}

function listPluralCategories(language: string) {
  const rules = new Intl.PluralRules(language);
  return [...new Set(Array.from({ length: 1001 }, (_, count) => rules.select(count)))];
}

const listPlaceholders = (message = '') => (message.match(/{{.*?}}/g) ?? []).sort();
const countWords = (message: string) =>
  message.replace(/{{.*?}}/g, '').match(/\p{L}+/gu)?.length ?? 0;

describe.each([
  ['catalogue', loadCatalog],
  ['permission prompts', loadPermissionPrompts],
])('%s', (_, loadMessages) => {
  const english = new Map(flattenMessages(loadMessages('en')));

  describe.each(LANGUAGE_CODES)('%s', (language) => {
    const messages = flattenMessages(loadMessages(language));

    test('has the English keys, with the plural categories of the language', () => {
      const categories = listPluralCategories(language);
      const expectedKeys = [...english.keys()].flatMap((key) =>
        PLURAL_SUFFIX.test(key)
          ? categories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
          : key,
      );

      expect(messages.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
    });

    test('has the English placeholders', () => {
      const actual = messages.map(([key, message]) => [key, listPlaceholders(message)]);
      const expected = messages.map(([key]) => [
        key,
        listPlaceholders(english.get(key.replace(PLURAL_SUFFIX, '_other'))),
      ]);

      expect(actual).toEqual(expected);
    });

    test('has no empty message', () => {
      expect(messages.filter(([, message]) => !message.trim())).toEqual([]);
    });
  });

  // A single word, such as "Layout" or "km", can be the same in two languages.
  test.each(TRANSLATED_LANGUAGES)('%s leaves no phrase in English', (language) => {
    const untranslated = flattenMessages(loadMessages(language)).filter(
      ([key, message]) => message === english.get(key) && countWords(message) > 1,
    );

    expect(untranslated).toEqual([]);
  });
});

test('the source uses every English key', () => {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('__tests__'))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
  // In t(`colors.${name}`), the expression stands for one key segment.
  const templatePatterns = [...source.matchAll(/\bt\(\s*`(\w+\.[^`]+)`/g)].map(([, key = '']) =>
    RegExp(`^${key.replace(/\$\{.*?\}/g, '\\w+').replaceAll('.', '\\.')}$`),
  );

  const unusedKeys = flattenMessages(loadCatalog('en'))
    .map(([key]) => key.replace(PLURAL_SUFFIX, ''))
    .filter((key) => !source.includes(`'${key}'`))
    .filter((key) => !templatePatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
