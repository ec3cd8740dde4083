import { buildCard, buildLayer } from '../../../../test/support/cardFactory';
import { cardSchema } from '../../card';
import { getCropRect } from '../../cropRect';
import { getAnnotationBox, getBoxBounds } from '../annotationBox';
import { createAnnotation } from '../createAnnotation';
import { getThickness, setThickness, THICKNESSES } from '../thickness';

const TYPES = ['arrow', 'circle', 'text', 'mosaic'];

function createAnnotationOnLayer(layer, type, visibleRect = getCropRect(layer)) {
  const text = 'Second floor, outside the ticket gates';
  return createAnnotation({ id: 'new', type, color: '#E5322D', text, layer, visibleRect });
}

describe.each(TYPES)('a new %s', (type) => {
  test.each([
    ['an 80×80 photo', { width: 80, height: 80 }, undefined],
    ['a panorama', { width: 3072, height: 300 }, undefined],
    ['a tall screenshot', { width: 400, height: 3072 }, undefined],
    ['a zoomed view', {}, { x: 1300, y: 100, width: 200, height: 300 }],
  ])('is valid and entirely visible on %s', (_name, size, zoomedRect) => {
    const layer = buildLayer(size);
    const visibleRect = zoomedRect ?? getCropRect(layer);
    const annotation = createAnnotationOnLayer(layer, type, visibleRect);
    const bounds = getBoxBounds(getAnnotationBox(annotation, layer));

    cardSchema.parse(buildCard({ layers: [{ ...layer, annotations: [annotation] }] }));
    expect(bounds.x + bounds.width / 2).toBeCloseTo(visibleRect.x + visibleRect.width / 2);
    expect(bounds.y + bounds.height / 2).toBeCloseTo(visibleRect.y + visibleRect.height / 2);
    expect(bounds.width).toBeLessThan(visibleRect.width);
    expect(bounds.height).toBeLessThan(visibleRect.height);
  });
});

test('consecutive annotations get different positions', () => {
  const layer = buildLayer();
  for (let count = 0; count < 7; count += 1)
    layer.annotations.push(createAnnotationOnLayer(layer, 'circle'));
  expect(new Set(layer.annotations.map(({ y }) => y)).size).toBe(7);
});

describe.each(['arrow', 'circle'])('the thickness of an %s', (type) => {
  const layer = buildLayer();
  const annotation = createAnnotationOnLayer(layer, type);

  test('starts as medium', () => {
    expect(getThickness(annotation, layer)).toBe('medium');
  });

  test.each(THICKNESSES)('becomes %s without a change of position or length', (thickness) => {
    const changed = setThickness(annotation, layer, thickness);
    expect(getThickness(changed, layer)).toBe(thickness);
    expect(changed.x + changed.w / 2).toBeCloseTo(0.5);
    expect(changed.h).toBeCloseTo(annotation.h);
  });
});

test('a label added after an arrow starts at its tail, clear of the head', () => {
  const layer = buildLayer();
  const arrow = createAnnotationOnLayer(layer, 'arrow');
  const label = createAnnotationOnLayer({ ...layer, annotations: [arrow] }, 'text');
  expect(label.y + label.h).toBeGreaterThan(arrow.y);
  expect(label.y + label.h).toBeLessThan(arrow.y + arrow.h / 4);
});

test('an arrow added at a moderate zoom has its usual size on the card', () => {
  const layer = buildLayer();
  const zoomedRect = { x: 0, y: 0, width: 1000, height: 750 };
  expect(createAnnotationOnLayer(layer, 'arrow', zoomedRect).h).toBeCloseTo(
    createAnnotationOnLayer(layer, 'arrow').h,
  );
});
