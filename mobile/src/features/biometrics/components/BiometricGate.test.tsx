import {fillInCredentials} from '@postnook/dev/app/testing/fillInCredentials';
import {createMailroom, prepareDevice, press, startApp} from '@postnook/dev/app/testing/launchApp';
import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

const HOME_TAB = ['tab', {name: 'Home'}];
const OFFER_TITLE = 'Unlock with your fingerprint?';

async function launchWithSensor({isSignedIn = true} = {}) {
  const mailroom = await createMailroom();
  const device = await prepareDevice(mailroom, isSignedIn ? mailroom.staff : null);
  device.services.biometrics.kind = 'fingerprint';
  startApp(device);
  return {mailroom, device, biometrics: device.services.biometrics};
}

async function launchWithToggleOn() {
  const launch = await launchWithSensor();
  launch.biometrics.results = ['success'];
  await press('Settings', 'tab');
  fireEvent(await screen.findByRole('switch', {name: 'Biometric unlock'}), 'valueChange', true);
  await screen.findByText('Biometric unlock is on');
  return launch;
}

async function signIn({email}) {
  await fillInCredentials(email, TEST_PASSWORD);
  await press('Sign in');
}

function changeAppState(appState, time) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(time);
  act(() => listeners.forEach(([, listener]) => listener(appState)));
  dateSpy.mockRestore();
}

test('acceptance check 11: with the toggle on, a relaunch asks for biometrics and 3 failures show the sign-in', async () => {
  const {device, biometrics} = await launchWithToggleOn();
  biometrics.results = ['failure', 'failure', 'failure'];

  startApp(device);
  await screen.findByText('Not recognised. 2 tries left.');
  await press('Unlock');
  await screen.findByText('Not recognised. 1 try left.');
  await press('Unlock');

  expect(await screen.findByText('Sign in to your mailroom')).toBeOnTheScreen();
  expect(await device.services.secureStorage.getItem('account')).toBeNull();
});

test('mounts nothing behind the lock until a prompt succeeds', async () => {
  const {device, biometrics} = await launchWithToggleOn();
  startApp(device);
  await screen.findByRole('button', {name: 'Unlock', disabled: false});
  expect(screen.queryByRole('tab', {includeHiddenElements: true})).not.toBeOnTheScreen();

  biometrics.results = ['success'];
  await press('Unlock');

  expect(await screen.findByRole(...HOME_TAB)).toBeOnTheScreen();
});

test('locks after five minutes in the background, and then returns to the same screen', async () => {
  const {biometrics} = await launchWithToggleOn();

  changeAppState('background', Date.now());
  changeAppState('active', Date.now() + 5 * MINUTE_MS);
  await screen.findByText('Postnook is locked');
  expect(screen.queryByRole(...HOME_TAB)).not.toBeOnTheScreen();
  biometrics.results = ['success'];
  await press('Unlock');

  expect(await screen.findByRole('tab', {name: 'Settings', selected: true})).toBeOnTheScreen();
});

test('releases the camera when it locks', async () => {
  await launchWithToggleOn();
  await press('Scan packages');
  await screen.findByTestId('camera');

  changeAppState('background', Date.now());
  changeAppState('active', Date.now() + 5 * MINUTE_MS);

  await screen.findByText('Postnook is locked');
  expect(screen.queryByTestId('camera', {includeHiddenElements: true})).not.toBeOnTheScreen();
});

test('the lock screen warns of waiting photos', async () => {
  const {device} = await launchWithToggleOn();
  device.services.mediaStore.shouldFail = () => true;
  await press('Scan packages');
  await press('Take photo');
  await screen.findByRole('button', {name: /^Photo 1/});

  changeAppState('background', Date.now());
  changeAppState('active', Date.now() + 5 * MINUTE_MS);

  expect(await screen.findByText('1 photo has not been uploaded')).toBeOnTheScreen();
});

test('the lock screen names the signed-in user', async () => {
  const {device} = await launchWithToggleOn();

  startApp(device);

  await screen.findByText('Postnook is locked');
  expect(screen.getByText('Jo Marsh')).toBeOnTheScreen();
});

test('offline, signing in another way warns before it signs out', async () => {
  const {device} = await launchWithToggleOn();
  startApp(device);
  await screen.findByText('Postnook is locked');
  await act(() => device.setOnline(false));

  await press('Sign in another way');

  expect(await screen.findByText('Sign out while offline?')).toBeOnTheScreen();
  expect(await device.services.secureStorage.getItem('account')).not.toBeNull();
});

test('accepting the offer after the first sign-in locks the next launch', async () => {
  const {mailroom, device, biometrics} = await launchWithSensor({isSignedIn: false});
  await signIn(mailroom.staff);
  await screen.findByText(OFFER_TITLE);
  biometrics.results = ['success'];
  await press('Turn on');
  await screen.findByRole(...HOME_TAB);

  startApp(device);

  expect(await screen.findByText('Postnook is locked')).toBeOnTheScreen();
});

test('does not repeat a declined offer at the next sign-in', async () => {
  const {mailroom, device} = await launchWithSensor({isSignedIn: false});
  await signIn(mailroom.staff);
  await press('Not now');
  await screen.findByRole(...HOME_TAB);
  await device.services.secureStorage.removeItem('account');
  startApp(device);

  await signIn(mailroom.staff);

  expect(await screen.findByRole(...HOME_TAB)).toBeOnTheScreen();
});

test('hides the toggle on a device without biometrics', async () => {
  startApp(await prepareDevice(await createMailroom()));

  await press('Settings', 'tab');

  await screen.findByRole('button', {name: 'Sign out'});
  expect(screen.queryByText('Biometric unlock')).not.toBeOnTheScreen();
});
