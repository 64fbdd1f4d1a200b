import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {loseNextResponse} from '@postnook/dev/app/testing/loseNextResponse';
import {NORTH_HALL, TWO_MAILROOMS} from '@postnook/dev/testing/mailrooms';
import {addCalendarMonths, formatMonth, getCalendarMonth} from '@postnook/domain/analytics/period';
import {DAY_MS} from '@postnook/domain/shared/time';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {formatInTimeZone} from 'date-fns-tz';

const LAST_MONTH = addCalendarMonths(getCalendarMonth(Date.now(), 'America/New_York'), -1);
const TIME_IN_LAST_MONTH = Date.parse(`${LAST_MONTH}-15T17:00:00Z`);

async function openAnalytics(items, existingMailroom) {
  const mailroom = existingMailroom ?? (await createMailroom());
  await mailroom.addItemsInBatch(items);
  const device = await launchApp(mailroom, mailroom.admin);
  await press('Analytics', 'tab');
  return device;
}

const buildAgedItem = (ageDays, fields = {}) => ({receivedAt: Date.now() - ageDays * DAY_MS, ...fields});

test('acceptance check 10: the Analytics tab is not visible to staff', async () => {
  const mailroom = await createMailroom();

  await launchApp(mailroom, mailroom.staff);

  await screen.findByRole('tab', {name: 'Settings'});
  expect(screen.queryByRole('tab', {name: 'Analytics'})).not.toBeOnTheScreen();
});

test('shows the share of each carrier, and of packages with none', async () => {
  await openAnalytics([{carrier: 'ParcelCo'}, {carrier: 'ParcelCo'}, {carrier: 'parcelco'}, {carrier: null}]);

  expect(await screen.findByLabelText('ParcelCo, 3 packages, 75%')).toBeOnTheScreen();
  expect(screen.getByLabelText('No carrier, 1 package, 25%')).toBeOnTheScreen();
});

test('starts the chart of hours at the busiest one, and offers no choice of mailroom with one', async () => {
  const receivedAt = Date.now() - DAY_MS;
  await openAnalytics([{receivedAt}, {receivedAt}, {receivedAt: receivedAt - DAY_MS}]);

  const chart = await screen.findByLabelText('Packages in each hour of the week');

  const hour = formatInTimeZone(receivedAt, 'America/New_York', "EEE H':00'");
  expect(chart).toHaveAccessibilityValue({text: new RegExp(`^Busiest: ${hour}–.* \\(2\\)$`)});
  expect(screen.queryByText('All mailrooms')).not.toBeOnTheScreen();
});

test('compares the chosen period with the one before', async () => {
  await openAnalytics([1, 2, 3, 9, 10].map(ageDays => buildAgedItem(ageDays)));

  await press('7 days', 'tab');

  expect(await screen.findByLabelText('Up 50% on the 7 days before')).toBeOnTheScreen();
});

test('opens the stale packages from their count', async () => {
  await openAnalytics([buildAgedItem(8, {status: 'awaiting_pickup'})]);

  await press('Waiting over 7 days, 1');

  expect(await screen.findByRole('tab', {name: 'Packages', selected: true})).toBeOnTheScreen();
});

test('shares the packages as a workbook, at a second try after a lost response', async () => {
  const device = await openAnalytics([buildAgedItem(1)]);
  await press('Export');
  loseNextResponse('exportItems');
  await press('Export for Excel');
  await screen.findByText('That did not work. Check your connection and try again.');

  await press('Export for Excel');

  await waitFor(() => expect(device.state.sharedFiles).toHaveLength(1));
  const [{fileName, bytes}] = device.state.sharedFiles;
  expect([fileName, String.fromCharCode(...bytes.slice(0, 2))]).toEqual([expect.stringMatching(/\.xlsx$/), 'PK']);
});

