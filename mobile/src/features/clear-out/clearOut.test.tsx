import {createMailroom, launchApp, press} from '@postnook/dev/app/testing/launchApp';
import {loseNextResponse} from '@postnook/dev/app/testing/loseNextResponse';
import {fireEvent, screen} from '@testing-library/react-native';

const EXPIRED = {finalNotice: {collectBy: 1, isExpired: true}};

async function createMailroomWithAna() {
  const mailroom = await createMailroom();
  const ana = await mailroom.addRecipient({name: 'Ana Ruiz'});
  const addWaitingItem = fields => mailroom.addItem({status: 'awaiting_pickup', recipientId: ana.id, ...fields});
  return {mailroom, ana, addWaitingItem};
}

async function openClearOut(mailroom) {
  await launchApp(mailroom);
  await press('Packages', 'tab');
  await press('Clear out');
}

test('a final notice that continues after a lost response e-mails once, and keeps its counts', async () => {
  const {mailroom, addWaitingItem} = await createMailroomWithAna();
  await Promise.all([addWaitingItem(), addWaitingItem(), addWaitingItem({status: 'held'})]);
  await openClearOut(mailroom);
  await press('Send 1 final notice');
  await screen.findByText('On hold: 1');
  loseNextResponse('clearOutItems');
  await press('Yes, send');

  await press('Continue');

  await screen.findByText('Final notices queued for 2 packages');
  await screen.findByText('1 person notified');
  expect(await mailroom.getEmails()).toMatchObject([{subject: expect.stringContaining('collect 2 packages')}]);
});

test('a return takes only the confirmed packages that are still there', async () => {
  const {mailroom, ana, addWaitingItem} = await createMailroomWithAna();
  const [, collected] = await Promise.all([addWaitingItem(EXPIRED), addWaitingItem(EXPIRED)]);
  await launchApp(mailroom);
  await press(/^2 past their final date/);
  await press('Clear out these packages');
  await press('Return 2 packages');

  const parties = {recipientId: ana.id, collectorId: ana.id};
  const pickup = {...parties, proofId: collected.id, itemIds: [collected.id], proof: {method: 'attestation'}};
  await mailroom.callAs(mailroom.admin.id, 'recordPickup', pickup);
  const lateItem = await addWaitingItem(EXPIRED);
  await press('Yes, return');

  await screen.findByText('1 package returned');
  expect(screen.getByRole('button', {name: /^Collected meanwhile.*1 package$/})).toBeOnTheScreen();
  expect(await mailroom.getItem(lateItem.id)).toMatchObject({status: 'awaiting_pickup'});
});

test('a package whose notice was refused is discarded only with the switch for unwarned ones', async () => {
  const {mailroom, addWaitingItem} = await createMailroomWithAna();
  await addWaitingItem();
  await mailroom.setSmtpReplyCode(550);
  await openClearOut(mailroom);
  await press('Send 1 final notice');
  await press('Yes, send');
  await screen.findByText('1 e-mail could not be sent');
  await press('Done');

  await press('Clear out');
  await press('Discard', 'tab');

  await screen.findByText('Final notice not delivered');
  expect(screen.getByRole('button', {name: 'No package can be included'})).toBeDisabled();
  fireEvent(screen.getByLabelText('Include 1 with no warning'), 'valueChange', true);
  expect(screen.getByRole('button', {name: 'Discard 1 package'})).toBeEnabled();
});
