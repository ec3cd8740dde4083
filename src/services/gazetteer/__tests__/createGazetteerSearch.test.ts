import * as fc from 'fast-check';
import { getDistance } from 'geolib';

import { openGazetteerAsset } from '../../../../tools/gazetteer/gazetteerAsset';
import { areCoordinatesValid } from '../../../domain/coordinates';
import { countCodePoints, TEXT_LIMITS } from '../../../domain/text';
import { createGazetteerSearch } from '../createGazetteerSearch';

const TOKYO = { lat: 35.68, lon: 139.77 };
const MUNICH = { lat: 48.14, lon: 11.57 };
const CHICAGO = { lat: 41.88, lon: -87.63 };

let database;
let placeSearch;

beforeAll(async () => {
  database = await openGazetteerAsset();
  placeSearch = createGazetteerSearch(async () => database);
});

afterAll(() => database.close());

async function findFirst(query, near = null) {
  return (await placeSearch.search(query, near))[0];
}

describe('opening', () => {
  test('opens the database on the first search, once', async () => {
    const openDatabase = jest.fn(async () => database);
    const { search } = createGazetteerSearch(openDatabase);
    expect(openDatabase).not.toHaveBeenCalled();
    await Promise.all([search('paris', null), search('rome', null)]);
    expect(openDatabase).toHaveBeenCalledTimes(1);
  });

  test('opens the database again after a failure', async () => {
    const openDatabase = jest.fn(async () => database).mockRejectedValueOnce(new Error('No space'));
    const { search } = createGazetteerSearch(openDatabase);
    await expect(search('paris', null)).rejects.toThrow('No space');
    expect(await search('paris', null)).not.toEqual([]);
  });
});

describe('matching', () => {
  test.each([
    ['a prefix', 'trafal', 'Trafalgar Square'],
    ['two CJK characters', '渋谷', '渋谷駅'],
    ['kana', 'いけぶくろ', '池袋駅'],
    ['another Han variant', '臺北車站', '台北車站'],
    ['a name without spaces', 'kingscross', 'King’s Cross Station'],
    ['umlauts spelled out', 'muenchen hbf', 'München Hauptbahnhof'],
    ['a partly typed generic word', 'münchen hauptb', 'München Hauptbahnhof'],
    ['another word order', 'Hbf Kassel', 'Kassel Hbf'],
    ['an abbreviation', '고터', '고속터미널역'],
    ['an airport code', 'LHR', 'Heathrow Airport'],
    ['a name with its town', 'union station denver', 'Denver Union Station'],
    ['a town directly before a name', '上海人民广场', '人民广场'],
    ['a station with an exit', '강남역 11번 출구', '강남역'],
    ['a place inside a longer text', 'Starbucks Times Square', 'Times Square'],
  ])('finds %s', async (_, query, expectedName) => {
    expect(await findFirst(query)).toMatchObject({ name: expectedName });
  });

  test('finds names that begin with one CJK character', async () => {
    expect((await findFirst('渋')).name).toMatch(/^渋/);
  });

  test.each(['', '   ', '?!', 'my house', "Joe's Pizza", 'Oxford Bakery', '12 Main St'])(
    'has no results for "%s"',
    async (query) => {
      expect(await placeSearch.search(query, null)).toEqual([]);
    },
  );

  test('omits a partial match on another continent', async () => {
    expect(await placeSearch.search('Trafalgar Square Bakery', TOKYO)).toEqual([]);
  });

  test('omits partial matches when a record matches the whole query', async () => {
    const results = await placeSearch.search('Köln Hbf', null);
    expect(results.map(({ name }) => name)).toEqual(['Köln Hauptbahnhof']);
  });
});

describe('ranking', () => {
  test('uses the generic word to choose between a town and a station', async () => {
    expect(await findFirst('Lyon')).toMatchObject({ category: 'town' });
    expect(await findFirst('Gare de Lyon')).toMatchObject({ name: 'Gare de Lyon' });
  });

  test('prefers the more important of equal names', async () => {
    expect((await findFirst('Paris')).address).toContain('France');
  });

  test('prefers the nearer of equal names', async () => {
    expect(await findFirst('union station', CHICAGO)).toMatchObject({
      name: 'Chicago Union Station',
    });
    expect(await findFirst('Hauptbahnhof', MUNICH)).toMatchObject({ name: 'München Hauptbahnhof' });
  });

  test('lists the nearest records for a generic word alone', async () => {
    const results = await placeSearch.search('駅', TOKYO);
    const distances = results.map((result) => getDistance(TOKYO, result));
    expect(results[0].name).toBe('東京駅');
    expect(distances).toEqual([...distances].sort((first, second) => first - second));
  });
});

