import { buildAnnotation, buildLayer } from '../../../test/support/cardFactory';
import { PHOTO_SHAPES } from '../../../test/support/extremeCards';
import { latinFonts } from '../../../test/support/nodeFonts';
import { createTestRenderer } from '../../../test/support/rendererHarness';
import { createSolidJpeg, decodePixels, getColorDistance } from '../../../test/support/testImages';
import { loadTypography } from '../typography';

const BLUE = [0, 0, 255];

async function renderThumbnailPixels(layer) {
  const photo = await createSolidJpeg({ width: layer.width, height: layer.height }, '#0000FF');
  const { renderer } = createTestRenderer(await loadTypography(latinFonts), { 'photo.jpg': photo });
  return decodePixels(await renderer.renderThumbnail(layer, 'en', 256));
}

test.each(Object.entries(PHOTO_SHAPES))('a photo of shape %s fills the square', async (_, size) => {
  const pixels = await renderThumbnailPixels(buildLayer(size));

  expect(pixels).toMatchObject({ width: 256, height: 256 });
  expect(getColorDistance(pixels.getColor(0, 0), BLUE)).toBeLessThan(8);
  expect(getColorDistance(pixels.getColor(255, 255), BLUE)).toBeLessThan(8);
});

test('an arrow near the end of a panorama is in view', async () => {
  const arrow = buildAnnotation({ x: 0.83, y: 0.1, w: 0.06, h: 0.8, color: '#FF0000' });

  const pixels = await renderThumbnailPixels(
    buildLayer({ ...PHOTO_SHAPES.panorama, annotations: [arrow] }),
  );

  expect(getColorDistance(pixels.getColor(128, 170), [255, 0, 0])).toBeLessThan(30);
});
