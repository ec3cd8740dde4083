import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  doubleTapCanvas,
  dragOnCanvas,
  pinchCanvas,
  rotateSelection,
  startGesture,
  tapCanvas,
} from '../../../../test/support/canvasGestures';
import { buildShape, renderEditorCanvas } from './canvasHarness';

const CENTER = { x: 200, y: 150 };

function renderSelected(type, box) {
  const shape = buildShape(type, box);
  return renderEditorCanvas([shape], shape.id);
}

describe('a tap', () => {
  test('15 pt from the centre of a 12 pt region selects it, even inside a circle', async () => {
    const mosaic = buildShape('mosaic', { width: 12, height: 12 });
    const { onSelect } = await renderEditorCanvas([mosaic, buildShape('circle')]);
    await tapCanvas({ x: 215, y: 150 });
    expect(onSelect.mock.calls).toEqual([[mosaic.id]]);
  });

  test('on the bare photo deselects', async () => {
    const { onSelect } = await renderSelected('circle');
    await tapCanvas({ x: 20, y: 20 });
    expect(onSelect.mock.calls).toEqual([[null]]);
  });

  test('on a handle keeps the selection', async () => {
    const { onSelect } = await renderSelected('circle');
    await tapCanvas({ x: 200, y: 78 });
    expect(onSelect).not.toHaveBeenCalled();
  });

  test('twice edits a label, and no other type', async () => {
    const label = buildShape('text');
    const { onEditText } = await renderEditorCanvas([label, buildShape('circle', { x: 50 })]);
    await doubleTapCanvas({ x: 50, y: 150 });
    await doubleTapCanvas(CENTER);
    expect(onEditText.mock.calls).toEqual([[label.id]]);
  });
});

