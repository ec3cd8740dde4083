import { areCoordinatesValid, normalizeCoordinates, type Coordinates } from './coordinates';
import { findTypedCoordinates } from './location-text/findTypedCoordinates';
import { extractLinks } from './location-text/links';
import { readMapLink, type MapMarker } from './location-text/readMapLink';

export type LocationTextFailure = 'noCoordinates' | 'linkWithoutCoordinates' | 'outOfRange';

export type LocationTextResult =
  | { ok: true; lat: number; lon: number; name: string | null }
  | { ok: false; reason: LocationTextFailure };

/** About 20 m, which covers the rounding of a position to whole seconds of arc. */
const POSITION_TOLERANCE_DEGREES = 0.0002;
const INVISIBLE_MARKS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** The last two lines of the text that "Copy details" produces. */
const COPIED_PLACE = /\d\.\d{6}, -?\d{1,3}\.\d{6}\s+(https:\/\/maps\.apple\.com\/\?ll=\S+)/g;

function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  const difference = Math.max(Math.abs(first.lat - second.lat), Math.abs(first.lon - second.lon));
  return difference <= POSITION_TOLERANCE_DEGREES;
}

/** Reduces copied card details to their link, because the card's note may name other positions. */
function selectCopiedPlace(text: string): string {
  const [match, ...otherMatches] = text.matchAll(COPIED_PLACE);
  return match?.[1] && otherMatches.length === 0 ? match[1] : text;
}

/**
 * Reads one WGS 84 position from typed coordinates or a maps link anywhere in `text`, without a
 * request. Text that is ambiguous or names several positions gives `noCoordinates`.
 */
export function parseLocationText(text: string): LocationTextResult {
  const visibleText = text.replace(INVISIBLE_MARKS, '');
  const { links, remainingText } = extractLinks(selectCopiedPlace(visibleText));
  const markers: MapMarker[] = [
    ...links.flatMap((link) => readMapLink(link) ?? []),
    ...findTypedCoordinates(remainingText).map((position) => ({ ...position, name: null })),
  ];

  const [marker] = markers;
  if (!marker) {
    return { ok: false, reason: links.length > 0 ? 'linkWithoutCoordinates' : 'noCoordinates' };
  }
  if (!areCoordinatesValid(marker)) return { ok: false, reason: 'outOfRange' };
  if (!markers.every((other) => isSamePosition(marker, other))) {
    return { ok: false, reason: 'noCoordinates' };
  }
  return { ok: true, ...normalizeCoordinates(marker), name: marker.name };
}
