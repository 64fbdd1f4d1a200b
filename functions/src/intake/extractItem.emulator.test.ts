import {randomUUID} from 'node:crypto';
import {readFixture} from '@postnook/dev/testing/fixtures';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {changeItems} from '../itemActions/changeItems';
import {putMedia} from '../media/putMedia';
import {createBatch} from './createBatch';
import {extractItem} from './extractItem';
import {finishBatch} from './finishBatch';
import {updateItem} from './updateItem';

const ANA_LABEL = {
  recipientNameRaw: {value: 'Ana Ruiz', confidence: 0.98},
  carrier: {value: 'UPS', confidence: 0.99},
  trackingNumber: {value: '1Z999AA10123456784', confidence: 0.6},
};

async function prepareScan(fields = {}, mailroom?) {
  mailroom ??= await createTestMailroom();
  const request = {
    itemId: await mailroom.addPhoto(),
    direction: 'inbound',
    batchId: randomUUID(),
    location: 'B2',
    takenBy: mailroom.staff.id,
    takenAt: 1_700_000_000_000,
    ...fields,
  };
  await mailroom.call(createBatch, {batchId: request.batchId, takenBy: request.takenBy});
  return {...mailroom, mailroom, request, getScannedItem: () => mailroom.getItem(request.itemId)};
}

/** Makes the next reading run `interrupt` before it returns ANA_LABEL. */
function interruptReading(dependencies, interrupt) {
  dependencies.labelExtractor = {extractLabel: () => interrupt().then(() => ({fields: ANA_LABEL, nameSpans: []}))};
}

test('reads a real photo and matches its addressee', async () => {
  const {call, addRecipient, getItem, staff} = await createTestMailroom();
  const ana = await addRecipient({name: 'Ana Ruiz', unit: '4B'});
  const itemId = randomUUID();
  await call(putMedia, {
    key: itemId,
    base64: (await readFixture('a-ruiz-4b.jpg')).toString('base64'),
    mime: 'image/jpeg',
  });

  await call(extractItem, {itemId, direction: 'inbound', batchId: null, location: null, takenBy: staff.id, takenAt: 1});

  expect(await getItem(itemId)).toMatchObject({
    status: 'awaiting_notification',
    recipientId: ana.id,
    matchConfidence: 0.9,
    trackingNumber: '1Z999AA10123456784',
  });
});

test('stores each field with its confidence, the shelf and the capture time', async () => {
  const {call, extractor, request, getScannedItem} = await prepareScan();
  extractor.enqueue(ANA_LABEL);

  await call(extractItem, request);

  expect(await getScannedItem()).toMatchObject({
    status: 'unmatched',
    extractionStatus: 'done',
    carrier: 'UPS',
    fieldConfidence: {carrier: 0.99, trackingNumber: 0.6},
    location: 'B2',
    receivedAt: 1_700_000_000_000,
    inReview: true,
  });
});

test("a capture time in the future becomes the server's time", async () => {
  const {call, extractor, clock, request, getScannedItem} = await prepareScan({takenAt: 1_900_000_000_000});
  clock.setTime(1_800_000_000_000);
  extractor.enqueue(ANA_LABEL);

  await call(extractItem, request);

  expect((await getScannedItem()).receivedAt).toBe(1_800_000_000_000);
});

test.each([['timeout'], ['failure'], [{}]])('an extraction that ends in %j still saves the item', async extraction => {
  const {call, extractor, dependencies, request, getScannedItem} = await prepareScan();
  dependencies.extractionTimeoutMs = 50;
  extractor.enqueue(extraction);

  await call(extractItem, request);

  expect(await getScannedItem()).toMatchObject({
    status: 'unmatched',
    extractionStatus: 'failed',
    photoKey: request.itemId,
  });
});

test('a repeated call adds no second item or event', async () => {
  const {call, extractor, request, listDocuments} = await prepareScan();
  extractor.enqueue(ANA_LABEL);
  await call(extractItem, request);

  await call(extractItem, request);

  expect(await listDocuments('batches')).toMatchObject([{itemCount: 1}]);
  expect((await listDocuments('itemEvents')).map(event => event.kind).sort()).toEqual(['label_read', 'scanned']);
});

