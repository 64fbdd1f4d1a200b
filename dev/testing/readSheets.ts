import readExcelFile from 'read-excel-file/node';

/** Reads an .xlsx file into each sheet's rows, by the sheet's name. A row maps the columns' titles to its cells. */
export async function readSheets(file: Buffer | {base64: string}): Promise<Record<string, Record<string, unknown>[]>> {
  const sheets = await readExcelFile('base64' in file ? Buffer.from(file.base64, 'base64') : file, {trim: false});
  return Object.fromEntries(
    sheets.map(({sheet, data: [titles = [], ...rows]}) => [
      sheet,
      rows.map(row => Object.fromEntries(titles.map((title, index) => [title, row[index]]))),
    ]),
  );
}
