import {addDelivery, getEventKinds} from '@postnook/dev/testing/emails';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {releaseEndedHolds} from './releaseEndedHolds';

const NOW = Date.parse('2040-03-20T12:00:00Z');

async function setUpMailroom() {
  const mailroom = await createTestMailroom();
  mailroom.clock.setTime(NOW);
  return {...mailroom, runJob: () => releaseEndedHolds(mailroom.dependencies, mailroom.organisation)};
}

test.each([
  [NOW, 'awaiting_pickup'],
  [NOW + 1, 'held'],
  [null, 'held'],
])('an item with holdUntil %s ends up %s', async (holdUntil, expectedStatus) => {
  const mailroom = await setUpMailroom();
  const {item} = await addDelivery(mailroom, {status: 'held', holdUntil});

  await mailroom.runJob();

  expect(await mailroom.getItem(item.id)).toMatchObject({status: expectedStatus});
});

test('a missing item stays held until it is found, so that its recipient hears of the release', async () => {
  const mailroom = await setUpMailroom();
  const {item} = await addDelivery(mailroom, {status: 'held', holdUntil: NOW, isMissing: true});
  await mailroom.runJob();
  expect(await mailroom.getItem(item.id)).toMatchObject({status: 'held'});
  await mailroom.setDocument(`items/${item.id}`, {isMissing: false});

  await mailroom.runJob();
  await mailroom.waitForDeliveries();

  expect(mailroom.inbox.emails).toMatchObject([{subject: 'The hold on your package has ended'}]);
});

test('two runs at once release an item once', async () => {
  const mailroom = await setUpMailroom();
  const {item} = await addDelivery(mailroom, {status: 'held', holdUntil: NOW});

  await Promise.all([mailroom.runJob(), mailroom.runJob()]);

  expect(await getEventKinds(mailroom, item.id)).toEqual(['release']);
});

test('releases more items than fit one page', async () => {
  const mailroom = await setUpMailroom();
  await Promise.all(Array.from({length: 101}, () => mailroom.addItem({status: 'held', holdUntil: NOW})));

  await mailroom.runJob();

  const items = await mailroom.listDocuments('items');
  expect(items.filter(item => item.status === 'awaiting_pickup')).toHaveLength(101);
});
