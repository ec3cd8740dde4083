import sharp from 'sharp';

import {
  buildAnnotation,
  buildCard,
  buildLayer,
  buildPlace,
} from '../../../test/support/cardFactory';
import { buildLongestCard, PHOTO_SHAPES } from '../../../test/support/extremeCards';
import { allFonts } from '../../../test/support/nodeFonts';
import { applyMessengerCompression, decodeQrCode } from '../../../test/support/qrDecoder';
import { createTestRenderer } from '../../../test/support/rendererHarness';
import { trackSkiaObjects } from '../../../test/support/skiaObjects';
import {
  createSolidJpeg,
  decodePixels,
  getColorDistance,
  paintImage,
} from '../../../test/support/testImages';
import { MAP_IMAGE_SIZE } from '../../services/places';
import { loadTypography } from '../typography';

const NOT_AN_IMAGE = Buffer.from('<html>Too many requests</html>');
/** The type of the one object per photo that an export leaves in the renderer's cache. */
const RESIZED_COPY = 'Image';
const SMALL_SIZE = { width: 160, height: 120 };

let typography;

beforeAll(async () => {
  typography = await loadTypography(allFonts);
});

afterEach(() => jest.restoreAllMocks());

async function setUpRenderer(contents = {}) {
  return createTestRenderer(typography, {
    'photo.jpg': await createSolidJpeg(SMALL_SIZE),
    'map.png': await createSolidJpeg(MAP_IMAGE_SIZE, '#E0DCD0'),
    ...contents,
  });
}

async function exportWithFiles(card, contents) {
  return (await setUpRenderer(contents)).exportCard(card);
}

function buildRoute(sourceUris, overrides = {}) {
  const layers = sourceUris.map((sourceUri) => buildLayer({ sourceUri }));
  return buildCard({ kind: 'route', layers, ...overrides });
}

describe('QR code', () => {
  const { landscape, portrait, panorama } = PHOTO_SHAPES;

  test.each([
    ['a meeting card', buildCard({ place: buildPlace({ mapImageUri: 'map.png' }) })],
    ['a card without a map', buildCard({ place: buildPlace({ name: "&q=%'; --" }) })],
    ['a card of a panorama', buildLongestCard('meeting', '東', panorama)],
    ['a route', buildRoute(Array(4).fill('photo.jpg'), { place: buildPlace() })],
    ['four portrait steps with full CJK fields', buildLongestCard('route', '東京駅', portrait)],
    ['a route with a note of 250 lines', buildLongestCard('route', 'a\n', landscape)],
    ['a route with the densest link', buildLongestCard('route', 'aé', portrait)],
  ])('of %s decodes, also after messenger compression', async (_, card) => {
    const { bytes } = await exportWithFiles(card);

    expect(await decodeQrCode(bytes)).toBe(card.place.mapsLink);
    expect(await decodeQrCode(await applyMessengerCompression(bytes))).toBe(card.place.mapsLink);
  });

  test('is absent from Photo only', async () => {
    const { bytes } = await exportWithFiles(
      buildCard({ layout: 'photoOnly', place: buildPlace() }),
    );

    expect(await decodeQrCode(bytes)).toBeNull();
  });
});

