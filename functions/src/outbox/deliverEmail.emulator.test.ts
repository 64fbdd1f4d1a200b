import {addDeliveries, addDelivery, getEventKinds, runRetryJob, sendEmail} from '@postnook/dev/testing/emails';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '@postnook/domain/shared/time';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {changeItems} from '../itemActions/changeItems';
import {notifyAll} from '../notifications/notifyAll';
import {LEASE_MS} from './deliverEmail';
import {enqueueEmailOnce} from './enqueueEmail';
import {MAX_RUN_DURATION_MS} from './retryDueEmails';
import {requeueEmail} from './undeliveredEmails';

const NOW = Date.parse('2040-03-20T12:00:00Z');

function buildInvitation({staff}) {
  return {kind: 'invitation', staffId: staff.id};
}

async function notifyWithReply(mailroom, replyCode) {
  mailroom.inbox.setReplyPolicy(() => replyCode);
  return mailroom.call(notifyAll, {scope: 'ready'});
}

/** Makes the server hold back its reply to the next message. Resolves, on arrival, to the function that replies. */
function suspendNextReply({inbox}) {
  return new Promise(resolveReplyFunction => {
    inbox.setReplyPolicy(() => {
      inbox.setReplyPolicy(() => 250);
      return new Promise(resolveReplyFunction);
    });
  });
}

test('a repeated id sends nothing more', async () => {
  const mailroom = await createTestMailroom();
  const id = await sendEmail(mailroom, buildInvitation(mailroom));

  await sendEmail(mailroom, buildInvitation(mailroom), id);

  expect(mailroom.inbox.emails).toHaveLength(1);
});

test('the retry job sends an e-mail that the trigger missed', async () => {
  const mailroom = await createTestMailroom();
  mailroom.disableTrigger();
  await sendEmail(mailroom, buildInvitation(mailroom));

  await runRetryJob(mailroom, MINUTE_MS);

  expect(mailroom.inbox.emails).toHaveLength(1);
});

test('a server that is down leaves the item awaiting notification, with the failure', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom);
  await mailroom.inbox.stop();

  await mailroom.call(notifyAll, {scope: 'ready'});

  expect(await mailroom.getItem(item.id)).toMatchObject({
    status: 'awaiting_notification',
    emailFailure: {reason: 'unreachable', serverReply: null, willRetry: true},
  });
});

test('a 4xx reply is retried, and the delivery clears the failure', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom);
  await notifyWithReply(mailroom, 451);
  mailroom.inbox.setReplyPolicy(() => 250);

  await runRetryJob(mailroom, MINUTE_MS);

  expect(mailroom.inbox.emails).toHaveLength(1);
  expect(await mailroom.getItem(item.id)).toMatchObject({status: 'awaiting_pickup', emailFailure: null});
});

test('the retry job waits for the backoff', async () => {
  const mailroom = await createTestMailroom();
  mailroom.clock.setTime(NOW);
  await addDelivery(mailroom);
  await notifyWithReply(mailroom, 451);

  await runRetryJob(mailroom, 29 * SECOND_MS);

  expect(await mailroom.listDocuments('outbox')).toMatchObject([{attemptCount: 1}]);
});

test("retries that fail the same way add one event to the item's history", async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom);
  await notifyWithReply(mailroom, 451);

  await runRetryJob(mailroom);
  await runRetryJob(mailroom);

  expect(await getEventKinds(mailroom, item.id)).toEqual(['email_failed']);
});

test('an unknown mailbox is final and shows on the item', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom);
  await notifyWithReply(mailroom, 550);
  mailroom.inbox.setReplyPolicy(() => 250);

  await runRetryJob(mailroom);

  expect(mailroom.inbox.emails).toEqual([]);
  expect(await mailroom.getItem(item.id)).toMatchObject({
    status: 'awaiting_notification',
    pendingEmailId: null,
    emailFailure: {reason: 'rejected', serverReply: '550 5.1.1 No such user', willRetry: false},
  });
});

test('one refused address does not stop the other e-mails', async () => {
  const mailroom = await createTestMailroom();
  const [{recipient}] = await addDeliveries(mailroom, 8);
  mailroom.inbox.setReplyPolicy(address => (address === recipient.email ? 550 : 250));

  await mailroom.call(notifyAll, {scope: 'ready'});

  expect(mailroom.inbox.emails).toHaveLength(7);
});

test('retrying ends visibly after a day', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom);
  await notifyWithReply(mailroom, 451);

  await runRetryJob(mailroom, DAY_MS);

  expect(await mailroom.listDocuments('outbox')).toMatchObject([{status: 'failed', dueAt: null}]);
  expect(await mailroom.getItem(item.id)).toMatchObject({
    pendingEmailId: null,
    emailFailure: {reason: 'deferred', willRetry: false},
  });
});

test('a server that accepts 30 messages a minute delivers once to each of 50 recipients', async () => {
  const mailroom = await createTestMailroom();
  mailroom.clock.setTime(NOW);
  await addDeliveries(mailroom, 50);
  let messageCount = 0;
  mailroom.inbox.setReplyPolicy(() => (++messageCount <= 30 ? 250 : 421));

  await mailroom.call(notifyAll, {scope: 'ready'});
  messageCount = 0;
  await runRetryJob(mailroom, MINUTE_MS);

  expect(mailroom.inbox.emails).toHaveLength(50);
  expect(new Set(mailroom.inbox.emails.map(email => email.address)).size).toBe(50);
});

