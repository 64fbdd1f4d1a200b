import {createMailroom, fillIn, launchApp, press, startApp} from '@postnook/dev/app/testing/launchApp';
import {FRONT_DESK, NORTH_HALL, TWO_MAILROOMS} from '@postnook/dev/testing/mailrooms';
import {buildMailroom} from '@postnook/domain/mailrooms/mailroom';
import {buildActionRequest} from '@postnook/domain/requests/actionRequest';
import {screen, waitFor} from '@testing-library/react-native';

const EAST_WING = buildMailroom({id: 'east', name: 'East Wing'});

/** Ana Ruiz has a package at the front desk, and Ben Ruiz one in North Hall. */
async function createMailroomsWithItems(status) {
  const mailroom = await createMailroom(TWO_MAILROOMS);
  const [ana, ben] = await Promise.all(['Ana Ruiz', 'Ben Ruiz'].map(name => mailroom.addRecipient({name})));
  const items = await Promise.all([
    mailroom.addItem({recipientId: ana.id, status, carrier: 'UPS'}),
    mailroom.addItem({recipientId: ben.id, status, carrier: 'UPS', mailroomId: 'north'}),
  ]);
  return {...mailroom, items};
}

async function addRequest(mailroom, {id, orgId, recipientId, mailroomId}) {
  const request = buildActionRequest({id, orgId, itemId: id, recipientId, mailroomId, type: 'discard', createdAt: 1});
  await mailroom.setDocument(`actionRequests/${id}`, request);
  await mailroom.setDocument(`items/${id}`, {openRequestId: id});
}

const listMailrooms = async mailroom => (await mailroom.listDocuments('organisations'))[0].mailrooms;

async function openMailroomSettings(mailroom, rowName) {
  const device = await launchApp(mailroom, mailroom.admin);
  await press('Settings');
  await press(rowName);
  return device;
}

test('a phone is asked once where it is', async () => {
  const mailroom = await createMailroom(TWO_MAILROOMS);
  const device = await launchApp(mailroom, mailroom.staff, null);
  await press(/^North Hall/);
  await screen.findByRole('tab', {name: 'Home'});

  startApp(device);

  expect(await screen.findByRole('button', {name: 'Change mailroom, now North Hall'})).toBeOnTheScreen();
});

test('a phone is asked again when its mailroom closes', async () => {
  const mailroom = await createMailroom({mailrooms: [FRONT_DESK, NORTH_HALL, EAST_WING]});
  await launchApp(mailroom, mailroom.staff, 'north');
  await screen.findByRole('tab', {name: 'Home'});

  await mailroom.updateOrganisation({mailrooms: [FRONT_DESK, {...NORTH_HALL, isClosed: true}, EAST_WING]});

  expect(await screen.findByText(/^North Hall has closed/)).toBeOnTheScreen();
});

test('Packages and Requests follow the chosen mailroom', async () => {
  const mailroom = await createMailroomsWithItems('awaiting_pickup');
  await Promise.all(mailroom.items.map(item => addRequest(mailroom, item)));
  await launchApp(mailroom);
  await press(/^Change mailroom/);

  await press('North Hall', 'radio');

  for (const tabName of ['Packages', /^Requests/]) {
    await press(tabName, 'tab');
    expect((await screen.findAllByText(/Ben Ruiz/)).length).toBeGreaterThan(0);
    expect(screen.queryByText(/Ana Ruiz/)).not.toBeOnTheScreen();
  }
});

test("Home counts and notifies only this mailroom's packages", async () => {
  const mailroom = await createMailroomsWithItems('awaiting_notification');
  await launchApp(mailroom, mailroom.staff, 'north');
  await screen.findByText('1 package ready');

  await press('Notify all');

  const [frontDeskItem, northItem] = mailroom.items;
  await waitFor(async () => expect((await mailroom.getItem(northItem.id)).status).toBe('awaiting_pickup'));
  expect(await mailroom.getItem(frontDeskItem.id)).toMatchObject({
    status: 'awaiting_notification',
    pendingEmailId: null,
  });
});

