import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../../src/App';
import { layoutCanvas } from './canvasGestures';
import { createSolidJpeg } from './testImages';
import { createTestPhone, readSample, type TestPhone } from './testPhone';

const FLUSHED_TICK_COUNT = 6;

/** Lets pending promises, frames and query notifications run. It counts ticks, not elapsed time. */
export async function flushUpdates() {
  for (let tick = 0; tick < FLUSHED_TICK_COUNT; tick += 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  }
}

export async function launchApp(phone = createTestPhone()) {
  render(<App services={phone.services} />);
  await screen.findAllByRole('button');
  await flushUpdates();
  return phone;
}

export async function relaunchApp(phone: TestPhone) {
  await flushUpdates();
  screen.unmount();
  return launchApp(phone);
}

let lastTapTime = 0;

/** Taps `element`, `delayMs` after the previous tap by the event's clock and at the same point. */
export async function pressElement(
  element: ReturnType<typeof screen.getByRole>,
  { delayMs = 1000 } = {},
) {
  lastTapTime += delayMs;
  const event = { timeStamp: lastTapTime, nativeEvent: { pageX: 0, pageY: 0 } };
  await act(async () => fireEvent.press(element, event));
  await flushUpdates();
}

export async function press(name: string | RegExp, role = 'button') {
  await pressElement(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
  await flushUpdates();
}

export async function performAccessibilityAction(name: string | RegExp, actionName: string) {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }));
  await flushUpdates();
}

/** Answers the open photo source sheet with `files` from the library. */
export async function pickFromLibrary(phone: TestPhone, files: Uint8Array[]) {
  await press(/^Library/);
  await act(async () => phone.device.store.getState().picker?.finish(files));
  await flushUpdates();
}

export async function waitForEditor() {
  await screen.findByTestId('editor-canvas');
  layoutCanvas();
}

/** Goes from Home to the Editor of a new meeting card. */
export async function addMeetingCard(phone: TestPhone, photo = readSample('station-gate')) {
  await press('New meeting card');
  await pickFromLibrary(phone, [photo]);
  await waitForEditor();
}

export async function startMeetingCard(photo?: Uint8Array, phone = createTestPhone()) {
  await launchApp(phone);
  await addMeetingCard(phone, photo);
  return phone;
}

export const createBlankPhoto = () => createSolidJpeg({ width: 400, height: 300 });

/** Starts a meeting card on a small photo without faces or text. */
export async function startBlankCard(phone = createTestPhone()) {
  return startMeetingCard(await createBlankPhoto(), phone);
}

export async function startRouteCard(photos: Uint8Array[], phone = createTestPhone()) {
  await launchApp(phone);
  await press('New route card');
  await pickFromLibrary(phone, photos);
  await screen.findByRole('button', { name: /Add step/ });
  return phone;
}

export async function setTitle(title: string) {
  await press(/^Edit card details/);
  await typeText('Title', title);
  await press('Done');
}

/** Goes from the Editor to Pin adjust for the fixed record "Central Station". */
export async function chooseCentralStation() {
  await press('Map');
  await typeText('Station, landmark or town', 'Central Station');
  await press(/^Central Station/);
}

export async function openPreview() {
  await press('Preview');
  await screen.findByLabelText('The image you will share');
}

/** Taps Share and returns the bytes that the share sheet received. */
export async function shareCard(phone: TestPhone) {
  const { store } = phone.device;
  const previousCount = store.getState().sharedPaths.length;
  await press('Share');
  await waitFor(() => expect(store.getState().sharedPaths).toHaveLength(previousCount + 1));
  await flushUpdates();
  return phone.services.files.readFile(store.getState().sharedPaths[previousCount]);
}

/** Returns the only stored card. */
export async function readStoredCard(phone: TestPhone) {
  await flushUpdates();
  const cards = await phone.readStoredCards();
  expect(cards).toHaveLength(1);
  return cards[0];
}

export async function setCondition(
  phone: TestPhone,
  ...condition: Parameters<TestPhone['device']['setCondition']>
) {
  await act(async () => phone.device.setCondition(...condition));
  await flushUpdates();
}

export async function changeAppState(status: 'active' | 'background') {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(
      ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(status)));
  await flushUpdates();
}
