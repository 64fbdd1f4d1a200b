import {readFixture} from '@postnook/dev/testing/fixtures';
import {FRONT_DESK, NORTH_HALL} from '@postnook/dev/testing/mailrooms';
import type {Item} from '@postnook/domain/items/item';
import {DAY_MS} from '@postnook/domain/shared/time';
import type {Page} from 'playwright-core';
import {fillIn, press, waitForText} from '../support/actions';
import {showToCamera} from '../support/camera';
import type {Scenario, ScenarioTools} from '../support/scenario';

type Mailroom = Awaited<ReturnType<ScenarioTools['createMailroom']>>;

const PACKAGES: [name: string, unit: string, photo: string, fields: Partial<Item>][] = [
  ['Chris Pollich', '12C', '006.jpg', {packageNumber: 288, carrier: 'FedEx'}],
  ['Leila Friesen', '438', '028.jpg', {packageNumber: 361, carrier: 'UPS'}],
  ['María de los Ángeles Fernández-Wolfeschlegelstein', 'Tower B 1204', '014.jpg', {packageNumber: 405}],
  ['Tariq Ebert', '2109', '015.jpg', {packageNumber: 409, carrier: 'OnTrac'}],
  ['Conor O’Keefe', '1F', '013.jpg', {packageNumber: 77, trackingNumber: '1ZV184550398513969', location: 'B1'}],
  ['Vanessa Romaguera', '1807', '010.jpg', {packageNumber: 93, location: 'Behind the desk'}],
  ['Milo Little', '7A', '022.jpg', {packageNumber: 52, mailroomId: NORTH_HALL.id, location: 'N1'}],
];

async function addPackages(mailroom: Mailroom): Promise<void> {
  for (const [index, [name, unit, photo, fields]] of PACKAGES.entries()) {
    const {id: recipientId} = await mailroom.addRecipient({name, unit});
    const photoKey = await mailroom.addPhoto(photo);
    const receivedAt = Date.now() - (index + 1) * DAY_MS;
    await mailroom.addItem({recipientId, photoKey, receivedAt, status: 'awaiting_pickup', location: 'A1', ...fields});
  }
  await mailroom.callAs(mailroom.staff.id, 'finishShelfCheck', {
    mailroomId: FRONT_DESK.id,
    shelf: 'A2',
    observations: [],
  });
}

async function captureCheck({capture}: ScenarioTools, page: Page): Promise<void> {
  await press(page, /^Tariq/, 'checkbox');
  await capture(page, 'shelf-check');
  await press(page, 'Enter a number');
  for (const number of ['52', '999']) {
    await fillIn(page, 'Number on the box', number);
    await press(page, 'This one is here');
  }
  await page.getByRole('dialog').getByText('Not on record').waitFor();
  await capture(page, 'shelf-check-number');
  await press(page, 'Close');

  await press(page, 'Scan barcodes');
  await showToCamera(page, await readFixture('labels/013.jpg'));
  await waitForText(page, 'Recorded on B1');
  await capture(page, 'shelf-check-camera');
  await press(page, 'Done');
  await press(page, /^Leila/, 'checkbox');
  await press(page, /^María/, 'checkbox');
  await capture(page, 'shelf-check-mistakes', 'Here by mistake');
  await press(page, 'Finish · 1 missing');
  await capture(page, 'shelf-check-confirm');
  await press(page, 'Finish check');
  await waitForText(page, '3 found, 1 missing');
  await capture(page, 'shelf-check-result');
}

const captureShelves: Scenario = async tools => {
  const {capture, createMailroom, openApp} = tools;
  const mailroom = await createMailroom({mailrooms: [FRONT_DESK, NORTH_HALL]});
  await addPackages(mailroom);
  const page = await openApp(mailroom.admin);

  await press(page, 'Packages', 'tab');
  await press(page, 'Any shelf');
  await waitForText(page, '4 packages');
  await capture(page, 'packages-shelf-filter');
  await press(page, /^A1/, 'radio');
  await waitForText(page, 'Not checked yet');
  await capture(page, 'packages-shelf');
  await press(page, 'Check this shelf');
  await captureCheck(tools, page);

  await press(page, /^Chris/);
  await waitForText(page, 'Found it');
  await capture(page, 'item-missing');
  await press(page, 'Record pickup');
  await waitForText(page, /Make sure that you have it/);
  await capture(page, 'pickup-missing');
  await press(page, 'Back');
  await press(page, 'Back');
  await press(page, 'Done');

  await press(page, 'Home', 'tab');
  await waitForText(page, '1 missing');
  await capture(page, 'home-missing', '1 missing');
  await press(page, 'Shelves');
  await waitForText(page, /Not in the shelf list/);
  await capture(page, 'shelves');
  await press(page, /^A1, /);
  await capture(page, 'shelf-actions');
  await press(page, 'Rename');
  await fillIn(page, 'New name', 'A2');
  await press(page, 'Rename shelf');
  await waitForText(page, /already a shelf/);
  await capture(page, 'shelf-rename');
};

export default captureShelves;
