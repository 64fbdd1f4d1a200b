import {randomUUID} from 'node:crypto';
import {createMailroom, fillIn, launchApp, press, startApp} from '@postnook/dev/app/testing/launchApp';
import {loseNextResponse} from '@postnook/dev/app/testing/loseNextResponse';
import {FRONT_DESK, NORTH_HALL} from '@postnook/dev/testing/mailrooms';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

const SHELVES = {shelves: ['A3', 'C2']};

function addPackages(mailroom, fieldsByName) {
  return Promise.all(
    Object.entries(fieldsByName).map(([recipientNameRaw, fields]) =>
      mailroom.addItem({recipientNameRaw, location: 'A3', ...fields}),
    ),
  );
}

async function chooseShelfAction(action) {
  await press('Shelves');
  await press(/^A3, /);
  await press(action);
}

function scanBarcode(data) {
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', {data});
}

test('Packages counts each shelf and lists the chosen one', async () => {
  const mailroom = await createMailroom(SHELVES);
  await addPackages(mailroom, {Ana: {}, Ben: {}, Cy: {location: 'Fridge'}, Dee: {location: null}});
  await launchApp(mailroom);
  await press('Packages', 'tab');

  await press('Any shelf');
  await screen.findByRole('radio', {name: 'A3, 2 packages'});
  await screen.findByRole('radio', {name: 'No shelf, 1 package'});
  await press('Fridge, 1 package', 'radio');

  expect(await screen.findByText('Not checked yet')).toBeOnTheScreen();
  expect(await screen.findByText('Cy')).toBeOnTheScreen();
  expect(screen.queryByText('Ana')).not.toBeOnTheScreen();
});

test('a desk without shelves has no shelf controls', async () => {
  await launchApp(await createMailroom());
  await screen.findByRole('button', {name: 'Outbound'});
  expect(screen.queryByRole('button', {name: 'Shelves'})).not.toBeOnTheScreen();

  await press('Packages', 'tab');

  await screen.findByText('No packages waiting');
  expect(screen.queryByRole('button', {name: 'Any shelf'})).not.toBeOnTheScreen();
});

test('a check survives a restart, a colleague’s changes and a lost response', async () => {
  const mailroom = await createMailroom(SHELVES);
  const [, , returnedItem, missingItem] = await addPackages(mailroom, {
    Ana: {packageNumber: 1},
    Ben: {packageNumber: 2},
    Cy: {},
    Dee: {},
  });
  const device = await launchApp(mailroom);
  await chooseShelfAction('Check this shelf');
  await press(/^Ana/, 'checkbox');
  await press('Enter a number');
  await fillIn('Number on the box', '2');
  await press('This one is here');
  await screen.findByRole('checkbox', {name: /^Ben/, checked: true});

  startApp(device);
  const change = {action: 'return_to_sender'};
  await mailroom.callAs(mailroom.admin.id, 'changeItems', {changeId: randomUUID(), itemIds: [returnedItem.id], change});
  await addPackages(mailroom, {Eve: {}});
  await chooseShelfAction('Continue the check');
  await screen.findByLabelText('3 of 4 found');
  loseNextResponse('finishShelfCheck');
  await press('Finish · 1 missing');
  await press('Finish check');
  await screen.findByText(/^That did not work/);
  await press('Finish · 1 missing');
  await press('Finish check');

  await screen.findByText('3 found, 1 missing');
  const events = await mailroom.listDocuments('itemEvents');
  expect(events.filter(event => event.kind === 'missing')).toMatchObject([{itemId: missingItem.id}]);
  await press('Done');
  expect(await screen.findByRole('button', {name: /^A3, 4 packages\sChecked just now by Jo Marsh/})).toBeOnTheScreen();
});

test('a check takes ticks and scans offline, and finishes once the phone is online', async () => {
  const mailroom = await createMailroom(SHELVES);
  await addPackages(mailroom, {Ana: {}, Ben: {trackingNumber: 'TBA310568030812'}});
  const device = await launchApp(mailroom);
  await chooseShelfAction('Check this shelf');
  await screen.findByLabelText('0 of 2 found');
  await act(() => device.setOnline(false));

  await press(/^Ana/, 'checkbox');
  await press('Scan barcodes');
  await screen.findByTestId('camera');
  scanBarcode('TBA310568030812');
  await press('Done');
  await screen.findByRole('button', {name: 'Finish · all found', disabled: true});
  await act(() => device.setOnline(true));
  await screen.findByRole('button', {name: 'Finish · all found', disabled: false});
  await press('Finish · all found');

  expect(await screen.findByText('All 2 packages are there.')).toBeOnTheScreen();
});

