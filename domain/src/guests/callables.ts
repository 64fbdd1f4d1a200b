import {z} from 'zod';
import {RECIPIENT_FIELD_SCHEMAS} from '../recipients/recipientFields';
import {defineCallable, emptyResponseSchema} from '../shared/callable';
import {idSchema} from '../shared/fields';

export const guestFormSchema = z.object({
  name: RECIPIENT_FIELD_SCHEMAS.name,
  /** The last day on which the guest may collect, in the organisation's time zone; `null` for no limit. */
  endDate: z.iso.date().nullable(),
});

/** Creates the guest `guestId`, or updates them on a repeat, and makes them the recipient's pickup person. */
export const designateGuestCallable = defineCallable({
  name: 'designateGuest',
  access: 'admin',
  request: guestFormSchema.extend({recipientId: idSchema, guestId: idSchema}),
  response: emptyResponseSchema,
});
