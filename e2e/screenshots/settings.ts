import path from 'node:path';
import type {Page} from 'playwright-core';
import {fillIn, pickFiles, press, waitForText} from '../support/actions';
import type {Scenario, ScenarioTools} from '../support/scenario';

const LOGO_PATH = path.resolve('dev/fixtures/logo.png');

async function captureBranding(page: Page, capture: ScenarioTools['capture']) {
  await press(page, /^Branding/);
  await waitForText(page, 'Preview');
  await capture(page, 'branding');

  await pickFiles(page, 'Add logo', [LOGO_PATH]);
  await waitForText(page, 'Change logo');
  await press(page, 'Teal', 'radio');
  await press(page, 'Save and send me a test');
  await waitForText(page, /^Test sent/);
  await capture(page, 'branding-test-sent');

  await fillIn(page, 'Message', 'Hello {nickname}, you have {packages} at the front desk. We are open until 8 pm.');
  await page.keyboard.press('Tab');
  await waitForText(page, /is not a placeholder/);
  await capture(page, 'branding-invalid', /is not a placeholder/);
  await press(page, 'Back');
  await press(page, 'Discard changes');
}

async function captureMailroomSettings(page: Page, capture: ScenarioTools['capture']) {
  await press(page, /^Mailroom/);
  await waitForText(page, 'Organisation name');
  await capture(page, 'mailroom');

  await fillIn(page, 'Add shelves', 'A1, A2, B1, B2, Fridge, Oversize cage by the loading dock');
  await press(page, 'Add');
  await capture(page, 'mailroom-shelves', 'Oversize cage');
  await capture(page, 'mailroom-collection', 'Add a mailroom');

  await press(page, /^Time zone/);
  await waitForText(page, 'Chicago');
  await capture(page, 'mailroom-time-zone');
  await fillIn(page, 'City, country or time zone', 'Atlantis');
  await capture(page, 'mailroom-time-zone-no-results');
  await press(page, 'Close');

  await press(page, /^Photos of closed packages/);
  await press(page, 'Delete after 90 days', 'radio');
  await press(page, 'Save');
  await waitForText(page, 'Delete older photos?');
  await capture(page, 'mailroom-retention');
}

const captureSettings: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const staff = await mailroom.addStaffUser({displayName: 'Maximiliana Featherstonehaugh-Oyelaran'});
  const staffPage = await openApp(staff, {biometrics: {kind: 'face', results: []}});
  await press(staffPage, 'Settings', 'tab');
  await capture(staffPage, 'settings-staff');
  await press(staffPage, /^Edit your name/);
  await capture(staffPage, 'settings-name');
  await press(staffPage, 'Close');
  await press(staffPage, /^Appearance/);
  await capture(staffPage, 'settings-appearance');
  await press(staffPage, 'Close');
  await press(staffPage, 'Sign out');
  await capture(staffPage, 'settings-sign-out');
  await staffPage.context().close();

  const page = await openApp(mailroom.admin);
  await press(page, 'Settings');
  await waitForText(page, 'Branding');
  await capture(page, 'settings-admin');
  await captureBranding(page, capture);
  await captureMailroomSettings(page, capture);
};

export default captureSettings;