test('scanning ticks a package, and one tap corrects each that is here by mistake', async () => {
  const mailroom = await createMailroom({mailrooms: [{...FRONT_DESK, ...SHELVES}, NORTH_HALL]});
  await addPackages(mailroom, {
    Ana: {trackingNumber: 'TBA310568030811'},
    Dee: {trackingNumber: 'TBA310568030815', mailroomId: NORTH_HALL.id},
    Ben: {trackingNumber: 'TBA310568030812', location: 'C2'},
    Cy: {trackingNumber: 'TBA310568030813', location: 'C2', status: 'picked_up', closedAt: Date.now() - 1000},
  });
  await launchApp(mailroom);
  await chooseShelfAction('Check this shelf');
  await press('Scan barcodes');
  await screen.findByTestId('camera');
  await screen.findByLabelText('0 of 1 found');

  ['TBA310568030811', '42043201', 'TBA310568030815', 'TBA310568030814', 'TBA310568030813', 'TBA310568030812'].forEach(
    scanBarcode,
  );
  await screen.findByText('Recorded on C2');
  await press('Keep here: Ben');
  await screen.findByLabelText('2 of 2 found');
  await press('Done');
  await press('Log again: Cy');
  await screen.findByLabelText('3 of 3 found');
  await screen.findByText('Recorded at North Hall');
  await press('Keep here: Dee');
  await screen.findByLabelText('4 of 4 found');
  await screen.findByText('Not on record');
  await press(/^Dismiss Barcode/);
  await press('Finish · all found');

  expect(await screen.findByText('All 4 packages are there.')).toBeOnTheScreen();
});

test('a missing package needs attention until it is found', async () => {
  const mailroom = await createMailroom(SHELVES);
  const {id: recipientId} = await mailroom.addRecipient();
  const item = await mailroom.addItem({recipientId, status: 'awaiting_pickup', location: 'A3', isMissing: true});
  await launchApp(mailroom);

  await press(/^1 missing/);
  await press(/^Ana Ruiz.*Missing/);
  await press('Record pickup');
  await screen.findByRole('checkbox', {name: /Missing/});
  await press('Back');
  await press('Found it');
  await press('Shelf C2');

  await screen.findByText('Found on a shelf');
  expect(await mailroom.getItem(item.id)).toMatchObject({isMissing: false, location: 'C2'});
});

test('Review and Home offer to notify a missing package only once it is found', async () => {
  const mailroom = await createMailroom(SHELVES);
  const {id: recipientId} = await mailroom.addRecipient();
  const {id: batchId} = await mailroom.addBatch({staffId: mailroom.staff.id, itemCount: 1});
  const fields = {recipientId, status: 'awaiting_notification', location: 'A3', isMissing: true};
  await mailroom.addItem(fields);
  await mailroom.addItem({...fields, batchId, inReview: true});
  await launchApp(mailroom);
  await screen.findByRole('button', {name: /^2 missing/});
  expect(screen.queryByRole('button', {name: 'Notify all'})).not.toBeOnTheScreen();

  await press(/^Resume batch/);
  await screen.findByText('1 missing package is left out until it is found');
  await press('Found it');
  await press('Shelf C2');

  expect(await screen.findByRole('button', {name: 'Notify all · 1 person'})).toBeOnTheScreen();
});

test('a rename survives a lost response, and the camera follows it', async () => {
  const mailroom = await createMailroom(SHELVES);
  await addPackages(mailroom, {Ana: {}, Ben: {}});
  await launchApp(mailroom, mailroom.admin);
  await press('Scan packages');
  await press('Choose shelf');
  await press('Shelf A3');
  await press('Close');

  await chooseShelfAction('Rename');
  await fillIn('New name', 'c2');
  await press('Rename shelf');
  await screen.findByText('There is already a shelf called C2.');
  await fillIn('New name', 'Cage');
  loseNextResponse('renameShelf');
  await press('Rename shelf');
  await screen.findByText(/^That did not work/);
  await press('Rename shelf');

  await screen.findByRole('button', {name: /^Cage, 2 packages/});
  await waitFor(() => expect(screen.queryByRole('button', {name: /^A3, /})).not.toBeOnTheScreen());
  await press('Back');
  await press('Scan packages');
  expect(await screen.findByRole('button', {name: /^Shelf Cage/})).toBeOnTheScreen();
});
