import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

import { createMapView } from '../MapView';

const mockEvents = [];
const mockSetAccessToken = jest.fn();
const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const { createElement, useEffect, useImperativeHandle } = jest.requireActual('react');
  mockEvents.push('evaluate');
  return {
    setAccessToken: mockSetAccessToken,
    setTelemetryEnabled: (isEnabled) => mockEvents.push(`telemetry ${isEnabled}`),
    MapView: function MapView({ ref, ...props }) {
      useEffect(() => void mockEvents.push('mount'), []);
      useImperativeHandle(ref, () => ({ getCenter: async () => [181, 10] }));
      return createElement('View', { testID: 'map', ...props });
    },
    Camera: function Camera({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return createElement('View', { testID: 'camera', ...props });
    },
  };
});

const eventsAtImport = [...mockEvents];
const TOKYO = { lat: 35.681236, lon: 139.767125 };
const PARIS = { lat: 48.858222, lon: 2.2945 };

function renderMap(accessToken = 'pk.test') {
  const MapView = createMapView(accessToken);
  const props = { ref: createRef(), onCenterChange: jest.fn(), onUnavailable: jest.fn() };
  render(
    <MapView
      initialCenter={TOKYO}
      initialZoom={17}
      language="ja"
      attributionInset={20}
      {...props}
    />,
  );
  return props;
}

async function loadStyle() {
  const map = await screen.findByTestId('map');
  fireEvent(map, 'didFinishLoadingStyle');
  return map;
}

beforeEach(() => {
  mockEvents.length = 0;
  mockSetAccessToken.mockImplementation(async (token) => {
    await new Promise(setImmediate);
    mockEvents.push(`token ${token}`);
  });
});

test('does not evaluate the SDK on import', () => {
  expect(eventsAtImport).toEqual([]);
});

test('without a token, is unavailable, calls no SDK and keeps its centre', async () => {
  const { ref, onUnavailable } = renderMap('');
  expect(await ref.current.getCenter()).toEqual(TOKYO);
  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(mockEvents).toEqual([]);
});

test('sets the token, then turns telemetry off, then mounts', async () => {
  renderMap();
  await screen.findByTestId('map');
  expect(mockEvents.slice(-3)).toEqual(['token pk.test', 'telemetry false', 'mount']);
});

test('is unavailable when the SDK fails to initialise', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  mockSetAccessToken.mockRejectedValue(new Error('Native code not available'));
  const { onUnavailable } = renderMap();
  await waitFor(() => expect(onUnavailable).toHaveBeenCalledTimes(1));
  consoleError.mockRestore();
});

test('keeps the logo and the attribution above the inset', async () => {
  renderMap();
  const { props } = await screen.findByTestId('map');
  expect([props.logoPosition.bottom, props.attributionPosition.bottom]).toEqual([28, 28]);
});

test('reads the centre as [lon, lat] once the style has loaded', async () => {
  const { ref } = renderMap();
  await screen.findByTestId('map');
  expect(await ref.current.getCenter()).toEqual(TOKYO);
  await loadStyle();
  expect(await ref.current.getCenter()).toEqual({ lat: 10, lon: 181 });
});

test('starts at a centre requested while the SDK was loading', async () => {
  const { ref } = renderMap();
  await act(async () => ref.current.moveTo(PARIS));
  expect((await screen.findByTestId('camera')).props.defaultSettings).toEqual({
    centerCoordinate: [PARIS.lon, PARIS.lat],
    zoomLevel: 17,
  });
});

test('moves the camera', async () => {
  const { ref } = renderMap();
  await loadStyle();
  act(() => ref.current.moveTo(PARIS));
  expect(mockSetCamera.mock.lastCall[0].centerCoordinate).toEqual([PARIS.lon, PARIS.lat]);
});

test('reports the centre only when an idle map has moved', async () => {
  const { onCenterChange } = renderMap();
  const map = await loadStyle();
  for (const { lat, lon } of [TOKYO, PARIS, PARIS]) {
    fireEvent(map, 'mapIdle', { properties: { center: [lon, lat] } });
  }
  expect(onCenterChange.mock.calls).toEqual([[PARIS]]);
});

test('is unavailable after a style error', async () => {
  const { onUnavailable } = renderMap();
  fireEvent(await screen.findByTestId('map'), 'mapLoadingError');
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('stays available after a tile error', async () => {
  const { onUnavailable } = renderMap();
  fireEvent(await loadStyle(), 'mapLoadingError');
  expect(onUnavailable).not.toHaveBeenCalled();
});