test('concurrent uploads of one tracking number are all marked as possible duplicates', async () => {
  const mailroom = await createTestMailroom();
  const scans = await Promise.all(Array.from({length: 6}, () => prepareScan({}, mailroom)));
  interruptReading(mailroom.dependencies, async () => {});

  await Promise.all(scans.map(({request}) => mailroom.call(extractItem, request)));

  expect(await mailroom.listDocuments('items')).toMatchObject(Array(6).fill({mayHaveDuplicate: true}));
});

test('a repeated call finishes an unfinished extraction', async () => {
  const {call, extractor, request, addItem, getScannedItem} = await prepareScan();
  await addItem({id: request.itemId, photoKey: request.itemId, extractionStatus: 'pending'});
  extractor.enqueue(ANA_LABEL);

  await call(extractItem, request);

  expect(await getScannedItem()).toMatchObject({extractionStatus: 'done', carrier: 'UPS'});
});

test('a late reading fills only the fields that staff left empty', async () => {
  const {call, dependencies, request, getScannedItem} = await prepareScan();
  interruptReading(dependencies, () => call(updateItem, {itemId: request.itemId, details: {carrier: 'ParcelCo'}}));

  await call(extractItem, request);

  expect(await getScannedItem()).toMatchObject({carrier: 'ParcelCo', recipientNameRaw: 'Ana Ruiz'});
});

test('a late reading keeps the recipient that staff chose', async () => {
  const {call, dependencies, request, addRecipient, getScannedItem} = await prepareScan();
  await addRecipient({name: 'Ana Ruiz'});
  const leo = await addRecipient({name: 'Leo Park'});
  interruptReading(dependencies, () => call(updateItem, {itemId: request.itemId, recipientId: leo.id}));

  await call(extractItem, request);

  expect((await getScannedItem()).recipientId).toBe(leo.id);
});

test('a late reading leaves a removed item removed', async () => {
  const {call, dependencies, request, getScannedItem} = await prepareScan();
  interruptReading(dependencies, () =>
    call(changeItems, {changeId: 'c', itemIds: [request.itemId], change: {action: 'remove'}}),
  );

  await call(extractItem, request);

  expect(await getScannedItem()).toMatchObject({status: 'voided', carrier: null});
});

test('credits the colleague who took the photo, not the one who uploads it', async () => {
  const {call, extractor, request, admin, listDocuments} = await prepareScan();
  extractor.enqueue(ANA_LABEL);

  await call(extractItem, request, admin);

  expect(await listDocuments('itemEvents')).toContainEqual(
    expect.objectContaining({kind: 'scanned', actorName: 'Jo Marsh'}),
  );
});

test('refuses the 51st item of a batch', async () => {
  const {call, request, setDocument} = await prepareScan();
  await setDocument(`batches/${request.batchId}`, {itemCount: 50});

  await expect(call(extractItem, request)).rejects.toMatchObject({code: 'batch_full'});
});

test('refuses an item whose photo was not uploaded', async () => {
  const {call, request} = await prepareScan({itemId: randomUUID()});

  await expect(call(extractItem, request)).rejects.toMatchObject({code: 'not_found'});
});

test('a late upload reopens a finished batch', async () => {
  const {call, extractor, request, listDocuments} = await prepareScan();
  await call(finishBatch, {batchId: request.batchId});
  extractor.enqueue(ANA_LABEL);

  await call(extractItem, request);

  expect(await listDocuments('batches')).toMatchObject([{open: true}]);
});

test('finishing a batch takes its items out of review', async () => {
  const {call, extractor, request, getScannedItem} = await prepareScan();
  extractor.enqueue(ANA_LABEL);
  await call(extractItem, request);

  await call(finishBatch, {batchId: request.batchId});

  expect((await getScannedItem()).inReview).toBe(false);
});
