import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createConnectivity } from '../connectivity';

// The library's JavaScript, including its reachability probe, is real. Like iOS, the mocked
// native module reports no reachability, which by default starts the probe.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

const fetchMock = jest.fn(async () => ({ status: 204 }));
let listener;
let unsubscribe;

function emitState(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'unknown', isConnected });
}

beforeEach(async () => {
  globalThis.fetch = fetchMock;
  listener = jest.fn();
  unsubscribe = createConnectivity().subscribe(listener);
  await new Promise(setImmediate);
});

afterEach(() => unsubscribe());

test('reports the current state without a network request', () => {
  expect(listener).toHaveBeenLastCalledWith(false);
  expect(fetchMock).not.toHaveBeenCalled();
});

test.each([
  [false, true],
  [null, false],
])('maps isConnected %s to isOffline %s', (isConnected, expectedIsOffline) => {
  listener.mockClear();
  emitState(isConnected);
  expect(listener).toHaveBeenLastCalledWith(expectedIsOffline);
});

test('stops reporting after unsubscribe', () => {
  unsubscribe();
  emitState(false);
  expect(listener).not.toHaveBeenCalledWith(true);
});
