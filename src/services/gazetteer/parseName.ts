import { applyReplacements } from '../../domain/text';
import type { PlaceCategory } from '../places';
import { tokenizeText, type HanVariants } from './normalizeText';
import {
  CATEGORY_WORDS,
  IGNORED_WORDS,
  PHRASE_REPLACEMENTS,
  STOP_WORDS,
  SYNONYMS,
} from './vocabulary';

export interface ParsedName {
  /** The distinctive tokens, without generic words and stop words. */
  tokens: string[];
  /** The category that a generic word names, if the text has one. */
  category: PlaceCategory | null;
}

/** Parses a record's name in the build and a query in the app, so that both agree. */
export function parseName(normalizedText: string, hanVariants: HanVariants): ParsedName {
  const words = tokenizeText(applyReplacements(normalizedText, PHRASE_REPLACEMENTS));
  const categories = words.flatMap((word) => CATEGORY_WORDS.get(word) ?? []);
  const tokens = words
    .filter((word) => !CATEGORY_WORDS.has(word) && !IGNORED_WORDS.has(word))
    .filter((word, index, { length }) => !STOP_WORDS.has(word) || index === length - 1)
    .map((word) => SYNONYMS.get(word) ?? hanVariants.get(word) ?? word);
  return { tokens, category: categories[0] ?? null };
}
