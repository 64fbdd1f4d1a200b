import {createMailroom, fillIn, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {loseNextResponse} from '@postnook/dev/app/testing/loseNextResponse';
import {createUniqueEmail} from '@postnook/dev/testing/accounts';
import {screen} from '@testing-library/react-native';

async function createMailroomWithReadyItem() {
  const mailroom = await createMailroom();
  const recipient = await mailroom.addRecipient();
  await mailroom.addItem({status: 'awaiting_notification', recipientId: recipient.id});
  return mailroom;
}

async function failInvitation(mailroom) {
  const invitation = {emailId: 'first', displayName: 'Sam Okafor', email: createUniqueEmail(), role: 'staff'};
  await mailroom.setSmtpReplyCode(550);
  await mailroom.callAs(mailroom.admin.id, 'inviteStaff', invitation);
  await mailroom.setSmtpReplyCode(250);
  return invitation;
}

test('a second Notify all says that the e-mail has not gone out while the mail server gives no reply', async () => {
  const mailroom = await createMailroomWithReadyItem();
  await mailroom.suspendSmtpReplies();
  await launchApp(mailroom);
  await press('Notify all');
  await screen.findByText('Sending 1 e-mail…');

  await press('Notify all');

  expect(await screen.findByText('1 e-mail is still waiting to go out')).toBeOnTheScreen();
});

test('Home follows a delayed e-mail until its retry delivers it', async () => {
  const mailroom = await createMailroomWithReadyItem();
  await mailroom.setSmtpReplyCode(451);
  await launchApp(mailroom);
  await press('Notify all');
  await screen.findByText('1 e-mail is delayed');
  await mailroom.setSmtpReplyCode(250);

  await mailroom.runRetryJob();

  expect(await screen.findByText('1 person notified')).toBeOnTheScreen();
});

test('Home reports a refused e-mail, and opens its package', async () => {
  const mailroom = await createMailroomWithReadyItem();
  await mailroom.setSmtpReplyCode(550);
  await launchApp(mailroom);
  await press('Notify all');
  await screen.findByText('1 e-mail could not be sent');

  await press('See the packages');

  expect(await screen.findByRole('button', {name: /^Ana Ruiz.*E-mail failed/})).toBeOnTheScreen();
});

test('a refused outbound confirmation is resent from its closed package', async () => {
  const mailroom = await createMailroom();
  const sender = await mailroom.addRecipient();
  const item = await mailroom.addItem({direction: 'outbound', recipientId: sender.id});
  await mailroom.setSmtpReplyCode(550);
  const request = {changeId: 'first', itemIds: [item.id], change: {action: 'mark_sent'}};
  await mailroom.callAs(mailroom.admin.id, 'changeItems', request);
  await mailroom.setSmtpReplyCode(250);
  await launchApp(mailroom);
  await press(/^1 package with a failed e-mail/);
  await press(/Ana Ruiz.*E-mail failed/);

  await press('Resend');

  await screen.findByText('Sending the e-mail again');
  expect(await mailroom.getEmails()).toMatchObject([{address: sender.email, subject: 'Your package has been sent'}]);
});

test('a refused invitation is resent from Needs attention, also when the response is lost', async () => {
  const mailroom = await createMailroom();
  const {email} = await failInvitation(mailroom);
  await launchApp(mailroom);
  await press(/^1 e-mail not delivered/);
  loseNextResponse('resolveEmailFailure');

  await press('Resend');

  await screen.findByText('No other e-mail has failed');
  expect(await mailroom.getEmails()).toMatchObject([{address: email}]);
});

test("a refused invitation's alert opens it, and Dismiss sends nothing", async () => {
  const mailroom = await createMailroom();
  await failInvitation(mailroom);
  await launchApp(mailroom);
  await press('Alerts, 1 new');
  await press(/^New · Invitation not delivered/);

  await press('Dismiss');

  await screen.findByText('No other e-mail has failed');
  expect(await mailroom.getEmails()).toEqual([]);
});

async function sendSupportMessage(replyCode) {
  const mailroom = await createMailroom();
  await mailroom.setSmtpReplyCode(replyCode);
  await launchApp(mailroom, await mailroom.addAccount());
  await press('Contact support');
  await fillIn('Message', 'Alder Court, Leeds.');
  await press('Send message');
  return mailroom;
}

test('a refused message to support stays in the form, and can be sent again', async () => {
  const mailroom = await sendSupportMessage(550);
  await screen.findByText('Your message was not sent');
  await mailroom.setSmtpReplyCode(250);

  await press('Send message');

  await screen.findByText('Message sent');
  expect(await mailroom.getEmails()).toMatchObject([{text: expect.stringContaining('Alder Court, Leeds.')}]);
});

test('a delayed message to support is reported as saved, not as sent', async () => {
  await sendSupportMessage(451);

  expect(await screen.findByText('Message saved')).toBeOnTheScreen();
});
