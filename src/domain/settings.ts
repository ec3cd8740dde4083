import * as z from 'zod/mini';

import { ANNOTATION_COLORS } from './annotationColors';
import { colorSchema } from './card';
import { LANGUAGE_CODES } from './language';
import { photoTargetSchema } from './photoTarget';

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
