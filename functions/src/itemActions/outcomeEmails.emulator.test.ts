import {randomUUID} from 'node:crypto';
import {openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {expect, test} from 'vitest';
import {updateItem} from '../intake/updateItem';
import {releaseEndedHolds} from '../notifications/releaseEndedHolds';
import {changeItems} from './changeItems';

async function setUpMailroom(itemFields = {}) {
  const mailroom = await createPagesMailroom(itemFields);
  return {
    ...mailroom,
    applyChange: (change, items = [mailroom.item]) =>
      mailroom.call(changeItems, {changeId: randomUUID(), itemIds: items.map(item => item.id), change}),
    getSubjects: () => mailroom.inbox.emails.map(email => email.subject),
    requestDiscard: async () =>
      (await openPage(await mailroom.createRequestUrl('discard'))).submitForm('Ask to discard it'),
  };
}

test.each([
  ['awaiting_pickup', {action: 'return_to_sender'}, ['Your package has been returned to the sender']],
  ['held', {action: 'discard'}, ['Your package has been discarded']],
  ['awaiting_pickup', {action: 'forward', forwardAddress: '9 Elm St'}, ['Your package has been forwarded']],
  ['held', {action: 'release'}, ['The hold on your package has ended']],
  ['held', {action: 'hold', holdUntil: null}, []],
  ['awaiting_pickup', {action: 'move', location: 'B2'}, []],
  ['awaiting_notification', {action: 'return_to_sender'}, []],
])('in status %s, %j sends %j', async (status, change, expectedSubjects) => {
  const {applyChange, getSubjects} = await setUpMailroom({status});

  await applyChange(change);

  expect(getSubjects()).toEqual(expectedSubjects);
});

test('a bulk change sends each recipient one e-mail', async () => {
  const {applyChange, getSubjects, addItem, addRecipient, item, recipient} = await setUpMailroom();
  const secondItem = await addItem({status: 'held', recipientId: recipient.id});
  const otherItem = await addItem({status: 'awaiting_pickup', recipientId: (await addRecipient()).id});

  await applyChange({action: 'return_to_sender'}, [item, secondItem, otherItem]);

  expect(getSubjects().sort()).toEqual([
    '2 of your packages have been returned to the sender',
    'Your package has been returned to the sender',
  ]);
});

test('answers the open request that a change ends', async () => {
  const {applyChange, requestDiscard, inbox} = await setUpMailroom();
  await requestDiscard();

  await applyChange({action: 'return_to_sender'});

  expect(inbox.emails).toMatchObject([{text: expect.stringContaining('This also ends your Discard request.')}]);
});

test('a change that completes the open request sends only its answer', async () => {
  const {applyChange, requestDiscard, inbox} = await setUpMailroom();
  await requestDiscard();

  await applyChange({action: 'discard'});

  expect(inbox.emails).toMatchObject([{text: expect.stringContaining('as you asked')}]);
});

test('a change of recipient tells the earlier one, without the label', async () => {
  const mailroom = await setUpMailroom({senderName: 'City Clinic'});
  const {call, inbox, item, recipient} = mailroom;
  await mailroom.setDocument(`items/${item.id}`, {photoKey: await mailroom.addPhoto()});

  await call(updateItem, {itemId: item.id, recipientId: (await mailroom.addRecipient({name: 'Leo Park'})).id});

  expect(inbox.emails).toMatchObject([
    {address: recipient.email, subject: 'Correction: that package isn’t yours', attachments: []},
  ]);
  expect(inbox.emails[0].text).not.toMatch(/City Clinic|Leo/);
});

test('a hold that passes its date sends a fresh code', async () => {
  const {dependencies, organisation, waitForDeliveries, inbox} = await setUpMailroom({status: 'held', holdUntil: 1});

  await releaseEndedHolds(dependencies, organisation);

  await waitForDeliveries();
  expect(inbox.emails).toMatchObject([
    {subject: 'The hold on your package has ended', text: expect.stringMatching(/\b\d{3} \d{3}\b/)},
  ]);
});

test.each([
  [Date.parse('2027-01-20T17:00:00Z'), 'Wed 20 Jan 2027'],
  [null, 'You collect it'],
])('changing holdUntil to %s tells the recipient "%s"', async (holdUntil, expectedText) => {
  const {applyChange, inbox} = await setUpMailroom({status: 'held', holdUntil: Date.parse('2027-02-01T17:00:00Z')});

  await applyChange({action: 'hold', holdUntil});

  expect(inbox.emails).toMatchObject([
    {subject: 'The hold on your package has changed', text: expect.stringContaining(expectedText)},
  ]);
});
