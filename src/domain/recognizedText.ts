import type { Rect } from './geometry';
import { CJK_RANGES } from './text';

export type TextScript = 'Latin' | 'Japanese' | 'Chinese' | 'Korean';

export interface RecognizedLine {
  text: string;
  script: TextScript;
  /** In source pixels; `null` when the recogniser reports no position. */
  frame: Rect | null;
}

const LATIN_LETTER = /[A-Za-z]/g;
const CJK = new RegExp(`[${CJK_RANGES}]`, 'g');
const KANA = /[\u3041-\u30FA]/g;
const HAN = /[\u3400-\u9FFF]/g;
const HANGUL = /[\uAC00-\uD7A3]/g;

/** The share of the smaller frame that two readings of one line have in common. */
const MIN_OVERLAP_RATIO = 0.6;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/**
 * Every model reads every line, and misreads the scripts it does not know. A reading scores by
 * its characters that only its own model can produce; for Latin text the Latin model wins.
 */
function scoreLine({ text, script }: RecognizedLine): number {
  // A CJK model can misread one letter of Latin text as a character of its own, such as B as 日.
  const isMostlyLatin = countMatches(text, LATIN_LETTER) >= 4 && countMatches(text, CJK) <= 1;
  if (script !== 'Latin' && isMostlyLatin) return 0;
  switch (script) {
    case 'Latin':
      return 0.5;
    case 'Japanese':
      return countMatches(text, KANA) * 1.5 + countMatches(text, HAN);
    case 'Chinese':
      return countMatches(text, HAN);
    case 'Korean':
      return countMatches(text, HANGUL) * 1.1;
  }
}

function areFramesOverlapping(a: Rect, b: Rect): boolean {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  const smallerArea = Math.min(a.width * a.height, b.width * b.height);
  return width > 0 && height > 0 && width * height >= smallerArea * MIN_OVERLAP_RATIO;
}

function normalizeLine(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

function isDuplicate(a: RecognizedLine, b: RecognizedLine): boolean {
  if (normalizeLine(a.text) === normalizeLine(b.text)) return true;
  if (a.script === b.script || !a.frame || !b.frame) return false;
  return areFramesOverlapping(a.frame, b.frame);
}

/** Orders top to bottom, and left to right within a row. Lines without a frame come last. */
function sortInReadingOrder(lines: RecognizedLine[]): string[] {
  const framedLines = lines
    .flatMap(({ text, frame }) => (frame ? [{ text, ...frame }] : []))
    .sort((a, b) => a.y - b.y);
  const rows: (typeof framedLines)[] = [];
  for (const line of framedLines) {
    const row = rows.at(-1);
    const rowStart = row?.[0];
    if (row && rowStart && line.y < rowStart.y + rowStart.height / 2) row.push(line);
    else rows.push([line]);
  }
  const unframedLines = lines.filter(({ frame }) => !frame);
  return [...rows.flatMap((row) => row.sort((a, b) => a.x - b.x)), ...unframedLines].map(
    ({ text }) => text.trim(),
  );
}

/** Merges the readings of all scripts into the best reading of each line, in reading order. */
export function mergeRecognizedLines(lines: RecognizedLine[]): string[] {
  const candidates = lines
    .filter(({ text }) => text.trim() !== '')
    .sort((a, b) => scoreLine(b) - scoreLine(a));
  const bestLines: RecognizedLine[] = [];
  for (const candidate of candidates) {
    if (!bestLines.some((line) => isDuplicate(line, candidate))) bestLines.push(candidate);
  }
  return sortInReadingOrder(bestLines);
}
