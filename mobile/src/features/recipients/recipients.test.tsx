import {createMailroom, fillIn, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {screen} from '@testing-library/react-native';

async function openRecipients(mailroom) {
  const device = await launchApp(mailroom, mailroom.admin);
  await press(/^Settings/);
  await press(/^Recipients/);
  return device;
}

async function submitNewRecipient(name, email, unit = '') {
  await press('Add recipient');
  await fillIn('Full name', name);
  await fillIn('E-mail', email);
  await fillIn('Unit (optional)', unit);
  await press('Save');
}

test('acceptance check 1: an added recipient appears in Recipients, and Packages stays empty', async () => {
  await openRecipients(await createMailroom());
  await screen.findByText('No recipients yet');

  await submitNewRecipient('Ana Ruiz', 'ana@example.com', '4B');

  expect(await screen.findByRole('button', {name: 'Ana Ruiz, Unit 4B'})).toBeOnTheScreen();
  await press('Back');
  await press('Back');
  await press('Packages', 'tab');
  expect(await screen.findByText('No packages waiting')).toBeOnTheScreen();
});

test('names the recipient who already has the e-mail address', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Leo Park', email: 'leo@example.com'});
  await openRecipients(mailroom);

  await submitNewRecipient('Ana Ruiz', 'leo@example.com');

  expect(await screen.findByText('Leo Park already has this e-mail address.')).toBeOnTheScreen();
});

test('finds a recipient by e-mail address', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Ana Ruiz', email: 'ar42@example.com'});
  await mailroom.addRecipient({name: 'Leo Park', email: 'leo@example.com'});
  await openRecipients(mailroom);
  await screen.findByText('Leo Park');

  await fillIn('Name, unit, business or e-mail', 'ar42@');

  expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
  expect(screen.queryByText('Leo Park')).not.toBeOnTheScreen();
});

test('offers to add a recipient when a search finds nobody', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Ana Ruiz'});
  await openRecipients(mailroom);
  await fillIn('Name, unit, business or e-mail', 'zebra');

  await press('Add recipient');

  expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
});

test("an edit keeps another admin's corrected e-mail address", async () => {
  const mailroom = await createMailroom();
  const {id: recipientId} = await mailroom.addRecipient({email: 'typo@example.com'});
  await openRecipients(mailroom);
  await press(/^Ana Ruiz/);
  await press('Edit recipient');
  await fillIn('Unit (optional)', '9D');
  await mailroom.callAs(mailroom.admin.id, 'updateRecipient', {recipientId, fields: {email: 'ana@example.com'}});

  await press('Save');

  await screen.findByText('Saved');
  expect(await mailroom.listDocuments('recipients')).toMatchObject([{email: 'ana@example.com', unit: '9D'}]);
});

test('correcting an address says that it removed the pickup person named from the old one', async () => {
  const mailroom = await createMailroom();
  const {id: designatedPickupId} = await mailroom.addRecipient({name: 'Leo Park'});
  await mailroom.addRecipient({email: 'typo@example.com', designatedPickupId, designatedBy: 'link'});
  await openRecipients(mailroom);
  await press(/^Ana Ruiz/);
  await press('Edit recipient');
  await fillIn(/^E-mail/, 'ana@example.com');

  await press('Save');

  expect(await screen.findByText('The pickup person named from the old address was removed')).toBeOnTheScreen();
});

test('shows an edit on the recipient', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({unit: '4B'});
  await openRecipients(mailroom);
  await press(/^Ana Ruiz/);
  await press('Edit recipient');

  await fillIn('Unit (optional)', '9D');
  await press('Save');

  expect(await screen.findByText('Unit 9D')).toBeOnTheScreen();
});

test('sets a pickup person', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({name: 'Ana Ruiz'});
  await mailroom.addRecipient({name: 'Leo Park'});
  await openRecipients(mailroom);
  await press(/^Ana Ruiz/);

  await press(/^Choose a pickup person/);
  await fillIn('Name, unit or business', 'leo');
  await press(/^Leo Park/);

  expect(await screen.findByRole('button', {name: 'Remove Leo Park as pickup person'})).toBeOnTheScreen();
});

test('adds an alias', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient();
  await openRecipients(mailroom);
  await press(/^Ana Ruiz/);

  await press(/^Add another name/);
  await fillIn('Name as it appears on labels', 'Anita Torres');
  await press('Save');

  expect(await screen.findByText('Anita Torres')).toBeOnTheScreen();
});

test('warns of open packages before archiving', async () => {
  const mailroom = await createMailroom();
  const {id} = await mailroom.addRecipient();
  await mailroom.addItem({status: 'awaiting_pickup', recipientId: id});
  await openRecipients(mailroom);
  await press(/^Ana Ruiz/);

  await press('Archive recipient');

  expect(await screen.findByText('They still have 1 package in the mailroom')).toBeOnTheScreen();
});

test('restores an archived recipient', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({archived: true});
  await openRecipients(mailroom);
  await press('Archived · 1');
  await press(/^Ana Ruiz/);

  await press('Restore recipient');

  expect(await screen.findByRole('button', {name: 'Archive recipient'})).toBeOnTheScreen();
});

test('pages through earlier packages', async () => {
  const mailroom = await createMailroom();
  const {id} = await mailroom.addRecipient();
  const closedItem = {status: 'picked_up', recipientId: id, receivedAt: 2000};
  await Promise.all(Array.from({length: 10}, () => mailroom.addItem(closedItem)));
  await mailroom.addItem({...closedItem, carrier: 'ParcelCo', receivedAt: 1000});
  await openRecipients(mailroom);
  await press(/^Ana Ruiz/);

  await press('Show older');

  expect(await screen.findByText(/^ParcelCo/)).toBeOnTheScreen();
});
