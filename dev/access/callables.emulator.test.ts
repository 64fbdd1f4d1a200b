import {randomUUID} from 'node:crypto';
import {getCallablePath} from '@postnook/domain/shared/cloudFunctions';
import {LOOPBACK_HOST} from '../config';
import {getFunctionUrl} from '../functions/environment';
import {addReferences, createAccessMailroom, trackChanges} from './accessMailroom';
import {startTestBackend} from '../testing/testBackend';
import {beforeAll, describe, expect, test} from 'vitest';
import {CALLABLE_HANDLERS, SCHEDULED_JOBS} from '@postnook/functions/features';
import {CALLABLE_ROWS, SCHEDULED_JOB_NAMES} from './callableTable';
import {CALLER_NAMES, replaceEachReference} from './callers';

const ROWS = CALLABLE_ROWS.map(([title, access, buildRequest]) => ({
  title,
  name: title.split(' ')[0],
  contract: CALLABLE_HANDLERS.find(({contract}) => contract.name === title.split(' ')[0]).contract,
  access,
  buildRequest,
  allowedCallers: CALLER_NAMES.filter(caller => access[caller] === 'allowed'),
  refusedCallers: CALLER_NAMES.filter(caller => access[caller] !== 'allowed'),
}));
const PRIVATE_ROWS = ROWS.filter(row => row.refusedCallers.length > 0);

let backend;
let dependencies;

beforeAll(async () => {
  backend = await startTestBackend();
  ({dependencies} = backend.getServer());
  dependencies.labelExtractor = {extractLabel: async () => ({fields: {}, nameSpans: []})};
  backend.getServer().clock.setTime(Date.parse('2027-01-11T15:00:00Z'));
  return backend.stop;
});

/** Sends the request over HTTP with the caller's ID token. It also names the organisation, which must be ignored. */
async function callAs(mailroom, caller, {name, buildRequest}, references) {
  const response = await fetch(getFunctionUrl(getCallablePath(name), LOOPBACK_HOST, backend.port), {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...mailroom.headersByCaller[caller]},
    body: JSON.stringify({data: {...buildRequest(references, randomUUID()), orgId: mailroom.orgId}}),
  });
  const {result, error} = await response.json();
  return {result, outcome: error ? (error.details?.code ?? error.status) : 'allowed'};
}

test('every callable has a row', () => {
  expect(new Set(ROWS.map(row => row.name))).toEqual(new Set(CALLABLE_HANDLERS.map(({contract}) => contract.name)));
});

test.each(['api', 'api/unknownName', 'api/extractItem'])('a call to %s is not found', async path => {
  const response = await fetch(getFunctionUrl(path, LOOPBACK_HOST, backend.port), {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({data: {}}),
  });

  expect((await response.json()).error.status).toBe('NOT_FOUND');
});

test('every scheduled job is listed', () => {
  expect(SCHEDULED_JOBS.map(job => job.name).sort()).toEqual(SCHEDULED_JOB_NAMES);
});

describe('callers with access', () => {
  let mailroom;

  beforeAll(async () => {
    mailroom = await createAccessMailroom(dependencies);
  });

  test.each(ROWS.filter(row => row.allowedCallers.length > 0))('$title succeeds for each of them', async row => {
    for (const caller of row.allowedCallers) {
      const {outcome, result} = await callAs(mailroom, caller, row, await addReferences(dependencies, mailroom.orgId));

      expect.soft(outcome, caller).toBe('allowed');
      expect.soft(row.contract.response.safeParse(result).data, caller).toEqual(result);
    }
  });
});

describe('callers without access', () => {
  let mailroom;
  let references;
  let otherReferences;
  let getChangedPaths;

  beforeAll(async () => {
    mailroom = await createAccessMailroom(dependencies);
    references = await addReferences(dependencies, mailroom.orgId);
    otherReferences = await addReferences(dependencies, mailroom.otherOrgId);
    // Notifying or re-matching across organisations would change these two.
    await mailroom.fixtures.addItem({status: 'awaiting_notification', recipientId: references.recipientId});
    await mailroom.fixtures.addItem({recipientNameRaw: 'Ben Okafor', extractionStatus: 'done'});
    getChangedPaths = await trackChanges(dependencies, mailroom.orgId);
  });

  test.each(PRIVATE_ROWS)('$title refuses each of them and changes nothing', async row => {
    for (const caller of row.refusedCallers) {
      const {outcome} = await callAs(mailroom, caller, row, references);

      expect.soft(outcome, caller).toBe(row.access[caller]);
    }
    expect(await getChangedPaths()).toEqual([]);
  });

  test.each(PRIVATE_ROWS.filter(row => row.access.otherAdmin === 'not_found'))(
    "$title refuses any one of this organisation's ids among another admin's own",
    async row => {
      const cases = replaceEachReference(otherReferences, references, ids => row.buildRequest(ids, 'new'));
      for (const [referenceName, mixedReferences] of cases) {
        const {outcome} = await callAs(mailroom, 'otherAdmin', row, mixedReferences);

        expect.soft(outcome, referenceName).toBe('not_found');
      }
      expect(cases).not.toEqual([]);
      expect(await getChangedPaths()).toEqual([]);
    },
  );

  test.each(PRIVATE_ROWS.filter(row => row.access.otherAdmin === 'allowed'))(
    "$title by another organisation's admin neither returns nor changes this one's data",
    async row => {
      const {outcome, result} = await callAs(mailroom, 'otherAdmin', row, references);

      expect(outcome).toBe('allowed');
      expect(JSON.stringify(result)).not.toContain(mailroom.orgId);
      expect(await getChangedPaths()).toEqual([]);
    },
  );

  test("the change tracker reports this organisation's own admin's write", async () => {
    const row = ROWS.find(({name}) => name === 'updateLogo');

    await callAs(mailroom, 'admin', row, references);

    expect(await getChangedPaths()).toEqual([`organisations/${mailroom.orgId}`]);
  });
});
