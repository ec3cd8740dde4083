import { applyReplacements, foldText } from '../text';

type Replacement = [pattern: RegExp, replacement: string];

/** Applied before folding, which would convert º to "o" and ´ to a space. */
const SYMBOL_REPLACEMENTS: Replacement[] = [
  // Unicode normalisation takes quadratic time on a run of combining marks.
  [/\p{M}/gu, ''],
  [/[º˚]/g, '°'],
  [/[′’‘´`ʹʼ]/g, "'"],
  [/[″”“ʺ]|''/g, '"'],
  // A Japanese keyboard types ー for a minus sign; after kana it lengthens a vowel.
  [/[\u2010-\u2015−]|(?<![ぁ-ヺ])ー/g, '-'],
];

const WORD_REPLACEMENTS: Replacement[] = [
  [/北[緯纬]|북위|(?<![a-z])(?:north|norte|nord)\b/g, ' n'],
  [/南[緯纬]|남위|(?<![a-z])(?:south|su[dlr])\b/g, ' s'],
  [/[東东][経經经]|동경|(?<![a-z])(?:east|l?este|ost|est)\b|(?<=[\d°'"] ?)l\b/g, ' e'],
  [/西[経經经]|서경|(?<![a-z])(?:west|oeste|ouest|ovest)\b/g, ' w'],
  [/[緯纬]度|위도|\b(?:latitud(?:e|ine)?|breite(?:ngrad)?)(?![a-z])/g, ' lat'],
  [/[経經经]度|경도|\b(?:longitud(?:e|ine)?|lange(?:ngrad)?|long|lng)(?![a-z])/g, ' lon'],
  [/(?<=\d) ?(?:[度도]|deg(?:rees)?\b)/g, '°'],
  [/(?<=\d)[分분]/g, "'"],
  [/(?<=\d)[秒초]/g, '"'],
  [/\(([nsewo])\)/g, ' $1'],
  [/、/g, ','],
  [/(?<=\d)。(?=\d)/g, '.'],
];

/**
 * Rewrites `text` in one notation: lower case, ASCII digits and signs, `° ' "` for units, `n s e w`
 * for hemispheres, `lat` and `lon` for labels, and one space or line feed for a run of whitespace.
 */
export function normalizeNotation(text: string): string {
  // NFC recomposes the Hangul syllables that foldText decomposes.
  const foldedText = foldText(applyReplacements(text, SYMBOL_REPLACEMENTS)).normalize('NFC');
  return applyReplacements(foldedText, WORD_REPLACEMENTS)
    .replace(/\s+/g, (whitespace) => (/[\r\n]/.test(whitespace) ? '\n' : ' '))
    .trim();
}
