import {mapValues} from 'es-toolkit';
import {unzipSync, zipSync} from 'fflate';
import {createRosterError} from './rosterError';

const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
/** The library fills the rectangle up to a sheet's last value, however few of its cells are used. */
const MAX_CELL_COUNT = 10_000_000;
const TOO_LARGE_MESSAGE =
  'This workbook holds too much to read. Copy the columns you need into a new workbook, or save the sheet as CSV.';

const FILLED_CELL_PATTERN = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;
const INTEGER_CELL_PATTERN = /<c r="(\w+)" s="(\d+)"(?: t="n")?><v>(\d+)<\/v>/g;

/** fflate writes no more than an entry's declared size, so the declared sizes bound the memory. */
function unpackXmlFiles(bytes: Buffer): Record<string, Buffer> {
  let unpackedByteCount = 0;
  const files = unzipSync(bytes, {
    filter({name, originalSize}) {
      if (!/\.(?:xml|rels)$/.test(name) || name.includes('pivotCache')) return false;
      unpackedByteCount += originalSize;
      if (unpackedByteCount > MAX_UNPACKED_BYTES) throw createRosterError(TOO_LARGE_MESSAGE);
      return true;
    },
  });
  return mapValues(files, file => Buffer.from(file.buffer, file.byteOffset, file.byteLength));
}

function countSpannedCells(sheetXml: string): number {
  let [columnCount, rowCount] = [0, 0];
  for (const [, letters = '', rowNumber] of sheetXml.matchAll(FILLED_CELL_PATTERN)) {
    const columnNumber = [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
    columnCount = Math.max(columnCount, columnNumber);
    rowCount = Math.max(rowCount, Number(rowNumber));
  }
  return columnCount * rowCount;
}

/** Returns, for each cell style, the width to which a number format such as "00000" pads, or 0. */
function listPaddedWidths(stylesXml: string): number[] {
  const formats = stylesXml.match(/<numFmt [^<>]*>/g) ?? [];
  const getFormatId = (tag: string) => /numFmtId="(\d+)"/.exec(tag)?.[1];
  const widths = new Map(formats.map(tag => [getFormatId(tag), /formatCode="(0{2,20})"/.exec(tag)?.[1]?.length]));
  const cellStyles = stylesXml.split('<cellXfs')[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  return cellStyles.map(tag => widths.get(getFormatId(tag)) ?? 0);
}

/** Turns the number 41200 that Excel shows as 0041200 into that text. */
function padNumbers(sheetXml: string, paddedWidths: number[]): string {
  return sheetXml.replace(INTEGER_CELL_PATTERN, (cell, address: string, styleIndex: string, digits: string) => {
    const width = paddedWidths[Number(styleIndex)];
    return width ? `<c r="${address}" t="str"><v>${digits.padStart(width, '0')}</v>` : cell;
  });
}

/** Returns the workbook uncompressed, having done what read-excel-file does not: limit its size and keep its zeros. */
export function prepareWorkbook(bytes: Buffer): Uint8Array {
  const files = unpackXmlFiles(bytes);
  const paddedWidths = listPaddedWidths(files['xl/styles.xml']?.toString() ?? '');
  let cellCount = 0;
  const preparedFiles = mapValues(files, (file, path) => {
    if (!file.includes('sheetData') || path.endsWith('sharedStrings.xml')) return file;
    const sheetXml = file.toString();
    cellCount += countSpannedCells(sheetXml);
    if (cellCount > MAX_CELL_COUNT) throw createRosterError(TOO_LARGE_MESSAGE);
    return paddedWidths.some(Boolean) ? Buffer.from(padNumbers(sheetXml, paddedWidths)) : file;
  });
  return zipSync(preparedFiles, {level: 0});
}
