import {addDeliveries, addDelivery, getStaffAlerts, runRetryJob, sendEmail} from '@postnook/dev/testing/emails';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {DAY_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import {expect, onTestFinished, test} from 'vitest';
import {notifyAll} from '../notifications/notifyAll';
import {createSmtpMailer} from './smtpMailer';

async function notifyNewDeliveries(mailroom, count, replyCode) {
  mailroom.inbox.setReplyPolicy(() => replyCode);
  const itemIds = (await addDeliveries(mailroom, count)).map(({item}) => item.id);
  await mailroom.call(notifyAll, {scope: 'items', itemIds});
}

async function createMailroomWithRefusedLogin() {
  const mailroom = await createTestMailroom();
  const mailer = createSmtpMailer(mailroom.inbox.url.replace('//', '//postnook:password@'));
  onTestFinished(mailer.close);
  mailroom.dependencies.mailer = mailer;
  mailroom.inbox.setLoginRefused(true);
  return mailroom;
}

function getAlertCodes(mailroom) {
  return getStaffAlerts(mailroom).map(alert => alert.title);
}

test('a refused e-mail raises an alert that opens the item', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom);
  mailroom.inbox.setReplyPolicy(() => 550);

  await mailroom.call(notifyAll, {scope: 'ready'});

  expect(getStaffAlerts(mailroom)).toEqual([
    {
      title: 'email_failed',
      body: {kind: 'arrival', name: 'Ana Ruiz', reason: 'rejected', serverReply: '550 5.1.1 No such user'},
      itemId: item.id,
    },
  ]);
});

test('a refused e-mail about no item raises an alert that names it', async () => {
  const mailroom = await createTestMailroom();
  mailroom.inbox.setReplyPolicy(() => 550);

  await sendEmail(mailroom, {kind: 'invitation', staffId: mailroom.admin.id});

  expect(getStaffAlerts(mailroom)).toMatchObject([
    {title: 'email_failed', body: {kind: 'invitation', name: 'Alex Moreno'}, itemId: null},
  ]);
});

test('a burst of refusals raises three alerts and one for the rest', async () => {
  const mailroom = await createTestMailroom();

  await notifyNewDeliveries(mailroom, 7, 550);

  expect(getAlertCodes(mailroom).sort()).toEqual([
    'email_failed',
    'email_failed',
    'email_failed',
    'more_emails_failed',
  ]);
});

test('a refusal ten minutes after a burst raises its own alert', async () => {
  const mailroom = await createTestMailroom();
  await notifyNewDeliveries(mailroom, 4, 550);
  mailroom.clock.advance(10 * MINUTE_MS);

  await notifyNewDeliveries(mailroom, 1, 550);

  expect(getAlertCodes(mailroom).slice(4)).toEqual(['email_failed']);
});

test('a full mailbox raises one alert across its retries', async () => {
  const mailroom = await createTestMailroom();
  await notifyNewDeliveries(mailroom, 1, '452 4.2.2 Over quota');

  await runRetryJob(mailroom);

  expect(getAlertCodes(mailroom)).toEqual(['email_delayed']);
});

test('a full mailbox does not suppress the alert for an outage', async () => {
  const mailroom = await createTestMailroom();
  await notifyNewDeliveries(mailroom, 1, '452 4.2.2 Over quota');
  await runRetryJob(mailroom);

  await notifyNewDeliveries(mailroom, 1, 421);

  expect(getAlertCodes(mailroom)).toEqual(['email_delayed', 'mail_outage']);
});

test('a refused login raises one alert, which quotes the reply', async () => {
  const mailroom = await createMailroomWithRefusedLogin();

  await notifyNewDeliveries(mailroom, 2, 250);
  await notifyNewDeliveries(mailroom, 1, 250);

  expect(getStaffAlerts(mailroom)).toMatchObject([{title: 'mail_outage', body: {serverReply: '535 Wrong password'}}]);
});

test('the e-mails go out once a refused login works again', async () => {
  const mailroom = await createMailroomWithRefusedLogin();
  await notifyNewDeliveries(mailroom, 2, 250);
  mailroom.inbox.setLoginRefused(false);

  await runRetryJob(mailroom);

  expect(mailroom.inbox.emails).toHaveLength(2);
});

test('an outage raises one alert across e-mails, calls and retries', async () => {
  const mailroom = await createTestMailroom();
  await mailroom.inbox.stop();

  await Promise.all([notifyNewDeliveries(mailroom, 3, 250), notifyNewDeliveries(mailroom, 3, 250)]);
  await runRetryJob(mailroom);
  await notifyNewDeliveries(mailroom, 1, 250);

  expect(getAlertCodes(mailroom)).toEqual(['mail_outage']);
});

test('an outage after a recovery raises its own alert', async () => {
  const mailroom = await createTestMailroom();
  await notifyNewDeliveries(mailroom, 1, 451);
  mailroom.inbox.setReplyPolicy(() => 250);
  await runRetryJob(mailroom);

  await notifyNewDeliveries(mailroom, 1, 451);

  expect(getAlertCodes(mailroom)).toEqual(['mail_outage', 'mail_outage']);
});

test('the end of retrying raises another alert', async () => {
  const mailroom = await createTestMailroom();
  await notifyNewDeliveries(mailroom, 1, 451);

  await runRetryJob(mailroom, DAY_MS);

  expect(getAlertCodes(mailroom)).toEqual(['mail_outage', 'email_failed']);
});
