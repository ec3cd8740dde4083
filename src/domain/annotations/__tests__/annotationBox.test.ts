import { buildAnnotation, buildLayer } from '../../../../test/support/cardFactory';
import { containsPoint, setAnnotationBox, getAnnotationBox } from '../annotationBox';

const layer = buildLayer({ crop: { x: 0.25, y: 0.5, w: 0.5, h: 0.5 } });
const box = { center: { x: 800, y: 780 }, width: 400, height: 60, rotation: 0 };
const mosaic = setAnnotationBox(buildAnnotation({ type: 'mosaic', rotation: 30 }), layer, box);

test('stores a box as fractions of the cropped photo', () => {
  expect(mosaic).toMatchObject({ x: 0.25, y: 0.25, w: 0.5, h: 0.1, rotation: 0 });
});

test('converts the fractions back to source pixels', () => {
  expect(getAnnotationBox(mosaic, layer)).toEqual({
    center: { x: 800, y: 780 },
    width: 400,
    height: 60,
    rotation: 0,
  });
});

test.each([
  [0, { x: 990, y: 780 }, true],
  [0, { x: 800, y: 900 }, false],
  [45, { x: 900, y: 880 }, true],
  [45, { x: 900, y: 680 }, false],
  [90, { x: 800, y: 975 }, true],
  [90, { x: 990, y: 780 }, false],
])('at %d° containsPoint(%j) is %s', (rotation, point, expected) => {
  expect(containsPoint({ ...mosaic, rotation }, layer, point)).toBe(expected);
});
