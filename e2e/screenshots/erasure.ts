import {startErasure} from '@postnook/functions/erasure/startErasure';
import {createPageUrl} from '@postnook/functions/shared/pageLinks';
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import type {Route} from 'playwright-core';
import {fillIn, press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const ERASE_URL_PATTERN = /eraseRecipient/;

const captureErasure: Scenario = async ({backend, createMailroom, openApp, openDocument, capture, captureDocument}) => {
  const {admin, addRecipient, addItem, addPhoto, callAs} = await createMailroom();
  const {dependencies} = backend.getServer();
  const ana = await addRecipient({email: 'ana.ruiz@example.com', unit: '4B', householdNames: ['Marta Ruiz']});
  const label = {carrier: 'UPS', trackingNumber: '1Z999AA10123456784', recipientNameRaw: 'ANA RUIZ', location: 'B2'};
  const item = await addItem({...label, recipientId: ana.id, status: 'awaiting_pickup', photoKey: await addPhoto()});
  await callAs(admin.id, 'designateGuest', {
    recipientId: ana.id,
    guestId: randomUUID(),
    name: 'Rosa Vega',
    endDate: null,
  });
  const linkUrl = await createPageUrl(dependencies, ana, {page: 'items'});

  const page = await openApp(admin);
  await press(page, /^Settings/);
  await press(page, /^Recipients/);
  await press(page, /^Ana Ruiz,/);
  await waitForText(page, /UPS/);
  await capture(page, 'recipient-with-menu');
  await press(page, 'More options');
  await capture(page, 'recipient-menu');
  await press(page, /^Erase a housemate or guest/);
  await capture(page, 'erase-dependant');
  await press(page, /^Marta Ruiz/);
  await fillIn(page, 'Type Marta Ruiz to confirm', 'Marta');
  await capture(page, 'erase-dependant-confirm');
  await press(page, 'Cancel');
  await press(page, 'More options');
  await press(page, /^Erase this person/);
  await capture(page, 'erase-open-packages');
  await press(page, 'Back to their packages');

  await press(page, 'Record pickup');
  await press(page, 'More options');
  await capture(page, 'pickup-menu');
  await press(page, 'Close');
  await press(page, 'Back');

  const parties = {recipientId: ana.id, collectorId: ana.id};
  await callAs(admin.id, 'recordPickup', {
    ...parties,
    proofId: randomUUID(),
    itemIds: [item.id],
    proof: {method: 'attestation'},
  });
  await press(page, 'More options');
  await press(page, /^Export their data/);
  await capture(page, 'export-person');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export and share')]);
  const documentPage = await openDocument();
  await documentPage.setContent(await readFile(await download.path(), 'utf8'));
  await captureDocument(documentPage, 'export-person-file');

  await press(page, 'More options');
  await press(page, /^Erase this person/);
  await fillIn(page, 'Type Ana Ruiz to confirm', 'Ana Ruiz');
  await capture(page, 'erase-confirm');

  // One short history is erased at once, so the first response is replaced and the second is held.
  const progress = {result: {isComplete: false, completedPercent: 42}};
  const heldRoute = new Promise<Route>(resolve => void page.route(ERASE_URL_PATTERN, resolve));
  await page.route(ERASE_URL_PATTERN, route => route.fulfill({json: progress}), {times: 1});
  await press(page, 'Erase for good');
  await startErasure(dependencies, ana.orgId, {recipientId: ana.id, confirmedName: ana.name});
  await waitForText(page, '42% done');
  await capture(page, 'erase-progress');
  await (await heldRoute).abort();
  await page.unroute(ERASE_URL_PATTERN);
  await waitForText(page, 'The erasure was interrupted');
  await capture(page, 'erase-interrupted');
  await press(page, 'Continue now');
  await waitForText(page, /^Erased on/);
  await capture(page, 'erase-complete');

  await press(page, 'Done');
  await press(page, 'Back');
  await press(page, 'Back');
  await press(page, 'Packages', 'tab');
  await press(page, /^Status/);
  await press(page, 'Any status');
  await press(page, /^Erased person/);
  await waitForText(page, 'Personal details were erased');
  await capture(page, 'package-erased');

  await documentPage.goto(linkUrl);
  await captureDocument(documentPage, 'pages-erased');
};

export default captureErasure;
