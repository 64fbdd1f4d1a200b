import {createMailroom, fillIn, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {createUniqueEmail} from '@postnook/dev/testing/accounts';
import {act, screen} from '@testing-library/react-native';

test('a help article opens offline from the sign-in screen', async () => {
  const device = await launchApp(await createMailroom(), null);
  await act(() => device.setOnline(false));

  await press('Contact support');
  await press(/^Working without signal/);

  expect(await screen.findByText(/^Keep scanning/)).toBeOnTheScreen();
});

test('a signed-out user gets the reference that support gets', async () => {
  const mailroom = await createMailroom();
  await launchApp(mailroom, null);
  await press('Contact support');
  await press('Write to support');
  await fillIn('Your e-mail', createUniqueEmail());
  await fillIn('Subject', 'No code arrives');
  await fillIn('Message', 'I have tried twice.');

  await press('Send message');

  const reference = await screen.findByText(/^PN-[0-9A-F]{8}$/);
  const [email] = await mailroom.getEmails();
  expect(email.subject).toContain(reference.props.children);
});

test('a user with no organisation only has to write the message', async () => {
  const mailroom = await createMailroom();
  const account = await mailroom.addAccount();
  await launchApp(mailroom, account);
  await press('Contact support');
  await fillIn('Message', 'Alder Court, Leeds.');

  await press('Send message');

  expect(await screen.findByText(`We will reply to ${account.email}.`)).toBeOnTheScreen();
});
