import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {notifyAll} from './notifyAll';
import {resendNotification} from './resendNotification';

async function addItemWithoutEmail(mailroom, status) {
  const recipient = await mailroom.addRecipient({email: null});
  return mailroom.addItem({status, recipientId: recipient.id});
}

test('Notify all counts a recipient who has no address, and leaves their item awaiting notification', async () => {
  const mailroom = await createTestMailroom();
  const item = await addItemWithoutEmail(mailroom, 'awaiting_notification');

  const response = await mailroom.call(notifyAll, {scope: 'ready'});

  expect(response).toMatchObject({queuedCount: 0, inPersonCount: 1});
  expect(await mailroom.getItem(item.id)).toMatchObject({status: 'awaiting_notification', pendingEmailId: null});
});

test('Resend refuses a recipient who has no address', async () => {
  const mailroom = await createTestMailroom();
  const item = await addItemWithoutEmail(mailroom, 'awaiting_pickup');

  const call = mailroom.call(resendNotification, {emailId: 'first', itemId: item.id});

  await expect(call).rejects.toMatchObject({code: 'no_email'});
});
