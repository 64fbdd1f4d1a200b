import {addDelivery} from '@postnook/dev/testing/emails';
import {getLinkUrls, openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {expect, test} from 'vitest';
import {notifyAll} from '../notifications/notifyAll';
import {resolveRequest} from '../requests/resolveRequest';
import {setServiceOffered} from '../requests/setServiceOffered';
import {createPageUrl} from '../shared/pageLinks';

const LINK_LABELS = ['Hold', 'Forward', 'Snap and send', 'Discard', 'Hold my packages'];
const AWAY_UNTIL = Date.parse('2027-01-20T04:59:59Z');

async function createMailroom(organisationFields = {}) {
  const mailroom = await createPagesMailroom({}, organisationFields);
  const {call, admin, dependencies, recipient} = mailroom;
  return {
    ...mailroom,
    setOffered: (type, isOffered) => call(setServiceOffered, {type, isOffered}, admin),
    createUrl: target => createPageUrl(dependencies, recipient, target),
  };
}

function listLinkLabels(html) {
  return LINK_LABELS.filter(label => getLinkUrls(html, label).length > 0);
}

test.each([
  [
    ['discard', 'hold'],
    ['Hold', 'Discard', 'Hold my packages'],
  ],
  [['snap_send'], ['Snap and send']],
  [[], []],
])('with %j offered, the arrival e-mail links to %j', async (offeredServices, expectedLabels) => {
  const mailroom = await createMailroom({offeredServices});
  await addDelivery(mailroom);

  await mailroom.call(notifyAll, {scope: 'ready'});

  expect(listLinkLabels(mailroom.inbox.emails[0].html)).toEqual(expectedLabels);
});

test('the advice about a perishable package names only offered services', async () => {
  const mailroom = await createMailroom({offeredServices: ['discard']});
  await addDelivery(mailroom, {perishable: true}, {awayUntil: AWAY_UNTIL});

  await mailroom.call(notifyAll, {scope: 'ready'});

  expect(mailroom.inbox.emails[0].text).toContain('collect it, or tap Discard.');
});

test('the page of packages follows each change', async () => {
  const {setOffered, createUrl} = await createMailroom({offeredServices: ['hold', 'forward']});
  await setOffered('forward', false);
  await setOffered('discard', true);

  const {html} = await openPage(await createUrl({page: 'items'}));

  expect(listLinkLabels(html)).toEqual(['Hold', 'Discard']);
});

test('a form that was opened before its service was switched off is refused with the reason', async () => {
  const {setOffered, createRequestUrl, listDocuments} = await createMailroom();
  const formPage = await openPage(await createRequestUrl('discard'));
  await setOffered('discard', false);

  const page = await formPage.submitForm('Ask to discard it');

  expect(page).toMatchObject({status: 410, heading: 'We no longer offer Discard'});
  expect(await listDocuments('actionRequests')).toEqual([]);
});

test('a request that is already open can be answered after its service is switched off', async () => {
  const {setOffered, createRequestUrl, listDocuments, call, getItem, item} = await createMailroom();
  await (await openPage(await createRequestUrl('discard'))).submitForm('Ask to discard it');
  await setOffered('discard', false);
  const [{id: requestId}] = await listDocuments('actionRequests');

  await call(resolveRequest, {requestId, resolution: {action: 'complete'}});

  expect((await getItem(item.id)).status).toBe('discarded');
});

test.each([{page: 'away'}, {page: 'confirm_away', awayUntil: AWAY_UNTIL}])(
  'without Hold, $page is refused',
  async target => {
    const {createUrl, getRecipient, recipient, inbox} = await createMailroom({offeredServices: []});
    const body = new URLSearchParams({endDate: '2027-01-19'});

    const {heading} = await openPage(await createUrl(target), {method: 'POST', body});

    expect(heading).toBe('We no longer offer Hold');
    expect((await getRecipient(recipient.id)).awayUntil).toBeNull();
    expect(inbox.emails).toEqual([]);
  },
);

test('without Hold, someone who is away can still say that they are back', async () => {
  const {createUrl, setDocument, recipient} = await createMailroom({offeredServices: []});
  await setDocument(`recipients/${recipient.id}`, {awayUntil: AWAY_UNTIL});

  const page = await (await openPage(await createUrl({page: 'away'}))).submitForm('I’m back');

  expect(page.heading).toBe('Check your inbox to confirm');
});
