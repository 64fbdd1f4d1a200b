import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

/** The control of the screen that opened last. */
const getRefreshControl = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);

test('pulling Home down fetches its counts again', async () => {
  const mailroom = await createMailroom();
  const item = await mailroom.addItem({status: 'awaiting_pickup'});
  await launchApp(mailroom);
  await screen.findByRole('button', {name: 'Awaiting pickup: 1'});
  await mailroom.setDocument(`items/${item.id}`, {status: 'held'});

  fireEvent(getRefreshControl(), 'refresh');

  expect(await screen.findByRole('button', {name: 'Held: 1'})).toBeOnTheScreen();
});

test('the spinner of a live list stops when the server responds', async () => {
  const mailroom = await createMailroom();
  await mailroom.addItem({
    status: 'awaiting_pickup',
    recipientId: (await mailroom.addRecipient({name: 'Ana Ruiz'})).id,
  });
  await launchApp(mailroom);
  await press('Awaiting pickup: 1');
  await screen.findByText('Ana Ruiz');

  fireEvent(getRefreshControl(), 'refresh');

  expect(getRefreshControl().props.refreshing).toBe(true);
  await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
});
