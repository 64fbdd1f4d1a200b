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
