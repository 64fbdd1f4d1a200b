import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import {fillIn, press, waitForText} from '../support/actions';
import {holdFirestoreRequests} from '../support/network';
import type {Scenario} from '../support/scenario';

const captureLaunch: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const {id: recipientId} = await mailroom.addRecipient({unit: '4B'});
  await mailroom.addItem({status: 'awaiting_pickup', recipientId});

  const page = await openApp(null);
  await fillIn(page, 'Work e-mail', mailroom.admin.email);
  await fillIn(page, 'Password', TEST_PASSWORD);
  const releaseRequests = await holdFirestoreRequests(page);
  await press(page, 'Sign in');
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await capture(page, 'launch-loading');
  await waitForText(page, 'This could not be loaded');
  await capture(page, 'launch-timeout');
  await releaseRequests();
  await press(page, 'Packages', 'tab');
  await waitForText(page, 'Ana Ruiz');

  // A change of theme renders the list again, and the list formats a date for each section.
  await page.evaluate('Intl.DateTimeFormat.prototype.formatToParts = () => { throw new Error("Simulated crash") }');
  await page.emulateMedia({colorScheme: 'dark'});
  await waitForText(page, 'Something went wrong');
  await capture(page, 'launch-crash');
};

export default captureLaunch;
