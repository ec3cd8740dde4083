import * as z from 'zod/mini';

import { CARD_KINDS, getLayerLimit } from './card';

/** Where the photos that the user is about to take or pick belong. */
export const photoTargetSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('newCard'),
    kind: z.enum(CARD_KINDS),
    templateId: z.nullable(z.string()),
  }),
  z.object({ type: z.literal('newSteps'), cardId: z.string(), limit: z.number() }),
  z.object({ type: z.literal('replacement'), cardId: z.string(), layerId: z.string() }),
]);

export type PhotoTarget = z.infer<typeof photoTargetSchema>;

export function getPhotoLimit(target: PhotoTarget): number {
  if (target.type === 'newCard') return getLayerLimit(target.kind);
  return target.type === 'newSteps' ? target.limit : 1;
}
