import {seedUncollectedItems} from '@postnook/dev/seed/uncollectedItems';
import type {Item} from '@postnook/domain/items/item';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {DAY_MS} from '@postnook/domain/shared/time';
import {press, waitForText} from '../support/actions';
import type {Scenario, ScenarioTools} from '../support/scenario';

const NAMES = ['Ana Ruiz', 'Leo Park', 'Zoe Franklin', 'Maximiliana Featherstonehaugh', 'Cai Lin', 'Dee Okoye'];

async function createStockedMailroom({createMailroom}: ScenarioTools) {
  const mailroom = await createMailroom();
  const now = Date.now();
  const recipients = await Promise.all(
    NAMES.map((name, index) => mailroom.addRecipient({name, unit: `${index + 2}B`})),
  );
  const addWaitingItem = (fields: Partial<Item>) =>
    mailroom.addItem({
      status: 'awaiting_pickup',
      carrier: 'UPS',
      location: 'A1',
      receivedAt: now - 20 * DAY_MS,
      ...fields,
    });
  const addItemFor = async (fields: Partial<Recipient>) =>
    addWaitingItem({recipientId: (await mailroom.addRecipient(fields)).id});

  await seedUncollectedItems(mailroom, recipients, now);
  for (const [index, {id}] of [...recipients, ...recipients].entries()) {
    await addWaitingItem({recipientId: id, packageNumber: 401 + index, location: index % 2 ? 'B2' : 'A1'});
  }
  await addWaitingItem({recipientId: recipients[0]?.id, status: 'held'});
  await addItemFor({name: 'Theo Brandt', awayUntil: now + 9 * DAY_MS});
  await addItemFor({name: 'Edith Vane', email: null});
  await mailroom.addItem({direction: 'outbound', recipientId: recipients[0]?.id, carrier: 'UPS'});
  return mailroom;
}

const captureClearOut: Scenario = async tools => {
  const {openApp, capture} = tools;
  const page = await openApp((await createStockedMailroom(tools)).staff);
  await waitForText(page, '3 past their final date');
  await capture(page, 'clear-out-home', '3 past their final date');

  await press(page, 'Packages', 'tab');
  await press(page, 'Clear out');
  await waitForText(page, 'Last day to collect');
  await capture(page, 'clear-out-notice');
  await press(page, /Last day to collect/);
  await capture(page, 'clear-out-date');
  await press(page, 'Close');
  await press(page, /^Final notice,/);
  await capture(page, 'clear-out-list', '403');
  await press(page, 'Send 6 final notices');
  await waitForText(page, 'Yes, send');
  await capture(page, 'clear-out-notice-confirmation');
  await page.route('**/clearOutItems', route => route.abort(), {times: 1});
  await press(page, 'Yes, send');
  await waitForText(page, 'Stopped part-way');
  await capture(page, 'clear-out-interrupted');
  await press(page, 'Continue');
  await waitForText(page, '6 people notified');
  await capture(page, 'clear-out-notice-done');
  await press(page, 'Done');

  await press(page, 'Home', 'tab');
  await press(page, /^3 past their final date/);
  await waitForText(page, 'Clear out these packages');
  await capture(page, 'clear-out-packages');
  await press(page, /^Dee Okoye/);
  await waitForText(page, 'The last day to collect was');
  await capture(page, 'clear-out-item');
  await press(page, 'Back');
  await press(page, /^Status:/);
  await press(page, 'Open');

  await press(page, 'Clear out');
  await press(page, 'Return', 'tab');
  await capture(page, 'clear-out-return');
  await press(page, 'Include 1 with no warning', 'switch');
  await press(page, 'Return 4 packages');
  await waitForText(page, 'Yes, return');
  await capture(page, 'clear-out-return-confirmation');
  await press(page, 'Yes, return');
  await waitForText(page, '4 packages returned');
  await capture(page, 'clear-out-return-done');
};

export default captureClearOut;
