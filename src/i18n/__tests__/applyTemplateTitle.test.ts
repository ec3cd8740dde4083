import './hermesIntl';

import { buildCard, buildPlace } from '../../../test/support/cardFactory';
import type { Card } from '../../domain/card';
import { LANGUAGE_CODES } from '../../domain/language';
import { TEMPLATES } from '../../domain/templates';
import { TEXT_LIMITS } from '../../domain/text';
import { applyTemplateTitle } from '../applyTemplateTitle';

function createTitle(placeName: string | null, overrides: Partial<Card> = {}) {
  const place = placeName === null ? null : buildPlace({ name: placeName });
  return applyTemplateTitle(buildCard({ templateId: 'landmark', place, ...overrides }), 'en').title;
}

describe.each(LANGUAGE_CODES)('in %s', (languageCode) => {
  const createTitles = (placeName: string | null) =>
    TEMPLATES.map(({ id }) => createTitle(placeName, { templateId: id, languageCode }));

  test('no title has a raw placeholder or key', () => {
    const titles = [...createTitles(null), ...createTitles('Kamata')];

    expect(titles.filter((title) => /^$|[{}]|templates\./.test(title))).toEqual([]);
  });

  test('every title pattern includes the place name', () => {
    expect(createTitles('Kamata').filter((title) => !title.includes('Kamata'))).toEqual([]);
  });
});

test('follows a change of place', () => {
  expect(createTitle('Ueno', { title: createTitle('Kamata') })).toBe("Let's meet at Ueno");
});

test.each([null, ''])('uses the title without a place when the place name is %p', (placeName) => {
  expect(createTitle(placeName, { title: createTitle('Kamata') })).toBe("Let's meet here");
});

test('keeps an edited title', () => {
  expect(createTitle('Ueno', { title: 'Lunch', isTitleEdited: true })).toBe('Lunch');
});

test('keeps the title of a card without a template', () => {
  expect(createTitle('Ueno', { title: 'Lunch', templateId: null })).toBe('Lunch');
});

test('uses the card language', () => {
  expect(createTitle('蒲田駅', { languageCode: 'ja' })).toBe('蒲田駅で待ち合わせ');
});

test('uses the place name alone when the pattern would exceed the title limit', () => {
  const placeName = 'x'.repeat(TEXT_LIMITS.placeName);

  expect(createTitle(placeName)).toBe(placeName);
});

test('measures the title limit in code points', () => {
  const placeName = '𠮷'.repeat(TEXT_LIMITS.title - "Let's meet at ".length);

  expect(createTitle(placeName)).toBe(`Let's meet at ${placeName}`);
});

test.each(['{{count}}', '{{place}}', '$t(x)', '$t(common.back)', '100%', 'A & B <C>', '$& $$'])(
  'keeps the place name %s as typed',
  (placeName) => {
    expect(createTitle(placeName)).toBe(`Let's meet at ${placeName}`);
  },
);
