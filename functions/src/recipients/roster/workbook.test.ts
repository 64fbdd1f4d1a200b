import {buildWorkbook} from '@postnook/dev/testing/buildWorkbook';
import {zipSync} from 'fflate';
import {expect, test} from 'vitest';
import {parseRoster} from './parseRoster';

const HEADERS = ['Name', 'Email', 'Unit'];
const ANA = ['Ana Ruiz', 'ana@example.com', '4B'];
const LEO = ['Leo Park', 'leo@example.com', '2C'];

test('gives the same rows as the CSV file of the same sheet', async () => {
  const rows = [['Residents'], [], HEADERS, ANA, [], ['Edith Vane', null, 214], ['Total', null, 2]];

  const {sheetNames, ...workbookRoster} = await parseRoster(buildWorkbook({Residents: rows}));

  expect(await parseRoster(Buffer.from(rows.join('\n')))).toMatchObject(workbookRoster);
});

test.each([
  [214, '214'],
  ['012', '012'],
  [2.3000000000000003, '2.3'],
  [{value: 41200, format: '0000000'}, '0041200'],
])('reads the cell %j as "%s"', async (cell, unit) => {
  const {rows} = await parseRoster(buildWorkbook({Residents: [HEADERS, ['Ana Ruiz', 'ana@example.com', cell]]}));

  expect(rows).toMatchObject([{unit}]);
});

test('skips a row whose unit Excel turned into a date, and says so', async () => {
  const row = ['Ana Ruiz', 'ana@example.com', {value: 46093, format: 'd-mmm'}];

  const {skippedRows} = await parseRoster(buildWorkbook({Residents: [HEADERS, row]}));

  expect(skippedRows).toMatchObject([{reason: expect.stringContaining('the date “2026-03-12”')}]);
});

test('reads a boolean status', async () => {
  const {skippedRows} = await parseRoster(
    buildWorkbook({
      Staff: [
        [...HEADERS, 'Active'],
        [...ANA, false],
      ],
    }),
  );

  expect(skippedRows).toMatchObject([{kind: 'departed'}]);
});

test('chooses the current people over notes and former residents', async () => {
  const workbook = buildWorkbook({
    Notes: [['Questions?'], ['Write to', 'office@example.com']],
    'Former residents': [HEADERS, LEO, LEO],
    Residents: [HEADERS, ANA],
  });

  expect(await parseRoster(workbook)).toMatchObject({sheetIndex: 2, rows: [{name: 'Ana Ruiz'}], otherSheetRows: []});
});

test('reads a chosen sheet, and lists the people of the others', async () => {
  const roster = await parseRoster(buildWorkbook({North: [HEADERS, ANA], South: [HEADERS, LEO]}), {sheetIndex: 1});

  expect(roster).toMatchObject({rows: [{name: 'Leo Park'}], otherSheetRows: [{name: 'Ana Ruiz'}]});
});

test.each([
  [
    'more than 64 MB unpacked',
    () => zipSync({'xl/sharedStrings.xml': new Uint8Array(65 * 1024 * 1024)}, {level: 1}),
    /holds too much/,
  ],
  [
    'a stray value far from the list',
    () => buildWorkbook({List: [[...Array(16_000).fill(null), 'x'], ...Array(1000).fill(ANA)]}),
    /holds too much/,
  ],
  ['no sheets', () => zipSync({'content.xml': Buffer.from('<document/>')}), /not an Excel workbook/],
  ['a password', () => Buffer.from('d0cf11e0', 'hex'), /has a password/],
])('refuses a workbook with %s', async (_description, createBytes, message) => {
  await expect(parseRoster(Buffer.from(createBytes()))).rejects.toThrow(message);
});
