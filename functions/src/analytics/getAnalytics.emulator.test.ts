import {NORTH_HALL, TWO_MAILROOMS} from '@postnook/dev/testing/mailrooms';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {getAnalytics} from './getAnalytics';

/** Noon in New York, two days after the clocks went forward on 8 March. */
const NOW = '2026-03-10T16:00:00Z';

async function getAnalyticsFor(items, {now = NOW, period = 7, mailroomId = null, timeZone = 'America/New_York'} = {}) {
  const {addItem, admin, call, clock} = await createTestMailroom({...TWO_MAILROOMS, timeZone, staleDays: 7});
  clock.setTime(Date.parse(now));
  await Promise.all(items.map(addItem));
  return call(getAnalytics, {period, mailroomId}, admin);
}

function buildReceivedItem(receivedAt, fields = {}) {
  return {receivedAt: Date.parse(receivedAt), ...fields};
}

function buildPickedUpItem(receivedAt, closedAt) {
  const pickupDurationMs = Date.parse(closedAt) - Date.parse(receivedAt);
  return buildReceivedItem(receivedAt, {status: 'picked_up', closedAt: Date.parse(closedAt), pickupDurationMs});
}

test('counts local days across the 23-hour day when daylight saving time starts', async () => {
  const times = [
    '2026-03-04T04:59:59.999Z',
    '2026-03-04T05:00:00.000Z',
    '2026-03-08T04:59:59.999Z',
    '2026-03-08T05:00:00.000Z',
    '2026-03-09T03:59:59.999Z',
    '2026-03-09T04:00:00.000Z',
    '2026-03-10T15:00:00.000Z',
  ];

  const {days} = await getAnalyticsFor(times.map(time => buildReceivedItem(time)));

  expect(days).toEqual([
    {date: '2026-03-04', count: 1},
    {date: '2026-03-05', count: 0},
    {date: '2026-03-06', count: 0},
    {date: '2026-03-07', count: 1},
    {date: '2026-03-08', count: 2},
    {date: '2026-03-09', count: 1},
    {date: '2026-03-10', count: 1},
  ]);
});

test('counts local days across the 25-hour day when daylight saving time ends', async () => {
  const times = ['2026-11-01T03:59:00Z', '2026-11-01T04:00:00Z', '2026-11-02T04:59:00Z', '2026-11-02T05:00:00Z'];
  const items = times.map(time => buildReceivedItem(time));

  const {days} = await getAnalyticsFor(items, {now: '2026-11-02T17:00:00Z'});

  expect(days.slice(-3)).toEqual([
    {date: '2026-10-31', count: 1},
    {date: '2026-11-01', count: 2},
    {date: '2026-11-02', count: 1},
  ]);
});

test('does not count voided or outbound items as received', async () => {
  const analytics = await getAnalyticsFor([
    buildReceivedItem(NOW, {carrier: 'UPS', status: 'returned'}),
    buildReceivedItem(NOW, {carrier: 'UPS', status: 'voided'}),
    buildReceivedItem(NOW, {carrier: 'DHL', direction: 'outbound', status: 'sent'}),
  ]);

  expect(analytics).toMatchObject({receivedCount: 1, carriers: [{name: 'UPS', count: 1}]});
});

test('counts the previous period up to the same local time of day', async () => {
  const times = ['2026-02-25T04:59:00Z', '2026-02-25T05:00:00Z', '2026-03-03T16:59:00Z', '2026-03-03T17:00:00Z'];

  const analytics = await getAnalyticsFor(times.map(time => buildReceivedItem(time)));

  expect(analytics.previousReceivedCount).toBe(2);
});

test('averages the elapsed time of the pickups in each period', async () => {
  const analytics = await getAnalyticsFor([
    // Noon to noon across the change is 23 hours.
    buildPickedUpItem('2026-03-07T17:00:00Z', '2026-03-08T16:00:00Z'),
    buildPickedUpItem('2026-03-09T13:00:00Z', '2026-03-09T14:00:00Z'),
    buildPickedUpItem('2026-02-26T13:00:00Z', '2026-02-26T15:00:00Z'),
  ]);

  expect(analytics).toMatchObject({averagePickupMs: 43_200_000, previousAveragePickupMs: 7_200_000});
});

