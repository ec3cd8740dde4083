import type { Coordinates } from '../coordinates';
import { normalizeNotation } from './normalizeNotation';

// Every quantifier is bounded, so matching takes time linear in the length of the text.
const DECIMAL = /\d{1,3}(?:[.,]\d{1,20})?/.source;
const FRACTIONAL = /\d{1,3}[.,]\d{1,20}/.source;
/** Four decimals distinguish a coordinate in a sentence from a price, time or version. */
const PRECISE = /\d{1,3}[.,]\d{4,20}/.source;
const SEXAGESIMAL = `\\d{1,3} ?° ?(?:\\d{1,2} ?' ?${DECIMAL}(?: ?")?|${DECIMAL}(?: ?')?)`;
const ANY_ANGLE = `(?:${SEXAGESIMAL}|${DECIMAL}(?: ?°)?)`;
/** Bare integers are excluded: "100 S 200 E" is a street address. */
const HEMISPHERE_ANGLES = [
  `(?:${SEXAGESIMAL}|${DECIMAL} ?°|${FRACTIONAL})`,
  `\\d{1,3}[ :-]\\d{1,2}[ :-]${DECIMAL}`,
  `\\d{1,3} ${FRACTIONAL}`,
];

const LABEL = `(?:lat|lon)[\\s.:="']{0,5}`;
const SEPARATOR = `(?:["']?\\s?[,;/|]\\s?["']?|["']?\\s["']?)`;
/** Rejects a start inside a word or number, and a dash that may or may not be a minus sign. */
const START = `(?<![\\w.°+-]|(?:^|[\\n:,(=] ?)- )(?!(?<=[\\u3040-\\uD7FF])-)`;
/** Rejects an end inside an angle, where backtracking would drop its last digits or units. */
const END = `(?!\\.?\\d| ?°| ?' ?\\d|(?<=[°']) \\d|(?<=[°' :=a-z-]\\d{1,3}),\\d)`;
/** "O" is east in German and west in the Romance languages, so no pattern accepts it. */
const NO_HEMISPHERE_BEFORE = `(?<!(?:^|[^a-z'])[nsewo] )`;
const NO_HEMISPHERE_AFTER = `(?! ?["'(]? ?[nsewo](?![a-z]))`;

function createPairPattern(component: string, separator: string, prefix = ''): RegExp {
  return new RegExp(`${START}${prefix}(${component})${separator}(${component})${END}`, 'g');
}

/** Pairs in which a hemisphere or a label identifies each axis. */
const AXIS_PAIR_PATTERNS = [
  ...HEMISPHERE_ANGLES.flatMap((angle) => [
    createPairPattern(`(?:${LABEL})?-?${angle} ?[nsew](?![a-z])`, `${SEPARATOR}?`),
    createPairPattern(`(?:${LABEL})?[nsew]:? ?-?${angle}`, `${SEPARATOR}?`),
  ]),
  createPairPattern(`${LABEL}[+-]?${ANY_ANGLE}(?![ :]\\d)${NO_HEMISPHERE_AFTER}`, SEPARATOR),
];
/** Pairs that are read as latitude, then longitude. */
const ORDERED_PAIR_PATTERNS = [SEXAGESIMAL, `${PRECISE}(?: ?°)?`].map((angle) =>
  createPairPattern(`[+-]?${angle}${NO_HEMISPHERE_AFTER}`, SEPARATOR, NO_HEMISPHERE_BEFORE),
);
const HEADING = '(?:(?:📍|gps|[ck]oord[a-z]{0,8}|[座坐][標标]|좌표)[\\s:]{0,3})?';
const OPENING_BRACKETS = /[\s([{"']{0,3}/.source;
const CLOSING_BRACKETS = /[\s)\]}"']{0,3}/.source;
/** Less precise pairs count only as the whole text. "35,139" is one number, not a pair. */
const WHOLE_TEXT_PATTERNS = [
  [DECIMAL, '(?:\\s?;\\s?|\\s?,\\s)'],
  [FRACTIONAL, '\\s?[\\s/]\\s?'],
  ['\\d{1,3}(?:\\.\\d{1,20})?', '(?:(?<=\\.\\d{1,20}°?),|,(?=[+-]|\\d{1,3}\\.))'],
].map(([angle, separator]) => {
  const component = `([+-]?${angle}°?)`;
  const pair = `${component}${separator}${component}`;
  return new RegExp(`^${HEADING}${OPENING_BRACKETS}${pair}${CLOSING_BRACKETS}\\.?$`, 'g');
});

/** A "lon, lat" or 经纬度 heading, WKT and GeoJSON all put the longitude first. */
const LONGITUDE_FIRST = /\blon\W{1,3}lat\b|[経經经] lat|point ?\([\d.-]{1,25} |"coordinates"/;
const UNPAIRED_NUMBER = new RegExp(`(?<![\\w.])${PRECISE}`);

/** Returns the signed degrees of `component`, or NaN if its parts are invalid or contradictory. */
function parseDegrees(component: string): number {
  const parts = component.match(new RegExp(DECIMAL, 'g')) ?? [];
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map((part) => +part.replace(',', '.'));
  const hasMinusSign = /^\D*-/.test(component);
  const hemisphere = /[nsew]/.exec(component.replace('lon', ''))?.[0] ?? '';
  if (minutes >= 60 || seconds > 60 || (hasMinusSign && /[ne]/.test(hemisphere))) return NaN;
  const sign = hasMinusSign || /[sw]/.test(hemisphere) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function parsePair(first: string, second: string): Coordinates | null {
  const isLongitude = (component: string) => /lon|[ew]/.test(component);
  const isLatitude = (component: string) => /lat|(?<!lo)[ns]/.test(component);
  const [latText, lonText] = isLongitude(first) ? [second, first] : [first, second];
  if (isLongitude(latText) || isLatitude(lonText)) return null;
  const position = { lat: parseDegrees(latText), lon: parseDegrees(lonText) };
  return Number.isNaN(position.lat + position.lon) ? null : position;
}

/** Returns every position written in `text`, without a range check; none if one is ambiguous. */
export function findTypedCoordinates(text: string): Coordinates[] {
  let remainingText = normalizeNotation(text);
  const patterns = LONGITUDE_FIRST.test(remainingText)
    ? AXIS_PAIR_PATTERNS
    : [...WHOLE_TEXT_PATTERNS, ...AXIS_PAIR_PATTERNS, ...ORDERED_PAIR_PATTERNS];

  const positions: (Coordinates | null)[] = [];
  for (const pattern of patterns) {
    remainingText = remainingText.replace(pattern, (_match, first: string, second: string) => {
      positions.push(parsePair(first, second));
      return '#';
    });
  }
  const isUnambiguous = !UNPAIRED_NUMBER.test(remainingText);
  return isUnambiguous && positions.every((position) => position !== null) ? positions : [];
}
