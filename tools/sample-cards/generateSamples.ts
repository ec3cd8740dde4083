import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { SAMPLE_SCENES } from '../../dev/samples/sampleScenes';
import { cardSchema } from '../../src/domain/card';
import type { Renderer } from '../../src/rendering/createRenderer';
import { loadTypography } from '../../src/rendering/typography';
import { createMapImage } from '../../test/support/mapImage';
import { allFonts } from '../../test/support/nodeFonts';
import { applyMessengerCompression, decodeQrCode } from '../../test/support/qrDecoder';
import { buildLabels, createTestRenderer } from '../../test/support/rendererHarness';
import { SAMPLE_CARDS } from './sampleCards';
import { SAMPLE_TEXTS } from './sampleTexts';

const PROJECT_DIRECTORY = join(require.resolve('../../package.json'), '..');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'artifacts/cards');

let renderer: Renderer;

beforeAll(async () => {
  const photos = SAMPLE_SCENES.map(({ name }) => [
    `${name}.jpg`,
    readFileSync(join(PROJECT_DIRECTORY, 'dev/samples', `${name}.jpg`)),
  ]);
  const contents = { ...Object.fromEntries(photos), 'map.png': await createMapImage() };
  ({ renderer } = createTestRenderer(await loadTypography(allFonts), contents));
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
});

test.each(Object.entries(SAMPLE_CARDS))('writes %s.jpg', async (name, card) => {
  const { regionCode } = SAMPLE_TEXTS[card.languageCode ?? 'en'];
  const link = (card.layout === 'card' && card.place?.mapsLink) || null;

  const labels = buildLabels(card, { regionCode });
  const { bytes } = await renderer.renderExport(cardSchema.parse(card), labels);

  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.jpg`), bytes);
  if (link) writeFileSync(join(OUTPUT_DIRECTORY, `${name}.txt`), `${link}\n`);
  expect(await decodeQrCode(await applyMessengerCompression(bytes))).toBe(link);
});
