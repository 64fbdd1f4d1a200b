import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {attestAndConfirm} from '@postnook/dev/app/testing/pickupSteps';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {screen, waitFor} from '@testing-library/react-native';

async function addExpectedPerson(mailroom, name, elapsedMs = 0) {
  const recipient = await mailroom.addRecipient({name});
  const item = await mailroom.addItem({
    status: 'awaiting_pickup',
    recipientId: recipient.id,
    packageNumber: 402,
    location: 'B2',
  });
  const createdAt = Date.now() - elapsedMs;
  await mailroom.addExpectedPickup(recipient, [item], createdAt);
}

test('someone who sets off appears with the number and shelf of their package', async () => {
  const mailroom = await createMailroom();
  await launchApp(mailroom);
  await screen.findByRole('button', {name: 'Awaiting pickup: 0'});

  await addExpectedPerson(mailroom, 'Ana Ruiz');

  expect(await screen.findByRole('button', {name: /^Ana Ruiz, 1 package.*402.*B2/})).toBeOnTheScreen();
});

test('an entry that is over an hour old is not shown', async () => {
  const mailroom = await createMailroom();
  await mailroom.setServerTime(Date.now() - 50 * MINUTE_MS);
  await addExpectedPerson(mailroom, 'Ana Ruiz', 61 * MINUTE_MS);
  await addExpectedPerson(mailroom, 'Leo Park', 50 * MINUTE_MS);

  await launchApp(mailroom);

  await screen.findByText('Leo Park');
  expect(screen.queryByText('Ana Ruiz')).not.toBeOnTheScreen();
});

test('a row opens the pickup, which ends the entry', async () => {
  const mailroom = await createMailroom();
  await addExpectedPerson(mailroom, 'Ana Ruiz');
  await launchApp(mailroom);
  await press(/^Ana Ruiz, 1 package/);

  await attestAndConfirm(1);

  await waitFor(() => expect(screen.queryByText('On their way', {includeHiddenElements: true})).not.toBeOnTheScreen());
});

test('Show everyone reveals the people who set off before the newest three', async () => {
  const mailroom = await createMailroom();
  const names = ['Eli Stone', 'Dee Moss', 'Cai Lin', 'Ben Okafor', 'Ana Ruiz'];
  await Promise.all(names.map((name, index) => addExpectedPerson(mailroom, name, index * MINUTE_MS)));
  await launchApp(mailroom);
  await screen.findByText('Eli Stone');
  expect(screen.queryByText('Ana Ruiz')).not.toBeOnTheScreen();

  await press('Show everyone');

  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
});
