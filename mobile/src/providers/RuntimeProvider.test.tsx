import {createMailroom, launchApp} from '@postnook/dev/app/testing/launchApp';
import {act, screen} from '@testing-library/react-native';
import {disableNetwork} from 'firebase/firestore';
import {AppState} from 'react-native';

function changeAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener(appState)));
}

async function launchHome() {
  AppState.addEventListener.mockClear();
  const mailroom = await createMailroom();
  const device = await launchApp(mailroom);
  await screen.findByRole('button', {name: 'Awaiting pickup: 0'});
  return {mailroom, device};
}

test('Firestore reconnects when the network returns', async () => {
  const {mailroom, device} = await launchHome();
  await device.setOnline(false);
  await mailroom.addItem({status: 'awaiting_pickup'});

  await device.setOnline(true);

  expect(await screen.findByRole('button', {name: 'Awaiting pickup: 1'})).toBeOnTheScreen();
});

test('Firestore reconnects when the app returns to the foreground', async () => {
  const {mailroom, device} = await launchHome();
  changeAppState('background');
  await disableNetwork(device.services.firebase.firestore);
  await mailroom.addItem({status: 'awaiting_pickup'});

  changeAppState('inactive');
  changeAppState('active');

  expect(await screen.findByRole('button', {name: 'Awaiting pickup: 1'})).toBeOnTheScreen();
});
