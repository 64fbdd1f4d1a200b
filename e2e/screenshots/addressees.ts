import {press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';
import {getHtmlWithImages} from './emails';

/** Packages for a member of a household, and for a business. */
const captureAddressees: Scenario = async tools => {
  const {backend, createMailroom, openApp, openDocument, capture, captureDocument} = tools;
  const {addRecipient, addItem, addPhoto, callAs, staff} = await createMailroom();
  const emailPage = await openDocument();

  async function captureEmail(name: string, subject: string) {
    const server = backend.getServer();
    await server.waitForDeliveries();
    const email = server.inbox.emails.find(received => received.subject === subject);
    if (!email) throw new Error(`No e-mail has the subject "${subject}"`);
    await emailPage.setContent(getHtmlWithImages(email));
    await captureDocument(emailPage, name);
  }

  const leo = await addRecipient({name: 'Leo Park', businessName: 'Lumen Labs'});
  const fields = {carrier: 'UPS', trackingNumber: '1Z999AA10123450707', photoKey: await addPhoto()};
  await addItem({...fields, status: 'awaiting_notification', recipientId: leo.id, businessNameRaw: 'LUMEN LABS'});
  await callAs(staff.id, 'notifyAll', {scope: 'ready'});
  await captureEmail('email-arrival-business', 'You have 1 package waiting from UPS for Lumen Labs');

  const householdNames = ['Marta Costa', 'Tomás Costa'];
  const piet = await addRecipient({name: 'Piet Costa', unit: '4B', householdNames, designatedPickupId: leo.id});
  await addItem({status: 'awaiting_pickup', recipientId: piet.id, householdName: 'Marta Costa', carrier: 'FedEx'});
  const page = await openApp(staff);
  await press(page, 'Packages', 'tab');
  await press(page, /^Marta Costa/);
  await press(page, 'Record pickup');
  await press(page, 'Attest', 'tab');
  await capture(page, 'pickup-household', 'Who is collecting?');
  await press(page, /^I know /);
  await waitForText(page, /Collected by Marta Costa/);
  await captureEmail('email-pickup_receipt-household', 'Marta Costa collected 1 package');
};

export default captureAddressees;
