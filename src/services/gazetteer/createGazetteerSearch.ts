import type { PlaceSearch } from '../places';
import type { SqlDatabase } from '../sqlDatabase';
import { createPlaceResult } from './createPlaceResult';
import { normalizeText } from './normalizeText';
import { parseQuery } from './parseQuery';
import { rankCandidates } from './rankCandidates';
import { selectBestCandidates } from './selectBestCandidates';
import { selectCandidates, selectHanVariants } from './selectCandidates';

/** In UTF-16 code units. Longer text is not a name or an address, and has no results. */
const MAX_QUERY_LENGTH = 200;

/** Calls `openDatabase` on the first search, and again on the next search if that call failed. */
export function createGazetteerSearch(openDatabase: () => Promise<SqlDatabase>): PlaceSearch {
  let databasePromise: Promise<SqlDatabase> | undefined;

  function getDatabase(): Promise<SqlDatabase> {
    databasePromise ??= openDatabase().catch((error: unknown) => {
      databasePromise = undefined;
      throw error;
    });
    return databasePromise;
  }

  return {
    async search(queryText, near) {
      const trimmedText = queryText.trim();
      if (trimmedText === '' || trimmedText.length > MAX_QUERY_LENGTH) return [];

      const database = await getDatabase();
      // Normalisation can expand a character to 18, so the length is limited again.
      const normalizedText = normalizeText(trimmedText).slice(0, MAX_QUERY_LENGTH);
      const hanVariants = await selectHanVariants(database, normalizedText);
      const rankings = await Promise.all(
        parseQuery(normalizedText, hanVariants).map(async (query) =>
          rankCandidates(await selectCandidates(database, query, near), query, near),
        ),
      );
      return selectBestCandidates(rankings.flat()).map((ranked) =>
        createPlaceResult(ranked, trimmedText),
      );
    },
  };
}
