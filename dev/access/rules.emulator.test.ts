import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {COLLECTION_NAMES} from '@postnook/domain/shared/collections';
import {buildStaffUser} from '@postnook/domain/staff/staffUser';
import {deleteField, increment, setLogLevel, updateDoc} from 'firebase/firestore';
import {beforeAll, describe, expect, test} from 'vitest';
import {CALLER_NAMES} from './callers';

const ORG_ID = 'harlow';
const MEMBERS = ['staff', 'admin', 'demoted'];

const NO_ACCESS = {get: [], list: [], create: [], update: [], delete: []};
const MEMBERS_READ = {...NO_ACCESS, get: MEMBERS, list: MEMBERS};

/** The callers who may do each operation on a document of the organisation that is not their own. */
const EXPECTED_ACCESS = {
  organisations: MEMBERS_READ,
  recipients: MEMBERS_READ,
  items: MEMBERS_READ,
  itemEvents: MEMBERS_READ,
  batches: MEMBERS_READ,
  pickupProofs: MEMBERS_READ,
  actionRequests: MEMBERS_READ,
  outbox: MEMBERS_READ,
  expectedPickups: MEMBERS_READ,
  shelfChecks: MEMBERS_READ,
  media: {...NO_ACCESS, get: MEMBERS},
  staffUsers: {...NO_ACCESS, get: ['admin'], list: ['admin']},
  ledgerPages: NO_ACCESS,
  staffAlerts: NO_ACCESS,
  packageNumbers: NO_ACCESS,
  packageNumberCounters: NO_ACCESS,
  pickupCodes: NO_ACCESS,
  pickupLocks: NO_ACCESS,
  signInCodes: NO_ACCESS,
  spentTokens: NO_ACCESS,
  rateLimits: NO_ACCESS,
  supportRequests: NO_ACCESS,
  appliedChanges: NO_ACCESS,
  erasures: NO_ACCESS,
  organisationLocks: NO_ACCESS,
  deployment: NO_ACCESS,
};

/** Each account's token claims, and the fields of its staff document if it has one. Its uid is its name. */
const ACCOUNTS = {
  noOrganisation: {claims: {}},
  staff: {claims: {orgId: ORG_ID, role: 'staff'}, staffFields: {}},
  admin: {claims: {orgId: ORG_ID, role: 'admin'}, staffFields: {role: 'admin'}},
  deactivated: {claims: {orgId: ORG_ID, role: 'admin'}, staffFields: {role: 'admin', active: false}},
  demoted: {claims: {orgId: ORG_ID, role: 'admin'}, staffFields: {}},
  otherAdmin: {claims: {orgId: 'newtown', role: 'admin'}, staffFields: {orgId: 'newtown', role: 'admin'}},
  support: {claims: {support: true}},
  beforePasswordChange: {claims: {orgId: ORG_ID, auth_time: 1999}, staffFields: {sessionsValidFrom: 2_000_000}},
  afterPasswordChange: {claims: {orgId: ORG_ID, auth_time: 2000}, staffFields: {sessionsValidFrom: 2_000_000}},
  claimOnly: {claims: {orgId: ORG_ID, role: 'admin'}},
  documentOnly: {claims: {}, staffFields: {role: 'admin'}},
  claimOfAnotherOrganisation: {claims: {orgId: ORG_ID, role: 'admin'}, staffFields: {orgId: 'newtown', role: 'admin'}},
};

/** Every document is a valid staff document, so that only the caller and the collection decide a write. */
function buildDocument(id, fields = {}) {
  const email = `${id}@example.com`;
  return {...buildStaffUser({id, orgId: ORG_ID, email, displayName: 'Jo', role: 'staff', createdAt: 1}), ...fields};
}

const databases = {};

beforeAll(async () => {
  // The SDK logs each denied write.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {rules: await readFile('firestore.rules', 'utf8')},
  });

  await environment.withSecurityRulesDisabled(context => {
    const database = context.firestore();
    const batch = database.batch();
    for (const name of [...COLLECTION_NAMES, 'unknown', 'items/target/items']) {
      batch.set(database.doc(`${name}/target`), buildDocument('target', {staffId: 'target'}));
    }
    for (const [uid, {staffFields}] of Object.entries(ACCOUNTS)) {
      if (staffFields) batch.set(database.doc(`staffUsers/${uid}`), buildDocument(uid, staffFields));
      batch.set(database.doc(`staffAlerts/${uid}`), buildDocument(uid, {staffId: uid}));
    }
    return batch.commit();
  });

  databases.signedOut = environment.unauthenticatedContext().firestore();
  for (const [uid, {claims}] of Object.entries(ACCOUNTS)) {
    databases[uid] = environment.authenticatedContext(uid, claims).firestore();
  }
  return () => environment.cleanup();
});

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

async function getAllowedCallers(sendRequest) {
  const results = await Promise.all(CALLER_NAMES.map(caller => isAllowed(sendRequest(databases[caller], caller))));
  return CALLER_NAMES.filter((_caller, index) => results[index]);
}

const FROM_SERVER = {source: 'server'};

/** Tries each operation as each caller on the document `getId(caller)`. `getFilter(caller)` narrows the list. */
async function getAccess(collectionName, getId = _caller => 'target', getFilter = _caller => ['orgId', '==', ORG_ID]) {
  const getReference = (database, caller) => database.doc(`${collectionName}/${getId(caller)}`);
  return {
    get: await getAllowedCallers((database, caller) => getReference(database, caller).get(FROM_SERVER)),
    list: await getAllowedCallers((database, caller) =>
      database
        .collection(collectionName)
        .where('orgId', '==', ORG_ID)
        .where(...getFilter(caller))
        .get(FROM_SERVER),
    ),
    create: await getAllowedCallers((database, caller) =>
      database.doc(`${collectionName}/new-${caller}`).set(buildDocument(caller, {staffId: caller})),
    ),
    update: await getAllowedCallers((database, caller) => getReference(database, caller).update({displayName: 'Sam'})),
    delete: await getAllowedCallers((database, caller) => getReference(database, caller).delete()),
  };
}

