import {addDelivery} from '@postnook/dev/testing/emails';
import {readFixture} from '@postnook/dev/testing/fixtures';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {getThumbnailKey} from '@postnook/domain/media/mediaStore';
import {buildActionRequest} from '@postnook/domain/requests/actionRequest';
import {DAY_MS} from '@postnook/domain/shared/time';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {extractItem} from '../intake/extractItem';
import {logItemAgain} from '../itemActions/logItemAgain';
import {recordPickup} from '../pickups/recordPickup';
import {resolveRequest} from '../requests/resolveRequest';
import {createFirestoreMediaStore} from './firestoreMediaStore';
import {putMedia} from './putMedia';

// The emulator has no TTL policies, so these tests check the field that the policy reads.

const NOW = Date.parse('2040-03-01T12:00:00Z');
const EXPIRY_TIME = Date.parse('2040-03-08T12:00:00Z');

async function setUpUpload() {
  const mailroom = await createTestMailroom();
  const {call, clock, dependencies, extractor, staff} = mailroom;
  const {firestore} = dependencies.database;
  clock.setTime(NOW);
  dependencies.mediaStore = createFirestoreMediaStore(firestore, clock.getTime);
  const key = randomUUID();
  const base64 = (await readFixture('labels/001.jpg')).toString('base64');
  const uploadImage = () => call(putMedia, {key, base64, mime: 'image/jpeg'});
  await uploadImage();

  function scanImage(batchId = null) {
    extractor.enqueue({});
    return call(extractItem, {
      itemId: key,
      direction: 'inbound',
      batchId,
      location: null,
      takenBy: staff.id,
      takenAt: NOW,
    });
  }

  /** Returns `deleteAt` of the image and of its thumbnail. */
  async function getExpiryTimes(imageKey = key) {
    const references = [imageKey, getThumbnailKey(imageKey)].map(id => firestore.doc(`media/${id}`));
    return (await firestore.getAll(...references)).map(snapshot => snapshot.data().deleteAt?.toMillis() ?? null);
  }

  const deleteMediaDocument = id => firestore.doc(`media/${id}`).delete();
  return {...mailroom, key, uploadImage, scanImage, getExpiryTimes, deleteMediaDocument};
}

async function pickUpWithEvidence(mailroom, method, status = 'awaiting_pickup') {
  const {recipient, item} = await addDelivery(mailroom, {status});
  const partyIds = {recipientId: recipient.id, collectorId: recipient.id};
  const proof = {method, evidenceKey: mailroom.key};
  return mailroom.call(recordPickup, {...partyIds, proofId: randomUUID(), itemIds: [item.id], proof});
}

async function completeRequestWithPhoto(mailroom, type) {
  const id = randomUUID();
  const {recipient, item} = await addDelivery(mailroom, {status: 'awaiting_pickup', openRequestId: id});
  const ids = {id, orgId: mailroom.orgId, itemId: item.id, recipientId: recipient.id};
  await mailroom.setDocument(`actionRequests/${id}`, buildActionRequest({...ids, type, createdAt: NOW}));
  await mailroom.call(resolveRequest, {
    requestId: id,
    resolution: {action: 'complete', resultPhotoKeys: [mailroom.key]},
  });
}

test('an upload that nothing refers to expires after 7 days', async () => {
  const {getExpiryTimes} = await setUpUpload();

  expect(await getExpiryTimes()).toEqual([EXPIRY_TIME, EXPIRY_TIME]);
});

test.each([
  ['an item', mailroom => mailroom.scanImage()],
  ['a photo proof', mailroom => pickUpWithEvidence(mailroom, 'photo')],
  ['a signature proof', mailroom => pickUpWithEvidence(mailroom, 'signature')],
  ['a snap-and-send request', mailroom => completeRequestWithPhoto(mailroom, 'snap_send')],
])('the image of %s does not expire', async (_description, storeReference) => {
  const mailroom = await setUpUpload();

  await storeReference(mailroom);

  expect(await mailroom.getExpiryTimes()).toEqual([null, null]);
});

test('the copied photo of an item that is logged again does not expire', async () => {
  const {addItem, call, getItem, getExpiryTimes, key} = await setUpUpload();
  const closedItem = await addItem({status: 'discarded', photoKey: key});

  const {itemId} = await call(logItemAgain, {itemId: randomUUID(), closedItemId: closedItem.id});

  expect(await getExpiryTimes((await getItem(itemId)).photoKey)).toEqual([null, null]);
});

test('the image of a refused capture expires', async () => {
  const {scanImage, getExpiryTimes} = await setUpUpload();

  await expect(scanImage('missing-batch')).rejects.toMatchObject({code: 'not_found'});

  expect(await getExpiryTimes()).toEqual([EXPIRY_TIME, EXPIRY_TIME]);
});

test('the image of a refused pickup expires', async () => {
  const mailroom = await setUpUpload();

  await expect(pickUpWithEvidence(mailroom, 'photo', 'discarded')).rejects.toMatchObject({code: 'item_closed'});

  expect(await mailroom.getExpiryTimes()).toEqual([EXPIRY_TIME, EXPIRY_TIME]);
});

test('an image that a completed request does not keep expires', async () => {
  const mailroom = await setUpUpload();

  await completeRequestWithPhoto(mailroom, 'discard');

  expect(await mailroom.getExpiryTimes()).toEqual([EXPIRY_TIME, EXPIRY_TIME]);
});

test('a repeated upload postpones the expiry', async () => {
  const {clock, uploadImage, getExpiryTimes} = await setUpUpload();
  clock.advance(DAY_MS);

  await uploadImage();

  expect(await getExpiryTimes()).toEqual([EXPIRY_TIME + DAY_MS, EXPIRY_TIME + DAY_MS]);
});

test('a repeated upload does not make a claimed image expire', async () => {
  const {scanImage, uploadImage, getExpiryTimes} = await setUpUpload();
  await scanImage();

  await uploadImage();

  expect(await getExpiryTimes()).toEqual([null, null]);
});

test.each([
  ['image', key => key],
  ['thumbnail', getThumbnailKey],
])('a queued capture whose %s has expired restores it with its next upload', async (_description, getDocumentId) => {
  const {key, deleteMediaDocument, uploadImage, scanImage, getExpiryTimes} = await setUpUpload();
  await deleteMediaDocument(getDocumentId(key));

  await uploadImage();
  await scanImage();

  expect(await getExpiryTimes()).toEqual([null, null]);
});

test('no item is stored for an image that has partly expired', async () => {
  const {key, deleteMediaDocument, scanImage, getItem} = await setUpUpload();
  await deleteMediaDocument(getThumbnailKey(key));

  await expect(scanImage()).rejects.toThrow('NOT_FOUND');

  expect(await getItem(key)).toBeUndefined();
});
