import {addDelivery, runRetryJob} from '@postnook/dev/testing/emails';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {buildActionRequest} from '@postnook/domain/requests/actionRequest';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {changeItems} from './changeItems';

function buildRequest(items, change) {
  return {changeId: randomUUID(), itemIds: items.map(item => item.id), change};
}

test.each([
  ['awaiting_notification', {action: 'tell_in_person'}, {status: 'awaiting_pickup'}],
  ['awaiting_pickup', {action: 'hold', holdUntil: null}, {status: 'held', holdUntil: null}],
  ['held', {action: 'release'}, {status: 'awaiting_pickup'}],
  ['held', {action: 'forward', forwardAddress: ' 9 Elm St '}, {status: 'forwarded', forwardAddress: '9 Elm St'}],
  ['unmatched', {action: 'discard'}, {status: 'discarded', closedByName: 'Jo Marsh'}],
  ['awaiting_pickup', {action: 'return_to_sender'}, {status: 'returned'}],
  ['unmatched', {action: 'remove'}, {status: 'voided'}],
  ['held', {action: 'move', location: 'B2'}, {status: 'held', location: 'B2'}],
  ['held', {action: 'move', location: ''}, {status: 'held', location: null}],
])('in status %s applies %j', async (status, change, expectedFields) => {
  const {call, addItem, getItem} = await createTestMailroom();
  const item = await addItem({status, location: 'A1'});

  await call(changeItems, buildRequest([item], change));

  expect(await getItem(item.id)).toMatchObject(expectedFields);
});

test('records a hold’s end date in the organisation’s time zone', async () => {
  const {call, addItem, clock, listDocuments} = await createTestMailroom({timeZone: 'America/New_York'});
  clock.setTime(Date.parse('2027-01-10T12:00:00Z'));
  const item = await addItem({status: 'awaiting_pickup'});

  await call(changeItems, buildRequest([item], {action: 'hold', holdUntil: Date.parse('2027-01-19T04:59:59Z')}));

  expect(await listDocuments('itemEvents')).toMatchObject([{kind: 'hold', parameters: {holdDate: '2027-01-18'}}]);
});

test.each([
  ['a hold that has already ended', {action: 'hold', holdUntil: 1000}],
  ['a hold of over a year', {action: 'hold', holdUntil: Number.MAX_SAFE_INTEGER}],
  ['forwarding without an address', {action: 'forward', forwardAddress: ' '}],
  ['a pickup, which needs proof', {action: 'pick_up'}],
])('refuses %s', async (_description, change) => {
  const {call, addItem} = await createTestMailroom();
  const item = await addItem({status: 'awaiting_pickup'});

  await expect(call(changeItems, buildRequest([item], change))).rejects.toMatchObject({code: 'invalid_request'});
});

test('changes 100 items in one call', async () => {
  const {call, addItem, listDocuments} = await createTestMailroom();
  const items = await Promise.all(Array.from({length: 100}, () => addItem()));

  await call(changeItems, buildRequest(items, {action: 'move', location: 'C3'}));

  expect((await listDocuments('items')).filter(item => item.location === 'C3')).toHaveLength(100);
});

test('changes no item when one of them is closed', async () => {
  const {call, addItem, getItem} = await createTestMailroom();
  const items = [await addItem({status: 'held'}), await addItem({status: 'picked_up'})];

  await expect(call(changeItems, buildRequest(items, {action: 'return_to_sender'}))).rejects.toMatchObject({
    code: 'item_closed',
  });
  expect(await getItem(items[0].id)).toMatchObject({status: 'held'});
});

test('a repeated request does not undo a later change', async () => {
  const {call, addItem, getItem} = await createTestMailroom();
  const item = await addItem({status: 'awaiting_pickup'});
  const holdRequest = buildRequest([item], {action: 'hold', holdUntil: null});
  await call(changeItems, holdRequest);
  await call(changeItems, buildRequest([item], {action: 'release'}));

  await call(changeItems, holdRequest);

  expect(await getItem(item.id)).toMatchObject({status: 'awaiting_pickup'});
});

