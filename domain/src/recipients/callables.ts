import {z} from 'zod';
import {defineCallable} from '../shared/callable';
import {MAX_ADDRESS_LENGTH, createIdListSchema, createOptionalTextSchema, idSchema} from '../shared/fields';
import {newRecipientSchema, recipientFieldsSchema} from './recipientFields';

/** The most recipients that one call imports or archives. The app sends a longer list in several calls. */
export const MAX_RECIPIENT_BATCH_SIZE = 500;

export const BULK_TIMEOUT_MS = 120_000;

/** `matchedCount` is the number of unmatched items that found their recipient as a result. */
export const rematchResponseSchema = z.object({matchedCount: z.number()});

export const addRecipientCallable = defineCallable({
  name: 'addRecipient',
  access: 'admin',
  request: z.object({recipientId: idSchema, fields: newRecipientSchema}),
  response: rematchResponseSchema,
});

/** Takes only the changed fields, so that it keeps an alias or a pickup person that was saved in the meantime. */
export const updateRecipientCallable = defineCallable({
  name: 'updateRecipient',
  access: 'admin',
  request: z.object({recipientId: idSchema, fields: recipientFieldsSchema.partial()}),
  /** A change of address ends the requests, the pickup person and the absence that came from the earlier one. */
  response: rematchResponseSchema.extend({
    cancelledRequestCount: z.number(),
    isPickupPersonRemoved: z.boolean(),
    isAbsenceEnded: z.boolean(),
  }),
  timeoutMs: 60_000,
});

export const archiveFormSchema = z.object({forwardAddress: createOptionalTextSchema(MAX_ADDRESS_LENGTH)});

/** A `forwardAddress` also replaces that of someone who is already archived. Without one, the stored address stays. */
export const archiveRecipientsCallable = defineCallable({
  name: 'archiveRecipients',
  access: 'admin',
  request: archiveFormSchema.partial().extend({recipientIds: createIdListSchema(MAX_RECIPIENT_BATCH_SIZE)}),
  response: z.object({archivedCount: z.number()}),
  timeoutMs: BULK_TIMEOUT_MS,
});

export const restoreRecipientCallable = defineCallable({
  name: 'restoreRecipient',
  access: 'admin',
  request: z.object({recipientId: idSchema}),
  response: rematchResponseSchema,
});
