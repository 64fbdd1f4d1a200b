import type {ExportFormat} from '@postnook/domain/analytics/exportFile';
import {formatMonth} from '@postnook/domain/analytics/period';
import type {Mailroom} from '@postnook/domain/mailrooms/mailroom';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {
  buildMonthlyReport,
  type BusinessLine,
  type MonthlyReport,
  type RecipientLine,
  type ReportCounts,
} from '@postnook/domain/reports/monthlyReport';
import {readDocumentsById} from '../analytics/readDocumentsById';
import {buildFileName, buildRows, writeSpreadsheet, type Columns} from '../analytics/spreadsheet';
import type {Database} from '../shared/database';
import {readMonthlyCounts} from './readMonthlyCounts';

export interface ReportScope {
  month: string;
  /** `null` covers every mailroom. */
  mailroom: Mailroom | null;
}

const COUNT_COLUMNS: Columns<{counts: ReportCounts}> = {
  Parcels: ({counts}) => counts.parcels,
  Letters: ({counts}) => counts.letters,
  'Scanned pages': ({counts}) => counts.scannedPages,
  Forwards: ({counts}) => counts.forwards,
};

const RECIPIENT_COLUMNS: Columns<RecipientLine> = {
  Recipient: ({recipient}) => recipient?.name ?? 'No recipient',
  Business: ({recipient}) => recipient?.businessName,
  ...COUNT_COLUMNS,
  'E-mail': ({recipient}) => recipient?.email,
  'Recipient ID': ({recipient}) => recipient?.externalId,
  Building: ({recipient}) => recipient?.building,
  Unit: ({recipient}) => recipient?.unit,
};

const BUSINESS_COLUMNS: Columns<BusinessLine> = {
  Business: ({name}) => name ?? 'No business',
  People: ({recipientCount}) => recipientCount,
  ...COUNT_COLUMNS,
};

/** Reads the recipients, and the records that any of them were merged into. */
async function readRecipients(
  database: Database,
  orgId: string,
  ids: (string | null)[],
): Promise<Map<string, Recipient>> {
  const recipientsById = await readDocumentsById(database.recipients, orgId, ids);
  const survivorIds = [...recipientsById.values()].flatMap(({mergedIntoId}) => mergedIntoId ?? []);
  if (survivorIds.length === 0) return recipientsById;
  return new Map([...recipientsById, ...(await readRecipients(database, orgId, survivorIds))]);
}

export async function readMonthlyReport(
  database: Database,
  organisation: Organisation,
  {month, mailroom}: ReportScope,
) {
  const recipientCounts = await readMonthlyCounts(database, organisation, {month, mailroomId: mailroom?.id ?? null});
  const recipientIds = recipientCounts.map(({recipientId}) => recipientId);
  return buildMonthlyReport(recipientCounts, await readRecipients(database, organisation.id, recipientIds));
}

export async function writeReportFile(report: MonthlyReport, {month, mailroom}: ReportScope, format: ExportFormat) {
  const monthName = formatMonth(month);

  function buildTable<Line>(name: string, lineColumns: Columns<Line>, lines: Line[]) {
    const columns = {...lineColumns, Month: () => monthName, Mailroom: () => mailroom?.name ?? 'All'};
    return {name, titles: Object.keys(columns), rows: buildRows(columns, lines)};
  }

  return {
    name: buildFileName('report', mailroom, month, format),
    bytes: await writeSpreadsheet(
      format,
      buildTable('Recipients', RECIPIENT_COLUMNS, report.recipients),
      buildTable('Businesses', BUSINESS_COLUMNS, report.businesses),
    ),
  };
}
