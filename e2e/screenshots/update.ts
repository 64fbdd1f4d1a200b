import {DATA_VERSION} from '@postnook/domain/migrations/dataVersion';
import {press, takePhoto, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const captureUpdate: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const setRequiredVersion = (requiredVersion: number) =>
    mailroom.setDocument('deployment/dataVersion', {migratedVersion: DATA_VERSION, requiredVersion});
  const page = await openApp(mailroom.staff);
  await page.route('**/putMedia', route => route.abort());
  await press(page, 'Scan packages');
  await takePhoto(page);
  await press(page, 'Done');

  try {
    await setRequiredVersion(DATA_VERSION + 1);
    await waitForText(page, 'Update Postnook');
    await capture(page, 'update-required');
  } finally {
    await setRequiredVersion(DATA_VERSION);
  }
};

export default captureUpdate;
