import {z} from 'zod';
import {defineCallable} from '../shared/callable';
import {MAX_NAME_LENGTH, idSchema} from '../shared/fields';
import {MINUTE_MS} from '../shared/time';

const TIMEOUT_MS = 2 * MINUTE_MS;

/**
 * Starts or continues a person's erasure, and works on it for a few seconds. The app repeats the call until
 * `isComplete`, and a scheduled job finishes an erasure that it abandons. Only the first call checks `confirmedName`.
 */
export const eraseRecipientCallable = defineCallable({
  name: 'eraseRecipient',
  access: 'admin',
  request: z.object({
    recipientId: idSchema,
    confirmedName: z.string().max(2 * MAX_NAME_LENGTH),
    /** Erases only the member `confirmedName` of this recipient's household. `recipientId` is then a new id. */
    householdId: idSchema.nullish(),
  }),
  response: z.object({isComplete: z.boolean(), completedPercent: z.number()}),
  timeoutMs: TIMEOUT_MS,
});

export const MAX_EXPORT_ENTRY_COUNT = 20;

const exportEntrySchema = z.object({kind: z.enum(['item', 'pickup', 'request']), id: idSchema});
export type ExportEntry = z.infer<typeof exportEntrySchema>;

/** The file is `openingHtml`, the HTML of each of `entries` in order, and `closingHtml`. */
export const startRecipientExportCallable = defineCallable({
  name: 'startRecipientExport',
  access: 'admin',
  request: z.object({recipientId: idSchema}),
  response: z.object({openingHtml: z.string(), entries: z.array(exportEntrySchema), closingHtml: z.string()}),
  timeoutMs: TIMEOUT_MS,
});

/** Renders the first `renderedCount` of `entries`: at least one, and fewer than all when their images are large. */
export const renderExportEntriesCallable = defineCallable({
  name: 'renderExportEntries',
  access: 'admin',
  request: z.object({recipientId: idSchema, entries: z.array(exportEntrySchema).min(1).max(MAX_EXPORT_ENTRY_COUNT)}),
  response: z.object({html: z.string(), renderedCount: z.number()}),
  timeoutMs: TIMEOUT_MS,
});
