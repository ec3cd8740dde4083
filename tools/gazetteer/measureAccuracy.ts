// Prints, per market, how many practice queries have the expected place in the first 3 results.
import path from 'node:path';

import { createGazetteerSearch } from '../../src/services/gazetteer/createGazetteerSearch';
import { DATA_DIRECTORY, readTsv } from './files';
import { openGazetteerAsset } from './gazetteerAsset';
import { getDistanceKm } from './spatialIndex';

const RESULT_COUNT = 3;
const TOLERANCE_KM = { airport: 3, other: 1 };

interface Outcome {
  market: string;
  split: string;
  isFound: boolean;
}

function printScore(label: string, outcomes: Outcome[]): void {
  const foundCount = outcomes.filter(({ isFound }) => isFound).length;
  const percentage = Math.round((100 * foundCount) / outcomes.length);
  console.log(`${label.padEnd(9)} ${foundCount}/${outcomes.length} (${percentage}%)`);
}

async function measureAccuracy(filePath: string): Promise<void> {
  const placeSearch = createGazetteerSearch(openGazetteerAsset);
  const outcomes: Outcome[] = [];
  for (const [market = '', split = '', query = '', lat, lon] of readTsv(filePath)) {
    const expected = { lat: Number(lat), lon: Number(lon) };
    const results = (await placeSearch.search(query, null)).slice(0, RESULT_COUNT);
    const isFound = results.some(
      (result) =>
        getDistanceKm(result, expected) <=
        TOLERANCE_KM[result.category === 'airport' ? 'airport' : 'other'],
    );
    outcomes.push({ market, split, isFound });
    // Held-out misses are not printed, so that they cannot guide tuning.
    if (!isFound && split === 'tuning') {
      console.log(`miss: ${query} -> ${results.map(({ name }) => name).join(' | ')}`);
    }
  }

  for (const field of ['market', 'split'] as const) {
    for (const label of new Set(outcomes.map((outcome) => outcome[field]))) {
      printScore(
        label,
        outcomes.filter((outcome) => outcome[field] === label),
      );
    }
  }
  printScore('all', outcomes);
}

void measureAccuracy(process.argv[2] ?? path.join(DATA_DIRECTORY, 'practiceQueries.tsv'));
