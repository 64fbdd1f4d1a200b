import {press, takePhoto, waitForText} from '../support/actions';
import {holdFirestoreRequests} from '../support/network';
import type {Scenario} from '../support/scenario';

const UPLOAD_URL_PATTERN = '**/putMedia';

/** Captures the two screens that offer to sign out while a photo waits for its upload. */
const captureWaitingPhotos: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const page = await openApp(mailroom.staff, {biometrics: {kind: 'face', results: ['success']}});
  await page.route(UPLOAD_URL_PATTERN, () => undefined);
  await press(page, 'Scan packages');
  await takePhoto(page);
  await press(page, 'Done');
  await waitForText(page, '1 waiting');

  // Without the query cache, the launch has to wait for the server.
  await page.addInitScript("localStorage.removeItem('queryCache')");
  const releaseRequests = await holdFirestoreRequests(page);
  await page.reload();
  await waitForText(page, 'This could not be loaded');
  await capture(page, 'launch-waiting-photo');
  await releaseRequests();

  await press(page, 'Settings', 'tab');
  await press(page, 'Biometric unlock', 'switch');
  await waitForText(page, 'Biometric unlock is on');
  await page.addInitScript("window.previewSettings.biometrics.results = ['failure']");
  await page.reload();
  await waitForText(page, '2 tries left');
  await capture(page, 'biometrics-lock-waiting-photo');
};

export default captureWaitingPhotos;
