import { buildAnnotation, buildCard, buildLayer } from '../../../test/support/cardFactory';
import { latinFonts } from '../../../test/support/nodeFonts';
import { createTestRenderer } from '../../../test/support/rendererHarness';
import { decodePixels, getColorDistance, paintImage } from '../../../test/support/testImages';
import { loadTypography } from '../typography';

const GREY = [120, 120, 120];
const MAGENTA = [255, 0, 255];

let typography;

beforeAll(async () => {
  typography = await loadTypography(latinFonts);
});

function buildMosaicLayer(size, mosaic) {
  const annotations = [
    buildAnnotation({ id: 'mosaic', type: 'mosaic', color: '#787878', ...mosaic }),
  ];
  return buildLayer({ ...size, annotations });
}

/** Returns a renderer whose photo is grey, with `color` from `inset` pixels inside the mosaic. */
async function setUpRenderer({ width, height, annotations: [mosaic] }, color, inset) {
  const [centerX, centerY] = [
    (mosaic.x + mosaic.w / 2) * width,
    (mosaic.y + mosaic.h / 2) * height,
  ];
  const [halfWidth, halfHeight] = [(mosaic.w * width) / 2, (mosaic.h * height) / 2];
  const angle = (mosaic.rotation * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const { abs } = Math;
  const photo = paintImage({ width, height }, (x, y) => {
    const [deltaX, deltaY] = [x + 0.5 - centerX, y + 0.5 - centerY];
    const isInside =
      abs(deltaX * cosine + deltaY * sine) <= halfWidth - inset &&
      abs(deltaY * cosine - deltaX * sine) <= halfHeight - inset;
    return isInside ? color : GREY;
  });
  return createTestRenderer(typography, { 'photo.jpg': await photo.png().toBuffer() });
}

test('photos that differ only inside a mosaic give identical exports and thumbnails', async () => {
  const layer = buildMosaicLayer(
    { width: 2301, height: 3071 },
    { x: 0.31, y: 0.23, w: 0.2, h: 0.13 },
  );
  const cards = [
    buildCard({ layers: [layer] }),
    buildCard({ layers: [layer], layout: 'photoOnly' }),
    buildCard({ layers: [layer, layer], kind: 'route' }),
    buildCard({ layers: [layer, layer, layer, layer], kind: 'route', layout: 'photoOnly' }),
  ];
  async function renderAll(color) {
    const { renderer, exportCard } = await setUpRenderer(layer, color, 16);
    const lease = await renderer.acquirePhoto(layer.sourceUri);
    const images = [await renderer.renderThumbnail(layer, 'en', 256)];
    for (const card of cards) images.push((await exportCard(card)).bytes);
    lease.release();
    return images;
  }

  const [first, second] = [await renderAll(GREY), await renderAll(MAGENTA)];

  expect(first.map((bytes, index) => Buffer.compare(bytes, second[index]))).toEqual([
    0, 0, 0, 0, 0,
  ]);
});

test.each([
  ['half outside the photo', { x: 0.8, y: 0.7, w: 0.4, h: 0.6 }, 0],
  // A rotated edge crosses pixels, so the test colour starts one pixel inside it.
  ['rotated', { x: 0.7, y: 0.3, w: 0.4, h: 0.3, rotation: 30 }, 1],
])('a mosaic that is %s covers every pixel', async (_, mosaic, inset) => {
  const layer = buildMosaicLayer({ width: 800, height: 600 }, mosaic);
  const { exportCard } = await setUpRenderer(layer, MAGENTA, inset);

  const { bytes } = await exportCard(buildCard({ layers: [layer], layout: 'photoOnly' }));

  const { width, height, getColor } = await decodePixels(bytes);
  const colors = Array.from({ length: width * height }, (_, i) => getColor(i % width, i / width));
  expect(colors.filter(([red, green]) => red - green > 24)).toHaveLength(0);
});

test('the thumbnail and the export show the same cells', async () => {
  const layer = buildMosaicLayer({ width: 1000, height: 1000 }, { x: 0.2, y: 0.2, w: 0.5, h: 0.5 });
  const { renderer, exportCard } = await setUpRenderer(layer, MAGENTA, 0);

  const thumbnail = await decodePixels(await renderer.renderThumbnail(layer, 'en', 250));
  const { bytes } = await exportCard(buildCard({ layers: [layer], layout: 'photoOnly' }));

  const exported = await decodePixels(bytes);
  const cellCenters = [250, 350, 450, 550, 650];
  const distances = cellCenters.flatMap((x) =>
    cellCenters.map((y) =>
      getColorDistance(exported.getColor(x, y), thumbnail.getColor(x / 4, y / 4)),
    ),
  );
  expect(Math.max(...distances)).toBeLessThan(5);
});

test('a mosaic over the rounded corners of a photo leaves no trace of it', async () => {
  const layer = buildMosaicLayer({ width: 800, height: 600 }, { x: 0, y: 0, w: 1, h: 1 });
  const card = buildCard({ kind: 'route', layers: [layer] });
  const exportPhoto = async (color) => (await setUpRenderer(layer, color, 0)).exportCard(card);

  const [first, second] = [await exportPhoto(GREY), await exportPhoto(MAGENTA)];

  expect(Buffer.compare(first.bytes, second.bytes)).toBe(0);
});