describe('file', () => {
  test('has none of the metadata of its source', async () => {
    const source = await sharp(await createSolidJpeg(SMALL_SIZE))
      .withExif({ IFD0: { Artist: 'private-name' }, IFD3: { GPSLatitude: '35/1 41/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">private-name</x:xmpmeta>')
      .toBuffer();

    const { bytes } = await exportWithFiles(buildCard(), { 'photo.jpg': source });

    const { format, exif, xmp, iptc, comments } = await sharp(bytes).metadata();
    expect(source.includes('private-name')).toBe(true);
    expect({ format, exif, xmp, iptc, comments }).toEqual({ format: 'jpeg' });
    // An embedded thumbnail would begin with a second start-of-image marker.
    expect(Buffer.from(bytes).lastIndexOf(Buffer.from([0xff, 0xd8, 0xff]))).toBe(0);
  });

  test('ends at its end-of-image marker when it follows a larger export', async () => {
    const { exportCard } = await setUpRenderer();
    await exportCard(buildCard());

    const crop = { x: 0, y: 0, w: 1, h: 0.2 };
    const { bytes } = await exportCard(buildCard({ layers: [buildLayer({ crop })] }));

    expect(Buffer.from(bytes).indexOf(Buffer.from([0xff, 0xd9]))).toBe(bytes.length - 2);
  });
});

describe('photo', () => {
  test.each(Object.entries(PHOTO_SHAPES))(
    'of shape %s is on a card of the reported size',
    async (_, size) => {
      const card = buildCard({ layers: [buildLayer(size)] });

      const image = await exportWithFiles(card, {
        'photo.jpg': await createSolidJpeg(size, '#0000FF'),
      });

      const pixels = await decodePixels(image.bytes);
      expect(pixels).toMatchObject({ width: 1080, height: image.height });
      expect(getColorDistance(pixels.getColor(540, image.height / 2), [0, 0, 255])).toBeLessThan(8);
    },
  );

  test('shows its crop and nothing else', async () => {
    const size = PHOTO_SHAPES.landscape;
    const photo = paintImage(size, (x, y) => (x >= 800 && y >= 600 ? [0, 0, 255] : [255, 0, 0]));
    const layer = buildLayer({ ...size, crop: { x: 0.5, y: 0.5, w: 0.5, h: 0.5 } });
    const card = buildCard({ layout: 'photoOnly', layers: [layer] });

    const { bytes } = await exportWithFiles(card, { 'photo.jpg': await photo.png().toBuffer() });

    const pixels = await decodePixels(bytes);
    expect(pixels).toMatchObject({ width: 800, height: 600 });
    expect(getColorDistance(pixels.getColor(0, 0), [0, 0, 255])).toBeLessThan(8);
    expect(getColorDistance(pixels.getColor(799, 599), [0, 0, 255])).toBeLessThan(8);
  });

  test('is reduced without aliasing', async () => {
    const size = { width: 3072, height: 256 };
    const stripes = paintImage(size, (x) => (x % 2 ? [0, 0, 0] : [255, 255, 255]));
    const card = buildCard({ layers: [buildLayer(size)] });

    const image = await exportWithFiles(card, { 'photo.jpg': await stripes.png().toBuffer() });

    const { getColor } = await decodePixels(image.bytes);
    const row = Array.from({ length: 800 }, (_, index) => getColor(140 + index, image.height / 2));
    const distances = row.map((color) => getColorDistance(color, [128, 128, 128]));
    expect(Math.max(...distances)).toBeLessThan(8);
  });

  test.each([
    ['cannot be decoded', { 'step4.jpg': NOT_AN_IMAGE }],
    ['is missing', {}],
  ])('of step 4 that %s aborts the export and leaks nothing', async (_, contents) => {
    const { exportCard } = await setUpRenderer(contents);
    const route = buildRoute(['photo.jpg', 'photo.jpg', 'photo.jpg', 'step4.jpg'], {
      place: buildPlace({ mapImageUri: 'map.png' }),
    });
    const listLiveObjects = trackSkiaObjects();

    await expect(exportCard(route)).rejects.toThrow();

    expect(listLiveObjects()).toEqual([RESIZED_COPY]);
  });
});

test.each([
  ['a missing', 'absent.png'],
  ['an undecodable', 'error.html'],
])('%s map image only removes the map panel', async (_, mapImageUri) => {
  const { exportCard } = await setUpRenderer({ 'error.html': NOT_AN_IMAGE });

  const image = await exportCard(buildCard({ place: buildPlace({ mapImageUri }) }));

  const expectedImage = await exportCard(buildCard({ place: buildPlace() }));
  expect(Buffer.compare(image.bytes, expectedImage.bytes)).toBe(0);
});

describe('resources', () => {
  test('a route releases each photo before it reads the next', async () => {
    const paths = ['1.jpg', '2.jpg', '3.jpg', '4.jpg'];
    const photo = await createSolidJpeg(SMALL_SIZE);
    const { files, exportCard } = await setUpRenderer();
    const listLiveObjects = trackSkiaObjects();
    const liveObjectsAtRead = [];
    jest.spyOn(files, 'readFile').mockImplementation(async () => {
      liveObjectsAtRead.push(listLiveObjects());
      return photo;
    });

    await exportCard(buildRoute(paths));

    expect(liveObjectsAtRead).toEqual(
      paths.map((_, index) => ['Surface', ...Array(index).fill(RESIZED_COPY)]),
    );
  });

  test('a leased photo is not read again', async () => {
    const { files, renderer, exportCard } = await setUpRenderer();
    const lease = await renderer.acquirePhoto('photo.jpg');
    const readFile = jest.spyOn(files, 'readFile');

    await exportCard(buildCard());

    expect(readFile).not.toHaveBeenCalled();
    lease.release();
  });

  test.each(['card', 'photoOnly'])('layout %s keeps only the resized copy', async (layout) => {
    const annotations = ['arrow', 'circle', 'text', 'mosaic'].map((type) =>
      buildAnnotation({ type, text: type === 'text' ? 'Here' : null }),
    );
    const card = buildLongestCard('route', 'Gate ', PHOTO_SHAPES.landscape);
    const { exportCard } = await setUpRenderer();
    const listLiveObjects = trackSkiaObjects();

    await exportCard({ ...card, layout, layers: [buildLayer({ annotations, direction: 'left' })] });

    expect(listLiveObjects()).toEqual([RESIZED_COPY]);
  });
});

describe.each([
  ['an uncropped', { x: 0, y: 0, w: 1, h: 1 }],
  ['a cropped', { x: 0.13, y: 0.4, w: 0.51, h: 0.57 }],
  ['a panoramic', { x: 0, y: 0.3, w: 1, h: 0.3 }],
])('%s photo is exported identically, without its file,', (_, crop) => {
  async function expectWarmExport(card, prepareRenderer) {
    const gradient = paintImage(PHOTO_SHAPES.landscape, (x, y) => [x / 7, y / 5, (x * y) % 255]);
    const contents = { 'photo.jpg': await gradient.jpeg().toBuffer() };
    const expectedImage = await exportWithFiles(card, contents);
    const { files, renderer, exportCard } = await setUpRenderer(contents);
    await prepareRenderer(renderer);
    await files.deletePath('photo.jpg');

    expect(Buffer.compare((await exportCard(card)).bytes, expectedImage.bytes)).toBe(0);
  }

  test.each(['card', 'photoOnly'])('after preparation for layout %s', async (layout) => {
    const layer = buildLayer({ crop });
    await expectWarmExport(buildCard({ title: 'Exit', layout, layers: [layer] }), (renderer) =>
      renderer.prepareMeetingPhoto(layer, layout),
    );
  });

  test('after its thumbnail as a route step', async () => {
    const layer = buildLayer({ crop, direction: 'left' });
    await expectWarmExport(buildCard({ kind: 'route', layers: [layer, layer] }), (renderer) =>
      renderer.renderThumbnail(layer, 'en', 256),
    );
  });
});
