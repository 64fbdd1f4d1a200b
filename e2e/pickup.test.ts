import {randomUUID} from 'node:crypto';
import {createLocalDependencies} from '@postnook/dev/functions/localDependencies';
import {createUniqueEmail} from '@postnook/dev/testing/accounts';
import {createFixtures} from '@postnook/dev/testing/fixtures';
import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import {expect, onTestFinished, test} from 'vitest';
import {press, waitForText} from './support/actions';
import {launchBrowser, openPreview} from './support/browser';
import {showToCamera} from './support/camera';
import {waitForEmails} from './support/inbox';

test("the QR image in the arrival e-mail collects the recipient's package", async () => {
  const mailroom = createFixtures(createLocalDependencies(), randomUUID());
  const {staff} = await mailroom.addMailroom();
  const recipient = await mailroom.addRecipient({name: 'Ana Ruiz', email: createUniqueEmail()});
  await mailroom.addItem({status: 'awaiting_notification', recipientId: recipient.id});
  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  const page = await openPreview(browser, {login: {email: staff.email, password: TEST_PASSWORD}});
  await press(page, 'Notify all');
  await waitForText(page, '1 person notified');
  const [email] = await waitForEmails(recipient.email);

  await press(page, 'Pickup');
  await showToCamera(page, email.attachments.find(({cid}) => cid === 'pickup-code@postnook').content);
  await press(page, 'Hand over 1 package');
  await waitForText(page, '1 package picked up');

  expect(await mailroom.listDocuments('pickupProofs')).toMatchObject([{collectedById: recipient.id, method: 'code'}]);
});
