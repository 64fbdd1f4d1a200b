import {buildItem} from '@postnook/domain/items/item';
import fc from 'fast-check';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {formatCsvHeader, formatCsvRows} from './itemsCsv';

function exportAndParseItem(fields) {
  const item = buildItem({id: 'a', orgId: 'b', direction: 'inbound', createdBy: 'c', receivedAt: 0, ...fields});
  const csv = formatCsvHeader() + formatCsvRows([{item}], 'UTC');
  return Papa.parse(csv, {header: true, delimiter: ',', newline: '\r\n'}).data[0];
}

test('starts with a byte order mark', () => {
  expect(formatCsvHeader()).toMatch(/^\uFEFFReceived,Direction,/);
});

test.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '\t=1', ' =1', '＝1', '=1+1\nsecond line'])(
  'keeps the formula %j as text',
  notes => {
    expect(exportAndParseItem({notes}).Notes).toBe(`'${notes}`);
  },
);

test('groups an all-digit tracking number so that a spreadsheet keeps every digit', () => {
  const row = exportAndParseItem({trackingNumber: '9400111899223197428490'});

  expect(row['Tracking number']).toBe('94 0011 1899 2231 9742 8490');
});

test('leaves a tracking number with letters unchanged', () => {
  expect(exportAndParseItem({trackingNumber: '1Z999AA10123456784'})['Tracking number']).toBe('1Z999AA10123456784');
});

test('keeps any text within its own cell', () => {
  const texts = fc.string({unit: fc.constantFrom('a', 'é', ',', '"', '\r', '\n', ' ', ';')}).map(text => `x${text}`);

  fc.assert(
    fc.property(texts, notes => {
      expect(exportAndParseItem({notes})).toMatchObject({Notes: notes, 'Package ID': 'a'});
    }),
    {seed: 1},
  );
});
