import { CJK_RANGES, foldText } from '../../domain/text';

// Conjoining jamo (U+1100 to U+11FF) are excluded: they are a syllable still being composed.
const ALPHABETIC_RANGES = 'a-z0-9\\u0250-\\u10ff\\u1200-\\u1fff';

const TOKEN_PATTERN = new RegExp(`[${CJK_RANGES}]|[${ALPHABETIC_RANGES}]+`, 'g');
export const HAN_PATTERN = /[\u3400-\u9fff]/;

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Letters that Unicode normalisation does not decompose, and the small ke of 市ヶ谷. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ゖ: 'け',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Maps a traditional or Japanese Han character to its simplified form. */
export type HanVariants = ReadonlyMap<string, string>;

/** Removes differences of case, accent, character width, kana type and apostrophe. */
export function normalizeText(text: string): string {
  return foldText(text)
    .normalize('NFC')
    .replace(/[\u30a1-\u30f6]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/\b(l|d|dell|all)['’`]/g, '$1 ')
    .replace(/['’‘ʻʼ`]/g, '');
}

/** Splits normalised text into one token per alphabetic word and one per CJK character. */
export function tokenizeText(normalizedText: string): string[] {
  return normalizedText.match(TOKEN_PATTERN) ?? [];
}
