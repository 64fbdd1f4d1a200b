import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {attestAndConfirm, createPickupMailroom, openPickup, scanQrCode} from '@postnook/dev/app/testing/pickupSteps';
import {formatQrPayload} from '@postnook/domain/pickups/qrPayload';
import {fireEvent, screen} from '@testing-library/react-native';

async function scanCard(data) {
  const {mailroom} = await createPickupMailroom({externalId: 'S-00412'});
  await launchApp(mailroom);
  await press('Pickup');
  await screen.findByText(/or at their ID card$/);
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', {data});
}

test("an ID card opens its holder's pickup", async () => {
  await scanCard('S00412');

  expect(await screen.findByRole('heading', {name: 'Ana Ruiz'})).toBeOnTheScreen();
});

test('an unknown card is refused', async () => {
  await scanCard('S00999');

  expect(await screen.findByText('That is not a pickup code or a known ID card')).toBeOnTheScreen();
});

test("a parcel's barcode is ignored", async () => {
  await scanCard('1Z999AA10123456784');

  expect(screen.queryByText('That is not a pickup code or a known ID card')).not.toBeOnTheScreen();
});

test("a merged record's QR code opens the record that replaced it", async () => {
  const mailroom = await createMailroom();
  const kept = await mailroom.addRecipient({name: 'Ana Ruiz'});
  const merged = await mailroom.addRecipient({name: 'Ana Torres', archived: true, mergedIntoId: kept.id});
  await mailroom.addItem({recipientId: kept.id, status: 'awaiting_pickup'});
  await launchApp(mailroom);
  await press('Pickup');

  await scanQrCode(formatQrPayload({recipientId: merged.id, code: '123456'}));

  expect(await screen.findByRole('heading', {name: 'Ana Ruiz'})).toBeOnTheScreen();
});

test('a recipient without an e-mail address collects with a proof other than a code', async () => {
  const {mailroom, getStatusByCarrier} = await createPickupMailroom({email: null});
  await launchApp(mailroom);
  await openPickup('Ana Ruiz');
  await screen.findByRole('tab', {name: 'Attest'});
  expect(screen.queryByRole('tab', {name: 'Code'})).not.toBeOnTheScreen();

  await attestAndConfirm(2);

  await screen.findByText(/^2 packages picked up/);
  expect(await getStatusByCarrier()).toEqual({UPS: 'picked_up', FedEx: 'picked_up'});
});

test('shows the desk note', async () => {
  const {mailroom} = await createPickupMailroom({deskNote: 'Carry heavy parcels up'});
  await launchApp(mailroom);

  await openPickup('Ana Ruiz');

  expect(await screen.findByText('Carry heavy parcels up')).toBeOnTheScreen();
});

test('records the member of the household who collects their package', async () => {
  const {mailroom, ana} = await createPickupMailroom({householdNames: ['Marta Ruiz']});
  await mailroom.addItem({recipientId: ana.id, status: 'awaiting_pickup', householdName: 'Marta Ruiz'});
  await launchApp(mailroom);
  await openPickup('Ana Ruiz');
  await screen.findByText('For Marta Ruiz');

  await press('Marta Ruiz, Household', 'radio');
  await attestAndConfirm(3);

  await screen.findByText(/^3 packages picked up/);
  expect(await mailroom.listDocuments('pickupProofs')).toMatchObject([{collectedByName: 'Marta Ruiz'}]);
});
