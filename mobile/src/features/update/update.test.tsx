import {createMailroom, prepareDevice, press, startApp} from '@postnook/dev/app/testing/launchApp';
import {restoreReleasedPhone} from '@postnook/dev/app/testing/releasedPhone';
import {DATA_VERSION_DOCUMENT_ID} from '@postnook/domain/migrations/dataVersion';
import {screen, waitFor} from '@testing-library/react-native';
import {enableNetwork} from 'firebase/firestore';

async function launchReleasedPhoneOffline() {
  const mailroom = await createMailroom();
  const device = await prepareDevice(mailroom);
  await restoreReleasedPhone(device, mailroom);
  await device.setOnline(false);
  startApp(device);
  await screen.findByText('2 waiting');
  return {mailroom, device};
}

test('the photos that release 1.0.0 queued are uploaded', async () => {
  const {mailroom, device} = await launchReleasedPhoneOffline();
  await mailroom.enqueueExtractions({}, {});

  await device.setOnline(true);

  await waitFor(() => expect(device.services.captureFiles.files.size).toBe(0));
  expect(await mailroom.listDocuments('items')).toMatchObject([{mailroomId: 'main'}, {mailroomId: 'main'}]);
  expect(device.state.reportedErrors).toEqual([]);
});

test('the list, roster and history that release 1.0.0 saved open offline', async () => {
  await launchReleasedPhoneOffline();

  await press('Packages', 'tab');
  await press(/^Fay Wu.*Held/);

  expect(await screen.findByText('Until 17 Jan 2027')).toBeOnTheScreen();
});

test('the Home counts that release 1.0.0 saved show offline', async () => {
  await launchReleasedPhoneOffline();

  expect(await screen.findByLabelText(/^Awaiting notification.*\d/)).toBeOnTheScreen();
});

test('data of a later version shows "Update Postnook", and the waiting photos stay', async () => {
  const {mailroom, device} = await launchReleasedPhoneOffline();
  await mailroom.setDocument(`deployment/${DATA_VERSION_DOCUMENT_ID}`, {migratedVersion: 1, requiredVersion: 999});

  await enableNetwork(device.services.firebase.firestore);
  await screen.findByRole('heading', {name: 'Update Postnook'});
  await device.setOnline(true);

  expect(screen.getByText('2 photos are safe on this phone')).toBeOnTheScreen();
  expect(await mailroom.listDocuments('batches')).toEqual([]);
  expect(device.services.captureFiles.files.size).toBe(2);
});
