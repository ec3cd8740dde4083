import * as z from 'zod/mini';

import { LANGUAGE_CODES } from './language';
import { countCodePoints, TEXT_LIMITS } from './text';

export const MAX_STEP_COUNT = 4;
export const CARD_KINDS = ['meeting', 'route'] as const;
export const CARD_TEXT_FIELDS = ['title', 'landmark', 'note'] as const;
export const DIRECTIONS = ['straight', 'left', 'right', 'back', 'up', 'down', 'arrive'] as const;
export const DATE_MODES = ['none', 'date', 'time', 'both'] as const;
export const CARD_LAYOUTS = ['card', 'photoOnly'] as const;

const createTextSchema = (limit: number) =>
  z.string().check(z.refine((text) => countCodePoints(text) <= limit));
const positiveNumberSchema = z.number().check(z.positive());
const fractionSchema = z.number().check(z.gte(0), z.lte(1));

export const colorSchema = z.string().check(z.regex(/^#[0-9A-F]{6}$/i));

const annotationSchema = z.object({
  id: z.string(),
  type: z.enum(['arrow', 'circle', 'text', 'mosaic']),
  // The unrotated box as fractions of the cropped photo, with `x` and `y` at its top-left corner.
  // The values leave 0–1 when a crop cuts or excludes the annotation.
  x: z.number(),
  y: z.number(),
  w: positiveNumberSchema,
  h: positiveNumberSchema,
  /** Clockwise degrees around the box centre, in pixel space. An arrow points down at 0. */
  rotation: z.number(),
  color: colorSchema,
  text: z.nullable(createTextSchema(TEXT_LIMITS.label)),
  /** In source pixels, so a crop does not change it. */
  strokeWidth: z.number().check(z.gte(0)),
  source: z.enum(['manual', 'faceDetect', 'ocr']),
});

/** Fractions of the source photo. */
const cropSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  w: fractionSchema.check(z.positive()),
  h: fractionSchema.check(z.positive()),
});

const photoLayerSchema = z.object({
  id: z.string(),
  /** Path of the imported JPEG, relative to the document directory. */
  sourceUri: z.string(),
  width: positiveNumberSchema,
  height: positiveNumberSchema,
  crop: cropSchema,
  direction: z.nullable(z.enum(DIRECTIONS)),
  instruction: createTextSchema(TEXT_LIMITS.instruction),
  annotations: z.array(annotationSchema),
});

export const placeSchema = z.object({
  id: z.string(),
  name: createTextSchema(TEXT_LIMITS.placeName),
  address: createTextSchema(TEXT_LIMITS.placeAddress),
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
  /** Path relative to the document directory; `null` until the map image has been downloaded. */
  mapImageUri: z.nullable(z.string()),
  mapsLink: z.string(),
  /** The id of the search result that the pin started from, or an empty string. */
  providerRef: z.string(),
});

export const cardSchema = z
  .object({
    id: z.string(),
    kind: z.enum(CARD_KINDS),
    title: createTextSchema(TEXT_LIMITS.title),
    /** While false, a template's title pattern follows the place name. */
    isTitleEdited: z.boolean(),
    landmark: createTextSchema(TEXT_LIMITS.landmark),
    note: createTextSchema(TEXT_LIMITS.note),
    templateId: z.nullable(z.string()),
    /** Local date and time without an offset, such as `2027-01-16T18:30`. */
    dateTime: z.nullable(z.iso.datetime({ local: true })),
    dateMode: z.enum(DATE_MODES),
    layout: z.enum(CARD_LAYOUTS),
    /** The language of the card's labels; `null` follows the interface language. */
    languageCode: z.nullable(z.enum(LANGUAGE_CODES)),
    isFavorite: z.boolean(),
    status: z.enum(['draft', 'exported']),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    /** In step order. */
    layers: z.tuple([photoLayerSchema], photoLayerSchema),
    place: z.nullable(placeSchema),
  })
  .check(z.refine((card) => card.layers.length <= getLayerLimit(card.kind)));

export type Annotation = z.infer<typeof annotationSchema>;
export type AnnotationType = Annotation['type'];
export type Crop = z.infer<typeof cropSchema>;
export type PhotoLayer = z.infer<typeof photoLayerSchema>;
export type Place = z.infer<typeof placeSchema>;
export type Card = z.infer<typeof cardSchema>;
export type CardKind = (typeof CARD_KINDS)[number];
export type CardTextField = (typeof CARD_TEXT_FIELDS)[number];
export type CardLayout = Card['layout'];
export type DateMode = Card['dateMode'];
export type Direction = (typeof DIRECTIONS)[number];

export const FULL_CROP: Crop = { x: 0, y: 0, w: 1, h: 1 };

export function getLayerLimit(kind: CardKind): number {
  return kind === 'route' ? MAX_STEP_COUNT : 1;
}
