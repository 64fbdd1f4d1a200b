import {getSignInCode} from '@postnook/dev/testing/accounts';
import {addDelivery, runRetryJob, sendEmail} from '@postnook/dev/testing/emails';
import {parsePickupCode} from '@postnook/dev/testing/pickupCodes';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test, vi} from 'vitest';
import {issueSignInCode, redeemSignInCode} from '../auth/signInCodes';
import {notifyAll} from '../notifications/notifyAll';
import {verifyPickupCode} from '../pickups/verifyPickupCode';

function verifyFirstEmailsCode({call, inbox}, {id}) {
  return call(verifyPickupCode, {recipientId: id, collectorId: id, code: parsePickupCode(inbox.emails[0])});
}

function sendSignInCode(mailroom) {
  return sendEmail(mailroom, {kind: 'sign_in_code', uid: mailroom.staff.id});
}

test.each([
  ['a 4xx reply', ({inbox}) => inbox.setReplyPolicy(() => 451)],
  ['a 5xx reply', ({inbox}) => inbox.setReplyPolicy(() => 550)],
  ['a server that is down', ({inbox}) => inbox.stop()],
  ['a rendering error', ({addOrganisation}) => addOrganisation({logoUrl: 'data:image/png;base64,AAAA'})],
])('attempts that fail by %s leave no pickup code', async (_description, injectFault) => {
  const mailroom = await createTestMailroom();
  await addDelivery(mailroom);
  await injectFault(mailroom);

  await mailroom.call(notifyAll, {scope: 'ready'});
  await runRetryJob(mailroom);

  expect(await mailroom.listDocuments('pickupCodes')).toEqual([]);
});

test('the pickup code of an attempt whose reply was lost stays valid after the retry', async () => {
  const mailroom = await createTestMailroom();
  const {recipient} = await addDelivery(mailroom);
  mailroom.inbox.setReplyPolicy(() => 'lost');
  await mailroom.call(notifyAll, {scope: 'ready'});
  mailroom.inbox.setReplyPolicy(() => 250);

  await runRetryJob(mailroom);

  expect(await verifyFirstEmailsCode(mailroom, recipient)).toMatchObject({result: 'accepted'});
});

test("a refused e-mail leaves an earlier e-mail's pickup code valid", async () => {
  const mailroom = await createTestMailroom();
  const {recipient} = await addDelivery(mailroom);
  await mailroom.call(notifyAll, {scope: 'ready'});
  mailroom.inbox.setReplyPolicy(() => 451);

  const content = {kind: 'new_code', recipientId: recipient.id};
  await sendEmail(mailroom, content);

  expect(await verifyFirstEmailsCode(mailroom, recipient)).toMatchObject({result: 'accepted'});
});

test('a refused e-mail leaves no live sign-in code', async () => {
  const mailroom = await createTestMailroom();
  mailroom.inbox.setReplyPolicy(() => 451);

  await sendSignInCode(mailroom);

  const snapshot = await mailroom.dependencies.database.firestore.doc(`signInCodes/${mailroom.staff.id}`).get();
  expect(snapshot.get('expiresAt')).toBe(0);
});

test('a failure is recorded when revoking its code throws', async () => {
  const mailroom = await createTestMailroom();
  const {firestore} = mailroom.dependencies.database;
  mailroom.inbox.setReplyPolicy(() => {
    // The first transaction after the reply is the one that revokes the sign-in code.
    vi.spyOn(firestore, 'runTransaction').mockRejectedValueOnce(new Error('Firestore is unavailable'));
    return 550;
  });

  await sendSignInCode(mailroom);

  expect(await mailroom.listDocuments('outbox')).toMatchObject([{status: 'failed'}]);
});

test('the sign-in code of an attempt whose reply was lost stays valid', async () => {
  const mailroom = await createTestMailroom();
  const {dependencies, inbox, staff} = mailroom;
  inbox.setReplyPolicy(() => 'lost');

  await sendSignInCode(mailroom);

  expect(await redeemSignInCode(dependencies, staff.id, getSignInCode(inbox.emails, staff.email), 'sign-in')).toBe(
    true,
  );
});

test('revoking a sign-in code leaves the newer one that replaced it', async () => {
  const {dependencies, staff} = await createTestMailroom();
  const {revokeCode} = await issueSignInCode(dependencies, staff.id, 0);
  const {code} = await issueSignInCode(dependencies, staff.id, 0);

  await revokeCode();

  expect(await redeemSignInCode(dependencies, staff.id, code, 'sign-in')).toBe(true);
});
