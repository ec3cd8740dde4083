import { buildAnnotation, buildLayer } from '../../../test/support/cardFactory';
import { getAnnotationBox, getBoxBounds } from '../annotations/annotationBox';
import { applyCrop } from '../crop/applyCrop';
import { coverFaces, isFaceVisible } from '../faces';

const FACE = { x: 400, y: 300, width: 100, height: 100 };
const COVER = { id: 'cover', face: FACE, color: '#808080' };

test('a mosaic extends past the face, most of all over the hair', () => {
  const layer = coverFaces(buildLayer(), [COVER]);

  const bounds = getBoxBounds(getAnnotationBox(layer.annotations[0], layer));

  expect(Object.values(bounds).map(Math.round)).toEqual([370, 250, 160, 180]);
});

test('a covered face is not covered again', () => {
  const layer = coverFaces(buildLayer(), [COVER]);

  expect(coverFaces(layer, [{ ...COVER, id: 'second' }]).annotations).toHaveLength(1);
});

test('a face stays covered after a crop', () => {
  const layer = applyCrop(coverFaces(buildLayer(), [COVER]), { x: 0.2, y: 0.1, w: 0.5, h: 0.5 });

  expect(isFaceVisible(FACE, layer)).toBe(false);
});

test('a half-covered face is visible', () => {
  const leftHalf = buildAnnotation({ type: 'mosaic', x: 0, y: 0, w: 450 / 1600, h: 1 });

  expect(isFaceVisible(FACE, buildLayer({ annotations: [leftHalf] }))).toBe(true);
});

test('a circle does not hide a face', () => {
  const circle = buildAnnotation({ type: 'circle', x: 0, y: 0, w: 1, h: 1 });

  expect(isFaceVisible(FACE, buildLayer({ annotations: [circle] }))).toBe(true);
});

test('a face outside the crop is not visible', () => {
  expect(isFaceVisible(FACE, buildLayer({ crop: { x: 0.5, y: 0, w: 0.5, h: 1 } }))).toBe(false);
});
