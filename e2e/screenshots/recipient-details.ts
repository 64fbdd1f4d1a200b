import {fillIn, press, takePhoto, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const captureRecipientDetails: Scenario = async ({createMailroom, openApp, capture}) => {
  const {addRecipient, addItem, admin} = await createMailroom();
  const [peggy, ida] = await Promise.all([
    addRecipient({
      name: 'Margaret Olsen',
      preferredName: 'Peggy',
      email: null,
      phone: '555 010 0123',
      externalId: 'R-20417',
      building: 'Baker Hall',
      unit: '214',
      householdNames: ['Tom Olsen', 'Lena Vega'],
      deskNote: 'Hard of hearing. Carry heavy parcels up for her.',
    }),
    addRecipient({name: 'Ida Featherstonehaugh-Cholmondeley', email: null, unit: '9D'}),
    addRecipient({name: 'Piet Costa', email: 'costa@example.com', unit: '4B'}),
    addRecipient({name: "Conor O'Keefe", email: 'conor@example.com', unit: '1F', externalId: '7781'}),
    addRecipient({name: "Conor O'Keefe", email: 'c.okeefe@example.com', unit: '1F', businessName: 'Lumen Labs'}),
  ]);
  await Promise.all([
    addItem({status: 'awaiting_notification', recipientId: peggy.id, isInPerson: true, carrier: 'FedEx'}),
    addItem({status: 'awaiting_notification', recipientId: ida.id, isInPerson: true, perishable: true}),
    addItem({status: 'awaiting_pickup', recipientId: peggy.id, householdName: 'Lena Vega', carrier: 'UPS'}),
  ]);

  const page = await openApp(admin);
  await waitForText(page, 'To tell in person');
  await capture(page, 'home-tell-in-person', /^To tell in person/);

  await press(page, /^Settings/);
  await press(page, /^Recipients/);
  await press(page, 'Add recipient');
  await fillIn(page, 'Full name', 'Marta Costa');
  await capture(page, 'recipient-form-collapsed');
  await fillIn(page, 'E-mail', 'costa@example.com');
  await press(page, 'Save');
  await waitForText(page, 'Add to their household');
  await capture(page, 'recipient-form-household');
  await press(page, 'Add to their household');

  await press(page, /^Peggy Olsen/);
  await waitForText(page, 'Household');
  await capture(page, 'recipient-details');
  await press(page, 'Edit recipient');
  await fillIn(page, 'Business (optional)', 'Olsen Ceramics');
  await capture(page, 'recipient-form-details', /^More details/);
  await press(page, 'Save');
  await waitForText(page, /Olsen Ceramics/);
  await press(page, 'Record pickup');
  await waitForText(page, 'UPS');
  await capture(page, 'pickup-no-email');
  await page.close();

  const scanPage = await openApp(admin);
  await press(scanPage, 'Scan packages');
  await takePhoto(scanPage);
  await press(scanPage, 'Done');
  await waitForText(scanPage, 'More than one person has this name');
  await capture(scanPage, 'review-namesakes');
  await press(scanPage, 'Find someone else');
  await fillIn(scanPage, 'Name, unit or business', 'co');
  await capture(scanPage, 'review-picker-namesakes');
};

export default captureRecipientDetails;
