import {openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {DAY_MS} from '@postnook/domain/shared/time';
import {expect, test} from 'vitest';
import {resolveRequest} from '../../requests/resolveRequest';

async function submitRequest(url, buttonLabel, values) {
  return (await openPage(url)).submitForm(buttonLabel, values);
}

async function declineOpenRequest({call, getItem, item}) {
  const {openRequestId} = await getItem(item.id);
  await call(resolveRequest, {requestId: openRequestId, resolution: {action: 'decline', reason: 'No room'}});
}

test.each([
  ['hold', 'Ask to hold it', {}, {holdUntil: null}],
  ['hold', 'Ask to hold it', {holdDate: '2027-01-20'}, {holdUntil: Date.parse('2027-01-21T04:59:59.999Z')}],
  ['forward', 'Ask to forward it', {forwardAddress: '1 Elm Road\r\nLeeds'}, {forwardAddress: '1 Elm Road\nLeeds'}],
  ['snap_send', 'Ask for a scan', {}, {}],
  ['discard', 'Ask to discard it', {}, {}],
])('the %s page opens a request through "%s" with %j', async (type, buttonLabel, values, expectedFields) => {
  const {createRequestUrl, listDocuments, item, recipient} = await createPagesMailroom();

  const page = await submitRequest(await createRequestUrl(type), buttonLabel, values);

  expect(page.heading).toBe('Request sent');
  expect(await listDocuments('actionRequests')).toMatchObject([
    {type, status: 'open', itemId: item.id, recipientId: recipient.id, ...expectedFields},
  ]);
});

test('a request appears in the history of the item under the name of the recipient', async () => {
  const {createRequestUrl, listDocuments} = await createPagesMailroom();

  await submitRequest(await createRequestUrl('hold'), 'Ask to hold it');

  expect(await listDocuments('itemEvents')).toMatchObject([
    {kind: 'request_opened', actorName: 'Ana Ruiz', parameters: {requestType: 'hold'}},
  ]);
});

test('a request alerts each staff member', async () => {
  const {createRequestUrl, push, item} = await createPagesMailroom();

  await submitRequest(await createRequestUrl('hold'), 'Ask to hold it');

  const expectedAlert = {
    title: 'request_opened',
    body: {requestType: 'hold', name: 'Ana Ruiz', carrier: 'UPS'},
    itemId: item.id,
  };
  expect(push.messages).toMatchObject([expectedAlert, expectedAlert]);
});

test('a forward without an address shows the form again with its error', async () => {
  const {createRequestUrl, listDocuments} = await createPagesMailroom();

  const page = await submitRequest(await createRequestUrl('forward'), 'Ask to forward it', {forwardAddress: '  '});

  expect(page.document.querySelector('[role=alert]').textContent).toBe('Enter the address to forward to');
  expect(await listDocuments('actionRequests')).toEqual([]);
});

test('a refused form keeps what was typed', async () => {
  const {createRequestUrl} = await createPagesMailroom();

  const page = await submitRequest(await createRequestUrl('hold'), 'Ask to hold it', {holdDate: '2026-01-20'});

  expect(page.document.querySelector('#holdDate').value).toBe('2026-01-20');
});

test('a refused form does not spend the link', async () => {
  const {createRequestUrl} = await createPagesMailroom();
  const refusedPage = await submitRequest(await createRequestUrl('forward'), 'Ask to forward it');

  const page = await refusedPage.submitForm('Ask to forward it', {forwardAddress: '1 Elm Road'});

  expect(page.heading).toBe('Request sent');
});

test('the discard page warns that it cannot be undone', async () => {
  const {createRequestUrl} = await createPagesMailroom();

  expect((await openPage(await createRequestUrl('discard'))).text).toContain('This can’t be undone');
});

test('the hold page of a held item offers to change the hold', async () => {
  const {createRequestUrl} = await createPagesMailroom({status: 'held', holdUntil: Date.parse('2027-01-19T04:59:59Z')});

  const page = await openPage(await createRequestUrl('hold'));

  expect(page.heading).toBe('Change how long we hold it?');
  expect(page.text).toContain('Held until Mon 18 Jan');
});

test('parallel presses of the same and of different buttons open one request', async () => {
  const {createRequestUrl, listDocuments, push} = await createPagesMailroom();
  const holdPage = await openPage(await createRequestUrl('hold'));
  const discardPage = await openPage(await createRequestUrl('discard'));

  const pages = await Promise.all([
    holdPage.submitForm('Ask to hold it'),
    holdPage.submitForm('Ask to hold it'),
    discardPage.submitForm('Ask to discard it'),
  ]);

  expect(pages.map(page => page.heading).sort()).toEqual([
    'Request sent',
    'We already have your request',
    'We already have your request',
  ]);
  expect(await listDocuments('actionRequests')).toHaveLength(1);
  expect(push.messages).toHaveLength(2);
});

test('another button shows the open request', async () => {
  const {createRequestUrl} = await createPagesMailroom();
  await submitRequest(await createRequestUrl('hold'), 'Ask to hold it', {holdDate: '2027-01-20'});

  const page = await openPage(await createRequestUrl('discard'));

  expect(page.heading).toBe('We already have your request');
  expect(page.text).toContain('Wed 20 Jan');
});

test('a link is spent after its request is resolved', async () => {
  const mailroom = await createPagesMailroom();
  const formPage = await openPage(await mailroom.createRequestUrl('hold'));
  await formPage.submitForm('Ask to hold it');
  await declineOpenRequest(mailroom);

  const page = await formPage.submitForm('Ask to hold it');

  expect([page.status, page.heading]).toEqual([410, 'This link has been used']);
});

test('another button works after a request is resolved', async () => {
  const mailroom = await createPagesMailroom();
  await submitRequest(await mailroom.createRequestUrl('hold'), 'Ask to hold it');
  await declineOpenRequest(mailroom);

  const page = await submitRequest(await mailroom.createRequestUrl('discard'), 'Ask to discard it');

  expect(page.heading).toBe('Request sent');
});

test.each(['picked_up', 'forwarded', 'discarded', 'returned', 'voided'])(
  'a form sent after the item became %s shows that it is already handled',
  async status => {
    const {createRequestUrl, setDocument, listDocuments, item} = await createPagesMailroom();
    const formPage = await openPage(await createRequestUrl('hold'));
    await setDocument(`items/${item.id}`, {status});

    const page = await formPage.submitForm('Ask to hold it');

    expect(page.heading).toBe('This item is already handled');
    expect(await listDocuments('actionRequests')).toEqual([]);
  },
);

test('a form sent after 30 days shows that the link has expired', async () => {
  const {createRequestUrl, clock} = await createPagesMailroom();
  const formPage = await openPage(await createRequestUrl('hold'));
  clock.advance(30 * DAY_MS);

  const page = await formPage.submitForm('Ask to hold it');

  expect([page.status, page.heading]).toEqual([410, 'This link has expired']);
});

test('an expired link to a closed item shows that it is already handled', async () => {
  const {createRequestUrl, clock} = await createPagesMailroom({status: 'picked_up'});
  const url = await createRequestUrl('hold');
  clock.advance(31 * DAY_MS);

  expect((await openPage(url)).heading).toBe('This item is already handled');
});

test('a link from before a change of recipient does not show the request of the new one', async () => {
  const {createRequestUrl, setDocument, item} = await createPagesMailroom();
  const url = await createRequestUrl('forward');
  await submitRequest(url, 'Ask to forward it', {forwardAddress: '1 Elm Road'});
  await setDocument(`items/${item.id}`, {recipientVersion: 1});

  const page = await openPage(url);

  expect(page.heading).toBe('This link no longer applies');
  expect(page.html).not.toContain('Elm Road');
});

test('a request marks an item as notified when the delivery of its e-mail was not recorded', async () => {
  const {createRequestUrl, getItem, item} = await createPagesMailroom({status: 'awaiting_notification'});

  await submitRequest(await createRequestUrl('hold'), 'Ask to hold it');

  expect((await getItem(item.id)).status).toBe('awaiting_pickup');
});

test('someone who has moved out can ask for an item to be forwarded', async () => {
  const {createRequestUrl, setDocument, recipient} = await createPagesMailroom();
  await setDocument(`recipients/${recipient.id}`, {archived: true});

  const page = await submitRequest(await createRequestUrl('forward'), 'Ask to forward it', {
    forwardAddress: '1 Elm Road',
  });

  expect(page.heading).toBe('Request sent');
});
