import type { Card } from '../../src/domain/card';
import type { Size } from '../../src/domain/geometry';
import { TEXT_LIMITS, truncateText } from '../../src/domain/text';
import { buildCard, buildLayer, buildPlace } from './cardFactory';

export const PHOTO_SHAPES = {
  landscape: { width: 1600, height: 1200 },
  portrait: { width: 1200, height: 1600 },
  panorama: { width: 3072, height: 480 },
  screenshot: { width: 600, height: 3072 },
  tiny: { width: 80, height: 80 },
} satisfies Record<string, Size>;

/** Builds a card in which every text field is `pattern`, repeated up to the field's limit. */
export function buildLongestCard(kind: Card['kind'], pattern: string, photoSize: Size): Card {
  const fillField = (limit: number) => truncateText(pattern.repeat(limit), limit);
  const buildStep = () =>
    buildLayer({
      ...photoSize,
      direction: 'straight',
      instruction: fillField(TEXT_LIMITS.instruction),
    });
  return buildCard({
    kind,
    title: fillField(TEXT_LIMITS.title),
    landmark: fillField(TEXT_LIMITS.landmark),
    note: fillField(TEXT_LIMITS.note),
    dateTime: '2027-09-29T22:30',
    dateMode: 'both',
    layers: kind === 'route' ? [buildStep(), buildStep(), buildStep(), buildStep()] : [buildStep()],
    place: buildPlace({
      name: fillField(TEXT_LIMITS.placeName),
      address: fillField(TEXT_LIMITS.placeAddress),
      lat: -33.868821,
      lon: -151.209296,
      mapImageUri: 'map.png',
    }),
  });
}
