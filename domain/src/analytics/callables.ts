import {z} from 'zod';
import {defineCallable} from '../shared/callable';
import {idSchema, timeSchema} from '../shared/fields';
import {EXPORT_TIMEOUT_MS, exportFormatSchema, exportResponseSchema} from './exportFile';
import {periodSchema} from './period';

/** `null` covers every mailroom. */
export const mailroomFilterSchema = idSchema.nullable();

const analyticsRequestSchema = z.object({period: periodSchema, mailroomId: mailroomFilterSchema});
export type AnalyticsRequest = z.infer<typeof analyticsRequestSchema>;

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
  /** The items of each local hour of the week, from Monday at 00:00. */
  hours: z.object({received: z.array(z.number()), pickedUp: z.array(z.number())}),
});

export type Analytics = z.infer<typeof analyticsSchema>;

export const getAnalyticsCallable = defineCallable({
  name: 'getAnalytics',
  access: 'admin',
  request: analyticsRequestSchema,
  response: analyticsSchema,
  timeoutMs: 60_000,
});

/** The position of an unfinished CSV export. */
const exportCursorSchema = z.object({
  /** Fixes the period, which midnight would otherwise move between two parts. */
  startedAt: timeSchema,
  lastItemId: idSchema,
  /** The progress, in items of the whole organisation. */
  completedCount: z.number(),
  totalCount: z.number(),
  hasHeader: z.boolean(),
});
export type ExportCursor = z.infer<typeof exportCursorSchema>;

/** A workbook comes whole. A CSV file comes in parts to be concatenated, until `nextCursor` is `null`. */
export const exportItemsCallable = defineCallable({
  name: 'exportItems',
  access: 'admin',
  request: analyticsRequestSchema.extend({format: exportFormatSchema, cursor: exportCursorSchema.nullish()}),
  response: exportResponseSchema.extend({nextCursor: exportCursorSchema.nullable()}),
  timeoutMs: EXPORT_TIMEOUT_MS,
});
