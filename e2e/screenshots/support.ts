import {randomInt} from 'node:crypto';
import {fillIn, press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const captureSupport: Scenario = async ({openApp, capture}) => {
  const page = await openApp(null);
  await press(page, 'Contact support');
  await waitForText(page, 'At the desk');
  await capture(page, 'support-articles');

  await press(page, /^Scanning a delivery/);
  await waitForText(page, 'Good to know');
  await capture(page, 'support-article');

  await press(page, 'Still stuck? Contact support');
  await press(page, 'Send message');
  await waitForText(page, 'Enter a subject');
  await capture(page, 'support-form-errors');

  await fillIn(page, 'Your e-mail', `priya${randomInt(1000)}@alder.example`);
  await fillIn(page, 'Subject', 'No code arrives');
  await fillIn(page, 'Message', 'I was invited yesterday. I asked for a code twice, and nothing came.');
  await page.context().setOffline(true);
  await waitForText(page, /^Offline/);
  await capture(page, 'support-form-offline');

  await page.context().setOffline(false);
  await press(page, 'Send message');
  await waitForText(page, 'Message sent');
  await capture(page, 'support-sent');
};

export default captureSupport;
