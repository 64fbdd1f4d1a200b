import {RECIPIENT_FIELD_SCHEMAS} from '@postnook/domain/recipients/recipientFields';
import {truncateText} from '@postnook/domain/text/truncate';

const PLACEHOLDER_PATTERN = /^(?:[-–—?]+|#?n\/a|null|\\N|\(blank\)|#(?:ref|value|name)[!?])$/i;
/** What people type where a system demands an address. Importing it would make one household of them all. */
const PLACEHOLDER_EMAIL_PATTERN = /^(?:(?:no[._-]?e?-?mail|no[._-]?reply|none|unknown)\d*@.*|none|no e-?mail|tbd)$/i;

/** A slash follows an area code, as in "030/1234567". After a whole number it starts the next one. */
const PHONE_PATTERN = /[+(]*(?:\d{2,5} ?\/ ?)?\d[\d ().-]*(?:(?:x|ext\.?) ?\d+)?/i;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const DATE_PATTERN = new RegExp(`^(?:(?:19|20)\\d\\d-\\d\\d-\\d\\d|\\d\\d?-${MONTH}|${MONTH}-\\d\\d)$`, 'i');

/** Longer than any field that is imported. It bounds the time that the patterns below can take on one cell. */
const MAX_CELL_LENGTH = 1000;

/** Returns a cell as one line of plain text, and an empty string for a placeholder such as "N/A". */
export function cleanCell(cell: string): string {
  if (cell === '') return cell;
  const lines = cell
    .trim()
    .split('\n', MAX_CELL_LENGTH)
    .map(text => text.trim());
  // Several words on each line are a list, as of two tenants. Otherwise the text only wraps.
  const line = lines
    .join(lines.every(text => text.includes(' ')) ? '; ' : ' ')
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[‘’]/g, "'")
    .trim();
  // Spreadsheets keep "012" as text by writing ="012" or '012, and scripts write 12 as 12.0.
  const text = truncateText(line, MAX_CELL_LENGTH).replace(/^="(.*)"$|^'([\d+].*)$|^(\d+)\.0$/, '$1$2$3');
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

/** Returns the first address of a cell, which may hold several or "Ana Ruiz <ana@example.com>". It does not validate. */
export function getFirstEmail(cell: string): string {
  const addresses = /<([^<>]+)>/.exec(cell)?.[1] ?? cell;
  const firstEntry = addresses.split(/[,;|]|:::/).find(entry => entry.trim() !== '') ?? '';
  // A space ends the address only after its @, so that "ana ruiz@example.com" stays invalid.
  const email = firstEntry
    .trim()
    .replace(/^(?:mailto|smtp):/i, '')
    .replace(/^([^@]*@\S+\.\S+) .*/, '$1')
    .replace(/^['"](.*)['"]$/, '$1');
  return PLACEHOLDER_EMAIL_PATTERN.test(email) ? '' : email;
}

/** Returns the first number of a cell such as "Mobile: 555-0101, Home: 555-0102", or `null` when it has none. */
export function getFirstPhone(cell: string): string | null {
  if (isRoundedNumber(cell)) return null;
  const [number = ''] = PHONE_PATTERN.exec(cell) ?? [];
  return RECIPIENT_FIELD_SCHEMAS.phone.safeParse(number.replace(/[ (.-]+$/, '')).data ?? null;
}

/** Excel saves a long number to CSV as "1.23E+11", which has lost its last digits. */
export function isRoundedNumber(cell: string): boolean {
  return /^\d(?:[.,]\d+)?E\+\d+$/i.test(cell);
}

/** Excel turns the unit "3-12" into a date, which a CSV file has as "12-Mar". */
export function isDate(cell: string): boolean {
  return DATE_PATTERN.test(cell);
}
