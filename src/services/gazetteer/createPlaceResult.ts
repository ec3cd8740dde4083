import { containsCjk, TEXT_LIMITS, truncateText } from '../../domain/text';
import type { PlaceResult } from '../places';
import type { RankedCandidate } from './rankCandidates';
import type { Candidate } from './selectCandidates';
import { MODEL_LABELLED_SOURCE } from './storageFormat';

const ENGLISH_NAME_INDEX = 1;

function formatArea(candidate: Candidate, isEnglish: boolean): string {
  const town =
    candidate.category === 'town'
      ? { name: candidate.name, englishName: candidate.englishName }
      : { name: candidate.townName, englishName: candidate.townEnglishName };
  const names = isEnglish
    ? [town.englishName ?? town.name, candidate.regionEnglishName, candidate.countryEnglishName]
    : [town.name, candidate.regionName, candidate.countryName];
  const parts = [...new Set(names)].filter((name) => name !== null);
  // Chinese, Japanese and Korean addresses run from the largest area to the smallest.
  return parts.every(containsCjk) ? parts.reverse().join(' ') : parts.join(', ');
}

/** Presents a record in the script of `queryText` and, within one script, in its language. */
export function createPlaceResult(
  { candidate, nameIndex, isStreetAddress }: RankedCandidate,
  queryText: string,
): PlaceResult {
  const { name, englishName, category, source } = candidate;
  const isEnglish = containsCjk(name + candidate.countryName)
    ? !containsCjk(queryText)
    : englishName !== null && nameIndex === ENGLISH_NAME_INDEX;
  const area = formatArea(candidate, isEnglish);
  const address = isStreetAddress ? queryText.trim().replace(/\s+/g, ' ') : area;
  const usesEnglishName = isEnglish && englishName !== null;

  return {
    id: `${source}:${candidate.id}`,
    name: usesEnglishName ? englishName : name,
    alternateName: usesEnglishName ? name : englishName,
    area,
    address: truncateText(address, TEXT_LIMITS.placeAddress),
    category,
    isApproximate: category === 'town' || source === MODEL_LABELLED_SOURCE,
    lat: candidate.lat,
    lon: candidate.lon,
  };
}
