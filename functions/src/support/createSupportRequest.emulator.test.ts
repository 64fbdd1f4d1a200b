import {createUniqueEmail} from '@postnook/dev/testing/accounts';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createSupportRequest} from './createSupportRequest';

const SUPPORT_EMAIL = 'support@postnook.example';

function buildRequest(fields = {}) {
  return {
    supportRequestId: randomUUID(),
    email: createUniqueEmail(),
    subject: 'Set up Alder Court',
    message: 'We have 240 flats.',
    ...fields,
  };
}

async function getSupportRequest({database}, {supportRequestId}) {
  return (await database.firestore.doc(`supportRequests/${supportRequestId}`).get()).data();
}

test('stores the request of a signed-out sender under its reference', async () => {
  const {dependencies} = await createTestMailroom();
  const request = buildRequest();

  const {reference} = await createSupportRequest.run(dependencies, undefined, request);

  expect(reference).toMatch(/^PN-[0-9A-F]{8}$/);
  expect(await getSupportRequest(dependencies, request)).toMatchObject({
    orgId: null,
    reference,
    email: request.email,
    message: 'We have 240 flats.',
  });
});

test('e-mails the provider with the sender as Reply-To', async () => {
  const {dependencies, inbox} = await createTestMailroom();
  const request = buildRequest();

  const {reference} = await createSupportRequest.run(dependencies, undefined, request);

  const [email] = inbox.getEmailsTo(SUPPORT_EMAIL);
  expect(email.replyTo.value[0].address).toBe(request.email);
  expect(email.subject).toContain(reference);
  expect(email.text).toContain('We have 240 flats.');
});

test("takes a staff member's organisation and address from their account", async () => {
  const {call, dependencies, orgId, staff} = await createTestMailroom();
  const request = buildRequest();

  await call(createSupportRequest, request);

  expect(await getSupportRequest(dependencies, request)).toMatchObject({orgId, email: staff.email});
});

test('does not attribute the request of a deactivated member to the organisation', async () => {
  const {call, dependencies, addStaffUser} = await createTestMailroom();
  const request = buildRequest();

  await call(createSupportRequest, request, await addStaffUser({active: false}));

  expect(await getSupportRequest(dependencies, request)).toMatchObject({orgId: null});
});

test('returns the same reference and sends one e-mail when the request is repeated', async () => {
  const {call, inbox} = await createTestMailroom();
  const request = buildRequest();

  const firstResponse = await call(createSupportRequest, request);

  expect(await call(createSupportRequest, request)).toEqual(firstResponse);
  expect(inbox.emails).toHaveLength(1);
});

test('keeps the request when SMTP is down', async () => {
  const {call, dependencies, inbox} = await createTestMailroom();
  inbox.setReplyPolicy(() => 451);
  const request = buildRequest();

  const {reference} = await call(createSupportRequest, request);

  expect(await getSupportRequest(dependencies, request)).toMatchObject({reference});
});

test('refuses a sixth request from one address within an hour', async () => {
  const {dependencies} = await createTestMailroom();
  const email = createUniqueEmail();
  const sendRequest = () => createSupportRequest.run(dependencies, undefined, buildRequest({email}));
  for (let index = 0; index < 5; index++) await sendRequest();

  await expect(sendRequest()).rejects.toMatchObject({code: 'rate_limited'});
});

test('refuses a message over 4,000 characters', async () => {
  const {call} = await createTestMailroom();

  const result = call(createSupportRequest, buildRequest({message: 'a'.repeat(4001)}));

  await expect(result).rejects.toMatchObject({code: 'invalid_request'});
});
