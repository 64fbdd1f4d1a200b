import {runRetryJob} from '@postnook/dev/testing/emails';
import {readSheets} from '@postnook/dev/testing/readSheets';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {sendMonthlyReports} from './sendMonthlyReports';
import {setReportSubscription} from './setReportSubscription';

/** 8:00 on 1 April in New York. */
const DUE_TIME = '2026-04-01T12:00:00Z';

/** The admin subscribes in March, which has one parcel. */
async function createSubscribedMailroom() {
  const mailroom = await createTestMailroom();
  const {addItem, addRecipient, admin, call, clock, dependencies, inbox, organisation, waitForDeliveries} = mailroom;
  const setSubscribed = isSubscribed => call(setReportSubscription, {isSubscribed}, admin);
  clock.setTime(Date.parse('2026-03-20T12:00:00Z'));
  await addItem({recipientId: (await addRecipient({name: 'Ana Ruiz'})).id});
  await setSubscribed(true);

  async function runJobAt(time) {
    clock.setTime(Date.parse(time));
    await sendMonthlyReports(dependencies, organisation);
    await waitForDeliveries();
  }

  return {
    ...mailroom,
    setSubscribed,
    runJobAt,
    listMonths: () => inbox.emails.map(({subject}) => subject.split(/for |:/)[1]),
  };
}

test('mails the subscriber the totals and the workbook on the morning of the first', async () => {
  const {admin, inbox, runJobAt} = await createSubscribedMailroom();

  await runJobAt(DUE_TIME);

  expect(inbox.emails).toMatchObject([
    {
      address: admin.email,
      subject: 'Mail report for March 2026: Harlow Commons',
      text: expect.stringMatching(/Parcels\s+1\s/),
      attachments: [{filename: 'postnook-report-2026-03.xlsx'}],
    },
  ]);
  const {Recipients: rows} = await readSheets(inbox.emails[0].attachments[0].content);
  expect(rows).toMatchObject([{Recipient: 'Ana Ruiz', Parcels: 1}]);
});

test.each(['2026-04-01T03:59:00Z', '2026-04-01T11:59:00Z'])('mails nothing at %s', async time => {
  const {listMonths, runJobAt} = await createSubscribedMailroom();

  await runJobAt(time);

  expect(listMonths()).toEqual([]);
});

test('mails once when the job runs again', async () => {
  const {listMonths, runJobAt} = await createSubscribedMailroom();

  await runJobAt(DUE_TIME);
  await runJobAt(DUE_TIME);

  expect(listMonths()).toEqual(['March 2026']);
});

test('mails once when the subscription returns to a month that was sent', async () => {
  const {admin, listMonths, runJobAt, setDocument} = await createSubscribedMailroom();
  await runJobAt(DUE_TIME);
  await setDocument(`staffUsers/${admin.id}`, {nextReportMonth: '2026-03'});

  await runJobAt(DUE_TIME);

  expect(listMonths()).toEqual(['March 2026']);
});

test('mails each month that a late job has missed', async () => {
  const {listMonths, runJobAt} = await createSubscribedMailroom();

  for (const hour of [12, 13, 14]) await runJobAt(`2026-05-03T${hour}:00:00Z`);

  expect(listMonths()).toEqual(['March 2026', 'April 2026']);
});

test('keeps a due report when the subscription is repeated', async () => {
  const {listMonths, runJobAt, setSubscribed} = await createSubscribedMailroom();
  await runJobAt('2026-04-01T05:00:00Z');
  await setSubscribed(true);

  await runJobAt(DUE_TIME);

  expect(listMonths()).toEqual(['March 2026']);
});

test('mails nothing after the admin unsubscribes', async () => {
  const {listMonths, runJobAt, setSubscribed} = await createSubscribedMailroom();
  await setSubscribed(false);

  await runJobAt(DUE_TIME);

  expect(listMonths()).toEqual([]);
});

test.each([{role: 'staff'}, {active: false}])('mails nothing to a subscriber who now has %j', async fields => {
  const {admin, listMonths, runJobAt, setDocument} = await createSubscribedMailroom();
  await setDocument(`staffUsers/${admin.id}`, fields);

  await runJobAt(DUE_TIME);

  expect(listMonths()).toEqual([]);
});

test('retries a report that the mail server defers', async () => {
  const mailroom = await createSubscribedMailroom();
  mailroom.inbox.setReplyPolicy(() => 451);
  await mailroom.runJobAt(DUE_TIME);
  mailroom.inbox.setReplyPolicy(() => 250);

  await runRetryJob(mailroom);

  expect(mailroom.listMonths()).toEqual(['March 2026']);
});
