import type { LanguageCode } from '../../src/domain/language';

/** CanvasKit has no system fonts, so the dev entry and the tests register these families. */
const CJK_FAMILIES: Partial<Record<LanguageCode, string>> = {
  ja: 'NotoSansJP',
  'zh-Hans': 'NotoSansSC',
  'zh-Hant': 'NotoSansTC',
  ko: 'NotoSansKR',
};

export function getFallbackFamilies(language: LanguageCode): string[] {
  const preferredFamily = CJK_FAMILIES[language] ?? 'NotoSansJP';
  return [...new Set([preferredFamily, ...Object.values(CJK_FAMILIES), 'NotoColorEmoji'])];
}
