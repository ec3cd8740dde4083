import { Skia } from '@shopify/react-native-skia';

import { buildAnnotation, buildLayer } from '../../../../test/support/cardFactory';
import { latinFonts } from '../../../../test/support/nodeFonts';
import { getColorAt, rasterizeDrawing } from '../../../../test/support/skiaPixels';
import { ANNOTATION_COLORS } from '../../../domain/annotationColors';
import { getAnnotationBox } from '../../../domain/annotations/annotationBox';
import { FULL_CROP } from '../../../domain/card';
import { applyCrop } from '../../../domain/crop/applyCrop';
import { drawImage } from '../../drawImage';
import { loadTypography } from '../../typography';
import { changeLabelText } from '../changeLabelText';
import { drawAnnotations } from '../drawAnnotations';
import { getLabelTextColor } from '../labelText';
import { measureMosaicColor } from '../measureMosaicColor';

const PHOTO_SIZE = { width: 1600, height: 1200 };
const DESTINATION = { x: 0, y: 0, width: 400, height: 300 };
const PHOTO_COLOR = '#336699';
let textContext;

beforeAll(async () => {
  textContext = { typography: await loadTypography(latinFonts), language: 'en' };
});

/** A uniform photo, with `detailColor` on exactly the pixels that `annotations` cover. */
function createPhoto(annotations = [], detailColor = PHOTO_COLOR) {
  return rasterizeDrawing(PHOTO_SIZE, (canvas) => {
    canvas.drawColor(Skia.Color(PHOTO_COLOR));
    const paint = Skia.Paint();
    paint.setAntiAlias(false);
    paint.setColor(Skia.Color(detailColor));
    for (const annotation of annotations) {
      const { center, width, height, rotation } = getAnnotationBox(annotation, buildLayer());
      canvas.save();
      canvas.rotate(rotation, center.x, center.y);
      canvas.drawRect({ x: center.x - width / 2, y: center.y - height / 2, width, height }, paint);
      canvas.restore();
    }
  });
}

function renderLayer(layer, photo = createPhoto(), destination = DESTINATION) {
  const size = { width: Math.ceil(destination.width) + 20, height: Math.ceil(destination.height) };
  return rasterizeDrawing(size, (canvas) => {
    canvas.drawColor(Skia.Color('#000000'));
    drawImage(canvas, photo, layer.crop, destination);
    drawAnnotations(canvas, layer, destination, textContext);
  });
}

const renderAnnotations = (...annotations) => renderLayer(buildLayer({ annotations }));
const encodeImage = (image) => image.encodeToBase64();
const buildMosaic = (fields) => buildAnnotation({ type: 'mosaic', color: '#808080', ...fields });

describe('a mosaic', () => {
  describe.each([
    ['upright', { x: 0.303, y: 0.407, w: 0.2, h: 0.1 }, FULL_CROP],
    ['rotated', { rotation: 33 }, FULL_CROP],
    ['half outside the photo', { x: 0.9, y: 0.9, w: 0.2, h: 0.2 }, FULL_CROP],
    ['cut by a crop', {}, { x: 0.5, y: 0.4, w: 0.5, h: 0.5 }],
  ])('%s', (_name, fields, crop) => {
    test.each([97.4, 283, 560, 1080, 2400])('leaks no covered pixel at width %d', (width) => {
      const annotations = [buildMosaic(fields)];
      const layer = applyCrop(buildLayer({ annotations }), crop);
      const destination = { x: 0.4, y: 0, width, height: width * 0.75 };
      const [first, second] = ['#FFFFFF', '#000000'].map((color) =>
        encodeImage(renderLayer(layer, createPhoto(annotations, color), destination)),
      );
      expect(first === second).toBe(true);
    });
  });

  test('has five cells across its short side', () => {
    const image = renderAnnotations(buildMosaic({ id: 'a', x: 0, y: 0, w: 0.25, h: 1 }));
    const row = Array.from({ length: 100 }, (_, x) => getColorAt(image, { x, y: 10 }));
    const edges = row.flatMap((color, x) => (x > 0 && color !== row[x - 1] ? [x] : []));
    expect(edges).toEqual([20, 40, 60, 80]);
  });

  test('is drawn below an annotation that was added earlier', () => {
    const image = renderAnnotations(buildAnnotation(), buildMosaic({ x: 0, y: 0, w: 1, h: 1 }));
    expect(getColorAt(image, { x: 200, y: 160 })).toBe(ANNOTATION_COLORS.red);
  });

  test('is clipped to the destination', () => {
    const image = renderAnnotations(buildMosaic({ x: 0.9, w: 0.3 }));
    expect(getColorAt(image, { x: 400, y: 130 })).toBe('#000000');
  });
});

