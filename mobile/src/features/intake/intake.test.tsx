import {scanLabels} from '@postnook/dev/app/testing/intakeSteps';
import {createMailroom, fillIn, launchApp, press, startApp, testCamera} from '@postnook/dev/app/testing/launchApp';
import {screen, waitFor} from '@testing-library/react-native';

function buildLabel(name, fields = {}) {
  return {recipientNameRaw: {value: name, confidence: 0.98}, ...fields};
}

test('acceptance check 2: a label for "A. Ruiz 4B" matches Ana Ruiz and awaits notification', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Ana Ruiz', unit: '4B'});
  await launchApp(mailroom);
  testCamera.photoUri = 'dev/fixtures/a-ruiz-4b.jpg';

  await press('Scan packages');
  await press('Take photo');
  await press('Done');

  expect(await screen.findByRole('button', {name: /^Ana Ruiz.*Awaiting notification · 90% match$/})).toBeOnTheScreen();
});

test('acceptance check 3: Notify all on 3 items for 2 recipients sends 2 e-mails', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Ana Ruiz', email: 'ana@example.com'});
  await mailroom.addRecipient({name: 'Leo Park', email: 'leo@example.com'});
  await launchApp(mailroom);
  await scanLabels(mailroom, buildLabel('Ana Ruiz'), buildLabel('Leo Park'), buildLabel('Ana Ruiz'));
  await press('Done');

  await press('Notify all · 2 people');

  await screen.findByText('2 people notified');
  expect((await mailroom.getEmails()).map(email => email.address).sort()).toEqual([
    'ana@example.com',
    'leo@example.com',
  ]);
  expect(await screen.findByRole('button', {name: 'Awaiting pickup: 3'})).toBeOnTheScreen();
});

test('acceptance check 4: after a timed-out extraction, the details are entered by hand and saved', async () => {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({name: 'Ana Ruiz', unit: '4B'});
  await mailroom.setExtractionTimeout(100);
  await launchApp(mailroom);
  await scanLabels(mailroom, 'timeout');
  await press('Done');

  await press('Enter details manually');
  await fillIn('Carrier', 'ParcelCo');
  await press(/^Choose recipient/);
  await fillIn('Name, unit or business', '4b');
  await press(/^Ana Ruiz/);
  await press('Save');

  await screen.findByRole('button', {name: 'Notify all · 1 person'});
  expect(await mailroom.listDocuments('items')).toMatchObject([{carrier: 'ParcelCo', recipientId: ana.id}]);
});

test('the shelf stays set from shot to shot', async () => {
  const mailroom = await createMailroom({shelves: ['A1', 'B2']});
  await mailroom.enqueueExtractions(buildLabel('Ana Ruiz'), buildLabel('Leo Park'));
  await launchApp(mailroom);
  await press('Scan packages');
  await press('Choose shelf');
  await press('Shelf B2');

  await press('Take photo');
  await press('Take photo');

  await waitFor(async () =>
    expect(await mailroom.listDocuments('items')).toMatchObject([{location: 'B2'}, {location: 'B2'}]),
  );
});

test('one tap on a suggestion matches the package', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Ana Ruiz'});
  await launchApp(mailroom);
  await scanLabels(mailroom, buildLabel('A. Ruiz'));
  await press('Done');

  await press('Choose Ana Ruiz');

  expect(await screen.findByRole('button', {name: 'Notify all · 1 person'})).toBeOnTheScreen();
});

test('a field read with low confidence is marked for checking', async () => {
  const mailroom = await createMailroom();
  await launchApp(mailroom);
  await scanLabels(mailroom, buildLabel('Ana Ruiz', {senderName: {value: 'Wayf4ir', confidence: 0.69}}));

  await press('Done');

  expect(await screen.findByText('Sender · check')).toBeOnTheScreen();
});

test('a tracking number that is already open gets a warning', async () => {
  const mailroom = await createMailroom();
  await mailroom.addItem({trackingNumber: 'TBA333656997000'});
  await launchApp(mailroom);
  await scanLabels(mailroom, buildLabel('Ana Ruiz', {trackingNumber: {value: 'TBA333656997000', confidence: 1}}));

  await press('Done');

  expect(await screen.findByText('This tracking number is already here')).toBeOnTheScreen();
});

test('a removed shot leaves the batch', async () => {
  const mailroom = await createMailroom();
  await launchApp(mailroom);
  await scanLabels(mailroom, buildLabel('Ana Ruiz'));

  await press('Photo 1: Choose');
  await press('Remove this photo');

  await waitFor(async () => expect(await mailroom.listDocuments('items')).toMatchObject([{status: 'voided'}]));
  expect(await screen.findByLabelText('0 of 50 photos')).toBeOnTheScreen();
});

