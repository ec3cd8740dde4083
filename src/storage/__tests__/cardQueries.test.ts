import { buildCard, buildPlace } from '../../../test/support/cardFactory';
import { openNodeDatabase } from '../../../test/support/nodeDatabase';
import type { Card } from '../../domain/card';
import type { SqlDatabase } from '../../services/sqlDatabase';
import { CARD_PAGE_SIZE, selectCardSummaries, selectRecentPlaces } from '../cardQueries';
import { replaceCardRows } from '../cardRows';
import { prepareDatabase } from '../database';

const getTime = (minute: number) => new Date(Date.UTC(2027, 0, 10, 9, minute)).toISOString();

async function storeCards(cards: Card[]) {
  const sql = openNodeDatabase();
  const database = await prepareDatabase(sql);
  await database.write(async () => {
    for (const card of cards) await replaceCardRows(sql, { card, thumbnailUri: '' });
  });
  return sql;
}

async function selectPages(sql: SqlDatabase, { query = '', isFavoritesOnly = false } = {}) {
  const pages = [];
  let lastSummary = null;
  do {
    pages.push(await selectCardSummaries(sql, { query, isFavoritesOnly }, lastSummary));
    lastSummary = pages.at(-1)[CARD_PAGE_SIZE - 1];
  } while (lastSummary);
  return pages;
}

const getTitles = (pages) => pages.flat().map(({ title }) => title);

describe('paging', () => {
  // Seven cards share each time, so equal times span the page boundaries.
  const cards = Array.from({ length: 70 }, (_, index) =>
    buildCard({
      id: String(index).padStart(2, '0'),
      title: `Card ${index}`,
      updatedAt: getTime(Math.floor(index / 7)),
      isFavorite: index % 2 === 0,
    }),
  );

  test('lists every card once, newest first', async () => {
    const pages = await selectPages(await storeCards(cards));

    expect(pages.map(({ length }) => length)).toEqual([30, 30, 10]);
    expect(getTitles(pages)).toEqual(getTitles([cards]).reverse());
  });

  test('lists only starred cards for Favorites', async () => {
    const pages = await selectPages(await storeCards(cards), { isFavoritesOnly: true });

    expect(getTitles(pages)).toEqual(getTitles([cards.filter((c) => c.isFavorite)]).reverse());
  });

  test('continues past cards with an invalid updatedAt', async () => {
    const sql = await storeCards(cards);
    await sql.execAsync(`UPDATE cards SET updatedAt = 'invalid' WHERE id < '40'`);

    const pages = await selectPages(sql);

    expect(new Set(getTitles(pages)).size).toBe(70);
    expect(pages[0][0].updatedAt).toBeNull();
  });
});

describe('search', () => {
  const TITLES = [
    'Café Zürich',
    '東京駅 東口',
    '서울역',
    '100% here',
    'a_b',
    `x'; --`,
    'ＡＢＣ 📍',
  ];

  test.each([
    ['CAFE zurich', ['Café Zürich']],
    ['zür  caf', ['Café Zürich']],
    ['東京', ['東京駅 東口']],
    ['서울', ['서울역']],
    ['abc', ['ＡＢＣ 📍']],
    ['📍', ['ＡＢＣ 📍']],
    ['%', ['100% here']],
    ['_', ['a_b']],
    [`'; --`, [`x'; --`]],
    [`' OR 1=1; --`, []],
    ['cafe 東京', []],
    ['\0', []],
    ['\uD83D', []],
  ])('%j finds %j', async (query, expectedTitles) => {
    const sql = await storeCards(TITLES.map((title) => buildCard({ title })));

    expect(getTitles(await selectPages(sql, { query }))).toEqual(expectedTitles);
  });

  test.each(['clock', 'central', 'rd'])('%j finds the landmark or the place', async (query) => {
    const card = buildCard({ title: 'Lunch', landmark: 'Big clock', place: buildPlace() });
    const sql = await storeCards([card, buildCard({ title: 'Dinner' })]);

    expect(getTitles(await selectPages(sql, { query }))).toEqual(['Lunch']);
  });

  test('accepts more words than SQLite accepts conditions', async () => {
    const sql = await storeCards([buildCard({ title: 'Gate' })]);

    const pages = await selectPages(sql, { query: 'gate '.repeat(5000) });

    expect(getTitles(pages)).toEqual(['Gate']);
  });
});

test('recent places are the five latest distinct ones', async () => {
  const cards = [...'ABCDEFF'].map((name, index) =>
    buildCard({ place: buildPlace({ name }), updatedAt: getTime(index) }),
  );

  const places = await selectRecentPlaces(await storeCards([...cards, buildCard()]));

  expect(places.map(({ name }) => name)).toEqual([...'FEDCB']);
});
