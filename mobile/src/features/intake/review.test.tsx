import {buildLabel, scanLabels} from '@postnook/dev/app/testing/intakeSteps';
import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {screen} from '@testing-library/react-native';

test('Review counts the packages by carrier, without a duplicate photo', async () => {
  const mailroom = await createMailroom();
  await launchApp(mailroom);
  const amazonLabel = buildLabel('Ana Ruiz', {carrier: 'Amazon', trackingNumber: 'TBA333656997000'});
  const upsLabel = buildLabel('Ana Ruiz', {carrier: 'UPS'});
  await scanLabels(mailroom, amazonLabel, amazonLabel, upsLabel, upsLabel, buildLabel('Ana Ruiz'));

  await press('Done');

  expect(await screen.findByText('UPS 2 · Amazon 1 · Other 1')).toBeOnTheScreen();
});

test('a label that is still being read does not hold back the others', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Ana Ruiz', email: 'ana@example.com'});
  await launchApp(mailroom);
  await scanLabels(mailroom, buildLabel('Ana Ruiz'), 'timeout');
  await press('Done');
  await screen.findByText('1 label is still being read, and will wait on Home');

  await press('Notify all · 1 person');

  await screen.findByText('1 person notified');
  expect(await mailroom.getEmails()).toMatchObject([{address: 'ana@example.com'}]);
});

test('Notify all does not count a person without an e-mail address', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Ana Ruiz', email: 'ana@example.com'});
  await mailroom.addRecipient({name: 'Ida Olsen', email: null});
  await launchApp(mailroom);
  await scanLabels(mailroom, buildLabel('Ana Ruiz'), buildLabel('Ida Olsen'));

  await press('Done');

  expect(await screen.findByText('1 person has no e-mail, and will be listed on Home')).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: 'Notify all · 1 person'})).toBeOnTheScreen();
});
