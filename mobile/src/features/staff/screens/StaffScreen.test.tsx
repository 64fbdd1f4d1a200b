import {createMailroom, fillIn, launchApp, prepareDevice, press} from '@postnook/dev/app/testing/launchApp';
import {createUniqueEmail} from '@postnook/dev/testing/accounts';
import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import {updateStaffCallable} from '@postnook/domain/staff/callables';
import {screen} from '@testing-library/react-native';
import {createRuntime} from '@app/services/runtime';

async function openStaffScreen(mailroom) {
  await launchApp(mailroom, mailroom.admin);
  await press(/^Settings/);
  await press(/^Staff/);
}

async function fillInInvitation(email) {
  await press('Invite someone');
  await fillIn('Name', 'Sam Okafor');
  await fillIn('Work e-mail', email);
}

test('an invited admin gets an e-mail and appears in the list', async () => {
  const mailroom = await createMailroom();
  const email = createUniqueEmail();
  await openStaffScreen(mailroom);
  await fillInInvitation(email);
  await press('Admin', 'radio');

  await press('Send invitation');

  expect(await screen.findByRole('button', {name: 'Sam Okafor, Admin, Invited'})).toBeOnTheScreen();
  expect(await mailroom.getEmails()).toEqual([expect.objectContaining({address: email})]);
});

test("a colleague's address is refused beside the field", async () => {
  const mailroom = await createMailroom();
  await openStaffScreen(mailroom);
  await fillInInvitation(mailroom.staff.email);

  await press('Send invitation');

  expect(await screen.findByText(/^Jo Marsh already has this address/)).toBeOnTheScreen();
});

test('a withdrawn invitation leaves the list', async () => {
  const mailroom = await createMailroom();
  await mailroom.addStaffUser({displayName: 'Sam Okafor', joinedAt: null});
  await openStaffScreen(mailroom);
  await press(/^Sam Okafor/);

  await press('Withdraw invitation');
  await press('Yes, withdraw it');

  await screen.findByText('Invitation withdrawn');
  await press('Done');
  await screen.findByRole('button', {name: /^Jo Marsh/});
  expect(screen.queryByText('Sam Okafor')).not.toBeOnTheScreen();
});

test('a deactivated member moves to the Deactivated list', async () => {
  const mailroom = await createMailroom();
  await openStaffScreen(mailroom);
  await press(/^Jo Marsh/);

  await press('Deactivate');
  await press('Yes, deactivate');

  await screen.findByRole('button', {name: 'Reactivate'});
  await press('Back');
  await press('Deactivated', 'tab');
  expect(await screen.findByRole('button', {name: 'Jo Marsh, Staff, Deactivated'})).toBeOnTheScreen();
});

test('the last admin is told why they cannot step down', async () => {
  await openStaffScreen(await createMailroom());
  await press(/^Alex Moreno \(you\)/);

  await press('Staff', 'radio');
  await press('Change role');

  expect(await screen.findByText(/needs at least one active admin/)).toBeOnTheScreen();
});

test('an admin whose request fails for their former role stays signed in', async () => {
  const mailroom = await createMailroom();
  const {services} = await prepareDevice(mailroom, mailroom.admin);
  const {backend, sessionStore, sessionService} = createRuntime(services);
  await sessionService.signInWithPassword(mailroom.admin.email, TEST_PASSWORD);
  await mailroom.setDocument(`staffUsers/${mailroom.admin.id}`, {role: 'staff'});

  const request = backend.call(updateStaffCallable, {staffId: mailroom.staff.id, active: false});

  await expect(request).rejects.toMatchObject({code: 'permission_denied'});
  expect(sessionStore.getState().session).toMatchObject({uid: mailroom.admin.id});
});

test('an admin who steps down stays signed in as staff', async () => {
  const mailroom = await createMailroom();
  await mailroom.addStaffUser({role: 'admin', displayName: 'Priya Shah'});
  await openStaffScreen(mailroom);
  await press(/^Alex Moreno \(you\)/);

  await press('Staff', 'radio');
  await press('Change role');

  await screen.findByText('Role changed');
  expect(await screen.findByRole('button', {name: 'Sign out'})).toBeOnTheScreen();
});
