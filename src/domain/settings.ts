import * as z from 'zod/mini';

import { ANNOTATION_COLORS } from './annotationColors';
import { colorSchema } from './card';
import { LANGUAGE_CODES } from './language';

/** Where the photos that the user is about to take or pick belong. */
const photoTargetSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('newCard'),
    kind: z.enum(['meeting', 'route']),
    templateId: z.nullable(z.string()),
  }),
  z.object({ type: z.literal('newSteps'), cardId: z.string(), limit: z.number() }),
  z.object({ type: z.literal('replacement'), cardId: z.string(), layerId: z.string() }),
]);

/** A missing or invalid value falls back to its default. */
export const settingsSchema = z.object({
  languageOverride: z.catch(z.nullable(z.enum(LANGUAGE_CODES)), null),
  defaultColor: z.catch(colorSchema, ANNOTATION_COLORS.red),
  hasSeenGestureHint: z.catch(z.boolean(), false),
  hasSeenFaceHint: z.catch(z.boolean(), false),
  /** Stored while the picker is open, because Android can end the process meanwhile. */
  pendingPhotoTarget: z.catch(z.nullable(photoTargetSchema), null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type PhotoTarget = z.infer<typeof photoTargetSchema>;
