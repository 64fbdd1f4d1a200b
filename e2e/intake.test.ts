import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {createLocalDependencies} from '@postnook/dev/functions/localDependencies';
import {createFixtures, readFixture} from '@postnook/dev/testing/fixtures';
import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import {previewRoster} from '@postnook/functions/recipients/roster/previewRoster';
import {expect, onTestFinished, test} from 'vitest';
import {fillIn, pickFiles, press, takePhoto, waitForText} from './support/actions';
import {launchBrowser, openPreview} from './support/browser';
import {showToCamera} from './support/camera';
import {waitForEmails} from './support/inbox';

const LABEL_DIRECTORY = 'dev/fixtures/labels';
const CAMERA_PHOTOS = ['001.jpg', '013.jpg'];
const EXPECTED_ADDRESSES = [
  'conor.okeefe@example.org',
  'dandre.tillmanbednar@example.com',
  'darrel.carrion@example.com',
  'gene.gusikowski@example.org',
  'kwame.okafor@example.org',
  'leila.friesen@example.org',
  'susan.klocko@example.com',
  'vanessa.romaguera@example.org',
  'woodrow.dibbert@example.com',
];

test('ten photographed labels are read, matched and e-mailed through the Functions emulator', async () => {
  const fixtures = createFixtures(createLocalDependencies(), randomUUID());
  const {staff} = await fixtures.addMailroom();
  for (const {name, email, unit} of (await previewRoster(await readFixture('labels/recipients.csv'))).recipients) {
    await fixtures.addRecipient({name, email, unit});
  }
  const libraryPhotos = (await readdir(LABEL_DIRECTORY)).filter(
    name => name.endsWith('.jpg') && !CAMERA_PHOTOS.includes(name),
  );
  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  const page = await openPreview(browser, {});

  await fillIn(page, 'Work e-mail', staff.email);
  await fillIn(page, 'Password', TEST_PASSWORD);
  await press(page, 'Sign in');
  await press(page, 'Scan packages');
  for (const name of CAMERA_PHOTOS) {
    await showToCamera(page, await readFixture(`labels/${name}`));
    await takePhoto(page);
  }
  await waitForText(page, "Conor O'Keefe");
  await pickFiles(
    page,
    'Add from photo library',
    libraryPhotos.map(name => `${LABEL_DIRECTORY}/${name}`),
  );
  await page.getByLabel('10 of 50 photos').waitFor();
  await press(page, 'Done');
  await press(page, 'Notify all · 9 people');
  await waitForText(page, '9 people notified');

  for (const address of EXPECTED_ADDRESSES) expect(await waitForEmails(address)).toHaveLength(1);
});
