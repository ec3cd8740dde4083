import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { CANVAS_SIZE, flushFrames, startGesture } from '../../../../test/support/canvasGestures';
import { getColorAt, rasterizeDrawing } from '../../../../test/support/skiaPixels';
import { ANNOTATION_COLORS } from '../../../domain/annotationColors';
import { drawAnnotations } from '../../../rendering/annotations/drawAnnotations';
import { buildShape, captureCanvas, PHOTO_COLOR, renderEditorCanvas } from './canvasHarness';

const DRAG_START = { x: 200, y: 150, translationX: 0, translationY: 0 };

afterEach(() => jest.restoreAllMocks());

/** Drags an arrow among other annotations and returns the work that one frame causes. */
async function measureDragFrame(annotationCount) {
  const others = Array.from({ length: annotationCount - 1 }, (_, index) =>
    buildShape(['mosaic', 'circle', 'text'][index % 3], { x: 50 }),
  );
  const { typography, onRender, onChange } = await renderEditorCanvas([
    ...others,
    buildShape('arrow'),
  ]);
  const drag = await startGesture('editor-drag', DRAG_START);
  await flushFrames();

  const createParagraph = jest.spyOn(typography, 'createParagraph');
  const createPaint = jest.spyOn(Skia, 'Paint');
  onRender.mockClear();
  await drag.update({ translationX: 30 });
  await flushFrames();
  const work = {
    commitCount: onRender.mock.calls.length,
    changeCount: onChange.mock.calls.length,
    textLayoutCount: createParagraph.mock.calls.length,
    paintCount: createPaint.mock.calls.length,
  };
  jest.restoreAllMocks();
  screen.unmount();
  return work;
}

test('a drag frame causes no React commit, change or text layout', async () => {
  expect(await measureDragFrame(10)).toMatchObject({
    commitCount: 0,
    changeCount: 0,
    textLayoutCount: 0,
  });
});

test('a drag frame draws as many shapes at 100 annotations as at 10', async () => {
  const { paintCount } = await measureDragFrame(10);
  expect(paintCount).toBeGreaterThan(0);
  expect(await measureDragFrame(100)).toMatchObject({ paintCount });
});

test('a dragged shape follows the finger and stays there until the new layer arrives', async () => {
  await renderEditorCanvas([buildShape('arrow')]);
  const drag = await startGesture('editor-drag', DRAG_START);
  await drag.update({ translationX: 100 });
  const imageDuringDrag = await captureCanvas();
  await drag.end();
  const imageAfterDrag = await captureCanvas();

  expect(getColorAt(imageDuringDrag, { x: 200, y: 160 })).toBe(PHOTO_COLOR);
  expect(getColorAt(imageDuringDrag, { x: 300, y: 160 })).toBe(ANNOTATION_COLORS.red);
  expect(imageAfterDrag.encodeToBase64()).toBe(imageDuringDrag.encodeToBase64());
});

test('the canvas shows the same pixels as an export of the same size', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(1);
  const { layer, image, typography, language } = await renderEditorCanvas([
    buildShape('mosaic', { x: 60, rotation: 20 }),
    buildShape('text'),
    buildShape('arrow', { x: 320 }),
  ]);
  const destination = { x: 0, y: 0, ...CANVAS_SIZE };
  const exported = rasterizeDrawing(CANVAS_SIZE, (canvas) => {
    canvas.drawImage(image, 0, 0);
    drawAnnotations(canvas, layer, destination, { typography, language });
  });
  expect((await captureCanvas()).encodeToBase64()).toBe(exported.encodeToBase64());
});
