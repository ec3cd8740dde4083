import notoEmoji from '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf';
import notoJapanese from '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf';
import notoKorean from '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf';
import notoSimplified from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import notoTraditional from '@expo-google-fonts/noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf';
import { Asset } from 'expo-asset';

import type { FontSource } from '../src/services/fonts';
import { BUNDLED_FONTS } from '../src/theme/fonts';
import { getFallbackFamilies } from './fakes/fallbackFonts';
import arrivals from './samples/arrivals.jpg';
import carPark from './samples/car-park.jpg';
import entrance from './samples/entrance.jpg';
import mapTile from './samples/map-tile.png';
import type { SampleName } from './samples/sampleScenes';
import stationGate from './samples/station-gate.jpg';
import streetCorner from './samples/street-corner.jpg';

export const getAssetUri = (moduleId: number) => Asset.fromModule(moduleId).uri;

export async function fetchBytes(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export const SAMPLE_URIS: Record<SampleName, string> = {
  'station-gate': getAssetUri(stationGate),
  entrance: getAssetUri(entrance),
  'car-park': getAssetUri(carPark),
  'street-corner': getAssetUri(streetCorner),
  arrivals: getAssetUri(arrivals),
};

export const MAP_TILE_URI = getAssetUri(mapTile);

const FONT_MODULES = {
  ...BUNDLED_FONTS,
  NotoSansJP: notoJapanese,
  NotoSansSC: notoSimplified,
  NotoSansTC: notoTraditional,
  NotoSansKR: notoKorean,
  NotoColorEmoji: notoEmoji,
};

export const devFonts: FontSource = {
  getFallbackFamilies,
  loadFonts: () =>
    Promise.all(
      Object.entries(FONT_MODULES).map(async ([family, moduleId]) => ({
        family,
        bytes: await fetchBytes(getAssetUri(moduleId)),
      })),
    ),
};
