import {IN_TRANSIT_TO_NORTH, TWO_MAILROOMS} from '@postnook/dev/testing/mailrooms';
import {getLinkUrls} from '@postnook/dev/testing/pageClient';
import type {Item} from '@postnook/domain/items/item';
import {createPageUrl} from '@postnook/functions/shared/pageLinks';
import {fillIn, press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';
import {getHtmlWithImages} from './emails';

const ON_MY_WAY = 'I’m on my way';

const captureTransfers: Scenario = async ({
  backend,
  createMailroom,
  openApp,
  openDocument,
  capture,
  captureDocument,
}) => {
  const mailroom = await createMailroom({...TWO_MAILROOMS, brandColor: '#14634F'});
  const {staff} = mailroom;
  const [ana, leo] = await Promise.all([
    mailroom.addRecipient({name: 'Ana Ruiz', unit: '4B'}),
    mailroom.addRecipient({name: 'Leo Featherstonehaugh', unit: '12A'}),
  ]);
  const addItem = async (recipientId: string, fields: Partial<Item>) =>
    mailroom.addItem({
      status: 'awaiting_pickup',
      recipientId,
      notifiedAt: Date.now(),
      photoKey: await mailroom.addPhoto(),
      ...fields,
    });
  const transfer = {fromMailroomId: 'north', fromLocation: 'N1', toMailroomId: 'main', sentAt: Date.now()};
  const trackingNumber = '1Z999AA10123456784';
  await Promise.all([
    addItem(ana.id, {carrier: 'UPS', retailer: 'Amazon', packageNumber: 12, location: 'A1'}),
    addItem(ana.id, {carrier: 'DHL', packageNumber: 14, mailroomId: 'north', location: 'N2'}),
    addItem(ana.id, {carrier: 'FedEx', packageNumber: 15, ...IN_TRANSIT_TO_NORTH}),
    addItem(leo.id, {carrier: 'UPS', trackingNumber, packageNumber: 31, transfer}),
  ]);
  const {id: batchId} = await mailroom.addBatch({itemCount: 1});
  await addItem(leo.id, {
    status: 'awaiting_notification',
    notifiedAt: null,
    carrier: 'UPS',
    trackingNumber,
    matchConfidence: 1,
    batchId,
    inReview: true,
    location: 'B1',
  });

  await mailroom.callAs(staff.id, 'sendPickupCode', {emailId: 'first', recipientId: ana.id});
  const email = backend.getServer().inbox.emails.at(-1);
  if (!email) throw new Error('No e-mail arrived for sendPickupCode');
  const document = await openDocument();
  await document.setContent(getHtmlWithImages(email));
  await captureDocument(document, 'transfers-email');
  await document.goto(getLinkUrls(email.html || '', ON_MY_WAY)[0] ?? '');
  await captureDocument(document, 'transfers-page-on-my-way');
  await press(document, ON_MY_WAY);
  await waitForText(document, 'The desks are expecting you');
  await captureDocument(document, 'transfers-page-code');
  await document.goto(await createPageUrl(backend.getServer().dependencies, ana, {page: 'items'}));
  await captureDocument(document, 'transfers-page-items');

  const page = await openApp(staff);
  await waitForText(page, '1 coming here');
  await capture(page, 'transfers-home', '1 sent from here');
  await press(page, /^Resume batch/);
  await waitForText(page, 'This is the package sent from North Hall');
  await capture(page, 'transfers-review');
  await press(page, 'Back');
  await press(page, /^1 coming here/);
  await waitForText(page, 'Sent from here');
  await capture(page, 'transfers-list');
  await press(page, 'Scan arrivals');
  await waitForText(page, '1 still to come');
  await capture(page, 'transfers-scanner');
  await press(page, 'Done');
  await press(page, /^Leo Featherstonehaugh/);
  await waitForText(page, 'Mark as arrived');
  await capture(page, 'transfers-package');
  await press(page, 'Mark as arrived');
  await press(page, 'More');
  await press(page, 'Move to another mailroom');
  await waitForText(page, 'Move to which mailroom?');
  await capture(page, 'transfers-sheet');

  const listPage = await openApp(staff);
  await press(listPage, 'Packages', 'tab');
  await press(listPage, 'Select packages');
  await press(listPage, 'Select all');
  await waitForText(listPage, /^[1-9] selected/);
  await capture(listPage, 'transfers-selection');
  await press(listPage, 'Other mailroom');
  await waitForText(listPage, 'Move to which mailroom?');
  await capture(listPage, 'transfers-selection-sheet');

  const pickupPage = await openApp(staff);
  await press(pickupPage, 'Pickup');
  await press(pickupPage, 'Find the person');
  await fillIn(pickupPage, 'Name, unit or business', 'Ana');
  await waitForText(pickupPage, /1 at North Hall/);
  await capture(pickupPage, 'transfers-find-person');
  await press(pickupPage, /^Ana Ruiz/);
  await waitForText(pickupPage, 'Waiting elsewhere');
  await capture(pickupPage, 'transfers-pickup', '1 on the way to North Hall');
  await press(pickupPage, 'Attest', 'tab');
  await press(pickupPage, /^I know /);
  await waitForText(pickupPage, /^Still waiting/);
  await capture(pickupPage, 'transfers-pickup-done');
  await press(pickupPage, 'Find the person');
  await fillIn(pickupPage, 'Name, unit or business', 'Ana');
  await press(pickupPage, /^Ana Ruiz/);
  await waitForText(pickupPage, 'Nothing to collect here');
  await capture(pickupPage, 'transfers-pickup-elsewhere');
  await press(pickupPage, /^DHL/);
  await press(pickupPage, 'More');
  await press(pickupPage, 'Move to another mailroom');
  await waitForText(pickupPage, 'It is already here');
  await capture(pickupPage, 'transfers-sheet-here');
};

export default captureTransfers;
