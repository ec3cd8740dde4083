import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import type { Services } from '..';
import { createGazetteerSearch } from '../gazetteer/createGazetteerSearch';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { openDatabase, openGazetteer } from './databases';
import { DateTimePicker } from './DateTimePicker';
import { getDeviceLocale } from './deviceLocale';
import { fileStore } from './fileStore';
import { fonts } from './fonts';
import { incomingFiles } from './incomingFiles';
import { location } from './location';
import { createMapView } from './MapView';
import { photoLibrary } from './photoLibrary';
import { SharedPhotoListener } from './SharedPhotoListener';
import { shareImage } from './shareImage';
import { downloadStaticMap } from './staticMap';
import { vision } from './vision';

const MAPBOX_BASE_URL = 'https://api.mapbox.com';

export function createDeviceServices(): Services {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN?.trim() ?? '';

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    createId: randomUUID,
    openDatabase,
    files: fileStore,
    fonts,
    incomingFiles,
    photoLibrary,
    camera,
    SharedPhotoListener,
    shareImage,
    vision,
    placeSearch: createGazetteerSearch(openGazetteer),
    maps: {
      MapView: createMapView(accessToken),
      downloadImage: (center, signal) =>
        downloadStaticMap({ baseUrl: MAPBOX_BASE_URL, accessToken }, center, signal),
    },
    location,
    connectivity: createConnectivity(),
    clipboard: {
      readText: () => Clipboard.getStringAsync(),
      async writeText(text) {
        await Clipboard.setStringAsync(text);
      },
    },
    DateTimePicker,
    getDeviceLocale,
    openSystemSettings: () => Linking.openSettings(),
  };
}
