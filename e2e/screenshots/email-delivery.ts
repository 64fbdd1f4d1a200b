import {randomUUID} from 'node:crypto';
import {createUniqueEmail} from '@postnook/dev/testing/accounts';
import {fillIn, press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const NAMES = ['Ana Ruiz', 'Leo Park', 'Kwame Okafor', 'Priya Raman', 'Conor Walsh'];

const captureEmailDelivery: Scenario = async ({backend, createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const {staff, admin, callAs} = mailroom;
  const {inbox} = backend.getServer();
  // The preview shows an unread alert as a toast, which would cover the screens.
  await mailroom.setDocument(`staffUsers/${staff.id}`, {alertsReadAt: Number.MAX_SAFE_INTEGER});
  for (const name of NAMES) {
    const {id} = await mailroom.addRecipient({name, email: `${name.toLowerCase().replace(' ', '.')}@example.com`});
    await mailroom.addItem({status: 'awaiting_notification', recipientId: id, carrier: 'UPS'});
  }

  inbox.setReplyPolicy(() => 550);
  await callAs(admin.id, 'inviteStaff', {
    emailId: randomUUID(),
    displayName: 'Sam Okafor',
    email: createUniqueEmail(),
    role: 'staff',
  });
  inbox.setReplyPolicy(() => '452 4.2.2 Mailbox full');
  await callAs(admin.id, 'sendBrandingTest', {emailId: randomUUID()});

  let acceptSlowEmails = () => {};
  const slowReply = new Promise<number>(resolve => (acceptSlowEmails = () => resolve(250)));
  inbox.setReplyPolicy(address => (address.startsWith('conor') ? 550 : address.startsWith('priya') ? slowReply : 250));
  const page = await openApp(staff);
  await press(page, 'Notify all');
  await waitForText(page, '3 sent · 1 failed · 1 queued');
  await capture(page, 'notify-sending');
  acceptSlowEmails();
  await waitForText(page, '1 e-mail could not be sent');
  await capture(page, 'notify-failed');

  await press(page, /^2 e-mails not delivered/);
  await waitForText(page, 'Invitation not delivered');
  await capture(page, 'failed-emails');
  await press(page, /^E-mails about packages/);
  await press(page, /^Conor Walsh/);
  await waitForText(page, 'Arrival e-mail not delivered');
  await capture(page, 'item-arrival-failed');

  const {id: recipientId} = await mailroom.addRecipient({name: 'Mia Chen', email: 'mia.chen@example.com'});
  const {id: itemId} = await mailroom.addItem({
    status: 'awaiting_notification',
    isNotificationUnconfirmed: true,
    recipientId,
    carrier: 'DHL',
  });
  inbox.setReplyPolicy(() => 550);
  await callAs(admin.id, 'changeItems', {changeId: randomUUID(), itemIds: [itemId], change: {action: 'remove'}});
  await press(page, 'Back');
  await waitForText(page, 'Mia Chen');
  await capture(page, 'packages-email-failed');
  await press(page, /^Mia Chen/);
  await waitForText(page, 'Package update not delivered');
  await capture(page, 'item-removed-email-failed');

  const signedOutPage = await openApp(null);
  await press(signedOutPage, 'Contact support');
  await press(signedOutPage, 'Write to support');
  await fillIn(signedOutPage, 'Your e-mail', createUniqueEmail());
  await fillIn(signedOutPage, 'Subject', 'No code arrives');
  await fillIn(signedOutPage, 'Message', 'I asked for a code twice, and nothing came.');
  inbox.setReplyPolicy(() => 550);
  await press(signedOutPage, 'Send message');
  await waitForText(signedOutPage, 'Your message was not sent');
  await capture(signedOutPage, 'support-refused');
  inbox.setReplyPolicy(() => 451);
  await press(signedOutPage, 'Send message');
  await waitForText(signedOutPage, 'Message saved');
  await capture(signedOutPage, 'support-delayed');
  inbox.setReplyPolicy(() => 250);
};

export default captureEmailDelivery;
