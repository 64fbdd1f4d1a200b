import {readFixture} from '@postnook/dev/testing/fixtures';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {getDamagePhotoKey} from '@postnook/domain/intake/damagePhotos';
import {expect, test} from 'vitest';
import {putMedia} from '../media/putMedia';
import {updateItem} from './updateItem';

async function prepareDamage() {
  const mailroom = await createTestMailroom();
  const item = await mailroom.addItem();
  const key = getDamagePhotoKey(item.id, 'a');
  const base64 = (await readFixture('a-ruiz-4b.jpg')).toString('base64');
  await mailroom.call(putMedia, {key, base64, mime: 'image/jpeg'});
  const request = {itemId: item.id, details: {isDamaged: true}, damagePhotoKeys: [key]};
  return {...mailroom, item, key, request};
}

test('a damage photo and its thumbnail no longer expire once the item has them', async () => {
  const {call, request, listDocuments} = await prepareDamage();

  await call(updateItem, request);

  expect(await listDocuments('media')).toMatchObject([{deleteAt: null}, {deleteAt: null}]);
});

test('a repeated request adds no second event', async () => {
  const {call, request, listDocuments} = await prepareDamage();
  await call(updateItem, request);

  await call(updateItem, request);

  expect((await listDocuments('itemEvents')).filter(event => event.kind === 'edited')).toHaveLength(1);
});

test.each([{damagePhotoKeys: []}, {details: {isDamaged: false}}])('the change %j deletes the photo', async change => {
  const {call, request, item, getItem, listDocuments} = await prepareDamage();
  await call(updateItem, request);

  await call(updateItem, {itemId: item.id, ...change});

  expect(await listDocuments('media')).toEqual([]);
  expect((await getItem(item.id)).damagePhotoKeys).toEqual([]);
});

test("rejects another item's photo", async () => {
  const {call, request, addItem} = await prepareDamage();
  const otherItem = await addItem();

  await expect(call(updateItem, {...request, itemId: otherItem.id})).rejects.toMatchObject({code: 'invalid_request'});
});

test('rejects a photo that was not uploaded', async () => {
  const {call, request, item} = await prepareDamage();

  const update = call(updateItem, {...request, damagePhotoKeys: [getDamagePhotoKey(item.id, 'missing')]});

  await expect(update).rejects.toMatchObject({code: 'not_found'});
});
