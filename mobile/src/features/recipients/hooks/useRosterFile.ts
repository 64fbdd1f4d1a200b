import {readRosterCallable} from '@postnook/domain/rosterImport/callables';
import {
  MAX_ROSTER_BYTES,
  ROSTER_TOO_LARGE_MESSAGE,
  type ColumnMapping,
  type ParsedRoster,
} from '@postnook/domain/rosterImport/roster';
import {AppError} from '@postnook/domain/shared/errors';
import {useMutation} from '@tanstack/react-query';
import {fromByteArray} from 'base64-js';
import {useState} from 'react';
import {useRuntime, useServices} from '@app/hooks/contexts';
import {showErrorToast} from '@app/utils/toast';

export interface RosterFile {
  name: string;
  base64: string;
  roster: ParsedRoster;
}

/** The server detects what is `null`. */
interface FileChoices {
  sheetIndex: number | null;
  mapping: ColumnMapping | null;
}

/** Picks a file and has the server parse it, because Hermes cannot decode the legacy encodings that exports use. */
export function useRosterFile() {
  const {backend} = useRuntime();
  const {documents} = useServices();
  const [file, setFile] = useState<RosterFile | null>(null);

  async function parseFile({name, base64}: Omit<RosterFile, 'roster'>, choices: FileChoices) {
    setFile({name, base64, roster: await backend.call(readRosterCallable, {base64, ...choices})});
  }

  const pickMutation = useMutation({
    async mutationFn() {
      const document = await documents.pickDocument();
      if (!document) return;
      setFile(null);
      if (document.byteCount > MAX_ROSTER_BYTES) {
        const message = `The file has ${document.byteCount} bytes; the limit is ${MAX_ROSTER_BYTES}`;
        throw new AppError('invalid_roster', message, {problem: ROSTER_TOO_LARGE_MESSAGE});
      }
      await parseFile(
        {name: document.name, base64: fromByteArray(await document.readBytes())},
        {sheetIndex: null, mapping: null},
      );
    },
  });

  const remapMutation = useMutation({
    async mutationFn(choices: FileChoices) {
      if (file && choices.mapping !== file.roster.mapping) await parseFile(file, choices);
    },
    onError: showErrorToast,
    gcTime: 0,
  });

  return {file, pickMutation, remapMutation};
}