test('a failed shot says so and keeps the earlier ones', async () => {
  const mailroom = await createMailroom();
  await launchApp(mailroom);
  await scanLabels(mailroom, buildLabel('Ana Ruiz'));
  testCamera.isFailing = true;

  await press('Take photo');

  expect(await screen.findByText(/That photo was not taken/)).toBeOnTheScreen();
  expect(screen.getByLabelText('1 of 50 photos')).toBeOnTheScreen();
});

test('the shutter stops at 50 photos', async () => {
  const mailroom = await createMailroom();
  const device = await launchApp(mailroom);
  device.state.libraryPhotoUris = Array(50).fill('dev/fixtures/labels/001.jpg');
  await press('Scan packages');
  await device.setOnline(false);

  await press('Add from photo library');

  await screen.findByText('The batch is full. Tap Done.');
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
});

test('without camera permission, the screen explains why and opens the system settings', async () => {
  const device = await launchApp(await createMailroom());
  testCamera.isPermitted = false;
  await press('Scan packages');
  await screen.findByText('Postnook needs the camera');

  await press('Open settings');

  expect(device.state.systemSettingsOpenCount).toBe(1);
});

test('a package can be added by hand, without a photo', async () => {
  const mailroom = await createMailroom();
  await launchApp(mailroom);
  await press('Scan packages');

  await press('Add by hand');
  await fillIn('Name on label', 'Flowers for 4B');
  await press('Save');

  await screen.findByLabelText('1 of 50 photos');
  expect(await mailroom.listDocuments('items')).toMatchObject([{recipientNameRaw: 'Flowers for 4B', photoKey: null}]);
});

test('leaving an edited form asks first', async () => {
  await launchApp(await createMailroom());
  await press('Scan packages');
  await press('Add by hand');
  await fillIn('Notes', 'Dented');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an unfinished batch is resumed from Home after a relaunch', async () => {
  const mailroom = await createMailroom();
  const device = await launchApp(mailroom);
  await scanLabels(mailroom, buildLabel('Ana Ruiz'));
  await waitFor(() => expect(device.services.captureFiles.files.size).toBe(0));

  startApp(device);
  await press(/^Resume batch of 1 package/);

  expect(await screen.findByText('Review 1 package')).toBeOnTheScreen();
});

test("an admin adds an unknown addressee from the review, starting from the label's name and unit", async () => {
  const mailroom = await createMailroom();
  await launchApp(mailroom, mailroom.admin);
  await scanLabels(mailroom, buildLabel('Ana Ruiz', {unitRaw: {value: '4B', confidence: 0.98}}));
  await press('Done');
  await press('Choose recipient');
  await fillIn('Name, unit or business', 'Ana');

  await press('Add a new recipient');
  await fillIn('E-mail', 'ana@example.com');
  await press('Save');

  expect(await screen.findByRole('button', {name: /^Ana Ruiz · Unit 4B.*Awaiting notification/})).toBeOnTheScreen();
});

test('staff are told that an admin adds an unknown addressee', async () => {
  const mailroom = await createMailroom();
  await launchApp(mailroom);
  await scanLabels(mailroom, buildLabel('Ana Ruiz'));
  await press('Done');
  await press('Choose recipient');

  await fillIn('Name, unit or business', 'Ana');

  expect(await screen.findByText(/^Someone new\?/)).toBeOnTheScreen();
});

test('an admin’s picker offers to add a recipient before a search', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Leo Park'});
  await launchApp(mailroom, mailroom.admin);
  await scanLabels(mailroom, buildLabel('Ana Ruiz'));
  await press('Done');

  await press('Choose recipient');

  expect(await screen.findByText('Add a new recipient')).toBeOnTheScreen();
});

test('a suggestion says what it shares with the label', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Tara Ebert', unit: '2109'});
  await mailroom.addRecipient({name: 'Tariq Evert', unit: '804'});
  await launchApp(mailroom);
  await scanLabels(mailroom, buildLabel('Tariq Ebert', {unitRaw: {value: 'Apt 2109', confidence: 0.98}}));

  await press('Done');

  const subtitles = await screen.findAllByText(/^Same /);
  expect(subtitles[0]).toHaveTextContent('Same surname · Same unit (2109)');
  expect(subtitles[1]).toHaveTextContent('Same first name · Unit 804');
});
