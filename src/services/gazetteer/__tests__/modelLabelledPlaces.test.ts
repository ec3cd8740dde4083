import { parseMarketRows } from '../../../../tools/gazetteer/sources/modelLabelledPlaces';

function parseRows(...rows) {
  const paris = {
    name: 'Paris',
    englishName: null,
    aliases: [],
    countryCode: 'FR',
    importance: 64,
  };
  return parseMarketRows(rows, [{ ...paris, lat: 48.853, lon: 2.349 }]);
}

const CITY_ROW = ['@', 'FR', 'Paris'];

test('marks a record of the project-written list as model-labelled', () => {
  expect(parseRows(CITY_ROW, ['L', '48.8584', '2.2945', 'Tour Eiffel'])).toMatchObject([
    { name: 'Tour Eiffel', category: 'landmark', source: 'model-labelled' },
  ]);
});

test('rejects a record that is far from its stated city', () => {
  expect(() => parseRows(CITY_ROW, ['L', '48.8584', '-2.2945', 'Tour Eiffel'])).toThrow(
    /"Tour Eiffel" is \d+ km from Paris/,
  );
});

test('rejects a city that GeoNames does not list', () => {
  expect(() => parseRows(['@', 'FR', 'Parys'])).toThrow('GeoNames has no town "Parys" in FR.');
});

test('rejects a row without coordinates', () => {
  expect(() => parseRows(CITY_ROW, ['L', 'Tour Eiffel'])).toThrow('Malformed row');
});
