import {getLinkUrls, openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {COLLECTION_NAMES} from '@postnook/domain/shared/collections';
import {DAY_MS} from '@postnook/domain/shared/time';
import {expect, test} from 'vitest';
import {notifyAll} from '../notifications/notifyAll';

const MARKUP = '</title></textarea><script>alert(1)</script>"{{x}}';

test('fetching every link in an arrival e-mail changes nothing', async () => {
  const {call, addItem, listDocuments, inbox, push, recipient} = await createPagesMailroom();
  const itemFields = {status: 'awaiting_notification', recipientId: recipient.id};
  const items = await Promise.all(Array.from({length: 11}, () => addItem(itemFields)));
  await call(notifyAll, {scope: 'items', itemIds: items.map(item => item.id)});
  const readState = async () => [
    await Promise.all(COLLECTION_NAMES.map(listDocuments)),
    inbox.emails.length,
    push.messages.length,
  ];
  const stateBefore = await readState();

  const headings = new Set();
  for (const url of getLinkUrls(inbox.emails[0].html)) {
    await fetch(url, {method: 'HEAD'});
    headings.add((await openPage(url)).heading);
  }

  expect(await readState()).toEqual(stateBefore);
  expect([...headings].sort()).toEqual([
    'Coming to collect?',
    'Discard this package?',
    'Forward this package?',
    'Get a new pickup code',
    'Going away?',
    'Hold this package?',
    'Name a pickup person',
    'Snap and send this package?',
    'You have 12 packages waiting',
  ]);
});

test.each([
  ['a truncated token', url => url.slice(0, -10)],
  ['a changed token', url => url.replace('.eyJ', '.eyK')],
  ['no token', url => url.split('?')[0]],
  ['two tokens', url => `${url}&token=other`],
])('a link with %s shows that it is not valid, without naming the organisation', async (_description, changeUrl) => {
  const {createRequestUrl} = await createPagesMailroom();

  const page = await openPage(changeUrl(await createRequestUrl('hold')), {method: 'POST'});

  expect([page.status, page.heading]).toEqual([400, 'This link isn’t valid']);
  expect(page.html).not.toContain('Harlow');
});

test.each(['items', 'new_code', 'pickup_person'])('the link to the %s page expires after 30 days', async pageName => {
  const {createRecipientUrl, clock} = await createPagesMailroom();
  const url = await createRecipientUrl(pageName);
  clock.advance(30 * DAY_MS);

  expect((await openPage(url)).heading).toBe('This link has expired');
});

test('the pickup_person page refuses someone who has moved out', async () => {
  const {createRecipientUrl, setDocument, recipient} = await createPagesMailroom();
  await setDocument(`recipients/${recipient.id}`, {archived: true});

  expect((await openPage(await createRecipientUrl('pickup_person'))).heading).toBe('You’re no longer listed here');
});

test('a page forbids caching, referrers, scripts and other hosts', async () => {
  const {createRequestUrl} = await createPagesMailroom();

  const {headers} = await openPage(await createRequestUrl('hold'));

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringMatching(
      /^default-src 'none'; style-src 'sha256-[^']+'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'$/,
    ),
  });
});

test('a page carries the name and the colour of the organisation', async () => {
  const {createRequestUrl} = await createPagesMailroom({}, {brandColor: '#14634F'});

  const {document} = await openPage(await createRequestUrl('hold'));

  expect(document.querySelector('header').textContent).toBe('Harlow Commons');
  expect(document.querySelector('style').textContent).toContain('--brand: #14634F');
});

test('markup in a name, a label or an address stays text', async () => {
  const {createRequestUrl} = await createPagesMailroom({carrier: MARKUP}, {name: MARKUP});
  const formPage = await openPage(await createRequestUrl('forward'));

  const {document} = await formPage.submitForm('Ask to forward it', {forwardAddress: MARKUP});

  expect(document.querySelector('script')).toBeNull();
  expect(document.body.textContent.split(MARKUP)).toHaveLength(4);
});

test('refuses a method other than GET, HEAD and POST', async () => {
  const {createRequestUrl} = await createPagesMailroom();

  expect((await fetch(await createRequestUrl('discard'), {method: 'DELETE'})).status).toBe(405);
});

test('a server fault shows an error page and logs no token', async () => {
  const {createRequestUrl, dependencies, logs} = await createPagesMailroom({photoKey: 'photo'});
  dependencies.mediaStore.getMedia = () => Promise.reject(new Error('The media store is unavailable'));

  const page = await openPage(await createRequestUrl('hold'));

  expect([page.status, page.heading]).toEqual([500, 'Something went wrong']);
  expect(logs).toEqual(['A recipient page failed {"method":"GET","error":"Error: The media store is unavailable"}']);
});

test.each([
  ['request', mailroom => mailroom.createRequestUrl('discard')],
  ['items', mailroom => mailroom.createRecipientUrl('items')],
  ['new_code', mailroom => mailroom.createRecipientUrl('new_code')],
  ['pickup_person', mailroom => mailroom.createRecipientUrl('pickup_person')],
  ['confirm_pickup_person', mailroom => mailroom.createConfirmationUrl(null)],
])("the %s page refuses a link that was sent to the recipient's earlier address", async (_pageName, createUrl) => {
  const mailroom = await createPagesMailroom();
  const url = await createUrl(mailroom);
  await mailroom.setDocument(`recipients/${mailroom.recipient.id}`, {email: 'corrected@example.com'});

  const page = await openPage(url, {method: 'POST'});

  expect([page.status, page.heading]).toEqual([410, 'This link went to an old address']);
});
