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

const GERMAN_ADDRESSEE = ['Ana Ruiz', 'Am Markt 12', '28195 Bremen'];

test('a return address on one line, directly above the addressee, has a sender', () => {
  const sender = buildParagraph({left: 100, top: 570, height: 22}, ['Leo Park, Musterstr. 1, 12345 Bonn']);

  expect(parseLabel(buildScan([sender, buildParagraph({left: 100, top: 600}, GERMAN_ADDRESSEE)]))).toMatchObject({
    senderName: {value: 'Leo Park'},
    senderAddress: {value: 'Musterstr. 1, 12345 Bonn'},
    recipientNameRaw: {value: 'Ana Ruiz'},
  });
});

test("the carrier's product line is not a sender", () => {
  expect(parseSender(['Paket bis 2 kg', 'Lindenweg 4', '50667 Köln']).senderName).toBeUndefined();
});
