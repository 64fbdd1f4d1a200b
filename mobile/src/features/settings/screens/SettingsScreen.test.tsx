import {createMailroom, fillIn, launchApp, prepareDevice, press, startApp} from '@postnook/dev/app/testing/launchApp';
import {screen, waitFor} from '@testing-library/react-native';
import {openURL} from 'expo-linking';
import {createCaptureQueueStore} from '@app/store/captureQueueStore';

async function openSettings() {
  const mailroom = await createMailroom();
  const device = await launchApp(mailroom, mailroom.staff);
  await press('Settings', 'tab');
  return {...mailroom, device};
}

test('staff see none of the admin rows', async () => {
  await openSettings();

  await screen.findByRole('button', {name: /^Support/});
  expect(screen.queryByRole('button', {name: /^(Recipients|Staff|Branding|Mailroom),/})).not.toBeOnTheScreen();
});

test('a staff member changes their own name', async () => {
  const {listDocuments} = await openSettings();

  await press('Edit your name, Jo Marsh');
  await fillIn('Name', ' Jo Okafor ');
  await press('Save');

  await waitFor(async () =>
    expect(await listDocuments('staffUsers')).toContainEqual(expect.objectContaining({displayName: 'Jo Okafor'})),
  );
});

test('the chosen appearance outlasts a relaunch', async () => {
  const {device} = await openSettings();
  await press(/^Appearance/);
  await press('Dark', 'radio');

  startApp(device);

  await press('Settings', 'tab');
  expect(await screen.findByRole('button', {name: 'Appearance, Dark'})).toBeOnTheScreen();
});

test('signing out with a waiting photo needs a confirmation that names it', async () => {
  const mailroom = await createMailroom();
  const device = await prepareDevice(mailroom, mailroom.staff);
  await createCaptureQueueStore(device.services.storage).addCapture({
    id: 'waiting-photo',
    orgId: mailroom.orgId,
    direction: 'inbound',
    batchId: null,
    location: null,
    takenBy: mailroom.staff.id,
    takenAt: 0,
    hasStarted: true,
    isDiscarded: false,
    refusalCode: 'not_an_image',
  });
  startApp(device);
  await press('Settings', 'tab');

  await press('Sign out');
  await screen.findByText('1 photo has not been uploaded');
  await press('Sign out anyway');

  await waitFor(() => expect(device.services.firebase.auth.currentUser).toBeNull());
});

test("the privacy policy's address is shown when no browser opens it", async () => {
  openURL.mockRejectedValueOnce(new Error('No activity handles the URL'));
  await openSettings();

  await press('Privacy policy');

  expect(await screen.findByText('https://provider.example/privacy')).toBeOnTheScreen();
});
