import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {DAY_MS} from '@postnook/domain/shared/time';
import {screen, userEvent, waitFor} from '@testing-library/react-native';

async function openPackages(mailroom) {
  const device = await launchApp(mailroom);
  await press('Packages', 'tab');
  return device;
}

function waitForRows(expectedNames) {
  return waitFor(() => {
    const rows = screen.queryAllByRole('button', {name: / · .*(ago|just now) · /});
    expect(rows.map(row => row.props.accessibilityLabel.split(' · ')[0]).sort()).toEqual(expectedNames);
  });
}

async function addAssortedItems(mailroom) {
  const emailFailure = {reason: 'rejected', serverReply: null, willRetry: false, at: 0};
  const getPastTime = dayCount => Date.now() - dayCount * DAY_MS;
  await Promise.all([
    mailroom.addItem({recipientNameRaw: 'Ana', status: 'awaiting_pickup', receivedAt: getPastTime(9)}),
    mailroom.addItem({recipientNameRaw: 'Ben', status: 'awaiting_notification', emailFailure}),
    mailroom.addItem({recipientNameRaw: 'Cy', status: 'held', perishable: true, receivedAt: getPastTime(2)}),
    mailroom.addItem({senderName: 'Dee', direction: 'outbound'}),
    mailroom.addItem({recipientNameRaw: 'Eve', status: 'picked_up'}),
    mailroom.addItem({recipientNameRaw: 'Fay', status: 'voided'}),
  ]);
}

test('a package from another phone appears at once', async () => {
  const mailroom = await createMailroom();
  await openPackages(mailroom);
  await screen.findByText('No packages waiting');

  await mailroom.addItem({recipientNameRaw: 'Ana Ruiz', carrier: 'UPS', location: 'B2'});

  expect(
    await screen.findByRole('button', {name: 'Ana Ruiz · UPS · just now · Unmatched · Shelf B2'}),
  ).toBeOnTheScreen();
});

test('a heading starts each day of the organisation’s time zone', async () => {
  const mailroom = await createMailroom({timeZone: 'Pacific/Auckland'});
  const times = ['2024-03-02T10:59:00Z', '2024-03-01T11:00:00Z', '2024-03-01T10:59:00Z'];
  await Promise.all(times.map(time => mailroom.addItem({receivedAt: Date.parse(time)})));

  await openPackages(mailroom);

  const headings = await screen.findAllByRole('heading', {name: /Mar 2024$/});
  expect(headings.map(heading => heading.props.children)).toEqual(['2 Mar 2024', '1 Mar 2024']);
});

test.each([
  [/^Status/, 'Any status', 'button', ['Ana', 'Ben', 'Cy', 'Dee', 'Eve']],
  [/^Status/, 'Removed', 'button', ['Fay']],
  [/^Status/, 'Waiting over 7 days', 'button', ['Ana']],
  [/^Status/, 'E-mail failed', 'button', ['Ben']],
  [/^Status/, 'Perishable, over a day', 'button', ['Cy']],
  [/^Direction/, 'Outbound', 'radio', ['Dee']],
  [/^Date received/, '7 days', 'button', ['Ben', 'Cy', 'Dee']],
])('filter %s set to %s lists its packages', async (chipName, optionName, optionRole, expectedNames) => {
  const mailroom = await createMailroom();
  await addAssortedItems(mailroom);
  await openPackages(mailroom);
  await waitForRows(['Ana', 'Ben', 'Cy', 'Dee']);

  await press(chipName);
  await press(optionName, optionRole);

  await waitForRows(expectedNames);
});

test('offline, a filter that was never opened lists the saved packages that match', async () => {
  const mailroom = await createMailroom();
  await addAssortedItems(mailroom);
  const device = await openPackages(mailroom);
  await waitForRows(['Ana', 'Ben', 'Cy', 'Dee']);
  await device.setOnline(false);

  await press(/^Status/);
  await press('Waiting over 7 days');

  await waitForRows(['Ana']);
});

test('moves only the selected packages to another shelf', async () => {
  const mailroom = await createMailroom({shelves: ['C3']});
  const items = await Promise.all(['Ana', 'Ben', 'Cy'].map(name => mailroom.addItem({recipientNameRaw: name})));
  await openPackages(mailroom);
  await userEvent.longPress(await screen.findByRole('button', {name: /^Ana/}));
  await press(/^Cy/, 'checkbox');

  await press('Move');
  await press('Shelf C3');

  await screen.findByText('2 packages moved');
  const storedItems = await Promise.all(items.map(item => mailroom.getItem(item.id)));
  expect(storedItems.map(item => item.location)).toEqual(['C3', null, 'C3']);
});

test('notifies those of the selected packages that await notification', async () => {
  const mailroom = await createMailroom();
  const recipient = await mailroom.addRecipient();
  await mailroom.addItem({recipientId: recipient.id, status: 'awaiting_notification'});
  await mailroom.addItem({status: 'unmatched'});
  await openPackages(mailroom);
  await press('Select packages');
  await press('Select all');

  await press('Notify');

  await screen.findByText('Notifying 1 person');
  expect(await mailroom.getEmails()).toMatchObject([{address: recipient.email}]);
});

test('returns the selected packages after a confirmation', async () => {
  const mailroom = await createMailroom();
  await Promise.all([mailroom.addItem(), mailroom.addItem({status: 'held'})]);
  await openPackages(mailroom);
  await press('Select packages');
  await press('Select all');

  await press('Return');
  await press('Return to sender');

  await screen.findByText('No packages waiting');
  expect(await mailroom.listDocuments('items')).toMatchObject([{status: 'returned'}, {status: 'returned'}]);
});

describe('Select all on a list of several pages', () => {
  async function selectAllItems() {
    const mailroom = await createMailroom({shelves: ['C3']});
    await mailroom.addItemsInBatch(Array(130).fill({status: 'awaiting_pickup'}));
    await mailroom.addItem({status: 'held', recipientNameRaw: 'Cy'});
    await launchApp(mailroom);
    await press('Awaiting pickup: 130');
    await press('Select packages');
    await press('Select all');
    await screen.findByText('130 selected');
    return mailroom;
  }

  test('moves every package in the filter', async () => {
    const mailroom = await selectAllItems();

    await press('Move');
    await press('Shelf C3');

    await screen.findByText('130 packages moved');
    const items = await mailroom.listDocuments('items');
    expect(items.filter(item => item.location !== 'C3')).toMatchObject([{status: 'held'}]);
  });

  test('leaves out a package that arrives afterwards', async () => {
    const mailroom = await selectAllItems();

    await mailroom.addItem({status: 'awaiting_pickup', recipientNameRaw: 'Dee'});

    expect(await screen.findByRole('checkbox', {name: /^Dee/})).not.toBeChecked();
    expect(screen.getByText('130 selected')).toBeOnTheScreen();
  });

  test('reports how many were changed before a failure', async () => {
    await selectAllItems();
    const sendRequest = fetch;
    let callCount = 0;
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation((url, options) =>
        String(url).endsWith('/changeItems') && ++callCount === 2
          ? Promise.reject(new TypeError('Network request failed'))
          : sendRequest(url, options),
      );

    await press('Return');
    await press('Return to sender');

    expect(await screen.findByText('100 of 130 packages were changed before that.')).toBeOnTheScreen();
    expect(await screen.findByText('30 selected')).toBeOnTheScreen();
  });
});
