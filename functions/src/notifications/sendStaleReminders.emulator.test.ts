import {addDelivery, getEventKinds, runRetryJob} from '@postnook/dev/testing/emails';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {DAY_MS} from '@postnook/domain/shared/time';
import {expect, test} from 'vitest';
import {sendStaleReminders} from './sendStaleReminders';

const NOON = Date.parse('2040-03-20T12:00:00+09:00');
const STALE_FIELDS = {status: 'awaiting_pickup', receivedAt: NOON - 8 * DAY_MS, notifiedAt: NOON - 8 * DAY_MS};

async function setUpMailroom() {
  const mailroom = await createTestMailroom({timeZone: 'Asia/Tokyo', staleDays: 7});
  mailroom.clock.setTime(NOON);
  return {
    ...mailroom,
    runJob: () => sendStaleReminders(mailroom.dependencies, mailroom.organisation).then(mailroom.waitForDeliveries),
  };
}

test("groups a recipient's stale items in one reminder", async () => {
  const mailroom = await setUpMailroom();
  const {recipient, item} = await addDelivery(mailroom, STALE_FIELDS);
  await mailroom.addItem({...STALE_FIELDS, recipientId: recipient.id});

  await mailroom.runJob();

  expect(mailroom.inbox.emails).toMatchObject([{subject: 'Reminder: you still have 2 packages waiting'}]);
  expect(await getEventKinds(mailroom, item.id)).toEqual(['reminder_sent']);
});

test('reminds once when the job runs twice at once and again a day later', async () => {
  const mailroom = await setUpMailroom();
  await addDelivery(mailroom, STALE_FIELDS);

  await Promise.all([mailroom.runJob(), mailroom.runJob()]);
  mailroom.clock.advance(DAY_MS);
  await mailroom.runJob();

  expect(mailroom.inbox.emails).toHaveLength(1);
});

test.each([
  ['08:59', 0],
  ['09:00', 1],
  ['17:59', 1],
  ['18:00', 0],
])("at %s in the organisation's time zone sends %i reminders", async (localTime, expectedCount) => {
  const mailroom = await setUpMailroom();
  await addDelivery(mailroom, STALE_FIELDS);
  mailroom.clock.setTime(Date.parse(`2040-03-20T${localTime}:00+09:00`));

  await mailroom.runJob();

  expect(mailroom.inbox.emails).toHaveLength(expectedCount);
});

test.each([
  ['is not older than staleDays', {receivedAt: NOON - 7 * DAY_MS}],
  ['is held', {status: 'held'}],
  ['was announced within the last day', {notifiedAt: NOON - 1000}],
  ['has an open request', {openRequestId: 'request'}],
])('sends no reminder for an item that %s', async (_description, fields) => {
  const mailroom = await setUpMailroom();
  await addDelivery(mailroom, {...STALE_FIELDS, ...fields});

  await mailroom.runJob();

  expect(mailroom.inbox.emails).toEqual([]);
});

test('the reminder of a missing item waits until it is found', async () => {
  const mailroom = await setUpMailroom();
  const {item} = await addDelivery(mailroom, {...STALE_FIELDS, isMissing: true});
  await mailroom.runJob();
  expect(mailroom.inbox.emails).toEqual([]);

  await mailroom.setDocument(`items/${item.id}`, {isMissing: false});
  await mailroom.runJob();

  expect(mailroom.inbox.emails).toHaveLength(1);
});

test('a refused reminder shows on the item', async () => {
  const mailroom = await setUpMailroom();
  const {item} = await addDelivery(mailroom, STALE_FIELDS);
  mailroom.inbox.setReplyPolicy(() => 550);

  await mailroom.runJob();

  expect(await mailroom.getItem(item.id)).toMatchObject({
    status: 'awaiting_pickup',
    emailFailure: {reason: 'rejected'},
  });
});

test('a delayed reminder is dropped, with its failure, once the item is held', async () => {
  const mailroom = await setUpMailroom();
  const {item} = await addDelivery(mailroom, STALE_FIELDS);
  mailroom.inbox.setReplyPolicy(() => 451);
  await mailroom.runJob();
  await mailroom.setDocument(`items/${item.id}`, {status: 'held'});
  mailroom.inbox.setReplyPolicy(() => 250);

  await runRetryJob(mailroom);

  expect(mailroom.inbox.emails).toEqual([]);
  expect(await mailroom.getItem(item.id)).toMatchObject({emailFailure: null});
});
