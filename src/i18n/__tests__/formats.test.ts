import './hermesIntl';

import type { DeviceLocale, LanguageCode } from '../../domain/language';
import {
  createFormatLocale,
  formatDate,
  formatDistance,
  formatEditDate,
  formatTime,
} from '../formats';
import { buildDeviceLocale, normalizeSpaces } from './deviceLocale';

const buildLocale = (language: LanguageCode, overrides: Partial<DeviceLocale> = {}) =>
  createFormatLocale(language, buildDeviceLocale(overrides));

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));
afterAll(() => jest.useRealTimers());

describe('createFormatLocale', () => {
  test.each([
    ['zh-Hant', 'HK', 'zh-Hant-HK'],
    ['pt-BR', 'PT', 'pt-PT'],
    ['pt-BR', null, 'pt-BR'],
  ] as const)('combines %s and region %s into %s', (language, regionCode, expected) => {
    expect(buildLocale(language, { regionCode }).tag).toBe(expected);
  });

  test.each([
    ['en', 'US', false],
    ['de', 'DE', true],
  ] as const)(
    'uses the clock of %s-%s when the device reports none',
    (language, regionCode, expected) => {
      const locale = buildLocale(language, { regionCode, uses24HourClock: null });

      expect(locale.uses24HourClock).toBe(expected);
    },
  );
});

describe('formatDate', () => {
  test.each([
    ['en', 'US', 'Sat, Jan 16'],
    ['de', 'DE', 'Sa., 16. Jan.'],
    ['ja', 'JP', '1月16日(土)'],
    ['ko', 'KR', '1월 16일 (토)'],
  ] as const)('formats a date in %s-%s', (language, regionCode, expected) => {
    const date = formatDate('2027-01-16T18:30', buildLocale(language, { regionCode }));

    expect(normalizeSpaces(date)).toBe(expected);
  });

  test('includes a year other than the current one', () => {
    expect(formatDate('2028-01-16T18:30', buildLocale('en'))).toBe('Sun, Jan 16, 2028');
  });
});

describe('formatTime', () => {
  test.each([
    ['en', 'US', '18:30', '6:30 PM'],
    ['en', 'US', '10:00', '10:00 AM'],
    ['en', 'GB', '12:00', '12:00 pm'],
    ['fr', 'CA', '00:15', '12 h 15 a.m.'],
    ['ja', 'JP', '00:15', '午前0:15'],
    ['zh-Hans', 'CN', '12:15', '下午12:15'],
    ['ko', 'KR', '18:30', '오후 6:30'],
    ['ko', 'US', '09:05', '오전 9:05'],
    ['ko', 'KR', '00:15', '오전 12:15'],
    ['ko', 'KR', '12:00', '오후 12:00'],
  ] as const)(
    'in %s-%s, a 12-hour clock shows %s as %s',
    (language, regionCode, time, expected) => {
      const locale = buildLocale(language, { regionCode });

      expect(normalizeSpaces(formatTime(`2027-01-16T${time}`, locale))).toBe(expected);
    },
  );
});

describe('formatEditDate', () => {
  test.each([
    [new Date(2027, 0, 10, 0, 5), 'Today, 12:05 AM'],
    [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 8, 23, 59), 'Jan 8'],
    [new Date(2026, 11, 31), 'Dec 31, 2026'],
  ])('formats %p as %s', (date, expected) => {
    expect(normalizeSpaces(formatEditDate(date.toISOString(), buildLocale('en')))).toBe(expected);
  });
});

describe('formatDistance', () => {
  test.each([
    [42.4, '42 m'],
    [999.6, '1 km'],
    [1540, '1.5 km'],
    [174_300, '174 km'],
  ])('formats %d meters as %s', (meters, expected) => {
    expect(formatDistance(meters, buildLocale('en'))).toBe(expected);
  });

  test.each([
    [30, '98 ft'],
    [2414, '1.5 mi'],
  ])('formats %d meters as %s on a device that uses miles', (meters, expected) => {
    expect(formatDistance(meters, buildLocale('en', { usesMiles: true }))).toBe(expected);
  });

  test.each([
    ['de', 'DE', '1,5 km'],
    ['zh-Hant', 'TW', '1.5 公里'],
  ] as const)('uses the decimal separator and unit of %s-%s', (language, regionCode, expected) => {
    expect(formatDistance(1540, buildLocale(language, { regionCode }))).toBe(expected);
  });
});
