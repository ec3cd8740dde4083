// Usage: npx tsx dev/samples/renderSamples.ts
// Text in the sources is stored as outlines (Sora, Noto Sans), so rendering needs no installed font.
import path from 'node:path';

import sharp from 'sharp';

import { SAMPLE_SCENES } from './sampleScenes';

function loadSource(name: string) {
  return sharp(path.join(__dirname, 'sources', `${name}.svg`));
}

async function renderSamples(): Promise<void> {
  for (const { name } of SAMPLE_SCENES) {
    await loadSource(name)
      .jpeg({ quality: 84, mozjpeg: true })
      .toFile(path.join(__dirname, `${name}.jpg`));
  }
  await loadSource('map-tile').png({ palette: true }).toFile(path.join(__dirname, 'map-tile.png'));
}

void renderSamples();
