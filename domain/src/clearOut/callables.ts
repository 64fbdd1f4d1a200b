import {uniqBy} from 'es-toolkit/array';
import {z} from 'zod';
import {MAX_CHANGE_ITEM_COUNT} from '../items/callables';
import {defineCallable} from '../shared/callable';
import {MAX_SHORT_TEXT_LENGTH, idSchema} from '../shared/fields';
import {clearOutStepSchema, exclusionReasonSchema} from './exclusion';

/** An item as staff confirmed it. One that has moved since is not closed, as it is no longer in the cleared place. */
const confirmedItemSchema = z.object({
  id: idSchema,
  mailroomId: idSchema,
  location: z.string().max(MAX_SHORT_TEXT_LENGTH).nullable(),
});

export type ConfirmedItem = z.infer<typeof confirmedItemSchema>;

export const chunkResultSchema = z.object({
  /** The step was applied to every other item of the request. */
  exclusions: z.array(z.object({itemId: z.string(), reason: exclusionReasonSchema})),
  /** The final notices that were enqueued. Their `groupIds` hold the `clearOutId`. */
  noticeCount: z.number(),
});

export type ChunkResult = z.infer<typeof chunkResultSchema>;

/** Applies a step to those of `items` that still allow it. A repeated chunk changes nothing, and gets the first result. */
export const clearOutItemsCallable = defineCallable({
  name: 'clearOutItems',
  access: 'staff',
  request: z.object({
    clearOutId: idSchema,
    chunkIndex: z.number().int().nonnegative(),
    items: z
      .array(confirmedItemSchema)
      .min(1, 'Choose at least one')
      .max(MAX_CHANGE_ITEM_COUNT, `Choose ${MAX_CHANGE_ITEM_COUNT} or fewer`)
      .transform(items => uniqBy(items, item => item.id)),
    step: clearOutStepSchema,
  }),
  response: chunkResultSchema,
  timeoutMs: 60_000,
});
