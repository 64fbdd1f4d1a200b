import {buildLabel, holdBarcodes} from '@postnook/dev/app/testing/intakeSteps';
import {createMailroom, launchApp, press, testCamera} from '@postnook/dev/app/testing/launchApp';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

const UPS = '1Z999AA10123456784';
const USPS = '420432019400111899223197428490';
const AMAZON = 'TBA310568030814';
const ROUTING_CODE = '42043201';

async function openCamera(...extractions) {
  const mailroom = await createMailroom();
  await mailroom.enqueueExtractions(...extractions);
  const device = await launchApp(mailroom);
  await press('Scan packages');
  return {mailroom, device};
}

test('a label with three barcodes that stays in view gets one photo, with a sound', async () => {
  await openCamera(buildLabel('Ana Ruiz'));

  await holdBarcodes(ROUTING_CODE, UPS, USPS);
  await screen.findByLabelText('1 of 50 photos');
  await holdBarcodes(USPS, UPS, ROUTING_CODE);

  expect(testCamera.takenPhotos).toMatchObject([{shutterSound: true}]);
});

test("the phone's barcode gives the tracking number of a label that the reader fails on", async () => {
  const {mailroom} = await openCamera('failure');

  await holdBarcodes(UPS);

  await waitFor(async () =>
    expect(await mailroom.listDocuments('items')).toMatchObject([{carrier: 'UPS', trackingNumber: UPS}]),
  );
});

test('with Auto off only the shutter takes a photo, and it still sends the barcode', async () => {
  const {mailroom} = await openCamera(buildLabel('Ana Ruiz'));
  await press('Auto capture', 'switch');
  const shutterButton = await screen.findByRole('button', {name: 'Take photo', disabled: false});

  await holdBarcodes(AMAZON);
  fireEvent.press(shutterButton);

  await waitFor(async () => expect(await mailroom.listDocuments('items')).toMatchObject([{trackingNumber: AMAZON}]));
  expect(testCamera.takenPhotos).toMatchObject([{shutterSound: false}]);
});

test('a label of the batch is not photographed again after Scan more', async () => {
  await openCamera(buildLabel('Ana Ruiz'));
  await holdBarcodes(AMAZON);
  await screen.findByText('Ana Ruiz');
  await press('Done');
  await press('Scan more');
  await screen.findByLabelText('1 of 50 photos');

  await holdBarcodes(AMAZON);

  expect(testCamera.takenPhotos).toHaveLength(1);
});

test('on Android, a tracking barcode behind the routing code is found in a still photo', async () => {
  const {mailroom} = await openCamera(buildLabel('Ana Ruiz'));
  jest.replaceProperty(Platform, 'OS', 'android');
  testCamera.photoBarcodes = [ROUTING_CODE, UPS];

  await holdBarcodes(ROUTING_CODE);

  await waitFor(async () => expect(await mailroom.listDocuments('items')).toMatchObject([{trackingNumber: UPS}]));
});

test('Auto waits while damage is photographed', async () => {
  await openCamera(buildLabel('Ana Ruiz'));
  await holdBarcodes(UPS);
  await press('Damaged', 'checkbox');

  await holdBarcodes(AMAZON);

  expect(testCamera.takenPhotos).toHaveLength(1);
});
