import {addItemsInBatch} from '@postnook/dev/testing/addItemsInBatch';
import {DAY_MS, HOUR_MS} from '@postnook/domain/shared/time';
import {press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const COUNTS_BY_WEEKDAY = [2, 9, 11, 10, 12, 13, 4];
const CARRIERS = [
  ...Array<string>(9).fill('Amazon'),
  ...Array<string>(5).fill('USPS'),
  ...Array<string>(4).fill('UPS'),
  ...[
    'FedEx',
    'FedEx',
    'FedEx',
    'ParcelCo',
    'ParcelCo',
    'DHL',
    'Riverside Bicycle Couriers and Freight',
    null,
    'Amazon',
  ],
];

/** Returns 60 days of packages, with more of them and faster pickups in the later 30. */
function buildHistory(now: number) {
  const receivedTimes = Array.from({length: 60}, (_, ageDays) => {
    const time = now - ageDays * DAY_MS;
    const count = (COUNTS_BY_WEEKDAY[new Date(time).getUTCDay()] ?? 0) + (ageDays < 30 ? ageDays % 3 : 0);
    return Array<number>(count).fill(time);
  }).flat();

  return receivedTimes.map((receivedAt, index) => {
    const item = {receivedAt, carrier: CARRIERS[index % CARRIERS.length] ?? null};
    const pickupDurationMs = (now - receivedAt < 30 * DAY_MS ? 19 : 22) * HOUR_MS;
    if (receivedAt === now || index % 70 === 0) return {...item, status: 'awaiting_pickup' as const};
    return {...item, status: 'picked_up' as const, pickupDurationMs, closedAt: receivedAt + pickupDurationMs};
  });
}

const captureAnalytics: Scenario = async ({backend, createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const page = await openApp(mailroom.admin);

  const heldRequest = page.waitForRequest('**/getAnalytics');
  await page.route('**/getAnalytics', () => undefined);
  await press(page, 'Analytics', 'tab');
  await heldRequest;
  await capture(page, 'analytics-loading');
  await page.unroute('**/getAnalytics');

  await press(page, '7 days', 'tab');
  await waitForText(page, 'No packages in the last 7 days');
  await capture(page, 'analytics-empty');

  await page.context().setOffline(true);
  await press(page, '90 days', 'tab');
  await waitForText(page, 'This could not be loaded');
  await capture(page, 'analytics-offline');
  await page.context().close();

  await addItemsInBatch(backend.getServer().dependencies, mailroom.orgId, buildHistory(Date.now()));
  const filledPage = await openApp(mailroom.admin);
  await press(filledPage, 'Analytics', 'tab');
  for (const dayCount of [30, 90, 7]) {
    await press(filledPage, `${dayCount} days`, 'tab');
    await waitForText(filledPage, 'Average time to pickup');
    await filledPage.getByRole('slider').first().click();
    await capture(filledPage, `analytics-${dayCount}-days`);
  }

  await press(filledPage, /^Show all/);
  await capture(filledPage, 'analytics-carriers', 'DHL');

  await press(filledPage, 'Export');
  await waitForText(filledPage, 'Export for Excel');
  await capture(filledPage, 'analytics-export');

  const nextCursor = {startedAt: 0, lastItemId: 'item', completedCount: 18_000, totalCount: 52_340, hasHeader: true};
  await filledPage.route('**/exportItems', async route => {
    if (route.request().postDataJSON().data.cursor) return;
    await route.fulfill({json: {result: {file: null, nextCursor}}});
  });
  await press(filledPage, 'Export as CSV');
  await waitForText(filledPage, '18,000 of 52,340 packages');
  await capture(filledPage, 'analytics-export-progress');
};

export default captureAnalytics;
