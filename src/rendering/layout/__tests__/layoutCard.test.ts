import * as fc from 'fast-check';

import { buildCard, buildLayer, buildPlace } from '../../../../test/support/cardFactory';
import { buildLongestCard, PHOTO_SHAPES } from '../../../../test/support/extremeCards';
import { allFonts } from '../../../../test/support/nodeFonts';
import { buildLabels } from '../../../../test/support/rendererHarness';
import { MAP_IMAGE_SIZE } from '../../../services/places';
import { loadTypography } from '../../typography';
import { layoutCard } from '../layoutCard';

let typography;

beforeAll(async () => {
  typography = await loadTypography(allFonts);
});

function computeLayout(card, hasMap = true, labels = buildLabels(card)) {
  return layoutCard(card, { typography, labels }, hasMap);
}

const findElements = (layout, type) => layout.elements.filter((element) => element.type === type);
const listTexts = (layout) =>
  findElements(layout, 'text')
    .filter(({ style }) => style.font !== 'icons')
    .map(({ text }) => text);

function intersects(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function getOccupiedRect({ type, rect, modules }) {
  const quietZone = type === 'qrCode' ? (4 * rect.width) / modules.length : 0;
  const [width, height] = [rect.width + 2 * quietZone, rect.height + 2 * quietZone];
  return { x: rect.x - quietZone, y: rect.y - quietZone, width, height };
}

function expectWellFormedLayout(layout) {
  const rects = layout.elements.filter(({ type }) => type !== 'box').map(getOccupiedRect);
  const clippedRects = rects.filter(
    ({ x, y, width, height }) => x < 0 || y < 0 || x + width > 1080 || y + height > layout.height,
  );
  const overlappingRects = rects.filter((rect, index) =>
    rects.slice(index + 1).some((other) => intersects(rect, other)),
  );
  expect(layout.width).toBe(1080);
  expect(Number.isInteger(layout.height)).toBe(true);
  expect(clippedRects).toEqual([]);
  expect(overlappingRects).toEqual([]);

  for (const { rect, layer } of findElements(layout, 'photo')) {
    const scale = Math.max(rect.width, rect.height) / Math.max(layer.width, layer.height);
    expect(Math.abs(rect.width - layer.width * scale)).toBeLessThanOrEqual(1);
    expect(Math.abs(rect.height - layer.height * scale)).toBeLessThanOrEqual(1);
  }
  for (const { rect } of findElements(layout, 'map')) {
    expect(rect.width / rect.height).toBeCloseTo(MAP_IMAGE_SIZE.width / MAP_IMAGE_SIZE.height);
  }
  for (const { rect, modules } of findElements(layout, 'qrCode')) {
    const moduleSize = rect.width / modules.length;
    expect([rect.x, rect.y, moduleSize].every(Number.isInteger)).toBe(true);
    expect(moduleSize).toBeGreaterThanOrEqual((3 * layout.height) / 1280);
  }
}

describe.each(['meeting', 'route'])('a %s card with the longest fields', (kind) => {
  test.each(['W', 'word ', '東', '📍', 'a\n', '\n\na', 'é ', 'aé', `${'東'.repeat(31)}\n`])(
    'filled with %j is well formed',
    (pattern) => {
      for (const size of Object.values(PHOTO_SHAPES)) {
        expectWellFormedLayout(computeLayout(buildLongestCard(kind, pattern, size)));
      }
    },
  );
});

test('any mix of empty fields and photo shapes is well formed', () => {
  const text = fc.constantFrom('', ' ', 'West Exit', '東口 출구 出口 📍', 'Gate '.repeat(12));
  const layer = fc
    .record({
      width: fc.integer({ min: 40, max: 3072 }),
      height: fc.integer({ min: 40, max: 3072 }),
      direction: fc.constantFrom(null, 'left', 'arrive'),
      instruction: text,
    })
    .map((fields) => buildLayer(fields));
  const card = fc.record({
    kind: fc.constantFrom('meeting', 'route'),
    title: text,
    landmark: text,
    note: text,
    dateTime: fc.constant('2027-01-16T18:30'),
    dateMode: fc.constantFrom('none', 'date', 'time', 'both'),
    layers: fc.array(layer, { minLength: 1, maxLength: 4 }),
    place: fc.option(fc.record({ name: text, address: text }).map((fields) => buildPlace(fields))),
  });

  fc.assert(
    fc.property(card, fc.boolean(), (fields, hasMap) =>
      expectWellFormedLayout(computeLayout(buildCard(fields), hasMap)),
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('a title without spaces wraps and keeps every character', () => {
  const title = 'W'.repeat(60);

  const [element] = findElements(computeLayout(buildCard({ title })), 'text');

  expect(element.text).toBe(title);
  expect(element.rect.height).toBeGreaterThan(2 * element.style.fontSize);
});

test('a note keeps its line breaks, with at most one blank line in a row', () => {
  const layout = computeLayout(buildCard({ note: 'Gate B\r\nLevel 2\n\n\n\nCall me\n' }));

  expect(listTexts(layout)).toEqual(['Gate B\nLevel 2\n\nCall me']);
});

test('a note of 250 lines is joined into a paragraph that keeps every line', () => {
  const [text] = listTexts(computeLayout(buildCard({ note: 'a\n'.repeat(250) })));

  expect(text.split(' · ')).toEqual(Array(250).fill('a'));
});

test.each(['{{count}}', '$t(x)', "'; --", '&q=', '%'])('%s is shown as typed', (text) => {
  const card = buildCard({
    title: text,
    landmark: text,
    note: text,
    place: buildPlace({ name: text }),
  });

  expect(listTexts(computeLayout(card)).filter((shown) => shown === text)).toHaveLength(4);
});

test('a place without name or address shows its coordinates and link', () => {
  const card = buildCard({ place: buildPlace({ name: '', address: '' }) });

  expect(listTexts(computeLayout(card, false))).toEqual([
    '35.681236, 139.767125',
    'maps.apple.com/?ll=35.681236,139.767125&q=Pin',
    buildLabels(card).scanHint,
  ]);
});

test('a route shows its steps in order, then its landmark and note', () => {
  const layers = ['First', 'Second'].map((instruction) => buildLayer({ instruction }));
  const card = buildCard({ kind: 'route', layers, landmark: 'Red door', note: 'Ring twice' });

  expect(listTexts(computeLayout(card))).toEqual([
    '1',
    'First',
    '2',
    'Second',
    'Red door',
    'Ring twice',
  ]);
});

test("a step's photo is at most 600 px high", () => {
  const layers = [buildLayer(PHOTO_SHAPES.portrait), buildLayer(PHOTO_SHAPES.screenshot)];

  const photos = findElements(computeLayout(buildCard({ kind: 'route', layers })), 'photo');

  expect(photos.map(({ rect }) => rect.height)).toEqual([600, 600]);
});

test('a long direction name is set smaller instead of being broken', () => {
  const card = buildCard({
    kind: 'route',
    layers: [buildLayer({ direction: 'up' }), buildLayer()],
  });
  const labels = { ...buildLabels(card), directions: { up: 'Hinaufsteigen' } };

  const texts = findElements(computeLayout(card, false, labels), 'text');

  const { rect, style } = texts.find(({ text }) => text === 'Hinaufsteigen');
  expect(rect.height).toBeLessThan(2 * style.fontSize);
});

test('a Chinese instruction wraps at the size of an English one', () => {
  const instructions = ['在面包店路口过马路。', 'Cross at the bakery.'];
  const layers = instructions.map((instruction) => buildLayer({ instruction }));

  const texts = findElements(computeLayout(buildCard({ kind: 'route', layers })), 'text');

  const [chinese, english] = texts.filter(({ text }) => instructions.includes(text));
  expect(chinese.style.fontSize).toBe(english.style.fontSize);
});

test('a title that is slightly too wide stays on one line', () => {
  const layout = computeLayout(buildCard({ title: 'Estación de Atocha, acceso B' }));

  const [{ rect, style }] = findElements(layout, 'text');
  expect(rect.height).toBeLessThan(2 * style.fontSize);
});
