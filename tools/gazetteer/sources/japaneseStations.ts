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
  location: { lat: number; lng: number };
  lines: unknown[];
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
    const town = townIndex.findEnclosingTown(point, 'JP');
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
