import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {screen, waitFor} from '@testing-library/react-native';
import {openURL} from 'expo-linking';

async function launchWithPackage() {
  const mailroom = await createMailroom();
  const {id: recipientId} = await mailroom.addRecipient({name: 'Ida Olsen', email: null, phone: '(555) 010-0123 x12'});
  await mailroom.addItem({status: 'awaiting_notification', recipientId, isInPerson: true});
  await launchApp(mailroom);
  return mailroom;
}

test('the call button dials the number', async () => {
  await launchWithPackage();

  await press('Call Ida Olsen');

  expect(openURL).toHaveBeenCalledWith('tel:5550100123,12');
});

test('Told leaves the package awaiting pickup, and takes the person off the list', async () => {
  const mailroom = await launchWithPackage();

  await press('I told Ida Olsen');

  await waitFor(() => expect(screen.queryByText('To tell in person')).not.toBeOnTheScreen());
  expect(await mailroom.listDocuments('items')).toMatchObject([{status: 'awaiting_pickup'}]);
});

test('Notify all is not offered when nobody who waits has an e-mail address', async () => {
  await launchWithPackage();

  await screen.findByText('To tell in person');
  await screen.findByRole('button', {name: /^Held.*0/});

  expect(screen.queryByRole('button', {name: 'Notify all'})).not.toBeOnTheScreen();
});

test('a long list shows whole people first, and the rest on a tap', async () => {
  const mailroom = await createMailroom();
  for (const [index, name] of ['Ada Vane', 'Bo Vane'].entries()) {
    const {id: recipientId} = await mailroom.addRecipient({id: `${mailroom.admin.id}-${index}`, name, email: null});
    const fields = {status: 'awaiting_notification', recipientId, isInPerson: true};
    await Promise.all([mailroom.addItem(fields), mailroom.addItem(fields), mailroom.addItem(fields)]);
  }
  await launchApp(mailroom);
  await screen.findByText('Ada Vane');
  expect(screen.queryByText('Bo Vane')).not.toBeOnTheScreen();

  await press('Show all 6 packages');

  expect(await screen.findByText('Bo Vane')).toBeOnTheScreen();
});
