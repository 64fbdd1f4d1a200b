import {parsePickupCode} from '@postnook/dev/testing/pickupCodes';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {DAY_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {getPickupCodeLock} from './getPickupCodeLock';
import {issuePickupCode} from './pickupCodes';
import {sendPickupCode} from './sendPickupCode';
import {verifyPickupCode} from './verifyPickupCode';

async function setUpCode() {
  const mailroom = await createTestMailroom();
  mailroom.clock.setTime(Date.now());
  const ana = await mailroom.addRecipient();
  const item = await mailroom.addItem({status: 'awaiting_pickup', recipientId: ana.id});
  const issueCode = () => issuePickupCode(mailroom.dependencies, ana, {sourceId: randomUUID(), itemIds: [item.id]});
  const {code} = await issueCode();
  const partyIds = {recipientId: ana.id, collectorId: ana.id};
  const wrongCode = code === '000000' ? '000001' : '000000';
  const verifyCode = enteredCode => mailroom.call(verifyPickupCode, {...partyIds, code: enteredCode});

  async function enterWrongCodes(entryCount) {
    for (let index = 0; index < entryCount; index++) await verifyCode(wrongCode);
  }

  return {...mailroom, ana, code, wrongCode, partyIds, issueCode, verifyCode, enterWrongCodes};
}

test('accepts a code until 24 hours have passed', async () => {
  const {verifyCode, code, clock, ana} = await setUpCode();
  clock.advance(DAY_MS - 1);

  expect(await verifyCode(code)).toMatchObject({result: 'accepted', holderId: ana.id});
});

test('reports a 24-hour-old code as expired without counting an attempt', async () => {
  const {verifyCode, code, clock} = await setUpCode();
  clock.advance(DAY_MS);

  expect(await verifyCode(code)).toMatchObject({result: 'expired', lock: {remainingAttemptCount: 5}});
});

test('keeps an earlier code valid when another is issued', async () => {
  const {verifyCode, code, issueCode} = await setUpCode();
  await issueCode();

  expect(await verifyCode(code)).toMatchObject({result: 'accepted'});
});

test('stores no code in clear text', async () => {
  const {dependencies, orgId, code} = await setUpCode();

  const {docs} = await dependencies.database.firestore.collection('pickupCodes').where('orgId', '==', orgId).get();

  expect(docs).toHaveLength(1);
  expect(docs[0].id).toMatch(/^[0-9a-f]{64}$/);
  expect(JSON.stringify(docs[0].data())).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test("refuses another recipient's code", async () => {
  const {call, addRecipient, code} = await setUpCode();
  const ben = await addRecipient({name: 'Ben Okafor'});

  expect(await call(verifyPickupCode, {recipientId: ben.id, collectorId: ben.id, code})).toEqual({
    result: 'wrong',
    lock: {remainingAttemptCount: 4, remainingLockMs: 0},
  });
});

test('refuses the correct code for ten minutes after five wrong ones', async () => {
  const {verifyCode, enterWrongCodes, code} = await setUpCode();
  await enterWrongCodes(5);

  expect(await verifyCode(code)).toEqual({
    result: 'locked',
    lock: {remainingAttemptCount: 0, remainingLockMs: 600_000},
  });
});

test('accepts the code when the lock has ended', async () => {
  const {verifyCode, enterWrongCodes, code, clock} = await setUpCode();
  await enterWrongCodes(5);
  clock.advance(10 * MINUTE_MS);

  expect(await verifyCode(code)).toMatchObject({result: 'accepted'});
});

test('keeps the lock when a new code is issued', async () => {
  const {verifyCode, enterWrongCodes, issueCode} = await setUpCode();
  await enterWrongCodes(5);

  const {code} = await issueCode();

  expect(await verifyCode(code)).toMatchObject({result: 'locked'});
});

test("reports the lock's remaining time to another staff member", async () => {
  const {call, enterWrongCodes, partyIds, admin, clock} = await setUpCode();
  await enterWrongCodes(5);
  clock.advance(4 * MINUTE_MS);

  expect(await call(getPickupCodeLock, partyIds, admin)).toEqual({remainingAttemptCount: 0, remainingLockMs: 360_000});
});

test('evaluates only five of eight parallel wrong codes', {timeout: 90_000}, async () => {
  const {verifyCode, wrongCode} = await setUpCode();

  const checks = await Promise.all(Array.from({length: 8}, () => verifyCode(wrongCode)));

  expect(checks.filter(check => check.result === 'wrong')).toHaveLength(5);
});

test("gives no more attempts on a business collector's code through a different colleague", async () => {
  const {call, addRecipient} = await createTestMailroom();
  const leo = await addRecipient({name: 'Leo Park'});
  const ana = await addRecipient({businessName: 'Acme', designatedPickupId: leo.id});
  const ben = await addRecipient({name: 'Ben Okafor', businessName: 'Acme'});
  await call(verifyPickupCode, {recipientId: ana.id, collectorId: leo.id, code: '000000'});

  const check = await call(verifyPickupCode, {recipientId: ben.id, collectorId: leo.id, code: '000000'});

  expect(check.lock.remainingAttemptCount).toBe(3);
});

test.each([
  ['verifyPickupCode', verifyPickupCode],
  ['getPickupCodeLock', getPickupCodeLock],
  ['sendPickupCode', sendPickupCode],
])("%s refuses another organisation's recipient", async (_name, handler) => {
  const {partyIds, code} = await setUpCode();
  const {call} = await createTestMailroom();

  await expect(call(handler, {...partyIds, code, emailId: randomUUID()})).rejects.toMatchObject({code: 'not_found'});
});

test('accepts the new code that staff send', async () => {
  const {call, inbox, verifyCode, ana} = await setUpCode();

  await call(sendPickupCode, {emailId: randomUUID(), recipientId: ana.id});

  const newCode = parsePickupCode(inbox.getEmailsTo(ana.email)[0]);
  expect(await verifyCode(newCode)).toMatchObject({result: 'accepted'});
});

test('sends one e-mail when a request for a new code is repeated', async () => {
  const {call, inbox, ana} = await setUpCode();
  const request = {emailId: randomUUID(), recipientId: ana.id};
  await call(sendPickupCode, request);

  await call(sendPickupCode, request);

  expect(inbox.emails).toHaveLength(1);
});

test('refuses a sixth new code within an hour', async () => {
  const {call, ana} = await setUpCode();
  const sendCode = () => call(sendPickupCode, {emailId: randomUUID(), recipientId: ana.id});
  for (let index = 0; index < 5; index++) await sendCode();

  await expect(sendCode()).rejects.toMatchObject({code: 'rate_limited'});
});

test("reports a code that was sent to the recipient's earlier address as expired", async () => {
  const {verifyCode, code, setDocument, ana} = await setUpCode();
  await setDocument(`recipients/${ana.id}`, {email: 'corrected@example.com'});

  expect(await verifyCode(code)).toMatchObject({result: 'expired'});
});
