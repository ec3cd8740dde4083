import type { DeviceLocale } from '../../domain/language';

export function buildDeviceLocale(overrides: Partial<DeviceLocale> = {}): DeviceLocale {
  return {
    preferredLanguages: [],
    regionCode: 'US',
    uses24HourClock: false,
    usesMiles: false,
    ...overrides,
  };
}

/** CLDR versions differ in which space character they put into dates and times. */
export function normalizeSpaces(text: string | null): string | undefined {
  return text?.replace(/\s/g, ' ');
}
