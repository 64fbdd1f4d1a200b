import {createUniqueEmail, getSignInCode, isPasswordAccepted} from '@postnook/dev/testing/accounts';
import {runRetryJob} from '@postnook/dev/testing/emails';
import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {decodeJwt} from 'jose';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {resolveEmailFailure} from '../notifications/resolveEmailFailure';
import {grantSupport} from './grantSupport';
import {requestSignInCode} from './requestSignInCode';
import {verifySignInCode} from './verifySignInCode';

const WRONG_CODE_ERROR = {code: 'wrong_sign_in_code'};

async function setUpSignIn() {
  const mailroom = await createTestMailroom();
  const {dependencies, inbox, waitForDeliveries} = mailroom;
  const requestCode = (email, emailId = randomUUID()) =>
    requestSignInCode.run(dependencies, undefined, {emailId, email}).finally(waitForDeliveries);
  const verifyCode = (email, code, signInId = randomUUID()) =>
    verifySignInCode.run(dependencies, undefined, {email, code, signInId});
  async function receiveCode(email) {
    await requestCode(email);
    return getSignInCode(inbox.emails, email);
  }
  function enterWrongCodes(email, code, attemptCount) {
    const wrongCode = code === '000000' ? '000001' : '000000';
    return Promise.allSettled(Array.from({length: attemptCount}, () => verifyCode(email, wrongCode)));
  }
  return {...mailroom, requestCode, verifyCode, receiveCode, enterWrongCodes};
}

test('exchanges the e-mailed code for a custom token of that account', async () => {
  const {staff, receiveCode, verifyCode} = await setUpSignIn();

  const {customToken} = await verifyCode(staff.email, await receiveCode(staff.email));

  expect(decodeJwt(customToken).uid).toBe(staff.id);
});

test('keeps the password of a member who signs in with a code', async () => {
  const {staff, receiveCode, verifyCode} = await setUpSignIn();

  await verifyCode(staff.email, await receiveCode(staff.email));

  expect(await isPasswordAccepted(staff.email, TEST_PASSWORD)).toBe(true);
});

test('records the first sign-in as joinedAt', async () => {
  const {addStaffUser, clock, dependencies, receiveCode, verifyCode} = await setUpSignIn();
  const invitee = await addStaffUser({joinedAt: null});
  clock.setTime(1_800_000_000_000);
  const code = await receiveCode(invitee.email);
  clock.setTime(1_800_000_060_000);

  await verifyCode(invitee.email, code);

  expect((await dependencies.database.staffUsers.doc(invitee.id).get()).data().joinedAt).toBe(1_800_000_060_000);
});

test('ignores letter case and surrounding spaces in the address', async () => {
  const {staff, inbox, requestCode} = await setUpSignIn();

  await requestCode(` ${staff.email.toUpperCase()} `);

  expect(inbox.getEmailsTo(staff.email)).toHaveLength(1);
});

