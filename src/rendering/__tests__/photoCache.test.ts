import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import { trackSkiaObjects } from '../../../test/support/skiaObjects';
import { createSolidJpeg } from '../../../test/support/testImages';
import { createPhotoCache } from '../photoCache';

let files;
let cache;

beforeEach(async () => {
  files = createMemoryFileStore();
  await files.writeFile('photo.jpg', await createSolidJpeg({ width: 40, height: 30 }));
  cache = createPhotoCache(files);
});

afterEach(() => jest.restoreAllMocks());

test('concurrent leases share one image until the last is released', async () => {
  const listLiveObjects = trackSkiaObjects();
  const [first, second] = await Promise.all(['photo.jpg', 'photo.jpg'].map(cache.acquirePhoto));

  first.release();
  expect(listLiveObjects()).toEqual(['Image']);
  second.release();
  expect(listLiveObjects()).toEqual([]);
});

test('releasing a lease twice leaves another lease valid', async () => {
  const first = await cache.acquirePhoto('photo.jpg');
  const second = await cache.acquirePhoto('photo.jpg');

  first.release();
  first.release();

  expect(second.image.width()).toBe(40);
});

test('a failed read is retried by the next call', async () => {
  jest.spyOn(files, 'readFile').mockRejectedValueOnce(new Error('I/O error'));
  await expect(cache.acquirePhoto('photo.jpg')).rejects.toThrow('I/O error');

  const lease = await cache.acquirePhoto('photo.jpg');

  expect(lease.image.width()).toBe(40);
});
