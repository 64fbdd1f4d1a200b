import {runRetryJob} from '@postnook/dev/testing/emails';
import {getLinkUrls, openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {DAY_MS, HOUR_MS} from '@postnook/domain/shared/time';
import {expect, test} from 'vitest';

const BUTTON_LABEL = 'E-mail me a new code';
const CODE_PATTERN = /\b\d{3} \d{3}\b/;

async function requestCodes(url, count = 1) {
  let page;
  for (let index = 0; index < count; index++) page = await (await openPage(url)).submitForm(BUTTON_LABEL);
  return page;
}

test('mails the code to the recipient and keeps it off the page', async () => {
  const {createRecipientUrl, inbox, recipient} = await createPagesMailroom();

  const page = await requestCodes(await createRecipientUrl('new_code'));

  expect(inbox.emails).toMatchObject([{address: recipient.email, text: expect.stringMatching(CODE_PATTERN)}]);
  expect(page.text).not.toMatch(CODE_PATTERN);
});

test('a double press sends one e-mail', async () => {
  const {createRecipientUrl, inbox} = await createPagesMailroom();
  const formPage = await openPage(await createRecipientUrl('new_code'));

  await Promise.all([formPage.submitForm(BUTTON_LABEL), formPage.submitForm(BUTTON_LABEL)]);

  expect(inbox.emails).toHaveLength(1);
});

test('refuses a fourth code within an hour', async () => {
  const {createRecipientUrl, inbox} = await createPagesMailroom();

  const page = await requestCodes(await createRecipientUrl('new_code'), 4);

  expect([page.status, inbox.emails.length]).toEqual([429, 3]);
  expect(page.text).toContain('You can ask again in 60 minutes');
});

test('sends a code again after the hour', async () => {
  const {createRecipientUrl, clock} = await createPagesMailroom();
  const url = await createRecipientUrl('new_code');
  await requestCodes(url, 3);
  clock.advance(HOUR_MS);

  expect((await requestCodes(url)).heading).toBe('Your new code is on its way');
});

test('says so when the mail server refuses the e-mail', async () => {
  const {createRecipientUrl, inbox} = await createPagesMailroom();
  inbox.setReplyPolicy(() => 451);

  expect((await requestCodes(await createRecipientUrl('new_code'))).heading).toBe('We couldn’t send your code');
});

test('offers no code when nothing is waiting', async () => {
  const {createRecipientUrl} = await createPagesMailroom({status: 'picked_up'});

  expect((await openPage(await createRecipientUrl('new_code'))).heading).toBe('Nothing is waiting for you');
});

test('reloading a failure reports the failure each time', async () => {
  const {createRecipientUrl, inbox} = await createPagesMailroom();
  inbox.setReplyPolicy(() => 451);
  const formPage = await openPage(await createRecipientUrl('new_code'));
  for (let index = 0; index < 3; index++) await formPage.submitForm(BUTTON_LABEL);

  expect((await formPage.submitForm(BUTTON_LABEL)).heading).toBe('We couldn’t send your code');
});

test('three requests during an outage end in one e-mail', async () => {
  const mailroom = await createPagesMailroom();
  mailroom.inbox.setReplyPolicy(() => 451);
  await requestCodes(await mailroom.createRecipientUrl('new_code'), 3);
  mailroom.inbox.setReplyPolicy(() => 250);

  await runRetryJob(mailroom);

  expect(mailroom.inbox.emails).toHaveLength(1);
});

test.each([
  ['request', mailroom => mailroom.createRequestUrl('hold')],
  ['items', mailroom => mailroom.createRecipientUrl('items')],
])('an expired %s link mails fresh ones', async (_page, createUrl) => {
  const mailroom = await createPagesMailroom({status: 'held'});
  const url = await createUrl(mailroom);
  mailroom.clock.advance(30 * DAY_MS);

  await (await openPage(url)).submitForm('E-mail me a fresh link');

  const [holdUrl] = getLinkUrls(mailroom.inbox.emails[0].html, 'Hold');
  expect((await openPage(holdUrl)).heading).toBe('Change how long we hold it?');
});

test('offers no code while the only item is missing', async () => {
  const {createRecipientUrl} = await createPagesMailroom({isMissing: true});

  expect((await openPage(await createRecipientUrl('new_code'))).heading).toBe('Please ask us before you come');
});
