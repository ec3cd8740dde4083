import { measureDistance, type Coordinates } from '../../domain/coordinates';
import { joinAreaNames, matchName, type NameMatch } from './matchName';
import { normalizeText } from './normalizeText';
import type { ParsedQuery } from './parseQuery';
import type { Candidate } from './selectCandidates';
import { decodeSearchNames } from './storageFormat';
import { hasStreetPart, isStreetName, startsInsideCjkText } from './streetAddress';

export interface RankedCandidate {
  candidate: Candidate;
  score: number;
  /** The index of the best-matching search name. */
  nameIndex: number;
  /** True if part of the query matches neither the name nor the area. */
  isPartial: boolean;
  isStreetAddress: boolean;
}

/** Score terms, on the scale of `importance` (0 to 100). */
const WEIGHTS = {
  nameCoverage: 40,
  wholeName: 20,
  nameStart: 8,
  wholeWord: 10,
  typedSpelling: 10,
  area: 15,
  category: 25,
  townName: 16,
  streetAddress: 30,
  /** With `area`, exceeds `proximity`: a typed region overrides the origin. */
  streetAddressArea: 45,
  unmatchedText: -35,
  unmatchedShare: -60,
  proximity: 50,
};

const NEARBY_KM = 100;
const OTHER_CONTINENT_KM = 3000;
/** The distance at which the proximity term is half of its weight. */
const PROXIMITY_HALF_KM = 60;
/** Reached by the project-written records, large airports and towns of 400,000 people. */
const WELL_KNOWN_IMPORTANCE = 55;

interface MatchContext {
  query: ParsedQuery;
  candidate: Candidate;
  /** Null without an origin. */
  distanceKm: number | null;
}

function matchesStreetAddress(match: NameMatch, { query, candidate }: MatchContext): boolean {
  return (
    candidate.category === 'town' &&
    match.nameCoverage === 1 &&
    hasStreetPart(match) &&
    !isStreetName(query.tokens, match)
  );
}

/** Rejects coincidental matches: the less of the text matches, the more other evidence is needed. */
function isRelevant(match: NameMatch, context: MatchContext): boolean {
  const { query, candidate, distanceKm } = context;
  const isNearby = distanceKm !== null && distanceKm < NEARBY_KM;
  const isRemote = distanceKm !== null && distanceKm > OTHER_CONTINENT_KM;
  const isWellKnown = candidate.importance >= WELL_KNOWN_IMPORTANCE;
  const isWholeName = match.nameCoverage === 1;
  const hasOtherCategory = query.category !== null && query.category !== candidate.category;

  // An airport is also named after the town that it serves, which a longer query means instead.
  const isAirportByTown = candidate.category === 'airport' && query.category !== 'airport';
  if (isAirportByTown && (hasOtherCategory || match.unmatchedShare > 0)) return false;

  if (match.unmatchedShare === 0) {
    if (isNearby || match.matchesArea) return true;
    if (hasOtherCategory) return isWholeName && isWellKnown && !isRemote;
    return isWholeName || !isRemote || (isWellKnown && match.matchesNameStart);
  }
  if (!isWholeName || isStreetName(query.tokens, match)) return false;
  if (candidate.category === 'town' && startsInsideCjkText(query.tokens, match)) return false;
  if (isNearby || match.matchesArea || matchesStreetAddress(match, context)) return true;
  if (candidate.category === 'town') {
    const endsQuery = match.endIndex === query.tokens.length;
    return endsQuery && (query.text.includes(',') || (isWellKnown && !isRemote));
  }
  const hasSeveralTokens = match.endIndex - match.startIndex > 1;
  const isDistinctive = hasSeveralTokens || query.category === candidate.category;
  return isWellKnown && isDistinctive && !isRemote && match.unmatchedShare <= 0.5;
}

function scoreMatch(match: NameMatch, context: MatchContext): number {
  const { query, candidate } = context;
  const isWholeName = match.nameCoverage === 1;
  const isTown = candidate.category === 'town';
  const isStreetAddress = matchesStreetAddress(match, context);
  return (
    WEIGHTS.nameCoverage * match.nameCoverage +
    WEIGHTS.wholeName * Number(isWholeName) +
    WEIGHTS.nameStart * Number(match.matchesNameStart) +
    WEIGHTS.wholeWord * Number(!match.endsInsideWord) +
    WEIGHTS.area * Number(match.matchesArea) +
    WEIGHTS.townName * Number(isTown && isWholeName && !query.category) +
    WEIGHTS.streetAddress * Number(isStreetAddress) +
    WEIGHTS.streetAddressArea * Number(isStreetAddress && match.matchesArea) +
    WEIGHTS.unmatchedText * Number(match.unmatchedShare > 0) +
    WEIGHTS.unmatchedShare * match.unmatchedShare
  );
}

/** Scores everything except the match of the tokens. */
function scoreCandidate({ query, candidate, distanceKm }: MatchContext): number {
  const categorySign = query.category === candidate.category ? 1 : -1;
  // Generic words and stop words are not tokens, so only this term separates "Gare de Lyon" from
  // "Lyon Station".
  const hasTypedSpelling = [candidate.name, candidate.englishName].some(
    (name) => name && ` ${normalizeText(name)}`.includes(` ${query.text}`),
  );
  return (
    candidate.importance +
    WEIGHTS.category * (query.category ? categorySign : 0) +
    WEIGHTS.typedSpelling * Number(hasTypedSpelling) +
    (distanceKm === null ? 0 : WEIGHTS.proximity / (1 + distanceKm / PROXIMITY_HALF_KM))
  );
}

function rankCandidate(context: MatchContext): RankedCandidate[] {
  const { query, candidate, distanceKm } = context;
  if (query.tokens.length === 0) {
    // A generic word alone lists that category by distance.
    const score = -(distanceKm ?? 0);
    return [{ candidate, score, nameIndex: 0, isPartial: false, isStreetAddress: false }];
  }

  const areaNames = joinAreaNames(candidate.areaSearchNames);
  const [best] = decodeSearchNames(candidate.searchNames)
    .flatMap((nameTokens, nameIndex) => {
      const match = matchName(query.tokens, nameTokens, areaNames);
      if (!match || !isRelevant(match, context)) return [];
      return [{ match, nameIndex, score: scoreMatch(match, context) }];
    })
    .sort((first, second) => second.score - first.score || first.nameIndex - second.nameIndex);
  if (!best) return [];

  const score = best.score + scoreCandidate(context);
  const isStreetAddress = matchesStreetAddress(best.match, context);
  const isPartial = best.match.unmatchedShare > 0;
  return [{ candidate, score, nameIndex: best.nameIndex, isPartial, isStreetAddress }];
}

/** Scores the relevant `candidates` by match, importance and distance. The result is unordered. */
export function rankCandidates(
  candidates: Candidate[],
  query: ParsedQuery,
  near: Coordinates | null,
): RankedCandidate[] {
  return candidates.flatMap((candidate) =>
    rankCandidate({
      query,
      candidate,
      distanceKm: near && measureDistance(near, candidate) / 1000,
    }),
  );
}
