import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {itemEventKindSchema} from '@postnook/domain/items/itemEvent';
import {ITEM_ACTIONS, getTargetStatus, isClosedStatus} from '@postnook/domain/items/status';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {readItem, writeItemChanges} from './itemWriter';

const actor = {id: 'staff-1', name: 'Jo Marsh'};

function writeChanges({dependencies, orgId}, itemId, ...changes) {
  return dependencies.database.firestore.runTransaction(async transaction => {
    const item = await readItem(dependencies, transaction, orgId, itemId);
    return writeItemChanges(dependencies, transaction, item, ...changes.map(change => ({actor, ...change})));
  });
}

async function listEvents(mailroom, itemId) {
  const events = await mailroom.listDocuments('itemEvents');
  return events
    .filter(event => event.itemId === itemId)
    .sort((first, second) => first.at - second.at || first.sequence - second.sequence);
}

async function addItemWithRequest(mailroom) {
  const requestId = randomUUID();
  await mailroom.setDocument(`actionRequests/${requestId}`, {orgId: mailroom.orgId, status: 'open'});
  return mailroom.addItem({status: 'awaiting_pickup', openRequestId: requestId});
}

test('writes one event for each change, in order', async () => {
  const mailroom = await createTestMailroom();
  mailroom.clock.setTime(5000);
  const item = await mailroom.addItem({status: 'awaiting_notification'});

  await writeChanges(mailroom, item.id, {kind: 'tell_in_person'}, {kind: 'moved', parameters: {location: 'B2'}});

  expect(await listEvents(mailroom, item.id)).toMatchObject([
    {kind: 'tell_in_person', actorName: 'Jo Marsh', at: 5000, parameters: {}},
    {kind: 'moved', actorName: 'Jo Marsh', at: 5000, parameters: {location: 'B2'}},
  ]);
});

test('replaces the search tokens of a changed field', async () => {
  const mailroom = await createTestMailroom();
  const item = await mailroom.addItem({carrier: 'UPS'});

  await writeChanges(mailroom, item.id, {kind: 'edited', fields: {carrier: 'DHL'}});

  expect((await mailroom.getItem(item.id)).searchTokens).toEqual(['c:d', 'c:dh', 'c:dhl']);
});

test('cancels the open request of an item that closes', async () => {
  const mailroom = await createTestMailroom();
  const item = await addItemWithRequest(mailroom);

  await writeChanges(mailroom, item.id, {kind: 'pick_up'});

  expect(await mailroom.listDocuments('actionRequests')).toMatchObject([{status: 'cancelled'}]);
});

test('leaves a request to the caller that resolves it', async () => {
  const mailroom = await createTestMailroom();
  const item = await addItemWithRequest(mailroom);

  await writeChanges(mailroom, item.id, {kind: 'request_completed', fields: {openRequestId: null}}, {kind: 'discard'});

  expect(await mailroom.listDocuments('actionRequests')).toMatchObject([{status: 'open'}]);
});

test('takes a removed item out of its batch’s count', async () => {
  const mailroom = await createTestMailroom();
  const batchId = randomUUID();
  await mailroom.setDocument(`batches/${batchId}`, {orgId: mailroom.orgId, itemCount: 3});
  const item = await mailroom.addItem({batchId});

  await writeChanges(mailroom, item.id, {kind: 'remove'});

  expect(await mailroom.listDocuments('batches')).toMatchObject([{itemCount: 2}]);
});

test('no sequence of actions leaves a closed status or changes a status without an event', async () => {
  const mailroom = await createTestMailroom();
  mailroom.clock.setTime(5000);
  const kindArbitrary = fc.oneof(fc.constantFrom(...ITEM_ACTIONS), fc.constantFrom(...itemEventKindSchema.options));
  const startArbitrary = fc.oneof(
    fc.record({status: fc.constantFrom('unmatched', 'awaiting_notification', 'awaiting_pickup', 'held')}),
    fc.constant({status: 'draft', direction: 'outbound'}),
  );

  await fc.assert(
    fc.asyncProperty(startArbitrary, fc.array(kindArbitrary, {minLength: 6, maxLength: 10}), async (fields, kinds) => {
      const item = await mailroom.addItem(fields);
      const statuses = [item.status];
      for (const kind of kinds) {
        mailroom.clock.advance(1);
        await writeChanges(mailroom, item.id, {kind}).catch(error =>
          expect(error.code).toBeOneOf(['item_closed', 'status_conflict']),
        );
        statuses.push((await mailroom.getItem(item.id)).status);
      }

      const listChanges = sequence => sequence.filter((status, index) => status !== sequence[index - 1]);
      const actionEvents = (await listEvents(mailroom, item.id)).filter(event => ITEM_ACTIONS.includes(event.kind));
      const replayedStatuses = [item.status, ...actionEvents.map(event => getTargetStatus(event.kind))];
      expect(listChanges(statuses)).toEqual(listChanges(replayedStatuses));
      expect(listChanges(statuses).slice(0, -1).filter(isClosedStatus)).toEqual([]);
    }),
    {seed: 4, numRuns: 20},
  );
});
