import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import * as Font from 'expo-font';
import { Platform } from 'react-native';

import type { LanguageCode } from '../../domain/language';
import { BUNDLED_FONTS } from '../../theme/fonts';
import type { FontFile, FontSource } from '../fonts';

const IOS_CJK_FAMILIES: Partial<Record<LanguageCode, string>> = {
  ja: 'Hiragino Sans',
  'zh-Hans': 'PingFang SC',
  'zh-Hant': 'PingFang TC',
  ko: 'Apple SD Gothic Neo',
};

async function loadFont(family: string, moduleId: number): Promise<FontFile> {
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`The asset of font family "${family}" has no local file.`);
  return { family, bytes: await new File(localUri).bytes() };
}

export const fonts: FontSource = {
  async loadFonts() {
    // expo-font extracts the same assets. On Android, concurrent extractions of one asset write to
    // one cache file and truncate it under its reader, so these start after expo-font's have ended.
    await Font.loadAsync(BUNDLED_FONTS);
    return Promise.all(
      Object.entries(BUNDLED_FONTS).map(([family, moduleId]) => loadFont(family, moduleId)),
    );
  },

  getFallbackFamilies(language) {
    // Android's CJK and emoji fonts have no family names; Skia selects them by the text's locale.
    if (Platform.OS === 'android') return ['sans-serif'];

    const families = [
      IOS_CJK_FAMILIES[language] ?? 'Helvetica Neue',
      ...Object.values(IOS_CJK_FAMILIES),
      'Apple Color Emoji',
    ];
    return [...new Set(families)];
  },
};
