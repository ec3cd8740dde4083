import * as fc from 'fast-check';

import { DIRECTIONS, type Card, type PhotoLayer } from '../../src/domain/card';
import * as edits from '../../src/domain/cardEdits';
import { applyCrop } from '../../src/domain/crop/applyCrop';
import { createPlace } from '../../src/domain/place';
import { buildAnnotation, createTestId } from '../support/cardFactory';
import {
  ALL_CARDS,
  createSmallPhoto,
  createThumbnailStub,
  expectFilesToMatchRows,
  importCard,
  importFiles,
  importStep,
  setPlaceWithMap,
  startAppWithThumbnailStub,
  type TestApp,
} from '../support/runtimeDriver';

const RUN_OPTIONS = { seed: 20270110, numRuns: 60 };

let photo: Uint8Array;

beforeAll(async () => {
  photo = await createSmallPhoto();
});

const createNumber = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const fraction = fc.integer({ min: 1, max: 499 }).map((value) => value / 999);
const stepIndex = fc.nat(3);
const text = fc.string({ unit: 'grapheme', maxLength: 80 });

const getLayerId = ({ layers }: Card, index: number) => layers[index % layers.length].id;

/** Pairs `run` with its name and arguments, which fast-check prints for a failing sequence. */
function defineAction(name: string, parameters: fc.Arbitrary<unknown>[], run) {
  return fc.tuple(...parameters).map((args) => ({ name, args, run }));
}

function defineEdit(name: string, parameters: fc.Arbitrary<unknown>[], edit) {
  return defineAction(name, parameters, ({ drafts }: TestApp, ...args) =>
    drafts.editCard((card) => edit(card, ...args), name === 'type' ? args[0] : undefined),
  );
}

function defineLayerEdit(name: string, parameter: fc.Arbitrary<unknown>, edit) {
  return defineEdit(name, [stepIndex, parameter], (card: Card, index: number, value: unknown) =>
    edits.updateLayer(card, getLayerId(card, index), (layer) => edit(layer, value)),
  );
}

const annotationFields = fc.record({
  type: fc.constantFrom('arrow', 'circle', 'text', 'mosaic'),
  x: fraction,
  w: fraction,
  rotation: fc.integer({ min: 0, max: 3599 }).map((value) => value / 10),
});

const placeFields = fc.record({
  name: text,
  address: text,
  lat: createNumber(-90, 90),
  lon: createNumber(-540, 540),
  providerRef: fc.string(),
});

const action = fc.oneof(
  defineEdit('type', [fc.constantFrom('title', 'landmark', 'note'), text], edits.setTextField),
  defineEdit('moveStep', [stepIndex, stepIndex], edits.moveStep),
  defineEdit('removeStep', [stepIndex], (card, index) =>
    edits.removeStep(card, getLayerId(card, index)),
  ),
  defineEdit('removePlace', [], (card) => ({ ...card, place: null })),
  defineLayerEdit('addAnnotation', annotationFields, (layer, fields) =>
    edits.addAnnotations(layer, [buildAnnotation(fields)]),
  ),
  defineLayerEdit('removeAnnotation', fc.nat(2), (layer: PhotoLayer, index) =>
    edits.removeAnnotation(layer, layer.annotations[index]?.id),
  ),
  defineLayerEdit(
    'crop',
    fc.record({ x: fraction, y: fraction, w: fraction, h: fraction }),
    applyCrop,
  ),
  defineLayerEdit('setDirection', fc.constantFrom(...DIRECTIONS), (layer, direction) => ({
    ...layer,
    direction,
  })),
  defineAction('addStep', [], (app) => importStep(app, photo)),
  defineAction('replacePhoto', [stepIndex], (app: TestApp, index) => {
    const card = app.drafts.getOpenCard();
    const layerId = getLayerId(card, index);
    return importFiles(app, { type: 'replacement', cardId: card.id, layerId }, [photo]);
  }),
  defineAction('setPlace', [placeFields], (app, fields) =>
    setPlaceWithMap(app, photo, createPlace(createTestId(), fields)),
  ),
  { weight: 3, arbitrary: defineAction('undo', [], (app) => app.drafts.undoEdit()) },
  { weight: 2, arbitrary: defineAction('redo', [], (app) => app.drafts.redoEdit()) },
  // Without this action, an edit overlaps the saves of the edits before it.
  { weight: 3, arbitrary: defineAction('waitForSave', [], (app) => app.drafts.flushCards()) },
);

const sequence = fc.tuple(
  fc.constantFrom('meeting', 'route'),
  fc.array(action, { maxLength: 50, size: 'max' }),
);

async function runSequence([kind, actions]) {
  const app = await startAppWithThumbnailStub();
  const initialCard = await importCard(app, kind, [photo]);
  for (const { run, args } of actions) await run(app, ...args);
  return { app, initialCard };
}

test('the stored card, its files and its thumbnail equal the draft', () =>
  fc.assert(
    fc.asyncProperty(sequence, async (input) => {
      const { app } = await runSequence(input);
      const draft = app.drafts.getOpenCard();

      await app.drafts.closeCard();

      expect(await app.phone.readStoredCards()).toEqual([draft]);
      await expectFilesToMatchRows(app.phone);
      const [{ thumbnailUri }] = await app.cards.listCards(ALL_CARDS, null);
      const expectedThumbnail = createThumbnailStub(app.phone, draft.layers[0]);
      expect(expectedThumbnail.equals(app.phone.fileContents.get(thumbnailUri))).toBe(true);
    }),
    RUN_OPTIONS,
  ));

test('undoing everything restores the initial card with its photo', () =>
  fc.assert(
    fc.asyncProperty(sequence, async (input) => {
      const { app, initialCard } = await runSequence(input);

      while (app.drafts.store.getState().history.past.length > 0) app.drafts.undoEdit();
      await app.drafts.closeCard();

      expect(await app.phone.readStoredCards()).toEqual([
        { ...initialCard, updatedAt: expect.any(String) },
      ]);
      await expectFilesToMatchRows(app.phone);
    }),
    RUN_OPTIONS,
  ));
