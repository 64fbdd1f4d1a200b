import {buildParagraph, buildScan} from '@postnook/dev/testing/labelScans';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {parseLabel} from './parseLabel';

const SENDER = ['Jo Park', '12 Maple St', 'Reno NV 89501'];
const ADDRESSEE = ['Ana Ruiz', '900 Larkspur Cir Apt 4B', 'Palo Alto CA 94305'];
const SMALL_SENDER = buildParagraph({left: 120, top: 150, height: 24}, SENDER);
const UPS_BARCODE = '1Z999AA10123456784';

function parseValues(paragraphs, barcodes = []) {
  const fields = parseLabel(buildScan(paragraphs, barcodes));
  return Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.value]));
}

test('without markers the larger, lower address is the addressee', () => {
  expect(parseValues([SMALL_SENDER, buildParagraph({left: 300, top: 600}, ADDRESSEE)])).toEqual({
    senderName: 'Jo Park',
    senderAddress: '12 Maple St, Reno, NV 89501',
    recipientNameRaw: 'Ana Ruiz',
    unitRaw: '4B',
    destinationAddress: '900 Larkspur Cir Apt 4B, Palo Alto, CA 94305',
  });
});

test('a marker puts the sender below the addressee', () => {
  const sender = buildParagraph({left: 120, top: 1100}, ['From:', ...SENDER]);
  expect(parseValues([buildParagraph({left: 120, top: 300}, ADDRESSEE), sender])).toMatchObject({
    recipientNameRaw: 'Ana Ruiz',
    senderName: 'Jo Park',
  });
});

test('a return address printed sideways is the sender', () => {
  const sender = buildParagraph({left: -1100, top: 900, height: 24, groupIndex: 1}, SENDER);
  expect(parseValues([buildParagraph({left: 120, top: 700}, ADDRESSEE), sender]).senderName).toBe('Jo Park');
});

test.each([
  [['SHIP ANA RUIZ', 'TO: 900 LARKSPUR CIR', 'PALO ALTO CA 94305']],
  [['ANA RUIZ', 'SHIP 900 LARKSPUR CIR', 'TO: PALO ALTO CA 94305']],
  [['ANA RUIZ', 'TO: 900 LARKSPUR CIR', 'PALO ALTO CA 94305']],
])('"SHIP" and "TO:" stacked beside the address are not part of the lines that they join: %j', texts => {
  expect(parseValues([SMALL_SENDER, buildParagraph({left: 120, top: 400}, texts)])).toMatchObject({
    recipientNameRaw: 'ANA RUIZ',
    destinationAddress: '900 LARKSPUR CIR, PALO ALTO, CA 94305',
  });
});

test('"SHIP" and "TO:" stacked apart from the address mark it', () => {
  const markers = buildParagraph({left: 120, top: 200}, ['SHIP', 'TO:']);
  const paragraphs = [
    markers,
    buildParagraph({left: 220, top: 200}, ADDRESSEE),
    buildParagraph({left: 300, top: 900}, SENDER),
  ];
  expect(parseValues(paragraphs).recipientNameRaw).toBe('Ana Ruiz');
});

test('a raised "TO" that lost its space is not part of the name', () => {
  const name = buildParagraph({left: 120, top: 400}, ['TOANA RUIZ']);
  const rest = buildParagraph({left: 160, top: 438}, ['900 LARKSPUR CIR', '', '', 'PALO ALTO CA 94305']);
  expect(parseValues([SMALL_SENDER, name, rest]).recipientNameRaw).toBe('ANA RUIZ');
});

test('on a SurePost label the addressee is under "USPS DELIVER TO", not the post office', () => {
  const postOffice = buildParagraph({left: 120, top: 350}, [
    'SHIP TO:',
    'USPS 94305',
    '531 Main St',
    'Palo Alto CA 94305-9998',
  ]);
  const addressee = buildParagraph({left: 250, top: 900, height: 20}, ['USPS DELIVER TO:', ...ADDRESSEE]);
  expect(parseValues([SMALL_SENDER, postOffice, addressee])).toMatchObject({
    recipientNameRaw: 'Ana Ruiz',
    senderName: 'Jo Park',
  });
});

