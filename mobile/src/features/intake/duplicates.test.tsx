import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {screen, waitFor} from '@testing-library/react-native';

const WARNING = 'This tracking number is already here';
const trackingNumber = 'TBA333656997000';

/** Opens the review of a batch whose one package has the tracking number of an earlier one. */
async function reviewCopy() {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({name: 'Ana Ruiz'});
  const batch = await mailroom.addBatch({itemCount: 1});
  const original = await mailroom.addItem({trackingNumber, receivedAt: 1000, notes: 'The first copy'});
  const fields = {status: 'awaiting_notification', recipientId: ana.id, batchId: batch.id, inReview: true};
  await mailroom.addItem({trackingNumber, ...fields});
  await launchApp(mailroom);
  await press(/^Resume batch/);
  await screen.findByText(WARNING);
  return {mailroom, original};
}

test('the warning ends when a colleague removes the first copy', async () => {
  const {mailroom, original} = await reviewCopy();

  const request = {changeId: original.id, itemIds: [original.id], change: {action: 'remove'}};
  await mailroom.callAs(mailroom.admin.id, 'changeItems', request);

  await waitFor(() => expect(screen.queryByText(WARNING)).not.toBeOnTheScreen());
});

/** Opens Home with two ready packages, of which one is a flagged copy. */
async function launchWithReadyCopy() {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({name: 'Ana Ruiz'});
  const fields = {trackingNumber, mayHaveDuplicate: true, status: 'awaiting_notification', recipientId: ana.id};
  await mailroom.addItem({...fields, receivedAt: Date.now() - 1000});
  await mailroom.addItem(fields);
  await launchApp(mailroom);
}

test('Home does not count a flagged copy as ready to notify', async () => {
  await launchWithReadyCopy();

  expect(await screen.findByText('1 package ready')).toBeOnTheScreen();
});

test('Needs attention opens a flagged copy', async () => {
  await launchWithReadyCopy();

  await press(/^1 possible duplicate is left out/);

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

test('the warning opens the other package', async () => {
  await reviewCopy();

  await press('View the other');

  expect(await screen.findByText('The first copy')).toBeOnTheScreen();
});

test('Notify all counts a copy only after Keep both', async () => {
  await reviewCopy();
  expect(screen.getByRole('button', {name: 'Finish review'})).toBeOnTheScreen();

  await press('Keep both');

  expect(await screen.findByRole('button', {name: 'Notify all · 1 person'})).toBeOnTheScreen();
});

test('an outbound draft warns of an earlier draft with its tracking number', async () => {
  const mailroom = await createMailroom();
  await mailroom.addItem({direction: 'outbound', trackingNumber, receivedAt: 1000});
  await mailroom.enqueueExtractions({trackingNumber: {value: trackingNumber, confidence: 1}});
  await launchApp(mailroom);

  await press(/^Outbound/);
  await press('Take photo');

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});
