import {expect, test} from 'vitest';
import {buildItem} from './item';
import {applyItemChange} from './itemChange';
import {SYSTEM_ACTOR} from './itemEvent';
import {clearEmailFailure, releaseFromEmail, showEmailFailure} from './itemTransitions';

function createItem(fields) {
  return buildItem({id: 'item', orgId: 'org', direction: 'inbound', createdBy: 'staff', receivedAt: 0, ...fields});
}

test.each([
  ['reminder', 'new_code', 'second'],
  ['request_resolved', 'new_code', 'first'],
  ['arrival', 'request_resolved', 'first'],
])('after a failed %s and a failed %s, the item shows the %s', (firstKind, secondKind, expectedEmailId) => {
  const item = createItem({emailFailure: {emailId: 'first', kind: firstKind}});

  expect(showEmailFailure(item, {emailId: 'second', kind: secondKind}).emailFailure.emailId).toBe(expectedEmailId);
});

test("clearing one e-mail's failure leaves another's", () => {
  const item = createItem({emailFailure: {emailId: 'first', kind: 'arrival'}});

  expect(clearEmailFailure(item, 'second').emailFailure).toEqual({emailId: 'first', kind: 'arrival'});
});

test("ending one e-mail's reservation leaves another's", () => {
  expect(releaseFromEmail(createItem({pendingEmailId: 'first'}), 'second').pendingEmailId).toBe('first');
});

test('closing an item keeps the failed answer to its request', () => {
  const item = createItem({status: 'held', emailFailure: {emailId: 'first', kind: 'request_resolved'}});

  const closedItem = applyItemChange(item, {kind: 'pick_up', actor: SYSTEM_ACTOR}, 1);

  expect(closedItem.emailFailure).toEqual({emailId: 'first', kind: 'request_resolved'});
});
