import { createRuntime } from '../../src/contexts/createRuntime';
import type { Annotation, Card, CardKind, PhotoLayer } from '../../src/domain/card';
import { addAnnotations, updateLayer } from '../../src/domain/cardEdits';
import type { PhotoTarget } from '../../src/domain/photoTarget';
import { attachMapImage } from '../../src/domain/place';
import { createCardLabels } from '../../src/i18n/createCardLabels';
import { buildAnnotation, buildPlace } from './cardFactory';
import { interceptStorage } from './storageInterceptor';
import { createSolidJpeg } from './testImages';
import { createTestPhone, type TestPhone } from './testPhone';

/** The app without its screens, on the phone that holds its storage. */
export type TestApp = Awaited<ReturnType<typeof startApp>>;

export const ALL_CARDS = { isFavoritesOnly: false, query: '' };

/** Skia's WebAssembly heap never frees a launch's fonts, and these tests launch hundreds of times. */
const NO_FONTS = { loadFonts: async () => [], getFallbackFamilies: () => [] };

export async function startApp(phone = createTestPhone(), fonts = NO_FONTS) {
  const { services, ...storage } = interceptStorage(phone.services);
  return { phone, storage, ...(await createRuntime({ ...phone.services, ...services, fonts })) };
}

/** Returns bytes that, like a thumbnail, depend on exactly the layer's photo, crop and annotations. */
export function createThumbnailStub({ fileContents }: TestPhone, layer: PhotoLayer) {
  const annotations = layer.annotations.map(({ id, ...fields }) => fields);
  const appearance = JSON.stringify([layer.crop, annotations]);
  return Buffer.concat([fileContents.get(layer.sourceUri), Buffer.from(appearance)]);
}

/** For tests that save thousands of times, where rendering would take most of the time. */
export async function startAppWithThumbnailStub() {
  const app = await startApp();
  app.renderer.renderThumbnail = async (layer) => createThumbnailStub(app.phone, layer);
  return app;
}

export function createSmallPhoto(color?: string) {
  return createSolidJpeg({ width: 64, height: 48 }, color);
}

export function importFiles(app: TestApp, target: PhotoTarget, files: Uint8Array[]) {
  const uris = files.map((bytes) => app.phone.device.addIncomingFile(bytes));
  return app.importPhotos(target, uris);
}

/** Opens a new card with one layer per file, and returns it once its save has settled. */
export async function importCard(app: TestApp, kind: CardKind, files?: Uint8Array[]) {
  const target = { type: 'newCard', kind, templateId: null } as const;
  const { card } = await importFiles(app, target, files ?? [await createSmallPhoto()]);
  await app.drafts.flushCards();
  return card;
}

export function importStep(app: TestApp, photo: Uint8Array) {
  const cardId = app.drafts.getOpenCard().id;
  return importFiles(app, { type: 'newSteps', cardId, limit: 1 }, [photo]);
}

export async function openStoredCard({ drafts }: TestApp, cardId: string) {
  drafts.openCard(await drafts.loadCard(cardId));
}

export function editFields({ drafts }: TestApp, fields: Partial<Card>) {
  drafts.editCard((card) => ({ ...card, ...fields }));
}

export function addAnnotation({ drafts }: TestApp, fields: Partial<Annotation> = {}) {
  const annotation = buildAnnotation({ strokeWidth: 2, ...fields });
  drafts.editCard((card) =>
    updateLayer(card, card.layers[0].id, (layer) => addAnnotations(layer, [annotation])),
  );
}

/** Sets the open card's place and then its map image, as Pin adjust does. */
export async function setPlaceWithMap(app: TestApp, mapImage: Uint8Array, place = buildPlace()) {
  const cardId = app.drafts.getOpenCard().id;
  editFields(app, { place });
  const path = await app.cards.addFile(cardId, mapImage, 'png');
  await app.drafts.amendCard(cardId, (card) => attachMapImage(card, place.id, path));
}

export function exportCard(app: TestApp, card: Card) {
  return app.exportCard(card, createCardLabels(card, 'en', app.services.getDeviceLocale()));
}

export function listImagePaths({ layers, place }: Card): string[] {
  return [...layers.map(({ sourceUri }) => sourceUri), place?.mapImageUri].filter(Boolean);
}

/** Compares the files with the rows. One export per stored card is not an orphan. */
export async function auditFiles({ database, fileContents }: TestPhone) {
  const rows = await database.getAllAsync<{ path: string }>(
    `SELECT thumbnailUri AS path FROM cards UNION SELECT sourceUri FROM photoLayers
     UNION SELECT mapImageUri FROM places WHERE mapImageUri IS NOT NULL`,
    [],
  );
  const cardRows = await database.getAllAsync<{ id: string }>('SELECT id FROM cards', []);
  const paths = [...fileContents.keys()];
  const referencedPaths = rows.map(({ path }) => path);
  const exportPaths = cardRows.map(({ id }) =>
    paths.find((path) => path.startsWith(`cards/${id}/export/`)),
  );
  return {
    missingPaths: referencedPaths.filter((path) => !fileContents.has(path)),
    orphanPaths: paths.filter((path) => ![...referencedPaths, ...exportPaths].includes(path)),
  };
}

export async function expectFilesToMatchRows(phone: TestPhone) {
  expect(await auditFiles(phone)).toEqual({ missingPaths: [], orphanPaths: [] });
}
