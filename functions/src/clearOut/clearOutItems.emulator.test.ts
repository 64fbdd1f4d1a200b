import {runRetryJob} from '@postnook/dev/testing/emails';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {DAY_MS} from '@postnook/domain/shared/time';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {getHomeCounts} from '../analytics/getHomeCounts';
import {resolveEmailFailure} from '../notifications/resolveEmailFailure';
import {sendPickupCode} from '../pickups/sendPickupCode';
import {clearOutItems} from './clearOutItems';
import {expireFinalNotices} from './expireFinalNotices';

const NOW = Date.parse('2027-05-10T16:00:00Z');
const NOTICE = {action: 'send_notice', finalDate: '2027-05-14'};
/** The last moment of the final date in New York. */
const COLLECT_BY = Date.parse('2027-05-15T03:59:59.999Z');
const RETURN = {action: 'return_to_sender', includesUnreachable: false};
const EXPIRED = {finalNotice: {collectBy: NOW - 1, isExpired: true}};

const buildRequest = (items, step) => ({clearOutId: randomUUID(), chunkIndex: 0, items, step});

async function createMailroom() {
  const mailroom = await createTestMailroom();
  mailroom.clock.setTime(NOW);
  const ana = await mailroom.addRecipient({name: 'Ana Ruiz'});
  return {
    ...mailroom,
    ana,
    addWaitingItem: fields => mailroom.addItem({status: 'awaiting_pickup', recipientId: ana.id, ...fields}),
    clearOut: (items, step, caller) => mailroom.call(clearOutItems, buildRequest(items, step), caller),
  };
}

test('a notice sends each person one e-mail', async () => {
  const {clearOut, addWaitingItem, addRecipient, inbox} = await createMailroom();
  const leo = await addRecipient({name: 'Leo Park'});
  const items = [await addWaitingItem(), await addWaitingItem(), await addWaitingItem({recipientId: leo.id})];

  expect(await clearOut(items, NOTICE)).toEqual({exclusions: [], noticeCount: 2});

  expect(inbox.emails.map(email => email.subject).sort()).toEqual([
    'Final notice: collect 1 package by Fri 14 May 2027',
    'Final notice: collect 2 packages by Fri 14 May 2027',
  ]);
});

test('a notice holds a code and the recipient’s links', async () => {
  const {clearOut, addWaitingItem, inbox} = await createMailroom();

  await clearOut([await addWaitingItem()], NOTICE);

  expect(inbox.emails[0].text).toMatch(/I’m on my way.*\d{3} \d{3}.*Forward.*Name a pickup person/s);
});

test('a delivered notice sets the final date, and leaves the automatic reminder due', async () => {
  const {clearOut, addWaitingItem, getItem} = await createMailroom();
  const item = await addWaitingItem();

  await clearOut([item], NOTICE);

  expect(await getItem(item.id)).toMatchObject({
    finalNotice: {collectBy: COLLECT_BY, isExpired: false},
    pendingEmailId: null,
    remindedAt: null,
  });
});

test('a later e-mail repeats the final date', async () => {
  const {call, addWaitingItem, ana, inbox} = await createMailroom();
  await addWaitingItem({finalNotice: {collectBy: COLLECT_BY, isExpired: false}});

  await call(sendPickupCode, {emailId: randomUUID(), recipientId: ana.id});

  expect(inbox.emails[0].text).toContain('Collect by 14 May');
});

test('refuses a final date in the past', async () => {
  const {clearOut, addWaitingItem} = await createMailroom();

  const result = clearOut([await addWaitingItem()], {...NOTICE, finalDate: '2027-05-09'});

  await expect(result).rejects.toMatchObject({code: 'invalid_request'});
});

test('a repeated chunk gets its first result, and sends nothing', async () => {
  const {call, addWaitingItem, inbox} = await createMailroom();
  const held = await addWaitingItem({status: 'held'});
  const request = buildRequest([await addWaitingItem(), held], NOTICE);
  await call(clearOutItems, request);

  const result = await call(clearOutItems, request);

  expect(result).toEqual({exclusions: [{itemId: held.id, reason: 'held'}], noticeCount: 1});
  expect(inbox.emails).toHaveLength(1);
});

