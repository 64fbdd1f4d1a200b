import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {DAY_MS} from '@postnook/domain/shared/time';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {deleteExpiredPhotos} from '../organisations/deleteExpiredPhotos';
import {recordCourierHandover} from './recordCourierHandover';

async function createMailroom() {
  const mailroom = await createTestMailroom({photoRetentionDays: 30});
  const ana = await mailroom.addRecipient({name: 'Ana Ruiz'});
  const evidenceKey = await mailroom.addPhoto();
  return {
    ...mailroom,
    ana,
    addDraft: fields => mailroom.addItem({direction: 'outbound', carrier: 'UPS', recipientId: ana.id, ...fields}),
    buildRequest: (items, method = 'signature') => ({
      proofId: randomUUID(),
      itemIds: items.map(item => item.id),
      courierName: 'UPS',
      proof: {method, evidenceKey},
    }),
  };
}

test('marks each item sent with the one proof', async () => {
  const {call, addDraft, buildRequest, listDocuments} = await createMailroom();
  const request = buildRequest([await addDraft(), await addDraft()]);

  await call(recordCourierHandover, request);

  const sentItem = {status: 'sent', pickupProofId: request.proofId};
  expect(await listDocuments('items')).toMatchObject([sentItem, sentItem]);
  expect(await listDocuments('pickupProofs')).toMatchObject([
    {collectedById: null, collectedByName: 'UPS', method: 'signature', staffName: 'Jo Marsh'},
  ]);
});

test('e-mails each sender once, also when the call is repeated', async () => {
  const {call, addDraft, addRecipient, buildRequest, inbox} = await createMailroom();
  const leo = await addRecipient({name: 'Leo Park'});
  const request = buildRequest([await addDraft(), await addDraft(), await addDraft({recipientId: leo.id})]);

  await call(recordCourierHandover, request);
  await call(recordCourierHandover, request);

  expect(inbox.emails.map(email => email.subject).sort()).toEqual([
    'Your 2 packages have been sent',
    'Your package has been sent',
  ]);
});

test('the e-mail holds the tracking numbers of more items than it shows in full', async () => {
  const {call, addDraft, buildRequest, inbox} = await createMailroom();
  const trackingNumbers = Array.from({length: 11}, (_, index) => `TBA3105680308${index + 10}`);
  const items = await Promise.all(trackingNumbers.map(trackingNumber => addDraft({trackingNumber})));

  await call(recordCourierHandover, buildRequest(items));

  expect(inbox.emails[0].text.match(/TBA\d+/g).sort()).toEqual(trackingNumbers);
});

test.each([
  ['is already sent', {status: 'sent'}, 'item_closed'],
  ['has no sender', {recipientId: null}, 'recipient_required'],
  ['is inbound', {direction: 'inbound', status: 'awaiting_pickup'}, 'status_conflict'],
])('changes nothing when one item %s', async (_case, fields, code) => {
  const {call, addDraft, buildRequest, getItem} = await createMailroom();
  const draft = await addDraft();

  await expect(call(recordCourierHandover, buildRequest([draft, await addDraft(fields)]))).rejects.toMatchObject({
    code,
  });

  expect(await getItem(draft.id)).toMatchObject({status: 'draft'});
});

test.each([
  ['deletes the photo', 'photo', 0],
  ['keeps the signature', 'signature', 2],
])('photo retention %s of a handover', async (_case, method, expectedMediaCount) => {
  const {call, addDraft, buildRequest, clock, dependencies, organisation, listDocuments} = await createMailroom();
  await call(recordCourierHandover, buildRequest([await addDraft(), await addDraft()], method));
  clock.advance(31 * DAY_MS);

  await deleteExpiredPhotos(dependencies, organisation);

  expect(await listDocuments('media')).toHaveLength(expectedMediaCount);
});
