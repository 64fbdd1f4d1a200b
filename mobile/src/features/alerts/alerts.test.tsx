import {createMailroom, launchApp, press, startApp} from '@postnook/dev/app/testing/launchApp';
import {act, screen, waitFor} from '@testing-library/react-native';

/** Has another phone notify a recipient whose address the mail server refuses. */
async function failNotification(mailroom, name = 'Ana Ruiz') {
  const recipient = await mailroom.addRecipient({name});
  const item = await mailroom.addItem({status: 'awaiting_notification', recipientId: recipient.id});
  await mailroom.setSmtpReplyCode(550);
  await mailroom.callAs(mailroom.admin.id, 'notifyAll', {scope: 'items', itemIds: [item.id]});
  return item;
}

function waitForLocalAlerts({services}, expectedItemIds) {
  return waitFor(() => expect(services.localAlerts.alerts.map(alert => alert.itemId)).toEqual(expectedItemIds));
}

test('a failed e-mail raises a notification that opens the item', async () => {
  const mailroom = await createMailroom();
  const device = await launchApp(mailroom);
  const {localAlerts} = device.services;
  await screen.findByRole('button', {name: 'Alerts'});

  const item = await failNotification(mailroom);
  await waitForLocalAlerts(device, [item.id]);
  act(() => localAlerts.pressAlert(localAlerts.alerts[0]));

  expect(await screen.findByRole('button', {name: 'Resend'})).toBeOnTheScreen();
});

test('a relaunch raises the alert that the phone missed, and not the earlier one again', async () => {
  const mailroom = await createMailroom();
  const firstItem = await failNotification(mailroom);
  const device = await launchApp(mailroom);
  await waitForLocalAlerts(device, [firstItem.id]);
  await device.setOnline(false);
  const secondItem = await failNotification(mailroom, 'Leo Park');

  startApp(device);
  await device.setOnline(true);

  await waitForLocalAlerts(device, [firstItem.id, secondItem.id]);
});

test('an alert in the list opens its item', async () => {
  const mailroom = await createMailroom();
  await failNotification(mailroom);
  await launchApp(mailroom);

  await press('Alerts, 1 new');
  await press(/^New · Arrival e-mail not delivered · The mail server refused the e-mail to Ana Ruiz/);

  expect(await screen.findByRole('button', {name: 'Resend'})).toBeOnTheScreen();
});

test('opening the list clears the bell and the notifications', async () => {
  const mailroom = await createMailroom();
  const item = await failNotification(mailroom);
  const device = await launchApp(mailroom);
  await waitForLocalAlerts(device, [item.id]);

  await press('Alerts, 1 new');
  await waitForLocalAlerts(device, []);
  await press('Back');

  expect(await screen.findByRole('button', {name: 'Alerts'})).toBeOnTheScreen();
});
