import {randomUUID} from 'node:crypto';
import type {Item} from '@postnook/domain/items/item';
import {buildActionRequest} from '@postnook/domain/requests/actionRequest';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import type {Page} from 'playwright-core';
import {press, waitForText} from '../support/actions';
import type {Scenario, ScenarioTools} from '../support/scenario';

type Mailroom = Awaited<ReturnType<ScenarioTools['createMailroom']>>;

/** The failed e-mail raises a toast, which stays in the page after it has slid out of view. */
const ALERT_TOAST_DURATION_MS = 7000;

async function addPackages(mailroom: Mailroom): Promise<void> {
  const {staff, orgId, callAs} = mailroom;

  async function addPackage(name: string, unit: string, photo: string, ageMs: number, fields: Partial<Item>) {
    const {id: recipientId} = await mailroom.addRecipient({
      name,
      unit,
      email: `resident-${unit.replaceAll(' ', '-').toLowerCase()}@example.com`,
    });
    const photoKey = await mailroom.addPhoto(photo);
    const defaults = {recipientId, photoKey, recipientNameRaw: name, receivedAt: Date.now() - ageMs};
    return mailroom.addItem({...defaults, status: 'awaiting_pickup', ...fields});
  }
  const notify = ({id}: Item) => callAs(staff.id, 'notifyAll', {scope: 'items', itemIds: [id]});
  const change = ({id}: Item, itemChange: object) =>
    callAs(staff.id, 'changeItems', {changeId: randomUUID(), itemIds: [id], change: itemChange});

  const status = 'awaiting_notification';
  const conor = await addPackage("Conor O'Keefe", '1F', '013.jpg', 12 * MINUTE_MS, {
    status,
    carrier: 'UPS',
    location: 'B2',
  });
  await addPackage('Gene Gusikowski', '3283', '006.jpg', HOUR_MS, {carrier: 'FedEx', location: 'F1', perishable: true});
  const vanessa = await addPackage('Vanessa Romaguera', '1807', '010.jpg', 2 * HOUR_MS, {
    status,
    carrier: 'Canada Post',
    trackingNumber: '7023358962749995',
    retailer: 'Wayfair',
    senderName: 'Wayfair DC 314',
  });
  await change(vanessa, {action: 'move', location: 'A4'});
  await notify(vanessa);

  const openRequestId = randomUUID();
  const longName = 'María de los Ángeles Fernández-Wolfeschlegelstein';
  const held = await addPackage(longName, 'Tower B 1204', '014.jpg', DAY_MS, {
    carrier: 'DHL Express',
    senderAddress: '9797 Ridge Ave, Madison WI 53721',
    location: 'Oversize cage',
    notes: 'Heavy. Needs the trolley.',
    openRequestId,
  });
  await change(held, {action: 'hold', holdUntil: Date.now() + 8 * DAY_MS});
  await mailroom.setDocument(`actionRequests/${openRequestId}`, {
    ...buildActionRequest({
      id: openRequestId,
      orgId,
      itemId: held.id,
      recipientId: held.recipientId ?? '',
      type: 'forward',
      createdAt: Date.now(),
    }),
    forwardAddress: '9 Elm Street, Madison WI 53703',
  });

  await mailroom.addItem({
    photoKey: await mailroom.addPhoto('015.jpg'),
    recipientNameRaw: 'C. Keefe',
    carrier: 'OnTrac',
    receivedAt: Date.now() - 26 * HOUR_MS,
    suggestions: [{recipientId: conor.recipientId ?? '', score: 0.7}],
  });

  const pickupProofId = randomUUID();
  const collected = await addPackage('Leila Friesen', '438', '028.jpg', 3 * DAY_MS, {
    status: 'picked_up',
    carrier: 'UPS',
    trackingNumber: '1Z420F080146234315',
    location: 'C1',
    pickupProofId,
  });
  await mailroom.setDocument(`pickupProofs/${pickupProofId}`, {
    id: pickupProofId,
    orgId,
    itemIds: [collected.id],
    collectedById: collected.recipientId,
    collectedByName: 'Leila Friesen',
    staffId: staff.id,
    staffName: staff.displayName,
    method: 'photo',
    evidenceKey: await mailroom.addPhoto('022.jpg'),
    at: Date.now() - DAY_MS,
  });

  await mailroom.setSmtpReplyCode(550);
  await notify(conor);
}

