import {addDeliveries, addDelivery, getStaffAlerts, runRetryJob} from '@postnook/dev/testing/emails';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {DAY_MS, HOUR_MS} from '@postnook/domain/shared/time';
import {randomUUID} from 'node:crypto';
import {expect, onTestFinished, test} from 'vitest';
import {notifyAll} from '../notifications/notifyAll';
import {sendEmail} from './outbox';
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

function getAlertTitles(mailroom) {
  return getStaffAlerts(mailroom).map(alert => alert.title);
}

test('a refused e-mail raises an alert that opens the item', async () => {
  const mailroom = await createTestMailroom();
  const {item} = await addDelivery(mailroom);
  mailroom.inbox.setReplyPolicy(() => 550);

  await mailroom.call(notifyAll, {scope: 'ready'});

  expect(getStaffAlerts(mailroom)).toEqual([
    {
      title: 'An e-mail was not delivered',
      body: 'The mail server refused the arrival notice to Ana Ruiz (“550 Refused”). Send it again or tell them in person.',
      itemId: item.id,
    },
  ]);
});

test('a refused e-mail about no item raises an alert that names it', async () => {
  const mailroom = await createTestMailroom();
  const {dependencies, orgId, admin} = mailroom;
  mailroom.inbox.setReplyPolicy(() => 550);

  await sendEmail(dependencies, {id: randomUUID(), orgId, content: {kind: 'invitation', staffId: admin.id}});

  expect(getStaffAlerts(mailroom)).toEqual([
    {title: 'An e-mail was not delivered', body: expect.stringContaining('the invitation to Alex Moreno')},
  ]);
});

test('the refusals of one call share an alert', async () => {
  const mailroom = await createTestMailroom();

  await notifyNewDeliveries(mailroom, 7, 550);

  expect(getStaffAlerts(mailroom)).toMatchObject([
    {title: '7 e-mails were not delivered', body: expect.stringContaining('and 2 more')},
  ]);
});

test('a server that refuses everything raises one alert across calls', async () => {
  const mailroom = await createTestMailroom();

  await notifyNewDeliveries(mailroom, 2, 554);
  await notifyNewDeliveries(mailroom, 1, 554);

  expect(getAlertTitles(mailroom)).toEqual(['2 e-mails were not delivered']);
});

test('a server that still refuses everything an hour later raises another alert', async () => {
  const mailroom = await createTestMailroom();
  await notifyNewDeliveries(mailroom, 1, 554);
  mailroom.clock.advance(HOUR_MS);

  await notifyNewDeliveries(mailroom, 1, 554);

  expect(getAlertTitles(mailroom)).toHaveLength(2);
});

test('a refusal with a different reply raises its own alert', async () => {
  const mailroom = await createTestMailroom();
  await notifyNewDeliveries(mailroom, 1, 554);

  await notifyNewDeliveries(mailroom, 1, 550);

  expect(getAlertTitles(mailroom)).toHaveLength(2);
});

test('a refused login raises one alert, which quotes the reply', async () => {
  const mailroom = await createMailroomWithRefusedLogin();

  await notifyNewDeliveries(mailroom, 2, 250);
  await notifyNewDeliveries(mailroom, 1, 250);

  expect(getStaffAlerts(mailroom)).toMatchObject([
    {title: 'E-mails are delayed', body: expect.stringContaining('535 Wrong password')},
  ]);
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

  expect(getAlertTitles(mailroom)).toEqual(['E-mails are delayed']);
});

test('an outage after a recovery raises its own alert', async () => {
  const mailroom = await createTestMailroom();
  await notifyNewDeliveries(mailroom, 1, 451);
  mailroom.inbox.setReplyPolicy(() => 250);
  await runRetryJob(mailroom);

  await notifyNewDeliveries(mailroom, 1, 451);

  expect(getAlertTitles(mailroom)).toEqual(['E-mails are delayed', 'E-mails are delayed']);
});

test('the end of retrying raises one more alert', async () => {
  const mailroom = await createTestMailroom();
  await notifyNewDeliveries(mailroom, 3, 451);

  await runRetryJob(mailroom, DAY_MS);

  expect(getAlertTitles(mailroom)).toEqual(['E-mails are delayed', '3 e-mails were not delivered']);
});
