import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildItem} from './item';
import {applyItemChange} from './itemChange';
import {itemEventKindSchema} from './itemEvent';
import {CLOSED_STATUSES, isClosedStatus} from './status';

const actor = {id: 'staff-1', name: 'Jo Marsh'};
const emailFailure = {kind: 'arrival', reason: 'rejected', serverReply: null, willRetry: false, at: 1500};

function createItem(fields) {
  return buildItem({
    id: 'item-1',
    orgId: 'org-1',
    direction: 'inbound',
    createdBy: 'staff-1',
    receivedAt: 1000,
    ...fields,
  });
}

test('closing records when and by whom', () => {
  const item = applyItemChange(createItem({status: 'held'}), {kind: 'discard', actor}, 5000);

  expect(item).toMatchObject({status: 'discarded', closedAt: 5000, closedByName: 'Jo Marsh'});
});

test('closing ends the hold, the request and the e-mail failure', () => {
  const heldItem = createItem({status: 'held', holdUntil: 9000, openRequestId: 'request-1', emailFailure});

  const item = applyItemChange(heldItem, {kind: 'return_to_sender', actor}, 5000);

  expect(item).toMatchObject({holdUntil: null, openRequestId: null, emailFailure: null});
});

test('a pickup records the time since arrival', () => {
  const item = applyItemChange(createItem({status: 'awaiting_pickup'}), {kind: 'pick_up', actor}, 5000);

  expect(item.pickupDurationMs).toBe(4000);
});

test('telling in person counts as the notification', () => {
  const failedItem = createItem({status: 'awaiting_notification', emailFailure});

  const item = applyItemChange(failedItem, {kind: 'tell_in_person', actor}, 5000);

  expect(item).toMatchObject({status: 'awaiting_pickup', notifiedAt: 5000, emailFailure: null});
});

test('changing the recipient invalidates the links and the request of the previous one', () => {
  const heldItem = createItem({status: 'held', recipientVersion: 1, notifiedAt: 2000, openRequestId: 'request-1'});

  const item = applyItemChange(heldItem, {kind: 'change_recipient', actor, fields: {recipientId: 'leo'}}, 5000);

  expect(item).toMatchObject({recipientId: 'leo', recipientVersion: 2, notifiedAt: null, openRequestId: null});
});

test('an annotation keeps the status', () => {
  const item = applyItemChange(createItem({status: 'held'}), {kind: 'moved', actor, fields: {location: 'B2'}}, 5000);

  expect(item).toMatchObject({status: 'held', location: 'B2'});
});

test('refuses an action that the status does not allow', () => {
  expect(() => applyItemChange(createItem({status: 'unmatched'}), {kind: 'pick_up', actor}, 5000)).toThrow(
    expect.objectContaining({code: 'status_conflict'}),
  );
});

test('a refusal on a closed item names who closed it', () => {
  const closedItem = createItem({status: 'picked_up', closedByName: 'Alex Moreno'});

  expect(() => applyItemChange(closedItem, {kind: 'discard', actor}, 5000)).toThrow(
    expect.objectContaining({code: 'item_closed', parameters: {status: 'picked_up', name: 'Alex Moreno'}}),
  );
});

test('every change but a failed e-mail or a sent record is refused in every closed status', () => {
  for (const status of CLOSED_STATUSES) {
    for (const kind of itemEventKindSchema.exclude(['email_failed', 'record_sent']).options) {
      expect(() => applyItemChange(createItem({status}), {kind, actor}, 5000)).toThrow(
        expect.objectContaining({code: 'item_closed'}),
      );
    }
  }
});

test('after any sequence of changes, closedAt is set exactly when the status is closed', () => {
  const kindsArbitrary = fc.array(fc.constantFrom(...itemEventKindSchema.options), {maxLength: 40, size: 'max'});

  fc.assert(
    fc.property(fc.constantFrom('inbound', 'outbound'), kindsArbitrary, (direction, kinds) => {
      let item = createItem({direction});
      for (const kind of kinds) {
        try {
          item = applyItemChange(item, {kind, actor}, 5000);
        } catch (error) {
          expect(error.code).toBeOneOf(['item_closed', 'status_conflict']);
        }
        expect(item.closedAt).toBe(isClosedStatus(item.status) ? 5000 : null);
      }
    }),
    {seed: 4, numRuns: 200},
  );
});
