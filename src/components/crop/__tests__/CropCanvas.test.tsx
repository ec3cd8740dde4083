import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import {
  CANVAS_SIZE,
  dragCropFrame,
  layoutCropCanvas,
} from '../../../../test/support/canvasGestures';
import { getColorAt } from '../../../../test/support/skiaPixels';
import { ANNOTATION_COLORS } from '../../../domain/annotationColors';
import { projectPoint } from '../../../domain/annotations/viewport';
import { applyCrop } from '../../../domain/crop/applyCrop';
import { getCropView } from '../../../domain/crop/cropFrame';
import {
  buildShape,
  captureCanvas,
  loadSceneProps,
  PHOTO_COLOR,
} from '../../canvas/__tests__/canvasHarness';
import { CropCanvas } from '../CropCanvas';

const CROP = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };

/** Converts fractions of the photo to a canvas point. */
function getPoint(x, y) {
  const sourcePoint = { x: x * CANVAS_SIZE.width, y: y * CANVAS_SIZE.height };
  return projectPoint(sourcePoint, getCropView(CANVAS_SIZE, CANVAS_SIZE));
}

async function renderCropCanvas(ratio = 'free', annotations = []) {
  const { layer, ...props } = await loadSceneProps(annotations);
  const onChange = jest.fn();
  render(
    <CropCanvas
      {...props}
      layer={applyCrop(layer, CROP)}
      crop={CROP}
      ratio={ratio}
      onChange={onChange}
    />,
    { wrapper: GestureHandlerRootView },
  );
  layoutCropCanvas();
  return onChange;
}

function expectOneChange(onChange, changedFields) {
  expect(onChange).toHaveBeenCalledTimes(1);
  for (const [key, value] of Object.entries({ ...CROP, ...changedFields })) {
    expect(onChange.mock.lastCall[0][key]).toBeCloseTo(value);
  }
}

test.each([
  ['a corner', 'free', [0.25, 0.25], [0.1, 0.4], { x: 0.1, y: 0.4, w: 0.65, h: 0.35 }],
  ['an edge', 'free', [0.75, 0.5], [0.9, 0.6], { w: 0.65 }],
  ['an edge', '4:3', [0.75, 0.5], [0.95, 0.5], { y: 0.15, w: 0.7, h: 0.7 }],
  ['the frame', 'free', [0.5, 0.5], [1, 0.4], { x: 0.5, y: 0.15 }],
])('dragging %s at the ratio %s changes the crop', async (_name, ratio, from, to, expected) => {
  const onChange = await renderCropCanvas(ratio);
  await dragCropFrame(getPoint(...from), getPoint(...to));
  expectOneChange(onChange, expected);
});

test('a drag away from the frame changes nothing', async () => {
  const onChange = await renderCropCanvas();
  await dragCropFrame(getPoint(0, 0), getPoint(0.5, 0.5));
  expect(onChange).not.toHaveBeenCalled();
});

test.each([
  ['moveRight', { x: 0.3 }],
  ['enlarge', { x: 0.2, y: 0.2, w: 0.6, h: 0.6 }],
])('a screen reader performs %s', async (actionName, expected) => {
  const onChange = await renderCropCanvas();
  fireEvent(screen.getByLabelText('Crop frame'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  expectOneChange(onChange, expected);
});

test('shows the annotations, and dims the photo outside the frame only', async () => {
  await renderCropCanvas('free', [buildShape('arrow')]);
  const image = await captureCanvas();
  expect(getColorAt(image, { x: 200, y: 160 })).toBe(ANNOTATION_COLORS.red);
  expect(getColorAt(image, { x: 140, y: 105 })).toBe(PHOTO_COLOR);
  expect(getColorAt(image, { x: 60, y: 50 })).not.toBe(PHOTO_COLOR);
});
