import { normalizeCoordinates } from '../coordinates';
import { buildMapsLink, buildPrintedMapsLink } from '../mapsLink';

const COORDINATES = { lat: 35.681236, lon: 139.767125 };
const getLabel = (link: string) => new URL(link).searchParams.get('q');

test('the link holds the coordinates and the name', () => {
  expect(buildMapsLink(COORDINATES, 'Gate B')).toBe(
    'https://maps.apple.com/?ll=35.681236,139.767125&q=Gate%20B',
  );
});

test.each(['{{count}}', '$t(x)', "'; --", '&q=', '100%', '#1 + 2'])(
  'the name %s stays text',
  (name) => {
    expect(getLabel(buildMapsLink(COORDINATES, name))).toBe(name);
  },
);

test('a long name is cut between characters at 180 encoded bytes', () => {
  expect(getLabel(buildMapsLink(COORDINATES, '駅'.repeat(60)))).toBe('駅'.repeat(20));
});

test('a lone surrogate is dropped', () => {
  expect(getLabel(buildMapsLink(COORDINATES, 'a\uD83Db'))).toBe('ab');
});

test('without a name, the coordinates label the pin', () => {
  expect(getLabel(buildMapsLink(COORDINATES, ' '))).toBe('35.681236,139.767125');
});

test('the smallest coordinate is written without an exponent', () => {
  const link = buildMapsLink(normalizeCoordinates({ lat: 0.0000012, lon: -0.0000001 }), 'x');
  expect(link).toContain('ll=0.000001,0&');
});

test('the printed link is short', () => {
  expect(buildPrintedMapsLink(COORDINATES)).toBe('maps.apple.com/?ll=35.681236,139.767125&q=Pin');
});
