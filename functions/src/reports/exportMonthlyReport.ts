import {exportMonthlyReportCallable} from '@postnook/domain/reports/callables';
import {readScope} from '../analytics/readScope';
import {defineHandler} from '../shared/handler';
import {readMonthlyReport, writeReportFile} from './reportFile';

export const exportMonthlyReport = defineHandler(
  exportMonthlyReportCallable,
  async ({database}, {orgId}, {month, mailroomId, format}) => {
    const {organisation, mailroom} = await readScope(database, orgId, mailroomId);
    const report = await readMonthlyReport(database, organisation, {month, mailroom});
    if (report.recipients.length === 0) return {file: null};
    const {name, bytes} = await writeReportFile(report, {month, mailroom}, format);
    return {file: {name, base64: bytes.toString('base64')}};
  },
);
