import {monthSchema} from '@postnook/domain/analytics/period';
import {z} from 'zod';
import {defineEmailKind} from '../outbox/emailKind';

export const monthlyReportEmail = defineEmailKind({
  name: 'monthly_report',
  sender: 'organisation',
  contentSchema: z.object({staffId: z.string(), month: monthSchema}),
  loadTemplate: async () => (await import('./monthlyReportTemplate')).draftMonthlyReportEmail,
});
