// Renders the PNG files of assets/icons from mark.svg. Usage: npx tsx tools/renderIcons.ts
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { LIGHT_PALETTE } from '../src/theme/palette';

const ICON_DIRECTORY = join(__dirname, '../assets/icons');
const CANVAS_SIZE = 1024;
const CORNER_RADIUS = 260;

function drawTile(cornerRadius: number): string {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${LIGHT_PALETTE.brand}"/>`;
}

function drawMark(scale: number): string {
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  const mark = readFileSync(join(ICON_DIRECTORY, 'mark.svg'), 'utf8');
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${mark}</g>`;
}

function renderIcon(content: string, pixelSize: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
  return sharp(Buffer.from(svg)).resize(pixelSize).png({ compressionLevel: 9 });
}

const roundedIcon = drawTile(CORNER_RADIUS) + drawMark(1);
const icons = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': renderIcon(drawTile(0) + drawMark(1), CANVAS_SIZE).removeAlpha(),
  // Android masks an adaptive icon; only the central circle of 66/108 of its width is safe.
  'adaptive-icon.png': renderIcon(drawMark(0.64), CANVAS_SIZE),
  'splash-icon.png': renderIcon(roundedIcon, 512),
  'logo.png': renderIcon(roundedIcon, 144),
};

for (const [fileName, image] of Object.entries(icons)) {
  void image.toFile(join(ICON_DIRECTORY, fileName));
}
