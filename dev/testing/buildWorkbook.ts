import {escape} from 'es-toolkit';
import {zipSync} from 'fflate';

/** The number formats that a cell can have. A format's style index is its position plus one. */
const NUMBER_FORMATS = ['0000000', 'd-mmm'] as const;
const FIRST_CUSTOM_FORMAT_ID = 164;

type Cell = string | number | boolean | null | {value: number; format: (typeof NUMBER_FORMATS)[number]};

function getColumnLetters(index: number): string {
  return (index >= 26 ? getColumnLetters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
}

function buildCellXml(cell: Cell, address: string): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${escape(cell)}</t></is></c>`;
  if (typeof cell === 'boolean') return `<c r="${address}" t="b"><v>${Number(cell)}</v></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" s="${NUMBER_FORMATS.indexOf(cell.format) + 1}"><v>${cell.value}</v></c>`;
}

function buildSheetXml(rows: Cell[][]): string {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((cell, index) => buildCellXml(cell, `${getColumnLetters(index)}${rowIndex + 1}`));
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

function buildStylesXml(): string {
  const formats = NUMBER_FORMATS.map((code, index) => ({code, id: FIRST_CUSTOM_FORMAT_ID + index}));
  const formatsXml = formats.map(({id, code}) => `<numFmt numFmtId="${id}" formatCode="${code}"/>`).join('');
  const stylesXml = formats.map(({id}) => `<xf numFmtId="${id}"/>`).join('');
  return `<styleSheet><numFmts>${formatsXml}</numFmts><cellXfs><xf numFmtId="0"/>${stylesXml}</cellXfs></styleSheet>`;
}

/** Returns the parts of an .xlsx file that a reader needs, with one sheet for each entry of `rowsBySheetName`. */
export function buildWorkbook(rowsBySheetName: Record<string, Cell[][]>): Buffer {
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({name, rows, id: `sheet${index + 1}`}));
  const namespace = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const sheetsXml = sheets.map(({name, id}) => `<sheet name="${escape(name)}" r:id="${id}"/>`).join('');
  const relationshipsXml = sheets
    .map(({id}) => `<Relationship Id="${id}" Type="${namespace}/worksheet" Target="worksheets/${id}.xml"/>`)
    .join('');
  const files: [string, string][] = [
    ['xl/workbook.xml', `<workbook xmlns:r="${namespace}"><sheets>${sheetsXml}</sheets></workbook>`],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationshipsXml}</Relationships>`],
    ['xl/styles.xml', buildStylesXml()],
    ...sheets.map(({id, rows}): [string, string] => [`xl/worksheets/${id}.xml`, buildSheetXml(rows)]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(files.map(([path, xml]) => [path, Buffer.from(xml)]))));
}
