import * as Location from 'expo-location';

import type { Coordinates } from '../../domain/coordinates';
import type { DeviceLocation } from '../places';
import { createPermission } from './permission';

function getCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const location: DeviceLocation = {
  permission: createPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),

  async getCurrentPosition() {
    const position = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Android's dialog would ask the user to turn on Google's network location service.
      mayShowUserSettingsDialog: false,
    });
    return getCoordinates(position);
  },

  async getLastKnownPosition() {
    const position = await Location.getLastKnownPositionAsync();
    return position && getCoordinates(position);
  },
};
