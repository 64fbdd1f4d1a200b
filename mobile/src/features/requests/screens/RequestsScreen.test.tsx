import {createMailroom, fillIn, launchApp, press, startApp, testCamera} from '@postnook/dev/app/testing/launchApp';
import {loseNextResponse} from '@postnook/dev/app/testing/loseNextResponse';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';

/** Opens the Requests tab, with one item whose arrival e-mail Ana Ruiz has received. */
async function openRequestsTab() {
  const mailroom = await createMailroom();
  const recipient = await mailroom.addRecipient();
  const item = await mailroom.addItem({
    status: 'awaiting_notification',
    recipientId: recipient.id,
    carrier: 'UPS',
    trackingNumber: '1Z420F080146234315',
  });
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

test('Forward reads the new label, skips the old one, and mails the new number', async () => {
  const {confirmEmailButton, getEmails} = await openRequestsTab();
  await confirmEmailButton('Forward', {forwardAddress: '1 Elm Road'});
  await press('Complete Forward for Ana Ruiz');
  await press('Scan the new label');

  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', {data: '1Z420F080146234315'});
  await screen.findByText(/^That is the label it arrived with/);
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', {data: '1ZV184550398513969'});
  await press('Mark as forwarded');

  await screen.findByText('Package forwarded');
  expect((await getEmails())[1].text).toContain('1ZV184550398513969');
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

/** Photographs a fixture label as a page. */
async function takePage(fileName) {
  testCamera.photoUri = `dev/fixtures/labels/${fileName}`;
  await press('Take photo');
}

/** Answers a Snap and send request up to the list of its pages. */
async function openScanPages(fileNames) {
  const mailroom = await openRequestsTab();
  await mailroom.confirmEmailButton('Snap and send');
  await press('Complete Snap and send for Ana Ruiz');
  for (const fileName of fileNames) await takePage(fileName);
  await press('Done');
  return mailroom;
}

test('Snap and send sends the pages as staff reordered, retook and removed them', async () => {
  const {listDocuments, device} = await openScanPages(['001.jpg', '002.jpg', '006.jpg']);
  // The pages so far have random keys.
  device.services.createId = () => `retaken-${randomUUID()}`;
  await press('Retake page 3');
  await takePage('010.jpg');
  await press('Move page 3 up');
  await press('Remove page 1');

  await press('Send 2 pages');

  await screen.findByText('Scan saved');
  expect(await listDocuments('actionRequests')).toMatchObject([
    {pageCount: 2, resultPhotoKeys: [expect.stringMatching(/^retaken-/), expect.not.stringMatching(/^retaken-/)]},
  ]);
});

test('Snap and send keeps its pages through a failed upload and a lost response, and mails them once', async () => {
  const {getEmails} = await openScanPages(['001.jpg', '002.jpg']);
  loseNextResponse('putScanPage');
  await press('Send 2 pages');
  await screen.findByText('Not sent yet. Your pages are still here.');
  loseNextResponse('resolveRequest');

  await press('Send 2 pages');

  await screen.findByText('Scan saved');
  expect((await getEmails()).slice(1)).toMatchObject([{text: expect.stringContaining('PDF has 2 pages')}]);
});

const listDraftFileNames = ({services}) =>
  [...services.cacheFiles.files.keys()].filter(name => name.startsWith('scan.'));

test('Snap and send keeps its pages through a relaunch, until they are sent', async () => {
  const {device} = await openScanPages(['001.jpg', '002.jpg']);
  startApp(device);
  await press(/^Requests/, 'tab');
  await press('Complete Snap and send for Ana Ruiz');

  await press('Send 2 pages');

  await screen.findByText('Scan saved');
  await waitFor(() => expect(listDraftFileNames(device)).toEqual([]));
});

test('Snap and send deletes the pages that staff discard', async () => {
  const {device} = await openScanPages(['001.jpg']);
  await press('Back');

  await press('Discard pages');

  await waitFor(() => expect(listDraftFileNames(device)).toEqual([]));
});

test('a scan that the mail server rejected is resent from its package', async () => {
  const {setSmtpReplyCode, getEmails} = await openScanPages(['001.jpg', '002.jpg']);
  await setSmtpReplyCode(550);
  await press('Send 2 pages');
  await screen.findByText('Scan saved');
  await press('Home', 'tab');
  await press(/^1 package with a failed e-mail/);
  await press(/Ana Ruiz.*E-mail failed/);
  await screen.findByText('Answer to a request not delivered');
  await setSmtpReplyCode(250);

  await press('Resend');

  await screen.findByText('Sending the e-mail again');
  expect((await getEmails()).slice(1)).toMatchObject([{text: expect.stringContaining('PDF has 2 pages')}]);
});

test('Snap and send asks before dropping pages, and says when a colleague has answered the request', async () => {
  const {listDocuments, callAs, admin} = await openScanPages(['001.jpg']);
  await press('Back');
  await press('Keep them');
  const [{id: requestId}] = await listDocuments('actionRequests');

  await callAs(admin.id, 'resolveRequest', {requestId, resolution: {action: 'decline', reason: 'It is sealed'}});

  expect(await screen.findByText('Alex Moreno has already answered this request')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Send 1 page'})).not.toBeOnTheScreen();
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

test('an admin switches a service off, and keeps the change that another admin makes meanwhile', async () => {
  const mailroom = await createMailroom();
  const otherAdmin = await mailroom.addStaffUser({role: 'admin'});
  await launchApp(mailroom, mailroom.admin);
  await press('Settings');
  await press(/^Mail services/);
  await mailroom.callAs(otherAdmin.id, 'setServiceOffered', {type: 'hold', isOffered: false});

  fireEvent(await screen.findByRole('switch', {name: 'Discard'}), 'valueChange', false);

  await screen.findByRole('switch', {name: 'Hold', checked: false});
  await screen.findByRole('switch', {name: 'Discard', checked: false, disabled: false});
  await press('Back');
  await press('Back');
  await press(/^Requests/, 'tab');
  expect(await screen.findByText(/\(Forward, Snap and send\)/)).toBeOnTheScreen();
});
