import type {ExportCursor} from '@postnook/domain/analytics/callables';
import type {ExportResponse} from '@postnook/domain/analytics/exportFile';
import {toByteArray} from 'base64-js';
import {sumBy} from 'es-toolkit/math';

/** A part without `nextCursor` is the last. */
export type ExportPart = ExportResponse & {nextCursor?: ExportCursor | null};

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, part => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Fetches each part of a file. Returns `null` when the file has no rows, or when `signal` is aborted. */
export async function downloadExport(
  fetchPart: (cursor: ExportCursor | null) => Promise<ExportPart>,
  signal: AbortSignal,
): Promise<{name: string; bytes: Uint8Array} | null> {
  const parts: Uint8Array[] = [];
  let name: string | undefined;
  let cursor: ExportCursor | null = null;
  do {
    const {file, nextCursor = null}: ExportPart = await fetchPart(cursor);
    if (signal.aborted) return null;
    if (file) parts.push(toByteArray(file.base64));
    name ??= file?.name;
    cursor = nextCursor;
  } while (cursor);
  return name ? {name, bytes: concatenateBytes(parts)} : null;
}
