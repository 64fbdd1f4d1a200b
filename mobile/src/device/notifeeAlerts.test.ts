import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotifeeAlerts} from './notifeeAlerts';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const NOTIFICATION = {id: 'alert', data: {itemId: 'parcel'}};

function emitPressEvent() {
  notifee.onForegroundEvent.mock.lastCall[0]({type: EventType.PRESS, detail: {notification: NOTIFICATION}});
}

/** Subscribes, and waits for the result of `getInitialNotification`. */
async function subscribeToPresses(alerts) {
  const onPress = jest.fn();
  alerts.subscribeToPresses(onPress);
  await notifee.getInitialNotification();
  return onPress;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  ['android', '550 &lt;ana@example.com> A&amp;B'],
  ['ios', '550 <ana@example.com> A&B'],
])('on %s, an alert keeps its angle brackets as text', async (platform, expectedBody) => {
  const platformProperty = jest.replaceProperty(Platform, 'OS', platform);

  await createNotifeeAlerts().showAlert({id: '1', title: 'Failed', body: '550 <ana@example.com> A&B', itemId: null});
  platformProperty.restore();

  expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({body: expectedBody}));
});

test('a press event that precedes the first subscriber is delivered to it', async () => {
  const alerts = createNotifeeAlerts();
  emitPressEvent();

  const onPress = await subscribeToPresses(alerts);

  expect(onPress.mock.calls).toEqual([['parcel']]);
});

test('a launch press that notifee reports both ways is delivered once', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification: NOTIFICATION});
  const onPress = await subscribeToPresses(createNotifeeAlerts());

  emitPressEvent();

  expect(onPress.mock.calls).toEqual([['parcel']]);
});

test('the notification that launched the app is not reported to a later session', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification: NOTIFICATION});
  const alerts = createNotifeeAlerts();

  const onFirstPress = await subscribeToPresses(alerts);
  const onSecondPress = await subscribeToPresses(alerts);

  expect(onFirstPress).toHaveBeenCalledWith('parcel');
  expect(onSecondPress).not.toHaveBeenCalled();
});

test('sign-out discards an undelivered press', async () => {
  const alerts = createNotifeeAlerts();
  emitPressEvent();

  await alerts.clearAlerts();

  expect(await subscribeToPresses(alerts)).not.toHaveBeenCalled();
});

test("a press on the next user's alert is delivered after a sign-out", async () => {
  const alerts = createNotifeeAlerts();
  await alerts.clearAlerts();
  const onPress = await subscribeToPresses(alerts);
  await alerts.showAlert({id: 'alert', title: 'Request', body: 'Hold it', itemId: 'parcel'});

  emitPressEvent();

  expect(onPress).toHaveBeenCalledWith('parcel');
});
