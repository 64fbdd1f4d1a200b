import {randomUUID} from 'node:crypto';
import {getLinkUrls, openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import {expect, test} from 'vitest';
import {notifyAll} from '../../notifications/notifyAll';
import {recordPickup} from '../../pickups/recordPickup';
import {verifyPickupCode} from '../../pickups/verifyPickupCode';
import {updateRecipient} from '../../recipients/updateRecipient';

const BUTTON_LABEL = 'I’m on my way';

function getShownCode(page) {
  return page.document.querySelector('.pickup-code strong').textContent.replace(' ', '');
}

/** Ana has had her arrival e-mail for three days, so its own code has expired. */
async function setUpArrival() {
  const mailroom = await createPagesMailroom({status: 'awaiting_notification'});
  const {call, inbox, clock, recipient, item} = mailroom;
  await call(notifyAll, {scope: 'ready'});
  clock.advance(3 * DAY_MS);
  const [url] = getLinkUrls(inbox.emails[0].html, BUTTON_LABEL);
  const partyIds = {recipientId: recipient.id, collectorId: recipient.id};
  return {
    ...mailroom,
    url,
    pressButton: async () => (await openPage(url)).submitForm(BUTTON_LABEL),
    addLaterItem: () => mailroom.addItem({status: 'awaiting_pickup', recipientId: recipient.id}),
    verifyCode: async code => (await call(verifyPickupCode, {...partyIds, code})).result,
    pickUp: (proof: object = {method: 'attestation'}) =>
      call(recordPickup, {...partyIds, proofId: randomUUID(), itemIds: [item.id], proof}),
  };
}

test('opening the link issues no code and tells nobody', async () => {
  const {url, listDocuments} = await setUpArrival();

  await openPage(url);

  expect(await listDocuments('pickupCodes')).toHaveLength(1);
  expect(await listDocuments('expectedPickups')).toEqual([]);
});

test('shows a code that works once', async () => {
  const {pressButton, pickUp, verifyCode} = await setUpArrival();
  const code = getShownCode(await pressButton());

  await pickUp({method: 'code', code});

  expect(await verifyCode(code)).toBe('spent');
});

test.each([
  [DAY_MS - 1, 'accepted'],
  [DAY_MS, 'expired'],
])('after %i ms the code is %s', async (elapsedMs, expectedResult) => {
  const {pressButton, verifyCode, clock} = await setUpArrival();
  const code = getShownCode(await pressButton());

  clock.advance(elapsedMs);

  expect(await verifyCode(code)).toBe(expectedResult);
});

test("the code ends with the e-mail's item, although a later one waits", async () => {
  const {pressButton, addLaterItem, pickUp, verifyCode} = await setUpArrival();
  await addLaterItem();
  const code = getShownCode(await pressButton());

  await pickUp();

  expect(await verifyCode(code)).toBe('expired');
});

test("a form submitted after the e-mail's item has left shows no code and mails none", async () => {
  const {url, addLaterItem, pickUp, inbox} = await setUpArrival();
  const formPage = await openPage(url);
  await addLaterItem();
  await pickUp();

  const page = await formPage.submitForm(BUTTON_LABEL);

  expect(page.heading).toBe('Everything in that e-mail has left');
  expect(inbox.emails.at(-1).subject).toBe('You collected 1 package');
});

test('expects the recipient for an hour', async () => {
  const {pressButton, listDocuments, recipient, clock} = await setUpArrival();

  await pressButton();

  expect(await listDocuments('expectedPickups')).toMatchObject([
    {id: recipient.id, createdAt: clock.getTime(), expiresAt: clock.getTime() + HOUR_MS},
  ]);
});

test('a reload shows the same code and does not extend the hour', async () => {
  const {url, listDocuments, clock} = await setUpArrival();
  const formPage = await openPage(url);
  const code = getShownCode(await formPage.submitForm(BUTTON_LABEL));
  clock.advance(20 * MINUTE_MS);

  const page = await formPage.submitForm(BUTTON_LABEL);

  expect(getShownCode(page)).toBe(code);
  expect(await listDocuments('expectedPickups')).toMatchObject([{expiresAt: clock.getTime() + 40 * MINUTE_MS}]);
});

test('a pickup ends the entry', async () => {
  const {pressButton, pickUp, listDocuments} = await setUpArrival();
  await pressButton();

  await pickUp();

  expect(await listDocuments('expectedPickups')).toEqual([]);
});

test('a change of address ends the entry', async () => {
  const {pressButton, call, recipient, admin, listDocuments} = await setUpArrival();
  await pressButton();

  await call(updateRecipient, {recipientId: recipient.id, fields: {email: 'corrected@example.com'}}, admin);

  expect(await listDocuments('expectedPickups')).toEqual([]);
});

test('refuses a fourth press within an hour', async () => {
  const {pressButton} = await setUpArrival();
  for (let index = 0; index < 3; index++) await pressButton();

  expect((await pressButton()).status).toBe(429);
});

test('counts letters apart from packages', async () => {
  const {pressButton, addItem, recipient} = await setUpArrival();
  await addItem({status: 'awaiting_pickup', recipientId: recipient.id, isLetter: true});

  expect((await pressButton()).text).toContain('collect your 1 package and 1 letter');
});

test('asks the recipient not to come while their only item is missing', async () => {
  const {url, setDocument, item} = await setUpArrival();
  await setDocument(`items/${item.id}`, {isMissing: true});

  expect((await openPage(url)).heading).toBe('Please ask us before you come');
});