test('a retail postage label with no name gives no name and no sender', () => {
  const postage = buildParagraph({left: 500, top: 150}, ['US POSTAGE PAID', '10.40', 'Origin: 94110', '11/03/26']);
  const address = buildParagraph({left: 150, top: 700}, ['SHIP TO:', '900 Larkspur Cir', 'Palo Alto CA 94305']);
  expect(parseValues([postage, address])).toEqual({destinationAddress: '900 Larkspur Cir, Palo Alto, CA 94305'});
});

test('separate FROM and TO stickers are told apart wherever they are stuck', () => {
  const from = buildParagraph({left: 700, top: 1000, height: 26}, ['FROM:', ...SENDER]);
  const to = buildParagraph({left: 100, top: 300, height: 24}, ['TO:', ...ADDRESSEE]);
  expect(parseValues([from, to])).toMatchObject({recipientNameRaw: 'Ana Ruiz', senderName: 'Jo Park'});
});

test('a notice on a bag that starts with "TO" is not an address', () => {
  const notice = buildParagraph({left: 100, top: 1400}, ['TO AVOID DANGER OF SUFFOCATION', 'KEEP AWAY FROM CHILDREN']);
  expect(parseValues([buildParagraph({left: 300, top: 600}, ADDRESSEE), notice]).recipientNameRaw).toBe('Ana Ruiz');
});

test('a noise line between two lines does not split the address', () => {
  const noiseLine = buildParagraph({left: 310, top: 619, height: 8}, ['a']);
  expect(parseValues([buildParagraph({left: 300, top: 600}, ADDRESSEE), noiseLine]).recipientNameRaw).toBe('Ana Ruiz');
});

test('the brand on a reused box is not the retailer', () => {
  const logo = buildParagraph({left: 100, top: 50, height: 90}, ['Walmart']);
  expect(parseValues([logo, SMALL_SENDER, buildParagraph({left: 300, top: 600}, ADDRESSEE)]).retailer).toBeUndefined();
});

test('a second label at the edge of the photo gives neither the addressee nor the tracking number', () => {
  const main = buildParagraph({left: 300, top: 600}, ['SHIP TO:', ...ADDRESSEE]);
  const other = buildParagraph({left: 300, top: 1450}, ['SHIP TO:', 'Leo Park', '5 Elm St Apt 9', 'Boise ID 83725']);
  const otherBarcode = {payload: 'TBA333656997000', center: {x: 600, y: 1590}};
  const fields = parseLabel(buildScan([main, other], [otherBarcode, UPS_BARCODE]));
  expect(fields.recipientNameRaw).toEqual({value: 'Ana Ruiz', confidence: 0.98});
  expect(fields.trackingNumber?.value).toBe(UPS_BARCODE);
});

const LABEL_BODY = ['UPS GROUND', 'CA 941 9-03', 'BILLING: P/P', '1 OF 1'].map((text, index) =>
  buildParagraph({left: 150, top: 800 + 150 * index, height: 50}, [text]),
);

test('with the addressee torn off, a marked return address stays the sender', () => {
  const sender = buildParagraph({left: 120, top: 150, height: 24}, ['FROM:', ...SENDER]);
  expect(parseValues([sender, ...LABEL_BODY]).recipientNameRaw).toBeUndefined();
});

test("an address with another ZIP code than the routing barcode's is the sender", () => {
  const fields = parseValues([buildParagraph({left: 300, top: 600}, SENDER)], ['42094305']);
  expect(fields).toEqual({senderName: 'Jo Park', senderAddress: '12 Maple St, Reno, NV 89501'});
});

test("the only address is the addressee when it has the routing barcode's ZIP code", () => {
  const addressee = buildParagraph({left: 120, top: 150, height: 24}, ADDRESSEE);
  expect(parseLabel(buildScan([addressee, ...LABEL_BODY], ['42094305'])).recipientNameRaw?.confidence).toBe(0.98);
});

