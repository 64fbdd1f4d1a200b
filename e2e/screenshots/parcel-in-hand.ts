import {SAMPLE_ORGANISATION_FIELDS} from '@postnook/dev/seed/seedMailroom';
import {readFixture} from '@postnook/dev/testing/fixtures';
import {DAY_MS} from '@postnook/domain/shared/time';
import {pickFiles, press, takePhoto, waitForText} from '../support/actions';
import {showToCamera} from '../support/camera';
import type {Scenario} from '../support/scenario';

const PEOPLE = [
  {name: "Conor O'Keefe", unit: '1F', deskNote: 'Uses a wheelchair: bring boxes to the door.'},
  {name: 'Darrel Carrion', unit: '23D'},
  {name: 'Gene Gusikowski', unit: '3283'},
  {name: 'Vanessa Romaguera', unit: '1807'},
  {name: 'Leila Friesen', unit: '438'},
];

const captureParcelInHand: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom(SAMPLE_ORGANISATION_FIELDS);
  await Promise.all(
    PEOPLE.map(person =>
      mailroom.addRecipient({...person, awayUntil: person.deskNote ? Date.now() + 7 * DAY_MS : null}),
    ),
  );
  const susan = await mailroom.addRecipient({name: 'Susan Klocko', unit: '18K'});
  await mailroom.addItemsInBatch(Array(2).fill({recipientId: susan.id, status: 'awaiting_pickup', location: 'B1'}));

  const page = await openApp(mailroom.staff, {isAutoCaptureOn: true});
  await showToCamera(page, await readFixture('labels/014.jpg'));
  await press(page, 'Scan packages');
  await press(page, 'Choose shelf');
  await press(page, 'Shelf B2');
  await capture(page, 'scan-auto-empty');

  await pickFiles(
    page,
    'Add from photo library',
    ['002', '006', '010', '028'].map(name => `dev/fixtures/labels/${name}.jpg`),
  );
  await waitForText(page, 'Leila Friesen');
  await showToCamera(page, await readFixture('labels/013.jpg'));
  await waitForText(page, /^Away until/);
  await capture(page, 'scan-advice-warnings');
  await showToCamera(page, await readFixture('labels/001.jpg'));
  await waitForText(page, 'Put it there');
  await capture(page, 'scan-advice-shelf');

  await press(page, 'Damaged', 'checkbox');
  await capture(page, 'scan-damage-empty');
  await press(page, 'Box crushed', 'checkbox');
  await takePhoto(page);
  await page.getByLabel('Remove damage photo 1').waitFor();
  await capture(page, 'scan-damage');
  await press(page, 'Write a note');
  await capture(page, 'scan-damage-note');
  await press(page, 'Save note');
  await press(page, 'Next');

  await press(page, 'Done');
  await waitForText(page, /^Notify all/);
  await capture(page, 'review-compact');
  await press(page, /^Susan Klocko/);
  await capture(page, 'item-edit-damaged', /^What is damaged/);
  await press(page, 'Back');
  await press(page, /^Notify all/);
  await press(page, 'Packages', 'tab');
  await press(page, /^Susan Klocko.*Damaged/);
  await waitForText(page, 'Arrived damaged');
  await capture(page, 'item-detail-damaged');
};

export default captureParcelInHand;
