import type { Coordinates } from '../coordinates';
import { TEXT_LIMITS, truncateText } from '../text';
import { findTypedCoordinates } from './findTypedCoordinates';
import type { Link } from './links';
import { isInMainlandChina } from './mainlandChina';
import { PROVIDERS } from './providers';

export interface MapMarker extends Coordinates {
  name: string | null;
}

/** In a link the comma always separates the axes. A label in brackets may follow the pair. */
const LINK_PAIR = /^(?:loc: ?)?(-?\d+(?:\.\d+)?), {0,2}(-?\d+(?:\.\d+)?)(?: ?\((.*)\))?$/;

function parsePosition(text: string): Coordinates | null {
  const match = LINK_PAIR.exec(text);
  if (match) return { lat: Number(match[1]), lon: Number(match[2]) };
  const [position, ...otherPositions] = findTypedCoordinates(text);
  return position && otherPositions.length === 0 ? position : null;
}

function parseName(label: string): string | null {
  const name = label && parsePosition(label) ? LINK_PAIR.exec(label)?.[3] : label;
  return truncateText(name ?? '', TEXT_LIMITS.placeName).trim() || null;
}

/** Returns the position that `link` marks, without a range check, or `null` if it has none. */
export function readMapLink(link: Link): MapMarker | null {
  const provider = PROVIDERS.find(({ hostPattern }) => hostPattern.test(link.host));
  if (!provider) return null;
  const target = provider.readTarget(link);
  const position = parsePosition(target.position ?? '');
  if (!position || (provider.isShiftedInChina?.(link) && isInMainlandChina(position))) return null;
  return { ...position, name: parseName(target.label ?? '') };
}
