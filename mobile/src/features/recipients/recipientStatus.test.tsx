import {createMailroom, fillIn, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {loseNextResponse} from '@postnook/dev/app/testing/loseNextResponse';
import {attestAndConfirm, createPickupMailroom, openPickup} from '@postnook/dev/app/testing/pickupSteps';
import {DAY_MS} from '@postnook/domain/shared/time';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {formatInTimeZone} from 'date-fns-tz';

const ADDRESS = '12 Elm Street, Dayton, OH 45402';

const pressToday = () => press(formatInTimeZone(Date.now(), 'America/New_York', 'EEEE d MMMM'));

async function openRecipient(mailroom, name) {
  await launchApp(mailroom, mailroom.admin);
  await press(/^Settings/);
  await press(/^Recipients/);
  await press(new RegExp(`^${name}`));
}

async function openOnlyPackage(mailroom) {
  await launchApp(mailroom);
  await press('Packages', 'tab');
  await press(/Ana Ruiz/);
}

test('staff mark someone as away, and learn what is held and what is perishable', async () => {
  const {mailroom, ana, getStatusByCarrier} = await createPickupMailroom();
  await mailroom.addItem({recipientId: ana.id, carrier: 'DHL', status: 'awaiting_pickup', perishable: true});
  await launchApp(mailroom);
  await openPickup('Ana Ruiz');

  await press('More options');
  await press(/^Mark as away/);
  await pressToday();
  await press(/^Hold until/);

  expect(await screen.findByText('2 packages are held · 1 is perishable and is not held')).toBeOnTheScreen();
  expect(await getStatusByCarrier()).toEqual({UPS: 'held', FedEx: 'held', DHL: 'awaiting_pickup'});
});

test('an absence ends early', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient({awayUntil: Date.now() + DAY_MS});
  await openRecipient(mailroom, 'Ana Ruiz');

  await press(/^Away until/);
  await press('They’re back');

  await waitFor(() => expect(screen.queryByText(/^Away until/)).not.toBeOnTheScreen());
});

test('flags the perishable package of someone who is away', async () => {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({awayUntil: Date.now() + DAY_MS});
  await mailroom.addItem({recipientId: ana.id, status: 'awaiting_pickup', perishable: true});

  await openOnlyPackage(mailroom);

  expect(await screen.findByText(/^This is perishable, so it is not held/)).toBeOnTheScreen();
});

test('a retry after a lost response names one guest, whom Recipients does not count', async () => {
  const mailroom = await createMailroom();
  await mailroom.addRecipient();
  await openRecipient(mailroom, 'Ana Ruiz');
  await press(/^Name a guest/);
  await fillIn('Guest’s full name', 'Rosa Vega');
  fireEvent(screen.getByLabelText('Only until a date'), 'valueChange', true);
  await pressToday();

  loseNextResponse('designateGuest');
  await press(/^Let them collect until/);
  await screen.findByText(/^That did not work/);
  await press(/^Let them collect until/);

  expect(await screen.findByText('Rosa Vega may now collect')).toBeOnTheScreen();
  expect(await mailroom.listDocuments('recipients')).toHaveLength(2);
  await press('Back');
  expect(await screen.findByText('Current · 1')).toBeOnTheScreen();
});

test('a guest collects at the desk', async () => {
  const {mailroom, leo} = await createPickupMailroom();
  await mailroom.setDocument(`recipients/${leo.id}`, {isGuest: true, email: null});
  await launchApp(mailroom);
  await openPickup('Ana Ruiz');

  await press('Leo Park, Guest', 'radio');
  await attestAndConfirm(2);

  await screen.findByText('2 packages picked up');
  expect(await mailroom.listDocuments('pickupProofs')).toMatchObject([{collectedByName: 'Leo Park'}]);
});

test('archiving lists what is waiting and stores the forwarding address', async () => {
  const {mailroom} = await createPickupMailroom();
  await openRecipient(mailroom, 'Ana Ruiz');
  await press('Archive recipient');
  expect(screen.getByText('They still have 2 packages in the mailroom')).toBeOnTheScreen();

  await fillIn('Forwarding address (optional)', ADDRESS);
  await press('Archive');

  expect(await screen.findByRole('button', {name: `Forwarding address, ${ADDRESS}`})).toBeOnTheScreen();
});

test('a later label says that its addressee moved out, and is forwarded to their address', async () => {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({archived: true, forwardAddress: ADDRESS});
  const suggestions = [{recipientId: ana.id, score: 1}];
  const item = await mailroom.addItem({recipientNameRaw: 'Ana Ruiz', matchDoubt: 'archived', suggestions});
  await openOnlyPackage(mailroom);
  await screen.findByText('Ana Ruiz has moved out');

  await press('Forward Ana Ruiz’s package');
  await press('Forward package');

  await screen.findByRole('button', {name: 'Log again'});
  expect(await mailroom.getItem(item.id)).toMatchObject({status: 'forwarded', forwardAddress: ADDRESS});
});

test('a package that was matched before its recipient was archived can be forwarded', async () => {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({archived: true, forwardAddress: ADDRESS});
  const item = await mailroom.addItem({recipientId: ana.id, status: 'awaiting_notification'});
  await openOnlyPackage(mailroom);

  await press('Forward Ana Ruiz’s package');
  await press('Forward package');

  await waitFor(async () => expect((await mailroom.getItem(item.id)).status).toBe('forwarded'));
});

test('Review offers to return a label for someone who moved out', async () => {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({archived: true});
  const {id: batchId} = await mailroom.addBatch({staffId: mailroom.staff.id, itemCount: 1});
  const label = {recipientNameRaw: 'Ana Ruiz', matchDoubt: 'archived', suggestions: [{recipientId: ana.id, score: 1}]};
  const item = await mailroom.addItem({...label, batchId, inReview: true});
  await launchApp(mailroom);
  await press(/^Resume batch/);
  await screen.findByText('They left no forwarding address.');

  await press('Return Ana Ruiz’s package');
  await press('Return package');

  await waitFor(async () => expect((await mailroom.getItem(item.id)).status).toBe('returned'));
});

test('merging into the other record opens that record, with the packages and the name', async () => {
  const mailroom = await createMailroom();
  const torres = await mailroom.addRecipient({name: 'Ana Torres'});
  await mailroom.addRecipient({name: 'Ana Ruiz', email: 'ana@example.com'});
  await mailroom.addItem({recipientId: torres.id, carrier: 'UPS', status: 'awaiting_pickup'});
  await openRecipient(mailroom, 'Ana Torres');

  await press('More options');
  await press(/^Merge with another record/);
  await fillIn('Name, unit or business', 'Ruiz');
  await press(/^Ana Ruiz/);
  await press(/^Ana Ruiz/, 'radio');
  await press('Merge records');

  expect(await screen.findByRole('button', {name: 'Remove the name Ana Torres'})).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: /^Ana Ruiz.*UPS/})).toBeOnTheScreen();
});
