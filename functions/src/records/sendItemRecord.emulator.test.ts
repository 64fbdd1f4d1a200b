import {addDelivery, getEventKinds, runRetryJob} from '@postnook/dev/testing/emails';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {DAY_MS} from '@postnook/domain/shared/time';
import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {updateItem} from '../intake/updateItem';
import {changeItems} from '../itemActions/changeItems';
import {putMedia} from '../media/putMedia';
import {deleteExpiredPhotos} from '../organisations/deleteExpiredPhotos';
import {recordPickup} from '../pickups/recordPickup';
import {getOrganisation} from '../shared/database';
import {sendItemRecord} from './sendItemRecord';

const FRAMING = {rotationDegrees: 0, aspectRatio: 1, focus: {left: 0, top: 0, width: 1, height: 1}};

async function createDelivery(itemFields = {}, recipientFields = {}) {
  const mailroom = await createTestMailroom({photoRetentionDays: 30});
  const {call, inbox, addPhoto} = mailroom;
  const photo = {photoKey: await addPhoto(), photoFraming: FRAMING};
  const fields = {status: 'awaiting_pickup', ...photo, ...itemFields};
  const {recipient, item} = await addDelivery(mailroom, fields, recipientFields);
  const ids = {itemId: item.id, recipientId: recipient.id};

  return {
    ...mailroom,
    ...ids,
    recipient,
    sendRecord: (request = {}) => call(sendItemRecord, {emailId: randomUUID(), ...ids, ...request}),
    getRecords: () => inbox.emails.filter(({subject}) => subject === 'The record of your package'),
    pickUp: proof =>
      call(recordPickup, {
        proofId: randomUUID(),
        recipientId: recipient.id,
        collectorId: recipient.id,
        itemIds: [item.id],
        proof,
      }),
  };
}

test('mails a collected item’s history, proof and photos, and adds that to its history', async () => {
  const mailroom = await createDelivery({trackingNumber: '1ZV184550398513969'});
  const {pickUp, addPhoto, sendRecord, getRecords, recipient, itemId} = mailroom;
  await pickUp({method: 'photo', evidenceKey: await addPhoto('002.jpg')});

  expect(await sendRecord()).toEqual({delivery: 'sent'});

  const [{address, text, attachments}] = getRecords();
  expect(address).toBe(recipient.email);
  expect(text).toMatch(/1ZV184550398513969.*Collected by\s+Ana Ruiz.*Jo Marsh.*Arrived.*Handed over/s);
  expect(attachments.map(({filename}) => filename)).toEqual(['proof.jpeg', 'label.jpeg']);
  expect(await getEventKinds(mailroom, itemId)).toContain('record_sent');
});

test('shows a transparent signature on white', async () => {
  const {call, pickUp, sendRecord, getRecords} = await createDelivery();
  const png = await sharp({create: {width: 8, height: 8, channels: 4, background: '#0000'}})
    .png()
    .toBuffer();
  const evidenceKey = randomUUID();
  await call(putMedia, {key: evidenceKey, base64: png.toString('base64'), mime: 'image/png'});
  await pickUp({method: 'signature', evidenceKey});

  await sendRecord();

  const {channels} = await sharp(getRecords()[0].attachments[0].content).stats();
  expect(channels.map(({min}) => min)).toEqual([255, 255, 255]);
});

test('leaves out the notes, the shelf, and the earlier recipient with what was done for them', async () => {
  const itemFields = {notes: 'Rude at the desk', location: 'Cage 9', recipientNameRaw: 'Ana Ruiz'};
  const {call, addRecipient, sendRecord, getRecords, itemId} = await createDelivery(itemFields);
  await call(changeItems, {changeId: randomUUID(), itemIds: [itemId], change: {action: 'hold', holdUntil: null}});
  const {id: recipientId} = await addRecipient({name: 'Leo Park'});
  await call(updateItem, {itemId, recipientId});

  await sendRecord({recipientId});

  const [{text, html}] = getRecords();
  expect(text).toContain('Hi Leo');
  expect(html).not.toMatch(/Rude at|Cage 9|Ruiz|on hold/);
});

