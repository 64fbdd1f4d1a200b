import {MAX_ROSTER_BYTES, ROSTER_TOO_LARGE_MESSAGE} from '@postnook/domain/rosterImport/roster';
import {readCsv} from './readCsv';
import {createRosterError} from './rosterError';
import {buildTable, type Table} from './table';

const ZIP_SIGNATURE = '504b0304';
/** The first bytes of an .xls file, and of a workbook with a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
/** The first bytes of a PDF, a PNG and a JPEG file. */
const DOCUMENT_SIGNATURES = ['25504446', '89504e47', 'ffd8ff'];

export interface NamedTable extends Table {
  /** `null` in a CSV file. */
  sheetName: string | null;
}

/** Returns one table for a CSV file, and one for each sheet of a workbook. */
export async function readTables(bytes: Buffer): Promise<{tables: NamedTable[]; isEncodingGuessed: boolean}> {
  if (bytes.length > MAX_ROSTER_BYTES) throw createRosterError(ROSTER_TOO_LARGE_MESSAGE);
  const hasSignature = (signature: string) => bytes.toString('hex', 0, 4).startsWith(signature);
  if (DOCUMENT_SIGNATURES.some(hasSignature)) {
    throw createRosterError(
      'This file is a PDF or a picture. Export your list as CSV or Excel, and choose that file instead.',
    );
  }
  if (hasSignature(COMPOUND_FILE_SIGNATURE)) {
    throw createRosterError(
      'This workbook has a password, or is in the old .xls format. Save it as .xlsx without a password, or as CSV.',
    );
  }

  if (hasSignature(ZIP_SIGNATURE)) {
    const {readWorkbook} = await import('./readWorkbook');
    const sheets = await readWorkbook(bytes);
    return {tables: sheets.map(({name, rows}) => ({...buildTable(rows), sheetName: name})), isEncodingGuessed: false};
  }
  const {rows, isEncodingGuessed} = readCsv(bytes);
  return {tables: [{...buildTable(rows), sheetName: null}], isEncodingGuessed};
}
