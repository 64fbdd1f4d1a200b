import {createMailroom, launchApp, press, testCamera} from '@postnook/dev/app/testing/launchApp';
import {fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

test('a shutter tap during a capture takes its own photo', async () => {
  await launchApp(await createMailroom());
  await press('Scan packages');
  let finishExposure;
  testCamera.exposure = new Promise(resolve => (finishExposure = resolve));

  await press('Take photo');
  await press('Take photo');
  finishExposure();

  expect(await screen.findByLabelText('2 of 50 photos')).toBeOnTheScreen();
});

test.each([
  ['ios', 'Scan packages', {zoom: 0, pictureSize: undefined}],
  ['ios', 'Pickup', {zoom: 0.1, pictureSize: undefined}],
  ['android', 'Pickup', {zoom: 0, pictureSize: '2048x1536'}],
])('on %s, "%s" opens the camera with %j', async (platform, buttonName, expectedProps) => {
  await launchApp(await createMailroom());
  jest.replaceProperty(Platform, 'OS', platform);

  await press(buttonName);

  const {zoom, pictureSize} = (await screen.findByTestId('camera')).props;
  expect({zoom, pictureSize}).toEqual(expectedProps);
});

test('on Android, a tracking number is found behind the routing barcode that every frame reports', async () => {
  const mailroom = await createMailroom();
  await mailroom.addItem({recipientNameRaw: 'Ana Ruiz', trackingNumber: '1ZV184550398513969'});
  testCamera.photoBarcodes = ['42076131', '1ZV184550398513969'];
  await launchApp(mailroom);
  await press('Packages', 'tab');
  await press('Search');
  await press('Scan a barcode');
  jest.replaceProperty(Platform, 'OS', 'android');

  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', {data: '42076131'});

  expect(await screen.findByDisplayValue('1ZV184550398513969')).toBeOnTheScreen();
});
