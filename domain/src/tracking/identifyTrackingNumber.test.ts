import fc from 'fast-check';
import {expect, test} from 'vitest';
import {identifyTrackingNumber} from './identifyTrackingNumber';

test.each([
  ['1Z 999 AA1 01 2345 6784', 'UPS', '1Z999AA10123456784'],
  ['420773169261290283641500004181', 'USPS', '9261290283641500004181'],
  [']C142077316<GS>9261290283641500004181', 'USPS', '9261290283641500004181'],
  ['(420)773161234(92)61290283641500004181', 'USPS', '9261290283641500004181'],
  ['1027590111820004833500785458233610', 'FedEx', '785458233610'],
  ['7854 5823 3610', 'FedEx', '785458233610'],
  ['tba333656997000', 'Amazon', 'TBA333656997000'],
  ['1234567891', 'DHL', '1234567891'],
  ['00340434000000000017', 'DHL', '00340434000000000017'],
  ['C10000000000004', 'OnTrac', 'C10000000000004'],
  ['1LS722735125537', 'LaserShip', '1LS722735125537'],
  ['1LS716317038000783263', 'OnTrac', '1LS716317038000783263'],
  ['1LSD497000MLDWC', 'OnTrac', '1LSD497000MLDWC'],
  ['LS12345678', 'OnTrac', 'LS12345678'],
  ['BN12345678', 'OnTrac', 'BN12345678'],
  ['H01ABC0012345678', 'Evri', 'H01ABC0012345678'],
  ['3SABCD123456789', 'PostNL', '3SABCD123456789'],
  ['6A 11111 11111 0', 'La Poste', '6A11111111110'],
  ['019931265099999891ABC12345670100093150742030008008270110120000', 'Australia Post', 'ABC123456701000931507'],
  ['INTLCMA123456789', 'Intelcom', 'INTLCMA123456789'],
  ['AA 4731 2482 9GB', 'Royal Mail', 'AA473124829GB'],
  ['AA473124829JP', 'Japan Post', 'AA473124829JP'],
  ['AA473124829PT', null, 'AA473124829PT'],
  ['2KAB101123456789012345200000', 'Canada Post', '1234567890123452'],
  ['2K1A0B1123456789012345200000', 'Canada Post', '1234567890123452'],
  ['330000000019', 'Purolator', '330000000019'],
  ['GFUS01234567890123', 'GOFO', 'GFUS01234567890123'],
  ['SPXMIA012345678901', 'SpeedX', 'SPXMIA012345678901'],
  ['UUS0123456789012345', 'UniUni', 'UUS0123456789012345'],
])('identifies %s as %s', (text, carrier, trackingNumber) => {
  expect(identifyTrackingNumber(text)).toMatchObject({carrier, trackingNumber});
});

test.each(['1Z999AA10123456785', '9261290283641500004182', 'AA473124828GB', '42077316', '000000000000', 'SHIP TO', ''])(
  'does not identify "%s"',
  text => {
    expect(identifyTrackingNumber(text)).toBeNull();
  },
);

test('does not take a GS1 container code for a USPS number', () => {
  expect(identifyTrackingNumber('00123456789012345675')).toBeNull();
});

test('reports that a format has no check digit', () => {
  expect(identifyTrackingNumber('TBA333656997000').hasValidCheckDigit).toBe(false);
});

test('ranks an Amazon number above a sorting barcode that passes a check digit', () => {
  const sortingBarcode = identifyTrackingNumber('785458233610');

  expect(identifyTrackingNumber('TBA333656997000').specificity).toBeGreaterThan(sortingBarcode.specificity);
});

test.each(['FedEx', 'Purolator'])('gives a number that fits two carriers to the hinted %s', carrier => {
  expect(identifyTrackingNumber('330000000001', carrier).carrier).toBe(carrier);
});

test('does not identify a generic format without a carrier hint', () => {
  expect(identifyTrackingNumber('%008182701234567890123101276')).toBeNull();
});

test('identifies a generic format when the label names its carrier', () => {
  expect(identifyTrackingNumber('%008182701234567890123101276', 'DPD Local')).toMatchObject({
    carrier: 'DPD',
    trackingNumber: '01234567890123',
  });
});

test('rejects a USPS number with any one digit changed', () => {
  const digits = [...'9261290283641500004181'];
  const property = fc.property(fc.integer({min: 2, max: 21}), fc.integer({min: 1, max: 9}), (index, offset) => {
    const changedNumber = digits.with(index, String((Number(digits[index]) + offset) % 10)).join('');

    expect(identifyTrackingNumber(changedNumber)).toBeNull();
  });

  fc.assert(property, {seed: 1});
});
