import path from 'node:path';

import { DATA_DIRECTORY, readTsv, splitList } from '../files';
import type { Town } from '../records';
import { readOurAirportsTable } from './airports';

interface AreaNames {
  name: string;
  englishName: string;
  aliases: string[];
}

export interface Area {
  region: AreaNames | undefined;
  country: AreaNames;
}

/** The countries whose GeoNames admin1 codes are their ISO 3166-2 codes. */
const ISO_REGION_PATTERN = /^(US|GB|CH)-/;

/** Returns a function that names a town's country and, where it is known, its region. */
export function createAreaLookup(): (town: Town) => Area {
  const names = new Map<string, AreaNames>();
  type Row = { code: string; name: string };
  const regions = readOurAirportsTable<Row>('regions').filter(({ code }) =>
    ISO_REGION_PATTERN.test(code),
  );
  for (const { code, name } of [...readOurAirportsTable<Row>('countries'), ...regions]) {
    names.set(code, { name, englishName: name, aliases: code.split('-').slice(1) });
  }
  const rows = readTsv(path.join(DATA_DIRECTORY, 'areas.tsv'));
  for (const [code = '', name = '', englishName, aliases] of rows) {
    names.set(code, { name, englishName: englishName || name, aliases: splitList(aliases) });
  }

  return ({ countryCode, regionCode }) => {
    const country = names.get(countryCode);
    if (!country) throw new Error(`areas.tsv has no name for country "${countryCode}".`);
    return { country, region: names.get(`${countryCode}-${regionCode}`) };
  };
}