describe('street addresses', () => {
  test.each([
    ['12 Main St, Springfield', 'Springfield'],
    ['12 Washington St, Springfield, MA', 'Springfield'],
    ['Via Roma 10, Torino', 'Torino'],
    ['Hauptstraße 5, 69117 Heidelberg', 'Heidelberg'],
    ['東京都渋谷区道玄坂1-2-3', '東京都'],
  ])('%s finds the town and keeps the typed address', async (query, expectedName) => {
    expect(await findFirst(query)).toMatchObject({
      name: expectedName,
      address: query,
      category: 'town',
      isApproximate: true,
    });
  });

  test('does not find a nearby town inside the name of another', async () => {
    const kyoto = { lat: 35.01, lon: 135.77 };
    const results = await placeSearch.search('東京都渋谷区道玄坂1-2-3', kyoto);
    expect(results.map(({ name }) => name)).not.toContain('京都市');
  });

  test('prefers the typed region to the origin', async () => {
    const town = await findFirst('12 Main St, Springfield, IL', { lat: 42.1, lon: -72.59 });
    expect(getDistance(town, { lat: 39.8, lon: -89.64 })).toBeLessThan(5000);
  });
});

describe('results', () => {
  test('for a street address name the area of each equally named town', async () => {
    const [first, second] = await placeSearch.search('12 Main St, Springfield', null);
    expect(first.area).not.toBe(second.area);
  });

  test('are in the script of the query', async () => {
    expect(await findFirst('부산역')).toMatchObject({
      name: '부산역',
      alternateName: 'Busan Station',
      address: '대한민국 부산',
    });
    expect(await findFirst('busan station')).toMatchObject({
      name: 'Busan Station',
      alternateName: '부산역',
      address: 'Busan, South Korea',
    });
  });

  test('are in the language of the matched name', async () => {
    expect(await findFirst('colosseo')).toMatchObject({ address: 'Roma, Lazio, Italia' });
    expect(await findFirst('colosseum')).toMatchObject({ address: 'Rome, Lazio, Italy' });
  });

  test('are approximate for model-labelled records and exact for source stations', async () => {
    expect(await findFirst('Big Ben')).toMatchObject({ isApproximate: true });
    expect(await findFirst('Bahnhof Göttingen')).toMatchObject({ isApproximate: false });
  });

  test('have names that fit on a card', async () => {
    const sql = 'SELECT name FROM place WHERE length(name) > ?1 OR length(english_name) > ?1';
    expect(await database.getAllAsync(sql, [TEXT_LIMITS.placeName])).toEqual([]);
  });
});

describe('arbitrary text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.constantFrom(
      '駅',
      '역',
      '東京',
      'st ',
      '12 ',
      'paris ',
      "'",
      '%',
      '\0',
      '\ud83d',
      'ﷺ',
      ', ',
    ),
  );
  const shortText = fc.array(fragment, { maxLength: 20 }).map((parts) => parts.join(''));
  const longText = fc
    .tuple(shortText, fc.constantFrom(60, 200, 100_000))
    .map(([text, length]) => ''.padEnd(length, text));

  test('gives well-formed results from a bounded amount of SQL', async () => {
    const getAllAsync = jest.fn(database.getAllAsync);
    const { search } = createGazetteerSearch(async () => ({ ...database, getAllAsync }));
    const property = fc.asyncProperty(
      fc.oneof(shortText, longText),
      fc.option(fc.constant(TOKYO)),
      async (text, near) => {
        getAllAsync.mockClear();
        for (const result of await search(text, near)) {
          expect(areCoordinatesValid(result)).toBe(true);
          expect(countCodePoints(result.address)).toBeLessThanOrEqual(TEXT_LIMITS.placeAddress);
        }
        expect(getAllAsync.mock.calls.length).toBeLessThanOrEqual(3);
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 400 });
  });
});
