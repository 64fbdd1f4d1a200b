import {readSheets} from '@postnook/dev/testing/readSheets';
import {buildMailroom} from '@postnook/domain/mailrooms/mailroom';
import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {buildFileName, writeSpreadsheet} from './spreadsheet';

const FORMULAS = ['=1+1', '+1', '-1+2', '@SUM(A1)', '\t=1', ' =1', '＝1', '=1+1\nsecond line'];

const buildTable = cells => ({name: 'Sheet', titles: ['Value', 'End'], rows: cells.map(cell => [cell, 'end'])});

async function readBackWorkbook(cells) {
  const {Sheet: rows} = await readSheets(await writeSpreadsheet('xlsx', buildTable(cells)));
  return rows.map(row => row.Value);
}

async function readBackCsv(cell) {
  const text = String(await writeSpreadsheet('csv', buildTable([cell])));
  return Papa.parse(text, {header: true, delimiter: ',', newline: '\r\n'}).data[0];
}

test('a workbook keeps text that looks like a number or a date', async () => {
  const texts = ['0412', '3-12', '1E5', '9400111899223197428490', 'TRUE'];

  expect(await readBackWorkbook(texts)).toEqual(texts);
});

test('a workbook keeps numbers and dates as such', async () => {
  const cells = [2.5, 0, new Date('2026-03-07T12:00:00Z')];

  expect(await readBackWorkbook(cells)).toEqual(cells);
});

test('a workbook stores a formula as its unchanged text', async () => {
  const files = unzipSync(await writeSpreadsheet('xlsx', buildTable(FORMULAS)));

  expect(strFromU8(files['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
  expect(await readBackWorkbook(FORMULAS)).toEqual(FORMULAS);
});

test('a workbook keeps any text within its own cell', async () => {
  const unit = fc.constantFrom('a', 'é', '顺', '📦', '<', '&', '"', '\n', ' ', '</t>', '__proto__', 'constructor');
  const texts = fc
    .sample(fc.string({unit, minLength: 1, maxLength: 4}), {seed: 1, numRuns: 300})
    .filter(text => text.trim());

  expect(await readBackWorkbook(texts)).toEqual(texts);
});

test('a workbook drops the control characters that would make it unreadable', async () => {
  expect(await readBackWorkbook(['9400\u001d1118'])).toEqual(['94001118']);
});

test('a CSV file starts with a byte order mark', async () => {
  expect(String(await writeSpreadsheet('csv', buildTable([])))).toBe('\uFEFFValue,End\r\n');
});

test.each(FORMULAS)('a CSV file keeps the formula %j as text', async formula => {
  expect((await readBackCsv(formula)).Value).toBe(`'${formula}`);
});

test('a CSV file keeps any text within its own cell', async () => {
  const texts = fc.string({unit: fc.constantFrom('a', 'é', ',', '"', '\r', '\n', ' ', ';')}).map(text => `x${text}`);

  await fc.assert(
    fc.asyncProperty(texts, async text => {
      expect(await readBackCsv(text)).toEqual({Value: text, End: 'end'});
    }),
    {seed: 1},
  );
});

test("a file name holds no punctuation of the mailroom's name", () => {
  const mailroom = buildMailroom({name: '../Zoë’s Hall: 2/F'});

  expect(buildFileName('report', mailroom, '2026-03', 'xlsx')).toBe('postnook-report-zoes-hall-2-f-2026-03.xlsx');
});
