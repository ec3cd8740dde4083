/** Maximum field lengths, in code points. */
export const TEXT_LIMITS = {
  title: 60,
  landmark: 60,
  note: 500,
  instruction: 120,
  label: 60,
  placeName: 60,
  placeAddress: 120,
} as const;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Cuts `text` to `limit` code points, so a surrogate pair is never split. */
export function truncateText(text: string, limit: number): string {
  return Array.from(text).slice(0, limit).join('');
}

/**
 * Applies `limit` to an edit of a text field. Only the inserted characters are cut, so typing in
 * the middle of a full field does not remove the end of `previousText`.
 */
export function limitTextEdit(previousText: string, nextText: string, limit: number): string {
  const previous = Array.from(previousText);
  const next = Array.from(nextText);
  if (next.length <= limit) return nextText;

  let suffixLength = 0;
  while (
    suffixLength < Math.min(previous.length, limit) &&
    previous[previous.length - 1 - suffixLength] === next[next.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  const suffix = next.slice(next.length - suffixLength);
  return [...next.slice(0, limit - suffixLength), ...suffix].join('');
}

/** Removes the differences of case, Latin accents and character width, for matching. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

/** The kana, Han and Hangul ranges, for use inside a character class. */
export const CJK_RANGES = '\\u3005\\u3041-\\u3096\\u30a1-\\u30fa\\u3400-\\u9fff\\uac00-\\ud7a3';
const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`);

export function containsCjk(text: string): boolean {
  return CJK_PATTERN.test(text);
}

export function applyReplacements(text: string, replacements: [RegExp, string][]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
