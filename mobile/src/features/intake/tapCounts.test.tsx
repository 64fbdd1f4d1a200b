import {buildLabel, holdBarcodes, scanLabels} from '@postnook/dev/app/testing/intakeSteps';
import {createMailroom, launchApp, press, startApp} from '@postnook/dev/app/testing/launchApp';
import {screen, userEvent, waitFor} from '@testing-library/react-native';

/** Returns a function that tells how many controls have been pressed since this call. */
function countTaps() {
  const pressSpy = jest.spyOn(userEvent, 'press');
  return () => pressSpy.mock.calls.length;
}

/** Launches the app on a phone that was last used at shelf B2. */
async function launchAtShelf(mailroom) {
  const device = await launchApp(mailroom);
  await press('Scan packages');
  await press('Choose shelf');
  await press('Shelf B2');
  startApp(device);
}

test('30 barcoded parcels are logged and notified in 3 taps', async () => {
  const mailroom = await createMailroom({shelves: ['B2']});
  await mailroom.addRecipient({name: 'Ana Ruiz'});
  await mailroom.enqueueExtractions(...Array(30).fill(buildLabel('Ana Ruiz')));
  await launchAtShelf(mailroom);
  const getTapCount = countTaps();

  await press('Scan packages');
  for (let count = 1; count <= 30; count++) {
    await holdBarcodes(`TBA3105680308${String(count).padStart(2, '0')}`);
    await screen.findByLabelText(new RegExp(`^Photo ${count}: Ana Ruiz`));
  }
  await press('Done');
  await press('Notify all · 1 person');

  await screen.findByText('1 person notified');
  expect(getTapCount()).toBe(3);
  expect(await mailroom.listDocuments('items')).toMatchObject(
    Array(30).fill({status: 'awaiting_pickup', location: 'B2', carrier: 'Amazon'}),
  );
});

test('one parcel without a barcode is logged and notified in 4 taps', async () => {
  const mailroom = await createMailroom({shelves: ['B2']});
  await mailroom.addRecipient({name: 'Ana Ruiz'});
  await launchAtShelf(mailroom);
  const getTapCount = countTaps();

  await scanLabels(mailroom, buildLabel('Ana Ruiz'));
  await press('Done');
  await press('Notify all · 1 person');

  await screen.findByText('1 person notified');
  expect(getTapCount()).toBe(4);
  expect(await mailroom.listDocuments('items')).toMatchObject([{status: 'awaiting_pickup', location: 'B2'}]);
});

test('a parcel is marked as perishable in 1 tap', async () => {
  const mailroom = await createMailroom();
  await launchApp(mailroom);
  await scanLabels(mailroom, buildLabel('Ana Ruiz'));
  const getTapCount = countTaps();

  await press('Perishable', 'checkbox');

  await waitFor(async () => expect(await mailroom.listDocuments('items')).toMatchObject([{perishable: true}]));
  expect(getTapCount()).toBe(1);
});
