import {buildParagraph, buildScan} from '@postnook/dev/testing/labelScans';
import {expect, test} from 'vitest';
import {parseLabel} from './parseLabel';

const POSTAL_LINES = ['12 Maple St', 'Reno NV 89501'];

function parseSender(texts) {
  return parseLabel(buildScan([buildParagraph({left: 100, top: 150, height: 24}, ['FROM:', ...texts])]));
}

test('the sender is the company, not the department above it', () => {
  const fields = parseSender(['CUSTOMER SERVICE', '(775) 555-0100', 'Granite Outfitters', ...POSTAL_LINES]);
  expect(fields.senderName?.value).toBe('Granite Outfitters');
});

test('the address leaves out the phone number', () => {
  const fields = parseSender(['Jo Park', '(775) 555-0100', ...POSTAL_LINES]);
  expect(fields.senderAddress?.value).toBe('12 Maple St, Reno, NV 89501');
});

test('a foreign address keeps its country', () => {
  const fields = parseSender(['Jo Park', 'Lindenweg 4', '50667 Köln', 'Germany']);
  expect(fields.senderAddress?.value).toBe('Lindenweg 4, 50667 Köln, Germany');
});

test('an address without its locality has a low confidence', () => {
  expect(parseSender(['Jo Park', '12 Maple St']).senderAddress?.confidence).toBe(0.59);
});

test.each([
  ['TARGET DC 58', 'Target'],
  ['WALMARTFULFILLMENT', 'Walmart'],
  ['Zappos.com', 'Zappos'],
  ['Kohs Returns', "Kohl's"],
  ['The Home Depot', 'Home Depot'],
  ['COSTCO', 'Costco'],
  ['Nordstrom Rack', 'Nordstrom Rack'],
])('the retailer of "%s" is %s', (name, expected) => {
  expect(parseSender([name, ...POSTAL_LINES]).retailer?.value).toBe(expected);
});

test.each(['Apple Valley Dental', 'Michael Gap', 'Wendell Nike', 'Jo Park'])('"%s" is not a retailer', name => {
  expect(parseSender([name, ...POSTAL_LINES]).retailer).toBeUndefined();
});

test('an unlisted retailer is inferred from its wording, with a low confidence', () => {
  expect(parseSender(['Fernway Returns', ...POSTAL_LINES]).retailer).toEqual({value: 'Fernway', confidence: 0.6});
});

test.each(['Granite Outfitters, Inc.', 'Morgan Lewis & Partners LLP'])('the company "%s" is one name', name => {
  expect(parseSender([name, ...POSTAL_LINES]).senderName?.value).toBe(name);
});
