import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, sep } from 'node:path';

import { MIGRATIONS } from '../../src/storage/migrations';
import { openNodeDatabase } from '../support/nodeDatabase';
import { latinFonts } from '../support/nodeFonts';
import {
  ALL_CARDS,
  editFields,
  expectFilesToMatchRows,
  exportCard,
  openStoredCard,
  startApp,
  type TestApp,
} from '../support/runtimeDriver';
import { decodePixels } from '../support/testImages';
import { createTestPhone } from '../support/testPhone';

const VERSIONS = MIGRATIONS.map((_migration, index) => index + 1);

function readFiles(directory: string) {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return new Map(
    paths
      .filter((path) => statSync(join(directory, path)).isFile())
      .map((path) => [path.replaceAll(sep, '/'), readFileSync(join(directory, path))]),
  );
}

function readSchema({ phone }: TestApp) {
  return phone.database.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

describe.each(VERSIONS)('storage written by version %d', (version) => {
  const fixtureDirectory = join(__dirname, `../fixtures/storage-v${version}`);
  const expected = JSON.parse(readFileSync(join(fixtureDirectory, 'expected.json'), 'utf8'));
  let temporaryDirectory: string;
  let app: TestApp;

  beforeEach(async () => {
    temporaryDirectory = mkdtempSync(join(tmpdir(), 'meetmark-'));
    const databasePath = join(temporaryDirectory, 'meetmark.db');
    copyFileSync(join(fixtureDirectory, 'meetmark.db'), databasePath);
    const phone = createTestPhone({
      database: openNodeDatabase(databasePath),
      fileContents: readFiles(join(fixtureDirectory, 'documents')),
    });
    app = await startApp(phone, latinFonts);
  });

  afterEach(() => {
    app.phone.database.close();
    rmSync(temporaryDirectory, { recursive: true });
  });

  test('has the same schema as a new install', async () => {
    expect(await readSchema(app)).toEqual(await readSchema(await startApp()));
  });

  test('keeps every card, file and setting', async () => {
    for (const card of expected.cards)
      expect(await app.cards.loadCard(card.id)).toMatchObject(card);
    expect(app.settings.store.getState()).toMatchObject(expected.settings);
    await expectFilesToMatchRows(app.phone);
  });

  test('is listed and searchable', async () => {
    const summaries = await app.cards.listCards(ALL_CARDS, null);
    const matches = await app.cards.listCards({ isFavoritesOnly: true, query: 'clock' }, null);

    expect(summaries.map(({ kind }) => kind)).toEqual(['route', 'meeting']);
    expect(matches).toMatchObject([{ kind: 'meeting' }]);
  });

  test('can be edited and exported', async () => {
    for (const { id } of expected.cards) {
      await openStoredCard(app, id);
      editFields(app, { note: 'Edited', layout: 'card' });
      await app.drafts.closeCard();

      const card = await app.cards.loadCard(id);
      const { path } = await exportCard(app, card);

      expect(card.note).toBe('Edited');
      expect((await decodePixels(app.phone.fileContents.get(path))).width).toBe(1080);
    }
  });
});
