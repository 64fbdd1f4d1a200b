import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {DAY_MS} from '@postnook/domain/shared/time';
import {screen, waitFor} from '@testing-library/react-native';

/** Holds the response to the next getHomeCounts call. Resolves, once it has arrived, to the function that releases it. */
function holdNextCounts() {
  const sendRequest = fetch;
  return new Promise(onHold => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      const response = await sendRequest(url, options);
      if (!response.url.endsWith('/getHomeCounts')) return response;
      fetchSpy.mockRestore();
      await new Promise(onHold);
      return response;
    });
  });
}

test('the counts follow a change made on another phone', async () => {
  const mailroom = await createMailroom();
  const item = await mailroom.addItem({status: 'awaiting_pickup', recipientId: (await mailroom.addRecipient()).id});
  await launchApp(mailroom);
  await screen.findByRole('button', {name: 'Awaiting pickup: 1'});

  await mailroom.callAs(mailroom.admin.id, 'changeItems', {
    changeId: 'hold',
    itemIds: [item.id],
    change: {action: 'hold', holdUntil: null},
  });

  expect(await screen.findByRole('button', {name: 'Held: 1'})).toBeOnTheScreen();
});

test('the counts include a change made while they first load', async () => {
  const mailroom = await createMailroom();
  const item = await mailroom.addItem({status: 'awaiting_pickup', recipientId: (await mailroom.addRecipient()).id});
  const heldCounts = holdNextCounts();
  const device = await launchApp(mailroom);
  const releaseCounts = await heldCounts;

  await mailroom.callAs(mailroom.admin.id, 'changeItems', {
    changeId: item.id,
    itemIds: [item.id],
    change: {action: 'hold', holdUntil: null},
  });
  await waitFor(() => expect(device.services.storage.values.get('queryCache')).toContain('"kind":"hold"'));
  releaseCounts();

  expect(await screen.findByRole('button', {name: 'Held: 1'})).toBeOnTheScreen();
});

test("today's totals leave out removed, outbound and older items", async () => {
  const mailroom = await createMailroom();
  const noon = Date.parse('2027-01-11T12:00:00-05:00');
  await mailroom.setServerTime(noon);
  await mailroom.addItem();
  await mailroom.addItem({status: 'voided'});
  await mailroom.addItem({direction: 'outbound'});
  await mailroom.addItem({status: 'picked_up', receivedAt: noon - 2 * DAY_MS, closedAt: noon});

  await launchApp(mailroom);

  expect(await screen.findByLabelText('Received: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Picked up: 1')).toBeOnTheScreen();
});

test('offers Pickup and Search, and no Notify all while nothing is ready', async () => {
  const mailroom = await createMailroom();
  const {id: recipientId} = await mailroom.addRecipient();
  await mailroom.addItem({status: 'awaiting_notification', recipientId, inReview: true});

  await launchApp(mailroom);

  await screen.findByRole('button', {name: 'Awaiting notification: 1'});
  expect(screen.getAllByRole('button', {name: /^(Pickup|Search|Notify all)$/})).toHaveLength(2);
  expect(screen.queryByRole('button', {name: 'Notify all'})).not.toBeOnTheScreen();
});

test('Notify all leaves out a batch that is still in review', async () => {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({email: 'ana@example.com'});
  const leo = await mailroom.addRecipient({email: 'leo@example.com'});
  await mailroom.addItem({status: 'awaiting_notification', recipientId: ana.id});
  await mailroom.addItem({status: 'awaiting_notification', recipientId: leo.id, inReview: true});
  await launchApp(mailroom);

  await press('Notify all');

  await screen.findByText('1 person notified');
  expect(await mailroom.getEmails()).toMatchObject([{address: 'ana@example.com'}]);
});

test.each([
  ['1 unmatched', {status: 'unmatched'}],
  ['1 waiting over 7 days', {status: 'awaiting_pickup', receivedAt: Date.now() - 8 * DAY_MS}],
  ['1 perishable over a day old', {status: 'held', perishable: true, receivedAt: Date.now() - 2 * DAY_MS}],
  [
    '1 package with a failed e-mail',
    {status: 'awaiting_notification', emailFailure: {reason: 'rejected', serverReply: null, willRetry: false, at: 1}},
  ],
])('Needs attention lists "%s"', async (text, itemFields) => {
  const mailroom = await createMailroom();
  await mailroom.addItem(itemFields);

  await launchApp(mailroom);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("an empty organisation's admin gets a checklist", async () => {
  const mailroom = await createMailroom();

  await launchApp(mailroom, mailroom.admin);

  expect(await screen.findByText('Get your mailroom ready')).toBeOnTheScreen();
});

describe('after the first package', () => {
  async function launchWithHistory() {
    const mailroom = await createMailroom({createdAt: Date.now()});
    const item = await mailroom.addItem();
    await mailroom.callAs(mailroom.admin.id, 'changeItems', {
      changeId: item.id,
      itemIds: [item.id],
      change: {action: 'remove'},
    });
    await launchApp(mailroom, mailroom.admin);
  }

  test('the checklist stays', async () => {
    await launchWithHistory();

    expect(await screen.findByRole('button', {name: 'Scan your first package, Done'})).toBeOnTheScreen();
  });

  test('the checklist can be hidden', async () => {
    await launchWithHistory();

    await press('Hide this list');

    expect(screen.queryByText('Get your mailroom ready')).not.toBeOnTheScreen();
  });
});

test('the checklist counts a colleague as an invited team', async () => {
  const mailroom = await createMailroom();

  await launchApp(mailroom, mailroom.admin);

  expect(await screen.findByRole('button', {name: 'Invite your team, Done'})).toBeOnTheScreen();
});

test('a deactivated staff member is signed out at once', async () => {
  const mailroom = await createMailroom();
  await launchApp(mailroom);
  await screen.findByRole('button', {name: 'Awaiting pickup: 0'});

  await mailroom.setDocument(`staffUsers/${mailroom.staff.id}`, {active: false});

  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
});