test('when two people close an item at once, the second is told who did', async () => {
  const {call, addItem, getItem, staff, admin} = await createTestMailroom();
  const item = await addItem({status: 'awaiting_pickup'});

  const results = await Promise.allSettled(
    [staff, admin].map(caller => call(changeItems, buildRequest([item], {action: 'discard'}), caller)),
  );

  const {closedByName} = await getItem(item.id);
  expect(results.filter(result => result.status === 'rejected')).toMatchObject([
    {reason: {code: 'item_closed', parameters: {name: closedByName}}},
  ]);
});

test('refuses another organisation’s item', async () => {
  const [{call}, otherMailroom] = await Promise.all([createTestMailroom(), createTestMailroom()]);
  const item = await otherMailroom.addItem();

  await expect(call(changeItems, buildRequest([item], {action: 'discard'}))).rejects.toMatchObject({code: 'not_found'});
});

test('marking sent e-mails the sender the tracking number once', async () => {
  const mailroom = await createTestMailroom();
  const {call, addItem, addRecipient, inbox} = mailroom;
  const sender = await addRecipient();
  const item = await addItem({direction: 'outbound', recipientId: sender.id, trackingNumber: '1Z999AA10123456784'});
  const request = buildRequest([item], {action: 'mark_sent'});

  await call(changeItems, request);
  await call(changeItems, request);
  await runRetryJob(mailroom);

  expect(inbox.getEmailsTo(sender.email)).toMatchObject([{text: expect.stringContaining('1Z999AA10123456784')}]);
});

test('marking sent responds while the mail server gives no reply', async () => {
  const {callWithoutDelivery, inbox, addItem, addRecipient, listDocuments} = await createTestMailroom();
  inbox.setReplyPolicy(() => new Promise(() => {}));
  const item = await addItem({direction: 'outbound', recipientId: (await addRecipient()).id});

  await callWithoutDelivery(changeItems, buildRequest([item], {action: 'mark_sent'}));

  expect(await listDocuments('outbox')).toMatchObject([{status: 'pending', failure: null}]);
});

test('refuses to mark an item sent without a sender', async () => {
  const {call, addItem} = await createTestMailroom();
  const item = await addItem({direction: 'outbound'});

  await expect(call(changeItems, buildRequest([item], {action: 'mark_sent'}))).rejects.toMatchObject({
    code: 'recipient_required',
  });
});

async function changeRequestedItem(requestFields, change) {
  const mailroom = await createTestMailroom();
  const id = randomUUID();
  const {recipient, item} = await addDelivery(mailroom, {status: 'awaiting_pickup', openRequestId: id});
  const ids = {id, orgId: mailroom.orgId, itemId: item.id, recipientId: recipient.id};
  await mailroom.setDocument(`actionRequests/${id}`, buildActionRequest({...ids, createdAt: 0, ...requestFields}));
  await mailroom.call(changeItems, {changeId: randomUUID(), itemIds: [item.id], change});
  await runRetryJob(mailroom);
  const [request] = await mailroom.listDocuments('actionRequests');
  return {request, item: await mailroom.getItem(item.id), emails: mailroom.inbox.emails};
}

test.each([
  [{action: 'hold', holdUntil: null}, 'Your package is on hold'],
  [{action: 'forward', forwardAddress: '1 Elm St'}, 'Your package has been forwarded'],
  [{action: 'discard'}, 'Your package has been discarded'],
])('%j answers the open request that asks for it', async (change, expectedSubject) => {
  const {request, item, emails} = await changeRequestedItem({type: change.action}, change);

  expect([request.status, item.openRequestId]).toEqual(['completed', null]);
  expect(emails).toMatchObject([{subject: expectedSubject}]);
});

test('the answer to a Forward request names the address that staff entered', async () => {
  const request = {type: 'forward', forwardAddress: '1 Elm St'};

  const {emails} = await changeRequestedItem(request, {action: 'forward', forwardAddress: '2 Oak Rd'});

  expect(emails[0].text).toContain('2 Oak Rd');
});

test('a hold leaves an open request of another type open', async () => {
  const {request} = await changeRequestedItem({type: 'forward'}, {action: 'hold', holdUntil: null});

  expect(request.status).toBe('open');
});
