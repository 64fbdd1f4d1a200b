import type {ImportPlan, PlannedUpdate} from '@postnook/domain/recipients/importPlan';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {NameConflict, ParsedRoster} from '@postnook/domain/recipients/roster';
import {i18n} from '@app/i18n';
import {joinParts} from '@app/utils/format';

export type PreviewGroupName = 'additions' | 'updates' | 'skippedRows' | 'absentRecipients';

interface PreviewEntry {
  title: string;
  subtitle: string;
}

/** An entry is formatted only when its row is on screen, as a group can hold 50,000. */
type PreviewGroup = (() => PreviewEntry)[];

function describePerson({
  name,
  email,
  unit,
  businessName,
}: Pick<Recipient, 'name' | 'email' | 'unit' | 'businessName'>): PreviewEntry {
  return {title: name, subtitle: joinParts(unit && i18n.t('common.unit', {unit}), businessName, email)};
}

function describeUpdate({row, recipient, changedFields}: PlannedUpdate): PreviewEntry {
  const changes = changedFields.map(field => {
    if (field === 'archived') return i18n.t('recipients.import.preview.restored');
    const values = {
      field: i18n.t(`recipients.fields.${field}`),
      before: recipient[field] ?? '',
      after: row[field] ?? '',
    };
    return i18n.t(`recipients.import.preview.${values.before ? 'change' : 'firstValue'}`, values);
  });
  return {title: recipient.name, subtitle: changes.join('\n')};
}

function describeConflict({replacedRow, importedRow}: NameConflict): string {
  return i18n.t('recipients.import.preview.conflict', {
    name: replacedRow.name,
    email: replacedRow.email,
    importedName: importedRow.name,
    number: importedRow.rowNumber,
  });
}

function describeSkippedRow(rowNumber: number, reason: string): PreviewEntry {
  return {title: i18n.t('recipients.import.preview.row', {number: rowNumber}), subtitle: reason};
}

export function getPreviewGroups(roster: ParsedRoster, plan: ImportPlan): Record<PreviewGroupName, PreviewGroup> {
  return {
    additions: plan.additions.map(row => () => describePerson(row)),
    updates: plan.updates.map(update => () => describeUpdate(update)),
    skippedRows: [
      ...roster.nameConflicts.map(
        conflict => () => describeSkippedRow(conflict.replacedRow.rowNumber, describeConflict(conflict)),
      ),
      ...roster.skippedRows.map(row => () => describeSkippedRow(row.rowNumber, row.reason)),
    ],
    absentRecipients: plan.absentRecipients.map(recipient => () => describePerson(recipient)),
  };
}