test('every collection has a row', () => {
  expect(Object.keys(EXPECTED_ACCESS).sort()).toEqual([...COLLECTION_NAMES].sort());
});

test.each(Object.entries(EXPECTED_ACCESS))('%s allows exactly the callers in its row', async (name, expected) => {
  expect(await getAccess(name)).toEqual(expected);
});

test.each(COLLECTION_NAMES)('%s cannot be listed without naming the organisation', async name => {
  expect(await isAllowed(databases.admin.collection(name).get(FROM_SERVER))).toBe(false);
});

test.each(['unknown', 'items/target/items'])('the undeclared collection %s allows nothing', async name => {
  expect(await getAccess(name)).toEqual(NO_ACCESS);
});

test('members read the alerts that are addressed to them, and write none', async () => {
  const access = await getAccess(
    'staffAlerts',
    caller => caller,
    caller => ['staffId', '==', caller],
  );

  expect(access).toEqual(MEMBERS_READ);
});

test('everyone reads the data version, and nobody writes it', async () => {
  expect(await getAccess('deployment', () => 'dataVersion')).toEqual({...NO_ACCESS, get: CALLER_NAMES});
});

test('only an active member of an organisation can find that a document is missing', async () => {
  const callers = await getAllowedCallers(database => database.doc('items/missing').get(FROM_SERVER));

  expect(callers).toEqual([...MEMBERS, 'otherAdmin']);
});

test('only an admin can find that a staff document is missing', async () => {
  const callers = await getAllowedCallers(database => database.doc('staffUsers/missing').get(FROM_SERVER));

  expect(callers).toEqual(['admin', 'otherAdmin']);
});

test.each(['claimOnly', 'documentOnly', 'claimOfAnotherOrganisation'])('the account %s reads no item', async uid => {
  expect(await isAllowed(databases[uid].doc('items/target').get(FROM_SERVER))).toBe(false);
});

test.each([
  ['beforePasswordChange', false],
  ['afterPasswordChange', true],
])('a sign-in %s has read access: %s', async (uid, expected) => {
  expect(await isAllowed(databases[uid].doc('items/target').get(FROM_SERVER))).toBe(expected);
});

describe("a caller's own staff document", () => {
  const updateOwnDocument = (uid, fields) => isAllowed(updateDoc(databases[uid].doc(`staffUsers/${uid}`), fields));

  test('is read and updated only while they are active, and never deleted', async () => {
    const owners = [...MEMBERS, 'otherAdmin'];

    expect(await getAccess('staffUsers', caller => caller)).toMatchObject({get: owners, update: owners, delete: []});
  });

  test.each(['noOrganisation', 'claimOnly'])('cannot be created by the account %s', async uid => {
    expect(await isAllowed(databases[uid].doc(`staffUsers/${uid}`).set(buildDocument(uid)))).toBe(false);
  });

  test.each([
    ['biometricEnabled', {biometricEnabled: true}],
    ['a displayName of 120 characters', {displayName: 'a'.repeat(120)}],
    ['a displayName of 120 characters outside ASCII', {displayName: 'é'.repeat(120)}],
    ['an alertsReadAt of 0', {alertsReadAt: 0}],
    ['all three preferences', {biometricEnabled: false, displayName: 'Sam', alertsReadAt: 1_800_000_000_000}],
  ])('accepts %s', async (_description, fields) => {
    expect(await updateOwnDocument('staff', fields)).toBe(true);
  });

  test.each([
    ['a biometricEnabled that is a string', {biometricEnabled: 'true'}],
    ['a deleted biometricEnabled', {biometricEnabled: deleteField()}],
    ['an empty displayName', {displayName: ''}],
    ['a blank displayName', {displayName: '   '}],
    ['a displayName of 121 characters', {displayName: 'a'.repeat(121)}],
    ['a displayName with a control character', {displayName: 'Sam\u0000Lee'}],
    ['a displayName that is a list', {displayName: ['Sam']}],
    ['a deleted displayName', {displayName: deleteField()}],
    ['a negative alertsReadAt', {alertsReadAt: -1}],
    ['a fractional alertsReadAt', {alertsReadAt: 1.5}],
    ['an alertsReadAt that is a timestamp', {alertsReadAt: new Date(0)}],
    ['an alertsReadAt above the safe integers', {alertsReadAt: increment(Number.MAX_SAFE_INTEGER)}],
    ['a deleted alertsReadAt', {alertsReadAt: deleteField()}],
    ['a preference together with a role', {displayName: 'Lee', role: 'admin'}],
  ])('refuses %s', async (_description, fields) => {
    expect(await updateOwnDocument('demoted', fields)).toBe(false);
  });

  const PREFERENCE_NAMES = ['biometricEnabled', 'displayName', 'alertsReadAt'];
  const serverFieldNames = Object.keys(buildDocument('any')).filter(name => !PREFERENCE_NAMES.includes(name));

  test.each([...serverFieldNames, 'plan'])('refuses a change of %s, even by an admin', async name => {
    expect(await updateOwnDocument('admin', {[name]: 'changed'})).toBe(false);
  });
});
