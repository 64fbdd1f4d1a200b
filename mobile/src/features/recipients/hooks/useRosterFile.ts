import {readRosterCallable} from '@postnook/domain/recipients/callables';
import {
  MAX_ROSTER_BYTES,
  ROSTER_TOO_LARGE_MESSAGE,
  type ColumnMapping,
  type ParsedRoster,
} from '@postnook/domain/recipients/roster';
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

/** Picks a file and has the server parse it, because Hermes cannot decode the legacy encodings that exports use. */
export function useRosterFile() {
  const {backend} = useRuntime();
  const {documents} = useServices();
  const [file, setFile] = useState<RosterFile | null>(null);

  async function parseFile({name, base64}: Omit<RosterFile, 'roster'>, mapping: ColumnMapping | null) {
    setFile({name, base64, roster: await backend.call(readRosterCallable, {base64, mapping})});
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
      await parseFile({name: document.name, base64: fromByteArray(await document.readBytes())}, null);
    },
  });

  const remapMutation = useMutation({
    async mutationFn(mapping: ColumnMapping) {
      if (file && mapping !== file.roster.mapping) await parseFile(file, mapping);
    },
    onError: showErrorToast,
    gcTime: 0,
  });

  return {file, pickMutation, remapMutation};
}
