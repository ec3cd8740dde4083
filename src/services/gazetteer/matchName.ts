import { containsCjk } from '../../domain/text';

export interface NameMatch {
  /** The share of the name that the query contains, from 0 to 1. */
  nameCoverage: number;
  /** The share of the query that neither the name nor the area accounts for, from 0 to 1. */
  unmatchedShare: number;
  unmatchedTokens: string[];
  /** The index of the first query token that matched the name, and the index after the last. */
  startIndex: number;
  endIndex: number;
  matchesNameStart: boolean;
  /** True if the last query token matched only the beginning of a word. */
  endsInsideWord: boolean;
  /** True if the query also names the record's town, region or country. */
  matchesArea: boolean;
}

interface SpanMatch {
  tokenCount: number;
  /** Character offsets into the name's joined tokens. */
  start: number;
  end: number;
}

function listTokenBoundaries(tokens: string[]): number[] {
  let offset = 0;
  return [0, ...tokens.map((token) => (offset += token.length))];
}

/** Finds the longest run of `tokens`, from the first, in `name`. The last token can be a prefix. */
function findNameSpan(tokens: string[], name: string, boundaries: number[]): SpanMatch | undefined {
  let match: SpanMatch | undefined;
  let span = '';
  for (const [index, token] of tokens.entries()) {
    span += token;
    if (!name.includes(span)) break;
    const isLastToken = index === tokens.length - 1;
    const start = boundaries.find(
      (offset) =>
        name.startsWith(span, offset) && (isLastToken || boundaries.includes(offset + span.length)),
    );
    if (start !== undefined) match = { tokenCount: index + 1, start, end: start + span.length };
  }
  return match;
}

/** Counts the leading `tokens` that spell one of `areaNames`. The last token can be a prefix. */
function countAreaTokens(tokens: string[], areaNames: string): number {
  let tokenCount = 0;
  let span = '';
  for (const [index, token] of tokens.entries()) {
    span += token;
    if (!areaNames.includes(`|${span}`)) break;
    const isPrefix = index === tokens.length - 1 && span.length >= 3;
    if (isPrefix || areaNames.includes(`|${span}|`)) tokenCount = index + 1;
  }
  return tokenCount;
}

/** Converts encoded search names to the form in which `matchName` scans them. */
export function joinAreaNames(areaSearchNames: string): string {
  return `|${areaSearchNames.replaceAll(' ', '')}|`;
}

/**
 * Assigns each run of `queryTokens`, from left to right, to the name, to the area or to neither.
 * Returns null if no run matches the name.
 */
export function matchName(
  queryTokens: string[],
  nameTokens: string[],
  areaNames: string,
): NameMatch | null {
  const name = nameTokens.join('');
  if (!queryTokens.some((token) => name.includes(token))) return null;

  const boundaries = listTokenBoundaries(nameTokens);
  const spans: (SpanMatch & { index: number })[] = [];
  const unmatchedTokens: string[] = [];
  let matchesArea = false;

  for (let index = 0; index < queryTokens.length;) {
    const tokens = queryTokens.slice(index);
    const areaTokenCount = countAreaTokens(tokens, areaNames);
    const span = findNameSpan(tokens, name, boundaries);
    const isUsable =
      span &&
      span.tokenCount >= areaTokenCount &&
      spans.every(({ start, end }) => span.end <= start || span.start >= end) &&
      // One CJK character of a longer query occurs in unrelated names by chance.
      (span.end - span.start > 1 || queryTokens.length === 1 || !containsCjk(name));

    if (isUsable) {
      spans.push({ ...span, index });
      index += span.tokenCount;
    } else if (areaTokenCount > 0) {
      matchesArea = true;
      index += areaTokenCount;
    } else {
      unmatchedTokens.push(...tokens.slice(0, 1));
      index += 1;
    }
  }

  const [firstSpan, lastSpan] = [spans[0], spans.at(-1)];
  if (!firstSpan || !lastSpan) return null;
  return {
    nameCoverage: spans.reduce((sum, { start, end }) => sum + end - start, 0) / name.length,
    unmatchedShare: unmatchedTokens.join('').length / queryTokens.join('').length,
    unmatchedTokens,
    startIndex: firstSpan.index,
    endIndex: lastSpan.index + lastSpan.tokenCount,
    matchesNameStart: spans.some(({ start }) => start === 0),
    endsInsideWord: !boundaries.includes(lastSpan.end),
    matchesArea,
  };
}