test('a return address directly above an address with no name does not supply the name', () => {
  const lines = buildParagraph({left: 120, top: 400}, [...SENDER, ...ADDRESSEE.slice(1)]);
  expect(parseValues([lines]).recipientNameRaw).toBeUndefined();
});

test("an addressee who has a retailer's name is not the sender", () => {
  const addressee = buildParagraph({left: 300, top: 600}, ['John Lewis', '900 Larkspur Cir', 'Palo Alto CA 94305']);
  expect(parseValues([SMALL_SENDER, addressee]).recipientNameRaw).toBe('John Lewis');
});

test('a printed "TO:" beside a handwritten name and a little below it does not cut the name off', () => {
  const marker = buildParagraph({left: 200, top: 624}, ['TO:']);
  const name = buildParagraph({left: 280, top: 600}, ['Ana Ruiz']);
  const rest = buildParagraph({left: 240, top: 660}, ADDRESSEE.slice(1));
  expect(parseValues([SMALL_SENDER, marker, name, rest]).recipientNameRaw).toBe('Ana Ruiz');
});

test.each(['Sent by:', 'Returns to', 'ABSENDER / SHIPPER:', 'From 7755550100'])('"%s" marks the sender', marker => {
  const sender = buildParagraph({left: 300, top: 900}, [marker, ...SENDER]);
  expect(parseValues([buildParagraph({left: 120, top: 300}, ADDRESSEE), sender]).senderName).toBe('Jo Park');
});

test('"Shipping Address" marks the addressee before a billing address', () => {
  const shipping = buildParagraph({left: 100, top: 600}, ['Shipping Address', ...ADDRESSEE]);
  const billing = buildParagraph({left: 700, top: 600}, ['Billing Address', ...SENDER]);
  expect(parseValues([shipping, billing]).recipientNameRaw).toBe('Ana Ruiz');
});

test('the only address on an Amazon label is the addressee, and the retailer is Amazon', () => {
  const addressee = buildParagraph({left: 120, top: 150, height: 24}, ADDRESSEE);
  expect(parseLabel(buildScan([addressee, ...LABEL_BODY], ['TBA333656997000']))).toMatchObject({
    recipientNameRaw: {value: 'Ana Ruiz', confidence: 0.98},
    retailer: {value: 'Amazon'},
  });
});

test('a label with its lower edge cut off still gives the name and the unit', () => {
  expect(parseValues([SMALL_SENDER, buildParagraph({left: 300, top: 1500}, ADDRESSEE.slice(0, 2))])).toMatchObject({
    recipientNameRaw: 'Ana Ruiz',
    unitRaw: '4B',
    senderName: 'Jo Park',
  });
});

test('text that is not a label gives no fields', () => {
  const notice = buildParagraph({left: 200, top: 500}, ['Kitchen Rules', 'Please wash your cup', 'Thank You']);
  expect(parseValues([notice])).toEqual({});
});

test('any text gives only fields with a value and a confidence from 0 to 1', () => {
  const text = fc.oneof(
    fc.string({maxLength: 80}),
    fc.constantFrom(...SENDER, ...ADDRESSEE, 'TO:', 'FROM', '1'.repeat(150)),
  );
  const paragraph = fc
    .tuple(fc.record({left: fc.nat(1000), top: fc.nat(1500), height: fc.integer({min: 10, max: 90})}), fc.array(text))
    .map(([layout, texts]) => buildParagraph(layout, texts));
  const property = fc.property(fc.array(paragraph, {maxLength: 4}), fc.array(text), (paragraphs, barcodes) =>
    Object.values(parseLabel(buildScan(paragraphs, barcodes))).every(
      ({value, confidence}) => value !== '' && confidence >= 0 && confidence <= 1,
    ),
  );
  fc.assert(property, {seed: 1, numRuns: 200});
});
