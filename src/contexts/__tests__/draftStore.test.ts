import {
  addAnnotation,
  createSmallPhoto,
  editFields,
  expectFilesToMatchRows,
  importCard,
  openStoredCard,
  setPlaceWithMap,
  startApp,
} from '../../../test/support/runtimeDriver';
import type { Card } from '../../domain/card';
import { removeStep, setTextField } from '../../domain/cardEdits';

const PAST_TIME = '2020-01-01T00:00:00.000Z';

/** Returns an app whose open card was last edited at `PAST_TIME`, and then exported. */
async function startAppWithExportedCard() {
  const app = await startApp();
  const { id } = await importCard(app, 'meeting');
  editFields(app, { title: 'Gate B' });
  await app.drafts.amendCard(id, (card) => ({ ...card, status: 'exported', updatedAt: PAST_TIME }));
  return { app, id };
}

describe('status and updatedAt', () => {
  test.each([
    ['an edit', (app) => editFields(app, { note: 'By the clock' })],
    ['an undo', (app) => app.drafts.undoEdit()],
  ])('%s returns the card to draft with a new updatedAt', async (_name, changeCard) => {
    const { app, id } = await startAppWithExportedCard();

    changeCard(app);
    await app.drafts.closeCard();

    const { status, updatedAt } = await app.cards.loadCard(id);
    expect(status).toBe('draft');
    expect(updatedAt > PAST_TIME).toBe(true);
  });

  test.each([
    ['a star', (app, id) => app.drafts.amendCard(id, (card) => ({ ...card, isFavorite: true }))],
    ['opening', (app, id) => openStoredCard(app, id)],
    ['an edit that changes nothing', (app) => editFields(app, { title: 'Gate B' })],
    ['a redo with nothing to redo', (app) => app.drafts.redoEdit()],
  ])('%s changes neither', async (_name, performAction) => {
    const { app, id } = await startAppWithExportedCard();

    await performAction(app, id);
    await app.drafts.closeCard();

    expect(await app.cards.loadCard(id)).toMatchObject({
      status: 'exported',
      updatedAt: PAST_TIME,
    });
  });
});

describe('undo', () => {
  test('reaches back 50 steps and no further', async () => {
    const app = await startApp();
    await importCard(app, 'meeting');
    for (let step = 1; step <= 60; step += 1) editFields(app, { title: `Step ${step}` });

    for (let step = 1; step <= 60; step += 1) app.drafts.undoEdit();
    await app.drafts.closeCard();

    expect(await app.phone.readStoredCards()).toMatchObject([{ title: 'Step 10' }]);
  });

  test('reverts the keystrokes in one field together', async () => {
    const app = await startApp();
    await importCard(app, 'meeting');
    editFields(app, { note: 'By the clock' });
    for (const text of ['G', 'Ga', 'Gate']) {
      app.drafts.editCard((card) => setTextField(card, 'title', text), 'title');
    }

    app.drafts.undoEdit();

    expect(app.drafts.getOpenCard()).toMatchObject({ title: '', note: 'By the clock' });
  });

  test('keeps a star that was set after the edit', async () => {
    const app = await startApp();
    const { id } = await importCard(app, 'meeting');
    editFields(app, { title: 'Gate B' });
    await app.drafts.amendCard(id, (card) => ({ ...card, isFavorite: true }));

    app.drafts.undoEdit();

    expect(app.drafts.getOpenCard()).toMatchObject({ title: '', isFavorite: true });
  });

  describe.each([
    ['step', (card: Card) => removeStep(card, card.layers[0].id)],
    ['place', (card: Card) => ({ ...card, place: null })],
  ])('after removing a %s', (_name, removePart) => {
    async function startAppAfterRemoval() {
      const app = await startApp();
      const photo = await createSmallPhoto();
      await importCard(app, 'route', [photo, photo]);
      await setPlaceWithMap(app, photo);
      const { layers, place } = app.drafts.getOpenCard();
      app.drafts.editCard(removePart);
      await app.drafts.flushCards();
      return { app, layers, place };
    }

    test('brings back its image', async () => {
      const { app, layers, place } = await startAppAfterRemoval();

      app.drafts.undoEdit();
      await app.drafts.closeCard();

      expect(await app.phone.readStoredCards()).toMatchObject([{ layers, place }]);
      await expectFilesToMatchRows(app.phone);
    });

    test('ends when the card closes, which deletes the image', async () => {
      const { app } = await startAppAfterRemoval();
      const fileCount = app.phone.fileContents.size;

      await app.drafts.closeCard();

      expect(app.phone.fileContents.size).toBe(fileCount - 1);
      await expectFilesToMatchRows(app.phone);
    });
  });
});

describe('thumbnails', () => {
  test('an editing session keeps only the latest', async () => {
    const app = await startApp();
    await importCard(app, 'meeting');

    for (let index = 0; index < 5; index += 1) {
      addAnnotation(app);
      await app.drafts.flushCards();
    }

    await expectFilesToMatchRows(app.phone);
  });

  test('typing renders none', async () => {
    const app = await startApp();
    await importCard(app, 'meeting');
    const renderThumbnail = jest.spyOn(app.renderer, 'renderThumbnail');

    editFields(app, { title: 'Gate B' });
    await app.drafts.flushCards();

    expect(renderThumbnail).not.toHaveBeenCalled();
  });
});
