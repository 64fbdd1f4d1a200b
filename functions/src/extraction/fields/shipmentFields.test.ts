import {buildParagraph, buildScan} from '@postnook/dev/testing/labelScans';
import {expect, test} from 'vitest';
import {parseLabel} from './parseLabel';

function parseShipment(texts, barcodes = []) {
  const paragraphs = texts.map((text, index) => buildParagraph({left: 150, top: 200 + 200 * index}, [text]));
  const {carrier, trackingNumber} = parseLabel(buildScan(paragraphs, barcodes));
  return [carrier?.value, trackingNumber?.value];
}

test('a USPS barcode loses its routing digits and is not taken for FedEx', () => {
  expect(parseShipment([], ['420773169261290283641500004181'])).toEqual(['USPS', '9261290283641500004181']);
});

test('a FedEx barcode gives its last twelve digits', () => {
  expect(parseShipment([], ['1027590111820004833500785458233610'])).toEqual(['FedEx', '785458233610']);
});

test('the barcode of a sorting sticker is ignored, even when it passes a check digit', () => {
  expect(parseShipment([], ['785458233610', 'TBA333656997000', 'SpC25m9pdf_001_v'])).toEqual([
    'Amazon',
    'TBA333656997000',
  ]);
});

test('a barcode wins over a misread number', () => {
  expect(parseShipment(['TBA333656997008'], ['TBA333656997000'])).toEqual(['Amazon', 'TBA333656997000']);
});

test('the number is taken from a field of a matrix barcode', () => {
  expect(parseShipment([], ['JGB 8215FA53 YE523592234GB LS27EW GB'])).toEqual(['Royal Mail', 'YE523592234GB']);
});

test('without a barcode the printed number is used, with letters restored to digits', () => {
  expect(parseShipment(['TRACKING #: IZ 999 AA1 O1 2345 678 4'])).toEqual(['UPS', '1Z999AA10123456784']);
});

test('a printed number with a wrong check digit gives only the carrier', () => {
  expect(parseShipment(['UPS GROUND', 'TRACKING #: 1Z 999 AA1 01 2345 6785'])).toEqual(['UPS', undefined]);
});

test('plain digits count when the label names their carrier', () => {
  expect(parseShipment(['FedEx', 'TRK# 0201 7854 5823 3610'])).toEqual(['FedEx', '785458233610']);
});

test('plain digits do not count without their carrier', () => {
  expect(parseShipment(['7854 5823 3610'])).toEqual([undefined, undefined]);
});

test('a reference number does not count, although it passes the check digit', () => {
  expect(parseShipment(['FedEx', 'REF: 785458233610'])).toEqual(['FedEx', undefined]);
});

test('a postage permit names no carrier', () => {
  expect(parseShipment(['FIRST-CLASS', 'U.S. POSTAGE PAID', 'PERMIT NO. 960'])).toEqual([undefined, undefined]);
});

test.each([
  ['SpeedX', 'SPXLAX012345678901234'],
  ['UniUni', 'UUS2860827464068599'],
  ['GOFO', 'GFUS57310255238653'],
  ['LaserShip', '1LSCX0123456789'],
])('a %s barcode gives its carrier', (carrier, payload) => {
  expect(parseShipment([], [payload])).toEqual([carrier, payload]);
});

test('a carrier with an unknown number format gives the barcode that the label also prints', () => {
  expect(parseShipment(['Veho', 'VH7K 2M9Q 44X1'], ['ROUTE12', 'VH7K2M9Q44X1'])).toEqual(['Veho', 'VH7K2M9Q44X1']);
});

test('a barcode of no listed format counts when the label prints it, even with a misread character', () => {
  expect(parseShipment(['QXJXTT73KE150500'], ['LONGERBINCODE00412X9', 'QXJXTT73KF150500'])).toEqual([
    undefined,
    'QXJXTT73KF150500',
  ]);
});

test('the only plausible barcode counts although it is not printed', () => {
  expect(parseShipment([], ['42043201', 'BST000089132'])).toEqual([undefined, 'BST000089132']);
});

test('of two unprinted barcodes of no listed format, neither counts', () => {
  expect(parseShipment([], ['BST000089132', 'KX7700123456'])).toEqual([undefined, undefined]);
});

