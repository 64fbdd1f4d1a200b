import {randomUUID} from 'node:crypto';
import {readFixture} from '@postnook/dev/testing/fixtures';
import sharp from 'sharp';
import {press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const PHOTOS = [
  {fileName: '015.jpg', degrees: 90, name: 'Tariq Ebert', unit: '2109'},
  {fileName: '001.jpg', degrees: 180, name: 'Susan Klocko', unit: '18K'},
  {fileName: '014.jpg', degrees: 0, name: 'Woodrow Dibbert', unit: '450'},
];

/** Photos that were taken sideways and upside down, after the real reader has framed them. */
const captureLabelPhotos: Scenario = async ({createMailroom, openApp, capture}) => {
  const {staff, addRecipient, callAs} = await createMailroom();
  for (const {fileName, degrees, name, unit} of PHOTOS) {
    await addRecipient({name, unit});
    const itemId = randomUUID();
    const photo = await sharp(await readFixture(`labels/${fileName}`), {autoOrient: true})
      .rotate(degrees)
      .toBuffer();
    await callAs(staff.id, 'putMedia', {key: itemId, base64: photo.toString('base64'), mime: 'image/jpeg'});
    const capturedBy = {takenBy: staff.id, takenAt: Date.now()};
    await callAs(staff.id, 'extractItem', {itemId, direction: 'inbound', batchId: null, location: null, ...capturedBy});
  }

  const page = await openApp(staff);
  await press(page, 'Packages', 'tab');
  await waitForText(page, 'Tariq Ebert');
  await capture(page, 'label-photo-thumbnails');
  await press(page, /^Tariq/);
  await waitForText(page, 'D14 7581 2791 3065');
  await capture(page, 'label-photo-header');
  await press(page, 'Open the photo of the label');
  await capture(page, 'label-photo-viewer');
};

export default captureLabelPhotos;
