import { Mutex } from 'async-mutex';
import { dequal } from 'dequal';

import type { Card } from '../domain/card';
import type { Size } from '../domain/geometry';
import type { CardLabels } from '../rendering/cardLabels';
import type { Renderer } from '../rendering/createRenderer';
import type { CardRepository } from '../storage/cardRepository';

export interface ExportedImage extends Size {
  path: string;
}

/** Returns everything that determines an export. Starring or sharing a card changes none of it. */
export function getExportInput(card: Card, labels: CardLabels) {
  const { isFavorite, status, updatedAt, ...content } = card;
  return { content, labels };
}

/** Rendering blocks the JS thread, so the loading state must reach the screen first. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Returns a function that writes a card's export, or reuses the latest one if nothing changed. */
export function createCardExporter(renderer: Renderer, cards: CardRepository) {
  const mutex = new Mutex();
  let latest: { input: ReturnType<typeof getExportInput>; image: ExportedImage } | null = null;

  async function exportCard(card: Card, labels: CardLabels): Promise<ExportedImage> {
    const input = getExportInput(card, labels);
    if (latest && dequal(latest.input, input)) return latest.image;

    latest = null;
    await waitForPaint();
    const { bytes, width, height } = await renderer.renderExport(card, labels);
    const image = { path: await cards.replaceExport(card.id, bytes), width, height };
    latest = { input, image };
    return image;
  }

  return (card: Card, labels: CardLabels) => mutex.runExclusive(() => exportCard(card, labels));
}
