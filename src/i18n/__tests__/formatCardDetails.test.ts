import './hermesIntl';

import { buildCard, buildLayer, buildPlace } from '../../../test/support/cardFactory';
import type { Card } from '../../domain/card';
import { createCardLabels } from '../createCardLabels';
import { formatCardDetails } from '../formatCardDetails';
import { buildDeviceLocale } from './deviceLocale';

function formatDetails(overrides: Partial<Card>) {
  const card = buildCard(overrides);
  const labels = createCardLabels(card, 'en', buildDeviceLocale({ uses24HourClock: true }));
  return formatCardDetails(card, labels);
}

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 10) }));
afterAll(() => jest.useRealTimers());

test('lists the text fields, then the place and its link', () => {
  const place = buildPlace();

  const details = formatDetails({
    title: 'West Exit',
    dateTime: '2027-01-16T18:30',
    dateMode: 'both',
    landmark: 'Under the clock',
    note: 'Red coat',
    place,
  });

  expect(details.split('\n')).toEqual([
    'West Exit',
    'Sat, Jan 16 · 18:30',
    'Under the clock',
    'Red coat',
    '',
    'Central Station',
    '1 Station Rd',
    '35.681236, 139.767125',
    place.mapsLink,
  ]);
});

test('numbers the steps of a route as the image does, omitting an empty step', () => {
  const details = formatDetails({
    kind: 'route',
    layers: [
      buildLayer({ direction: 'left', instruction: 'After the gates' }),
      buildLayer(),
      buildLayer({ instruction: 'Cross the road' }),
      buildLayer({ direction: 'arrive' }),
    ],
  });

  expect(details).toBe('1. Left — After the gates\n3. Cross the road\n4. Arrive');
});

test('leaves no blank line for an empty field', () => {
  expect(formatDetails({ title: 'West Exit', landmark: ' ', note: 'Red coat' })).toBe(
    'West Exit\nRed coat',
  );
});

test('gives only the coordinates and link of an unnamed place', () => {
  const place = buildPlace({ name: '', address: '' });

  expect(formatDetails({ place })).toBe(`35.681236, 139.767125\n${place.mapsLink}`);
});

test('is empty for an empty card', () => {
  expect(formatDetails({})).toBe('');
});
