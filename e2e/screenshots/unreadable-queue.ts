import {press, takePhoto, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const captureUnreadableQueue: Scenario = async ({createMailroom, openApp, capture}) => {
  const page = await openApp((await createMailroom()).staff);
  await page.route('**/putMedia', route => route.abort());
  await press(page, 'Scan packages');
  await Promise.all([page.waitForRequest('**/putMedia'), takePhoto(page)]);
  await page.context().addInitScript('localStorage.captureQueue = localStorage.captureQueue.slice(0, -2)');
  await page.reload();

  await press(page, '1 photo could not be uploaded');
  await waitForText(page, /^Its shelf and batch were lost/);
  await capture(page, 'upload-queue-unreadable-toast');
  // A toast stays in the page after it has slid out of view.
  await page.locator('[aria-hidden=true]', {hasText: 'Some waiting photos lost their details'}).waitFor();
  await capture(page, 'upload-queue-unreadable');
};

export default captureUnreadableQueue;
