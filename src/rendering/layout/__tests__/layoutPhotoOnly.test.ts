import * as fc from 'fast-check';

import { buildLayer } from '../../../../test/support/cardFactory';
import { layoutPhotoOnly } from '../layoutPhotoOnly';

test.each([
  [1600, 1200, 1600, 1200],
  [3072, 2304, 2048, 1536],
  [2304, 3072, 1536, 2048],
  [80, 80, 640, 640],
])('a photo of %i×%i is exported at %i×%i', (width, height, expectedWidth, expectedHeight) => {
  const layout = layoutPhotoOnly([buildLayer({ width, height })]);

  expect([layout.width, layout.height]).toEqual([expectedWidth, expectedHeight]);
});

test('steps are stacked in order, at one width, within 2048 px', () => {
  const edge = fc.integer({ min: 1, max: 3072 });
  const layer = fc.record({ width: edge, height: edge }).map((size) => buildLayer(size));

  fc.assert(
    fc.property(fc.array(layer, { minLength: 1, maxLength: 4 }), (layers) => {
      const { width, height, elements } = layoutPhotoOnly(layers);

      expect(Math.max(width, height)).toBeLessThanOrEqual(2048);
      expect(elements).toMatchObject(layers.map((layer) => ({ layer, rect: { x: 0, width } })));
    }),
    { seed: 1 },
  );
});
