import {requestPickupCode} from '@postnook/dev/testing/pickupCodes';
import {formatQrPayload} from '@postnook/domain/pickups/qrPayload';
import {HOUR_MS} from '@postnook/domain/shared/time';
import QRCode from 'qrcode';
import {fillIn, press, waitForText} from '../support/actions';
import {showToCamera} from '../support/camera';
import type {Scenario} from '../support/scenario';

const captureHandover: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({name: 'Ana Ruiz', unit: '4B'});
  const zoe = await mailroom.addRecipient({name: 'Zoe Franklin', unit: '12C'});
  await mailroom.addRecipient({name: 'Fran Abbott', unit: '2A'});
  await mailroom.addRecipient({name: 'Frances Cole', unit: '7'});
  const parcels = [
    [ana.id, '001.jpg', {carrier: 'UPS', retailer: 'Amazon', packageNumber: 402, location: 'B2'}],
    [ana.id, '006.jpg', {carrier: 'FedEx', trackingNumber: '277137250437', packageNumber: 37, location: 'A1'}],
    [zoe.id, '010.jpg', {carrier: 'USPS', packageNumber: 8, location: 'Oversize cage'}],
    [zoe.id, '011.jpg', {carrier: 'DHL', packageNumber: 1204, location: null}],
  ] as const;
  for (const [recipientId, fileName, fields] of parcels) {
    const photoKey = await mailroom.addPhoto(fileName);
    const receivedAt = Date.now() - 2 * HOUR_MS;
    await mailroom.addItem({status: 'awaiting_pickup', recipientId, photoKey, receivedAt, ...fields});
  }
  const code = await requestPickupCode(mailroom, ana.id);
  const page = await openApp(mailroom.staff);
  await waitForText(page, 'Nothing needs you');
  await capture(page, 'handover-home');

  await press(page, 'Packages', 'tab');
  await waitForText(page, '1204');
  await capture(page, 'handover-rows');
  await press(page, 'Home', 'tab');

  await press(page, 'Pickup');
  await showToCamera(page, await QRCode.toBuffer(formatQrPayload({recipientId: ana.id, code}), {scale: 12}));
  await waitForText(page, 'Code accepted');
  await capture(page, 'handover-scanned');
  await press(page, 'Hand over 2 packages');
  await waitForText(page, '2 packages picked up');
  await capture(page, 'handover-back-at-scanner');

  await press(page, 'Find the person');
  await fillIn(page, 'Name, unit or business', 'fran');
  await waitForText(page, '2 packages · Oversize cage');
  await capture(page, 'handover-find-person');
  await press(page, /^Zoe Franklin/);
  await press(page, 'Attest', 'tab');
  await capture(page, 'handover-attestation');
  await press(page, /^I know /);
  await waitForText(page, 'Attested by you');

  await press(page, 'Close');
  await mailroom.addItem({status: 'awaiting_pickup', recipientId: ana.id, packageNumber: 5, location: 'A1'});
  await press(page, 'Search');
  await fillIn(page, 'Name, unit or tracking number', 'ana');
  await press(page, 'Start a pickup for Ana Ruiz');
  await press(page, /^I know /);
  await waitForText(page, 'Next pickup');
  await capture(page, 'handover-success');
};

export default captureHandover;
