import {createOpenRequest} from '@postnook/dev/testing/openRequest';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {changeItems} from '../itemActions/changeItems';
import {resolveRequest} from './resolveRequest';

test('accepting a hold holds the item until the requested date and completes the request', async () => {
  const holdUntil = Date.parse('2099-01-01');
  const {resolve, getItem, getRequest, item} = await createOpenRequest('hold', {holdUntil});

  await resolve({action: 'accept'});

  expect(await getItem(item.id)).toMatchObject({status: 'held', holdUntil, openRequestId: null});
  expect(await getRequest()).toMatchObject({status: 'completed', resolvedByName: 'Jo Marsh'});
});

test('accepting a forward keeps the request on the item and sends no e-mail', async () => {
  const {resolve, getItem, inbox, item, requestId} = await createOpenRequest('forward', {forwardAddress: '1 Elm Road'});

  await resolve({action: 'accept'});

  expect(await getItem(item.id)).toMatchObject({status: 'awaiting_pickup', openRequestId: requestId});
  expect(inbox.emails).toEqual([]);
});

test('completing a forward closes the item with the address', async () => {
  const {resolve, getItem, getRequest, item} = await createOpenRequest('forward', {forwardAddress: '1 Elm Road'});

  await resolve({action: 'complete'});

  expect(await getItem(item.id)).toMatchObject({status: 'forwarded', forwardAddress: '1 Elm Road'});
  expect((await getRequest()).status).toBe('completed');
});

const FORWARDING = {forwardAddress: '1 Elm Road'};
const INBOUND_LABEL = {trackingNumber: '277137250437'};

test('completing a forward stores the new tracking number, and mails it in place of the inbound one', async () => {
  const {resolve, getItem, inbox, item} = await createOpenRequest('forward', FORWARDING, INBOUND_LABEL);

  await resolve({action: 'complete', forwardTrackingNumber: '1z v18 455 03 9851 3969'});

  expect(await getItem(item.id)).toMatchObject({...INBOUND_LABEL, forwardTrackingNumber: '1ZV184550398513969'});
  expect(inbox.emails[0].text).toMatch(/New tracking number \(UPS\)\s+1ZV184550398513969/);
  expect(inbox.emails[0].text).not.toContain('0437');
});

test('a forward without a new tracking number mails no number', async () => {
  const {resolve, inbox} = await createOpenRequest('forward', FORWARDING, INBOUND_LABEL);

  await resolve({action: 'complete', forwardTrackingNumber: ' '});

  expect(inbox.emails[0].text).not.toMatch(/tracking/i);
});

test.each(['forward', 'hold'])('forwarding an item with an open %s request mails the new number', async type => {
  const {call, inbox, item} = await createOpenRequest(type);
  const change = {action: 'forward', ...FORWARDING, forwardTrackingNumber: 'COURIER77'};

  await call(changeItems, {changeId: randomUUID(), itemIds: [item.id], change});

  expect(inbox.emails).toMatchObject([{text: expect.stringMatching(/New tracking number\s+COURIER77/)}]);
});

test('declining mails the reason', async () => {
  const {resolve, inbox} = await createOpenRequest('hold');

  await resolve({action: 'decline', reason: 'It is perishable'});

  expect(inbox.emails).toMatchObject([{text: expect.stringContaining('It is perishable')}]);
});

test.each([
  ['a blank reason', '  '],
  ['a reason over 300 characters', 'a'.repeat(301)],
])('refuses to decline with %s', async (_description, reason) => {
  const {resolve} = await createOpenRequest('hold');

  await expect(resolve({action: 'decline', reason})).rejects.toMatchObject({code: 'invalid_request'});
});

test('a repeated call adds no event and no e-mail', async () => {
  const {resolve, listDocuments, inbox} = await createOpenRequest('discard');
  await resolve({action: 'complete'});

  await resolve({action: 'complete'});

  expect((await listDocuments('itemEvents')).map(event => event.kind).sort()).toEqual(['discard', 'request_completed']);
  expect(inbox.emails).toHaveLength(1);
});

test('one of two conflicting parallel resolutions is refused', async () => {
  const {resolve} = await createOpenRequest('discard');

  const results = await Promise.allSettled([resolve({action: 'complete'}), resolve({action: 'decline', reason: 'No'})]);

  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['request_resolved']);
});

test('a request cannot be resolved after staff close its item', async () => {
  const {resolve, call, item} = await createOpenRequest('discard');
  await call(changeItems, {changeId: randomUUID(), itemIds: [item.id], change: {action: 'return_to_sender'}});

  await expect(resolve({action: 'complete'})).rejects.toMatchObject({code: 'request_resolved'});
});

test('refuses the request of another organisation', async () => {
  const {requestId} = await createOpenRequest('discard');
  const {call} = await createTestMailroom();

  await expect(call(resolveRequest, {requestId, resolution: {action: 'complete'}})).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('resolves the request when the e-mail is refused', async () => {
  const {resolve, getRequest, inbox} = await createOpenRequest('hold');
  inbox.setReplyPolicy(() => 550);

  await resolve({action: 'accept'});

  expect((await getRequest()).status).toBe('completed');
});
