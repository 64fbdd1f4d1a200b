import {z} from 'zod';
import {defineCallable} from '../shared/callable';
import {idSchema, timeSchema} from '../shared/fields';
import {DAY_MS} from '../shared/time';
import {PERIOD_DAY_COUNTS} from './period';

const MAX_EXPORT_DAY_COUNT = Math.max(...PERIOD_DAY_COUNTS);

const analyticsSchema = z.object({
  /** The items received on each `yyyy-MM-dd` date of the period, oldest first. */
  days: z.array(z.object({date: z.string(), count: z.number()})),
  receivedCount: z.number(),
  previousReceivedCount: z.number(),
  /** Over the items picked up in the period; `null` when there are none. */
  averagePickupMs: z.number().nullable(),
  previousAveragePickupMs: z.number().nullable(),
  /** The items that await pickup now and are older than `staleDays`, whatever the period. */
  staleCount: z.number(),
  staleDays: z.number(),
  /** Largest first. Items with no carrier are in `receivedCount` only. */
  carriers: z.array(z.object({name: z.string(), count: z.number()})),
});

export type Analytics = z.infer<typeof analyticsSchema>;

export const getAnalyticsCallable = defineCallable({
  name: 'getAnalytics',
  access: 'admin',
  request: z.object({dayCount: z.literal(PERIOD_DAY_COUNTS)}),
  response: analyticsSchema,
  timeoutMs: 60_000,
});

/** `closedAt` is set while the pages hold the pickups of items that were received before the period. */
const exportCursorSchema = z.object({closedAt: timeSchema.optional(), receivedAt: timeSchema, itemId: idSchema});
export type ExportCursor = z.infer<typeof exportCursorSchema>;

function isExportableSpan({firstDate, lastDate}: {firstDate: string; lastDate: string}): boolean {
  const dayCount = (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1;
  return dayCount >= 1 && dayCount <= MAX_EXPORT_DAY_COUNT;
}

/** Returns one page of a CSV file. The file is the pages joined in order, until `nextCursor` is `null`. */
export const exportItemsCallable = defineCallable({
  name: 'exportItems',
  access: 'admin',
  request: z
    .object({firstDate: z.iso.date(), lastDate: z.iso.date(), cursor: exportCursorSchema.nullable()})
    .refine(isExportableSpan, `Choose 1 to ${MAX_EXPORT_DAY_COUNT} days`),
  response: z.object({csv: z.string(), rowCount: z.number(), nextCursor: exportCursorSchema.nullable()}),
  timeoutMs: 60_000,
});
