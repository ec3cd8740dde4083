import { createRequire } from 'node:module';
import { promisify } from 'node:util';

import kuromoji, { type IpadicFeatures, type Tokenizer } from 'kuromoji';
import { isKana, toRomaji } from 'wanakana';

import { resolvePackageFile } from '../files';
import type { Place } from '../records';
import { getNameKey } from '../searchNames';
import type { TownIndex } from '../townIndex';

interface JapaneseStation {
  gid: number;
  name: { ja: string; en: string };
  location: { lat: number; lng: number; locality1: { ja?: string } };
  lines: unknown[];
}

const MAX_TOWN_DISTANCE_KM = 30;

/** Returns the names that GeoNames can have for a municipality. A ward (区) is part of Tokyo. */
function listMunicipalityNames(name: string): string[] {
  return name.endsWith('区') ? ['東京都'] : [name, name.replace(/[市町村]$/, '')];
}

function createTokenizer(): Promise<Tokenizer<IpadicFeatures>> {
  const builder = kuromoji.builder({ dicPath: resolvePackageFile('kuromoji/dict') });
  return promisify(builder.build.bind(builder))();
}

function shortenLongVowels(romaji: string): string {
  return romaji.replace(/o[ou]/g, 'o').replace(/uu/g, 'u');
}

function createNames(
  { ja, en }: JapaneseStation['name'],
  tokenizer: Tokenizer<IpadicFeatures>,
): Pick<Place, 'name' | 'englishName' | 'aliases'> {
  const baseName = ja.normalize('NFKC').replace(/[(〈].*$|駅$/, '');
  const name = `${baseName}駅`;
  // The suffix makes the tokenizer prefer the place-name reading to the personal-name reading.
  const reading = tokenizer
    .tokenize(name)
    .map((token) => token.reading ?? token.surface_form)
    .join('')
    .replace(/エキ$|・/g, '');
  if (!isKana(reading)) return { name, englishName: null, aliases: [] };

  const romaji = shortenLongVowels(toRomaji(reading));
  // The reading and the package's English name are both machine-generated, so an English name is
  // displayed only where the two agree.
  const isConfirmed = shortenLongVowels(getNameKey(en)) === getNameKey(romaji);
  const englishName = `${en.charAt(0).toUpperCase()}${en.slice(1).replace(/ station$/i, '')} Station`;
  return {
    name,
    englishName: isConfirmed ? englishName : null,
    aliases: [reading, romaji, romaji.replace(/n([bmp])/g, 'm$1')],
  };
}

export async function readJapaneseStations(townIndex: TownIndex): Promise<Place[]> {
  const { stations }: { stations: JapaneseStation[] } =
    createRequire(__filename)('japan-train-data');
  const tokenizer = await createTokenizer();
  // The package repeats a station for each of its lines.
  const uniqueStations = new Map(stations.map((entry) => [`${entry.gid} ${entry.name.ja}`, entry]));

  return [...uniqueStations.values()].flatMap(({ name, location, lines }) => {
    const point = { lat: location.lat, lon: location.lng };
    const municipalities = listMunicipalityNames(location.locality1.ja ?? '');
    const town =
      townIndex.findNamedTown(point, municipalities, MAX_TOWN_DISTANCE_KM) ??
      townIndex.findEnclosingTown(point, 'JP');
    if (!town) return [];
    return {
      ...point,
      ...createNames(name, tokenizer),
      source: 'japan-train-data',
      category: 'station',
      importance: Math.round(26 + 3 * Math.min(lines.length, 6) + town.importance / 4),
      town,
    };
  });
}
