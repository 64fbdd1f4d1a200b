import {fillInCredentials} from '@postnook/dev/app/testing/fillInCredentials';
import {createMailroom, fillIn, launchApp, prepareDevice, press, startApp} from '@postnook/dev/app/testing/launchApp';
import {loseNextResponse} from '@postnook/dev/app/testing/loseNextResponse';
import {getSignInCode, isPasswordAccepted} from '@postnook/dev/testing/accounts';
import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import {screen, waitFor} from '@testing-library/react-native';
import {openURL} from 'expo-linking';
import {beforeAuthStateChanged} from 'firebase/auth';
import {AccessibilityInfo} from 'react-native';
import {createCaptureQueueStore} from '@app/store/captureQueueStore';

const HOME_TAB = ['tab', {name: 'Home'}];
const realSetTimeout = globalThis.setTimeout;

async function launchSignedOut() {
  const mailroom = await createMailroom();
  return {...mailroom, device: await launchApp(mailroom, null)};
}

async function requestCode(mailroom, email) {
  await fillIn('Work e-mail', email);
  await press('Forgot your password?');
  await press('Send code');
  await screen.findByText('Check your e-mail');
  return getSignInCode(await mailroom.getEmails(), email);
}

/** Collects the callbacks of timers of `delayMs` instead of scheduling them. Fake timers would also stop the SDKs'. */
function interceptTimers(delayMs) {
  const callbacks = [];
  globalThis.setTimeout = (callback, delay, ...parameters) =>
    delay === delayMs ? void callbacks.push(callback) : realSetTimeout(callback, delay, ...parameters);
  return callbacks;
}

afterEach(() => {
  globalThis.setTimeout = realSetTimeout;
});

test('the right password leads to Home', async () => {
  const {staff} = await launchSignedOut();
  await fillInCredentials(staff.email, TEST_PASSWORD);

  await press('Sign in');

  expect(await screen.findByRole(...HOME_TAB)).toBeOnTheScreen();
});

test('a wrong password is reported beside the field', async () => {
  const {staff} = await launchSignedOut();
  await fillInCredentials(staff.email, 'not-the-password');

  await press('Sign in');

  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
});

test("a field's error is spoken by a screen reader", async () => {
  const {staff} = await launchSignedOut();
  await fillInCredentials(staff.email, 'not-the-password');
  AccessibilityInfo.announceForAccessibility.mockClear();

  await press('Sign in');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Wrong e-mail or password'),
  );
});

test('an empty form names what is missing', async () => {
  await launchSignedOut();

  await press('Sign in');

  expect(await screen.findByText('Enter a valid e-mail address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

test('a sign-in that does not finish shows a spinner for 15 seconds, then Retry', async () => {
  const {staff, device} = await launchSignedOut();
  await fillInCredentials(staff.email, TEST_PASSWORD);
  const unblockSignIn = beforeAuthStateChanged(device.services.firebase.auth, () => new Promise(() => {}));
  const timeoutCallbacks = interceptTimers(15_000);
  await press('Sign in');
  await screen.findByRole('button', {name: 'Sign in', busy: true});

  timeoutCallbacks.forEach(callback => callback());

  await screen.findByText('The server is taking too long to answer. Try again.');
  unblockSignIn();
  await press('Retry');
  expect(await screen.findByRole(...HOME_TAB)).toBeOnTheScreen();
});

test('an account with no organisation is told to contact support', async () => {
  const {addAccount} = await launchSignedOut();
  await fillInCredentials((await addAccount()).email, TEST_PASSWORD);

  await press('Sign in');

  expect(await screen.findByText('Contact support to set up your account')).toBeOnTheScreen();
});

test('a forgotten password is replaced after signing in with a code', async () => {
  const mailroom = await launchSignedOut();
  const {email} = mailroom.staff;

  await fillIn('6-digit code', await requestCode(mailroom, email));
  await fillIn('New password', 'three blue parcels');
  await press('Save password');

  await screen.findByRole(...HOME_TAB);
  expect(await isPasswordAccepted(email, 'three blue parcels')).toBe(true);
});

test('a code pasted with its space is accepted after a wrong one', async () => {
  const mailroom = await launchSignedOut();
  const code = await requestCode(mailroom, mailroom.staff.email);
  await fillIn('6-digit code', code === '000000' ? '000001' : '000000');
  await screen.findByText('That code is wrong or has expired.');

  await fillIn('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('Choose a password')).toBeOnTheScreen();
});

test('a code that was received before a restart signs in without a new request', async () => {
  const mailroom = await launchSignedOut();
  const code = await requestCode(mailroom, mailroom.staff.email);
  startApp(mailroom.device);

  await press('E-mail me a code', 'tab');
  await fillIn('Work e-mail', mailroom.staff.email);
  await press('I already have a code');
  await fillIn('6-digit code', code);

  expect(await screen.findByText('Choose a password')).toBeOnTheScreen();
});

test('a code whose response was lost works at the retry', async () => {
  const mailroom = await launchSignedOut();
  const code = await requestCode(mailroom, mailroom.staff.email);
  loseNextResponse('verifySignInCode');
  await fillIn('6-digit code', code);

  await press('Retry');

  expect(await screen.findByText('Choose a password')).toBeOnTheScreen();
});

test('retrying a code request whose response was lost sends no second e-mail', async () => {
  const mailroom = await launchSignedOut();
  await press('E-mail me a code', 'tab');
  await fillIn('Work e-mail', mailroom.staff.email);
  loseNextResponse('requestSignInCode');
  await press('Send code');

  await press('Retry');

  await screen.findByText('Check your e-mail');
  expect(await mailroom.getEmails()).toHaveLength(1);
});

test('a deactivated member is told so, and of their waiting photos', async () => {
  const mailroom = await createMailroom();
  await mailroom.callAs(mailroom.admin.id, 'updateStaff', {staffId: mailroom.staff.id, active: false});
  const device = await prepareDevice(mailroom, mailroom.staff);
  await createCaptureQueueStore(device.services.storage).addCapture({
    id: 'waiting-photo',
    orgId: mailroom.orgId,
    direction: 'inbound',
    batchId: null,
    location: null,
    takenBy: mailroom.staff.id,
    takenAt: 0,
    hasStarted: false,
    isDiscarded: false,
    refusalCode: null,
  });

  startApp(device);

  await screen.findByText('Your account is deactivated');
  expect(screen.getByText('1 photo has not been uploaded')).toBeOnTheScreen();
});

test('the privacy policy opens at its configured address', async () => {
  await launchSignedOut();

  await press('Privacy policy');

  expect(openURL).toHaveBeenCalledWith('https://provider.example/privacy');
});