test('of two printed barcodes, the one with a tracking caption counts', () => {
  const texts = ['Kolli-ID: BST000089132', 'KX77001234560001'];
  expect(parseShipment(texts, ['KX77001234560001', 'BST000089132'])).toEqual([undefined, 'BST000089132']);
});

test('plain digits in a barcode do not name the carrier whose check digit they pass', () => {
  expect(parseShipment(['7854 5823 3610'], ['785458233610'])).toEqual([undefined, '785458233610']);
});

test('a barcode that fails its check digit still loses its routing digits', () => {
  expect(parseShipment([], ['420773169261290283641500004182'])).toEqual([undefined, '9261290283641500004182']);
});

test.each([
  ['a US postcode', '420432011234'],
  ['an international postcode', '4210405000'],
  ['a GS1 routing code', '40327660015+99000942000000'],
  ['a Leitcode', '21348075016401'],
  ['a carton GTIN', '10012345678902'],
  ['a GTIN with a lot', '011001234567890210AB12'],
  ["Amazon's product label", 'X001ABC234'],
  ['a sorting sticker', 'Sp1c9G92JB_001_v'],
])('the barcode of %s is not a tracking number', (_kind, payload) => {
  expect(parseShipment([payload], [payload])).toEqual([undefined, undefined]);
});

test("a Leitcode is not taken for DHL's fourteen-digit number", () => {
  const barcodes = ['21348075016401'];
  expect(parseShipment(['DHL PAKET', '21348.075.016.40 1'], barcodes)).toEqual(['DHL', undefined]);
});

test("DPD's number counts although it passes a routing code's check digit by chance", () => {
  expect(parseShipment(['DPD'], ['21348075016401'])).toEqual(['DPD', '21348075016401']);
});

test.each(['ORDER 11288457261', 'SKU: 11288457261'])('the barcode above "%s" is not a tracking number', text => {
  expect(parseShipment([text], ['11288457261'])).toEqual([undefined, undefined]);
});

test('a matrix barcode of no listed format does not count unless it is printed', () => {
  const barcode = {payload: 'PROMO20270110', center: {x: 600, y: 1100}, isLinear: false};
  expect(parseShipment([], [barcode])).toEqual([undefined, undefined]);
});

test('without a barcode, a captioned number of no listed format counts', () => {
  expect(parseShipment(['Tracking number: VH7K 2M9Q 44X1'])).toEqual([undefined, 'VH7K2M9Q44X1']);
});

test('a number beside its caption counts', () => {
  const caption = buildParagraph({left: 100, top: 600}, ['Shipment ID:']);
  const number = buildParagraph({left: 400, top: 600}, ['7316 5008 1312']);

  expect(parseLabel(buildScan([caption, number])).trackingNumber?.value).toBe('731650081312');
});

test('the barcode of a street is not a tracking number', () => {
  expect(parseShipment(['7100 MARKET STREET'], ['7100 MARKET STREET'])).toEqual([undefined, undefined]);
});

test.each([
  ['(2L)FI80770+51000000', 'DHL'],
  ['ACTWGT: 5.00 LB', 'FedEx'],
  ['www.dpd.co.uk', 'DPD'],
  ['EVRi', 'Evri'],
  ['PostNL', 'PostNL'],
  ['Colissimo', 'La Poste'],
  ['Deutsche Post', 'Deutsche Post'],
  ['Your GLS Track ID', 'GLS'],
  ['eParcel', 'Australia Post'],
  ['Intelcom', 'Intelcom'],
])('"%s" names %s', (text, carrier) => {
  expect(parseShipment([text])).toEqual([carrier, undefined]);
});

test("DHL's printed waybill number outranks the barcode of its piece id", () => {
  const texts = ['EXPRESS WORLDWIDE', 'WAYBILL 12 3456 7891'];
  expect(parseShipment(texts, ['JJD014600001234567890'])).toEqual(['DHL', '1234567891']);
});

test('a printed number is not cut short where its beginning passes a check digit', () => {
  expect(parseShipment(['TRACKING # 9261 2902 8364 1500 0041 81 0000'])).toEqual([
    'USPS',
    '92612902836415000041810000',
  ]);
});
