import type { Card, PhotoLayer } from '../domain/card';
import { formatCoordinates } from '../domain/coordinates';
import type { CardLabels } from '../rendering/cardLabels';

function joinPresent(parts: (string | null)[], separator: string): string {
  return parts.filter((part) => part?.trim()).join(separator);
}

/** For example "Sat, Jan 16 · 6:30 PM"; empty when the card shows neither. */
export function formatCardDateTime({ date, time }: CardLabels): string {
  return joinPresent([date, time], ' · ');
}

function formatStep({ direction, instruction }: PhotoLayer, index: number, labels: CardLabels) {
  const text = joinPresent([direction && labels.directions[direction], instruction], ' — ');
  return text && `${index + 1}. ${text}`;
}

/** The card as plain text, because a link inside an image cannot be tapped. */
export function formatCardDetails(card: Card, labels: CardLabels): string {
  const { place } = card;
  const steps = card.kind === 'route' ? card.layers : [];
  const paragraphs = [
    [card.title, formatCardDateTime(labels), card.landmark, card.note],
    steps.map((layer, index) => formatStep(layer, index, labels)),
    place ? [place.name, place.address, formatCoordinates(place), place.mapsLink] : [],
  ];
  return joinPresent(
    paragraphs.map((lines) => joinPresent(lines, '\n')),
    '\n\n',
  );
}
