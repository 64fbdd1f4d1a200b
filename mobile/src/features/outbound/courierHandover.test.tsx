import {createMailroom, fillIn, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {loseNextResponse} from '@postnook/dev/app/testing/loseNextResponse';
import {captureSignature} from '@postnook/dev/app/testing/pickupSteps';
import {screen} from '@testing-library/react-native';

/** Ana has left two UPS parcels and a FedEx one. */
async function openUpsHandover() {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({name: 'Ana Ruiz'});
  const addDraft = (recipientNameRaw, carrier) =>
    mailroom.addItem({direction: 'outbound', recipientId: ana.id, recipientNameRaw, carrier});
  const zappos = await addDraft('Zappos', 'UPS');
  await addDraft('Wayfair', 'UPS');
  await addDraft('Chewy', 'FedEx');
  await launchApp(mailroom);
  await press(/^3 waiting for a courier/);
  await press('Hand over to UPS');
  return {mailroom, zappos, addDraft};
}

test('a handover whose response is lost sends the carrier’s parcels once, and each shows the signature', async () => {
  const {mailroom} = await openUpsHandover();
  await fillIn('Driver’s name (optional)', 'Dan');
  await captureSignature();
  loseNextResponse('recordCourierHandover');

  await press('Hand over 2 packages');

  await screen.findByText('2 packages sent');
  expect(await mailroom.getEmails()).toMatchObject([{subject: 'Your 2 packages have been sent'}]);
  await press(/^Zappos/);
  await screen.findByText('Collected by Dan (UPS)');
  expect(screen.getByRole('button', {name: 'Open the proof of pickup'})).toBeOnTheScreen();
});

test('a colleague’s changes are announced, and a parcel ticked after the signature needs a new one', async () => {
  const {mailroom, zappos, addDraft} = await openUpsHandover();
  await captureSignature();

  const request = {changeId: 'change', itemIds: [zappos.id], change: {action: 'mark_sent'}};
  await mailroom.callAs(mailroom.admin.id, 'changeItems', request);
  await addDraft('Etsy', 'UPS');

  await screen.findByText('Alex Moreno has just closed this as Sent');
  await screen.findByText('Just added to this list');
  expect(screen.getByRole('button', {name: 'Hand over 1 package'})).toBeEnabled();
  await press(/^Etsy/, 'checkbox');
  expect(screen.getByRole('button', {name: 'Add a proof to confirm'})).toBeDisabled();
});
