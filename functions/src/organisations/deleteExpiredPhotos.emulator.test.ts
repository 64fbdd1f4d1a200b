import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {buildActionRequest} from '@postnook/domain/requests/actionRequest';
import {DAY_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {logItemAgain} from '../itemActions/logItemAgain';
import {getOrganisation} from '../shared/database';
import {deleteExpiredPhotos} from './deleteExpiredPhotos';

const NOW = Date.parse('2026-06-01T12:00:00Z');

async function createMailroom(photoRetentionDays = 30) {
  const mailroom = await createTestMailroom({photoRetentionDays});
  const {dependencies, orgId} = mailroom;
  mailroom.clock.setTime(NOW);
  return {
    ...mailroom,
    addClosedItem: (ageDays, fields) =>
      mailroom.addItem({status: 'picked_up', closedAt: NOW - ageDays * DAY_MS, ...fields}),
    hasPhoto: async key => (await dependencies.mediaStore.getMedia(orgId, key)) !== null,
    runJob: async () => deleteExpiredPhotos(dependencies, await getOrganisation(dependencies.database, orgId)),
  };
}

test('deletes the photo and thumbnail of an item closed before the retention period', async () => {
  const {addClosedItem, addPhoto, getItem, listDocuments, runJob} = await createMailroom();
  const item = await addClosedItem(31, {photoKey: await addPhoto()});

  await runJob();

  expect(await listDocuments('media')).toEqual([]);
  expect(await getItem(item.id)).toMatchObject({status: 'picked_up', photoKey: null});
});

test('deletes the damage photos of an expired item, and keeps its note', async () => {
  const {addClosedItem, addPhoto, getItem, listDocuments, runJob} = await createMailroom();
  const item = await addClosedItem(31, {isDamaged: true, damageNote: 'Wet', damagePhotoKeys: [await addPhoto()]});

  await runJob();

  expect(await listDocuments('media')).toEqual([]);
  expect(await getItem(item.id)).toMatchObject({damageNote: 'Wet', damagePhotoKeys: []});
});

test('keeps the photos of an open item and of a recently closed one', async () => {
  const {addClosedItem, addItem, addPhoto, hasPhoto, runJob} = await createMailroom();
  const open = await addItem({receivedAt: NOW - 400 * DAY_MS, photoKey: await addPhoto()});
  const closed = await addClosedItem(30, {photoKey: await addPhoto()});

  await runJob();

  expect([await hasPhoto(open.photoKey), await hasPhoto(closed.photoKey)]).toEqual([true, true]);
});

test('keeps every photo until an admin sets a retention period', async () => {
  const {addClosedItem, addPhoto, hasPhoto, runJob} = await createMailroom(null);
  const item = await addClosedItem(4000, {photoKey: await addPhoto()});

  await runJob();

  expect(await hasPhoto(item.photoKey)).toBe(true);
});

test('keeps the photo of an item that was logged again from an expired one', async () => {
  const {addClosedItem, addPhoto, call, getItem, hasPhoto, runJob} = await createMailroom();
  const closedItem = await addClosedItem(31, {photoKey: await addPhoto()});
  const {itemId} = await call(logItemAgain, {itemId: randomUUID(), closedItemId: closedItem.id});

  await runJob();

  expect(await hasPhoto((await getItem(itemId)).photoKey)).toBe(true);
});

test.each([
  ['deletes a pickup photo', 'photo', false],
  ['keeps a signature', 'signature', true],
])('%s', async (_description, method, expected) => {
  const {addClosedItem, addPhoto, addPickupProof, hasPhoto, runJob} = await createMailroom();
  const evidenceKey = await addPhoto();
  const proof = await addPickupProof({method, evidenceKey});
  await addClosedItem(31, {pickupProofId: proof.id});

  await runJob();

  expect(await hasPhoto(evidenceKey)).toBe(expected);
});

test('deletes the pages of a snap and send request, and keeps their count', async () => {
  const {addClosedItem, addPhoto, hasPhoto, listDocuments, orgId, runJob, setDocument} = await createMailroom();
  const resultPhotoKeys = [await addPhoto(), await addPhoto()];
  const item = await addClosedItem(31);
  const ids = {id: randomUUID(), orgId, itemId: item.id, recipientId: 'ana'};
  await setDocument(
    `actionRequests/${ids.id}`,
    buildActionRequest({...ids, type: 'snap_send', createdAt: 1, resultPhotoKeys, pageCount: 2}),
  );

  await runJob();

  expect(await Promise.all(resultPhotoKeys.map(hasPhoto))).toEqual([false, false]);
  expect(await listDocuments('actionRequests')).toMatchObject([{resultPhotoKeys: [], pageCount: 2}]);
});

test('continues on the next run after it stops among items closed at the same time', async () => {
  const {addClosedItem, addPhoto, clock, dependencies, listDocuments, organisation, runJob} = await createMailroom();
  await Promise.all(Array.from({length: 199}, () => addClosedItem(40)));
  for (const ageDays of [35, 35]) await addClosedItem(ageDays, {photoKey: await addPhoto()});
  const deleteSlowly = (...key) => dependencies.mediaStore.deleteMedia(...key).then(() => clock.advance(MINUTE_MS));
  const mediaStore = {...dependencies.mediaStore, deleteMedia: deleteSlowly};
  await deleteExpiredPhotos({...dependencies, mediaStore}, organisation);
  expect(await listDocuments('media')).toHaveLength(2);

  await runJob();

  expect(await listDocuments('media')).toEqual([]);
});

test('deletes a photo on the next run after the media store failed', async () => {
  const {addClosedItem, addPhoto, dependencies, hasPhoto, organisation, runJob} = await createMailroom();
  const item = await addClosedItem(31, {photoKey: await addPhoto()});
  const mediaStore = {...dependencies.mediaStore, deleteMedia: () => Promise.reject(new Error('Unavailable'))};
  await expect(deleteExpiredPhotos({...dependencies, mediaStore}, organisation)).rejects.toThrow('Unavailable');

  await runJob();

  expect(await hasPhoto(item.photoKey)).toBe(false);
});

test('does not read an item again once it is finished', async () => {
  const {addClosedItem, addPhoto, hasPhoto, runJob, setDocument} = await createMailroom();
  const item = await addClosedItem(31);
  await runJob();
  // A second read of the item would delete this photo.
  const photoKey = await addPhoto();
  await setDocument(`items/${item.id}`, {photoKey});

  await runJob();

  expect(await hasPhoto(photoKey)).toBe(true);
});
