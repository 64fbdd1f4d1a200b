import fc from 'fast-check';
import {expect, test} from 'vitest';
import {findTrackingNumbers} from '../tracking/findTrackingNumbers';
import {INITIAL_AUTO_CAPTURE_STATE, recordDetection, recordPhoto} from './autoCapture';

const UPS = '1Z999AA10123456784';
const USPS = '420432019400111899223197428490';
const AMAZON = 'TBA310568030814';
const OTHER_AMAZON = 'TBA310568030815';
const ROUTING_CODE = '42043201';
const PROPERTY_OPTIONS = {seed: 16, numRuns: 50};

/** Returns detections of `payloads` in turn, one each 100 ms from `startMs` to `endMs`. */
function showBarcodes(payloads, startMs, endMs) {
  const length = (endMs - startMs) / 100 + 1;
  return Array.from({length}, (_, index) => ({payload: payloads[index % payloads.length], at: startMs + index * 100}));
}

/** Runs the machine as the camera does, and returns its photos and its final state. */
function runCamera(detections, initialNumbers = []) {
  const batchNumbers = new Set(initialNumbers);
  const photos = [];
  let state = INITIAL_AUTO_CAPTURE_STATE;
  for (const detection of detections) {
    const result = recordDetection(state, detection, number => batchNumbers.has(number));
    state = result.state;
    if (!result.isReady) continue;
    const photo = recordPhoto(state, detection.at);
    state = photo.state;
    photos.push({at: detection.at, barcodes: [...photo.barcodes].sort()});
    for (const payload of photo.barcodes) batchNumbers.add(findTrackingNumbers(payload)[0].trackingNumber);
  }
  return {photos, state};
}

test('takes the photo when a tracking barcode has been steady for 400 ms', () => {
  expect(runCamera(showBarcodes([UPS], 0, 5000)).photos).toEqual([{at: 400, barcodes: [UPS]}]);
});

test('ignores a barcode that passes through the view', () => {
  expect(runCamera([...showBarcodes([UPS], 0, 300), ...showBarcodes([UPS], 2000, 2300)]).photos).toEqual([]);
});

test('waits until a moving barcode stops', () => {
  const detections = showBarcodes([UPS], 0, 2000).map(detection => ({
    ...detection,
    bounds: {origin: {x: Math.min(detection.at, 1000), y: 0}, size: {width: 200, height: 40}},
  }));

  expect(runCamera(detections).photos).toEqual([{at: 1400, barcodes: [UPS]}]);
});

test('a number that a label repeats in three barcodes is steady', () => {
  const detections = showBarcodes([AMAZON], 0, 2000).map((detection, index) => ({
    ...detection,
    bounds: {origin: {x: (index % 3) * 200, y: 0}, size: {width: 100, height: 100}},
  }));

  expect(runCamera(detections).photos).toEqual([{at: 600, barcodes: [AMAZON]}]);
});

test.each([ROUTING_CODE, '4006381333931', 'https://example.com/offer'])('ignores the barcode %s', payload => {
  expect(runCamera(showBarcodes([payload], 0, 2000)).photos).toEqual([]);
});

test('ignores a label that is already in the batch, with its second barcode', () => {
  expect(runCamera(showBarcodes([USPS, UPS], 0, 2000), [UPS]).photos).toEqual([]);
});

test('ignores a second barcode that is decoded only after the photo', () => {
  const detections = [
    ...showBarcodes([UPS], 0, 1000),
    ...showBarcodes([USPS, UPS], 1100, 1400),
    ...showBarcodes([USPS], 1500, 5000),
  ];

  expect(runCamera(detections).photos).toHaveLength(1);
});

test('photographs a neighbouring parcel of the same carrier once the first has left', () => {
  const detections = [
    ...showBarcodes([AMAZON], 0, 1000),
    ...showBarcodes([OTHER_AMAZON, AMAZON], 1100, 2000),
    ...showBarcodes([OTHER_AMAZON], 2100, 3000),
  ];

  expect(runCamera(detections).photos.at(1)).toEqual({at: 2400, barcodes: [OTHER_AMAZON]});
});

test('a barcode decoded from a still photo needs no further wait', () => {
  expect(runCamera([{payload: UPS, at: 0, isFromPhoto: true}]).photos).toEqual([{at: 0, barcodes: [UPS]}]);
});

test('a photo by the shutter prevents an automatic one of its label', () => {
  const {state} = recordPhoto(runCamera(showBarcodes([UPS], 0, 200)).state, 250);

  expect(recordDetection(state, {payload: UPS, at: 500}, () => false).isReady).toBe(false);
});

test("a photo by the shutter does not get the previous parcel's barcode", () => {
  expect(recordPhoto(runCamera(showBarcodes([UPS], 0, 1000)).state, 1800).barcodes).toEqual([]);
});

/** A label's tracking barcodes differ by `index`; its routing code is that of every label. */
function buildLabel(index, hasSecondCarrier) {
  const serial = String(index).padStart(12, '0');
  const numbers = hasSecondCarrier ? [`TBA${serial}`, `GF1${serial}`] : [`TBA${serial}`];
  return {numbers, payloads: [...numbers, ROUTING_CODE, `[)>\u001e01\u001d43201\u001d${numbers[0]}\u001dAMZN`]};
}

const showingArbitrary = fc.record({
  labelIndex: fc.integer({min: 1, max: 6}),
  gapMs: fc.integer({min: 1, max: 4000}),
  frameIntervalsMs: fc.array(fc.integer({min: 30, max: 350}), {minLength: 16, maxLength: 60}),
  rotation: fc.nat(3),
});

/** Shows labels one after another, some of them again. Each frame reports every barcode of its label. */
function buildRun(showings) {
  let at = 0;
  return showings.flatMap(({labelIndex, gapMs, frameIntervalsMs, rotation}) => {
    const {payloads} = buildLabel(labelIndex, labelIndex % 2 === 0);
    const orderedPayloads = [...payloads.slice(rotation), ...payloads.slice(0, rotation)];
    at += gapMs;
    return frameIntervalsMs.flatMap(intervalMs => {
      at += intervalMs;
      return orderedPayloads.map(payload => ({payload, at}));
    });
  });
}

test('each label of a run gets one photo, with its own tracking numbers only', () => {
  fc.assert(
    fc.property(fc.array(showingArbitrary, {maxLength: 6}), showings => {
      const {photos} = runCamera(buildRun(showings));

      const labelIndexes = [...new Set(showings.map(({labelIndex}) => labelIndex))];
      expect(
        photos.map(({barcodes}) => barcodes.map(payload => findTrackingNumbers(payload)[0].trackingNumber).sort()),
      ).toEqual(labelIndexes.map(index => buildLabel(index, index % 2 === 0).numbers.sort()));
    }),
    PROPERTY_OPTIONS,
  );
});

test('no order of detections photographs a tracking number twice', () => {
  const stepArbitrary = fc.record({
    payload: fc.constantFrom(UPS, USPS, AMAZON, OTHER_AMAZON, ROUTING_CODE),
    delayMs: fc.nat(2000),
    isFromPhoto: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, {maxLength: 60, size: 'max'}), steps => {
      let at = 0;
      const {photos} = runCamera(steps.map(({delayMs, ...step}) => ({...step, at: (at += delayMs)})));

      const barcodes = photos.flatMap(photo => photo.barcodes);
      expect(barcodes).toEqual([...new Set(barcodes)]);
    }),
    PROPERTY_OPTIONS,
  );
});
