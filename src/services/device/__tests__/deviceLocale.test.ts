import { getLocales } from 'expo-localization';

import { getDeviceLocale } from '../deviceLocale';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ uses24hourClock: null }],
}));

test("separates a language's region from the device's region", () => {
  const device = { regionCode: 'JP', measurementSystem: 'metric' };
  getLocales.mockReturnValue([
    { ...device, languageCode: 'zh', languageScriptCode: null, languageRegionCode: 'TW' },
    { ...device, languageCode: 'zh', languageScriptCode: 'Hans', languageRegionCode: null },
  ]);
  expect(getDeviceLocale()).toEqual({
    preferredLanguages: [
      { languageCode: 'zh', scriptCode: null, regionCode: 'TW' },
      { languageCode: 'zh', scriptCode: 'Hans', regionCode: null },
    ],
    regionCode: 'JP',
    uses24HourClock: null,
    usesMiles: false,
  });
});

test.each([
  ['us', true],
  ['uk', true],
  [null, false],
])('maps the measurement system %s to usesMiles %s', (measurementSystem, expectedUsesMiles) => {
  getLocales.mockReturnValue([{ measurementSystem }]);
  expect(getDeviceLocale().usesMiles).toBe(expectedUsesMiles);
});
