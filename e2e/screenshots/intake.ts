import {SAMPLE_ORGANISATION_FIELDS} from '@postnook/dev/seed/seedMailroom';
import {fillIn, pickFiles, press, takePhoto, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const PEOPLE = [
  {name: "Conor O'Keefe", unit: '1F'},
  {name: 'Susan Klocko', unit: '18K'},
  {name: 'Darrel Carrion', unit: '23D'},
  {name: 'Dandre Adela Tillman-Bednar', unit: '2311'},
  {name: 'Tara Ebert', unit: '2109'},
  {name: 'Tariq Evert', unit: '804'},
];

const captureIntake: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom(SAMPLE_ORGANISATION_FIELDS);
  await Promise.all(PEOPLE.map(person => mailroom.addRecipient(person)));

  const deniedPage = await openApp(mailroom.staff, {isCameraPermitted: false});
  await press(deniedPage, 'Scan packages');
  await waitForText(deniedPage, 'Postnook needs the camera');
  await capture(deniedPage, 'scan-permission');
  await deniedPage.close();

  const page = await openApp(mailroom.admin);
  await press(page, 'Scan packages');
  await press(page, 'Choose shelf');
  await capture(page, 'scan-shelf');
  await press(page, 'Shelf B2');
  await capture(page, 'scan-empty');

  await takePhoto(page);
  await waitForText(page, "Conor O'Keefe");
  await pickFiles(
    page,
    'Add from photo library',
    ['015', '002', '001', '011'].map(name => `dev/fixtures/labels/${name}.jpg`),
  );
  await waitForText(page, 'Dandre Adela');
  await page.getByLabel('Photo 4: Susan Klocko').waitFor();
  await capture(page, 'scan');
  await press(page, /^Photo 5/);
  await capture(page, 'scan-remove');
  await press(page, 'Keep it');

  await press(page, 'Done');
  await waitForText(page, /^Notify all/);
  await capture(page, 'review');
  await press(page, /^Ready/);
  await capture(page, 'review-ready');
  await press(page, /^All/);
  await press(page, /Find someone else|Choose recipient/);
  await page.locator('input:focus').waitFor();
  await fillIn(page, 'Name, unit or business', 'Zoe');
  await waitForText(page, 'Add a new recipient');
  await capture(page, 'review-picker-no-results');
  await fillIn(page, 'Name, unit or business', 'ta');
  await capture(page, 'review-picker');
  await press(page, /^Tara Ebert/);
  await waitForText(page, /^Remember/);
  await capture(page, 'review-alias');

  await press(page, /^Darrel Carrion/);
  await waitForText(page, 'Perishable');
  await capture(page, 'item-edit');
  await fillIn(page, 'Notes', 'Box is dented');
  await capture(page, 'item-edit-fields');
  await press(page, 'Back');
  await capture(page, 'item-edit-discard');
  await press(page, 'Discard changes');

  await press(page, 'Scan more');
  await mailroom.enqueueExtractions('failure');
  await takePhoto(page);
  await waitForText(page, 'The label could not be read');
  await takePhoto(page);
  await waitForText(page, 'This tracking number is already here');
  await page.context().setOffline(true);
  await takePhoto(page);
  await waitForText(page, '1 waiting');
  await capture(page, 'scan-offline');
  await press(page, 'Done');
  await waitForText(page, 'Waiting for a connection');
  await capture(page, 'review-attention');
  await press(page, /1 waiting/);
  await capture(page, 'upload-queue');
  await page.route('**/putMedia', route => route.abort());
  await page.context().setOffline(false);
  await waitForText(page, 'Not uploaded yet');
  await capture(page, 'upload-queue-failing');
  await page.unroute('**/putMedia');
  await press(page, 'Retry');
  await waitForText(page, 'Everything is uploaded');
  await capture(page, 'upload-queue-empty');

  await press(page, 'Done');
  await press(page, 'Add by hand');
  await press(page, 'Save');
  await capture(page, 'item-add');
};

export default captureIntake;
