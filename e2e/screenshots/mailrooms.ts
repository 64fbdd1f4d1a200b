import {SAMPLE_MAILROOMS, SAMPLE_ORGANISATION_FIELDS, seedMailroom} from '@postnook/dev/seed/seedMailroom';
import {buildMailroom} from '@postnook/domain/mailrooms/mailroom';
import type {Page} from 'playwright-core';
import {fillIn, press, waitForText} from '../support/actions';
import type {Scenario, ScenarioTools} from '../support/scenario';

const ANNEX = buildMailroom({id: 'annex', name: 'Featherstonehaugh Graduate Village Annex'});

async function captureLists(page: Page, capture: ScenarioTools['capture']) {
  await waitForText(page, 'Where is this phone?');
  await capture(page, 'mailrooms-question');
  await press(page, /^North Hall/);
  await waitForText(page, 'Needs attention');
  await capture(page, 'mailrooms-home');
  await press(page, /^Change mailroom/);
  await capture(page, 'mailrooms-switch');
  await press(page, 'Close');
  await press(page, 'Packages', 'tab');
  await waitForText(page, /ago$/);
  await capture(page, 'mailrooms-packages');
  await press(page, 'Search');
  await fillIn(page, 'Name, unit or tracking number', 'ups');
  await waitForText(page, 'Front desk');
  await capture(page, 'mailrooms-search');
  await page
    .getByRole('button', {name: /UPS.*Front desk/})
    .first()
    .click();
  await waitForText(page, 'History');
  await capture(page, 'mailrooms-package');
  await press(page, 'Back');
  await press(page, 'Back');
  await press(page, 'Home', 'tab');
}

async function captureSettings(page: Page, capture: ScenarioTools['capture']) {
  await press(page, 'Settings');
  await press(page, /^Mailrooms/);
  await waitForText(page, 'Organisation name');
  await capture(page, 'mailrooms-list');
  await press(page, /^North Hall/);
  await waitForText(page, 'Mailroom name');
  await capture(page, 'mailrooms-edit');
  await press(page, 'Close this mailroom');
  await press(page, 'Close mailroom');
  await waitForText(page, /still has open packages/);
  await capture(page, 'mailrooms-not-empty');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await press(page, /^Featherstonehaugh/);
  await press(page, 'Close this mailroom');
  await press(page, 'Close mailroom');
  await waitForText(page, 'This mailroom is closed');
  await capture(page, 'mailrooms-closed', 'This mailroom is closed');
  await press(page, 'Back');
  await press(page, 'Add a mailroom');
  await capture(page, 'mailrooms-new');
}

const captureMailrooms: Scenario = async ({backend, createMailroom, openApp, capture}) => {
  const mailrooms = [...SAMPLE_MAILROOMS, ANNEX];
  const {organisation, admin} = await createMailroom({...SAMPLE_ORGANISATION_FIELDS, mailrooms});
  await seedMailroom(backend.getServer().dependencies, organisation, [admin], {recipientCount: 20, dayCount: 3});
  const page = await openApp(admin, {mailroomIdByOrgId: {}});
  await captureLists(page, capture);
  await captureSettings(page, capture);
};

export default captureMailrooms;
