import {requestPickupCode} from '@postnook/dev/testing/pickupCodes';
import type {Item} from '@postnook/domain/items/item';
import {DAY_MS, HOUR_MS} from '@postnook/domain/shared/time';
import type {Page} from 'playwright-core';
import {drawSignature, fillIn, press, takePhoto, waitForText} from '../support/actions';
import type {Scenario, ScenarioTools} from '../support/scenario';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';
const BUSINESS_NAME = 'Lumen Labs';

async function createPickupMailroom({createMailroom}: ScenarioTools) {
  const mailroom = await createMailroom();
  const leo = await mailroom.addRecipient({name: 'Leo Park', unit: '2A'});
  const ana = await mailroom.addRecipient({name: 'Ana Ruiz', unit: '4B', designatedPickupId: leo.id});
  const owner = await mailroom.addRecipient({name: LONG_NAME, businessName: BUSINESS_NAME, designatedPickupId: leo.id});
  const colleague = await mailroom.addRecipient({name: 'Ben Okafor', businessName: BUSINESS_NAME});

  async function addItem(recipientId: string, fileName: string, ageMs: number, fields: Partial<Item>) {
    const photoKey = await mailroom.addPhoto(fileName);
    await mailroom.addItem({
      status: 'awaiting_pickup',
      recipientId,
      photoKey,
      receivedAt: Date.now() - ageMs,
      ...fields,
    });
  }

  await addItem(ana.id, '001.jpg', 2 * HOUR_MS, {
    carrier: 'UPS',
    retailer: 'Amazon',
    trackingNumber: '1Z84X2210398760707',
    packageNumber: 402,
    location: 'B2',
  });
  await addItem(ana.id, '006.jpg', 3 * DAY_MS, {
    carrier: 'FedEx',
    trackingNumber: '277137250437',
    packageNumber: 377,
    location: 'A1',
  });
  await addItem(owner.id, '010.jpg', HOUR_MS, {
    status: 'awaiting_notification',
    carrier: 'USPS',
    retailer: 'HelloFresh',
    packageNumber: 9,
    location: 'Fridge',
    perishable: true,
  });
  await addItem(owner.id, '011.jpg', DAY_MS, {
    carrier: 'Canada Post',
    senderName: 'Buckridge Scientific Instruments',
    location: 'C4',
  });
  await addItem(colleague.id, '014.jpg', DAY_MS, {carrier: 'DHL', trackingNumber: '3318810025', location: 'D1'});
  await addItem(colleague.id, '015.jpg', 5 * DAY_MS, {
    status: 'held',
    holdUntil: Date.now() + 6 * DAY_MS,
    carrier: 'UPS',
    location: 'D2',
  });
  return {mailroom, ana};
}

async function findPerson(page: Page, name: string): Promise<void> {
  await press(page, 'Find the person');
  await fillIn(page, 'Name, unit or business', name);
  await press(page, new RegExp(`^${name}`));
}

/** A colleague closes one package and logs another, and the pickup person is removed, while the pickup is open. */
async function captureChanges(tools: ScenarioTools): Promise<void> {
  const {mailroom, ana} = await createPickupMailroom(tools);
  const fields = {recipientId: ana.id, status: 'awaiting_pickup'} as const;
  const {id: itemId} = await mailroom.addItem({...fields, carrier: 'DHL', location: 'C1'});
  const page = await tools.openApp(mailroom.staff);
  await press(page, 'Pickup');
  await findPerson(page, 'Ana Ruiz');
  await press(page, /^Leo Park/, 'radio');

  await mailroom.callAs(mailroom.admin.id, 'changeItems', {
    changeId: itemId,
    itemIds: [itemId],
    change: {action: 'discard'},
  });
  await mailroom.addItem({...fields, carrier: 'USPS', location: 'Refrigerator', notes: 'Box crushed at one corner'});
  await mailroom.setDocument(`recipients/${ana.id}`, {designatedPickupId: null, updatedAt: Date.now()});
  await waitForText(page, 'may no longer collect');
  await tools.capture(page, 'pickup-changed', 'has just closed');
  await tools.capture(page, 'pickup-collector-removed', 'may no longer collect');
  await page.close();
}

const capturePickup: Scenario = async tools => {
  await captureChanges(tools);
  const {openApp, capture} = tools;
  const {mailroom, ana} = await createPickupMailroom(tools);
  const expiredCode = await requestPickupCode(mailroom, ana.id);
  await mailroom.advanceServerClock(DAY_MS);
  const code = await requestPickupCode(mailroom, ana.id);
  const page = await openApp(mailroom.staff);

  await press(page, 'Pickup');
  await waitForText(page, 'Point at the QR code');
  await capture(page, 'pickup-start');

  await findPerson(page, 'Ana Ruiz');
  await waitForText(page, 'Who is collecting?');
  await capture(page, 'pickup');
  await press(page, 'Scan QR code');
  await waitForText(page, 'Scan pickup code');
  await capture(page, 'pickup-code-scanner');
  await press(page, 'Type the code instead');
  await fillIn(page, 'Pickup code', expiredCode);
  await waitForText(page, 'This code has expired.');
  await capture(page, 'pickup-code-expired', 'This code has expired.');
  await fillIn(page, 'Pickup code', code);
  await waitForText(page, 'Code accepted');
  await capture(page, 'pickup-code-accepted', 'Code accepted');
  await press(page, 'Hand over 2 packages');
  await waitForText(page, '2 packages picked up');

  await findPerson(page, 'Leo Park');
  await waitForText(page, 'Nothing to collect');
  await capture(page, 'pickup-empty');

  await press(page, new RegExp(`^${LONG_NAME}`));
  await waitForText(page, 'For Ben Okafor');
  await capture(page, 'pickup-business');

  for (const remainingCount of [4, 3, 2, 1]) {
    await fillIn(page, 'Pickup code', '000000');
    await waitForText(page, `Wrong code. ${remainingCount}`);
  }
  await capture(page, 'pickup-code-wrong', 'Wrong code.');
  await fillIn(page, 'Pickup code', '000000');
  await waitForText(page, 'Code entry is locked');
  await capture(page, 'pickup-code-locked', 'Code entry is locked');

  await press(page, 'Photo', 'tab');
  await press(page, 'Open camera');
  await capture(page, 'pickup-photo-camera');
  await takePhoto(page);
  await capture(page, 'pickup-photo', 'Retake photo');

  await press(page, 'Signature', 'tab');
  await press(page, 'Get signature');
  await drawSignature(page);
  await capture(page, 'pickup-signature-pad');
  await press(page, 'Done');
  await capture(page, 'pickup-signature', 'Sign again');

  await press(page, 'Attest', 'tab');
  await page.context().setOffline(true);
  await waitForText(page, /^Offline/);
  await capture(page, 'pickup-attestation-offline', /^I know /);
};

export default capturePickup;
