import {z} from 'zod';
import {defineCallable} from '../shared/callable';
import {idSchema} from '../shared/fields';

/** `endDate` is the last day of the absence, in the organisation's time zone; `null` ends the absence now. */
export const setAwayCallable = defineCallable({
  name: 'setAway',
  access: 'staff',
  request: z.object({recipientId: idSchema, endDate: z.iso.date().nullable()}),
  /** The recipient's items that are now on hold, and the perishable ones that are not. */
  response: z.object({heldCount: z.number(), perishableCount: z.number()}),
});
