import { Converter } from 'opencc-js';

import { containsCjk } from '../../src/domain/text';
import { normalizeText, type HanVariants } from '../../src/services/gazetteer/normalizeText';
import { parseName } from '../../src/services/gazetteer/parseName';
import { createSearchKey } from '../../src/services/gazetteer/storageFormat';

const HAN_CODE_RANGE = { first: 0x4e00, last: 0x9fff };
const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

function createHanVariants(): HanVariants {
  const converters = (['jp', 'tw', 'hk'] as const).map((from) => Converter({ from, to: 'cn' }));
  const variants = new Map<string, string>();
  for (let code = HAN_CODE_RANGE.first; code <= HAN_CODE_RANGE.last; code++) {
    const variant = String.fromCharCode(code);
    const simplified = converters.reduce((text, convert) => convert(text), variant);
    if (simplified !== variant && simplified.length === 1) variants.set(variant, simplified);
  }
  return variants;
}

export const HAN_VARIANTS = createHanVariants();

export function tokenizeName(name: string): string[] {
  return parseName(normalizeText(name), HAN_VARIANTS).tokens;
}

/** Returns a string that is equal for names that the search does not distinguish. */
export function getNameKey(name: string): string {
  return tokenizeName(name).join('');
}

/** Returns the spelling without umlauts that German speakers type ("Muenchen"). */
export function expandUmlauts(name: string): string {
  return name.replace(/[äöü]/gi, (umlaut) => UMLAUT_SPELLINGS[umlaut.toLowerCase()] ?? umlaut);
}

/** Tokenises `displayNames`, which keep their indexes, and each alias that adds a new spelling. */
export function createSearchNames(displayNames: string[], aliases: string[]): string[][] {
  const names = displayNames.map(tokenizeName);
  const keys = new Set(['', ...names.map((tokens) => tokens.join(''))]);
  for (const tokens of aliases.map(tokenizeName)) {
    if (!keys.has(tokens.join(''))) names.push(tokens);
    keys.add(tokens.join(''));
  }
  return names;
}

/** Returns the key of every name, and of every suffix of the first `displayNameCount` names. */
export function listSearchKeys(searchNames: string[][], displayNameCount: number): string[] {
  const suffixKeys = searchNames
    .slice(0, displayNameCount)
    .flatMap((tokens) => tokens.map((_, start) => createSearchKey(tokens.slice(start))))
    .filter((key) => key.length >= (containsCjk(key) ? 2 : 3));
  return [...new Set([...searchNames.map(createSearchKey), ...suffixKeys])].filter(Boolean);
}
