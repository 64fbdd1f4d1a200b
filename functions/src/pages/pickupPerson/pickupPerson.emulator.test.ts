import {getLinkUrls, openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';

async function createMailroom({isDesignated = false} = {}) {
  const mailroom = await createPagesMailroom();
  const {addRecipient, createRecipientUrl, createConfirmationUrl, setDocument, dependencies, recipient} = mailroom;
  const leo = await addRecipient({name: 'Leo Park'});
  if (isDesignated) await setDocument(`recipients/${recipient.id}`, {designatedPickupId: leo.id});
  const openForm = async () => openPage(await createRecipientUrl('pickup_person'));

  return {
    ...mailroom,
    leo,
    openForm,
    submitAddress: async email => (await openForm()).submitForm('Continue', {email}),
    openConfirmation: async personId => openPage(await createConfirmationUrl(personId)),
    getRecipient: async () => (await dependencies.database.recipients.doc(recipient.id).get()).data(),
    getMailedAddresses: () => mailroom.inbox.emails.map(email => email.address).sort(),
  };
}

test('naming a person only mails the recipient', async () => {
  const {submitAddress, getRecipient, getMailedAddresses, recipient, leo} = await createMailroom();

  await submitAddress(leo.email);

  expect(getMailedAddresses()).toEqual([recipient.email]);
  expect((await getRecipient()).designatedPickupId).toBeNull();
});

test('the mailed link designates the person, whatever the case of the typed address', async () => {
  const {submitAddress, getRecipient, inbox, leo} = await createMailroom();
  await submitAddress(` ${leo.email.toUpperCase()} `);
  const confirmationPage = await openPage(getLinkUrls(inbox.emails[0].html)[0]);

  const page = await confirmationPage.submitForm('Confirm pickup person');

  expect(page.heading).toBe('Leo Park can collect for you');
  expect((await getRecipient()).designatedPickupId).toBe(leo.id);
});

test('the mailed link removes the person', async () => {
  const {openForm, getRecipient, inbox} = await createMailroom({isDesignated: true});
  await (await openForm()).submitForm('Remove my pickup person');
  const confirmationPage = await openPage(getLinkUrls(inbox.emails[0].html)[0]);

  await confirmationPage.submitForm('Remove pickup person');

  expect((await getRecipient()).designatedPickupId).toBeNull();
});

test('an unknown, an archived and another organisation’s address get the page of a known one and no e-mail', async () => {
  const {submitAddress, addRecipient, inbox, leo} = await createMailroom();
  const archived = await addRecipient({archived: true});
  const outsider = await (await createTestMailroom()).addRecipient();

  const pages = await Promise.all([leo.email, 'nobody@example.com', archived.email, outsider.email].map(submitAddress));

  expect(new Set(pages.map(page => `${page.status} ${page.html}`)).size).toBe(1);
  expect(inbox.emails).toHaveLength(1);
});

test.each([
  ['their own address', recipient => recipient.email, 'That’s your own address. Enter someone else’s.'],
  ['text that is not an address', () => 'Leo Park', 'Enter a valid e-mail address'],
])('refuses %s', async (_description, getAddress, message) => {
  const {submitAddress, recipient} = await createMailroom();

  const page = await submitAddress(getAddress(recipient));

  expect(page.document.querySelector('[role=alert]').textContent).toBe(message);
});

test('a pickup person who has moved out is not shown as the current one', async () => {
  const {openForm, setDocument, leo} = await createMailroom({isDesignated: true});
  await setDocument(`recipients/${leo.id}`, {archived: true});

  expect((await openForm()).heading).toBe('Name a pickup person');
});

test('refuses a sixth attempt within an hour', async () => {
  const {openForm, submitAddress, leo} = await createMailroom({isDesignated: true});
  for (let index = 0; index < 5; index++) await (await openForm()).submitForm('Remove my pickup person');

  expect((await submitAddress(leo.email)).status).toBe(429);
});

test('opening the confirmation link changes nothing', async () => {
  const {openConfirmation, getRecipient, leo} = await createMailroom();

  const page = await openConfirmation(leo.id);

  expect(page.heading).toBe('Let this person collect for you?');
  expect((await getRecipient()).designatedPickupId).toBeNull();
});

test('the confirmation page does not reveal the name of the person', async () => {
  const {openConfirmation, leo} = await createMailroom();

  expect((await openConfirmation(leo.id)).html).not.toContain('Leo');
});

test('the confirmation page says when the person gains the whole business', async () => {
  const {openConfirmation, setDocument, recipient, leo} = await createMailroom();
  await setDocument(`recipients/${recipient.id}`, {businessName: 'Ruiz Design'});

  expect((await openConfirmation(leo.id)).text).toContain('They can also collect for everyone at Ruiz Design');
});

test('a double press of the confirmation tells both people once', async () => {
  const {openConfirmation, getMailedAddresses, recipient, leo} = await createMailroom();
  const page = await openConfirmation(leo.id);

  await Promise.all([page.submitForm('Confirm pickup person'), page.submitForm('Confirm pickup person')]);

  expect(getMailedAddresses()).toEqual([recipient.email, leo.email].sort());
});

test('a removal tells both people', async () => {
  const {openConfirmation, getMailedAddresses, recipient, leo} = await createMailroom({isDesignated: true});

  await (await openConfirmation(null)).submitForm('Remove pickup person');

  expect(getMailedAddresses()).toEqual([recipient.email, leo.email].sort());
});

test('a replacement also tells the previous person', async () => {
  const {openConfirmation, addRecipient, getMailedAddresses, recipient, leo} = await createMailroom({
    isDesignated: true,
  });
  const mia = await addRecipient({name: 'Mia Chen'});

  await (await openConfirmation(mia.id)).submitForm('Confirm pickup person');

  expect(getMailedAddresses()).toEqual([recipient.email, leo.email, mia.email].sort());
});

test('a designation advances updatedAt, by which phones synchronise', async () => {
  const {openConfirmation, getRecipient, clock, leo} = await createMailroom();
  clock.setTime(Date.parse('2027-01-12T00:00:00Z'));

  await (await openConfirmation(leo.id)).submitForm('Confirm pickup person');

  expect((await getRecipient()).updatedAt).toBe(Date.parse('2027-01-12T00:00:00Z'));
});

test('a used confirmation link cannot restore a removed person', async () => {
  const {openConfirmation, leo} = await createMailroom();
  const designationPage = await openConfirmation(leo.id);
  await designationPage.submitForm('Confirm pickup person');
  await (await openConfirmation(null)).submitForm('Remove pickup person');

  expect((await designationPage.submitForm('Confirm pickup person')).heading).toBe('This link has been used');
});

test('a person who moves out before the confirmation is not designated', async () => {
  const {openConfirmation, setDocument, getRecipient, leo} = await createMailroom();
  const confirmationPage = await openConfirmation(leo.id);
  await setDocument(`recipients/${leo.id}`, {archived: true});

  const page = await confirmationPage.submitForm('Confirm pickup person');

  expect(page.heading).toBe('This person can’t collect for you');
  expect((await getRecipient()).designatedPickupId).toBeNull();
});

test('the answer to an unknown address waits 2 seconds, as long as a delivery may take', async () => {
  const {submitAddress, clock} = await createMailroom();
  const startedAt = clock.getTime();

  await submitAddress('nobody@example.com');

  expect(clock.getTime() - startedAt).toBe(2000);
});