test('a second user’s notice leaves out an item whose e-mail is still being sent', async () => {
  const {callWithoutDelivery, addWaitingItem, admin, inbox} = await createMailroom();
  inbox.setReplyPolicy(() => new Promise(() => {}));
  const item = await addWaitingItem();
  await callWithoutDelivery(clearOutItems, buildRequest([item], NOTICE));

  const result = await callWithoutDelivery(clearOutItems, buildRequest([item], NOTICE), admin);

  expect(result).toEqual({exclusions: [{itemId: item.id, reason: 'email_pending'}], noticeCount: 0});
});

test('a refused notice needs attention, and its item is not returned after the date', async () => {
  const {call, clearOut, addWaitingItem, inbox, clock} = await createMailroom();
  inbox.setReplyPolicy(() => 550);
  const item = await addWaitingItem();
  await clearOut([item], NOTICE);
  clock.setTime(COLLECT_BY + 1);

  expect((await clearOut([item], RETURN)).exclusions).toEqual([{itemId: item.id, reason: 'notice_failed'}]);
  expect(await call(getHomeCounts, {})).toMatchObject({emailFailed: 1, pastFinalDate: 0});
});

test('a delayed notice sets the final date once its retry is delivered', async () => {
  const mailroom = await createMailroom();
  const {clearOut, addWaitingItem, getItem, inbox} = mailroom;
  inbox.setReplyPolicy(() => 451);
  const item = await addWaitingItem();
  await clearOut([item], NOTICE);
  expect(await getItem(item.id)).toMatchObject({finalNotice: null, emailFailure: {willRetry: true}});

  inbox.setReplyPolicy(() => 250);
  await runRetryJob(mailroom);

  expect(await getItem(item.id)).toMatchObject({finalNotice: {collectBy: COLLECT_BY}, emailFailure: null});
});

test('a notice that is resent after its date is cancelled', async () => {
  const {call, clearOut, addWaitingItem, getItem, inbox, clock} = await createMailroom();
  inbox.setReplyPolicy(() => 550);
  const item = await addWaitingItem();
  await clearOut([item], NOTICE);
  inbox.setReplyPolicy(() => 250);
  clock.setTime(COLLECT_BY + 1);

  const {emailId} = (await getItem(item.id)).emailFailure;
  await call(resolveEmailFailure, {emailId, itemId: item.id, action: 'resend'});

  expect(await getItem(item.id)).toMatchObject({finalNotice: null, pendingEmailId: null});
  expect(inbox.emails).toEqual([]);
});

test('a return closes the confirmed items, and tells their recipient once', async () => {
  const {clearOut, addWaitingItem, getItem, inbox} = await createMailroom();
  const items = [await addWaitingItem(EXPIRED), await addWaitingItem(EXPIRED)];
  const unconfirmedItem = await addWaitingItem(EXPIRED);

  await clearOut(items, RETURN);

  expect(inbox.emails).toMatchObject([{subject: '2 of your packages have been returned to the sender'}]);
  expect(await getItem(unconfirmedItem.id)).toMatchObject({status: 'awaiting_pickup'});
});

test.each([
  ['collected', {status: 'picked_up'}],
  ['moved', {location: 'B2'}],
])('a return leaves out an item that was %s after the confirmation', async (reason, fields) => {
  const {clearOut, addWaitingItem, setDocument, inbox} = await createMailroom();
  const item = await addWaitingItem(EXPIRED);
  await setDocument(`items/${item.id}`, fields);

  expect((await clearOut([item], RETURN)).exclusions).toEqual([{itemId: item.id, reason}]);
  expect(inbox.emails).toEqual([]);
});

test('a forward uses the recipient’s forwarding address', async () => {
  const {clearOut, addWaitingItem, addRecipient, getItem} = await createMailroom();
  const otto = await addRecipient({name: 'Otto Lind', archived: true, forwardAddress: '12 Elm St'});
  const item = await addWaitingItem({...EXPIRED, recipientId: otto.id});

  await clearOut([item], {...RETURN, action: 'forward'});

  expect(await getItem(item.id)).toMatchObject({status: 'forwarded', forwardAddress: '12 Elm St'});
});

test('Home counts an item once the job has seen its final date pass', async () => {
  const {call, addWaitingItem, dependencies, organisation} = await createMailroom();
  await addWaitingItem({finalNotice: {collectBy: NOW - 1, isExpired: false}});
  await addWaitingItem({finalNotice: {collectBy: NOW + DAY_MS, isExpired: false}});

  await expireFinalNotices(dependencies, organisation);

  expect(await call(getHomeCounts, {})).toMatchObject({pastFinalDate: 1});
});
