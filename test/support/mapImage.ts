import sharp from 'sharp';

import { MAP_IMAGE_SIZE } from '../../src/services/places';

const { width, height } = MAP_IMAGE_SIZE;

const PIN_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
  <g transform="translate(${width / 2} ${height / 2})">
    <ellipse rx="13" ry="5" opacity="0.2"/>
    <path d="M0 0C-9-18-28-36-28-56a28 28 0 0 1 56 0C28-36 9-18 0 0Z"
      fill="#E5322D" stroke="#FFF" stroke-width="4" stroke-linejoin="round"/>
    <circle cy="-56" r="10" fill="#FFF"/>
  </g>
</svg>`;

/** Returns a stand-in for the static map: a PNG of the sample tile, with a pin at its centre. */
export function createMapImage(): Promise<Uint8Array> {
  return sharp(require.resolve('../../dev/samples/map-tile.png'))
    .resize(MAP_IMAGE_SIZE)
    .composite([{ input: Buffer.from(PIN_SVG) }])
    .removeAlpha()
    .png()
    .toBuffer();
}
