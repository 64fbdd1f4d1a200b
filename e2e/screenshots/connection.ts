import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@postnook/domain/shared/time';
import type {Page} from 'playwright-core';
import {fillIn, press, waitForText} from '../support/actions';
import {holdFirestoreRequests} from '../support/network';
import type {Scenario, ScenarioTools} from '../support/scenario';

const LOAD_ERROR_TEXT = 'This could not be loaded';

interface ScreenCase {
  name: string;
  /** Runs while the server still answers. */
  prepareScreen?: (page: Page) => Promise<void>;
  openScreen: (page: Page) => Promise<void>;
  /** Text that shows only once the screen's data has arrived. */
  loadedText: string;
}

const SCREEN_CASES: ScreenCase[] = [
  {name: 'packages', openScreen: page => press(page, 'Packages', 'tab'), loadedText: 'Awaiting pickup'},
  {name: 'requests', openScreen: page => press(page, /^Requests/, 'tab'), loadedText: 'No open requests'},
  {
    name: 'staff',
    async openScreen(page) {
      await press(page, /^Settings/);
      await press(page, /^Staff/);
    },
    loadedText: 'Jo Marsh',
  },
  {
    name: 'outbound-drafts',
    async openScreen(page) {
      await press(page, 'Outbound');
      await press(page, /^Waiting/);
    },
    loadedText: 'Northfield Outfitters',
  },
  {
    name: 'pickup',
    async openScreen(page) {
      await press(page, 'Pickup');
      await press(page, 'Find the person');
      await fillIn(page, 'Name, unit or business', 'Ana');
      await press(page, /^Ana Ruiz/);
    },
    loadedText: 'Proof',
  },
  {
    name: 'item',
    async prepareScreen(page) {
      await press(page, /^Alerts/);
      await waitForText(page, 'Ana Ruiz · UPS');
    },
    openScreen: page => press(page, /New request/),
    loadedText: 'Record pickup',
  },
];

async function createStockedMailroom({createMailroom}: ScenarioTools) {
  const mailroom = await createMailroom();
  const {orgId, admin} = mailroom;
  const {id: recipientId} = await mailroom.addRecipient({name: 'Ana Ruiz', unit: '4B'});
  const fields = {recipientId, carrier: 'UPS', photoKey: await mailroom.addPhoto()};
  const {id: itemId} = await mailroom.addItem({...fields, status: 'awaiting_pickup'});
  // Without an item event, Home shows the first-day checklist, which loads the staff list in advance.
  const change = {action: 'move', location: 'B2'};
  await mailroom.callAs(admin.id, 'changeItems', {changeId: itemId, itemIds: [itemId], change});
  await mailroom.addItem({
    ...fields,
    status: 'draft',
    direction: 'outbound',
    recipientNameRaw: 'Northfield Outfitters',
  });
  // An alert older than the account counts as read, and raises no toast.
  const id = randomUUID();
  const alert = {
    code: 'request_opened',
    parameters: {requestType: 'hold', name: 'Ana Ruiz', carrier: 'UPS'},
    itemId,
    createdAt: Date.now() - DAY_MS,
  };
  await mailroom.setDocument(`staffAlerts/${id}`, {...alert, id, orgId, staffId: admin.id});
  return mailroom;
}

/** Captures each screen's skeleton, its error after the read's timeout, and its saved data while offline. */
const captureConnection: Scenario = async tools => {
  const {openApp, capture} = tools;
  const {admin} = await createStockedMailroom(tools);

  for (const {name, prepareScreen, openScreen, loadedText} of SCREEN_CASES) {
    const page = await openApp(admin);
    await waitForText(page, 'Picked up');
    await prepareScreen?.(page);
    const releaseRequests = await holdFirestoreRequests(page);
    await openScreen(page);
    await capture(page, `${name}-loading`);
    await waitForText(page, LOAD_ERROR_TEXT);
    await capture(page, `${name}-timeout`);

    await releaseRequests();
    await waitForText(page, loadedText);
    await page.context().setOffline(true);
    await waitForText(page, /^Offline/);
    await capture(page, `${name}-saved`);
    await page.context().close();
  }
};

export default captureConnection;
