import { readFileSync } from 'node:fs';

import { getFallbackFamilies } from '../../dev/fakes/fallbackFonts';
import type { FontSource } from '../../src/services/fonts';
import { FONT_FAMILIES } from '../../src/theme/fonts';

const FONT_MODULES = {
  [FONT_FAMILIES.regular]: '@expo-google-fonts/sora/400Regular/Sora_400Regular.ttf',
  [FONT_FAMILIES.semiBold]: '@expo-google-fonts/sora/600SemiBold/Sora_600SemiBold.ttf',
  [FONT_FAMILIES.bold]: '@expo-google-fonts/sora/700Bold/Sora_700Bold.ttf',
  [FONT_FAMILIES.icons]:
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
};

const FALLBACK_FONT_MODULES = {
  NotoSansJP: '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
  NotoSansSC: '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  NotoSansTC: '@expo-google-fonts/noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf',
  NotoSansKR: '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
  NotoColorEmoji: '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf',
};

function createFontSource(fontModules: Record<string, string>): FontSource {
  return {
    getFallbackFamilies,
    loadFonts: async () =>
      Object.entries(fontModules).map(([family, moduleName]) => ({
        family,
        bytes: readFileSync(require.resolve(moduleName)),
      })),
  };
}

/** The bundled fonts alone. */
export const latinFonts = createFontSource(FONT_MODULES);

/** The bundled fonts and 55 MB of CJK and emoji fonts; load them once per test file. */
export const allFonts = createFontSource({ ...FONT_MODULES, ...FALLBACK_FONT_MODULES });
