import {z} from 'zod';
import {itemDetailsSchema} from '../intake/callables';
import {mailroomIdSchema} from '../mailrooms/mailroom';
import {defineCallable, emptyResponseSchema} from '../shared/callable';
import {
  MAX_ADDRESS_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  createIdListSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  timeSchema,
} from '../shared/fields';

export const MAX_CHANGE_ITEM_COUNT = 100;
/** The most items that the Packages list selects at a time. */
export const MAX_SELECTED_ITEM_COUNT = 2000;
export const MAX_HOLD_DAYS = 365;

export const forwardFormSchema = z.object({
  forwardAddress: createRequiredTextSchema(MAX_ADDRESS_LENGTH, 'Enter the address to forward to'),
});

/** The number on the label that a forwarded item leaves with. */
export const forwardTrackingFormSchema = z.object({forwardTrackingNumber: itemDetailsSchema.shape.trackingNumber});

const staffChangeSchema = z.discriminatedUnion('action', [
  z.object({action: z.enum(['tell_in_person', 'release', 'discard', 'return_to_sender', 'remove', 'mark_sent'])}),
  /** `holdUntil` is the last moment of the hold; `null` holds the item until staff release it. */
  z.object({action: z.literal('hold'), holdUntil: timeSchema.nullable()}),
  forwardFormSchema.extend({action: z.literal('forward'), ...forwardTrackingFormSchema.partial().shape}),
  /** `found` also ends `isMissing`. */
  z.object({action: z.enum(['move', 'found']), location: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH)}),
]);

export type StaffChange = z.output<typeof staffChangeSchema>;

/** Applies one change to every item, or to none when any of them refuses it. A repeated `changeId` changes nothing. */
export const changeItemsCallable = defineCallable({
  name: 'changeItems',
  access: 'staff',
  request: z.object({
    changeId: idSchema,
    itemIds: createIdListSchema(MAX_CHANGE_ITEM_COUNT),
    change: staffChangeSchema,
  }),
  response: emptyResponseSchema,
  timeoutMs: 60_000,
});

/** Creates the open item `itemId` from the closed item `closedItemId`, after a mistaken close. */
export const logItemAgainCallable = defineCallable({
  name: 'logItemAgain',
  access: 'staff',
  /** `mailroomId` is where the package is now. */
  request: z.object({itemId: idSchema, closedItemId: idSchema, mailroomId: mailroomIdSchema}),
  /** The id of an earlier copy when another call has already logged the closed item again. */
  response: z.object({itemId: z.string()}),
});
