import {startTestBackend} from '@postnook/dev/testing/testBackend';
import {expect, onTestFinished, test} from 'vitest';
import {press, waitForText} from './support/actions';
import {launchBrowser} from './support/browser';
import {showToCamera} from './support/camera';
import {createScenarioTools} from './support/scenario';

test("the QR image in the arrival e-mail collects the recipient's package", async () => {
  const [backend, browser] = await Promise.all([startTestBackend(), launchBrowser()]);
  onTestFinished(backend.stop);
  onTestFinished(() => browser.close());
  const {createMailroom, openApp} = createScenarioTools(browser, backend);
  const mailroom = await createMailroom();
  const recipient = await mailroom.addRecipient({name: 'Ana Ruiz'});
  await mailroom.addItem({status: 'awaiting_notification', recipientId: recipient.id});
  const page = await openApp(mailroom.staff);
  await press(page, 'Notify all');
  await waitForText(page, '1 person notified');
  await backend.getServer().waitForDeliveries();
  const [email] = backend.getServer().inbox.getEmailsTo(recipient.email);

  await press(page, 'Pickup');
  await showToCamera(page, email.attachments.find(({cid}) => cid === 'pickup-code@postnook').content);
  await press(page, 'Confirm pickup of 1');
  await waitForText(page, '1 package picked up');

  expect(await mailroom.listDocuments('pickupProofs')).toMatchObject([{collectedById: recipient.id, method: 'code'}]);
});
