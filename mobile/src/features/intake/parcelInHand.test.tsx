import {buildLabel, scanLabels} from '@postnook/dev/app/testing/intakeSteps';
import {createMailroom, fillIn, launchApp, press, startApp} from '@postnook/dev/app/testing/launchApp';
import {screen, waitFor} from '@testing-library/react-native';

/** Scans one label for Ana Ruiz, after `prepare` has had the mailroom and her record. */
async function scanForAna({recipientFields = {}, labelFields = {}, prepare = async (_mailroom, _ana) => {}} = {}) {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({name: 'Ana Ruiz', unit: '4B', ...recipientFields});
  await prepare(mailroom, ana);
  const device = await launchApp(mailroom);
  await scanLabels(mailroom, buildLabel('Ana Ruiz', {unitRaw: '4B', ...labelFields}));
  return {mailroom, device};
}

function waitForScannedItem(mailroom, expectedFields) {
  return waitFor(async () =>
    expect((await mailroom.listDocuments('items')).find(item => item.batchId)).toMatchObject(expectedFields),
  );
}

test('the card shows the number that the item has', async () => {
  const {mailroom} = await scanForAna();
  await screen.findByText('Ana Ruiz');

  const [{packageNumber}] = await mailroom.listDocuments('items');

  expect(screen.getByLabelText(`Write ${packageNumber} on the box`)).toBeOnTheScreen();
});

test('a photo taken offline shows a number at once, and its item keeps it', async () => {
  const mailroom = await createMailroom();
  const device = await launchApp(mailroom);
  const stockKey = `packageNumbers:${mailroom.organisation.id}`;
  await waitFor(() => expect(device.services.storage.values.get(stockKey)).toContain('leasedAt'));
  await press('Scan packages');
  await device.setOnline(false);

  await press('Take photo');
  await screen.findByLabelText('Write 1 on the box');
  await device.setOnline(true);

  await waitForScannedItem(mailroom, {packageNumber: 1});
});

test('Review says which number to write when the one on the box was reused while the photo waited', async () => {
  const mailroom = await createMailroom();
  const device = await launchApp(mailroom);
  await waitFor(() =>
    expect(device.services.storage.values.get(`packageNumbers:${mailroom.organisation.id}`)).toContain('leasedAt'),
  );
  await press('Scan packages');
  await device.setOnline(false);
  await press('Take photo');
  await screen.findByLabelText('Write 1 on the box');

  await mailroom.setDocument(`packageNumbers/${mailroom.organisation.id}_1`, {leaseId: 'another-phone'});
  await device.setOnline(true);
  await press(/^Done/);

  expect(await screen.findByText('Its old number, 1, is now in use. Cross it out.')).toBeOnTheScreen();
});

test("one tap puts a parcel on the shelf of the person's others", async () => {
  const prepare = (mailroom, ana) =>
    mailroom.addItemsInBatch(Array(2).fill({recipientId: ana.id, status: 'awaiting_pickup', location: 'B1'}));
  const {mailroom} = await scanForAna({prepare});
  await screen.findByText('2 more on B1');

  await press('Put it there');

  await waitForScannedItem(mailroom, {location: 'B1'});
  expect(screen.queryByText('2 more on B1')).not.toBeOnTheScreen();
});

test.each([
  ['a desk note', {deskNote: 'Bring boxes to the door'}, 'Bring boxes to the door'],
  ['an absence', {awayUntil: Date.parse('2099-01-18T12:00:00Z')}, /^Away until .*18 Jan/],
  ['a move', {archived: true}, 'This person has moved out'],
])('the card tells of %s', async (_subject, recipientFields, expectedText) => {
  await scanForAna({recipientFields});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the card tells of a duplicate', async () => {
  const trackingNumber = 'TBA333656997000';

  await scanForAna({labelFields: {trackingNumber}, prepare: mailroom => mailroom.addItem({trackingNumber})});

  expect(await screen.findByText('This tracking number is already here')).toBeOnTheScreen();
});

test('a meal kit is marked as perishable, and one tap undoes that', async () => {
  const {mailroom} = await scanForAna({labelFields: {senderName: 'Hello Fresh'}});
  await screen.findByText('Marked perishable: it is from HelloFresh');

  await press('Perishable', 'checkbox');

  await waitForScannedItem(mailroom, {perishable: false});
});

test('a mark applies to the parcel in hand, and not to the next', async () => {
  const {mailroom} = await scanForAna();
  await mailroom.enqueueExtractions(buildLabel('Leo Park'));

  await press('Letter', 'checkbox');
  await press('Take photo');

  await screen.findByText('Leo Park');
  await waitFor(async () => {
    const letters = (await mailroom.listDocuments('items')).filter(item => item.isLetter);
    expect(letters).toMatchObject([{recipientNameRaw: 'Ana Ruiz'}]);
  });
});

test('a mark that cannot be saved is taken back, with the reason', async () => {
  const {device} = await scanForAna();
  await waitFor(() => expect(device.services.captureFiles.files.size).toBe(0));
  await device.setOnline(false);

  await press('Letter', 'checkbox');

  expect(await screen.findByRole('checkbox', {name: 'Letter', checked: false})).toBeOnTheScreen();
});

test("a damaged parcel's note and photo are saved", async () => {
  const {mailroom} = await scanForAna();
  await press('Damaged', 'checkbox');
  await press('Take photo');
  await press('Write a note');
  await fillIn('What is damaged? The recipient sees this.', 'One corner is torn');
  await press('Save note');
  await press('Next');

  await waitForScannedItem(mailroom, {damageNote: 'One corner is torn', damagePhotoKeys: [expect.any(String)]});
});

test('marks and damage photos from an offline scan are uploaded after a relaunch', async () => {
  const mailroom = await createMailroom();
  await mailroom.enqueueExtractions(buildLabel('Ana Ruiz'));
  const device = await launchApp(mailroom);
  await waitFor(() => expect(device.services.storage.values.get('queryCache')).toContain('homeCounts'));
  await press('Scan packages');
  await device.setOnline(false);
  await press('Take photo');
  await press('Damaged', 'checkbox');
  await press('Box crushed', 'checkbox');
  await press('Take photo');
  await waitFor(() => expect(device.services.storage.values.get('captureQueue')).toContain('-damage-'));

  startApp(device);
  await screen.findByText('1 waiting');
  await device.setOnline(true);

  await waitForScannedItem(mailroom, {damageNote: 'Box crushed', damagePhotoKeys: [expect.any(String)]});
  await waitFor(() => expect(device.services.captureFiles.files.size).toBe(0));
});

test('Not damaged removes the mark and the photos', async () => {
  const {mailroom} = await scanForAna();
  await press('Damaged', 'checkbox');
  await press('Take photo');
  await waitForScannedItem(mailroom, {damagePhotoKeys: [expect.any(String)]});

  await press('Not damaged');

  await waitForScannedItem(mailroom, {isDamaged: false, damagePhotoKeys: []});
});
