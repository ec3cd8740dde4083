import { ANNOTATION_COLORS } from './annotationColors';
import type { CardLayout, DateMode } from './card';

export const TEMPLATE_CATEGORIES = ['station', 'entrance', 'parking', 'pickup', 'other'] as const;
export type TemplateCategory = (typeof TEMPLATE_CATEGORIES)[number];

const { red, orange, yellow, green, blue } = ANNOTATION_COLORS;

function defineTemplate<const Id extends string>(
  id: Id,
  category: TemplateCategory,
  defaultColor: string,
  defaultDateMode: DateMode,
  defaultLayout: CardLayout,
) {
  return { id, category, defaultColor, defaultDateMode, defaultLayout };
}

/** Each template's name, title pattern and landmark hint are in the catalogues, under its id. */
export const TEMPLATES = [
  defineTemplate('ticketGate', 'station', red, 'both', 'card'),
  defineTemplate('stationExit', 'station', red, 'both', 'card'),
  defineTemplate('platform', 'station', blue, 'time', 'card'),
  defineTemplate('mainEntrance', 'entrance', red, 'both', 'card'),
  defineTemplate('sideDoor', 'entrance', orange, 'none', 'card'),
  defineTemplate('frontDoor', 'entrance', green, 'none', 'card'),
  defineTemplate('parkingGarage', 'parking', yellow, 'none', 'card'),
  defineTemplate('streetParking', 'parking', blue, 'none', 'card'),
  defineTemplate('guestParking', 'parking', green, 'none', 'photoOnly'),
  defineTemplate('airportPickup', 'pickup', blue, 'both', 'card'),
  defineTemplate('curbside', 'pickup', yellow, 'time', 'card'),
  defineTemplate('busStop', 'pickup', orange, 'time', 'card'),
  defineTemplate('landmark', 'other', red, 'both', 'card'),
  defineTemplate('picnic', 'other', orange, 'both', 'card'),
  defineTemplate('event', 'other', red, 'both', 'card'),
];

export type Template = (typeof TEMPLATES)[number];
export type TemplateId = Template['id'];

export function findTemplate(templateId: string | null): Template | undefined {
  return TEMPLATES.find(({ id }) => id === templateId);
}
