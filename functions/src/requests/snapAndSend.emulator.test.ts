import {PDFDocument} from '@cantoo/pdf-lib';
import {runRetryJob} from '@postnook/dev/testing/emails';
import {createOpenRequest} from '@postnook/dev/testing/openRequest';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {MAX_SCAN_PAGE_BYTES, MAX_SCAN_PAGE_COUNT} from '@postnook/domain/requests/scanLimits';
import {randomBytes, randomUUID} from 'node:crypto';
import {createTransport} from 'nodemailer';
import sharp from 'sharp';
import {expect, test, vi} from 'vitest';
import {putScanPage} from './putScanPage';

function createBlankImage(width, height) {
  return sharp({create: {width, height, channels: 3, background: 'white'}});
}

/** Random pixels are the worst case for JPEG. */
function createNoiseImage(edge) {
  return sharp(randomBytes(edge * edge * 3), {raw: {width: edge, height: edge, channels: 3}});
}

async function createScanRequest() {
  const mailroom = await createOpenRequest('snap_send');
  const {call, resolve, dependencies, orgId} = mailroom;
  return {
    ...mailroom,
    async uploadPage(image = createBlankImage(60, 80).jpeg()) {
      const key = randomUUID();
      await call(putScanPage, {key, base64: (await image.toBuffer()).toString('base64')});
      return key;
    },
    /** Stores `bytes` as they are, as `putMedia` does. */
    async storeMedia(bytes, mime = 'image/jpeg') {
      const key = randomUUID();
      await dependencies.mediaStore.putMedia(orgId, key, {bytes, mime}, {bytes: Buffer.alloc(1), mime});
      return key;
    },
    sendPages: resultPhotoKeys => resolve({action: 'complete', resultPhotoKeys}),
  };
}

async function readPageSizes({attachments}) {
  const pdf = await PDFDocument.load(attachments.find(({contentType}) => contentType === 'application/pdf').content);
  return pdf.getPages().map(page => [page.getWidth(), page.getHeight()].map(Math.round));
}

test('mails one PDF with the pages in the given order', async () => {
  const {uploadPage, sendPages, inbox, recipient} = await createScanRequest();
  const portraitKey = await uploadPage(createBlankImage(60, 80).jpeg());
  const landscapeKey = await uploadPage(createBlankImage(80, 40).png());

  await sendPages([landscapeKey, portraitKey]);

  expect(inbox.emails).toMatchObject([{address: recipient.email, text: expect.stringContaining('PDF has 2 pages')}]);
  expect(await readPageSizes(inbox.emails[0])).toEqual([
    [842, 421],
    [631, 842],
  ]);
});

test('turns a page upright by its EXIF orientation', async () => {
  const {uploadPage, sendPages, inbox} = await createScanRequest();

  await sendPages([await uploadPage(createBlankImage(80, 60).withMetadata({orientation: 6}).jpeg())]);

  expect(await readPageSizes(inbox.emails[0])).toEqual([[631, 842]]);
});

test('stores a page of random pixels within the page size limit', async () => {
  const {uploadPage, dependencies, orgId} = await createScanRequest();

  const key = await uploadPage(createNoiseImage(1600).jpeg({quality: 35}));

  expect((await dependencies.mediaStore.getMedia(orgId, key)).bytes.length).toBeLessThanOrEqual(330_000);
});

test('the most pages of the largest size make a message of under 10 MB as it is transmitted', async () => {
  const {storeMedia, sendPages, dependencies} = await createScanRequest();
  const jpeg = await createNoiseImage(800).jpeg({quality: 65}).toBuffer();
  const largestPage = Buffer.concat([jpeg, randomBytes(MAX_SCAN_PAGE_BYTES - jpeg.length)]);
  const keys = await Promise.all(Array.from({length: MAX_SCAN_PAGE_COUNT}, () => storeMedia(largestPage)));
  const sendMail = vi.spyOn(dependencies.mailer, 'sendMail').mockResolvedValue();

  await sendPages(keys);

  const transport = createTransport({streamTransport: true, buffer: true, newline: 'windows'});
  const {message} = await transport.sendMail(sendMail.mock.calls[0][0]);
  expect(message.length).toBeGreaterThan(9_000_000);
  expect(message.length).toBeLessThan(10_000_000);
});

test('a repeated call sends no second e-mail', async () => {
  const {uploadPage, sendPages, inbox} = await createScanRequest();
  const keys = [await uploadPage()];
  await sendPages(keys);

  await sendPages(keys);

  expect(inbox.emails).toHaveLength(1);
});

test('the retry after a mail outage carries the PDF', async () => {
  const mailroom = await createScanRequest();
  const {uploadPage, sendPages, inbox} = mailroom;
  inbox.setReplyPolicy(() => 451);
  await sendPages([await uploadPage()]);
  inbox.setReplyPolicy(() => 250);

  await runRetryJob(mailroom);

  expect(await readPageSizes(inbox.emails[0])).toHaveLength(1);
});

test('a retry after retention has deleted a page says so, and attaches no partial PDF', async () => {
  const mailroom = await createScanRequest();
  const {uploadPage, sendPages, inbox, dependencies, orgId} = mailroom;
  const keys = [await uploadPage(), await uploadPage()];
  inbox.setReplyPolicy(() => 451);
  await sendPages(keys);
  await dependencies.mediaStore.deleteMedia(orgId, keys[1]);
  inbox.setReplyPolicy(() => 250);

  await runRetryJob(mailroom);

  expect(inbox.emails).toMatchObject([{subject: 'Your scan is no longer available', attachments: []}]);
});

test.each([
  ['no list of pages', undefined, 'photo_required'],
  ['no pages', [], 'invalid_request'],
  ['21 pages', Array.from({length: 21}, () => randomUUID()), 'invalid_request'],
  ['a page that was not uploaded', [randomUUID()], 'not_found'],
])('refuses %s', async (_description, keys, code) => {
  const {sendPages} = await createScanRequest();

  await expect(sendPages(keys)).rejects.toMatchObject({code});
});

test.each([
  ['over the size limit', 330_001, 'image/jpeg'],
  ['that is not a JPEG', 100, 'image/png'],
])('refuses a stored image %s', async (_description, byteCount, mime) => {
  const {storeMedia, sendPages} = await createScanRequest();
  const key = await storeMedia(Buffer.alloc(byteCount), mime);

  await expect(sendPages([key])).rejects.toMatchObject({code: 'invalid_request'});
});

test('refuses the photo of another organisation', async () => {
  const {sendPages} = await createScanRequest();
  const key = await (await createTestMailroom()).addPhoto();

  await expect(sendPages([key])).rejects.toMatchObject({code: 'not_found'});
});

test('refuses to store a page that is not an image', async () => {
  const {call} = await createTestMailroom();

  await expect(call(putScanPage, {key: randomUUID(), base64: btoa('text')})).rejects.toMatchObject({
    code: 'not_an_image',
  });
});
