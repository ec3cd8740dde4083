import type { DeviceLocale, LanguageCode } from '../domain/language';
import {
  addDays,
  getDatePart,
  getTimePart,
  parseAsUtc,
  toLocalDateTime,
} from '../domain/localDateTime';
import { getTranslator } from './translator';

export interface FormatLocale {
  language: LanguageCode;
  /** A BCP 47 tag of `language` with the device's region. */
  tag: string;
  uses24HourClock: boolean;
  usesMiles: boolean;
}

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

export function createFormatLocale(language: LanguageCode, device: DeviceLocale): FormatLocale {
  const tag = device.regionCode
    ? `${language.replace(/-[A-Z]{2}$/, '')}-${device.regionCode}`
    : language;
  const uses24HourClock =
    device.uses24HourClock ??
    !new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions().hour12;
  return { language, tag, uses24HourClock, usesMiles: device.usesMiles };
}

function formatFields(dateTime: string, locale: FormatLocale, fields: Intl.DateTimeFormatOptions) {
  return new Intl.DateTimeFormat(locale.tag, { ...fields, timeZone: 'UTC' }).format(
    parseAsUtc(dateTime),
  );
}

/** Includes the year only when it is not the current one. */
function getDayFields(dateTime: string): Intl.DateTimeFormatOptions {
  const isCurrentYear = dateTime.startsWith(String(new Date().getFullYear()));
  return { month: 'short', day: 'numeric', ...(isCurrentYear ? {} : { year: 'numeric' }) };
}

/** For example "Sat, Jan 16". */
export function formatDate(dateTime: string, locale: FormatLocale): string {
  return formatFields(dateTime, locale, { weekday: 'short', ...getDayFields(dateTime) });
}

/** Avoids `Intl`, because some CLDR versions (48.0, 48.1) give "AM" and "PM" for Korean. */
function formatKoreanTime(dateTime: string): string {
  const [hour, minute] = getTimePart(dateTime).split(':');
  return `${Number(hour) < 12 ? '오전' : '오후'} ${Number(hour) % 12 || 12}:${minute}`;
}

export function formatTime(dateTime: string, locale: FormatLocale): string {
  // `hour12: false` prints midnight as 24:15 in some locales.
  if (locale.uses24HourClock) return getTimePart(dateTime);
  if (locale.language === 'ko') return formatKoreanTime(dateTime);
  const time = formatFields(dateTime, locale, { hour: 'numeric', minute: '2-digit', hour12: true });
  // `hour12: true` counts from 0 in 24-hour locales, which only Japanese readers expect.
  if (locale.language === 'ja') return time;
  return time.replace(/\d+/, (hour) => (Number(hour) === 0 ? '12' : hour));
}

/** For example "Today, 9:38 AM", "Yesterday" or "Jan 6". */
export function formatEditDate(timestamp: string, locale: FormatLocale): string {
  const t = getTranslator(locale.language);
  const edited = toLocalDateTime(new Date(timestamp));
  const today = getDatePart(toLocalDateTime(new Date()));
  if (getDatePart(edited) === today) {
    return t('cardList.todayAt', { time: formatTime(edited, locale) });
  }
  if (getDatePart(addDays(edited, 1)) === today) return t('cardList.yesterday');
  return formatFields(edited, locale, getDayFields(edited));
}

export function formatDistance(meters: number, locale: FormatLocale): string {
  const t = getTranslator(locale.language);
  const formatValue = (value: number) => ({
    value: value.toLocaleString(locale.tag, { maximumFractionDigits: value < 10 ? 1 : 0 }),
  });
  if (locale.usesMiles) {
    const feet = Math.round(meters / METERS_PER_FOOT);
    return feet < 1000
      ? t('units.feet', formatValue(feet))
      : t('units.miles', formatValue(meters / METERS_PER_MILE));
  }
  return Math.round(meters) < 1000
    ? t('units.meters', formatValue(Math.round(meters)))
    : t('units.kilometers', formatValue(meters / 1000));
}
