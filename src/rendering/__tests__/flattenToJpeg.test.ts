import sharp from 'sharp';

import { decodePixels, getColorDistance } from '../../../test/support/testImages';
import { flattenToJpeg } from '../flattenToJpeg';

function createImage(background) {
  return sharp({ create: { width: 40, height: 30, channels: 4, background } });
}

test.each([
  ['transparent pixels white', createImage('#00000000'), [255, 255, 255]],
  ['translucent pixels lighter', createImage('#FF000080'), [255, 127, 127]],
  [
    'greyscale pixels grey',
    createImage('#808080').removeAlpha().toColourspace('b-w'),
    [128, 128, 128],
  ],
  ['16-bit pixels 8-bit', createImage('#0000FF').toColourspace('rgb16'), [0, 0, 255]],
])('makes %s', async (_, image, expectedColor) => {
  const bytes = flattenToJpeg(await image.png().toBuffer());

  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 30 });
  const { getColor } = await decodePixels(bytes);
  expect(getColorDistance(getColor(20, 15), expectedColor)).toBeLessThan(4);
});

test.each(['', '%PDF-1.7'])('throws on the content %j', (content) => {
  expect(() => flattenToJpeg(Buffer.from(content))).toThrow('Cannot decode');
});
