import {launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {
  attestAndConfirm,
  captureSignature,
  createPickupMailroom,
  openPickup,
} from '@postnook/dev/app/testing/pickupSteps';
import {buildActionRequest} from '@postnook/domain/requests/actionRequest';
import {fireEvent, screen} from '@testing-library/react-native';

describe('selection', () => {
  test('an unticked item stays open', async () => {
    const {mailroom, getStatusByCarrier} = await createPickupMailroom();
    await launchApp(mailroom);
    await openPickup('Ana Ruiz');

    await press(/^FedEx/, 'checkbox');
    await attestAndConfirm(1);

    await screen.findByText('1 package picked up');
    expect(await getStatusByCarrier()).toEqual({UPS: 'picked_up', FedEx: 'awaiting_pickup'});
  });

  test('one tap includes an item that was not yet notified', async () => {
    const {mailroom, ana, addItemFor, getStatusByCarrier} = await createPickupMailroom();
    await addItemFor(ana, 'DHL', 'awaiting_notification');
    await launchApp(mailroom);
    await openPickup('Ana Ruiz');

    await press(/^DHL/, 'checkbox');
    await attestAndConfirm(3);

    await screen.findByText('3 packages picked up');
    expect(await getStatusByCarrier()).toMatchObject({DHL: 'picked_up'});
  });

  test("a business pickup takes the colleagues' awaiting items and leaves their held ones", async () => {
    const {mailroom, addItemFor, getStatusByCarrier} = await createPickupMailroom({businessName: 'Lumen Labs'});
    const addColleague = index => mailroom.addRecipient({name: `Colleague ${index}`, businessName: 'lumen labs'});
    const colleagues = await Promise.all(Array.from({length: 11}, (_, index) => addColleague(index)));
    await Promise.all(colleagues.map(colleague => addItemFor(colleague, 'DHL')));
    await addItemFor(colleagues[0], 'USPS', 'held');
    await launchApp(mailroom);
    await openPickup('Ana Ruiz');

    await press(/^Leo Park/, 'radio');
    fireEvent(screen.getByRole('switch', {name: 'Collect for all of Lumen Labs'}), 'valueChange', true);
    await attestAndConfirm(13);

    await screen.findByText('13 packages picked up');
    expect(await getStatusByCarrier()).toEqual({UPS: 'picked_up', FedEx: 'picked_up', DHL: 'picked_up', USPS: 'held'});
  });

  test('a designated person with no items leads to the person they collect for', async () => {
    const {mailroom} = await createPickupMailroom();
    await launchApp(mailroom);
    await openPickup('Leo Park');
    await screen.findByText('Nothing to collect');

    await press(/^Ana Ruiz/);

    expect(await screen.findByRole('radio', {name: /^Leo Park/})).toBeChecked();
  });

  test('an item that another phone closes leaves a notice with the name of who closed it', async () => {
    const {mailroom, ana, addItemFor} = await createPickupMailroom();
    const item = await addItemFor(ana, 'DHL');
    await launchApp(mailroom);
    await openPickup('Ana Ruiz');
    await screen.findByRole('checkbox', {name: /^DHL/});

    await mailroom.callAs(mailroom.admin.id, 'changeItems', {
      changeId: item.id,
      itemIds: [item.id],
      change: {action: 'discard'},
    });

    expect(await screen.findByText('Alex Moreno has just closed this as Discarded')).toBeOnTheScreen();
  });

  test('a refused confirmation names who closed the item first', async () => {
    const {mailroom, ana, leo, addItemFor} = await createPickupMailroom({businessName: 'Lumen Labs'});
    const ben = await mailroom.addRecipient({name: 'Ben Okafor', businessName: 'Lumen Labs'});
    const bensItem = await addItemFor(ben, 'DHL');
    await launchApp(mailroom);
    await openPickup(leo.name);
    await press(new RegExp(`^${ana.name}`));
    await screen.findByRole('checkbox', {name: /^DHL/});
    const request = {proofId: bensItem.id, recipientId: ben.id, collectorId: ben.id, itemIds: [bensItem.id]};
    await mailroom.callAs(mailroom.admin.id, 'recordPickup', {...request, proof: {method: 'attestation'}});

    await attestAndConfirm(3);

    expect(await screen.findByText('Alex Moreno has already closed this package.')).toBeOnTheScreen();
  });
});

describe('a change by someone else', () => {
  async function openPickupWithUnnotifiedItem() {
    const {mailroom, ana, addItemFor} = await createPickupMailroom();
    const item = await addItemFor(ana, 'DHL', 'awaiting_notification');
    await launchApp(mailroom);
    await openPickup('Ana Ruiz');
    await screen.findByRole('checkbox', {name: /^DHL/});

    async function notifyElsewhere() {
      await mailroom.callAs(mailroom.admin.id, 'notifyAll', {scope: 'items', itemIds: [item.id]});
      await screen.findByText('Just changed to Awaiting pickup');
    }
    return notifyElsewhere;
  }

  test('is announced and does not tick the item', async () => {
    const notifyElsewhere = await openPickupWithUnnotifiedItem();

    await notifyElsewhere();

    expect(await screen.findByText('This pickup has just changed')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', {name: /^DHL/})).not.toBeChecked();
  });

  test('keeps the signature', async () => {
    const notifyElsewhere = await openPickupWithUnnotifiedItem();
    await captureSignature();

    await notifyElsewhere();

    expect(screen.getByRole('button', {name: 'Hand over 2 packages'})).toBeEnabled();
  });

  test('to the designated person blocks Confirm until a collector is chosen', async () => {
    const {mailroom, ana} = await createPickupMailroom();
    await launchApp(mailroom);
    await openPickup('Ana Ruiz');
    await press(/^Leo Park/, 'radio');

    await mailroom.setDocument(`recipients/${ana.id}`, {designatedPickupId: null, updatedAt: Date.now()});

    expect(await screen.findByText('Leo Park may no longer collect these packages')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Choose who is collecting'})).toBeDisabled();
  });
});

test('success shows the stored pickup when a failed request arrives before its changed retry', async () => {
  const {mailroom} = await createPickupMailroom();
  await launchApp(mailroom);
  await openPickup('Ana Ruiz');
  const sendRequest = fetch;
  let failedRequest;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
    if (!String(url).endsWith('/recordPickup')) return sendRequest(url, options);
    if (failedRequest) return sendRequest(url, failedRequest).then(() => sendRequest(url, options));
    failedRequest = options;
    return Promise.reject(new TypeError('Network request failed'));
  });
  await attestAndConfirm(2);
  await screen.findByRole('button', {name: /^I know /, disabled: false});

  await press(/^FedEx/, 'checkbox');
  await press(/^I know /);

  expect(await screen.findByText('2 packages picked up')).toBeOnTheScreen();
  expect(screen.getByText('Your earlier try had already been saved')).toBeOnTheScreen();
  fetchSpy.mockRestore();
});

test('Record pickup on a package ticks only that package', async () => {
  const {mailroom} = await createPickupMailroom();
  await launchApp(mailroom);
  await press('Awaiting pickup: 2');
  await press(/FedEx/);

  await press('Record pickup');

  expect(await screen.findByRole('checkbox', {name: /^FedEx/})).toBeChecked();
  expect(screen.getByRole('checkbox', {name: /^UPS/})).not.toBeChecked();
});

test("a row shows the package's note and open request", async () => {
  const {mailroom, ana} = await createPickupMailroom();
  const item = await mailroom.addItem({recipientId: ana.id, status: 'awaiting_pickup', notes: 'Box crushed'});
  const request = buildActionRequest({
    id: item.id,
    orgId: ana.orgId,
    itemId: item.id,
    recipientId: ana.id,
    type: 'forward',
    createdAt: 1,
  });
  await mailroom.setDocument(`actionRequests/${request.id}`, request);
  await mailroom.setDocument(`items/${item.id}`, {openRequestId: request.id});
  await launchApp(mailroom);

  await openPickup('Ana Ruiz');

  expect(await screen.findByText('Open request: Forward')).toBeOnTheScreen();
  expect(screen.getByText('Note: Box crushed')).toBeOnTheScreen();
});
