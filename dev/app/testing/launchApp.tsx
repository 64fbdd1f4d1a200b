import {FIRST_MAILROOM_ID, hasSeveralMailrooms} from '@postnook/domain/mailrooms/mailroom';
import type {StaffUser} from '@postnook/domain/staff/staffUser';
import {cleanupAsync, render, screen, userEvent} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {App} from '@app/App';
import {createPreferencesStore} from '@app/store/preferencesStore';
import {TEST_PASSWORD} from '../../testing/password';
import {signInDevice} from '../signInDevice';
import {resetTestCamera} from './jest/cameraMock';
import type {RemoteMailroom} from './remoteMailroom';
import {createTestDevice, type TestDevice} from './testDevice';

export {testCamera} from './jest/cameraMock';
export {createMailroom} from './remoteMailroom';

const devices: TestDevice[] = [];

let unmountApp: (() => void) | undefined;

afterEach(async () => {
  Toast.hide();
  unmountApp = undefined;
  await cleanupAsync();
  resetTestCamera();
  await Promise.all(devices.splice(0).map(device => device.dispose()));
});

/**
 * Returns a phone on which `staffUser` signed in earlier; `null` leaves it signed out. With several mailrooms it is in
 * `mailroomId`, or has not been asked yet if that is `null`.
 */
export async function prepareDevice(
  mailroom: RemoteMailroom,
  staffUser: Pick<StaffUser, 'email'> | null = mailroom.staff,
  mailroomId: string | null = FIRST_MAILROOM_ID,
) {
  const device = createTestDevice(mailroom);
  devices.push(device);
  if (mailroomId && hasSeveralMailrooms(mailroom.organisation)) {
    await createPreferencesStore(device.services.storage).setState({mailroomIdByOrgId: {[mailroom.orgId]: mailroomId}});
  }
  if (staffUser) await signInDevice(device.services, staffUser.email, TEST_PASSWORD);
  return device;
}

/** Starts the app on `device`, after killing the running one. */
export function startApp(device: TestDevice): void {
  unmountApp?.();
  unmountApp = render(<App services={device.services} />).unmount;
}

export async function launchApp(...parameters: Parameters<typeof prepareDevice>): Promise<TestDevice> {
  const device = await prepareDevice(...parameters);
  startApp(device);
  return device;
}

/** Waits for an enabled control, and presses it. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

/** Waits for the field labelled `label`, and replaces its text. */
export async function fillIn(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
