import type { Coordinates } from './coordinates';

/** Bounds the QR code's version, and with it the module count. */
const MAX_ENCODED_NAME_LENGTH = 180;
const LONE_SURROGATE = /^[\uD800-\uDFFF]$/;

function encodeName(name: string): string {
  let encodedName = '';
  for (const character of name) {
    // encodeURIComponent throws on a lone surrogate.
    const encodedCharacter = LONE_SURROGATE.test(character) ? '' : encodeURIComponent(character);
    if (encodedName.length + encodedCharacter.length > MAX_ENCODED_NAME_LENGTH) break;
    encodedName += encodedCharacter;
  }
  return encodedName;
}

/** Builds the link that the QR code encodes. Apple Maps shows a pin only when `q` is not empty. */
export function buildMapsLink({ lat, lon }: Coordinates, name: string): string {
  const position = `${lat},${lon}`;
  return `https://maps.apple.com/?ll=${position}&q=${encodeName(name.trim() || position)}`;
}

/** Builds the short form printed on the card, which a recipient can type. */
export function buildPrintedMapsLink(coordinates: Coordinates): string {
  return buildMapsLink(coordinates, 'Pin').replace('https://', '');
}
