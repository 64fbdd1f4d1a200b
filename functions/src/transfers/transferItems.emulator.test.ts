import {randomUUID} from 'node:crypto';
import {addDelivery, getEventKinds, runRetryJob, sendEmail} from '@postnook/dev/testing/emails';
import {TWO_MAILROOMS} from '@postnook/dev/testing/mailrooms';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {buildActionRequest} from '@postnook/domain/requests/actionRequest';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {expect, test} from 'vitest';
import {getHomeCounts} from '../analytics/getHomeCounts';
import {closeMailroom} from '../mailrooms/closeMailroom';
import {notifyAll} from '../notifications/notifyAll';
import {sendStaleReminders} from '../notifications/sendStaleReminders';
import {transferItems} from './transferItems';

const SEND = {action: 'send', mailroomId: 'north'};
const RECEIVE = {action: 'receive', mailroomId: 'north'};
const UNDO = {action: 'undo'};

/** The front desk has sent a package to North Hall. */
async function sendItem(itemFields = {}) {
  const mailroom = await createTestMailroom(TWO_MAILROOMS);
  const {item, recipient} = await addDelivery(mailroom, {status: 'awaiting_pickup', location: 'A1', ...itemFields});
  const applyStep = (step, {changeId = randomUUID(), caller} = {}) =>
    mailroom.call(transferItems, {changeId, itemIds: [item.id], step}, caller);
  await applyStep(SEND, {changeId: 'first'});
  return {
    ...mailroom,
    item,
    recipient,
    applyStep,
    getSubjects: () => mailroom.inbox.emails.map(email => email.subject),
  };
}

test('sending tells nobody, and shows in the counts of both mailrooms', async () => {
  const {call, getSubjects} = await sendItem();

  expect(getSubjects()).toEqual([]);
  expect(await call(getHomeCounts, {mailroomId: 'main'})).toMatchObject({transfers: {incoming: 0, outgoing: 1}});
  expect(await call(getHomeCounts, {mailroomId: 'north'})).toMatchObject({transfers: {incoming: 1, outgoing: 0}});
});

test.each([
  ['awaiting_pickup', 'Your package is now at North Hall'],
  ['held', 'Your package is now at North Hall'],
  ['awaiting_notification', 'You have 1 package waiting'],
])('the arrival of an item in status %s sends "%s" with the new directions', async (status, subject) => {
  const {applyStep, inbox} = await sendItem({status});

  await applyStep(RECEIVE);

  expect(inbox.emails).toMatchObject([{subject, text: expect.stringContaining('Collect at North Hall')}]);
});

test('the history names both steps', async () => {
  const {applyStep, listDocuments} = await sendItem();

  await applyStep({...RECEIVE, location: 'N1'});

  expect(await listDocuments('itemEvents')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({kind: 'transfer_sent', parameters: {mailroomName: 'North Hall', location: null}}),
      expect.objectContaining({kind: 'transfer_received', parameters: {mailroomName: 'North Hall', location: 'N1'}}),
    ]),
  );
});

test('the arrival of a missing item records it as found', async () => {
  const {applyStep, getItem, item} = await sendItem({isMissing: true});

  await applyStep(RECEIVE);

  expect(await getItem(item.id)).toMatchObject({isMissing: false});
});

test('a late repeat of the sending does not reverse its undo', async () => {
  const {applyStep, getItem, item, getSubjects} = await sendItem();
  await applyStep(UNDO);

  await applyStep(SEND, {changeId: 'first'});

  expect(await getItem(item.id)).toMatchObject({mailroomId: 'main', location: 'A1', transfer: null});
  expect(getSubjects()).toEqual([]);
});

test('an undo tells a recipient whose e-mail said that the item is in transit', async () => {
  const mailroom = await sendItem();
  await sendEmail(mailroom, {kind: 'new_code', recipientId: mailroom.recipient.id});

  await mailroom.applyStep(UNDO);

  expect(mailroom.getSubjects()).toEqual(['Your new pickup code', 'Your package is now at Front desk']);
});

