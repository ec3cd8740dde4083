// Reads one query per line on stdin and prints one JSON array of results per line.
// Usage: npm run -s query:gazetteer [-- --near=35.68,139.77]
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { areCoordinatesValid, type Coordinates } from '../src/domain/coordinates';
import { createGazetteerSearch } from '../src/services/gazetteer/createGazetteerSearch';
import { openGazetteerAsset } from './gazetteer/gazetteerAsset';

function parseOrigin(text: string): Coordinates {
  const [, lat, lon] = /^(-?[\d.]+),\s*(-?[\d.]+)$/.exec(text) ?? [];
  const origin = { lat: Number(lat), lon: Number(lon) };
  if (!areCoordinatesValid(origin)) {
    throw new Error(`--near must be "lat,lon" in degrees, received "${text}".`);
  }
  return origin;
}

async function printResults(): Promise<void> {
  const { values } = parseArgs({ options: { near: { type: 'string' } } });
  const near = values.near === undefined ? null : parseOrigin(values.near);
  const placeSearch = createGazetteerSearch(openGazetteerAsset);
  for await (const query of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    console.log(JSON.stringify(await placeSearch.search(query, near)));
  }
}

printResults().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
