import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import * as Font from 'expo-font';
import { Platform } from 'react-native';

import { BUNDLED_FONTS } from '../../../theme/fonts';
import { fonts } from '../fonts';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-font', () => ({ loadAsync: jest.fn() }));

afterEach(() => jest.resetAllMocks());

function mockLocalUri(localUri) {
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri }) });
}

test('loads the bytes of every bundled font', async () => {
  const bytes = new Uint8Array([0, 1, 0, 0]);
  const file = new File(Paths.cache, 'ExponentAsset-1.ttf');
  file.write(bytes);
  mockLocalUri(file.uri);
  expect(await fonts.loadFonts()).toEqual(
    Object.keys(BUNDLED_FONTS).map((family) => ({ family, bytes })),
  );
});

test('extracts no asset while expo-font is extracting it', async () => {
  Font.loadAsync.mockReturnValue(new Promise(() => undefined));
  void fonts.loadFonts();
  await new Promise((resolve) => setTimeout(resolve));
  expect(Font.loadAsync).toHaveBeenCalledWith(BUNDLED_FONTS);
  expect(Asset.fromModule).not.toHaveBeenCalled();
});

test('names the family whose asset has no local file', async () => {
  mockLocalUri(null);
  await expect(fonts.loadFonts()).rejects.toThrow('Sora-Regular');
});

test.each([
  ['ja', 'Hiragino Sans'],
  ['zh-Hans', 'PingFang SC'],
  ['zh-Hant', 'PingFang TC'],
  ['ko', 'Apple SD Gothic Neo'],
  ['de', 'Helvetica Neue'],
] as const)('on iOS, %s falls back to %s first and to emoji last', (language, expectedFamily) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const families = fonts.getFallbackFamilies(language);
  expect([families[0], families.at(-1)]).toEqual([expectedFamily, 'Apple Color Emoji']);
});

test("on Android, leaves Han variants to the system's fallback", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(fonts.getFallbackFamilies('ja')).toEqual(['sans-serif']);
});
