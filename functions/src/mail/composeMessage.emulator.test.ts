import {addDelivery, sendEmail} from '@postnook/dev/testing/emails';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {parseQrPayload} from '@postnook/domain/pickups/qrPayload';
import {buildActionRequest} from '@postnook/domain/requests/actionRequest';
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import {notifyAll} from '../notifications/notifyAll';
import {getPickupCodeReference} from '../pickups/pickupCodes';
import {verifyPageToken} from '../shared/pageLinks';

const NOW = Date.parse('2040-03-20T14:40:00Z');

async function receiveArrivalEmail(mailroom) {
  await mailroom.call(notifyAll, {scope: 'ready'});
  return mailroom.inbox.emails[0];
}

async function receiveEmail(mailroom, content) {
  await sendEmail(mailroom, content);
  return mailroom.inbox.emails[0];
}

async function getLinks({dependencies}, html) {
  const tokens = [...html.matchAll(/href="[^"]+\?token=([^"]+)"/g)].map(match => match[1]);
  return Promise.all(tokens.map(async token => (await verifyPageToken(dependencies.config, token)).link));
}

async function decodeQrCode(png) {
  const wasmBinary = await readFile(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({overrides: {wasmBinary}});
  return (await readBarcodes(png, {formats: ['QRCode']}))[0].text;
}

async function addRequest(mailroom, {recipient, item}, fields) {
  const id = randomUUID();
  const ids = {id, orgId: mailroom.orgId, itemId: item.id, recipientId: recipient.id};
  await mailroom.setDocument(`actionRequests/${id}`, buildActionRequest({...ids, createdAt: NOW, ...fields}));
  return {kind: 'request_resolved', requestId: id};
}

test("the arrival e-mail has the organisation's sender name, Reply-To, colour and text", async () => {
  const branding = {senderName: 'Front Desk', brandColor: '#FFE9A8', templateText: 'Hello {name}: {packages}.'};
  const mailroom = await createTestMailroom(branding);
  await addDelivery(mailroom);

  const email = await receiveArrivalEmail(mailroom);

  expect(email.from.value).toEqual([{name: 'Front Desk', address: 'mailroom@postnook.example'}]);
  expect(email.replyTo.text).toBe('desk@harlow.example');
  expect(email.html).toContain('background-color:#FFE9A8');
  expect(email.text).toContain('Hello Ana Ruiz: 1 package.');
});

test("the code in the text part is live, with its expiry in the organisation's time zone", async () => {
  const mailroom = await createTestMailroom({timeZone: 'Asia/Tokyo'});
  mailroom.clock.setTime(NOW);
  const {recipient} = await addDelivery(mailroom);

  const {text} = await receiveArrivalEmail(mailroom);

  const code = text.match(/^\d{3} \d{3}$/m)[0].replace(' ', '');
  expect((await getPickupCodeReference(mailroom.dependencies, recipient.id, code).get()).exists).toBe(true);
  expect(text).toContain('Valid until Wed 21 Mar, 23:40');
});

test("the QR code holds the recipient's id and the printed code", async () => {
  const mailroom = await createTestMailroom();
  const {recipient} = await addDelivery(mailroom);

  const {text, attachments} = await receiveArrivalEmail(mailroom);

  const code = text.match(/^\d{3} \d{3}$/m)[0].replace(' ', '');
  expect(parseQrPayload(await decodeQrCode(attachments[0].content))).toEqual({recipientId: recipient.id, code});
});

test('the arrival e-mail links to I’m on my way, a new code, the four requests and the pickup person', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom, {recipientVersion: 3});

  const {html} = await receiveArrivalEmail(mailroom);

  const request = {page: 'request', itemId: item.id, recipientVersion: 3};
  expect(await getLinks(mailroom, html)).toMatchObject([
    {page: 'on_my_way'},
    {page: 'new_code'},
    {...request, type: 'hold'},
    {...request, type: 'forward'},
    {...request, type: 'snap_send'},
    {...request, type: 'discard'},
    {page: 'pickup_person'},
    {page: 'away'},
  ]);
});

