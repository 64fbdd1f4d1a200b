import chardet from 'chardet';
import {maxBy} from 'es-toolkit';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {createRosterError} from './rosterError';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_READ_ROW_COUNT,
  buildTableRow,
  countFilledCells,
  scoreHeader,
  type TableRow,
} from './table';

const DELIMITERS = [',', ';', '\t', '|'];

function decodeText(bytes: Buffer) {
  const encoding = chardet.detect(bytes) ?? 'utf8';
  if (!iconv.encodingExists(encoding)) {
    throw createRosterError('This file can’t be read as text. Save it as “CSV UTF-8” and choose that file instead.');
  }
  const text = iconv.decode(bytes, encoding);
  return {text, isEncodingGuessed: !/^utf/i.test(encoding) && /\P{ASCII}/u.test(text)};
}

/** Returns up to `maxRowCount` rows that are not blank, and the number of the first one with a misplaced quote. */
function parseRows(text: string, delimiter: string, maxRowCount: number) {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let unclosedQuoteRowNumber: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({data, errors}, parser) {
      rowNumber += 1;
      // After a stray quote the parser joins lines up to the next one, which would hide the people on them.
      if (errors.length > 0 && data.some(cell => cell.includes('\n'))) unclosedQuoteRowNumber ??= rowNumber;
      const row = buildTableRow(rowNumber, data);
      if (countFilledCells(row) > 0) rows.push(row);
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return {rows, unclosedQuoteRowNumber};
}

/** Papa Parse's own guess compares the widths of the first rows, which title rows mislead. */
function detectDelimiter(text: string): string | undefined {
  return maxBy(DELIMITERS, delimiter => {
    const {rows} = parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT);
    return Math.max(0, ...rows.map(row => Math.max(scoreHeader(row), countFilledCells(row))));
  });
}

export function readCsv(bytes: Buffer): {rows: TableRow[]; isEncodingGuessed: boolean} {
  const decoded = decodeText(bytes);
  // Excel does not show a "sep=;" line as a row.
  const text = decoded.text.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
  const {rows, unclosedQuoteRowNumber} = parseRows(text, detectDelimiter(text) ?? ',', MAX_READ_ROW_COUNT);
  if (unclosedQuoteRowNumber) {
    throw createRosterError(
      `Row ${unclosedQuoteRowNumber} has a quotation mark that isn’t closed. Fix it and try again.`,
    );
  }
  return {rows, isEncodingGuessed: decoded.isEncodingGuessed};
}
