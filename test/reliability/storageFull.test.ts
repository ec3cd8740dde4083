import { StorageFullError } from '../../src/services/fileStore';
import {
  addAnnotation,
  createSmallPhoto,
  expectFilesToMatchRows,
  importCard,
  importFiles,
  openStoredCard,
  startApp,
  startAppWithThumbnailStub,
  type TestApp,
} from '../support/runtimeDriver';

/** SQLite raises a limit below the current size to that size. */
const fillDatabase = ({ phone }: TestApp) => phone.database.execAsync('PRAGMA max_page_count = 1');
const freeSpace = ({ phone }: TestApp) => phone.database.execAsync('PRAGMA max_page_count = 9999');
const getSaveError = ({ drafts }: TestApp) => drafts.store.getState().saveError;

/** Adds more rows than the existing pages hold, and returns the draft. */
async function makeLargeEdit(app: TestApp) {
  for (let index = 0; index < 60; index += 1) addAnnotation(app);
  await app.drafts.flushCards();
  return app.drafts.getOpenCard();
}

async function startAppWithUnsavedEdit() {
  const app = await startAppWithThumbnailStub();
  const storedCard = await importCard(app, 'meeting');
  await fillDatabase(app);
  return { app, storedCard, draft: await makeLargeEdit(app) };
}

test('a full database reports StorageFullError and keeps the draft and the stored card', async () => {
  const { app, storedCard, draft } = await startAppWithUnsavedEdit();

  expect(getSaveError(app)).toBeInstanceOf(StorageFullError);
  expect(draft.layers[0].annotations).toHaveLength(60);
  expect(await app.phone.readStoredCards()).toEqual([storedCard]);
});

test('Retry saves the draft once there is space', async () => {
  const { app, draft } = await startAppWithUnsavedEdit();

  await freeSpace(app);
  await app.drafts.flushCards();

  expect(getSaveError(app)).toBeNull();
  expect(await app.phone.readStoredCards()).toEqual([draft]);
});

test('failed retries leave no thumbnails behind', async () => {
  const { app } = await startAppWithUnsavedEdit();

  await app.drafts.flushCards();
  await app.drafts.flushCards();

  await expectFilesToMatchRows(app.phone);
});

test('a burst of edits tries the failing save once, not once per edit', async () => {
  const { app } = await startAppWithUnsavedEdit();
  const renderThumbnail = jest.spyOn(app.renderer, 'renderThumbnail');

  await makeLargeEdit(app);

  expect(renderThumbnail).toHaveBeenCalledTimes(1);
});

test('a closed card reopens with its unsaved edits', async () => {
  const { app, draft } = await startAppWithUnsavedEdit();
  await app.drafts.closeCard();

  await openStoredCard(app, draft.id);

  expect(app.drafts.getOpenCard()).toEqual(draft);
});

test('Retry saves a closed card with its new photo, then removes the replaced photo', async () => {
  const app = await startAppWithThumbnailStub();
  const { id: cardId, layers } = await importCard(app, 'meeting');
  await fillDatabase(app);
  app.storage.failCalls(/^INSERT INTO/, 'database or disk is full');
  const target = { type: 'replacement', cardId, layerId: layers[0].id } as const;
  await importFiles(app, target, [await createSmallPhoto('#A00000')]);
  const draft = await makeLargeEdit(app);
  app.storage.setInterceptor();
  await app.drafts.closeCard();
  expect(getSaveError(app)).toBeInstanceOf(StorageFullError);

  await freeSpace(app);
  await app.drafts.flushCards();

  expect(await app.phone.readStoredCards()).toEqual([draft]);
  await expectFilesToMatchRows(app.phone);
});

test('deleting a card from a full database makes room for the unsaved one', async () => {
  const app = await startAppWithThumbnailStub();
  await importCard(app, 'meeting');
  await makeLargeEdit(app);
  const largeCard = await makeLargeEdit(app);
  await importCard(app, 'meeting');
  await app.phone.database.execAsync('VACUUM');
  await fillDatabase(app);
  const draft = await makeLargeEdit(app);
  await app.drafts.closeCard();
  expect(getSaveError(app)).toBeInstanceOf(StorageFullError);

  await app.drafts.deleteCard(largeCard.id);

  expect(getSaveError(app)).toBeNull();
  expect(await app.phone.readStoredCards()).toEqual([draft]);
  await expectFilesToMatchRows(app.phone);
});

test('deleting the unsaved card clears the error', async () => {
  const { app, draft } = await startAppWithUnsavedEdit();
  await app.drafts.closeCard();

  await app.drafts.deleteCard(draft.id);

  expect(getSaveError(app)).toBeNull();
  expect(await app.phone.readStoredCards()).toEqual([]);
  expect(app.phone.fileContents.size).toBe(0);
});

test('a card can be deleted when the disk has no space for the journal', async () => {
  const app = await startAppWithThumbnailStub();
  const { id } = await importCard(app, 'meeting');
  await app.drafts.closeCard();
  // max_page_count does not limit the journal, so this disk is full until a file is deleted.
  app.storage.setInterceptor((call) => {
    const isFull = app.phone.fileContents.size > 0;
    if (isFull && /^(INSERT|DELETE)/.test(call)) throw new Error('database or disk is full');
  });

  await app.drafts.deleteCard(id);

  expect(await app.phone.readStoredCards()).toEqual([]);
});

test('an import that has no space for its photo reports it and leaves nothing', async () => {
  const app = await startAppWithThumbnailStub();
  app.phone.device.setCondition('storageFull', true);

  const result = await importFiles(app, { type: 'newCard', kind: 'meeting', templateId: null }, [
    await createSmallPhoto(),
  ]);

  expect(result).toEqual({ card: null, errors: [expect.any(StorageFullError)] });
  expect(await app.phone.readStoredCards()).toEqual([]);
  expect(app.phone.device.incomingFiles.size).toBe(0);
});

test('the app launches and opens a card while the database refuses every write', async () => {
  const app = await startAppWithThumbnailStub();
  const card = await importCard(app, 'meeting');
  await app.phone.database.execAsync('PRAGMA query_only = ON');

  const restartedApp = await startApp(app.phone);

  expect(await restartedApp.drafts.loadCard(card.id)).toEqual(card);
});
