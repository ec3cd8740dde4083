import { createMemoryFileStore } from '../../dev/fakes/memoryFileStore';
import type { Card } from '../../src/domain/card';
import type { DeviceLocale } from '../../src/domain/language';
import { createCardLabels } from '../../src/i18n/createCardLabels';
import { createRenderer } from '../../src/rendering/createRenderer';
import type { Typography } from '../../src/rendering/typography';

const US_LOCALE: DeviceLocale = {
  preferredLanguages: [],
  regionCode: 'US',
  uses24HourClock: null,
  usesMiles: true,
};

export function buildLabels(card: Card, deviceLocale: Partial<DeviceLocale> = {}) {
  return createCardLabels(card, 'en', { ...US_LOCALE, ...deviceLocale });
}

/** Creates a renderer on in-memory files, given as bytes by path. */
export function createTestRenderer(typography: Typography, contents: Record<string, Uint8Array>) {
  const files = createMemoryFileStore(new Map(Object.entries(contents)));
  const renderer = createRenderer({ files, typography });
  const exportCard = (card: Card) => renderer.renderExport(card, buildLabels(card));
  return { files, renderer, exportCard };
}
