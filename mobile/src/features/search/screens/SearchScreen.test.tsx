import {createMailroom, fillIn, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {fireEvent, screen} from '@testing-library/react-native';

const ALL_FIELDS_LABEL = 'Name, unit or tracking number';

async function openSearch(mailroom) {
  await launchApp(mailroom);
  await press('Packages', 'tab');
  await press('Search');
}

/** Waits for the search to finish, and returns the name on each result. */
async function findResultNames() {
  await screen.findByRole('button', {name: /removed packages$/});
  return screen
    .queryAllByRole('button', {name: / · (Unmatched|Picked up|Removed)/})
    .map(row => row.props.accessibilityLabel.split(' · ')[0]);
}

test('acceptance check 5: "parcelco" in carrier mode returns only the items with that carrier', async () => {
  const mailroom = await createMailroom();
  await mailroom.addItem({recipientNameRaw: 'Leo Park', carrier: 'PARCELCO', status: 'picked_up', receivedAt: 1000});
  await mailroom.addItem({recipientNameRaw: 'Ana Ruiz', carrier: 'ParcelCo'});
  await mailroom.addItem({recipientNameRaw: 'Mia Chen', carrier: 'UPS', retailer: 'ParcelCo', senderName: 'ParcelCo'});
  await openSearch(mailroom);

  await press('Carrier');
  await fillIn('Carrier, such as UPS', 'parcelco');

  expect(await findResultNames()).toEqual(['Ana Ruiz', 'Leo Park']);
});

test('finds a renamed recipient’s package by the new name and another word', async () => {
  const mailroom = await createMailroom();
  const {id: recipientId} = await mailroom.addRecipient({name: 'Ana Novák'});
  await mailroom.addItem({recipientId, recipientNameRaw: 'Ana Ruiz', carrier: 'UPS', status: 'picked_up'});
  await mailroom.addItem({recipientNameRaw: 'Leo Park', carrier: 'UPS'});
  await openSearch(mailroom);

  await fillIn(ALL_FIELDS_LABEL, 'ups novak');

  expect(await screen.findByRole('button', {name: /^Ana Novák · UPS/})).toBeOnTheScreen();
});

test('a person’s name leads straight to their pickup', async () => {
  const mailroom = await createMailroom();
  const {id: recipientId} = await mailroom.addRecipient({name: 'Ana Ruiz'});
  await mailroom.addItem({recipientId, status: 'awaiting_pickup'});
  await openSearch(mailroom);

  await fillIn(ALL_FIELDS_LABEL, 'ana');
  await press('Start a pickup for Ana Ruiz');

  expect(await screen.findByLabelText('Pickup code')).toBeOnTheScreen();
});

test('a scanned barcode finds its package, and a routing barcode does not end the scan', async () => {
  const mailroom = await createMailroom();
  await mailroom.addItem({recipientNameRaw: 'Ana Ruiz', trackingNumber: '1ZV184550398513969'});
  await mailroom.addItem({recipientNameRaw: 'Leo Park', trackingNumber: '1Z420F080146234315'});
  await openSearch(mailroom);
  await press('Scan a barcode');

  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', {data: '42076131'});
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', {data: '1ZV184550398513969'});

  expect(await findResultNames()).toEqual(['Ana Ruiz']);
});

test('a removed package shows only when asked for', async () => {
  const mailroom = await createMailroom();
  await mailroom.addItem({recipientNameRaw: 'Ana Ruiz', status: 'voided'});
  await openSearch(mailroom);
  await fillIn(ALL_FIELDS_LABEL, 'ruiz');
  await screen.findByText('No packages match “ruiz”');

  await press('Include removed packages');

  expect(await screen.findByRole('button', {name: /^Ana Ruiz .* Removed/})).toBeOnTheScreen();
});

test('Search older reaches a match behind a page of near misses', async () => {
  const mailroom = await createMailroom();
  await mailroom.addItem({recipientNameRaw: 'Ana Ruiz', senderName: 'Internationale', receivedAt: 1000});
  await mailroom.addItemsInBatch(Array(200).fill({senderName: 'International'}));
  await openSearch(mailroom);
  await fillIn(ALL_FIELDS_LABEL, 'internationale');

  await press('Search older');

  expect(await screen.findByRole('button', {name: /^Ana Ruiz/})).toBeOnTheScreen();
});

test('a result shows a change that was made from its detail', async () => {
  const mailroom = await createMailroom();
  await mailroom.addItem({recipientNameRaw: 'Ana Ruiz', status: 'held'});
  await openSearch(mailroom);
  await fillIn(ALL_FIELDS_LABEL, 'ruiz');
  await press(/^Ana Ruiz .* Held/);
  await press('End hold');
  await screen.findByText('Hold ended');

  await press('Back');

  expect(await screen.findByRole('button', {name: /^Ana Ruiz .* Awaiting pickup/})).toBeOnTheScreen();
});

test('offline, it searches the saved lists', async () => {
  const mailroom = await createMailroom();
  await mailroom.addItem({recipientNameRaw: 'Ana Ruiz', carrier: 'UPS'});
  await mailroom.addItem({recipientNameRaw: 'Leo Park', carrier: 'DHL'});
  const device = await launchApp(mailroom);
  await press('Packages', 'tab');
  await screen.findByText('Ana Ruiz');
  await device.setOnline(false);

  await press('Search');
  await fillIn(ALL_FIELDS_LABEL, 'dhl');

  expect(await findResultNames()).toEqual(['Leo Park']);
});

test('"Unit 2" lists unit 2 before a newer package of unit 21', async () => {
  const mailroom = await createMailroom();
  await mailroom.addItem({recipientNameRaw: 'Ana Ruiz', unitRaw: '2', receivedAt: 1000});
  await mailroom.addItem({recipientNameRaw: 'Leo Park', unitRaw: '21'});
  await openSearch(mailroom);

  await fillIn(ALL_FIELDS_LABEL, 'Unit 2');

  expect(await findResultNames()).toEqual(['Ana Ruiz', 'Leo Park']);
});

test('a row shows the field that matched', async () => {
  const mailroom = await createMailroom();
  await mailroom.addItem({recipientNameRaw: 'Ana Ruiz', senderName: 'Müller International'});
  await openSearch(mailroom);

  await fillIn(ALL_FIELDS_LABEL, 'ana muller');

  expect(await screen.findByText('Sender: Müller International')).toBeOnTheScreen();
});

test('three digits get a hint that a tracking number needs four', async () => {
  await openSearch(await createMailroom());

  await fillIn(ALL_FIELDS_LABEL, '784');

  expect(await screen.findByText('For a tracking number, type at least its last 4 digits')).toBeOnTheScreen();
});

test('the number on a box finds its package, ahead of the unit with that number', async () => {
  const mailroom = await createMailroom();
  await mailroom.addItem({recipientNameRaw: 'Ana Ruiz', packageNumber: 418, receivedAt: 1000});
  await mailroom.addItem({recipientNameRaw: 'Leo Park', unitRaw: '418'});
  await mailroom.addItem({recipientNameRaw: 'Mia Chen', packageNumber: 418, status: 'picked_up'});
  await launchApp(mailroom);
  await press('Search');

  await fillIn(ALL_FIELDS_LABEL, '418');

  expect(await findResultNames()).toEqual(['Ana Ruiz', 'Leo Park']);
});
