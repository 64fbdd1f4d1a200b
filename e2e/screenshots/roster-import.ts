import {buildWorkbook} from '@postnook/dev/testing/buildWorkbook';
import {readFixture} from '@postnook/dev/testing/fixtures';
import type {Page} from 'playwright-core';
import {press, waitForText} from '../support/actions';
import type {Scenario, ScenarioTools} from '../support/scenario';

type Capture = ScenarioTools['capture'];

const HALL_HEADERS = ['Student ID', 'Name', 'Preferred Name', 'Email', 'Residence Hall', 'Room'];
const HALLS_WORKBOOK = buildWorkbook({
  'Baker Hall': [
    HALL_HEADERS,
    ['0041200', 'Oleksandra Keane', 'Sasha', 'ok@example.edu', 'Baker Hall', 214],
    ['0041402', 'Rosa Diaz', null, 'rd@example.edu', 'Baker Hall', 301],
  ],
  'Morrill Tower': [HALL_HEADERS, ['0041377', 'Xiaoming Wang', 'Kevin', 'xw@example.edu', 'Morrill Tower', 214]],
});
const LEGACY_CSV = Buffer.from('Name,Email\nIvy Chen,ivy@example.com\nJosé Núñez,jose@example.com', 'latin1');

async function pickFile(page: Page, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, /Choose (a|another) file/)]);
  await chooser.setFiles({name, buffer, mimeType: 'application/octet-stream'});
}

async function captureFileKinds(page: Page, capture: Capture) {
  await pickFile(page, 'logo.png', await readFixture('logo.png'));
  await waitForText(page, 'This file can’t be imported');
  await capture(page, 'import-unreadable');

  await pickFile(page, 'housing.xlsx', HALLS_WORKBOOK);
  await waitForText(page, 'Sheet: Baker Hall');
  await capture(page, 'import-columns');
  await press(page, /^Unit,/);
  await waitForText(page, 'Column for Unit');
  await capture(page, 'import-column-choice');
  await press(page, 'Close');
  await press(page, /^Sheet:/);
  await press(page, 'Morrill Tower', 'radio');
  await waitForText(page, 'Sheet: Morrill Tower');
  await press(page, 'Preview import');
  await waitForText(page, 'Xiaoming Wang');
  await capture(page, 'import-sheets');
  await press(page, 'Back');

  await pickFile(page, 'residents.csv', LEGACY_CSV);
  await waitForText(page, 'residents.csv');
  await press(page, 'Preview import');
  await waitForText(page, 'Check the accented names');
  await capture(page, 'import-encoding');
  await press(page, 'Back');
}

async function captureWeeklyImport(page: Page, capture: Capture) {
  await pickFile(page, 'tenant-directory.csv', await readFixture('tenant-directory.csv'));
  await waitForText(page, 'tenant-directory.csv');
  await press(page, 'Preview import');
  await waitForText(page, 'Zoë Müller');
  await capture(page, 'import-preview');
  await press(page, /^Updated/, 'tab');
  await capture(page, 'import-updated');
  await press(page, /^Skipped/, 'tab');
  await press(page, /^Edith Vane/, 'checkbox');
  await capture(page, 'import-skipped');
  await press(page, /who has left$/, 'switch');
  await press(page, /not in this file$/, 'switch');
  await capture(page, 'import-archive');
  await press(page, /^Import \d+ people/);
  await waitForText(page, '1 person has packages waiting');
  await capture(page, 'import-confirmation');

  await page.route('**/archiveRecipients', route => route.abort(), {times: 1});
  await press(page, 'Import and archive');
  await waitForText(page, 'The import stopped part-way');
  await capture(page, 'import-stopped');
  await page.route('**/finishImport', route => capture(page, 'import-progress').then(() => route.continue()), {
    times: 1,
  });
  await press(page, 'Continue import');
  await waitForText(page, 'Import complete');
  await capture(page, 'import-complete');
}

const captureRosterImport: Scenario = async ({createMailroom, openApp, capture}) => {
  const {addItem, addRecipient, admin} = await createMailroom();
  await addRecipient({name: 'Ana Ruiz', email: 'ana.ruiz@example.com', unit: '4B'});
  await addRecipient({name: 'Leo Park', email: 'lpark@example.org', unit: '2C'});
  await addRecipient({name: 'Priya Nair', unit: '6A'});
  const otto = await addRecipient({name: 'Otto Lind', email: 'otto.lind@example.com', unit: '8F'});
  await addItem({recipientId: otto.id, status: 'awaiting_pickup'});

  const page = await openApp(admin);
  await press(page, /^Settings/);
  await press(page, /^Recipients/);
  await press(page, 'Import a file');
  await waitForText(page, 'Bring in your list');
  await capture(page, 'import-start');
  await captureFileKinds(page, capture);
  await captureWeeklyImport(page, capture);
};

export default captureRosterImport;
