import {fillIn, pickFiles, press, takePhoto, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const PHOTO_PATH = 'dev/fixtures/labels/006.jpg';

const LABEL = {
  carrier: {value: 'UPS', confidence: 0.99},
  trackingNumber: {value: '1Z999AA10123456784', confidence: 0.99},
  senderName: {value: 'Ana Ruiz', confidence: 0.95},
  senderAddress: {value: '415 Alder St, Apt 4B, Boston, MA 02118', confidence: 0.9},
  recipientNameRaw: {value: 'Northfield Outfitters Returns', confidence: 0.95},
  destinationAddress: {value: '376 Commerce Blvd, Shepherdsville, KY 40165', confidence: 0.6},
};

const captureOutbound: Scenario = async ({createMailroom, openApp, capture}) => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Ana Ruiz', unit: '4B'});
  await mailroom.enqueueExtractions(LABEL, 'timeout');
  const page = await openApp(mailroom.staff);

  await press(page, 'Outbound');
  await press(page, 'Waiting');
  await waitForText(page, 'Nothing to send');
  await capture(page, 'outbound-drafts-empty');
  await press(page, 'Photograph a label');
  await waitForText(page, 'Photograph the outgoing label');
  await capture(page, 'outbound-camera');

  await takePhoto(page);
  await waitForText(page, 'Who is sending it?');
  await capture(page, 'outbound-review');
  await press(page, 'Choose Ana Ruiz');
  await press(page, 'Save for courier');

  await pickFiles(page, 'Choose a photo', [PHOTO_PATH]);
  await waitForText(page, 'Reading the label');
  await capture(page, 'outbound-reading');
  await waitForText(page, 'The label could not be read.');
  await capture(page, 'outbound-unreadable');
  await press(page, 'Back');

  await press(page, 'Waiting (2)');
  await waitForText(page, 'No destination yet');
  await capture(page, 'outbound-drafts');
  await press(page, /^Northfield/);
  await fillIn(page, 'Carrier', 'UPS Ground');
  await capture(page, 'outbound-review-sender');
  await press(page, 'Mark sent');
  await waitForText(page, 'Marked as sent');
  await capture(page, 'outbound-sent', LABEL.trackingNumber.value);
};

export default captureOutbound;
