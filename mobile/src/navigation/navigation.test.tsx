import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {screen} from '@testing-library/react-native';

test('a saved session opens on the tab bar', async () => {
  const mailroom = await createMailroom();

  await launchApp(mailroom, mailroom.staff);

  expect(await screen.findByRole('tab', {name: 'Home', selected: true})).toBeOnTheScreen();
});

test('a demoted admin loses the Analytics tab at once', async () => {
  const mailroom = await createMailroom();
  await launchApp(mailroom, mailroom.admin);
  await screen.findByRole('tab', {name: 'Analytics'});

  await mailroom.setDocument(`staffUsers/${mailroom.admin.id}`, {role: 'staff'});

  await screen.findByRole('tab', {name: 'Settings'});
  expect(screen.queryByRole('tab', {name: 'Analytics'})).not.toBeOnTheScreen();
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await launchApp(await createMailroom());
  await press('Settings', 'tab');

  await press('Sign out');

  await screen.findByText('Sign out?');
  expect(screen.queryByRole('tab', {name: 'Home'})).not.toBeOnTheScreen();
});
