import {randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import {press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const READ_ALERTS = [
  {
    code: 'request_opened',
    parameters: {requestType: 'hold', name: 'Leo Park', carrier: 'UPS'},
    itemId: 'example',
    ageMs: 95 * MINUTE_MS,
  },
  {
    code: 'mail_outage',
    parameters: {kind: 'invitation', name: 'Sam Okafor', reason: 'deferred', serverReply: '421 Try again later'},
    itemId: null,
    ageMs: DAY_MS,
  },
];

const captureAlerts: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const {orgId, staff, admin} = mailroom;
  const page = await openApp(staff);
  await page.getByRole('button', {name: 'Alerts'}).waitFor();

  await page.context().setOffline(true);
  await press(page, 'Alerts');
  await waitForText(page, 'This could not be loaded');
  await capture(page, 'alerts-offline');

  await page.context().setOffline(false);
  await waitForText(page, 'No alerts');
  await capture(page, 'alerts-empty');

  for (const {ageMs, ...alert} of READ_ALERTS) {
    const id = randomUUID();
    const createdAt = Date.now() - ageMs;
    await mailroom.setDocument(`staffAlerts/${id}`, {...alert, id, orgId, staffId: staff.id, createdAt});
  }
  const recipient = await mailroom.addRecipient({name: 'Maximiliana Featherstonehaugh-Cholmondeley'});
  await mailroom.addItem({status: 'awaiting_notification', recipientId: recipient.id});
  await mailroom.setSmtpReplyCode(550);
  await mailroom.callAs(admin.id, 'notifyAll', {scope: 'ready'});
  await mailroom.setSmtpReplyCode(250);
  await waitForText(page, /^New$/);
  // The preview shows the notification as a toast, which covers the list until it hides.
  await page.locator('[aria-hidden=true]', {hasText: 'Arrival e-mail not delivered'}).waitFor({state: 'attached'});
  await capture(page, 'alerts-list');

  await press(page, /New request/);
  await waitForText(page, 'Go back');
  await capture(page, 'item-not-found');
};

export default captureAlerts;
