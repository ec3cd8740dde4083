import {
  addAnnotation,
  editFields,
  expectFilesToMatchRows,
  exportCard,
  importCard,
  startApp,
} from '../../../test/support/runtimeDriver';

async function startAppWithExport() {
  const app = await startApp();
  await importCard(app, 'meeting');
  editFields(app, { layout: 'photoOnly' });
  const card = app.drafts.getOpenCard();
  return { app, card, image: await exportCard(app, card) };
}

test('a card that was only starred and shared reuses its export', async () => {
  const { app, card, image } = await startAppWithExport();

  expect(await exportCard(app, { ...card, isFavorite: true, status: 'exported' })).toBe(image);
});

test('an edited card gets a new file in place of its previous export', async () => {
  const { app, image } = await startAppWithExport();
  addAnnotation(app);

  const { path } = await exportCard(app, app.drafts.getOpenCard());
  await app.drafts.closeCard();

  expect(path).not.toBe(image.path);
  expect(app.phone.fileContents.has(path)).toBe(true);
  await expectFilesToMatchRows(app.phone);
});

test('a failed export does not leave the path of the deleted export in the cache', async () => {
  const { app, card } = await startAppWithExport();
  app.storage.failCalls(/^writeFile/);
  await expect(exportCard(app, { ...card, title: 'Gate B' })).rejects.toThrow('disk I/O error');
  app.storage.setInterceptor();

  const { path } = await exportCard(app, card);

  expect(app.phone.fileContents.has(path)).toBe(true);
});
