import type {Feature} from '../shared/handler';
import {compactLedgerJob} from './compactLedgerJob';
import {exportMonthlyReport} from './exportMonthlyReport';
import {getMonthlyCounts} from './getMonthlyCounts';
import {sendMonthlyReportsJob} from './sendMonthlyReports';
import {setReportSubscription} from './setReportSubscription';

export const reportsFeature: Feature = {
  callables: [getMonthlyCounts, exportMonthlyReport, setReportSubscription],
  scheduledJobs: [compactLedgerJob, sendMonthlyReportsJob],
};
