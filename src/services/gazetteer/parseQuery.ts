import { applyReplacements } from '../../domain/text';
import type { HanVariants } from './normalizeText';
import { parseName, type ParsedName } from './parseName';
import { COMPLETION_WORDS, EXIT_REPLACEMENTS } from './vocabulary';

const MAX_TOKEN_COUNT = 32;

export interface ParsedQuery extends ParsedName {
  /** The normalised text as typed. */
  text: string;
}

/** Returns the query as typed and, if its last word begins a generic word, with that completed. */
export function parseQuery(normalizedText: string, hanVariants: HanVariants): ParsedQuery[] {
  const text = applyReplacements(normalizedText, EXIT_REPLACEMENTS).trim();
  const lastWord = /[a-z]{3,}$/.exec(text)?.[0];
  const completion =
    lastWord && !COMPLETION_WORDS.includes(lastWord)
      ? COMPLETION_WORDS.find((word) => word.startsWith(lastWord))?.slice(lastWord.length)
      : undefined;

  const typedQuery = parseName(text, hanVariants);
  const completedQueries = completion ? [parseName(text + completion, hanVariants)] : [];
  return [typedQuery, ...completedQueries.filter(({ tokens }) => tokens.length > 0)].map(
    ({ tokens, category }) => ({ text, category, tokens: tokens.slice(0, MAX_TOKEN_COUNT) }),
  );
}
