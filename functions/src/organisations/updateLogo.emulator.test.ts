import {readFixture} from '@postnook/dev/testing/fixtures';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {updateLogo} from './updateLogo';

async function uploadLogo(bytes) {
  const {admin, call, listDocuments} = await createTestMailroom();
  await call(updateLogo, {base64: bytes.toString('base64')}, admin);
  const [{logoUrl}] = await listDocuments('organisations');
  return sharp(Buffer.from(logoUrl.replace('data:image/png;base64,', ''), 'base64')).metadata();
}

function createTransparentImage(width, height) {
  return sharp({create: {width, height, channels: 4, background: '#00000000'}})
    .png()
    .toBuffer();
}

test('shrinks a wide logo and keeps its proportions and transparency', async () => {
  const metadata = await uploadLogo(await createTransparentImage(2400, 400));

  expect(metadata).toMatchObject({width: 480, height: 80, hasAlpha: true});
});

test('does not enlarge a small logo', async () => {
  expect(await uploadLogo(await createTransparentImage(64, 64))).toMatchObject({width: 64, height: 64});
});

test('converts a JPEG to a PNG', async () => {
  expect(await uploadLogo(await readFixture('labels/001.jpg'))).toMatchObject({format: 'png', height: 160});
});

test('refuses an SVG', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  await expect(uploadLogo(svg)).rejects.toMatchObject({code: 'not_an_image'});
});

test('refuses a truncated image', async () => {
  const bytes = (await readFixture('labels/001.jpg')).subarray(0, 20_000);

  await expect(uploadLogo(bytes)).rejects.toMatchObject({code: 'not_an_image'});
});

test('refuses a file over 900 KB', async () => {
  await expect(uploadLogo(Buffer.alloc(900_001))).rejects.toMatchObject({code: 'image_too_large'});
});

test('removes the logo', async () => {
  const {admin, call, listDocuments} = await createTestMailroom({logoUrl: 'data:image/png;base64,AAAA'});

  await call(updateLogo, {base64: null}, admin);

  expect(await listDocuments('organisations')).toMatchObject([{logoUrl: null}]);
});
