import * as fc from 'fast-check';

import { FULL_CROP } from '../../card';
import { getCropRect } from '../../cropRect';
import { dragCropHandle, findCropHandle } from '../cropFrame';
import { ASPECT_RATIOS, CROP_RATIOS, fitCropToRatio } from '../cropRatios';

const photoSize = { width: 1600, height: 1200 };
const frame = { x: 400, y: 300, width: 800, height: 600 };

test.each([
  [
    { x: 385, y: 290 },
    { x: -1, y: -1 },
  ],
  [
    { x: 1190, y: 600 },
    { x: 1, y: 0 },
  ],
  [
    { x: 800, y: 600 },
    { x: 0, y: 0 },
  ],
  [{ x: 800, y: 950 }, null],
])('a touch at %j finds the handle %j', (point, expected) => {
  expect(findCropHandle(frame, point)).toEqual(expected);
});

test('a free edge moves alone', () => {
  const limits = { photoSize, aspectRatio: null };
  const result = dragCropHandle(frame, { x: -1, y: 0 }, { x: 100, y: 70 }, limits);
  expect(result).toEqual({ ...frame, x: 500, width: 700 });
});

test('a corner with a fixed ratio keeps the opposite corner', () => {
  const limits = { photoSize, aspectRatio: 4 / 3 };
  const result = dragCropHandle(frame, { x: 1, y: 1 }, { x: -400, y: -300 }, limits);
  expect(result).toEqual({ ...frame, width: 400, height: 300 });
});

test('any drags keep the frame inside the photo, at its ratio and above the minimum size', () => {
  const side = fc.constantFrom(-1, 0, 1);
  const distance = fc.integer({ min: -2000, max: 2000 });
  const drag = fc.tuple(fc.record({ x: side, y: side }), fc.record({ x: distance, y: distance }));
  fc.assert(
    fc.property(fc.constantFrom(...CROP_RATIOS), fc.array(drag), (ratio, drags) => {
      const limits = { photoSize, aspectRatio: ASPECT_RATIOS[ratio] };
      const { x, y, width, height } = drags.reduce(
        (rect, [handle, translation]) => dragCropHandle(rect, handle, translation, limits),
        getCropRect({ ...photoSize, crop: fitCropToRatio(FULL_CROP, photoSize, ratio) }),
      );
      expect(Math.min(x, y, 1600 - x - width, 1200 - y - height)).toBeGreaterThan(-1e-6);
      expect(Math.min(width, height)).toBeGreaterThan(143.9);
      if (limits.aspectRatio) expect(width / height).toBeCloseTo(limits.aspectRatio);
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe('fitCropToRatio', () => {
  test('measures the ratio in pixels', () => {
    expect(fitCropToRatio(FULL_CROP, photoSize, '1:1')).toEqual({ x: 0.125, y: 0, w: 0.75, h: 1 });
  });

  test.each([
    ['a full', FULL_CROP],
    ['a partial', { x: 0.25, y: 0.25, w: 0.5, h: 0.5 }],
  ])('does not shrink %s crop when ratios alternate', (_name, crop) => {
    const result = ['1:1', '3:4', 'free', '4:3'].reduce(
      (current, ratio) => fitCropToRatio(current, photoSize, ratio),
      crop,
    );
    for (const key of ['x', 'y', 'w', 'h']) expect(result[key]).toBeCloseTo(crop[key]);
  });
});
