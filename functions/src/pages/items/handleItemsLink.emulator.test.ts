import {getLinkUrls, openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {DAY_MS} from '@postnook/domain/shared/time';
import {expect, test} from 'vitest';

function getItemTitles({document}) {
  return [...document.querySelectorAll('li strong')].map(title => title.textContent);
}

test('lists only the waiting and held items of the recipient, newest first', async () => {
  const {createRecipientUrl, addItem, recipient} = await createPagesMailroom();
  await addItem({status: 'held', recipientId: recipient.id, carrier: 'DHL', receivedAt: 1});
  await addItem({status: 'picked_up', recipientId: recipient.id, carrier: 'FedEx'});
  await addItem({status: 'awaiting_pickup', recipientId: 'someone-else', carrier: 'USPS'});

  expect(getItemTitles(await openPage(await createRecipientUrl('items')))).toEqual(['UPS', 'DHL']);
});

test('shows an item with an open request without buttons', async () => {
  const {createRecipientUrl} = await createPagesMailroom();
  const url = await createRecipientUrl('items');
  const [holdUrl] = getLinkUrls((await openPage(url)).html, 'Hold');
  await (await openPage(holdUrl)).submitForm('Ask to hold it');

  const page = await openPage(url);

  expect(page.text).toContain('Hold requested');
  expect(page.document.querySelector('li a')).toBeNull();
});

test('the buttons expire with the link to the page', async () => {
  const {createRecipientUrl, clock} = await createPagesMailroom();
  const url = await createRecipientUrl('items');
  clock.advance(29 * DAY_MS);
  const [holdUrl] = getLinkUrls((await openPage(url)).html, 'Hold');
  clock.advance(DAY_MS);

  expect((await openPage(holdUrl)).heading).toBe('This link has expired');
});

test('continues on a second page after 50 items', async () => {
  const {createRecipientUrl, addItem, recipient} = await createPagesMailroom({receivedAt: 1});
  await Promise.all(Array.from({length: 50}, () => addItem({status: 'awaiting_pickup', recipientId: recipient.id})));
  const firstPage = await openPage(await createRecipientUrl('items'));

  const secondPage = await openPage(getLinkUrls(firstPage.html, 'Show older packages')[0]);

  expect(getItemTitles(firstPage)).toHaveLength(50);
  expect(getItemTitles(secondPage)).toEqual(['UPS']);
});

test('says so when nothing is waiting', async () => {
  const {createRecipientUrl} = await createPagesMailroom({status: 'picked_up'});

  expect((await openPage(await createRecipientUrl('items'))).heading).toBe('Nothing is waiting for you');
});

test('calls a letter a letter, also on its request page', async () => {
  const {createRecipientUrl} = await createPagesMailroom({isLetter: true});

  const page = await openPage(await createRecipientUrl('items'));

  expect(page.heading).toBe('You have 1 letter waiting');
  expect((await openPage(getLinkUrls(page.html, 'Hold')[0])).heading).toBe('Hold this letter?');
});

test("shows an item's damage note and photos", async () => {
  const {createRecipientUrl, setDocument, addPhoto, item} = await createPagesMailroom();
  const damagePhotoKeys = [await addPhoto(), await addPhoto()];
  await setDocument(`items/${item.id}`, {isDamaged: true, damageNote: 'Wet <b>', damagePhotoKeys});

  const page = await openPage(await createRecipientUrl('items'));

  expect(page.text).toContain('Arrived damaged: Wet <b>');
  expect(page.document.querySelectorAll('img[alt^="Damage photo"]')).toHaveLength(2);
});

test('names the household member whom an item is for', async () => {
  const {createRecipientUrl} = await createPagesMailroom({householdName: 'Marco Ruiz'});

  expect((await openPage(await createRecipientUrl('items'))).text).toContain('For Marco Ruiz');
});

test('marks a missing item among others', async () => {
  const {createRecipientUrl, addItem, recipient} = await createPagesMailroom();
  await addItem({status: 'awaiting_pickup', recipientId: recipient.id, isMissing: true});

  expect((await openPage(await createRecipientUrl('items'))).text).toContain('Not found yet');
});

test('asks the recipient not to come while their only item is missing', async () => {
  const {createRecipientUrl} = await createPagesMailroom({isMissing: true});

  expect((await openPage(await createRecipientUrl('items'))).heading).toBe('Please ask us before you come');
});