test('accepts a code once when it is submitted twice in parallel', async () => {
  const {staff, receiveCode, verifyCode} = await setUpSignIn();
  const code = await receiveCode(staff.email);

  const results = await Promise.allSettled([verifyCode(staff.email, code), verifyCode(staff.email, code)]);

  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('accepts a code again from the sign-in whose response was lost', async () => {
  const {staff, receiveCode, verifyCode} = await setUpSignIn();
  const code = await receiveCode(staff.email);

  await verifyCode(staff.email, code, 'first-sign-in');

  await expect(verifyCode(staff.email, code, 'first-sign-in')).resolves.toHaveProperty('customToken');
});

test('refuses a code after 10 minutes', async () => {
  const {staff, clock, receiveCode, verifyCode} = await setUpSignIn();
  const code = await receiveCode(staff.email);

  clock.advance(10 * MINUTE_MS);

  await expect(verifyCode(staff.email, code)).rejects.toMatchObject(WRONG_CODE_ERROR);
});

test('accepts the code at the fifth attempt', async () => {
  const {staff, receiveCode, verifyCode, enterWrongCodes} = await setUpSignIn();
  const code = await receiveCode(staff.email);

  await enterWrongCodes(staff.email, code, 4);

  await expect(verifyCode(staff.email, code)).resolves.toHaveProperty('customToken');
});

test('refuses the code after five parallel wrong attempts', async () => {
  const {staff, receiveCode, verifyCode, enterWrongCodes} = await setUpSignIn();
  const code = await receiveCode(staff.email);

  await enterWrongCodes(staff.email, code, 5);

  await expect(verifyCode(staff.email, code)).rejects.toMatchObject(WRONG_CODE_ERROR);
});

test('refuses a code that a newer one replaced', async () => {
  const {staff, receiveCode, verifyCode} = await setUpSignIn();
  const firstCode = await receiveCode(staff.email);

  await receiveCode(staff.email);

  await expect(verifyCode(staff.email, firstCode)).rejects.toMatchObject(WRONG_CODE_ERROR);
});

test("an earlier request's retried e-mail leaves a later, delivered code valid", async () => {
  const signIn = await setUpSignIn();
  const {staff, inbox, requestCode, receiveCode, verifyCode} = signIn;
  inbox.setReplyPolicy(() => 451);
  await requestCode(staff.email);
  inbox.setReplyPolicy(() => 250);
  const code = await receiveCode(staff.email);

  await runRetryJob(signIn, 5 * MINUTE_MS);

  expect(inbox.emails).toHaveLength(1);
  await expect(verifyCode(staff.email, code)).resolves.toHaveProperty('customToken');
});

test('two delivered attempts of one e-mail leave only the later code valid', async () => {
  const signIn = await setUpSignIn();
  const {staff, inbox, receiveCode, verifyCode} = signIn;
  inbox.setReplyPolicy(() => 'lost');
  const firstCode = await receiveCode(staff.email);
  inbox.setReplyPolicy(() => 250);

  await runRetryJob(signIn, 5 * MINUTE_MS);

  await expect(verifyCode(staff.email, firstCode)).rejects.toMatchObject(WRONG_CODE_ERROR);
  await expect(verifyCode(staff.email, getSignInCode(inbox.emails, staff.email))).resolves.toHaveProperty(
    'customToken',
  );
});

test('resending a failed e-mail adds no attempts to its request', async () => {
  const signIn = await setUpSignIn();
  const {admin, call, inbox, listDocuments, receiveCode, verifyCode, enterWrongCodes} = signIn;
  const resendWithReply = async reply => {
    inbox.setReplyPolicy(() => reply);
    const [{id: emailId}] = await listDocuments('outbox');
    await call(resolveEmailFailure, {emailId, itemId: null, action: 'resend'});
  };
  inbox.setReplyPolicy(() => 'lost');
  await enterWrongCodes(admin.email, await receiveCode(admin.email), 4);
  await resendWithReply(451);
  await resendWithReply(250);
  const code = getSignInCode(inbox.emails, admin.email);

  await enterWrongCodes(admin.email, code, 1);

  expect(inbox.emails).toHaveLength(2);
  await expect(verifyCode(admin.email, code)).rejects.toMatchObject(WRONG_CODE_ERROR);
});

test('does not retry an e-mail whose code has been used', async () => {
  const signIn = await setUpSignIn();
  const {staff, inbox, receiveCode, verifyCode} = signIn;
  inbox.setReplyPolicy(() => 'lost');
  await verifyCode(staff.email, await receiveCode(staff.email));
  inbox.setReplyPolicy(() => 250);

  await runRetryJob(signIn, 5 * MINUTE_MS);

  expect(inbox.emails).toHaveLength(1);
});

test("refuses one account's code for another account", async () => {
  const {staff, admin, receiveCode, verifyCode} = await setUpSignIn();
  await receiveCode(admin.email);

  await expect(verifyCode(admin.email, await receiveCode(staff.email))).rejects.toMatchObject(WRONG_CODE_ERROR);
});

test('refuses the code of a member who was deactivated after it was sent', async () => {
  const {staff, setDocument, receiveCode, verifyCode} = await setUpSignIn();
  const code = await receiveCode(staff.email);

  await setDocument(`staffUsers/${staff.id}`, {active: false});

  await expect(verifyCode(staff.email, code)).rejects.toMatchObject(WRONG_CODE_ERROR);
});

test('gives an unknown address the usual replies and no e-mail', async () => {
  const {inbox, requestCode, verifyCode} = await setUpSignIn();
  const email = createUniqueEmail();

  await expect(requestCode(email)).resolves.toEqual({});
  await expect(verifyCode(email, '123456')).rejects.toMatchObject(WRONG_CODE_ERROR);
  expect(inbox.emails).toEqual([]);
});

describe.each([
  ['a member', ({staff}) => staff.email],
  ['an unknown address', createUniqueEmail],
])('for %s', (_description, getEmail) => {
  test('a request for a code takes two seconds', async () => {
    const signIn = await setUpSignIn();
    signIn.clock.setTime(1_800_000_000_000);

    await signIn.requestCode(getEmail(signIn));

    expect(signIn.clock.getTime()).toBe(1_800_000_002_000);
  });

  test('a wrong code takes two seconds', async () => {
    const signIn = await setUpSignIn();
    signIn.clock.setTime(1_800_000_000_000);

    await signIn.enterWrongCodes(getEmail(signIn), '123456', 1);

    expect(signIn.clock.getTime()).toBe(1_800_000_002_000);
  });
});

test('sends no code to an address that a member gave their account without the server', async () => {
  const {staff, dependencies, inbox, requestCode} = await setUpSignIn();
  const email = createUniqueEmail();
  await dependencies.auth.updateUser(staff.id, {email});

  await requestCode(email);

  expect(inbox.emails).toEqual([]);
});

test('sends one e-mail when a request is repeated', async () => {
  const {staff, inbox, requestCode} = await setUpSignIn();
  const emailId = randomUUID();

  await requestCode(staff.email, emailId);
  await requestCode(staff.email, emailId);

  expect(inbox.emails).toHaveLength(1);
});

test.each([
  ['a member', ({staff}) => staff.email],
  ['an unknown address', createUniqueEmail],
])('refuses the fifth code within 15 minutes for %s', async (_description, getEmail) => {
  const signIn = await setUpSignIn();
  const email = getEmail(signIn);
  for (let index = 0; index < 4; index++) await signIn.requestCode(email);

  await expect(signIn.requestCode(email)).rejects.toMatchObject({code: 'rate_limited'});
});

test('counts a repeated request once against the allowance', async () => {
  const {staff, inbox, requestCode} = await setUpSignIn();
  for (let index = 0; index < 4; index++) await requestCode(staff.email, 'repeated-request');

  await requestCode(staff.email);

  expect(inbox.emails).toHaveLength(2);
});

test('refuses the thirteenth code within a day', async () => {
  const {clock, requestCode} = await setUpSignIn();
  const email = createUniqueEmail();
  for (let index = 0; index < 12; index++) {
    await requestCode(email);
    clock.advance(20 * MINUTE_MS);
  }

  await expect(requestCode(email)).rejects.toMatchObject({code: 'rate_limited'});
});

test('stores and logs no readable code', async () => {
  const {staff, dependencies, logs, receiveCode} = await setUpSignIn();

  const code = await receiveCode(staff.email);

  const stored = await dependencies.database.firestore.doc(`signInCodes/${staff.id}`).get();
  expect(stored.get('codeHash')).toMatch(/^[0-9a-f]{64}$/);
  expect(JSON.stringify([stored.data(), logs])).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('signs in a support account with a code', async () => {
  const {dependencies, receiveCode, verifyCode} = await setUpSignIn();
  const email = createUniqueEmail();
  await grantSupport(dependencies, email);

  const {customToken} = await verifyCode(email, await receiveCode(email));

  const account = await dependencies.auth.getUser(decodeJwt(customToken).uid);
  expect(account).toMatchObject({email, customClaims: {support: true}});
});
