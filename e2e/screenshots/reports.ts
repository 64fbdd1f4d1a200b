import {NORTH_HALL, TWO_MAILROOMS} from '@postnook/dev/testing/mailrooms';
import {addCalendarMonths, formatMonth, getCalendarMonth, getMonthRange} from '@postnook/domain/analytics/period';
import type {Item} from '@postnook/domain/items/item';
import {DAY_MS, HOUR_MS} from '@postnook/domain/shared/time';
import {fillIn, press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const FIRST_NAMES = ['Ana', 'Ben', 'Maximiliane-Josephine', 'Dee', 'Eli', 'Fay'];
const LAST_NAMES = ['Ruiz', 'Okafor', 'Featherstonehaugh'];
const BUSINESS_NAMES = ['Lumen Labs', 'Sable & Finch Architecture and Landscape Partnership', 'Northwind', null];
const DELIVERY_HOURS = [8, 9, 10, 10, 10, 11, 11, 13, 14, 14, 16];
const PICKUP_HOURS = [12, 12, 13, 17, 17, 17, 18, 18, 19];
const ITEM_COUNT = 420;

/** Returns items over the 55 days from `start`, with quiet weekends. */
function buildItems(start: number, recipientIds: string[]): Partial<Item>[] {
  return Array.from({length: ITEM_COUNT}, (_, index): Partial<Item> => {
    const dayStart = start + (index % 55) * DAY_MS;
    const receivedAt =
      dayStart + (DELIVERY_HOURS[(index * index + (index >> 3)) % DELIVERY_HOURS.length] ?? 0) * HOUR_MS;
    const closedAt = dayStart + DAY_MS + (PICKUP_HOURS[index % PICKUP_HOURS.length] ?? 0) * HOUR_MS;
    return {
      receivedAt,
      closedAt,
      pickupDurationMs: closedAt - receivedAt,
      status: index % 31 === 0 ? 'forwarded' : 'picked_up',
      recipientId: recipientIds[index % (recipientIds.length + 1)] ?? null,
      carrier: index % 3 === 0 ? 'UPS' : 'Amazon',
      isLetter: index % 4 === 0,
      ...(index % 7 === 0 && {mailroomId: NORTH_HALL.id}),
    };
  }).filter(({receivedAt = 0}, index) => new Date(receivedAt).getUTCDay() % 6 !== 0 || index % 4 === 0);
}

const captureReports: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom({...TWO_MAILROOMS, createdAt: Date.now() - 130 * DAY_MS});
  const {timeZone} = mailroom.organisation;
  const getMonth = (offset: number) => addCalendarMonths(getCalendarMonth(Date.now(), timeZone), offset);
  const names = LAST_NAMES.flatMap(lastName => FIRST_NAMES.map(firstName => `${firstName} ${lastName}`));
  const recipients = await Promise.all(
    names.map((name, index) =>
      mailroom.addRecipient({name, unit: `${index + 1}B`, businessName: BUSINESS_NAMES[index % BUSINESS_NAMES.length]}),
    ),
  );
  const recipientIds = recipients.map(({id}) => id);
  await mailroom.addItemsInBatch(buildItems(getMonthRange(getMonth(-2), timeZone).start, recipientIds));

  const page = await openApp(mailroom.admin);
  async function chooseMonth(offset: number) {
    await press(page, /^Month, /);
    await press(page, formatMonth(getMonth(offset)), 'radio');
  }

  await press(page, 'Analytics', 'tab');
  await press(page, 'Month', 'tab');
  await press(page, /^Month, /);
  await waitForText(page, formatMonth(getMonth(-1)));
  await capture(page, 'analytics-months');
  await press(page, formatMonth(getMonth(-1)), 'radio');
  await waitForText(page, `on ${formatMonth(getMonth(-2))}`);
  await capture(page, 'analytics-month');
  await capture(page, 'analytics-busiest-hours', 'Busiest:');

  await press(page, /^Monthly report/);
  await waitForText(page, 'Scanned pages');
  await capture(page, 'report-people');
  await press(page, 'Businesses', 'tab');
  await capture(page, 'report-businesses', 'No business');
  await press(page, 'People', 'tab');
  await fillIn(page, 'Name, unit or business', 'Zebedee');
  await capture(page, 'report-no-results', 'Nothing matches');
  await fillIn(page, 'Name, unit or business', '');

  await press(page, 'Mailroom, All mailrooms');
  await press(page, NORTH_HALL.name, 'radio');
  await press(page, 'Export');
  await waitForText(page, 'Export for Excel');
  await capture(page, 'report-export');
  await press(page, 'Close');

  await press(page, 'Mailroom, North Hall');
  await press(page, 'All mailrooms', 'radio');
  const heldRequest = page.waitForRequest('**/getMonthlyCounts');
  await page.route('**/getMonthlyCounts', () => undefined);
  await chooseMonth(-4);
  await heldRequest;
  await capture(page, 'report-loading');
  await page.unroute('**/getMonthlyCounts');

  await mailroom.addItem({recipientId: recipientIds[0]});
  await chooseMonth(0);
  await waitForText(page, 'So far');
  await capture(page, 'report-current-month');

  await page.context().setOffline(true);
  await chooseMonth(-2);
  await waitForText(page, 'This could not be loaded');
  await capture(page, 'report-offline');
  await page.context().setOffline(false);

  await mailroom.setDocument(`staffUsers/${mailroom.admin.id}`, {nextReportMonth: getMonth(-2)});
  await mailroom.setSmtpReplyCode(550);
  await mailroom.runMonthlyReportJob();
  await mailroom.setSmtpReplyCode(250);
  await chooseMonth(-3);
  await waitForText(page, 'Monthly report not delivered');
  await waitForText(page, `No packages in ${formatMonth(getMonth(-3))}`);
  await capture(page, 'report-empty-and-failed-email');
};

export default captureReports;
