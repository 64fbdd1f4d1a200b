import {z} from 'zod';
import {MAX_CHANGE_ITEM_COUNT} from '../items/callables';
import {defineCallable, emptyResponseSchema} from '../shared/callable';
import {MAX_SHORT_TEXT_LENGTH, createIdListSchema, createOptionalTextSchema, idSchema} from '../shared/fields';

const transferStepSchema = z.discriminatedUnion('action', [
  z.object({action: z.literal('send'), mailroomId: idSchema}),
  /** Records that the items are in `mailroomId`, whether or not they were sent there. */
  z.object({
    action: z.literal('receive'),
    mailroomId: idSchema,
    location: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH).optional(),
    /** An item that a second photo of the label created. It is removed. */
    copyId: idSchema.optional(),
  }),
  /** Returns items in transit to the mailroom and the shelf that they left. */
  z.object({action: z.literal('undo')}),
]);

export type TransferStep = z.output<typeof transferStepSchema>;

/** Applies one step to every item, or to none. A repeated `changeId` changes nothing. */
export const transferItemsCallable = defineCallable({
  name: 'transferItems',
  access: 'staff',
  request: z.object({changeId: idSchema, itemIds: createIdListSchema(MAX_CHANGE_ITEM_COUNT), step: transferStepSchema}),
  response: emptyResponseSchema,
  timeoutMs: 60_000,
});
