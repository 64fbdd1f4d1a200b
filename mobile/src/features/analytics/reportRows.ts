import {getDisplayName} from '@postnook/domain/recipients/displayName';
import {REPORT_COUNT_NAMES, type MonthlyReport, type ReportCounts} from '@postnook/domain/reports/monthlyReport';
import {normalizeText} from '@postnook/domain/text/normalize';
import {i18n} from '@app/i18n';
import {formatRecipientDetails, joinParts} from '@app/utils/format';

export const REPORT_GROUPINGS = ['recipients', 'businesses'] as const;
export type ReportGrouping = (typeof REPORT_GROUPINGS)[number];

export interface ReportRow {
  key: string;
  title: string;
  details: string | null;
  counts: ReportCounts;
  searchText: string;
}

/** "3 parcels · 1 forward", without the counts of zero. */
export function formatCounts(counts: ReportCounts): string {
  return joinParts(
    ...REPORT_COUNT_NAMES.map(name => counts[name] > 0 && i18n.t(`reports.counts.${name}`, {count: counts[name]})),
  );
}

export function listReportRows({businesses, recipients}: MonthlyReport, grouping: ReportGrouping): ReportRow[] {
  if (grouping === 'businesses') {
    return businesses.map(({name, recipientCount, counts}) => ({
      key: name ?? '',
      title: name ?? i18n.t('reports.noBusiness'),
      details: recipientCount > 0 ? i18n.t('reports.peopleCount', {count: recipientCount}) : null,
      counts,
      searchText: normalizeText(name ?? ''),
    }));
  }
  return recipients.map(({recipient, counts}) => {
    const title = recipient ? getDisplayName(recipient) : i18n.t('reports.noRecipient');
    const details = recipient && formatRecipientDetails(recipient);
    return {key: recipient?.id ?? '', title, details, counts, searchText: normalizeText(`${title} ${details ?? ''}`)};
  });
}