test('a slow server leaves the retries that have not started to the next run', async () => {
  const mailroom = await createTestMailroom();
  await addDeliveries(mailroom, 12);
  mailroom.disableTrigger();
  await mailroom.call(notifyAll, {scope: 'ready'});
  mailroom.inbox.setReplyPolicy(() => {
    mailroom.clock.advance(MAX_RUN_DURATION_MS);
    return 250;
  });

  await runRetryJob(mailroom);

  expect(mailroom.inbox.emails).toHaveLength(10);
});

test('an e-mail that is requeued during a failing attempt is attempted again at once', async () => {
  const mailroom = await createTestMailroom();
  const {dependencies, orgId} = mailroom;
  const id = randomUUID();
  const suspension = suspendNextReply(mailroom);
  await enqueueEmailOnce(dependencies, {id, orgId, content: buildInvitation(mailroom)});
  const sendReply = await suspension;

  await requeueEmail(dependencies, id);
  sendReply(550);
  await mailroom.waitForDeliveries();

  expect(mailroom.inbox.emails).toHaveLength(1);
});

test('a rendering error is not blamed on the mail server', async () => {
  const mailroom = await createTestMailroom({logoUrl: 'data:image/png;base64,AAAA'});
  const {item} = await addDelivery(mailroom);

  await mailroom.call(notifyAll, {scope: 'ready'});

  expect(await mailroom.getItem(item.id)).toMatchObject({emailFailure: {reason: 'internal', willRetry: true}});
});

test("an e-mail goes out once the provider's sending quota allows it", async () => {
  const mailroom = await createTestMailroom();
  await addDelivery(mailroom);
  await notifyWithReply(mailroom, '550 5.4.5 Daily user sending quota exceeded');
  mailroom.inbox.setReplyPolicy(() => 250);

  await runRetryJob(mailroom);

  expect(mailroom.inbox.emails).toHaveLength(1);
});

test('the retry job leaves an e-mail alone while a slow server has it', async () => {
  const mailroom = await createTestMailroom();
  await addDelivery(mailroom);
  const suspension = suspendNextReply(mailroom);
  const notification = mailroom.call(notifyAll, {scope: 'ready'});
  const sendReply = await suspension;

  await runRetryJob(mailroom, 2 * MINUTE_MS);
  sendReply(250);
  await notification;

  expect(mailroom.inbox.emails).toHaveLength(1);
});

test('the repeat after a lost reply has the same Message-ID', async () => {
  const mailroom = await createTestMailroom();
  const suspension = suspendNextReply(mailroom);
  const firstAttempt = sendEmail(mailroom, buildInvitation(mailroom));
  const sendReply = await suspension;

  await runRetryJob(mailroom, LEASE_MS);
  sendReply(250);
  await firstAttempt;

  const [firstEmail, secondEmail] = mailroom.inbox.emails;
  expect(firstEmail.messageId).toMatch(/^<[0-9a-f]{32}@postnook\.example>$/);
  expect(secondEmail.messageId).toBe(firstEmail.messageId);
});

test('the late failure of an attempt does not undo the delivery that followed it', async () => {
  const mailroom = await createTestMailroom();
  await addDelivery(mailroom);
  const suspension = suspendNextReply(mailroom);
  const notification = mailroom.call(notifyAll, {scope: 'ready'});
  const sendReply = await suspension;

  await runRetryJob(mailroom, LEASE_MS);
  sendReply(451);
  await notification;

  expect(await mailroom.listDocuments('outbox')).toMatchObject([{status: 'sent', dueAt: null}]);
});

test('an item that is closed while its e-mail is in flight stays closed', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom);
  const suspension = suspendNextReply(mailroom);
  const notification = mailroom.call(notifyAll, {scope: 'ready'});
  const sendReply = await suspension;

  await mailroom.callWithoutDelivery(changeItems, {
    changeId: randomUUID(),
    itemIds: [item.id],
    change: {action: 'return_to_sender'},
  });
  sendReply(250);
  await notification;

  expect(await mailroom.getItem(item.id)).toMatchObject({status: 'returned'});
});

test('a retry sends nothing once the recipient was told in person', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom);
  await notifyWithReply(mailroom, 451);
  await mailroom.call(changeItems, {changeId: randomUUID(), itemIds: [item.id], change: {action: 'tell_in_person'}});
  mailroom.inbox.setReplyPolicy(() => 250);

  await runRetryJob(mailroom);

  expect(mailroom.inbox.emails).toEqual([]);
  expect(await mailroom.listDocuments('outbox')).toMatchObject([{status: 'cancelled'}]);
});

test("a failed new-code e-mail shows on the recipient's open items until it is delivered", async () => {
  const mailroom = await createTestMailroom();
  const {recipient, item} = await addDelivery(mailroom, {status: 'awaiting_pickup'});
  const content = {kind: 'new_code', recipientId: recipient.id};
  mailroom.inbox.setReplyPolicy(() => 451);

  await sendEmail(mailroom, content);
  const failedItem = await mailroom.getItem(item.id);
  mailroom.inbox.setReplyPolicy(() => 250);
  await runRetryJob(mailroom);

  expect(failedItem.emailFailure).toMatchObject({reason: 'deferred'});
  expect(await mailroom.getItem(item.id)).toMatchObject({emailFailure: null});
});

test("a failure is logged without the server's reply text", async () => {
  const mailroom = await createTestMailroom();
  await addDelivery(mailroom);

  await notifyWithReply(mailroom, 550);

  expect(mailroom.logs).toEqual([
    'E-mail delivery failed {"kind":"arrival","attemptCount":1,"code":"EMESSAGE","responseCode":550}',
  ]);
});
