import {expect, test} from 'vitest';
import {applyPhoneBarcodes} from './phoneBarcodes';

test('replaces a tracking number that was read from text', () => {
  const fields = {trackingNumber: {value: 'TBA310568030874', confidence: 0.8}};

  expect(applyPhoneBarcodes(fields, ['42043201', 'TBA310568030814'])).toEqual({
    trackingNumber: {value: 'TBA310568030814', confidence: 0.99},
    carrier: {value: 'Amazon', confidence: 0.99},
  });
});

test("keeps a tracking number that was decoded from the photo's own barcode", () => {
  const fields = {trackingNumber: {value: '1Z999AA10123456784', confidence: 0.99}};

  expect(applyPhoneBarcodes(fields, ['TBA310568030814'])).toEqual(fields);
});

test('of two numbers, prefers the one that was also read from text', () => {
  const fields = {trackingNumber: {value: 'TBA310568030814', confidence: 0.8}};

  expect(applyPhoneBarcodes(fields, ['1Z999AA10123456784', 'TBA310568030814']).carrier.value).toBe('Amazon');
});

test('ignores plain digits when the label does not name their carrier', () => {
  expect(applyPhoneBarcodes({}, ['3318810025'])).toEqual({});
});

test('accepts plain digits for the carrier that the label names', () => {
  const fields = {carrier: {value: 'DHL', confidence: 0.9}};

  expect(applyPhoneBarcodes(fields, ['3318810025']).trackingNumber.value).toBe('3318810025');
});
