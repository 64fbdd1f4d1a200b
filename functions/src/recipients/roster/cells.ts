import {isLegalForm} from '@postnook/domain/matching/businessName';
import {reorderSurnameFirst} from '@postnook/domain/matching/personName';
import {truncateText} from '@postnook/domain/text/truncate';

const PLACEHOLDER_PATTERN = /^(?:[-–—?]+|#?n\/a|null|\\N)$/i;

/** Longer than any field that is imported. It bounds the time that the patterns below can take on one cell. */
const MAX_CELL_LENGTH = 1000;

/** Returns a cell as one line of plain text, and an empty string for a placeholder such as "N/A". */
export function cleanCell(cell: string): string {
  const line = cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[‘’]/g, "'")
    .trim();
  // Spreadsheets keep "012" as text by writing ="012" or '012.
  const text = truncateText(line, MAX_CELL_LENGTH).replace(/^="(.*)"$|^'(\d.*)$/, '$1$2');
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

/** Returns the first address of a cell, which may hold several or "Ana Ruiz <ana@example.com>". It does not validate. */
export function getFirstEmail(cell: string): string {
  const addresses = /<([^<>]+)>/.exec(cell)?.[1] ?? cell;
  const firstEntry = addresses.split(/[,;|]|:::/).find(entry => entry.trim() !== '') ?? '';
  // A space ends the address only after its @, so that "ana ruiz@example.com" stays invalid.
  return firstEntry
    .trim()
    .replace(/^mailto:/i, '')
    .replace(/^([^@]*@\S+\.\S+) .*/, '$1');
}

/** Turns "Ruiz, Ana" into "Ana Ruiz", and leaves "Lumen Labs, Inc." as it is. */
export function formatFullName(cell: string): string {
  const endsInLegalForm = /, ?\S/.test(cell) && isLegalForm(cell.split(',').at(-1) ?? '');
  return endsInLegalForm || !cell.includes(',') ? cell : reorderSurnameFirst(cell);
}