describe('measureMosaicColor', () => {
  test('ignores the pixels inside the region and inside a neighbouring mosaic', () => {
    const annotations = [buildMosaic({ rotation: 20 }), buildMosaic({ x: 0.56 })];
    const photo = createPhoto(annotations, '#FF0000');
    expect(measureMosaicColor(photo, buildLayer({ annotations }), annotations[0])).toBe(
      PHOTO_COLOR,
    );
  });

  test.each([
    ['covers the photo', { x: 0, y: 0, w: 1, h: 1 }],
    ['is outside the photo', { x: 2 }],
  ])('returns a neutral colour for a region that %s', (_name, fields) => {
    expect(measureMosaicColor(createPhoto(), buildLayer(), buildMosaic(fields))).toBe('#8C8782');
  });
});

test.each([
  [0, { x: 212, y: 143 }, { x: 212, y: 127 - 20 }],
  [180, { x: 212, y: 127 }, { x: 212, y: 143 + 20 }],
])('an arrow at %d° is wide at its head and narrow at its tail', (rotation, head, tail) => {
  const image = renderAnnotations(buildAnnotation({ rotation }));
  expect(getColorAt(image, head)).toBe(ANNOTATION_COLORS.red);
  expect(getColorAt(image, tail)).not.toBe(ANNOTATION_COLORS.red);
});

test('a circle is a ring with a white outline', () => {
  const circle = buildAnnotation({ type: 'circle', x: 0.25, y: 0.25, w: 0.5, h: 0.5 });
  const image = renderAnnotations({ ...circle, strokeWidth: 40 });
  const colors = [93, 100, 200].map((x) => getColorAt(image, { x, y: 150 }));
  expect(colors).toEqual(['#FFFFFF', ANNOTATION_COLORS.red, PHOTO_COLOR]);
});

describe('a label', () => {
  const layer = buildLayer();
  const setText = (annotation, text) => changeLabelText(annotation, layer, text, textContext);
  const buildLabel = (h = 0.1) => setText(buildAnnotation({ type: 'text', text: '', h }), 'Exit');

  test.each([
    ['red', '#FFFFFF'],
    ['blue', '#FFFFFF'],
    ['black', '#FFFFFF'],
    ['yellow', '#1A1714'],
    ['orange', '#1A1714'],
  ])('on %s has the text colour %s', (name, expected) => {
    expect(getLabelTextColor(ANNOTATION_COLORS[name])).toBe(expected);
  });

  test('draws its text', () => {
    const label = buildLabel();
    const [first, second] = ['Exit', 'Exif'].map((text) =>
      encodeImage(renderAnnotations({ ...label, text })),
    );
    expect(first === second).toBe(false);
  });

  test('keeps its centre and font size when the text grows', () => {
    const label = buildLabel();
    const changed = setText(label, 'West exit');
    expect(changed.w).toBeGreaterThan(label.w * 1.5);
    expect(changed.h).toBeCloseTo(label.h);
    expect(changed.x + changed.w / 2).toBeCloseTo(label.x + label.w / 2);
  });

  test('wraps 60 characters without spaces', () => {
    const label = buildLabel(0.05);
    expect(setText(label, 'W'.repeat(60)).h).toBeGreaterThan(label.h * 2);
  });

  test('shrinks to fit the photo', () => {
    expect(setText(buildLabel(0.4), 'Outside the ticket gates').w).toBeLessThan(1);
  });
});
