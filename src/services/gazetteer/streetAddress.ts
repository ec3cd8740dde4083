import { containsCjk } from '../../domain/text';
import type { NameMatch } from './matchName';
import { STREET_PREFIXES, STREET_SUFFIXES } from './vocabulary';

const STREET_COMPOUND_PATTERN = /.(strasse|weg|allee|gasse)$/;

function isStreetWord(token: string): boolean {
  return (
    STREET_PREFIXES.has(token) || STREET_SUFFIXES.has(token) || STREET_COMPOUND_PATTERN.test(token)
  );
}

/** True if the part of the query that a town leaves unmatched is a street or a numbered address. */
export function hasStreetPart({ unmatchedTokens }: NameMatch): boolean {
  const hasNumber = unmatchedTokens.some((token) => /^\d/.test(token));
  return (hasNumber && unmatchedTokens.length > 1) || unmatchedTokens.some(isStreetWord);
}

/** True if the matched tokens name a street, as "Washington" does in "12 Washington St". */
export function isStreetName(queryTokens: string[], { startIndex, endIndex }: NameMatch): boolean {
  const followsPrefix = STREET_PREFIXES.has(queryTokens[startIndex - 1] ?? '');
  // In "5 Park Av Boston", "Av" ends the street's name; in "Av Boston 5" it begins it.
  const isPrefixLeading = queryTokens.slice(0, startIndex - 1).every((token) => /^\d/.test(token));
  return (
    (followsPrefix && isPrefixLeading) ||
    STREET_SUFFIXES.has(queryTokens[endIndex] ?? '') ||
    queryTokens.slice(startIndex, endIndex).every(isStreetWord)
  );
}

/** True if unmatched CJK text directly precedes the match, as 東 precedes 京都 in 東京都. */
export function startsInsideCjkText(queryTokens: string[], match: NameMatch): boolean {
  return !match.matchesArea && containsCjk(queryTokens[match.startIndex - 1] ?? '');
}
