import { buildPlace } from '../../../test/support/cardFactory';
import {
  addAnnotation,
  ALL_CARDS,
  createSmallPhoto,
  editFields,
  expectFilesToMatchRows,
  exportCard,
  importCard,
  listImagePaths,
  openStoredCard,
  setPlaceWithMap,
  startApp,
} from '../../../test/support/runtimeDriver';
import { UnreadableCardError } from '../cardRows';

/** Returns an app with a closed, starred and exported route that has a map image. */
async function startAppWithRoute() {
  const app = await startApp();
  const photos = await Promise.all(['#A00000', '#00A000'].map(createSmallPhoto));
  const { id } = await importCard(app, 'route', photos);
  editFields(app, { title: 'Gate B', layout: 'photoOnly' });
  addAnnotation(app);
  await setPlaceWithMap(app, await createSmallPhoto());
  await app.drafts.amendCard(id, (card) => ({ ...card, isFavorite: true, status: 'exported' }));
  await app.drafts.closeCard();
  return { app, card: await app.cards.loadCard(id) };
}

test('every stored path is relative to the document directory', async () => {
  const { app, card } = await startAppWithRoute();
  const [{ thumbnailUri }] = await app.cards.listCards(ALL_CARDS, null);

  const paths = [thumbnailUri, ...listImagePaths(card)];

  const relativePath = expect.stringMatching(`^cards/${card.id}/[\\w-]+\\.(jpg|png)$`);
  expect(paths).toEqual(Array(4).fill(relativePath));
});

test('deleting a card removes all of its rows and files', async () => {
  const { app, card } = await startAppWithRoute();
  await exportCard(app, card);

  await app.cards.deleteCard(card.id);

  for (const table of ['cards', 'photoLayers', 'annotations', 'places', 'pendingFileCleanups']) {
    expect(await app.phone.database.getAllAsync(`SELECT * FROM ${table}`, [])).toEqual([]);
  }
  expect(app.phone.fileContents.size).toBe(0);
});

describe('a duplicate', () => {
  test('is an unstarred draft with the same content', async () => {
    const { app, card } = await startAppWithRoute();
    const readImages = (source) => listImagePaths(source).map((p) => app.phone.fileContents.get(p));

    const copy = await app.cards.loadCard((await app.cards.duplicateCard(card)).id);

    expect(copy).toMatchObject({ title: 'Gate B', isFavorite: false, status: 'draft' });
    expect(copy.layers[0].annotations).toMatchObject([{ type: 'arrow' }]);
    expect(readImages(copy)).toEqual(readImages(card));
  });

  test.each([
    ['original', 0],
    ['duplicate', 1],
  ])('is independent: editing and deleting the %s leaves the other', async (_name, index) => {
    const { app, card } = await startAppWithRoute();
    const cards = [card, await app.cards.duplicateCard(card)];

    await openStoredCard(app, cards[index].id);
    addAnnotation(app);
    editFields(app, { place: buildPlace({ name: 'North Pier' }) });
    await app.drafts.closeCard();
    await app.drafts.deleteCard(cards[index].id);

    expect(await app.phone.readStoredCards()).toEqual([cards[1 - index]]);
    await expectFilesToMatchRows(app.phone);
  });

  test('of a card with a missing photo fails and leaves no file', async () => {
    const { app, card } = await startAppWithRoute();
    app.phone.fileContents.delete(card.layers[1].sourceUri);
    const paths = [...app.phone.fileContents.keys()];

    await expect(app.cards.duplicateCard(card)).rejects.toThrow('No file exists');

    expect([...app.phone.fileContents.keys()]).toEqual(paths);
  });
});

describe('text', () => {
  test.each([
    ['東口 출구 👨‍👩‍👧 📍', '東口 출구 👨‍👩‍👧 📍'],
    ['📍'.repeat(60), '📍'.repeat(60)],
    [`{{count}} $t(x) '; -- %`, `{{count}} $t(x) '; -- %`],
    ['007', '007'],
    ['Gate\0B', 'Gate\uFFFDB'],
    ['Gate\uD83DB', 'Gate\uFFFDB'],
    ['Gate\uDCCD\uDCCD', 'Gate\uFFFD\uFFFD'],
  ])('%j reads back as %j', async (text, expectedText) => {
    const app = await startApp();
    const { id } = await importCard(app, 'meeting');

    editFields(app, { title: text, note: text, place: buildPlace({ name: text }) });
    addAnnotation(app, { type: 'text', text });
    await app.drafts.closeCard();

    expect(await app.cards.loadCard(id)).toMatchObject({
      title: expectedText,
      note: expectedText,
      place: { name: expectedText },
      layers: [{ annotations: [{ text: expectedText }] }],
    });
  });
});

describe('damage', () => {
  const DAMAGE_ROWS = `UPDATE annotations SET color = 'invalid'`;

  test('an invalid row makes the card unreadable', async () => {
    const { app, card } = await startAppWithRoute();
    await app.phone.database.execAsync(DAMAGE_ROWS);

    await expect(app.cards.loadCard(card.id)).rejects.toThrow(UnreadableCardError);
  });

  test('saving an open card replaces its invalid rows', async () => {
    const { app, card } = await startAppWithRoute();
    await app.phone.database.execAsync(DAMAGE_ROWS);

    await app.cards.saveCard(card);

    expect(await app.cards.loadCard(card.id)).toEqual(card);
  });

  test('a missing photo does not block saving', async () => {
    const { app, card } = await startAppWithRoute();
    app.phone.fileContents.delete(card.layers[0].sourceUri);

    await openStoredCard(app, card.id);
    addAnnotation(app);
    await app.drafts.closeCard();

    expect((await app.cards.loadCard(card.id)).layers[0].annotations).toHaveLength(2);
  });

  test('a place whose map image is missing loads without mapImageUri', async () => {
    const { app, card } = await startAppWithRoute();
    app.phone.fileContents.delete(card.place.mapImageUri);

    expect((await app.cards.loadCard(card.id)).place).toEqual({ ...card.place, mapImageUri: null });
  });
});
