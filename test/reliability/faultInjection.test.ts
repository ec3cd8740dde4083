import { createHash } from 'node:crypto';

import { buildPlace } from '../support/cardFactory';
import {
  addAnnotation,
  auditFiles,
  createSmallPhoto,
  editFields,
  exportCard,
  importCard,
  importFiles,
  importStep,
  openStoredCard,
  setPlaceWithMap,
  startApp,
  startAppWithThumbnailStub,
  type TestApp,
} from '../support/runtimeDriver';
import type { TestPhone } from '../support/testPhone';

const GENERATED_FIELDS = ['id', 'createdAt', 'updatedAt'];

let photos: Uint8Array[];

beforeAll(async () => {
  photos = await Promise.all(['#A00000', '#00A000', '#0000A0', '#A0A000'].map(createSmallPhoto));
});

/** Each user action starts on Home, with the stored route `cardId`. */
const ACTIONS: Record<string, (app: TestApp, cardId: string) => Promise<unknown>> = {
  create: (app) => importCard(app, 'meeting', [photos[2]]),
  async edit(app, cardId) {
    await openStoredCard(app, cardId);
    addAnnotation(app, { type: 'circle' });
  },
  async 'add step'(app, cardId) {
    await openStoredCard(app, cardId);
    await importStep(app, photos[2]);
  },
  async 'replace photo'(app, cardId) {
    const [{ id: layerId }] = (await app.drafts.loadCard(cardId)).layers;
    await importFiles(app, { type: 'replacement', cardId, layerId }, [photos[2]]);
  },
  async 'set place'(app, cardId) {
    await openStoredCard(app, cardId);
    await setPlaceWithMap(app, photos[2], buildPlace({ name: 'North Pier' }));
  },
  async duplicate({ cards, drafts }, cardId) {
    drafts.openNewCard(await cards.duplicateCard(await drafts.loadCard(cardId)));
  },
  async export(app, cardId) {
    await exportCard(app, await app.drafts.loadCard(cardId));
    await app.drafts.amendCard(cardId, (card) => ({ ...card, status: 'exported' }));
  },
  delete: (app, cardId) => app.drafts.deleteCard(cardId),
};

async function startAppWithRoute() {
  const app = await startAppWithThumbnailStub();
  const { id: cardId } = await importCard(app, 'route', photos.slice(0, 2));
  editFields(app, { layout: 'photoOnly' });
  addAnnotation(app);
  await setPlaceWithMap(app, photos[3]);
  await app.cards.replaceExport(cardId, photos[0]);
  await app.drafts.closeCard();
  return { app, cardId };
}

/** Serialises the stored cards without ids or times, and with a file's hash in place of its path. */
async function readState({ database, fileContents, readStoredCards }: TestPhone) {
  const thumbnails = await database.getAllAsync(
    'SELECT thumbnailUri FROM cards ORDER BY rowid',
    [],
  );
  return JSON.stringify([await readStoredCards(), thumbnails], (key, value) => {
    if (GENERATED_FIELDS.includes(key)) return undefined;
    if (!key.endsWith('Uri') || value === null) return value;
    const bytes = fileContents.get(value);
    return bytes ? createHash('sha1').update(bytes).digest('hex') : 'missing file';
  });
}

/** Runs the action without a fault, and returns its storage calls and every state it commits. */
async function recordAction(action) {
  const { app, cardId } = await startAppWithRoute();
  const calls: string[] = [];
  const states = new Set([await readState(app.phone)]);
  app.storage.setInterceptor(async (call) => {
    calls.push(call);
    if (call === 'COMMIT') states.add(await readState(app.phone));
  });
  await action(app, cardId);
  await app.drafts.flushCards();
  await app.drafts.closeCard();
  return { calls, states: [...states] };
}

async function expectConsistentRestart(phone: TestPhone, states: string[], call: string) {
  await startApp(phone);
  expect({ call, ...(await auditFiles(phone)) }).toEqual({
    call,
    missingPaths: [],
    orphanPaths: [],
  });
  expect(states).toContain(await readState(phone));
}

describe.each(Object.entries(ACTIONS))('%s', (name, action) => {
  let calls: string[];
  let states: string[];

  beforeAll(async () => {
    ({ calls, states } = await recordAction(action));
  });

  test('commits only the old and the new state', () => {
    // A place is stored first without its map image.
    expect(states).toHaveLength(name === 'set place' ? 3 : 2);
    expect(states.join()).not.toContain('missing file');
  });

  test('a failure of any storage call leaves a whole state and loses no edit', async () => {
    for (const [faultIndex, call] of calls.entries()) {
      const { app, cardId } = await startAppWithRoute();
      let callCount = 0;
      app.storage.setInterceptor(() => {
        callCount += 1;
        if (callCount === faultIndex + 1) throw new Error('disk I/O error');
      });

      await action(app, cardId).catch(() => undefined);
      await app.drafts.flushCards();
      expect(states).toContain(await readState(app.phone));
      const draft = app.drafts.getOpenCard();
      await app.drafts.closeCard();

      expect(callCount).toBeGreaterThan(faultIndex);
      await expectConsistentRestart(app.phone, states, call);
      if (draft) expect(await app.phone.readStoredCards()).toContainEqual(draft);
    }
  });

  test('a stop before any storage call leaves a whole state', async () => {
    for (const [faultIndex, call] of calls.entries()) {
      const { app, cardId } = await startAppWithRoute();
      let callCount = 0;

      await new Promise<void>((reportStop, reportError) => {
        app.storage.setInterceptor(async () => {
          callCount += 1;
          if (callCount > faultIndex) await new Promise(() => reportStop());
        });
        action(app, cardId).then(app.drafts.flushCards).then(app.drafts.closeCard, reportError);
      });
      // SQLite rolls an unfinished transaction back when the database is next opened.
      await app.phone.database.execAsync('ROLLBACK').catch(() => undefined);

      await expectConsistentRestart(app.phone, states, call);
    }
  });
});
