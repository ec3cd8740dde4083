import type { Card } from '../../src/domain/card';
import { attachMapImage } from '../../src/domain/place';
import { buildPlace } from '../support/cardFactory';
import {
  addAnnotation,
  createSmallPhoto,
  editFields,
  expectFilesToMatchRows,
  importCard,
  importFiles,
  openStoredCard,
  startApp,
} from '../support/runtimeDriver';

const starCard = (card: Card) => ({ ...card, isFavorite: true });

async function startAppWithClosedCard(kind: Card['kind'] = 'meeting') {
  const app = await startApp();
  const card = await importCard(app, kind);
  await app.drafts.closeCard();
  return { app, card };
}

test('an edit made during a save is saved too', async () => {
  const app = await startApp();
  await importCard(app, 'meeting');
  const suspension = app.storage.suspendCall(/^COMMIT/);
  editFields(app, { title: 'Gate B' });
  const resumeSave = await suspension;

  editFields(app, { note: 'By the clock' });
  resumeSave();
  await app.drafts.flushCards();

  expect(await app.phone.readStoredCards()).toMatchObject([
    { title: 'Gate B', note: 'By the clock' },
  ]);
});

test('a star tapped while the card is opening survives the next edit', async () => {
  const { app, card } = await startAppWithClosedCard();

  await Promise.all([openStoredCard(app, card.id), app.drafts.amendCard(card.id, starCard)]);
  editFields(app, { title: 'Gate B' });
  await app.drafts.closeCard();

  expect(await app.phone.readStoredCards()).toMatchObject([{ title: 'Gate B', isFavorite: true }]);
});

test('a card opened while its star is being saved has the star', async () => {
  const { app, card } = await startAppWithClosedCard();

  await Promise.all([app.drafts.amendCard(card.id, starCard), openStoredCard(app, card.id)]);

  expect(app.drafts.getOpenCard().isFavorite).toBe(true);
});

test('simultaneous changes to a closed card are both saved', async () => {
  const { app, card } = await startAppWithClosedCard();

  await Promise.all([
    app.drafts.amendCard(card.id, starCard),
    app.drafts.amendCard(card.id, (current) => ({ ...current, status: 'exported' })),
  ]);

  expect(await app.phone.readStoredCards()).toMatchObject([
    { isFavorite: true, status: 'exported' },
  ]);
});

test('a star that overlaps a deletion does not restore the card', async () => {
  const { app, card } = await startAppWithClosedCard();

  await Promise.all([app.drafts.amendCard(card.id, starCard), app.drafts.deleteCard(card.id)]);

  expect(await app.phone.readStoredCards()).toEqual([]);
  expect(app.phone.fileContents.size).toBe(0);
});

test('an edit after the open card was deleted does not restore it', async () => {
  const app = await startApp();
  const card = await importCard(app, 'meeting');

  await app.drafts.deleteCard(card.id);
  addAnnotation(app);
  await app.drafts.flushCards();

  expect(await app.phone.readStoredCards()).toEqual([]);
});

test('a failed deletion keeps the unsaved edits', async () => {
  const app = await startApp();
  const card = await importCard(app, 'meeting');
  app.storage.failCalls(/^BEGIN/);
  editFields(app, { title: 'Gate B' });
  await app.drafts.closeCard();

  await expect(app.drafts.deleteCard(card.id)).rejects.toThrow('disk I/O error');
  app.storage.setInterceptor();
  await app.drafts.flushCards();

  expect(await app.phone.readStoredCards()).toMatchObject([{ title: 'Gate B' }]);
});

describe('leaving a route while two steps are being imported', () => {
  async function startImport() {
    const { app, card: route } = await startAppWithClosedCard('route');
    const otherRoute = await importCard(app, 'route');
    await openStoredCard(app, route.id);
    await app.drafts.flushCards();
    const photos = [await createSmallPhoto(), await createSmallPhoto()];
    const suspension = app.storage.suspendCall(/^writeFile/);
    const pendingImport = importFiles(
      app,
      { type: 'newSteps', cardId: route.id, limit: 3 },
      photos,
    );
    const resumeImport = await suspension;

    async function finishImport() {
      resumeImport();
      await pendingImport;
      await app.drafts.closeCard();
    }
    return { app, route, otherRoute, finishImport };
  }

  test('keeps both photos', async () => {
    const { app, route, finishImport } = await startImport();

    await Promise.all([app.drafts.closeCard(), finishImport()]);

    expect((await app.drafts.loadCard(route.id)).layers).toHaveLength(3);
    await expectFilesToMatchRows(app.phone);
  });

  test('does not add them to the card that was opened meanwhile', async () => {
    const { app, route, otherRoute, finishImport } = await startImport();

    app.drafts.openCard(otherRoute);
    await finishImport();

    expect(await app.drafts.loadCard(otherRoute.id)).toEqual(otherRoute);
    expect((await app.drafts.loadCard(route.id)).layers).toHaveLength(3);
    await expectFilesToMatchRows(app.phone);
  });
});

test('an import into a deleted card leaves no file', async () => {
  const { app, card } = await startAppWithClosedCard('route');
  await app.drafts.deleteCard(card.id);

  const pendingImport = importFiles(app, { type: 'newSteps', cardId: card.id, limit: 1 }, [
    await createSmallPhoto(),
  ]);

  await expect(pendingImport).rejects.toMatchObject({ name: 'UnreadableCardError' });
  expect(app.phone.fileContents.size).toBe(0);
  expect(app.phone.device.incomingFiles.size).toBe(0);
});

test('a photo shared in during an edit saves the open draft and opens one new card', async () => {
  const app = await startApp();
  const firstCard = await importCard(app, 'meeting');
  const photo = await createSmallPhoto();

  editFields(app, { title: 'Gate B' });
  const secondCard = await importCard(app, 'meeting', [photo]);

  expect(await app.phone.readStoredCards()).toHaveLength(2);
  expect((await app.cards.loadCard(firstCard.id)).title).toBe('Gate B');
  expect(app.drafts.getOpenCard()).toEqual(secondCard);
});

test('a map image that arrives while its card is closing is attached under retainFiles', async () => {
  const app = await startApp();
  const { id: cardId } = await importCard(app, 'meeting');
  const place = buildPlace();
  editFields(app, { place });
  const mapImage = await createSmallPhoto();

  await app.drafts.retainFiles(cardId, async () => {
    const path = await app.cards.addFile(cardId, mapImage, 'png');
    await app.drafts.closeCard();
    await app.drafts.amendCard(cardId, (card) => attachMapImage(card, place.id, path));
  });

  expect((await app.cards.loadCard(cardId)).place.mapImageUri).not.toBeNull();
  await expectFilesToMatchRows(app.phone);
});