test('shows and exports the chosen month of the chosen mailroom', async () => {
  const items = [
    {receivedAt: TIME_IN_LAST_MONTH, carrier: 'ParcelCo', mailroomId: NORTH_HALL.id},
    {receivedAt: TIME_IN_LAST_MONTH, carrier: 'UPS'},
    {carrier: 'DHL', mailroomId: NORTH_HALL.id},
  ];
  const device = await openAnalytics(items, await createMailroom(TWO_MAILROOMS));

  await press('Month', 'tab');
  await press(/^Month, /);
  await press(formatMonth(LAST_MONTH), 'radio');
  await press('Mailroom, All mailrooms');
  await press('North Hall', 'radio');
  await screen.findByLabelText('ParcelCo, 1 package, 100%');
  await press('Export');
  await press('Export as CSV');

  await waitFor(() => expect(device.state.sharedFiles).toHaveLength(1));
  const [{fileName, bytes}] = device.state.sharedFiles;
  expect(fileName).toBe(`postnook-packages-north-hall-${LAST_MONTH}.csv`);
  expect(String(Buffer.from(bytes)).split('\r\n').slice(1)).toEqual([expect.stringContaining(',ParcelCo,'), '']);
});

test('says so instead of sharing an empty file', async () => {
  const device = await openAnalytics([]);

  await press('Export');
  await press('Export for Excel');

  await screen.findByText('There are no packages in this period to export');
  expect(device.state.sharedFiles).toEqual([]);
});

test("opens last month's report by person and by business, and exports it", async () => {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({name: 'Ana Ruiz', businessName: 'Lumen Labs'});
  const ben = await mailroom.addRecipient({name: 'Ben Okafor', businessName: 'Lumen Labs'});
  const items = [{recipientId: ana.id}, {recipientId: ana.id, isLetter: true}, {recipientId: ben.id}];
  const device = await openAnalytics(
    items.map(item => ({...item, receivedAt: TIME_IN_LAST_MONTH})),
    mailroom,
  );

  await press(/^Monthly report/);
  await screen.findByText('1 parcel · 1 letter');
  await press('Businesses', 'tab');
  await screen.findByText('2 parcels · 1 letter');
  await press('Export');
  await press('Export for Excel');

  await waitFor(() =>
    expect(device.state.sharedFiles).toMatchObject([{fileName: `postnook-report-${LAST_MONTH}.xlsx`}]),
  );
});

test("subscribes despite a lost response, apart from a colleague's subscription", async () => {
  const mailroom = await createMailroom();
  const colleague = await mailroom.addStaffUser({role: 'admin'});
  await mailroom.callAs(colleague.id, 'setReportSubscription', {isSubscribed: true});
  await openAnalytics([], mailroom);
  await press(/^Monthly report/);
  const toggle = await screen.findByRole('switch', {name: 'E-mail it to me', checked: false});
  loseNextResponse('setReportSubscription');

  fireEvent(toggle, 'valueChange', true);

  await screen.findByText('That did not work. Check your connection and try again.');
  expect(await screen.findByRole('switch', {name: 'E-mail it to me', checked: true})).toBeOnTheScreen();
});

test('shows a report that the mail server rejected, and resends it', async () => {
  const mailroom = await createMailroom();
  await mailroom.setDocument(`staffUsers/${mailroom.admin.id}`, {nextReportMonth: addCalendarMonths(LAST_MONTH, -1)});
  await mailroom.setSmtpReplyCode(550);
  await mailroom.runMonthlyReportJob();
  await mailroom.setSmtpReplyCode(250);
  await openAnalytics([], mailroom);
  await press(/^Monthly report/);
  await screen.findByText('Monthly report not delivered');

  await press('Resend');

  await waitFor(() => expect(screen.queryByText('Monthly report not delivered')).not.toBeOnTheScreen());
  await waitFor(async () => expect(await mailroom.getEmails()).toMatchObject([{address: mailroom.admin.email}]));
});
