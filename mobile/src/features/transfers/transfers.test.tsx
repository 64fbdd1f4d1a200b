import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {loseNextResponse} from '@postnook/dev/app/testing/loseNextResponse';
import {attestAndConfirm, openPickup, scanQrCode} from '@postnook/dev/app/testing/pickupSteps';
import {IN_TRANSIT_TO_NORTH, NORTH_HALL, TWO_MAILROOMS} from '@postnook/dev/testing/mailrooms';
import {requestPickupCode} from '@postnook/dev/testing/pickupCodes';
import {formatQrPayload} from '@postnook/domain/pickups/qrPayload';
import {screen, waitFor} from '@testing-library/react-native';

const trackingNumber = '1Z999AA10123456784';

async function setUpMailroom(itemFields) {
  const mailroom = await createMailroom(TWO_MAILROOMS);
  const {id: recipientId} = await mailroom.addRecipient({name: 'Ana Ruiz'});
  const addWaitingItem = fields =>
    mailroom.addItem({status: 'awaiting_pickup', recipientId, notifiedAt: 1, carrier: 'UPS', ...fields});
  const item = await addWaitingItem({trackingNumber, packageNumber: 12, ...itemFields});
  return {mailroom, item, recipientId, addWaitingItem};
}

test('a package is sent to another mailroom, and the move is undone', async () => {
  const {mailroom, item} = await setUpMailroom({location: 'A1'});
  await launchApp(mailroom);
  await press('Awaiting pickup: 1');
  await press(/^Ana Ruiz/);
  await press('More');
  await press('Move to another mailroom');

  await press(/^North Hall/);
  await screen.findByText(/^Sent from Front desk/);
  expect(screen.queryByRole('button', {name: 'Record pickup'})).not.toBeOnTheScreen();
  await press('Undo move');

  await screen.findByRole('button', {name: 'Record pickup'});
  expect(await mailroom.getItem(item.id)).toMatchObject({mailroomId: 'main', location: 'A1'});
});

test('a selection is sent to another mailroom, except for an outbound package', async () => {
  const {mailroom, addWaitingItem} = await setUpMailroom({});
  await addWaitingItem({});
  const outboundItem = await mailroom.addItem({direction: 'outbound'});
  await launchApp(mailroom);
  await press('Packages', 'tab');
  await press('Select packages');
  await press('Select all');
  await screen.findByText('3 selected');

  await press('Other mailroom');
  await press(/^North Hall/);

  await screen.findByText('2 packages on their way to North Hall');
  expect(await mailroom.getItem(outboundItem.id)).toMatchObject({mailroomId: 'main'});
});

test('a missing package of another mailroom is recorded as here, and staff tell a recipient without e-mail', async () => {
  const mailroom = await createMailroom(TWO_MAILROOMS);
  const {id: recipientId} = await mailroom.addRecipient({name: 'Edith Vane', email: null});
  const fields = {status: 'awaiting_pickup', carrier: 'DHL', mailroomId: 'north', isMissing: true};
  const item = await mailroom.addItem({...fields, recipientId});
  await launchApp(mailroom);
  await openPickup('Edith Vane');
  await press(/^DHL/);
  await press('More');
  await press('Move to another mailroom');

  await press(/^It is already here/);

  await screen.findByText('No e-mail for Edith Vane. Please tell them yourself.');
  expect(await mailroom.getItem(item.id)).toMatchObject({mailroomId: 'main', transfer: null, isMissing: false});
});

test('one tap marks the arrival and tells the recipient once, although its response is lost', async () => {
  const {mailroom} = await setUpMailroom(IN_TRANSIT_TO_NORTH);
  await launchApp(mailroom, mailroom.staff, 'north');
  await press(/^1 coming here/);
  loseNextResponse('transferItems');

  await press('Mark the package for Ana Ruiz as arrived');

  await screen.findByText('Nothing is in transit');
  await waitFor(async () =>
    expect(await mailroom.getEmails()).toMatchObject([{subject: 'Your package is now at North Hall'}]),
  );
});

test('scanning the barcode marks the arrival on the chosen shelf', async () => {
  const {mailroom} = await setUpMailroom(IN_TRANSIT_TO_NORTH);
  await launchApp(mailroom, mailroom.staff, 'north');
  await press(/^1 coming here/);
  await press(/^Shelf for arrivals/);
  await press('Shelf N1');
  await press('Scan arrivals');

  await scanQrCode(trackingNumber);

  await screen.findByText('Everything has arrived');
  expect(await mailroom.listDocuments('items')).toMatchObject([{transfer: null, location: 'N1'}]);
});

test('a photo of the label in a batch marks the arrival and leaves no duplicate', async () => {
  const {mailroom, item, recipientId} = await setUpMailroom(IN_TRANSIT_TO_NORTH);
  const {id: batchId} = await mailroom.addBatch({itemCount: 1, mailroomId: 'north'});
  const fields = {status: 'awaiting_notification', recipientId, batchId, inReview: true, mailroomId: 'north'};
  const copy = await mailroom.addItem({...fields, trackingNumber, location: 'N2'});
  await launchApp(mailroom, mailroom.staff, 'north');
  await press(/^Resume batch/);

  await press('Mark as arrived');

  await screen.findByText('Arrived at North Hall');
  expect(await mailroom.getItem(item.id)).toMatchObject({transfer: null, location: 'N2', packageNumber: 12});
  expect(await mailroom.getItem(copy.id)).toMatchObject({status: 'voided'});
});

test('Pickup hands over what is here, and says what waits elsewhere', async () => {
  const {mailroom, item, addWaitingItem} = await setUpMailroom({mailroomId: 'north'});
  await addWaitingItem({carrier: 'DHL'});
  await launchApp(mailroom);
  await openPickup('Ana Ruiz');
  await screen.findByText('Waiting elsewhere');

  await attestAndConfirm(1);

  expect(await screen.findByText('Still waiting: 1 at North Hall')).toBeOnTheScreen();
  expect(await mailroom.getItem(item.id)).toMatchObject({status: 'awaiting_pickup'});
});

test('a QR code whose packages are all elsewhere shows where to go', async () => {
  const {mailroom, recipientId} = await setUpMailroom({mailroomId: 'north'});
  const code = await requestPickupCode(mailroom, recipientId);
  await launchApp(mailroom);
  await press('Pickup');

  await scanQrCode(formatQrPayload({recipientId, code}));

  expect(await screen.findByText('Nothing to collect here')).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(NORTH_HALL.directions))).toBeOnTheScreen();
});
