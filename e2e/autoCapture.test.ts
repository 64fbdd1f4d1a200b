import {randomUUID} from 'node:crypto';
import {createLocalDependencies} from '@postnook/dev/functions/localDependencies';
import {createFixtures, readFixture} from '@postnook/dev/testing/fixtures';
import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import {expect, onTestFinished, test} from 'vitest';
import {press, waitForText} from './support/actions';
import {launchBrowser, openPreview} from './support/browser';
import {showToCamera} from './support/camera';

const LABELS = [
  {fileName: '013.jpg', name: "Conor O'Keefe", unit: '1F'},
  {fileName: '001.jpg', name: 'Susan Klocko', unit: '18K'},
  {fileName: '011.jpg', name: 'Dandre Tillman', unit: '2311'},
  {fileName: '028.jpg', name: 'Leila Friesen', unit: '438'},
];
/** Several times what Auto needs to take a photo. */
const REPEATED_LABEL_DURATION_MS = 3000;

test('Auto photographs each label of a run once, also one that is shown again', async () => {
  const fixtures = createFixtures(createLocalDependencies(), randomUUID());
  const {staff} = await fixtures.addMailroom();
  for (const {name, unit} of LABELS) await fixtures.addRecipient({name, unit});
  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  const page = await openPreview(browser, {
    isAutoCaptureOn: true,
    login: {email: staff.email, password: TEST_PASSWORD},
  });

  await press(page, 'Scan packages');
  for (const {fileName, name} of LABELS) {
    await showToCamera(page, await readFixture(`labels/${fileName}`));
    await waitForText(page, name);
  }
  await showToCamera(page, await readFixture('labels/001.jpg'));
  await page.waitForTimeout(REPEATED_LABEL_DURATION_MS);
  await press(page, 'Done');

  await waitForText(page, 'UPS 3 · Amazon 1');
  expect((await fixtures.listDocuments('items')).map(item => item.trackingNumber).sort()).toEqual([
    '1Z0X5X1R1223790044',
    '1Z420F080146234315',
    '1ZV184550398513969',
    'TBA310568030814',
  ]);
});
