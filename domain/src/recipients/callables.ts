import {z} from 'zod';
import {defineCallable} from '../shared/callable';
import {
  MAX_ADDRESS_LENGTH,
  createBase64Schema,
  createIdListSchema,
  createOptionalTextSchema,
  idSchema,
} from '../shared/fields';
import {newRecipientSchema, recipientDetailsSchema, recipientFieldsSchema} from './recipientFields';
import {MAX_ROSTER_BYTES, columnMappingSchema, parsedRosterSchema} from './roster';

/** The most recipients that one call imports or archives. The app sends a longer list in several calls. */
export const MAX_RECIPIENT_BATCH_SIZE = 500;

const BULK_TIMEOUT_MS = 120_000;

/** `matchedCount` is the number of unmatched items that found their recipient as a result. */
const rematchResponseSchema = z.object({matchedCount: z.number()});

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
  /** A change of address ends the requests and the pickup person that came from the earlier one. */
  response: rematchResponseSchema.extend({cancelledRequestCount: z.number(), isPickupPersonRemoved: z.boolean()}),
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

/** Reads a CSV file and stores nothing. When `mapping` is `null`, it detects the columns. */
export const readRosterCallable = defineCallable({
  name: 'readRoster',
  access: 'admin',
  request: z.object({base64: createBase64Schema(MAX_ROSTER_BYTES), mapping: columnMappingSchema.nullable()}),
  response: parsedRosterSchema,
  timeoutMs: BULK_TIMEOUT_MS,
});

/** Adds or updates recipients by e-mail address. Rows that are close in e-mail order cost the fewest reads. */
export const importRecipientsCallable = defineCallable({
  name: 'importRecipients',
  access: 'admin',
  request: z.object({rows: z.array(recipientDetailsSchema).min(1).max(MAX_RECIPIENT_BATCH_SIZE)}),
  response: z.object({addedCount: z.number(), updatedCount: z.number()}),
  timeoutMs: BULK_TIMEOUT_MS,
});

/** Matches the unmatched items again. It is a separate call because a partly imported roster can hide a namesake. */
export const finishImportCallable = defineCallable({
  name: 'finishImport',
  access: 'admin',
  request: z.object({}),
  response: rematchResponseSchema,
  timeoutMs: BULK_TIMEOUT_MS,
});
