import type {Page} from 'playwright-core';
import {fillIn, press, waitForText} from '../support/actions';
import {holdFirestoreRequests} from '../support/network';
import type {Scenario, ScenarioTools} from '../support/scenario';

type Capture = ScenarioTools['capture'];
type Mailroom = Awaited<ReturnType<ScenarioTools['createMailroom']>>;

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz';

async function addPeople({addRecipient, addItem, addPhoto}: Mailroom) {
  const leo = await addRecipient({name: 'Leo Park', email: 'leo.park@example.com', unit: '2C'});
  const ana = await addRecipient({
    email: 'ana.ruiz@example.com',
    unit: '4B',
    aliases: ['Anita Torres'],
    designatedPickupId: leo.id,
  });
  await Promise.all([
    addRecipient({name: 'Amira Mansour', email: 'amira@example.com', unit: '21H', businessName: 'Vantage Labs'}),
    addRecipient({name: 'Kwame Okafor', email: 'kwame.okafor@example.com'}),
    addRecipient({name: LONG_NAME, unit: 'North Hall 2401', businessName: 'International Rainforest Research Trust'}),
    addRecipient({name: 'Walker Streich', email: 'walker@example.com', unit: '944', archived: true}),
    addItem({
      status: 'awaiting_pickup',
      recipientId: ana.id,
      carrier: 'UPS',
      location: 'B2',
      photoKey: await addPhoto(),
    }),
    addItem({status: 'picked_up', recipientId: ana.id, carrier: 'FedEx', photoKey: await addPhoto('006.jpg')}),
    addItem({recipientNameRaw: 'Jun Yang', extractionStatus: 'done'}),
  ]);
}

async function captureList(page: Page, capture: Capture) {
  await waitForText(page, 'Current · 5');
  await capture(page, 'recipients');
  await fillIn(page, 'Name, unit, business or e-mail', 'walker');
  await waitForText(page, 'Show archived matches');
  await capture(page, 'recipients-no-results');
  await press(page, 'Show archived matches');
  await press(page, /^Walker Streich/);
  await waitForText(page, /^Nothing is waiting/);
  await capture(page, 'recipient-archived');
  await press(page, 'Back');
  await press(page, 'Clear');
  await press(page, /^Current/);
}

async function captureDetail(page: Page, capture: Capture) {
  await press(page, /^Ana Ruiz/);
  await waitForText(page, 'Earlier packages');
  await capture(page, 'recipient');
  await press(page, /^Add another name/);
  await fillIn(page, 'Name as it appears on labels', 'A. Ruiz');
  await press(page, 'Save');
  await waitForText(page, /^Enter a first and last name/);
  await capture(page, 'recipient-alias');
  await press(page, 'Close');
  await press(page, 'Archive recipient');
  await waitForText(page, /^They still have/);
  await capture(page, 'recipient-archive');
  await press(page, 'Cancel');
  await press(page, 'Back');

  await press(page, 'Add recipient');
  await fillIn(page, 'Full name', 'Leonard Park');
  await fillIn(page, 'E-mail', 'leo.park@example.com');
  await press(page, 'Save');
  await waitForText(page, /already has this e-mail/);
  await capture(page, 'recipient-form');
  await press(page, 'Back');
  await press(page, 'Discard changes');
}

async function openRecipients(page: Page) {
  await press(page, /^Settings/);
  await press(page, /^Recipients/);
}

/** Restarts the app without its roster file, while the server does not answer. */
async function captureFirstSync(page: Page, capture: Capture) {
  await page.addInitScript("indexedDB.deleteDatabase('cache')");
  const releaseRequests = await holdFirestoreRequests(page);
  await page.reload();
  await openRecipients(page);
  await capture(page, 'recipients-loading');
  await waitForText(page, 'This could not be loaded');
  await capture(page, 'recipients-timeout');

  await releaseRequests();
  await waitForText(page, /^Current/);
  await page.context().setOffline(true);
  await waitForText(page, /^Offline/);
  await capture(page, 'recipients-saved');
}

const captureRecipients: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const page = await openApp(mailroom.admin);
  await openRecipients(page);
  await waitForText(page, 'No recipients yet');
  await capture(page, 'recipients-empty');

  await addPeople(mailroom);
  await captureList(page, capture);
  await captureDetail(page, capture);
  await captureFirstSync(page, capture);
};

export default captureRecipients;
