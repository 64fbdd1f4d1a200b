import {z} from 'zod';
import {defineCallable} from '../shared/callable';
import {idSchema} from '../shared/fields';

/** Merges the record `mergedId` into `keptId`. A repeat continues a merge that is still moving closed items. */
export const mergeRecipientsCallable = defineCallable({
  name: 'mergeRecipients',
  access: 'admin',
  request: z
    .object({keptId: idSchema, mergedId: idSchema})
    .refine(({keptId, mergedId}) => keptId !== mergedId, 'Choose two different records'),
  /** When false, a scheduled job moves the remaining closed items. */
  response: z.object({isComplete: z.boolean()}),
  timeoutMs: 60_000,
});