test('counts only items that await pickup for longer than the stale days', async () => {
  const analytics = await getAnalyticsFor([
    buildReceivedItem('2025-10-01T12:00:00Z', {status: 'awaiting_pickup'}),
    buildReceivedItem('2026-03-03T15:59:00Z', {status: 'awaiting_pickup'}),
    buildReceivedItem('2026-03-03T16:00:00Z', {status: 'awaiting_pickup'}),
    buildReceivedItem('2026-02-01T12:00:00Z', {status: 'held'}),
  ]);

  expect(analytics.staleCount).toBe(2);
});

test('breaks down any carrier that staff type, in every month of the period', async () => {
  const items = [
    buildReceivedItem('2025-12-11T12:00:00Z', {carrier: 'Zoë’s Bikes'}),
    buildReceivedItem('2026-01-15T12:00:00Z', {carrier: 'ParcelCo'}),
    buildReceivedItem('2026-02-15T12:00:00Z', {carrier: 'ParcelCo'}),
    buildReceivedItem(NOW, {carrier: 'parcel co'}),
    buildReceivedItem(NOW, {carrier: '顺丰'}),
    buildReceivedItem(NOW, {carrier: '顺丰'}),
    buildReceivedItem(NOW, {carrier: null}),
    buildReceivedItem('2025-12-10T12:00:00Z', {carrier: 'UPS'}),
  ];

  const {carriers} = await getAnalyticsFor(items, {period: 90});

  expect(carriers).toEqual([
    {name: 'ParcelCo', count: 3},
    {name: '顺丰', count: 2},
    {name: 'Zoë’s Bikes', count: 1},
  ]);
});

test('counts a calendar month between local midnights, and compares it with the month before', async () => {
  const times = ['2026-02-01T04:59:59Z', '2026-02-01T05:00:00Z', '2026-03-01T04:59:59Z', '2026-03-01T05:00:00Z'];

  const analytics = await getAnalyticsFor(
    times.map(time => buildReceivedItem(time)),
    {period: '2026-02'},
  );

  expect(analytics).toMatchObject({receivedCount: 2, previousReceivedCount: 1, days: {length: 28}});
});

const listBusyHours = counts => counts.flatMap((count, index) => (count > 0 ? [[index, count]] : []));

test('counts deliveries and pickups by local hour of the week, across a daylight saving change', async () => {
  const {hours} = await getAnalyticsFor(
    [
      // Mondays at 9:00, then Sunday at 23:00.
      buildPickedUpItem('2026-03-02T14:00:00Z', '2026-03-09T03:30:00Z'),
      buildReceivedItem('2026-03-09T13:59:00Z'),
    ],
    {period: 30},
  );

  expect([listBusyHours(hours.received), listBusyHours(hours.pickedUp)]).toEqual([[[9, 2]], [[167, 1]]]);
});

test('starts each hour at the half hour of UTC in India', async () => {
  const items = ['2026-03-09T03:29:00Z', '2026-03-09T03:30:00Z'].map(time => buildReceivedItem(time));

  const {hours} = await getAnalyticsFor(items, {timeZone: 'Asia/Kolkata'});

  expect(listBusyHours(hours.received)).toEqual([
    [8, 1],
    [9, 1],
  ]);
});

test('limits every figure to the chosen mailroom', async () => {
  const mailroomId = NORTH_HALL.id;

  const analytics = await getAnalyticsFor(
    [
      {...buildPickedUpItem('2026-03-09T13:00:00Z', '2026-03-09T14:00:00Z'), carrier: 'UPS', mailroomId},
      {...buildPickedUpItem('2026-03-09T15:00:00Z', '2026-03-09T20:00:00Z'), carrier: 'DHL'},
      buildReceivedItem('2026-03-01T12:00:00Z', {status: 'awaiting_pickup'}),
    ],
    {mailroomId},
  );

  expect({...analytics, hours: listBusyHours(analytics.hours.received)}).toMatchObject({
    receivedCount: 1,
    previousReceivedCount: 0,
    averagePickupMs: 3_600_000,
    staleCount: 0,
    carriers: [{name: 'UPS', count: 1}],
    hours: [[9, 1]],
  });
});

test('reports nothing from another organisation', async () => {
  const {addItem} = await createTestMailroom();
  await addItem({...buildPickedUpItem('2026-03-09T13:00:00Z', '2026-03-09T14:00:00Z'), carrier: 'UPS'});

  expect(await getAnalyticsFor([])).toMatchObject({receivedCount: 0, averagePickupMs: null, carriers: []});
});

test('rejects a number of days other than 7, 30 or 90', async () => {
  await expect(getAnalyticsFor([], {period: 3650})).rejects.toMatchObject({code: 'invalid_request'});
});
