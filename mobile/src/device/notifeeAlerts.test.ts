import notifee from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotifeeAlerts} from './notifeeAlerts';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', '550 &lt;ana@example.com> A&amp;B'],
  ['ios', '550 <ana@example.com> A&B'],
])('on %s, an alert keeps its angle brackets as text', async (platform, expectedBody) => {
  const platformProperty = jest.replaceProperty(Platform, 'OS', platform);

  await createNotifeeAlerts().showAlert({id: '1', title: 'Failed', body: '550 <ana@example.com> A&B', itemId: null});
  platformProperty.restore();

  expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({body: expectedBody}));
});

test('the notification that launched the app is not reported to a later session', async () => {
  const launchPress = Promise.resolve({notification: {data: {itemId: 'parcel'}}});
  notifee.getInitialNotification.mockReturnValue(launchPress);
  const alerts = createNotifeeAlerts();
  const [onFirstPress, onSecondPress] = [jest.fn(), jest.fn()];

  alerts.subscribeToPresses(onFirstPress);
  alerts.subscribeToPresses(onSecondPress);
  await launchPress;

  expect(onFirstPress).toHaveBeenCalledWith('parcel');
  expect(onSecondPress).not.toHaveBeenCalled();
});
