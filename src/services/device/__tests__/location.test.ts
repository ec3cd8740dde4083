import * as Location from 'expo-location';

import { location } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: -22.9, longitude: -43.2, accuracy: 5 }, timestamp: 0 };
const COORDINATES = { lat: -22.9, lon: -43.2 };

test('uses the foreground permission', async () => {
  expect(await location.permission.getStatus()).toBe('undetermined');
  expect(await location.permission.request()).toBe('granted');
});

test("requests a precise fix without Android's settings dialog", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
  expect(await location.getCurrentPosition()).toEqual(COORDINATES);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

test.each([
  [POSITION, COORDINATES],
  [null, null],
])('maps the last known position %j', async (position, expectedCoordinates) => {
  Location.getLastKnownPositionAsync.mockResolvedValue(position);
  expect(await location.getLastKnownPosition()).toEqual(expectedCoordinates);
});
