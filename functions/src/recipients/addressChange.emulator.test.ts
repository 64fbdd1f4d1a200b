import {getEventKinds} from '@postnook/dev/testing/emails';
import {openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {parsePickupCode} from '@postnook/dev/testing/pickupCodes';
import {expect, test} from 'vitest';
import {setAway} from '../away/setAway';
import {notifyAll} from '../notifications/notifyAll';
import {verifyPickupCode} from '../pickups/verifyPickupCode';
import {createPageUrl} from '../shared/pageLinks';
import {importRecipients} from './importRecipients';
import {updateRecipient} from './updateRecipient';

const NEW_ADDRESS = 'corrected@example.com';

async function setUpMailroom(itemFields = {}) {
  const mailroom = await createPagesMailroom(itemFields);
  const {call, callWithoutDelivery, recipient, admin, inbox} = mailroom;
  const buildRequest = fields => ({recipientId: recipient.id, fields});
  return {
    ...mailroom,
    updateFields: fields => call(updateRecipient, buildRequest(fields), admin),
    correctWithoutDelivery: () => callWithoutDelivery(updateRecipient, buildRequest({email: NEW_ADDRESS}), admin),
    getSubjects: address => inbox.getEmailsTo(address).map(email => email.subject),
  };
}

test('cancels the requests that came from the earlier address, and says so', async () => {
  const mailroom = await setUpMailroom();
  await (await openPage(await mailroom.createRequestUrl('discard'))).submitForm('Ask to discard it');

  const response = await mailroom.updateFields({email: NEW_ADDRESS});

  expect(response.cancelledRequestCount).toBe(1);
  expect(await mailroom.listDocuments('actionRequests')).toMatchObject([{status: 'cancelled'}]);
  expect(await mailroom.getItem(mailroom.item.id)).toMatchObject({status: 'awaiting_pickup', openRequestId: null});
  expect(await getEventKinds(mailroom, mailroom.item.id)).toContain('request_cancelled');
  expect(mailroom.getSubjects(NEW_ADDRESS)).toContain('A Discard request was cancelled');
});

test('removes a pickup person who was named through a link, and tells both people', async () => {
  const {addRecipient, createConfirmationUrl, updateFields, getSubjects, listDocuments} = await setUpMailroom();
  const leo = await addRecipient({name: 'Leo Park'});
  await (await openPage(await createConfirmationUrl(leo.id))).submitForm('Confirm pickup person');

  const response = await updateFields({email: NEW_ADDRESS});

  expect(response.isPickupPersonRemoved).toBe(true);
  expect(await listDocuments('recipients')).toMatchObject([{designatedPickupId: null}, {designatedPickupId: null}]);
  expect(getSubjects(NEW_ADDRESS)).toContain('Leo Park is no longer your pickup person');
  expect(getSubjects(leo.email)).toContain('You are no longer the pickup person for Ana Ruiz');
});

test('keeps a pickup person whom an admin chose', async () => {
  const {addRecipient, updateFields, listDocuments} = await setUpMailroom();
  const leo = await addRecipient({name: 'Leo Park'});
  await updateFields({designatedPickupId: leo.id});

  await updateFields({email: NEW_ADDRESS});

  expect(await listDocuments('recipients')).toContainEqual(expect.objectContaining({designatedPickupId: leo.id}));
});

async function confirmAbsenceByLink({dependencies, recipient}) {
  const awayUntil = Date.parse('2027-01-19T04:59:59.999Z');
  const url = await createPageUrl(dependencies, recipient, {page: 'confirm_away', awayUntil});
  await (await openPage(url)).submitForm('Hold my packages');
}

test('ends an absence that was set through a link, and releases its holds', async () => {
  const mailroom = await setUpMailroom();
  await (await openPage(await mailroom.createRequestUrl('discard'))).submitForm('Ask to discard it');
  await confirmAbsenceByLink(mailroom);

  const response = await mailroom.updateFields({email: NEW_ADDRESS});

  expect(response.isAbsenceEnded).toBe(true);
  expect(await mailroom.getRecipient(mailroom.recipient.id)).toMatchObject({awayUntil: null});
  const item = await mailroom.getItem(mailroom.item.id);
  expect(item).toMatchObject({status: 'awaiting_pickup', holdUntil: null, openRequestId: null});
});

test('an import that corrects the address also ends such an absence', async () => {
  const mailroom = await setUpMailroom();
  const {recipient, item, admin} = mailroom;
  await confirmAbsenceByLink(mailroom);

  await mailroom.call(
    importRecipients,
    {rows: [{recipientId: recipient.id, name: 'Ana Ruiz', email: NEW_ADDRESS}]},
    admin,
  );

  expect(await mailroom.getRecipient(recipient.id)).toMatchObject({email: NEW_ADDRESS, awayUntil: null});
  expect(await mailroom.getItem(item.id)).toMatchObject({status: 'awaiting_pickup'});
});

test('keeps an absence that staff set', async () => {
  const {call, recipient, item, updateFields, getItem} = await setUpMailroom();
  await call(setAway, {recipientId: recipient.id, endDate: '2027-01-18'});

  await updateFields({email: NEW_ADDRESS});

  expect(await getItem(item.id)).toMatchObject({status: 'held'});
});

test.each([250, 550])('repeats to the new address an e-mail that was in flight and got reply %i', async replyCode => {
  const {call, inbox, recipient, item, getItem, correctWithoutDelivery} = await setUpMailroom({
    status: 'awaiting_notification',
  });
  inbox.setReplyPolicy(async address => {
    if (address === NEW_ADDRESS) return 250;
    await correctWithoutDelivery();
    return replyCode;
  });

  await call(notifyAll, {scope: 'ready'});

  const code = parsePickupCode(inbox.getEmailsTo(NEW_ADDRESS).find(email => email.subject.startsWith('You have')));
  const check = await call(verifyPickupCode, {recipientId: recipient.id, collectorId: recipient.id, code});
  expect(check.result).toBe('accepted');
  expect(await getItem(item.id)).toMatchObject({status: 'awaiting_pickup', emailFailure: null});
});
