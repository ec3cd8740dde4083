import type { RankedCandidate } from './rankCandidates';

const MAX_RESULT_COUNT = 10;
/** A record that scores this much less than the best one is omitted. */
const MAX_SCORE_GAP = 85;
/** The same for the towns of a street address: only towns that fit about equally well remain. */
const MAX_STREET_ADDRESS_SCORE_GAP = 14;

function isAlternative(ranked: RankedCandidate, best: RankedCandidate): boolean {
  if (ranked.isPartial && !best.isPartial) return false;
  const areStreetAddresses = ranked.isStreetAddress && best.isStreetAddress;
  const maxGap = areStreetAddresses ? MAX_STREET_ADDRESS_SCORE_GAP : MAX_SCORE_GAP;
  return best.score - ranked.score <= maxGap;
}

/** Returns the best record and its plausible alternatives, each once, by descending score. */
export function selectBestCandidates(rankedCandidates: RankedCandidate[]): RankedCandidate[] {
  const sorted = [...rankedCandidates].sort(
    (first, second) => second.score - first.score || first.candidate.id - second.candidate.id,
  );
  const [best] = sorted;
  if (!best) return [];
  const ids = sorted.map(({ candidate }) => candidate.id);
  return sorted
    .filter(({ candidate }, index) => ids.indexOf(candidate.id) === index)
    .filter((ranked) => isAlternative(ranked, best))
    .slice(0, MAX_RESULT_COUNT);
}
