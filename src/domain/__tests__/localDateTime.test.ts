import {
  addDays,
  getNextFullHour,
  isDatePast,
  parseAsLocal,
  toLocalDateTime,
} from '../localDateTime';

const NOW = new Date(2027, 0, 10, 18, 30);

test('a picked date is stored as the wall clock shows it', () => {
  expect(toLocalDateTime(new Date(2027, 7, 27, 0, 15))).toBe('2027-08-27T00:15');
});

test('a stored value reaches the picker as the same wall-clock time', () => {
  expect(parseAsLocal('2027-08-27T00:15')).toEqual(new Date(2027, 7, 27, 0, 15));
});

test('addDays crosses the end of a year', () => {
  expect(addDays('2027-12-31T09:00', 1)).toBe('2028-01-01T09:00');
});

test('the next full hour after 23:30 is on the next day', () => {
  expect(getNextFullHour(new Date(2027, 0, 10, 23, 30))).toBe('2027-01-11T00:00');
});

test.each([
  ['both', '2027-01-10T18:29', true],
  ['both', '2027-01-10T18:30', false],
  ['date', '2027-01-10T09:00', false],
  ['date', '2027-01-09T23:00', true],
  ['time', '2027-01-09T09:00', false],
  ['both', null, false],
])('isDatePast in mode %s for %s is %s', (dateMode, dateTime, expected) => {
  expect(isDatePast({ dateMode, dateTime }, NOW)).toBe(expected);
});