test.each([
  ['awaiting_pickup', 4, []],
  ['awaiting_pickup', 6, ['Your package is now at Front desk']],
  ['awaiting_notification', 6, []],
])('the undo of an item in status %s after %i minutes sends %j', async (status, minuteCount, expectedSubjects) => {
  const {applyStep, clock, getSubjects} = await sendItem({status});
  clock.advance(minuteCount * MINUTE_MS);

  await applyStep(UNDO);

  expect(getSubjects()).toEqual(expectedSubjects);
});

test('a second staff member who marks the arrival sends no second e-mail', async () => {
  const {applyStep, admin, getSubjects} = await sendItem();
  await applyStep(RECEIVE);

  await applyStep(RECEIVE, {caller: admin});

  expect(getSubjects()).toHaveLength(1);
});

test('an undo after the arrival is rejected', async () => {
  const {applyStep} = await sendItem();
  await applyStep(RECEIVE);

  await expect(applyStep(UNDO)).rejects.toMatchObject({code: 'status_conflict'});
});

test('an open request follows the item there and back', async () => {
  const mailroom = await createTestMailroom(TWO_MAILROOMS);
  const {orgId, dependencies, call, listDocuments} = mailroom;
  const id = randomUUID();
  const {item, recipient} = await addDelivery(mailroom, {status: 'awaiting_pickup', openRequestId: id});
  const request = buildActionRequest({
    id,
    orgId,
    itemId: item.id,
    recipientId: recipient.id,
    type: 'hold',
    createdAt: 1,
  });
  await dependencies.database.actionRequests.doc(id).set(request);

  for (const [step, mailroomId] of [
    [SEND, 'north'],
    [UNDO, 'main'],
  ]) {
    await call(transferItems, {changeId: randomUUID(), itemIds: [item.id], step});
    expect(await listDocuments('actionRequests')).toMatchObject([{status: 'open', mailroomId}]);
  }
});

test('a failing mail server shows on the item until the retry succeeds', async () => {
  const mailroom = await sendItem();
  const {applyStep, inbox, getItem, item} = mailroom;
  inbox.setReplyPolicy(() => 421);
  await applyStep(RECEIVE);
  expect(await getItem(item.id)).toMatchObject({transfer: null, emailFailure: {kind: 'transfer_arrived'}});

  inbox.setReplyPolicy(() => 250);
  await runRetryJob(mailroom);

  expect(await getItem(item.id)).toMatchObject({emailFailure: null});
  expect(await getEventKinds(mailroom, item.id)).toContain('email_resent');
});

test('an item in transit is not ready to notify', async () => {
  const {call, item, getSubjects} = await sendItem({status: 'awaiting_notification'});

  await call(notifyAll, {scope: 'items', itemIds: [item.id]});

  expect(getSubjects()).toEqual([]);
  expect(await call(getHomeCounts, {mailroomId: 'north'})).toMatchObject({
    readyToNotify: 0,
    transfers: {unannounced: 1},
  });
});

test('an item in transit gets no reminder', async () => {
  const {dependencies, organisation, clock, listDocuments} = await sendItem({receivedAt: 1});
  clock.setTime(Date.parse('2027-01-11T17:00:00Z'));

  await sendStaleReminders(dependencies, organisation);

  expect(await listDocuments('outbox')).toEqual([]);
});

test.each(['main', 'north'])('the mailroom %s cannot close while the item is in transit', async mailroomId => {
  const {call, admin} = await sendItem();

  await expect(call(closeMailroom, {mailroomId}, admin)).rejects.toMatchObject({code: 'mailroom_not_empty'});
});

test('an arrival rejects a copyId whose tracking number differs', async () => {
  const {applyStep, addItem} = await sendItem({trackingNumber: 'TBA1'});
  const {id: copyId} = await addItem({trackingNumber: 'TBA2', mailroomId: 'north'});

  await expect(applyStep({...RECEIVE, copyId})).rejects.toMatchObject({code: 'status_conflict'});
});
