import {randomUUID} from 'node:crypto';
import {readFixture} from '@postnook/dev/testing/fixtures';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {getThumbnailKey} from '@postnook/domain/media/mediaStore';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {renderFramedThumbnail} from '../media/image';
import {putMedia} from '../media/putMedia';
import {notifyAll} from '../notifications/notifyAll';
import {extractItem} from './extractItem';

async function prepareUpsideDownScan() {
  const mailroom = await createTestMailroom();
  const {call, dependencies, orgId, staff} = mailroom;
  const itemId = randomUUID();
  const photo = await sharp(await readFixture('a-ruiz-4b.jpg'))
    .rotate(180)
    .toBuffer();
  await call(putMedia, {key: itemId, base64: photo.toString('base64'), mime: 'image/jpeg'});
  return {
    ...mailroom,
    itemId,
    photo,
    scanPhoto: () =>
      call(extractItem, {itemId, direction: 'inbound', batchId: null, location: null, takenBy: staff.id, takenAt: 1}),
    readBytes: async key => (await dependencies.mediaStore.getMedia(orgId, key)).bytes,
  };
}

test('an upside-down photo gets a framing and an upright thumbnail', async () => {
  const {scanPhoto, getItem, itemId, photo, readBytes} = await prepareUpsideDownScan();

  await scanPhoto();

  const {photoFraming} = await getItem(itemId);
  expect(photoFraming.rotationDegrees).toBe(180);
  expect(await readBytes(getThumbnailKey(itemId))).toEqual((await renderFramedThumbnail(photo, photoFraming)).bytes);
});

test('the arrival e-mail carries the upright thumbnail', async () => {
  const {scanPhoto, addRecipient, call, inbox, getItem, itemId, photo} = await prepareUpsideDownScan();
  await addRecipient({name: 'Ana Ruiz', unit: '4B'});
  await scanPhoto();

  await call(notifyAll, {scope: 'ready'});

  const thumbnail = await renderFramedThumbnail(photo, (await getItem(itemId)).photoFraming);
  expect(inbox.emails[0].attachments.map(({content}) => content)).toContainEqual(thumbnail.bytes);
});

test('the stored photo stays as it was uploaded', async () => {
  const {scanPhoto, itemId, photo, readBytes} = await prepareUpsideDownScan();

  await scanPhoto();

  expect((await readBytes(itemId)).equals(photo)).toBe(true);
});

test('the reading is saved although the thumbnail cannot be replaced', async () => {
  const {scanPhoto, dependencies, getItem, itemId} = await prepareUpsideDownScan();
  dependencies.mediaStore = {
    ...dependencies.mediaStore,
    replaceThumbnail: () => Promise.reject(new Error('Unavailable')),
  };

  await scanPhoto();

  expect(await getItem(itemId)).toMatchObject({extractionStatus: 'done', trackingNumber: '1Z999AA10123456784'});
});

test('a warm-up request starts the reader and stores no item', async () => {
  const {call, extractor, listDocuments} = await createTestMailroom();

  await call(extractItem, {warmUp: true});

  expect(extractor.warmUpCount).toBe(1);
  expect(await listDocuments('items')).toEqual([]);
});