test('the logo, the QR code and the thumbnail are inline attachments, and the only images', async () => {
  const logo = await sharp({create: {width: 90, height: 30, channels: 3, background: 'teal'}})
    .png()
    .toBuffer();
  const mailroom = await createTestMailroom({logoUrl: `data:image/png;base64,${logo.toString('base64')}`});
  const {item} = await addDelivery(mailroom, {photoKey: await mailroom.addPhoto()});

  const {html, attachments} = await receiveArrivalEmail(mailroom);

  const expectedSources = ['cid:logo@postnook', 'cid:pickup-code@postnook', `cid:package-${item.id}@postnook`];
  expect([...html.matchAll(/src="([^"]*)"/g)].map(match => match[1])).toEqual(expectedSources);
  expect(attachments.map(({cid, related}) => related && `cid:${cid}`)).toEqual(expectedSources);
});

test('50 items with the longest texts make one e-mail under 100 KB that links to all of them', async () => {
  const longText = '"'.repeat(120);
  const mailroom = await createTestMailroom({name: longText, templateText: '"'.repeat(1000)});
  const recipient = await mailroom.addRecipient({name: longText});
  const fields = {carrier: longText, retailer: longText, photoKey: await mailroom.addPhoto(), perishable: true};
  await Promise.all(
    Array.from({length: 50}, () =>
      mailroom.addItem({...fields, status: 'awaiting_notification', recipientId: recipient.id}),
    ),
  );

  const {html, text} = await receiveArrivalEmail(mailroom);

  expect(mailroom.inbox.emails).toHaveLength(1);
  expect(Buffer.byteLength(html)).toBeLessThan(100_000);
  expect(text).toContain('See all 50 packages');
  expect((await getLinks(mailroom, html)).filter(link => link.page === 'items')).toHaveLength(1);
});

test('HTML and template syntax in names, label text and template text stay text', async () => {
  const mailroom = await createTestMailroom({name: '<u>Harlow</u>', templateText: '<u>Hi</u> {name}'});
  await addDelivery(mailroom, {carrier: '<u>UPS</u>'}, {name: '<u>Ana</u> {packages} $&'});

  const {html, text} = await receiveArrivalEmail(mailroom);

  expect(html).not.toContain('<u>');
  expect(text).toContain('<u>Hi</u> <u>Ana</u> {packages} $&');
  expect(text).toContain('<u>UPS</u>');
});

test('line breaks, quotes and addresses in names stay text in the headers', async () => {
  const name = 'Ana", <leo@example.com>\r\nBcc: leo@example.com';
  const mailroom = await createTestMailroom({senderName: name});
  await addDelivery(mailroom, {}, {name, email: 'ana@example.com'});

  const email = await receiveArrivalEmail(mailroom);

  const expectedName = 'Ana", <leo@example.com> Bcc: leo@example.com';
  expect(email.to.value).toEqual([{name: expectedName, address: 'ana@example.com'}]);
  expect(email.from.value).toEqual([{name: expectedName, address: 'mailroom@postnook.example'}]);
  expect(email.bcc).toBeUndefined();
});

test.each([
  [{type: 'hold', status: 'completed', holdUntil: NOW}, 'we will keep this package until Tue 20 Mar 2040.'],
  [{type: 'forward', status: 'completed', forwardAddress: '1 Elm St\nAlbany'}, '1 Elm St\nAlbany'],
  [{type: 'discard', status: 'completed'}, 'we have discarded this package'],
  [{type: 'forward', status: 'declined', reason: 'Too heavy to post'}, 'Too heavy to post'],
])('the answer to request %j says %j', async (fields, expectedText) => {
  const mailroom = await createTestMailroom();
  const content = await addRequest(mailroom, await addDelivery(mailroom), fields);

  const {text} = await receiveEmail(mailroom, content);

  expect(text).toContain(expectedText);
});

test("the answer to a request is not sent once the item is someone else's", async () => {
  const mailroom = await createTestMailroom();
  const delivery = await addDelivery(mailroom, {recipientId: 'someone-else'});
  const content = await addRequest(mailroom, delivery, {type: 'snap_send', status: 'completed'});

  await receiveEmail(mailroom, content);

  expect(await mailroom.listDocuments('outbox')).toMatchObject([{status: 'cancelled'}]);
});

test("a receipt names the collector and lists only the addressee's items", async () => {
  const mailroom = await createTestMailroom();
  const {recipient, item} = await addDelivery(mailroom, {status: 'picked_up', carrier: 'UPS'});
  const {item: colleagueItem} = await addDelivery(mailroom, {status: 'picked_up', carrier: 'FedEx'});
  const proofId = randomUUID();
  const proof = {orgId: mailroom.orgId, itemIds: [item.id, colleagueItem.id], collectedByName: 'Leo Park', at: NOW};
  await mailroom.addPickupProof({id: proofId, ...proof});

  const {subject, text} = await receiveEmail(mailroom, {kind: 'pickup_receipt', recipientId: recipient.id, proofId});

  expect(subject).toBe('Leo Park collected 1 package for you');
  expect(text).toContain('UPS');
  expect(text).not.toContain('FedEx');
});

test("the confirmation of a pickup person does not reveal that person's name", async () => {
  const mailroom = await createTestMailroom();
  const recipient = await mailroom.addRecipient();
  const pickupPerson = await mailroom.addRecipient({name: 'Leo Park', email: 'lp@example.com'});
  const content = {kind: 'pickup_person_confirmation', recipientId: recipient.id, pickupPersonId: pickupPerson.id};

  const {text} = await receiveEmail(mailroom, content);

  expect(text).toContain('let lp@example.com collect your packages');
  expect(text).not.toContain('Leo Park');
});

test("the notice to a pickup person holds none of the recipient's links", async () => {
  const mailroom = await createTestMailroom();
  const [recipient, pickupPerson] = await Promise.all([mailroom.addRecipient(), mailroom.addRecipient()]);
  const ids = {addresseeId: pickupPerson.id, recipientId: recipient.id, pickupPersonId: pickupPerson.id};

  const {address, html} = await receiveEmail(mailroom, {kind: 'pickup_person_changed', ...ids, isRemoved: false});

  expect(address).toBe(pickupPerson.email);
  expect(await getLinks(mailroom, html)).toEqual([]);
});

test('a deactivated staff member gets no invitation', async () => {
  const mailroom = await createTestMailroom();
  const staffUser = await mailroom.addStaffUser({active: false});

  await receiveEmail(mailroom, {kind: 'invitation', staffId: staffUser.id});

  expect(await mailroom.listDocuments('outbox')).toMatchObject([{status: 'cancelled'}]);
});
