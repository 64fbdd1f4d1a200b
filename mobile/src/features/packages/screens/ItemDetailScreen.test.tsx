import {createMailroom, fillIn, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {loseNextResponse} from '@postnook/dev/app/testing/loseNextResponse';
import {buildActionRequest} from '@postnook/domain/requests/actionRequest';
import {getCalendarDate} from '@postnook/domain/shared/time';
import {screen} from '@testing-library/react-native';

const REJECTED_EMAIL_FIELDS = {
  status: 'awaiting_notification',
  emailFailure: {reason: 'rejected', serverReply: null, willRetry: false, at: 0},
};

/** Stores a package for Ana Ruiz, and opens its detail from the list. */
async function openItem(fields, role: 'staff' | 'admin' = 'staff') {
  const mailroom = await createMailroom({timeZone: 'Pacific/Auckland'});
  const recipient = await mailroom.addRecipient({name: 'Ana Ruiz'});
  const item = await mailroom.addItem({recipientId: recipient.id, ...fields});
  const device = await launchApp(mailroom, mailroom[role]);
  await press('Packages', 'tab');
  await press(/^Status/);
  await press('Any status');
  await press(/^Ana Ruiz/);
  return {mailroom, recipient, item, device};
}

test('an action shows in the history with who did it', async () => {
  await openItem({status: 'awaiting_notification'});

  await press('Told in person');

  await screen.findByText('Recipient told in person');
  expect(screen.getByText(/^Today, \d+:\d\d · Jo Marsh$/)).toBeOnTheScreen();
});

test('holds a package until the end of the chosen day in the organisation’s time zone', async () => {
  const {mailroom, item} = await openItem({status: 'awaiting_pickup'});

  await press('Hold');
  await press('Next month');
  await press(/day 15 /);
  await press(/^Hold until 15/);

  await screen.findByText('Put on hold');
  const {holdUntil} = await mailroom.getItem(item.id);
  const dates = [holdUntil, holdUntil + 1].map(time => getCalendarDate(time, 'Pacific/Auckland').slice(-2));
  expect(dates).toEqual(['15', '16']);
});

test('forwarding needs an address', async () => {
  await openItem({status: 'held'});
  await press('More');
  await press('Forward');

  await press('Forward package');

  expect(await screen.findByText('Enter the address to forward to')).toBeOnTheScreen();
});

test('a forwarded package shows where it went, and its new tracking number', async () => {
  await openItem({status: 'held'});
  await press('More');
  await press('Forward');

  await fillIn('Forwarding address', '9 Elm St');
  await fillIn('New tracking number (optional)', '277137250437');
  await press('Forward package');

  expect(await screen.findByText('Forwarded to')).toBeOnTheScreen();
  expect(screen.getByText('2771 3725 0437')).toBeOnTheScreen();
});

test('mails a closed package’s record once, although the first response is lost', async () => {
  const {mailroom} = await openItem({status: 'returned'});
  await press('E-mail record');
  loseNextResponse('sendItemRecord');
  await press('Send the record');
  await screen.findByText(/^That did not work/);

  await press('Send the record');

  await screen.findByText('Record sent');
  expect(await screen.findByText('Record e-mailed')).toBeOnTheScreen();
  expect(await mailroom.getEmails()).toMatchObject([{subject: 'The record of your package'}]);
});

test('a record that the mail server refuses shows on the package, with Resend', async () => {
  const {mailroom} = await openItem({status: 'awaiting_pickup'});
  await mailroom.setSmtpReplyCode(550);
  await press('More');
  await press('E-mail record');
  await press('Send the record');
  await screen.findByText('Package record not delivered');
  await mailroom.setSmtpReplyCode(250);

  await press('Resend');

  expect(await screen.findByText('Record e-mailed')).toBeOnTheScreen();
});

test('says who closed the package while its confirmation was open', async () => {
  const {mailroom, item} = await openItem({status: 'awaiting_pickup'});
  await press('More');
  await press('Discard');
  const request = {changeId: 'change-1', itemIds: [item.id], change: {action: 'return_to_sender'}};
  await mailroom.callAs(mailroom.admin.id, 'changeItems', request);

  await press('Discard package');

  expect(await screen.findByText('Alex Moreno has already closed this package.')).toBeOnTheScreen();
});

test('a failed e-mail shows its reason, and Resend delivers it', async () => {
  const {mailroom, recipient} = await openItem({status: 'awaiting_notification'});
  await mailroom.setSmtpReplyCode(550);
  await press('Notify');
  await screen.findByText(/^The mail server refused the e-mail to /);
  await mailroom.setSmtpReplyCode(250);

  await press('Resend');

  await screen.findByRole('button', {name: 'Record pickup'});
  expect(await mailroom.getEmails()).toMatchObject([{address: recipient.email}]);
});

test('an admin corrects a refused address from the notice, and the e-mail goes to the new one', async () => {
  const {mailroom} = await openItem({status: 'awaiting_notification'}, 'admin');
  await mailroom.setSmtpReplyCode(550);
  await press('Notify');
  await screen.findByText('Arrival e-mail not delivered');
  await mailroom.setSmtpReplyCode(250);
  await press('Edit address');
  await fillIn('E-mail', 'ana.ruiz@example.com');

  await press('Save');

  await screen.findByRole('button', {name: 'Record pickup'});
  expect(await mailroom.getEmails()).toMatchObject([{address: 'ana.ruiz@example.com'}]);
});

test('staff are told to ask an admin about a refused address', async () => {
  await openItem(REJECTED_EMAIL_FIELDS);

  expect(await screen.findByText(/Ask an admin to check the address/)).toBeOnTheScreen();
  expect(screen.queryByText('Edit address')).not.toBeOnTheScreen();
});

test('changing the recipient makes the package await notification again', async () => {
  const {mailroom, item} = await openItem({status: 'awaiting_pickup'});
  const newRecipient = await mailroom.addRecipient({name: 'Leo Park'});
  await press('More');
  await press('Change recipient');

  await fillIn('Name, unit or business', 'leo');
  await press(/^Leo Park/);
  await screen.findByText('Ana Ruiz will get an e-mail about this');
  await press('Yes, change it');

  await screen.findByText('Recipient changed');
  expect(await mailroom.getItem(item.id)).toMatchObject({
    status: 'awaiting_notification',
    recipientId: newRecipient.id,
  });
});

test('Return warns of the open request that it ends', async () => {
  const {mailroom, item, recipient} = await openItem({status: 'awaiting_pickup'});
  const ids = {id: `request-${item.id}`, orgId: item.orgId, itemId: item.id, recipientId: recipient.id};
  await mailroom.setDocument(`actionRequests/${ids.id}`, buildActionRequest({...ids, type: 'hold', createdAt: 0}));
  await mailroom.setDocument(`items/${item.id}`, {openRequestId: ids.id});
  await screen.findByText('Open request: Hold');

  await press('More');
  await press('Return to sender');

  expect(await screen.findByText('This ends the request without doing what it asks.')).toBeOnTheScreen();
});

test('Log again opens a new package that links to the closed one', async () => {
  await openItem({status: 'discarded'});

  await press('Log again');
  await press('Log as a new package');

  expect(await screen.findByText('Logged again from a closed package')).toBeOnTheScreen();
});

test('Log again says which number to write when another package has taken the old one', async () => {
  const {mailroom} = await openItem({status: 'discarded', packageNumber: 1});
  await mailroom.callAs(mailroom.admin.id, 'leasePackageNumbers', {leaseId: 'lease', count: 1, returnedNumbers: []});

  await press('Log again');
  await press('Log as a new package');

  expect(await screen.findByText(/^Write [0-9]+ on the box/)).toBeOnTheScreen();
  expect(screen.getByText('Its old number, 1, is now in use. Cross it out.')).toBeOnTheScreen();
});

test('a closed package links to its copy', async () => {
  const {mailroom, item} = await openItem({status: 'discarded'});
  await mailroom.callAs(mailroom.admin.id, 'logItemAgain', {itemId: `${item.id}-copy`, closedItemId: item.id});
  await screen.findByText('This was logged again as a new package');

  await press('View that package');

  expect(await screen.findByText('Logged again from a closed package')).toBeOnTheScreen();
});

test("changes a hold's date", async () => {
  const {mailroom, item} = await openItem({status: 'held'});
  await press('More');

  await press('Change hold date');
  await press('Next month');
  await press(/day 15 /);
  await press(/^Hold until 15/);

  await screen.findByText('Package held');
  const {status, holdUntil} = await mailroom.getItem(item.id);
  expect([status, getCalendarDate(holdUntil, 'Pacific/Auckland').slice(-2)]).toEqual(['held', '15']);
});

test('offline, status changes are blocked', async () => {
  const {device} = await openItem({status: 'held'});

  await device.setOnline(false);

  expect(await screen.findByRole('button', {name: 'End hold', disabled: true})).toBeOnTheScreen();
});
