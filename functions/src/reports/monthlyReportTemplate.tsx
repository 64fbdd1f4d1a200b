import {EXPORT_MIME_TYPES} from '@postnook/domain/analytics/exportFile';
import {formatMonth} from '@postnook/domain/analytics/period';
import type {MonthlyReport} from '@postnook/domain/reports/monthlyReport';
import {Column, Row, Text} from 'react-email';
import {Caption, Footnote, Panel, Paragraph, Title} from '../mail/components/elements';
import {TEXT_STYLES} from '../mail/components/theme';
import type {Draft, DraftContext} from '../mail/draft';
import {getOwnedDocument} from '../shared/database';
import {readMonthlyReport, writeReportFile} from './reportFile';

function Total({label, count}: {label: string; count: number}) {
  return (
    <Column style={{width: '50%', padding: 4}}>
      <Caption>{label}</Caption>
      <Text style={{...TEXT_STYLES.heading, margin: 0}}>{count.toLocaleString('en')}</Text>
    </Column>
  );
}

function Totals({totals}: Pick<MonthlyReport, 'totals'>) {
  return (
    <Panel>
      <Row>
        <Total label="Parcels" count={totals.parcels} />
        <Total label="Letters" count={totals.letters} />
      </Row>
      <Row>
        <Total label="Scanned pages" count={totals.scannedPages} />
        <Total label="Forwards" count={totals.forwards} />
      </Row>
    </Panel>
  );
}

/** Returns `null` when the subscriber is no longer an active admin, as the report names every recipient. */
export async function draftMonthlyReportEmail(
  {dependencies: {database}, organisation}: DraftContext,
  {staffId, month}: {staffId: string; month: string},
): Promise<Draft | null> {
  const {displayName, email, role, active} = getOwnedDocument(
    await database.staffUsers.doc(staffId).get(),
    organisation.id,
  );
  if (!active || role !== 'admin') return null;

  const scope = {month, mailroom: null};
  const report = await readMonthlyReport(database, organisation, scope);
  const file = report.recipients.length > 0 ? await writeReportFile(report, scope, 'xlsx') : null;
  const monthName = formatMonth(month);
  const summary = file
    ? 'The attached Excel file has the counts for each recipient and each business.'
    : 'Nothing was received, scanned or forwarded in this month.';

  return {
    to: {name: displayName, email},
    subject: `Mail report for ${monthName}: ${organisation.name}`,
    preview: summary,
    attachments: [file && {filename: file.name, content: file.bytes, contentType: EXPORT_MIME_TYPES.xlsx}],
    body: (
      <>
        <Title>Your report for {monthName}</Title>
        <Paragraph>{summary}</Paragraph>
        {file && <Totals totals={report.totals} />}
        <Footnote>
          You asked for this report on the first of each month. To stop it, open Analytics in Postnook, then Monthly
          report.
        </Footnote>
      </>
    ),
  };
}
