import {createMailroom, fillIn, launchApp, prepareDevice, press} from '@postnook/dev/app/testing/launchApp';
import {loseNextResponse} from '@postnook/dev/app/testing/loseNextResponse';
import {getSignInCode, isPasswordAccepted} from '@postnook/dev/testing/accounts';
import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import {screen, waitFor} from '@testing-library/react-native';
import {createRuntime} from '@app/services/runtime';

const NEW_PASSWORD = 'three blue parcels';

async function openPasswordScreen() {
  const mailroom = await createMailroom();
  await launchApp(mailroom);
  await press('Settings', 'tab');
  await press(/^Password/);
  return mailroom;
}

async function enterCurrentPassword(password = TEST_PASSWORD) {
  await fillIn('Current password', password);
  await press('Continue');
}

async function saveNewPassword() {
  await fillIn('New password', NEW_PASSWORD);
  await press('Save password');
}

test('the password is changed with the current one, and this phone stays signed in', async () => {
  const {staff} = await openPasswordScreen();

  await enterCurrentPassword();
  await saveNewPassword();

  await screen.findByText('Password saved');
  expect(await isPasswordAccepted(staff.email, NEW_PASSWORD)).toBe(true);
  await press('Home', 'tab');
  expect(await screen.findByRole('button', {name: 'Awaiting pickup: 0'})).toBeOnTheScreen();
});

test('a wrong current password is reported beside the field', async () => {
  await openPasswordScreen();

  await enterCurrentPassword('not-the-password');

  expect(await screen.findByText('That is not your current password')).toBeOnTheScreen();
});

test('the password is set with an e-mailed code', async () => {
  const {staff, getEmails} = await openPasswordScreen();

  await press(/Use a code$/);
  await screen.findByText('Check your e-mail');
  await fillIn('6-digit code', getSignInCode(await getEmails(), staff.email));
  await saveNewPassword();

  await screen.findByText('Password saved');
  expect(await isPasswordAccepted(staff.email, NEW_PASSWORD)).toBe(true);
});

test('a save whose last response is lost says that the password may work, and finishes at the retry', async () => {
  await openPasswordScreen();
  await enterCurrentPassword();
  loseNextResponse('revokeEarlierSessions');
  await saveNewPassword();
  await screen.findByText(/^Your new password may already work/);

  await press('Retry');

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
});

test('a password change on another phone signs this one out at once', async () => {
  const mailroom = await createMailroom();
  await launchApp(mailroom);
  // Authentication stores both the sign-in and the revocation in whole seconds.
  const signInSecond = Math.floor(Date.now() / 1000);
  await screen.findByRole('button', {name: 'Awaiting pickup: 0'});
  await waitFor(() => expect(Math.floor(Date.now() / 1000)).toBeGreaterThan(signInSecond));
  const otherPhone = createRuntime((await prepareDevice(mailroom)).services);

  await otherPhone.sessionService.setPassword(mailroom.staff.email, NEW_PASSWORD);

  expect(await screen.findByText(/^Your password or access has changed/)).toBeOnTheScreen();
});
