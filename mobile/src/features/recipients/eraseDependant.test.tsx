import {createMailroom, fillIn, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {screen} from '@testing-library/react-native';

test.each([
  ['a member of the household', 'Marta Ruiz', {householdNames: [], designatedPickupId: expect.any(String)}],
  ['a guest', 'Rosa Vega', {householdNames: ['Marta Ruiz'], designatedPickupId: null}],
])('erases %s, and keeps their recipient', async (_description, name, expectedFields) => {
  const mailroom = await createMailroom();
  await mailroom.setServerTime(Date.now());
  const guest = await mailroom.addRecipient({name: 'Rosa Vega', email: null, isGuest: true});
  const ana = await mailroom.addRecipient({householdNames: ['Marta Ruiz'], designatedPickupId: guest.id});
  await launchApp(mailroom, mailroom.admin);
  await press(/^Settings/);
  await press(/^Recipients/);
  await press(/^Ana Ruiz/);

  await press('More options');
  await press(/^Erase a housemate or guest/);
  await press(new RegExp(`^${name}`));
  await fillIn(`Type ${name} to confirm`, name);
  await press('Erase for good');

  expect(await screen.findByText(`${name} was erased`)).toBeOnTheScreen();
  expect(await mailroom.getRecipient(ana.id)).toMatchObject({name: 'Ana Ruiz', ...expectedFields});
});
