import {AppError} from '@postnook/domain/shared/errors';
import readExcelFile from 'read-excel-file/universal';
import {prepareWorkbook} from './prepareWorkbook';
import {createRosterError} from './rosterError';
import {MAX_READ_ROW_COUNT, buildTableRow, countFilledCells, type TableRow} from './table';

/** Excel shows 15 significant digits, which hides the binary rounding of a computed number. */
const SIGNIFICANT_DIGIT_COUNT = 15;

export interface Sheet {
  name: string;
  rows: TableRow[];
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.split('T')[0] ?? '';
  if (typeof value === 'number' && !Number.isInteger(value)) {
    return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  }
  return String(value ?? '');
}

function listFilledRows(data: unknown[][]): TableRow[] {
  const rows: TableRow[] = [];
  for (const [index, values] of data.entries()) {
    if (values.every(value => value === null)) continue;
    const row = buildTableRow(index + 1, values.map(formatCell));
    if (countFilledCells(row) > 0) rows.push(row);
    if (rows.length >= MAX_READ_ROW_COUNT) break;
  }
  return rows;
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readExcelFile(prepareWorkbook(bytes));
    return sheets.map(({sheet, data}) => ({name: sheet, rows: listFilledRows(data)}));
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw createRosterError(
      'This file is damaged, or is not an Excel workbook. Open it, save it as .xlsx or CSV, and choose that file instead.',
    );
  }
}