describe('one finger', () => {
  test('moves and selects an unselected annotation', async () => {
    const circle = buildShape('circle');
    const canvas = await renderEditorCanvas([circle]);
    await dragOnCanvas({ x: 210, y: 150 }, { x: 260, y: 120 });
    expect(canvas.getChangedBox()).toEqual({ x: 250, y: 120, width: 80, height: 60, rotation: 0 });
    expect(canvas.onSelect).toHaveBeenLastCalledWith(circle.id);
  });

  test('cannot move the centre off the photo', async () => {
    const canvas = await renderSelected('circle');
    await dragOnCanvas(CENTER, { x: 900, y: -400 });
    expect(canvas.getChangedBox()).toMatchObject({ x: 400, y: 0 });
  });

  test('does not make an annotation jump whose centre a crop excluded', async () => {
    const canvas = await renderSelected('mosaic', { x: 420 });
    await dragOnCanvas({ x: 395, y: 150 }, { x: 395, y: 170 });
    expect(canvas.getChangedBox()).toMatchObject({ x: 420, y: 170 });
  });

  test('reports no change when the annotation returns to its position', async () => {
    const { onChange } = await renderSelected('circle');
    await dragOnCanvas(CENTER, CENTER);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('resizes a 12 pt region freely by a corner', async () => {
    const canvas = await renderSelected('mosaic', { width: 12, height: 12 });
    await dragOnCanvas({ x: 222, y: 172 }, { x: 262, y: 182 });
    expect(canvas.getChangedBox()).toEqual({ x: 220, y: 155, width: 52, height: 22, rotation: 0 });
  });

  test('resizes a rotated region along its own axes', async () => {
    const canvas = await renderSelected('mosaic', { rotation: 90 });
    await dragOnCanvas({ x: 162, y: 198 }, { x: 162, y: 218 });
    expect(canvas.getChangedBox()).toMatchObject({ x: 200, y: 160, width: 100, height: 60 });
  });

  test('stops at a minimum size past the opposite corner', async () => {
    const canvas = await renderSelected('mosaic');
    await dragOnCanvas({ x: 248, y: 188 }, { x: 0, y: 0 });
    expect(canvas.getChangedBox()).toMatchObject({ width: 4.8, height: 4.8 });
  });

  test('resizes a label in proportion', async () => {
    const canvas = await renderSelected('text');
    await dragOnCanvas({ x: 248, y: 188 }, { x: 298, y: 188 });
    expect(canvas.getChangedBox()).toMatchObject({ width: 112, height: 84 });
  });

  test('rotates by the rotation handle', async () => {
    const canvas = await renderSelected('text');
    await dragOnCanvas({ x: 200, y: 78 }, { x: 280, y: 147 });
    expect(canvas.getChangedBox()).toMatchObject({ ...CENTER, rotation: 90 });
  });

  test('finds the rotation handle below an annotation at the top edge', async () => {
    const canvas = await renderSelected('text', { y: 30 });
    await dragOnCanvas({ x: 200, y: 102 }, { x: 120, y: 30 });
    expect(canvas.getChangedBox()).toMatchObject({ rotation: 90 });
  });

  test.each([
    ['tip', { x: 200, y: 188 }, { x: 300, y: 128 }, { x: 250, y: 120, rotation: 270 }],
    ['tail', { x: 200, y: 112 }, { x: 300, y: 172 }, { x: 250, y: 180, rotation: 90 }],
  ])('moves the %s of an arrow while the other end stays', async (_name, from, to, expected) => {
    const canvas = await renderSelected('arrow', { width: 24 });
    await dragOnCanvas(from, to);
    expect(canvas.getChangedBox()).toEqual({ ...expected, width: 24, height: 100 });
  });
});

describe('two fingers', () => {
  test.each([
    [30, 30],
    [42, 45],
    [-88, 270],
    [358, 0],
  ])('rotating by %d° gives %d°', async (degrees, expected) => {
    const canvas = await renderSelected('arrow', { rotation: 90 });
    await rotateSelection(degrees - 90);
    expect(canvas.getChangedBox().rotation).toBe(expected);
  });

  test('drag, pinch and rotate as one change', async () => {
    const canvas = await renderSelected('circle');
    const drag = await startGesture('editor-drag', {
      x: 20,
      y: 20,
      translationX: 0,
      translationY: 0,
      numberOfPointers: 2,
    });
    const pinch = await startGesture('editor-pinch', { scale: 1 });
    const rotation = await startGesture('editor-rotation', { rotation: 0 });
    await drag.update({ translationX: 10, translationY: 20 });
    await pinch.update({ scale: 1.2 });
    await pinch.update({ scale: 1.5 });
    await rotation.update({ rotation: Math.PI / 6 });
    for (const gesture of [pinch, rotation, drag]) await gesture.end();

    expect(canvas.onChange).toHaveBeenCalledTimes(1);
    expect(canvas.getChangedBox()).toEqual({
      x: 210,
      y: 170,
      width: 120,
      height: 90,
      rotation: 30,
    });
  });

  test('zoom around the focal point when nothing is selected', async () => {
    const { ref, onChange } = await renderEditorCanvas([buildShape('circle')]);
    await pinchCanvas(2, { x: 400, y: 0 });
    expect(ref.current.getVisibleRect()).toEqual({ x: 200, y: 0, width: 200, height: 150 });
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('a zoomed photo', () => {
  test('pans up to its edge', async () => {
    const { ref } = await renderEditorCanvas([]);
    await pinchCanvas(2);
    await dragOnCanvas({ x: 10, y: 100 }, { x: 390, y: 120 });
    expect(ref.current.getVisibleRect()).toEqual({ x: 0, y: 65, width: 200, height: 150 });
  });

  test('keeps a dragged annotation under the finger', async () => {
    const canvas = await renderEditorCanvas([buildShape('circle')]);
    await pinchCanvas(4);
    await dragOnCanvas(CENTER, { x: 240, y: 150 });
    expect(canvas.getChangedBox()).toMatchObject({ x: 210, y: 150 });
  });
});

describe('a screen reader', () => {
  const performAction = (actionName) =>
    fireEvent(screen.getByLabelText('Text: Exit'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

  test('selects an annotation', async () => {
    await renderEditorCanvas([buildShape('text')]);
    performAction('activate');
    expect(screen.getByLabelText('Text: Exit')).toBeSelected();
  });

  test.each([
    ['ios', []],
    ['android', [{ name: 'activate' }]],
  ] as const)('on %s gets these actions without a label: %j', async (platform, expected) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    await renderEditorCanvas([buildShape('text')]);
    replacedPlatform.restore();
    const { accessibilityActions } = screen.getByLabelText('Text: Exit').props;
    expect(accessibilityActions.filter(({ label }) => !label)).toEqual(expected);
  });

  test.each([
    ['moveLeft', { x: 180 }],
    ['moveRight', { x: 220 }],
    ['moveUp', { y: 135 }],
    ['moveDown', { y: 165 }],
    ['enlarge', { width: 96, height: 72 }],
    ['shrink', { height: 50 }],
    ['rotateLeft', { rotation: 345 }],
    ['rotateRight', { rotation: 15 }],
  ])('performs %s', async (action, expected) => {
    const canvas = await renderEditorCanvas([buildShape('text')]);
    performAction(action);
    expect(canvas.getChangedBox()).toMatchObject(expected);
  });

  test.each([
    ['editText', 'onEditText'],
    ['delete', 'onDelete'],
  ])('performs %s', async (action, callbackName) => {
    const label = buildShape('text');
    const canvas = await renderEditorCanvas([label]);
    performAction(action);
    expect(canvas[callbackName]).toHaveBeenCalledWith(label.id);
  });
});
