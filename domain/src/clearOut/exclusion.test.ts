import {expect, test} from 'vitest';
import {buildItem} from '../items/item';
import {applyItemChange} from '../items/itemChange';
import {SYSTEM_ACTOR} from '../items/itemEvent';
import {buildRecipient} from '../recipients/recipient';
import {getExclusionReason} from './exclusion';

const NOW = 1000;
const NOTICE = {action: 'send_notice', finalDate: '2027-01-20'};
const DISCARD = {action: 'discard', includesUnreachable: false};
const EXPIRED = {finalNotice: {collectBy: NOW - 1, isExpired: false}};
const FAILED = {emailFailure: {kind: 'final_notice', willRetry: false}};

const buildWaitingItem = fields =>
  buildItem({
    id: 'a',
    orgId: 'o',
    direction: 'inbound',
    createdBy: 'jo',
    receivedAt: 0,
    status: 'awaiting_pickup',
    ...fields,
  });

/** `recipientFields` of `null` stands for an item without a recipient. */
function getReason(step, itemFields, recipientFields = {}) {
  const defaults = {id: 'ana', orgId: 'o', name: 'Ana Ruiz', email: 'ana@example.com', updatedAt: 0};
  const recipient = recipientFields ? buildRecipient({...defaults, ...recipientFields}) : undefined;
  return getExclusionReason(buildWaitingItem(itemFields), recipient, step, NOW);
}

test.each([
  ['collected', {status: 'picked_up'}, {}],
  ['closed', {status: 'returned'}, {}],
  ['held', {status: 'held'}, {}],
  ['away', {perishable: true}, {awayUntil: NOW}],
  ['open_request', {openRequestId: 'request'}, {}],
  ['in_transit', {transfer: {toMailroomId: 'north'}}, {}],
  ['missing', {isMissing: true}, {}],
  ['in_review', {inReview: true}, {}],
])('every step leaves an item out as %s', (reason, itemFields, recipientFields) => {
  const reasons = [NOTICE, DISCARD].map(step => getReason(step, {...EXPIRED, ...itemFields}, recipientFields));

  expect(reasons).toEqual([reason, reason]);
});

test.each([
  [null, {}, {}],
  [null, FAILED, {}],
  ['already_warned', EXPIRED, {}],
  ['email_pending', {pendingEmailId: 'email'}, {}],
  ['no_email', {}, {email: null}],
  ['unmatched', {status: 'unmatched'}, null],
  ['not_notified', {status: 'awaiting_notification'}, {}],
])('a notice has the reason %s for the item %j', (reason, itemFields, recipientFields) => {
  expect(getReason(NOTICE, itemFields, recipientFields)).toBe(reason);
});

test.each([
  [null, EXPIRED, {}],
  ['date_not_reached', {finalNotice: {collectBy: NOW, isExpired: false}}, {}],
  ['not_warned', {}, {}],
  ['email_pending', {pendingEmailId: 'email', emailFailure: {kind: 'final_notice', willRetry: true}}, {}],
  ['notice_failed', FAILED, {}],
  ['no_email', {}, {email: null}],
  ['unmatched', {status: 'unmatched'}, null],
])('a discard has the reason %s for the item %j', (reason, itemFields, recipientFields) => {
  expect(getReason(DISCARD, itemFields, recipientFields)).toBe(reason);
});

test.each([
  [null, FAILED, {}],
  [null, {}, {email: null}],
  [null, {status: 'unmatched'}, null],
  ['not_warned', {}, {}],
  ['not_notified', {status: 'awaiting_notification'}, {email: null}],
])('a discard that includes unreachable items has the reason %s for %j', (reason, itemFields, recipientFields) => {
  expect(getReason({...DISCARD, includesUnreachable: true}, itemFields, recipientFields)).toBe(reason);
});

test.each([
  [null, {archived: true, forwardAddress: '12 Elm St'}],
  ['no_forward_address', {archived: true}],
  ['no_forward_address', {forwardAddress: '12 Elm St'}],
])('a forward has the reason %s for the recipient %j', (reason, recipientFields) => {
  expect(getReason({...DISCARD, action: 'forward'}, EXPIRED, recipientFields)).toBe(reason);
});

test.each(['hold', 'change_recipient'])('the action %s ends a final notice', kind => {
  expect(applyItemChange(buildWaitingItem(EXPIRED), {kind, actor: SYSTEM_ACTOR}, NOW).finalNotice).toBeNull();
});
