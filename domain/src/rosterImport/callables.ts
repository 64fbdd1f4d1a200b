import {z} from 'zod';
import {BULK_TIMEOUT_MS, MAX_RECIPIENT_BATCH_SIZE, rematchResponseSchema} from '../recipients/callables';
import {defineCallable} from '../shared/callable';
import {createBase64Schema} from '../shared/fields';
import {importedRowSchema} from './importedRows';
import {MAX_ROSTER_BYTES, columnMappingSchema, parsedRosterSchema} from './roster';

/** Reads a CSV or .xlsx file and stores nothing. It detects the sheet and the columns that the request leaves out. */
export const readRosterCallable = defineCallable({
  name: 'readRoster',
  access: 'admin',
  request: z.object({
    base64: createBase64Schema(MAX_ROSTER_BYTES),
    sheetIndex: z.number().int().nonnegative().nullish(),
    mapping: columnMappingSchema.nullable(),
  }),
  response: parsedRosterSchema,
  timeoutMs: BULK_TIMEOUT_MS,
});

/** Adds or updates recipients. Rows whose new addresses and external ids are close in order cost the fewest reads. */
export const importRecipientsCallable = defineCallable({
  name: 'importRecipients',
  access: 'admin',
  request: z.object({rows: z.array(importedRowSchema).min(1).max(MAX_RECIPIENT_BATCH_SIZE)}),
  response: z.object({
    addedCount: z.number(),
    updatedCount: z.number(),
    /** The rows that were not saved, such as one whose address another recipient has taken since the preview. */
    rejectedIndexes: z.array(z.number()),
  }),
  timeoutMs: BULK_TIMEOUT_MS,
});

/** Counts the open items of everyone who has any, so that the admin sees whom archiving would affect. */
export const countOpenItemsCallable = defineCallable({
  name: 'countOpenItems',
  access: 'admin',
  request: z.object({}),
  response: z.object({itemCountsByRecipientId: z.record(z.string(), z.number())}),
});

/** Matches the unmatched items again. It is a separate call because a partly imported roster can hide a namesake. */
export const finishImportCallable = defineCallable({
  name: 'finishImport',
  access: 'admin',
  request: z.object({}),
  response: rematchResponseSchema,
  timeoutMs: BULK_TIMEOUT_MS,
});
