import {readFixture} from '@postnook/dev/testing/fixtures';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {buildOcrAssets} from '../../scripts/ocr/buildOcrAssets';
import {renderFramedThumbnail} from '../media/image';
import {loadBarcodeReader} from './barcodes/readBarcodes';
import {decodePhoto, openImage} from './image/grayImage';
import {getCoveringStrip, sampleStrip} from './image/strip';
import {bindAbortSignal, loadOcrModels} from './ocr/models';
import {createOcrLabelExtractor} from './ocrLabelExtractor';
import {scanLabel} from './scanLabel';

const extractor = createOcrLabelExtractor(buildOcrAssets);
const ONTRAC_VALUES = {recipientNameRaw: 'TARIQ EBERT', unitRaw: '2109', trackingNumber: 'D14758127913065'};

const readOnTracPhoto = () => readFixture('labels/015.jpg');
const createBlankImage = (width, height) => sharp({create: {width, height, channels: 3, background: '#a89878'}});

async function extractValues(photo) {
  const {fields} = await extractor.extractLabel(photo, new AbortController().signal);
  return Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.value]));
}

test('a printed label gives every field', async () => {
  expect(await extractValues(await readOnTracPhoto())).toEqual({
    ...ONTRAC_VALUES,
    carrier: 'OnTrac',
    retailer: 'Walmart',
    senderName: 'WALMART FULFILLMENT',
    senderAddress: '4686 TRADE CENTER PKWY, PHOENIX, AZ 85022',
    destinationAddress: '1450 HARLOW AVE APT #2109, COLUMBUS, OH 43201-3528',
  });
});

test('a handwritten label gives the name and the unit', async () => {
  const values = await extractValues(await readFixture('labels/014.jpg'));
  expect(values).toMatchObject({recipientNameRaw: 'Woodrow Dibbert', unitRaw: '450'});
});

test('a torn label gives its carrier and no guess at the tracking number', async () => {
  const values = await extractValues(await readFixture('labels/002.jpg'));
  expect([values.carrier, values.trackingNumber]).toEqual(['USPS', undefined]);
});

test.each([90, 180, 305])('a label turned by %i degrees is read', async degrees => {
  const photo = await sharp(await readOnTracPhoto())
    .rotate(degrees, {background: '#888'})
    .toBuffer();
  expect(await extractValues(photo)).toMatchObject(ONTRAC_VALUES);
});

test.each([
  [0, 0],
  [90, 270],
  [180, 180],
  [270, 90],
])('a photo turned by %i degrees is framed upright on its addressee', async (degrees, rotationDegrees) => {
  const photo = await sharp(await readOnTracPhoto())
    .rotate(degrees)
    .toBuffer();

  const {framing} = await extractor.extractLabel(photo, new AbortController().signal);
  const thumbnail = await renderFramedThumbnail(photo, framing);

  expect(framing).toMatchObject({rotationDegrees, aspectRatio: expect.closeTo(0.75)});
  const readThumbnail = await extractor.extractLabel(thumbnail.bytes, new AbortController().signal);
  expect(readThumbnail.framing.rotationDegrees).toBe(0);
  expect(readThumbnail.fields.recipientNameRaw.value).toBe('TARIQ EBERT');
});

test('a label is read after a warm-up', async () => {
  await extractor.warmUp();

  expect(await extractValues(await readOnTracPhoto())).toMatchObject(ONTRAC_VALUES);
});

test('a label with print of half the size is read', async () => {
  const label = await sharp(await readOnTracPhoto())
    .resize({height: 800})
    .toBuffer();
  const photo = await createBlankImage(1200, 1600)
    .composite([{input: label}])
    .jpeg()
    .toBuffer();
  expect(await extractValues(photo)).toMatchObject({...ONTRAC_VALUES, senderName: 'WALMART FULFILLMENT'});
});

test('a curved label is read', async () => {
  const image = await decodePhoto(await readOnTracPhoto());
  const curvedImage = sampleStrip(image, {...getCoveringStrip(image, 0), bend: 0.0004}, image.width, image.height);
  expect(await extractValues(await openImage(curvedImage).jpeg().toBuffer())).toMatchObject(ONTRAC_VALUES);
});

test('a label with its right edge cut off is read', async () => {
  const photo = await sharp(await readOnTracPhoto())
    .extract({left: 0, top: 0, width: 850, height: 1600})
    .toBuffer();
  expect(await extractValues(photo)).toMatchObject(ONTRAC_VALUES);
});

test('concurrent extractions do not mix their labels', async () => {
  const photos = await Promise.all([readOnTracPhoto(), readFixture('labels/001.jpg')]);
  const results = await Promise.all(photos.map(extractValues));
  expect(results.map(values => values.recipientNameRaw)).toEqual(['TARIQ EBERT', 'Sue Klocko']);
});

test.each([
  [1200, 1600],
  [1, 1],
  [4000, 2],
])('a blank photo of %i by %i pixels gives no fields', async (width, height) => {
  expect(await extractValues(await createBlankImage(width, height).png().toBuffer())).toEqual({});
});

test('the barcode of a label 350 pixels wide is decoded', async () => {
  const photo = await sharp(await readOnTracPhoto())
    .resize({width: 400})
    .jpeg()
    .toBuffer();
  const {fields} = await extractor.extractLabel(photo, new AbortController().signal);
  expect(fields.trackingNumber).toEqual({value: ONTRAC_VALUES.trackingNumber, confidence: 0.99});
});

test('a blurred photo gives no fields', async () => {
  expect(
    await extractValues(
      await sharp(await readOnTracPhoto())
        .blur(18)
        .toBuffer(),
    ),
  ).toEqual({});
});

test('a truncated photo is refused', async () => {
  const photo = (await readOnTracPhoto()).subarray(0, 20_000);
  await expect(extractValues(photo)).rejects.toMatchObject({code: 'not_an_image'});
});

test('a photo over the pixel limit is refused', async () => {
  const photo = await createBlankImage(6000, 5000).jpeg().toBuffer();
  await expect(extractValues(photo)).rejects.toMatchObject({code: 'image_too_large'});
});

test('an extraction rejects with the reason of its aborted signal', async () => {
  const controller = new AbortController();
  const extraction = extractor.extractLabel(await readOnTracPhoto(), controller.signal);
  controller.abort(new Error('timeout'));
  await expect(extraction).rejects.toThrow('timeout');
});

test('no further line is recognised after an abort', async () => {
  const models = await loadOcrModels(await buildOcrAssets());
  const controller = new AbortController();
  let runCount = 0;
  const recognizer = lineImage => {
    runCount++;
    controller.abort(new Error('timeout'));
    return models.recognizer(lineImage);
  };
  const image = await decodePhoto(await readOnTracPhoto());
  const scan = scanLabel(bindAbortSignal({...models, recognizer}, controller.signal), await loadBarcodeReader(), image);
  await expect(scan).rejects.toThrow('timeout');
  expect(runCount).toBe(1);
});

test('a note that lies upside down among the print of its box is read', async () => {
  expect((await extractValues(await readFixture('reversed-note.jpg'))).recipientNameRaw).toBe('Ana Ruiz');
});
