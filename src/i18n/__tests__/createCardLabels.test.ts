import './hermesIntl';

import { buildCard } from '../../../test/support/cardFactory';
import type { Card } from '../../domain/card';
import { LANGUAGE_CODES, type DeviceLocale } from '../../domain/language';
import { createCardLabels } from '../createCardLabels';
import { buildDeviceLocale, normalizeSpaces } from './deviceLocale';

function createLabels(card: Partial<Card>, deviceLocale: Partial<DeviceLocale> = {}) {
  return createCardLabels(
    buildCard({ dateTime: '2027-08-27T00:15', dateMode: 'both', ...card }),
    'de',
    buildDeviceLocale(deviceLocale),
  );
}

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 10) }));
afterAll(() => jest.useRealTimers());

test('defaults to the interface language', () => {
  expect(createLabels({})).toMatchObject({ language: 'de', directions: { left: 'Links' } });
});

test('the card language overrides the interface language', () => {
  expect(createLabels({ languageCode: 'ja' })).toMatchObject({
    language: 'ja',
    date: '8月27日(金)',
    directions: { straight: '直進' },
    scanHint: 'スキャンして地図を開く',
  });
});

test.each([
  ['US', /Aug 27/],
  ['GB', /27 Aug/],
])('the card language keeps the date order of device region %s', (regionCode, expected) => {
  expect(createLabels({ languageCode: 'en' }, { regionCode }).date).toMatch(expected);
});

test.each([
  [true, '00:15'],
  [false, '12:15 AM'],
])(
  'the card language keeps the device clock (uses24HourClock: %s)',
  (uses24HourClock, expected) => {
    const { time } = createLabels({ languageCode: 'en' }, { uses24HourClock });

    expect(normalizeSpaces(time)).toBe(expected);
  },
);

describe.each(LANGUAGE_CODES)('27 August 00:15 in %s', (languageCode) => {
  test('keeps its day and time on a 24-hour clock', () => {
    expect(createLabels({ languageCode }, { uses24HourClock: true })).toMatchObject({
      date: expect.stringContaining('27'),
      time: '00:15',
    });
  });

  test('keeps its day and time on a 12-hour clock', () => {
    expect(createLabels({ languageCode }, { uses24HourClock: false })).toMatchObject({
      date: expect.stringContaining('27'),
      time: expect.stringMatching(/^(12:15\sa\.?\s?m\.?|午前0:15|(上午|凌晨|오전 )12:15)$/i),
    });
  });
});

test.each([
  ['none', null, null],
  ['date', expect.any(String), null],
  ['time', null, expect.any(String)],
] as const)('dateMode %s omits the other parts', (dateMode, date, time) => {
  expect(createLabels({ dateMode })).toMatchObject({ date, time });
});

test('has no date or time while dateTime is null', () => {
  expect(createLabels({ dateTime: null })).toMatchObject({ date: null, time: null });
});
