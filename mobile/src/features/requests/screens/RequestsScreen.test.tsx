import {createMailroom, fillIn, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';

/** Opens the Requests tab, with one item whose arrival e-mail Ana Ruiz has received. */
async function openRequestsTab() {
  const mailroom = await createMailroom();
  const recipient = await mailroom.addRecipient();
  const item = await mailroom.addItem({status: 'awaiting_notification', recipientId: recipient.id, carrier: 'UPS'});
  await mailroom.callAs(mailroom.staff.id, 'notifyAll', {scope: 'items', itemIds: [item.id]});
  const device = await launchApp(mailroom);
  await press(/^Requests/, 'tab');

  const [arrivalEmail] = await mailroom.getEmails();
  const getButtonUrl = label => arrivalEmail.html.match(new RegExp(`href="([^"]+)"(?:(?!href=).)*?>${label}<`, 's'))[1];

  return {
    ...mailroom,
    device,
    getStoredItem: () => mailroom.getItem(item.id),
    closeItem: () =>
      mailroom.callAs(mailroom.staff.id, 'changeItems', {
        changeId: randomUUID(),
        itemIds: [item.id],
        change: {action: 'return_to_sender'},
      }),
    openEmailButton: async label => (await fetch(getButtonUrl(label))).text(),
    confirmEmailButton: (label, form = {}) =>
      fetch(getButtonUrl(label), {
        method: 'POST',
        headers: {'content-type': 'application/x-www-form-urlencoded'},
        body: new URLSearchParams(form).toString(),
      }),
  };
}

test('acceptance check 8: Hold in the e-mail appears in Requests, and is already handled once the item is closed', async () => {
  const {openEmailButton, confirmEmailButton, closeItem} = await openRequestsTab();
  await screen.findByText('No open requests');

  expect(await openEmailButton('Hold')).toContain('Hold this package?');
  await confirmEmailButton('Hold');

  expect(await screen.findByRole('heading', {name: 'Hold, 1 open'})).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: 'Accept Hold for Ana Ruiz'})).toBeOnTheScreen();

  await closeItem();

  expect(await openEmailButton('Hold')).toContain('This item is already handled');
  expect(await screen.findByText('No open requests')).toBeOnTheScreen();
});

test('the tab badge follows the number of open requests', async () => {
  const {confirmEmailButton, closeItem} = await openRequestsTab();

  await confirmEmailButton('Discard');
  expect(await screen.findByRole('tab', {name: 'Requests, 1 open'})).toBeOnTheScreen();

  await closeItem();
  expect(await screen.findByRole('tab', {name: 'Requests'})).toBeOnTheScreen();
});

test('accepting a hold holds the item', async () => {
  const {confirmEmailButton, getStoredItem} = await openRequestsTab();
  await confirmEmailButton('Hold');

  await press('Accept Hold for Ana Ruiz');

  await screen.findByText('Package is on hold');
  expect((await getStoredItem()).status).toBe('held');
});

test('an accepted forward stays listed until it is completed', async () => {
  const {confirmEmailButton, getStoredItem} = await openRequestsTab();
  await confirmEmailButton('Forward', {forwardAddress: '1 Elm Road'});
  await press('Accept Forward for Ana Ruiz');
  await screen.findByText('Accepted');

  await press('Complete Forward for Ana Ruiz');
  await press('Mark as forwarded');

  await screen.findByText('Package forwarded');
  expect(await getStoredItem()).toMatchObject({status: 'forwarded', forwardAddress: '1 Elm Road'});
});

test('declining needs a reason, which the recipient receives', async () => {
  const {confirmEmailButton, getEmails} = await openRequestsTab();
  await confirmEmailButton('Discard');
  await press('Decline Discard for Ana Ruiz');
  await press('Decline request');
  await screen.findByText('Tell them why, in a few words');

  await fillIn('Reason', 'It is from your bank');
  await press('Decline request');

  await screen.findByText('Request declined');
  expect((await getEmails())[1].text).toContain('It is from your bank');
});

test('snap and send keeps the photo after a failed upload, and sends it on the next press', async () => {
  const {confirmEmailButton, getEmails, device} = await openRequestsTab();
  await confirmEmailButton('Snap and send');
  await press('Complete Snap and send for Ana Ruiz');
  await press('Take photo');
  device.services.mediaStore.shouldFail = jest.fn().mockReturnValueOnce(true);
  await press('Send photo');

  await press('Send photo');

  await screen.findByText('Photo saved');
  expect((await getEmails())[1].subject).toBe('Here is the photo you asked for');
});

test('an open sheet closes when another phone closes the item', async () => {
  const {confirmEmailButton, closeItem} = await openRequestsTab();
  await confirmEmailButton('Discard');
  await press('Complete Discard for Ana Ruiz');
  await screen.findByText('Has it been discarded?');

  await closeItem();

  await screen.findByText('No open requests');
  expect(screen.queryByText('Has it been discarded?')).not.toBeOnTheScreen();
});

test('offline, a request stays listed with its actions disabled', async () => {
  const {confirmEmailButton, device} = await openRequestsTab();
  await confirmEmailButton('Hold');
  await screen.findByRole('button', {name: 'Accept Hold for Ana Ruiz'});

  await device.setOnline(false);

  expect(await screen.findByRole('button', {name: 'Accept Hold for Ana Ruiz', disabled: true})).toBeOnTheScreen();
});

test('a hold request says that its package is perishable', async () => {
  const {confirmEmailButton, getStoredItem, setDocument} = await openRequestsTab();
  await setDocument(`items/${(await getStoredItem()).id}`, {perishable: true});

  await confirmEmailButton('Hold');

  expect(await screen.findByText('Perishable')).toBeOnTheScreen();
});
