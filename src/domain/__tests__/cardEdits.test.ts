import {
  buildAnnotation,
  buildCard,
  buildLayer,
  buildPlace,
} from '../../../test/support/cardFactory';
import { FULL_CROP, type Card } from '../card';
import { addSteps, moveStep, removeStep, replacePhoto } from '../cardEdits';
import { attachMapImage } from '../place';

const buildLayers = (ids: string) => [...ids].map((id) => buildLayer({ id })) as Card['layers'];
const buildRoute = (ids: string) => buildCard({ kind: 'route', layers: buildLayers(ids) });
const getLayerIds = ({ layers }: Card) => layers.map(({ id }) => id).join('');

test('a route takes steps up to its fourth', () => {
  expect(getLayerIds(addSteps(buildRoute('abc'), buildLayers('de')))).toBe('abcd');
});

test('the only step cannot be removed', () => {
  expect(getLayerIds(removeStep(buildRoute('a'), 'a'))).toBe('a');
});

test.each([
  [0, 2, 'bca'],
  [2, 0, 'cab'],
  [0, -1, 'abc'],
  [2, 3, 'abc'],
  [-1, 0, 'abc'],
])('moving a step from index %d to %d gives %s', (fromIndex, toIndex, expectedIds) => {
  expect(getLayerIds(moveStep(buildRoute('abc'), fromIndex, toIndex))).toBe(expectedIds);
});

test('a new photo keeps the instruction but not the crop or annotations', () => {
  const crop = { x: 0.1, y: 0.1, w: 0.5, h: 0.5 };
  const layer = buildLayer({ instruction: 'Turn left', crop, annotations: [buildAnnotation()] });
  const photo = { sourceUri: 'new.jpg', width: 30, height: 40 };

  expect(replacePhoto(layer, photo)).toMatchObject({
    ...photo,
    instruction: 'Turn left',
    crop: FULL_CROP,
    annotations: [],
  });
});

test('a late map image does not attach to a newer place', () => {
  const card = buildCard({ place: buildPlace({ id: 'newer' }) });

  expect(attachMapImage(card, 'older', 'map.png').place.mapImageUri).toBeNull();
});
