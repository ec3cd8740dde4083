import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import { buildLayer } from '../../../test/support/cardFactory';
import { trackSkiaObjects } from '../../../test/support/skiaObjects';
import { createSolidJpeg } from '../../../test/support/testImages';
import { createPhotoCache } from '../photoCache';
import { createResizedPhotoCache, MAX_COPY_COUNT } from '../resizedPhotoCache';

const layer = buildLayer({ width: 40, height: 30 });

let cache;
let readFile;
let listLiveObjects;

beforeEach(async () => {
  const files = createMemoryFileStore();
  await files.writeFile(layer.sourceUri, await createSolidJpeg(layer));
  cache = createResizedPhotoCache(createPhotoCache(files));
  readFile = jest.spyOn(files, 'readFile');
  listLiveObjects = trackSkiaObjects();
});

afterEach(() => jest.restoreAllMocks());

const prepareSquare = (side, source = layer) =>
  cache.prepareCopy(source, { width: side, height: side });

test('the number of copies is bounded', async () => {
  for (let side = 1; side <= 3 * MAX_COPY_COUNT; side += 1) await prepareSquare(side);

  expect(listLiveObjects()).toHaveLength(MAX_COPY_COUNT);
});

test('a second copy of the largest size replaces the first', async () => {
  await prepareSquare(2048);
  await prepareSquare(2047);

  expect(listLiveObjects()).toEqual(['Image']);
});

test('a copy in use outlives newer ones', async () => {
  for (let side = 2; side < 2 + 2 * MAX_COPY_COUNT; side += 1) {
    await prepareSquare(1);
    await prepareSquare(side);
  }

  expect(readFile).toHaveBeenCalledTimes(1 + 2 * MAX_COPY_COUNT);
});

test('crops of one size have separate copies', async () => {
  await prepareSquare(10, { ...layer, crop: { x: 0, y: 0, w: 0.5, h: 0.5 } });
  await prepareSquare(10, { ...layer, crop: { x: 0.5, y: 0, w: 0.5, h: 0.5 } });

  expect(listLiveObjects()).toEqual(['Image', 'Image']);
});

test('concurrent calls create one copy', async () => {
  await Promise.all([prepareSquare(10), prepareSquare(10)]);

  expect(listLiveObjects()).toEqual(['Image']);
});
