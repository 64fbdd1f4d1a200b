import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {AbsentRecipients} from '@postnook/domain/rosterImport/absentRecipients';
import {IMPORTED_TEXT_FIELDS} from '@postnook/domain/rosterImport/applyRow';
import type {ImportPlan} from '@postnook/domain/rosterImport/importPlan';
import type {PlannedChange} from '@postnook/domain/rosterImport/planChanges';
import type {ParsedRoster, SkippedRow} from '@postnook/domain/rosterImport/roster';
import {difference, partition} from 'es-toolkit/array';
import {i18n} from '@app/i18n';
import {formatRecipientDetails, joinParts} from '@app/utils/format';
import {joinLines} from '@app/utils/formatRecipient';

export type PreviewGroupName = 'additions' | 'updates' | 'skippedRows' | 'archivals';

/** A row number, or the id of a recipient to archive. */
export type EntryKey = number | string;

export interface PreviewEntry {
  title: string;
  /** Called only when the entry is on screen, as a group can hold 50,000. */
  getSubtitle(): string;
  /** What its checkbox sets: its own key first, then those of its housemates. Empty without a checkbox. */
  keys: EntryKey[];
  isTickedByDefault: boolean;
}

const t = i18n.getFixedT(null, null, 'rosterImport');

export function hasAccent(name: string): boolean {
  return /\P{ASCII}/u.test(name);
}

function describeAddition(recipient: Recipient, householdNames: string[]): string {
  const {email, externalId, preferredName} = recipient;
  return joinLines(
    joinParts(
      preferredName && `“${preferredName}”`,
      formatRecipientDetails(recipient),
      externalId && t('preview.id', {id: externalId}),
    ),
    email,
    householdNames.length > 0 && t('preview.household', {names: householdNames.join(', ')}),
  );
}

function describeUpdate(stored: Recipient, updated: Recipient): string {
  const fieldChanges = IMPORTED_TEXT_FIELDS.filter(field => stored[field] !== updated[field]).map(field => {
    const values = {field: t(`fields.${field}`), before: stored[field] ?? '', after: updated[field] ?? ''};
    return t(values.before ? 'preview.change' : 'preview.firstValue', values);
  });
  const addedNames = difference(updated.householdNames, stored.householdNames);
  const removedNames = difference(stored.householdNames, updated.householdNames);
  return joinLines(
    stored.archived && t('preview.restored'),
    ...fieldChanges,
    addedNames.length > 0 && t('preview.joined', {names: addedNames.join(', ')}),
    removedNames.length > 0 && t('preview.separated', {names: removedNames.join(', '), count: removedNames.length}),
  );
}

/** Returns an entry for the recipient, and one for each row of a housemate. */
function listChangeEntries({stored, updated, ownRow, housemateRows}: PlannedChange): PreviewEntry[] {
  const recipientEntry = {
    title: (stored ?? updated).name,
    getSubtitle: () =>
      stored ? describeUpdate(stored, updated) : describeAddition(updated, ownRow?.householdNames ?? []),
    keys: [ownRow ?? [], housemateRows].flat().map(row => row.rowNumber),
    isTickedByDefault: true,
  };
  const housemateEntries = housemateRows.map(row => ({
    title: row.name,
    getSubtitle: () => t('preview.housemate', {name: updated.name}),
    keys: [row.rowNumber],
    isTickedByDefault: true,
  }));
  return [recipientEntry, ...housemateEntries];
}

function buildSkippedEntry({rowNumber, name, building, unit, kind, reason}: SkippedRow): PreviewEntry {
  const formatRow = () => t('preview.row', {number: rowNumber});
  return {
    title: name || formatRow(),
    getSubtitle: () =>
      joinLines(joinParts(name && formatRow(), building, unit && i18n.t('common.unit', {unit})), reason),
    keys: kind === 'no_email' ? [rowNumber] : [],
    isTickedByDefault: false,
  };
}

/** Puts first the names that a wrongly guessed encoding would damage, and the skipped rows that can be added. */
export function listRowEntries(plan: ImportPlan, {isEncodingGuessed}: ParsedRoster) {
  const isSuspect = ({updated}: PlannedChange) =>
    isEncodingGuessed && [updated.name, ...updated.householdNames].some(hasAccent);
  return {
    additions: partition(plan.additions, isSuspect).flat().flatMap(listChangeEntries),
    updates: partition(plan.updates, isSuspect).flat().flatMap(listChangeEntries),
    skippedRows: partition(plan.skippedRows, row => row.kind === 'no_email')
      .flat()
      .map(buildSkippedEntry),
  };
}

export function listArchivalEntries(absent: AbsentRecipients, options: Record<keyof AbsentRecipients, boolean>) {
  return (['departed', 'unlisted'] as const)
    .filter(reason => options[reason])
    .flatMap(reason =>
      absent[reason].map(recipient => ({
        recipient,
        title: recipient.name,
        getSubtitle: () =>
          joinParts(
            t(reason === 'departed' ? 'preview.hasLeft' : 'preview.notInFile'),
            formatRecipientDetails(recipient) || recipient.email,
          ),
        keys: [recipient.id],
        isTickedByDefault: true,
      })),
    );
}
