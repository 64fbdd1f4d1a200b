import {createPageUrl} from '@postnook/functions/shared/pageLinks';
import {press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const captureMissingPackages: Scenario = async tools => {
  const {backend, createMailroom, openApp, openDocument, capture, captureDocument} = tools;
  const {addRecipient, addItem, addBatch, addPhoto, staff} = await createMailroom();
  const [ana, leo] = [await addRecipient({unit: '4B'}), await addRecipient({name: 'Leo Park', unit: '2C'})];
  const missingFields = {recipientId: ana.id, isMissing: true, location: 'A1', photoKey: await addPhoto()};
  await addItem({...missingFields, status: 'awaiting_pickup', carrier: 'UPS'});

  const linkPage = await openDocument();
  await linkPage.goto(await createPageUrl(backend.getServer().dependencies, ana, {page: 'items'}));
  await captureDocument(linkPage, 'pages-missing');
  await addItem({status: 'awaiting_pickup', recipientId: ana.id, carrier: 'DHL'});
  await linkPage.reload();
  await captureDocument(linkPage, 'pages-items-missing');

  const {id: batchId} = await addBatch({staffId: staff.id, itemCount: 2});
  const batchFields = {status: 'awaiting_notification', batchId, inReview: true, matchConfidence: 1} as const;
  await addItem({...batchFields, ...missingFields, carrier: 'FedEx'});
  await addItem({...batchFields, recipientId: leo.id, carrier: 'DHL', photoKey: await addPhoto('006.jpg')});
  const page = await openApp(staff);
  await press(page, /^Resume batch/);
  await waitForText(page, /missing package is left out/);
  await capture(page, 'review-missing');
  await press(page, /^Notify all/);
  await page.locator('[aria-hidden=true]', {hasText: 'Notifying 1 person'}).waitFor({state: 'attached'});
  await press(page, /^2 missing/);
  await press(page, /^Ana Ruiz.*FedEx/);
  await waitForText(page, 'Found it');
  await capture(page, 'item-missing-unannounced');
};

export default captureMissingPackages;
