import {createUniqueEmail} from '@postnook/dev/testing/accounts';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createOrganisation} from './createOrganisation';

const SUPPORT_IDENTITY = {uid: 'support', support: true};

function buildRequest(fields = {}) {
  return {
    organisationId: randomUUID(),
    name: 'Alder Court',
    timeZone: 'Europe/London',
    adminName: 'Priya Shah',
    adminEmail: createUniqueEmail(),
    ...fields,
  };
}

test("creates the organisation with the admin's address as Reply-To", async () => {
  const {dependencies} = await createTestMailroom();
  const request = buildRequest();

  await createOrganisation.run(dependencies, SUPPORT_IDENTITY, request);

  const snapshot = await dependencies.database.organisations.doc(request.organisationId).get();
  expect(snapshot.data()).toMatchObject({
    name: 'Alder Court',
    timeZone: 'Europe/London',
    replyToEmail: request.adminEmail,
    staleDays: 7,
  });
});

test("sets the first admin's claims", async () => {
  const {dependencies} = await createTestMailroom();
  const request = buildRequest();

  const {staffId} = await createOrganisation.run(dependencies, SUPPORT_IDENTITY, request);

  const {customClaims} = await dependencies.auth.getUser(staffId);
  expect(customClaims).toEqual({orgId: request.organisationId, role: 'admin'});
});

test('sends one invitation when the request is repeated', async () => {
  const {dependencies, inbox} = await createTestMailroom();
  const request = buildRequest();

  await createOrganisation.run(dependencies, SUPPORT_IDENTITY, request);
  await createOrganisation.run(dependencies, SUPPORT_IDENTITY, request);

  expect(inbox.emails.map(email => email.address)).toEqual([request.adminEmail]);
  expect(inbox.emails[0].text).toContain('Alder Court');
});

test('creates nothing when the admin belongs to another organisation', async () => {
  const {dependencies, admin} = await createTestMailroom();
  const request = buildRequest({adminEmail: admin.email});

  const result = createOrganisation.run(dependencies, SUPPORT_IDENTITY, request);

  await expect(result).rejects.toMatchObject({code: 'account_in_use'});
  expect((await dependencies.database.organisations.doc(request.organisationId).get()).exists).toBe(false);
});

test('adds no admin to an existing organisation', async () => {
  const {dependencies, orgId, listDocuments} = await createTestMailroom();

  const result = createOrganisation.run(dependencies, SUPPORT_IDENTITY, buildRequest({organisationId: orgId}));

  await expect(result).rejects.toMatchObject({code: 'invalid_request'});
  expect(await listDocuments('staffUsers')).toHaveLength(2);
});

test('refuses an unknown time zone', async () => {
  const {dependencies} = await createTestMailroom();

  const result = createOrganisation.run(dependencies, SUPPORT_IDENTITY, buildRequest({timeZone: 'Mars/Olympus'}));

  await expect(result).rejects.toMatchObject({code: 'invalid_request'});
});

test("refuses an organisation's admin as the caller", async () => {
  const {call, admin} = await createTestMailroom();

  await expect(call(createOrganisation, buildRequest(), admin)).rejects.toMatchObject({code: 'permission_denied'});
});