test('Search covers every mailroom, and names each', async () => {
  await launchApp(await createMailroomsWithItems('awaiting_pickup'));
  await press('Search');

  await fillIn('Name, unit or tracking number', 'ups');

  expect(await screen.findByRole('button', {name: /^Ben Ruiz.*North Hall/})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Ana Ruiz.*Front desk/})).toBeOnTheScreen();
});

test('a package in another mailroom says where its request is listed', async () => {
  const mailroom = await createMailroomsWithItems('awaiting_pickup');
  await addRequest(mailroom, mailroom.items[1]);
  await launchApp(mailroom);
  await press('Search');
  await fillIn('Name, unit or tracking number', 'ups');

  await press(/^Ben Ruiz.*North Hall/);

  expect(await screen.findByText('It is listed under Requests at North Hall.')).toBeOnTheScreen();
});

test('a photo taken offline keeps its mailroom when the phone changes to another', async () => {
  const mailroom = await createMailroom(TWO_MAILROOMS);
  const device = await launchApp(mailroom, mailroom.staff, 'north');
  await press('Scan packages');
  await device.setOnline(false);
  await press('Take photo');
  await screen.findByText('1 waiting');
  await press('Close');
  await press(/^Change mailroom/);
  await press('Front desk', 'radio');

  await device.setOnline(true);

  await waitFor(async () => expect(await mailroom.listDocuments('items')).toMatchObject([{mailroomId: 'north'}]));
  expect(await mailroom.listDocuments('batches')).toMatchObject([{mailroomId: 'north'}]);
});

test('an admin adds a second mailroom', async () => {
  const mailroom = await createMailroom({mailrooms: [FRONT_DESK]});
  await openMailroomSettings(mailroom, /^Mailroom,/);
  await press(/^Add a mailroom/);
  await fillIn('Mailroom name', 'front desk');
  await fillIn('Opening hours', 'Weekdays');
  await fillIn('Add shelves', 'N1, N2');
  await press('Save');
  await screen.findByText('You already have a mailroom called Front desk. Choose another name.');
  await fillIn('Mailroom name', 'North Hall');

  await press('Save');

  expect(await screen.findByRole('button', {name: 'North Hall, 2 shelves'})).toBeOnTheScreen();
  expect(await listMailrooms(mailroom)).toMatchObject([FRONT_DESK, {openingHours: 'Weekdays', shelves: ['N1', 'N2']}]);
});

test("saving a mailroom keeps another admin's change to it", async () => {
  const mailroom = await createMailroom(TWO_MAILROOMS);
  await openMailroomSettings(mailroom, /^Mailrooms,/);
  await press(/^North Hall/);
  await fillIn('Directions', 'Upstairs');
  await mailroom.updateOrganisation({mailrooms: [FRONT_DESK, {...NORTH_HALL, openingHours: 'Weekdays'}]});
  await screen.findByDisplayValue('Weekdays');

  await press('Save');

  await screen.findByText('Mailroom saved');
  expect((await listMailrooms(mailroom))[1]).toEqual({...NORTH_HALL, directions: 'Upstairs', openingHours: 'Weekdays'});
});

test('an admin closes a mailroom once it is empty, and reopens it', async () => {
  const mailroom = await createMailroomsWithItems('awaiting_pickup');
  await openMailroomSettings(mailroom, /^Mailrooms,/);
  await press(/^North Hall/);
  await press('Close this mailroom');
  await press('Close mailroom');
  await screen.findByText(/^This mailroom still has open packages \(1\)/);
  await mailroom.setDocument(`items/${mailroom.items[1].id}`, {status: 'picked_up', closedAt: 1});
  await press('Close mailroom');

  await press('Reopen');

  expect(await screen.findByText('North Hall is open again')).toBeOnTheScreen();
});
