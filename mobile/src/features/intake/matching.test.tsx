import {createMailroom, fillIn, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {fireEvent, screen} from '@testing-library/react-native';

async function reviewLabel(name, roster) {
  const mailroom = await createMailroom();
  await Promise.all(roster.map(fields => mailroom.addRecipient(fields)));
  await launchApp(mailroom);
  await mailroom.enqueueExtractions({recipientNameRaw: {value: name, confidence: 0.98}});
  await press('Scan packages');
  await press('Take photo');
  await press('Done');
  return mailroom;
}

test('the card says why a label was not matched', async () => {
  await reviewLabel('Ana Ruiz', [{name: 'Ana Ruiz'}, {name: 'Ana Ruiz'}]);

  expect(await screen.findByText('More than one person has this name')).toBeOnTheScreen();
});

test("a remembered spelling matches the next label, although it is another recipient's nickname", async () => {
  const mailroom = await reviewLabel('DAN CARRION', [{name: 'Daniel Carrion'}, {name: 'Darrel Carrion'}]);
  await press(/^Daniel Carrion.*Awaiting notification/);
  await press(/^Daniel Carrion(?!.*Awaiting)/);
  await fillIn('Name, unit or business', 'darrel');
  await press(/^Darrel Carrion/);
  fireEvent(
    await screen.findByRole('switch', {name: /^Remember “DAN CARRION” as Darrel Carrion/}),
    'valueChange',
    true,
  );
  await press('Save');
  await screen.findByText('Labels with this name will now match');

  await mailroom.enqueueExtractions({recipientNameRaw: {value: 'DAN CARRION', confidence: 0.98}});
  await press('Scan more');
  await press('Take photo');

  expect(await screen.findByRole('button', {name: /^Photo 2: Darrel/})).toBeOnTheScreen();
});

test('a typed unit completes the match', async () => {
  await reviewLabel('A. Ruiz', [{name: 'Ana Ruiz', unit: '4B'}]);
  await press(/^A\. Ruiz.*Unmatched/);

  await fillIn('Unit on label', '4B');
  await press('Save');

  expect(await screen.findByRole('button', {name: /^Ana Ruiz.*Awaiting notification/})).toBeOnTheScreen();
});

test('a wrong match is set back to unmatched', async () => {
  await reviewLabel('Ana Ruiz', [{name: 'Ana Ruiz'}]);
  await press(/^Ana Ruiz.*Awaiting notification/);

  await press(/^Not this person/);
  await press('Save');

  expect(await screen.findByRole('button', {name: /^Ana Ruiz.*Unmatched/})).toBeOnTheScreen();
});
