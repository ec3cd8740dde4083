import type { Card } from './card';

// A local date-time is `YYYY-MM-DDTHH:mm` without an offset, so it reads the same in every time zone.

const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns the wall-clock reading of `date` in the device's time zone. */
export function toLocalDateTime(date: Date): string {
  const offset = date.getTimezoneOffset() * MILLISECONDS_PER_MINUTE;
  return new Date(date.getTime() - offset).toISOString().slice(0, 16);
}

export function getDatePart(dateTime: string): string {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: string): string {
  return dateTime.slice(11, 16);
}

export function combineDateAndTime(dateSource: string, timeSource: string): string {
  return `${getDatePart(dateSource)}T${getTimePart(timeSource)}`;
}

/** Returns the instant at which a UTC clock reads `dateTime`. UTC has no daylight-saving gaps. */
export function parseAsUtc(dateTime: string): Date {
  return new Date(`${combineDateAndTime(dateTime, dateTime)}:00Z`);
}

/** Returns the instant at which the device's clock reads `dateTime`. */
export function parseAsLocal(dateTime: string): Date {
  return new Date(`${combineDateAndTime(dateTime, dateTime)}:00`);
}

export function addDays(dateTime: string, dayCount: number): string {
  const date = parseAsUtc(dateTime);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 16);
}

export function getNextFullHour(now: Date): string {
  const date = new Date(now);
  date.setHours(now.getHours() + 1, 0);
  return toLocalDateTime(date);
}

type CardDate = Pick<Card, 'dateTime' | 'dateMode'>;

/** A template can suggest a `dateMode` before the user has chosen a `dateTime`. */
export function hasDateTime({ dateTime, dateMode }: CardDate): boolean {
  return dateTime !== null && dateMode !== 'none';
}

/** A time without a date recurs, so it is never past. */
export function isDatePast({ dateTime, dateMode }: CardDate, now: Date): boolean {
  if (dateTime === null) return false;
  const current = toLocalDateTime(now);
  if (dateMode === 'date') return getDatePart(dateTime) < getDatePart(current);
  return dateMode === 'both' && dateTime < current;
}
