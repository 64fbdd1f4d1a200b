import {createMailroom, fillIn, launchApp, press, testCamera} from '@postnook/dev/app/testing/launchApp';
import {act, screen, waitFor} from '@testing-library/react-native';

const LABEL = {
  carrier: {value: 'UPS', confidence: 0.99},
  trackingNumber: {value: '1Z999AA10123456784', confidence: 0.99},
  senderName: {value: 'Ana Ruiz', confidence: 0.95},
  recipientNameRaw: {value: 'Zappos Returns', confidence: 0.95},
  destinationAddress: {value: '376 Zappos Blvd, Shepherdsville, KY 40165', confidence: 0.95},
};

async function openCamera(extraction = LABEL) {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({name: 'Ana Ruiz', unit: '4B'});
  await mailroom.enqueueExtractions(extraction);
  const device = await launchApp(mailroom);
  await press('Outbound');
  return {mailroom, ana, device};
}

test('acceptance check 12: a captured label that is marked sent shows as outbound and sent', async () => {
  const {mailroom, ana} = await openCamera();

  await press('Take photo');
  await press('Choose Ana Ruiz');
  await press('Mark sent');

  await screen.findByText('Marked as sent');
  expect(screen.getByText('Outbound')).toBeOnTheScreen();
  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(await mailroom.listDocuments('items')).toMatchObject([
    {direction: 'outbound', status: 'sent', recipientId: ana.id},
  ]);
});

test('the sender of an unreadable label is e-mailed the tracking number that staff typed', async () => {
  const {mailroom, ana} = await openCamera('failure');
  await press('Take photo');

  await fillIn('Tracking number', '1z 999 aa1 01 2345 6784');
  await press('Find the sender');
  await fillIn('Name, unit or business', 'ana');
  await press(/^Ana Ruiz/);
  await press('Mark sent');

  await waitFor(async () => {
    expect(await mailroom.getEmails()).toMatchObject([
      {address: ana.email, text: expect.stringContaining('1Z999AA10123456784')},
    ]);
  });
});

test('Mark sent asks for a sender first', async () => {
  const {mailroom} = await openCamera();
  await press('Take photo');

  await press('Mark sent');

  await screen.findAllByText('Choose who is sending this package');
  expect(await mailroom.listDocuments('items')).toMatchObject([{status: 'draft'}]);
});

test('a saved draft resumes with its edits and its shelf', async () => {
  await openCamera();
  await press('Take photo');
  await fillIn('Destination', '1 Main St, Boston');
  await press('Choose shelf');
  await fillIn('Another shelf', 'Outgoing');
  await press('Use this shelf');
  await press('Save for courier');

  await press('Waiting (1)');
  await press(/^Zappos Returns/);

  expect(await screen.findByLabelText('Destination')).toHaveDisplayValue('1 Main St, Boston');
  expect(screen.getByRole('button', {name: 'Shelf Outgoing'})).toBeOnTheScreen();
});

test('a label photographed offline becomes a draft on reconnection', async () => {
  const {device} = await openCamera();
  await act(() => device.setOnline(false));
  await press('Take photo');
  await screen.findByText('Saved on this phone');

  await act(() => device.setOnline(true));

  expect(await screen.findByRole('button', {name: 'Waiting (1)'})).toBeOnTheScreen();
});

test('the review ends when its refused photo is discarded', async () => {
  await openCamera();
  testCamera.photoUri = 'dev/fixtures/labels/recipients.csv';
  await press('Take photo');
  await press('See waiting photos');
  await press('Discard');
  await press('Discard photo');
  await screen.findByText('Everything is uploaded');

  await press('Back');

  expect(await screen.findByText('Its photo was discarded before it uploaded.')).toBeOnTheScreen();
});

test('a removed draft is voided', async () => {
  const {mailroom} = await openCamera();
  await press('Take photo');

  await press('Remove package');
  await press('Remove');

  await screen.findByText('Package removed');
  expect(await mailroom.listDocuments('items')).toMatchObject([{status: 'voided'}]);
});
