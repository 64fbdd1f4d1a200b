import {addReferences, createAccessMailroom, trackChanges} from './accessMailroom';
import {startPagesServer} from '../testing/pageClient';
import {startTestServer} from '../testing/testServer';
import {requestTypeSchema} from '@postnook/domain/requests/actionRequest';
import {DAY_MS, getCalendarDate} from '@postnook/domain/shared/time';
import {beforeAll, describe, expect, test} from 'vitest';
import {HTTP_HANDLERS} from '@postnook/functions/features';
import {createPageUrl, pageTargetSchema} from '@postnook/functions/shared/pageLinks';
import {CALLER_NAMES, replaceEachReference} from './callers';

const NEXT_WEEK = Date.now() + 7 * DAY_MS;

function buildRequestRow(type, form = {}) {
  const buildLink = ({recipientId, itemId}) => ({page: 'request', type, recipientId, itemId, recipientVersion: 0});
  return {title: `request (${type})`, buildLink, form};
}

/** `form` is a submission that changes something. On every page the signed link alone grants access. */
const ROWS = [
  buildRequestRow('hold'),
  buildRequestRow('forward', {forwardAddress: '1 Elm Street'}),
  buildRequestRow('snap_send'),
  buildRequestRow('discard'),
  {title: 'items', buildLink: ({recipientId}) => ({page: 'items', recipientId})},
  {title: 'new_code', buildLink: ({recipientId}) => ({page: 'new_code', recipientId}), form: {}},
  {title: 'on_my_way', buildLink: ({recipientId, codeId}) => ({page: 'on_my_way', recipientId, codeId}), form: {}},
  {
    title: 'pickup_person',
    buildLink: ({recipientId}) => ({page: 'pickup_person', recipientId}),
    form: {intent: 'remove'},
  },
  {
    title: 'confirm_pickup_person',
    buildLink: ids => ({page: 'confirm_pickup_person', recipientId: ids.collectorId, pickupPersonId: ids.recipientId}),
    form: {},
  },
  {title: 'guest', buildLink: ({recipientId}) => ({page: 'guest', recipientId}), form: {name: 'Rosa Vega'}},
  {
    title: 'confirm_guest',
    buildLink: ({recipientId}) => ({page: 'confirm_guest', recipientId, name: 'Rosa Vega', guestUntil: null}),
    form: {},
  },
  {
    title: 'away',
    buildLink: ({recipientId}) => ({page: 'away', recipientId}),
    form: {endDate: getCalendarDate(NEXT_WEEK, 'UTC')},
  },
  {
    title: 'confirm_away',
    buildLink: ({recipientId}) => ({page: 'confirm_away', recipientId, awayUntil: NEXT_WEEK}),
    form: {},
  },
];

let dependencies;
let mailroom;
let references;
let otherReferences;
let getChangedPaths;

beforeAll(async () => {
  const server = await startTestServer();
  ({dependencies} = server);
  const pagesServer = await startPagesServer(server);
  mailroom = await createAccessMailroom(dependencies);
  references = await addReferences(dependencies, mailroom.orgId);
  otherReferences = await addReferences(dependencies, mailroom.otherOrgId);
  getChangedPaths = await trackChanges(dependencies, mailroom.orgId);
  return () => Promise.all([pagesServer.stop(), server.stop()]);
});

async function createUrl(row, orgId, ids) {
  const {recipientId, ...target} = row.buildLink(ids);
  const recipient = (await dependencies.database.recipients.doc(recipientId).get()).data();
  return createPageUrl(dependencies, {...recipient, orgId}, target);
}

/** Opens `url` with the caller's ID token, or submits `form` to it. */
async function requestPage(url, caller, form = undefined) {
  const submission = form && {method: 'POST', body: new URLSearchParams(form)};
  const response = await fetch(url, {headers: mailroom.headersByCaller[caller], ...submission});
  return {status: response.status, html: await response.text()};
}

async function getGetAndPostStatuses(url, caller, {form = {}}) {
  const pages = await Promise.all([requestPage(url, caller), requestPage(url, caller, form)]);
  return pages.map(page => page.status);
}

test('the pages are the only HTTP function', () => {
  expect(HTTP_HANDLERS.map(handler => handler.name)).toEqual(['pages']);
});

test('every page and request type has a row', () => {
  const links = ROWS.map(row => row.buildLink(references));

  expect(new Set(links.map(link => link.page))).toEqual(
    new Set(pageTargetSchema.options.map(({shape}) => shape.page.value)),
  );
  expect(links.flatMap(link => link.type ?? [])).toEqual(requestTypeSchema.options);
});

describe.each(ROWS)('$title', row => {
  test('opens for every caller who has its link, and changes nothing', async () => {
    const url = await createUrl(row, mailroom.orgId, references);

    for (const caller of CALLER_NAMES) expect.soft((await requestPage(url, caller)).status, caller).toBe(200);
    expect(await getChangedPaths()).toEqual([]);
  });

  test('refuses every caller who has its ids and no link', async () => {
    const query = new URLSearchParams({...row.buildLink(references), orgId: mailroom.orgId});
    const url = `${dependencies.config.pagesUrl}?${query}`;

    for (const caller of CALLER_NAMES) {
      expect.soft(await getGetAndPostStatuses(url, caller, row), caller).toEqual([400, 400]);
    }
    expect(await getChangedPaths()).toEqual([]);
  });

  test("refuses every caller whose link has the signature of another organisation's", async () => {
    const otherSignature = (await createUrl(row, mailroom.otherOrgId, otherReferences)).split('.').at(-1);
    const url = (await createUrl(row, mailroom.orgId, references)).replace(/[^.]+$/, otherSignature);

    for (const caller of CALLER_NAMES) {
      expect.soft(await getGetAndPostStatuses(url, caller, row), caller).toEqual([400, 400]);
    }
    expect(await getChangedPaths()).toEqual([]);
  });

  // The server never signs such a link, so it answers with its error page.
  test("fails for another organisation's signed link that holds any one of this one's ids", async () => {
    for (const [referenceName, ids] of replaceEachReference(otherReferences, references, row.buildLink)) {
      const url = await createUrl(row, mailroom.otherOrgId, ids);

      expect.soft(await getGetAndPostStatuses(url, 'otherAdmin', row), referenceName).toEqual([500, 500]);
    }
    expect(await getChangedPaths()).toEqual([]);
  });
});

test("another organisation's list ignores this one's item as its cursor", async () => {
  const row = ROWS.find(({title}) => title === 'items');
  const url = await createUrl(row, mailroom.otherOrgId, otherReferences);

  const {html} = await requestPage(`${url}&after=${references.itemId}`, 'otherAdmin');

  expect(html).toContain('You have 2 packages waiting');
  expect(html).not.toContain(mailroom.orgId);
});

test.each(ROWS.filter(row => row.form))('$title takes a submission through its link when signed out', async row => {
  const url = await createUrl(row, mailroom.orgId, await addReferences(dependencies, mailroom.orgId));
  await getChangedPaths();

  const {status} = await requestPage(url, 'signedOut', row.form);

  expect(status).toBe(200);
  expect(await getChangedPaths()).not.toEqual([]);
});