async function captureList({capture}: ScenarioTools, page: Page): Promise<void> {
  await waitForText(page, 'Vanessa Romaguera');
  await page.waitForTimeout(ALERT_TOAST_DURATION_MS);
  await capture(page, 'packages-list');
  await press(page, /^Status/);
  await capture(page, 'packages-status-filter');
  await press(page, 'Discarded');
  await waitForText(page, 'No packages match');
  await capture(page, 'packages-no-match');
  await press(page, 'Show all packages');

  await press(page, /^Date received/);
  await press(page, 'Previous month');
  await press(page, /day 9 /);
  await press(page, /day 18 /);
  await capture(page, 'packages-date-filter');
  await press(page, 'Any date');

  await press(page, 'Select packages');
  await press(page, /^Conor/, 'checkbox');
  await press(page, /^Vanessa/, 'checkbox');
  await capture(page, 'packages-selection');
  await press(page, 'Stop selecting');
}

async function captureDetail({capture}: ScenarioTools, page: Page): Promise<void> {
  await press(page, /^Vanessa/);
  await waitForText(page, 'E-mail sent');
  await capture(page, 'item-detail');
  await capture(page, 'item-history', 'E-mail sent');
  await press(page, 'Open the photo of the label');
  await capture(page, 'item-photo');
  await press(page, 'Back');
  await press(page, 'Hold');
  await capture(page, 'item-hold');
  await press(page, 'Close');
  await press(page, 'More');
  await capture(page, 'item-more');
  await press(page, 'Forward');
  await press(page, 'Forward package');
  await capture(page, 'item-forward');
  await press(page, 'Cancel');
  await press(page, 'Back');

  await press(page, /^María/);
  await press(page, 'More');
  await press(page, 'Change hold date');
  await capture(page, 'item-hold-change');
  await press(page, 'Close');
  await press(page, 'Back');

  for (const [rowName, text, name] of [
    [/^Conor/, 'Arrival e-mail not delivered', 'item-email-failed'],
    [/^María/, 'Open request: Forward', 'item-request'],
    [/^C\. Keefe/, 'Possible recipients', 'item-unmatched'],
    [/^Leila/, 'Collected by Leila Friesen', 'item-proof'],
  ] as const) {
    await press(page, rowName);
    await waitForText(page, text);
    await capture(page, name, text);
    await press(page, 'Back');
  }
}

async function captureBulkChange({createMailroom, openApp, capture}: ScenarioTools): Promise<void> {
  const mailroom = await createMailroom({shelves: ['C3']});
  const {id: recipientId} = await mailroom.addRecipient({archived: true});
  await mailroom.addItemsInBatch(Array(130).fill({status: 'awaiting_pickup', recipientId, carrier: 'UPS'}));
  const page = await openApp(mailroom.staff);
  await press(page, 'Packages', 'tab');
  await press(page, 'Select packages');
  await press(page, 'Select all');
  await waitForText(page, '130 selected');

  let callCount = 0;
  // The second chunk gets no response, which keeps its progress on the screen.
  await page.route('**/changeItems', route => (++callCount === 1 ? route.continue() : undefined));
  await press(page, 'Move');
  await press(page, 'Shelf C3');
  await waitForText(page, '100 of 130 done');
  await capture(page, 'packages-bulk-progress');
  await page.close();
}

const capturePackages: Scenario = async tools => {
  await captureBulkChange(tools);
  const mailroom = await tools.createMailroom({shelves: ['A1', 'A4', 'B2', 'C1', 'F1']});
  const page = await tools.openApp(mailroom.staff);
  await press(page, 'Packages', 'tab');
  await waitForText(page, 'No packages waiting');
  await tools.capture(page, 'packages-empty');

  await addPackages(mailroom);
  await captureList(tools, page);
  await captureDetail(tools, page);

  const adminPage = await tools.openApp(mailroom.admin);
  await press(adminPage, 'Packages', 'tab');
  await press(adminPage, /^Conor/);
  await waitForText(adminPage, 'Edit address');
  await adminPage.waitForTimeout(ALERT_TOAST_DURATION_MS);
  await tools.capture(adminPage, 'item-email-failed-admin');
};

export default capturePackages;
