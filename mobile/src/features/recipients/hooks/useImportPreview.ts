import {findAbsentRecipients} from '@postnook/domain/rosterImport/absentRecipients';
import {planImport} from '@postnook/domain/rosterImport/importPlan';
import type {ParsedRoster} from '@postnook/domain/rosterImport/roster';
import {useMemo, useState} from 'react';
import {useRoster} from '@app/hooks/useRoster';
import {
  listArchivalEntries,
  listRowEntries,
  type EntryKey,
  type PreviewEntry,
} from '../components/import/previewEntries';

/** What importing `roster` would do, as the admin's ticks and switches leave it. */
export function useImportPreview(roster: ParsedRoster) {
  const {recipientsById} = useRoster();
  const [ticks, setTicks] = useState<ReadonlyMap<EntryKey, boolean>>(new Map());
  const [archiveOptions, setArchiveOptions] = useState({departed: false, unlisted: false});

  const recipients = useMemo(() => [...recipientsById.values()], [recipientsById]);
  const defaultPlan = useMemo(() => planImport(roster, recipients), [roster, recipients]);
  const absent = useMemo(() => findAbsentRecipients(roster, recipients), [roster, recipients]);
  const rowEntries = useMemo(() => listRowEntries(defaultPlan, roster), [defaultPlan, roster]);
  const archivals = useMemo(() => listArchivalEntries(absent, archiveOptions), [absent, archiveOptions]);

  const isKeyTicked = (key: EntryKey, isDefault = true) => ticks.get(key) ?? isDefault;
  const isTicked = ({keys: [key], isTickedByDefault}: PreviewEntry) =>
    key !== undefined && isKeyTicked(key, isTickedByDefault);
  const countTickedChanges = (changes: typeof defaultPlan.additions) =>
    changes.filter(({ownRow, housemateRows}) =>
      [ownRow, ...housemateRows].some(row => row && isKeyTicked(row.rowNumber)),
    ).length;
  const tickedSkipCount = rowEntries.skippedRows.filter(isTicked).length;
  const archivedRecipients = archivals.flatMap(entry => (isTicked(entry) ? entry.recipient : []));

  return {
    groups: {...rowEntries, archivals},
    counts: {
      additions: countTickedChanges(defaultPlan.additions) + tickedSkipCount,
      updates: countTickedChanges(defaultPlan.updates),
      skippedRows: rowEntries.skippedRows.length - tickedSkipCount,
      archivals: archivedRecipients.length,
    },
    unchangedCount: defaultPlan.unchangedCount,
    absent,
    archiveOptions,
    setArchiveOptions,
    archivedRecipients,
    isTicked,
    setTicked(entries: PreviewEntry[], value: boolean): void {
      const newTicks = entries.flatMap(entry => entry.keys.map(key => [key, value] as const));
      setTicks(previous => new Map([...previous, ...newTicks]));
    },
    /** Plans again, which a tick does not do because it takes a while for a long file. */
    buildRequest() {
      const selection = new Map([...ticks].flatMap(([key, value]) => (typeof key === 'number' ? [[key, value]] : [])));
      return {
        plan: selection.size === 0 ? defaultPlan : planImport(roster, recipients, selection),
        archivedIds: archivedRecipients.map(recipient => recipient.id),
      };
    },
  };
}

export type ImportPreview = ReturnType<typeof useImportPreview>;
