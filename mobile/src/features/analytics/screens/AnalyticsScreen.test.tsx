import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {DAY_MS} from '@postnook/domain/shared/time';
import {screen, waitFor} from '@testing-library/react-native';

async function openAnalytics(items) {
  const mailroom = await createMailroom();
  await Promise.all(items.map(item => mailroom.addItem(item)));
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

test('shares the packages of the chosen period as a CSV file', async () => {
  const device = await openAnalytics([buildAgedItem(1, {carrier: 'ParcelCo'}), buildAgedItem(40, {carrier: 'UPS'})]);

  await press('Export');
  await press('Export CSV');

  await waitFor(() => expect(device.state.sharedFiles).toHaveLength(1));
  expect(device.state.sharedFiles[0].text.split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFReceived,/),
    expect.stringContaining(',ParcelCo,'),
    '',
  ]);
});

test('says so instead of sharing an empty file', async () => {
  const device = await openAnalytics([]);

  await press('Export');
  await press('Export CSV');

  await screen.findByText('There are no packages in this period to export');
  expect(device.state.sharedFiles).toEqual([]);
});
