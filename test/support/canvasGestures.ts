import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '../../src/domain/geometry';

/**
 * The size that both canvases get, in points. A 4:3 photo fills the editor canvas. On the crop
 * canvas, `getCropView` gives its position. All points below are canvas points.
 */
export const CANVAS_SIZE = { width: 400, height: 300 };

function fireLayout(testId: string) {
  const layout = { x: 0, y: 0, ...CANVAS_SIZE };
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout } });
}

/** Gesture handlers update, and `scheduleOnRN` calls back, asynchronously; both are awaited. */
async function fireGesture(testId: string, events: object[]) {
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

function fireContinuousGesture(testId: string, start: object, end: object) {
  return fireGesture(testId, [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end },
  ]);
}

function fireTap(testId: string, point: Point) {
  const states = [State.BEGAN, State.ACTIVE, State.END];
  return fireGesture(
    testId,
    states.map((state) => ({ state, ...point })),
  );
}

function fireDrag(testId: string, from: Point, to: Point) {
  return fireContinuousGesture(
    testId,
    { ...from, translationX: 0, translationY: 0 },
    { ...to, translationX: to.x - from.x, translationY: to.y - from.y },
  );
}

export function layoutCanvas() {
  fireLayout('editor-canvas');
}

export function tapCanvas(point: Point) {
  return fireTap('editor-tap', point);
}

export function doubleTapCanvas(point: Point) {
  return fireTap('editor-double-tap', point);
}

export function dragOnCanvas(from: Point, to: Point) {
  return fireDrag('editor-drag', from, to);
}

/** Resizes the selection, or zooms the photo around `focalPoint` when there is none. */
export function pinchCanvas(scale: number, focalPoint: Point = { x: 200, y: 150 }) {
  const focus = { focalX: focalPoint.x, focalY: focalPoint.y };
  return fireContinuousGesture('editor-pinch', { ...focus, scale: 1 }, { ...focus, scale });
}

export function rotateSelection(degrees: number) {
  const rotation = (degrees * Math.PI) / 180;
  return fireContinuousGesture('editor-rotation', { rotation: 0 }, { rotation });
}

export function layoutCropCanvas() {
  fireLayout('crop-canvas');
}

export function dragCropFrame(from: Point, to: Point) {
  return fireDrag('crop-drag', from, to);
}

/** Lets Reanimated run its mappers, which Jest schedules with timers. */
export async function flushFrames() {
  for (let count = 0; count < 4; count += 1) {
    await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  }
}

/** Starts a gesture and leaves it active, which `fireGestureHandler` cannot do. */
export async function startGesture(testId, payload = {}) {
  const { handlerTag } = getByGestureTestId(testId);
  const baseEvent = { handlerTag, numberOfPointers: 1, ...payload };
  const emitEvent = (name, event) =>
    act(async () => DeviceEventEmitter.emit(name, { ...baseEvent, ...event }));
  const changeState = (oldState, state) =>
    emitEvent('onGestureHandlerStateChange', { oldState, state });

  await changeState(State.UNDETERMINED, State.BEGAN);
  await changeState(State.BEGAN, State.ACTIVE);
  return {
    update: (event) => emitEvent('onGestureHandlerEvent', { state: State.ACTIVE, ...event }),
    end: () => changeState(State.ACTIVE, State.END),
  };
}
