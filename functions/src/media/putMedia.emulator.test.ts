import {readFixture} from '@postnook/dev/testing/fixtures';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {getThumbnailKey} from '@postnook/domain/media/mediaStore';
import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {putMedia} from './putMedia';

function buildRequest(bytes, key = randomUUID()) {
  return {key, base64: bytes.toString('base64'), mime: 'image/jpeg'};
}

function createBlankImage(edgePixels) {
  return sharp({create: {width: edgePixels, height: edgePixels, channels: 3, background: 'white'}});
}

test('stores a photo unchanged', async () => {
  const {call, dependencies, orgId} = await createTestMailroom();
  const photo = await readFixture('labels/001.jpg');
  const request = buildRequest(photo);

  await call(putMedia, request);

  const media = await dependencies.mediaStore.getMedia(orgId, request.key);
  expect(media.bytes.equals(photo)).toBe(true);
});

test('stores a square thumbnail beside the photo', async () => {
  const {call, dependencies, orgId} = await createTestMailroom();
  const request = buildRequest(await readFixture('labels/001.jpg'));

  await call(putMedia, request);

  const thumbnail = await dependencies.mediaStore.getMedia(orgId, getThumbnailKey(request.key));
  expect(await sharp(thumbnail.bytes).metadata()).toMatchObject({width: 192, height: 192});
});

test('keeps the first photo when a key is uploaded again', async () => {
  const {call, dependencies, orgId} = await createTestMailroom();
  const firstPhoto = await readFixture('labels/001.jpg');
  const request = buildRequest(firstPhoto);
  await call(putMedia, request);

  await call(putMedia, buildRequest(await readFixture('labels/002.jpg'), request.key));

  const media = await dependencies.mediaStore.getMedia(orgId, request.key);
  expect(media.bytes.equals(firstPhoto)).toBe(true);
});

test.each([
  ['text', async () => Buffer.from('name,email')],
  ['an empty file', async () => Buffer.alloc(0)],
  ['a truncated JPEG', async () => (await readFixture('labels/001.jpg')).subarray(0, 20_000)],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
])('refuses %s as not an image', async (_description, createBytes) => {
  const {call} = await createTestMailroom();

  await expect(call(putMedia, buildRequest(await createBytes()))).rejects.toMatchObject({code: 'not_an_image'});
});

test('refuses a file over 900 KB', async () => {
  const {call} = await createTestMailroom();

  await expect(call(putMedia, buildRequest(Buffer.alloc(900_001)))).rejects.toMatchObject({code: 'image_too_large'});
});

test('refuses a small file with more pixels than the app sends', async () => {
  const {call} = await createTestMailroom();
  const image = await createBlankImage(1601).png().toBuffer();

  await expect(call(putMedia, buildRequest(image))).rejects.toMatchObject({code: 'image_too_large'});
});
