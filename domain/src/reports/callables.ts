import {z} from 'zod';
import {mailroomFilterSchema} from '../analytics/callables';
import {EXPORT_TIMEOUT_MS, exportFormatSchema, exportResponseSchema} from '../analytics/exportFile';
import {monthSchema} from '../analytics/period';
import {defineCallable, emptyResponseSchema} from '../shared/callable';
import {recipientCountsSchema} from './monthlyReport';

const reportRequestSchema = z.object({month: monthSchema, mailroomId: mailroomFilterSchema});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

/** Returns no names. The app has them in its roster, where they cost no reads. */
export const getMonthlyCountsCallable = defineCallable({
  name: 'getMonthlyCounts',
  access: 'admin',
  request: reportRequestSchema,
  response: z.object({recipientCounts: z.array(recipientCountsSchema)}),
  timeoutMs: 60_000,
});

export const exportMonthlyReportCallable = defineCallable({
  name: 'exportMonthlyReport',
  access: 'admin',
  request: reportRequestSchema.extend({format: exportFormatSchema}),
  response: exportResponseSchema,
  timeoutMs: EXPORT_TIMEOUT_MS,
});

/** Switches the caller's own monthly e-mail on or off. */
export const setReportSubscriptionCallable = defineCallable({
  name: 'setReportSubscription',
  access: 'admin',
  request: z.object({isSubscribed: z.boolean()}),
  response: emptyResponseSchema,
});
