import * as fc from 'fast-check';

import { buildAnnotation, buildLayer } from '../../../../test/support/cardFactory';
import { applyCrop } from '../applyCrop';

const createDoubleArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const cropArbitrary = fc
  .record({
    left: createDoubleArbitrary(0, 1),
    top: createDoubleArbitrary(0, 1),
    w: createDoubleArbitrary(0.02, 1),
    h: createDoubleArbitrary(0.02, 1),
  })
  .map(({ left, top, w, h }) => ({ x: left * (1 - w), y: top * (1 - h), w, h }));
const annotationArbitrary = fc
  .record({
    x: createDoubleArbitrary(-0.5, 1),
    y: createDoubleArbitrary(-0.5, 1),
    w: createDoubleArbitrary(0.01, 1),
    h: createDoubleArbitrary(0.01, 1),
    rotation: createDoubleArbitrary(0, 360),
  })
  .map(buildAnnotation);

test('an annotation stays on the same source pixels through any sequence of crops', () => {
  fc.assert(
    fc.property(annotationArbitrary, fc.array(cropArbitrary), (original, crops) => {
      const { crop, annotations } = crops.reduce(
        applyCrop,
        buildLayer({ annotations: [original] }),
      );
      const [{ x, y, w, h, rotation, strokeWidth }] = annotations;

      expect(crop.x + x * crop.w).toBeCloseTo(original.x, 9);
      expect(crop.y + y * crop.h).toBeCloseTo(original.y, 9);
      expect(w * crop.w).toBeCloseTo(original.w, 9);
      expect(h * crop.h).toBeCloseTo(original.h, 9);
      expect([rotation, strokeWidth]).toEqual([original.rotation, original.strokeWidth]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an annotation that the crop excludes is kept outside 0–1', () => {
  const layer = buildLayer({ annotations: [buildAnnotation({ x: 0.1, w: 0.1 })] });
  const [annotation] = applyCrop(layer, { x: 0.5, y: 0, w: 0.5, h: 1 }).annotations;
  expect(annotation.x).toBeCloseTo(-0.8);
});