test('says which photos retention has deleted', async () => {
  const {pickUp, addPhoto, sendRecord, getRecords, clock, dependencies, orgId} = await createDelivery({
    isDamaged: true,
  });
  await pickUp({method: 'photo', evidenceKey: await addPhoto()});
  clock.advance(31 * DAY_MS);
  await deleteExpiredPhotos(dependencies, await getOrganisation(dependencies.database, orgId));

  await sendRecord();

  const [{text, attachments}] = getRecords();
  expect(text).toContain('we deleted the photo of the label, any photos of the damage and the photo of the pickup.');
  expect(attachments).toEqual([]);
});

test('does not call a photo deleted that was never taken', async () => {
  const {sendRecord, getRecords} = await createDelivery({photoKey: null, photoFraming: null});

  await sendRecord();

  expect(getRecords()[0].text).not.toMatch(/photo/i);
});

test.each([
  ['awaiting_pickup', 'we have since logged it again'],
  ['voided', 'It was collected.'],
])('a collected item whose copy is %s says "%s"', async (status, expectedText) => {
  const {addItem, sendRecord, getRecords, itemId} = await createDelivery({status: 'picked_up'});
  await addItem({status, previousItemId: itemId});

  await sendRecord();

  expect(getRecords()[0].text).toContain(expectedText);
});

test('says that a shelf check did not find the item', async () => {
  const {sendRecord, getRecords} = await createDelivery({isMissing: true});

  await sendRecord();

  expect(getRecords()[0].text).toContain('we could not find it');
});

test('a repeated call sends nothing more', async () => {
  const {sendRecord, getRecords} = await createDelivery();
  const emailId = randomUUID();
  await sendRecord({emailId});

  expect(await sendRecord({emailId})).toEqual({delivery: 'sent'});
  expect(getRecords()).toHaveLength(1);
});

test('two requests during a mail outage end in one e-mail', async () => {
  const mailroom = await createDelivery();
  const {sendRecord, getRecords, inbox} = mailroom;
  inbox.setReplyPolicy(() => 451);
  const responses = [await sendRecord(), await sendRecord()];
  inbox.setReplyPolicy(() => 250);

  await runRetryJob(mailroom);

  expect(responses).toEqual([{delivery: 'delayed'}, {delivery: 'delayed'}]);
  expect(getRecords()).toHaveLength(1);
});

test('a refusal shows on the closed item', async () => {
  const {sendRecord, inbox, getItem, itemId} = await createDelivery({status: 'discarded'});
  inbox.setReplyPolicy(() => 550);

  expect(await sendRecord()).toEqual({delivery: 'failed'});
  expect((await getItem(itemId)).emailFailure).toMatchObject({kind: 'item_record', reason: 'rejected'});
});

test('a delayed record goes to nobody once the recipient has changed', async () => {
  const mailroom = await createDelivery();
  const {call, addRecipient, sendRecord, getRecords, inbox, itemId} = mailroom;
  inbox.setReplyPolicy(() => 451);
  await sendRecord();
  inbox.setReplyPolicy(() => 250);
  await call(updateItem, {itemId, recipientId: (await addRecipient({name: 'Leo Park'})).id});

  await runRetryJob(mailroom);

  expect(getRecords()).toEqual([]);
});

test('refuses when the item is not that of the confirmed recipient', async () => {
  const {addRecipient, sendRecord} = await createDelivery();
  const {id: recipientId} = await addRecipient();

  await expect(sendRecord({recipientId})).rejects.toMatchObject({code: 'status_conflict'});
});

test('refuses for a recipient without an address', async () => {
  const {sendRecord} = await createDelivery({}, {email: null});

  await expect(sendRecord()).rejects.toMatchObject({code: 'no_email'});
});
