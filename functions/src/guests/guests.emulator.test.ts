import {randomUUID} from 'node:crypto';
import {getLinkUrls, openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {describe, expect, test} from 'vitest';
import {updateItem} from '../intake/updateItem';
import {matchItem} from '../matching/matchItem';
import {recordPickup} from '../pickups/recordPickup';
import {updateRecipient} from '../recipients/updateRecipient';
import {designateGuest} from './designateGuest';
import {removeExpiredGuests} from './removeExpiredGuests';

/** The last moment of 18 January 2027 in New York. */
const GUEST_UNTIL = Date.parse('2027-01-19T04:59:59.999Z');

async function createGuestMailroom() {
  const mailroom = await createPagesMailroom();
  const {recipient, item, call, admin} = mailroom;
  const [recipientId, guestId] = [recipient.id, randomUUID()];
  const designate = (fields = {}) =>
    call(designateGuest, {recipientId, guestId, name: 'Rosa Vega', endDate: '2027-01-18', ...fields}, admin);
  await designate();
  const pickup = {proofId: randomUUID(), recipientId, collectorId: guestId, itemIds: [item.id]};
  const collect = () => call(recordPickup, {...pickup, proof: {method: 'attestation'}});
  return {...mailroom, guestId, designate, collect};
}

describe('a guest whom an admin named', () => {
  test('collects until the end of their last day', async () => {
    const {collect, clock} = await createGuestMailroom();
    clock.setTime(GUEST_UNTIL);

    expect((await collect()).collectedByName).toBe('Rosa Vega');
  });

  test('cannot collect after it, even before the job has run', async () => {
    const {collect, clock} = await createGuestMailroom();
    clock.setTime(GUEST_UNTIL + 1);

    await expect(collect()).rejects.toMatchObject({code: 'collector_not_allowed'});
  });

  test.each([
    [GUEST_UNTIL, true],
    [GUEST_UNTIL + 1, false],
  ])('after the job at %i, is the pickup person: %s', async (time, isExpected) => {
    const {recipient, guestId, getRecipient, clock, dependencies, organisation} = await createGuestMailroom();
    clock.setTime(time);

    await removeExpiredGuests(dependencies, organisation);

    expect((await getRecipient(recipient.id)).designatedPickupId === guestId).toBe(isExpected);
  });

  test('is neither matched nor suggested', async () => {
    const {addItem, dependencies} = await createGuestMailroom();

    const match = await matchItem(dependencies, await addItem({recipientNameRaw: 'Rosa Vega'}));

    expect(match).toMatchObject({recipientId: null, suggestions: []});
  });

  test('cannot be given a package', async () => {
    const {call, item, guestId} = await createGuestMailroom();

    await expect(call(updateItem, {itemId: item.id, recipientId: guestId})).rejects.toMatchObject({code: 'not_found'});
  });

  test('is updated by a repeat with other values', async () => {
    const {designate, guestId, getRecipient} = await createGuestMailroom();

    await designate({name: 'Rosa M. Vega', endDate: null});

    expect(await getRecipient(guestId)).toMatchObject({name: 'Rosa M. Vega', guestUntil: null});
  });

  test('cannot replace a record of the roster', async () => {
    const {designate, recipient} = await createGuestMailroom();

    await expect(designate({guestId: recipient.id})).rejects.toMatchObject({code: 'not_found'});
  });
});

describe('the guest page', () => {
  async function openGuestPage() {
    const mailroom = await createPagesMailroom();
    const {inbox, listDocuments, createRecipientUrl} = mailroom;
    const {html} = await openPage(await createRecipientUrl('pickup_person'));
    return {
      ...mailroom,
      page: await openPage(getLinkUrls(html, 'Name a guest')[0]),
      openConfirmation: () => openPage(getLinkUrls(inbox.emails.at(-1).html, 'Review and confirm')[0]),
      listGuests: async () => (await listDocuments('recipients')).filter(record => record.isGuest),
    };
  }

  async function confirmGuest() {
    const mailroom = await openGuestPage();
    await mailroom.page.submitForm('Continue', {name: 'Rosa Vega', endDate: '2027-01-18'});
    const confirmation = await mailroom.openConfirmation();
    await confirmation.submitForm('Confirm guest');
    return {...mailroom, confirmation};
  }

  test('stores nothing before the mailed confirmation is submitted', async () => {
    const {page, openConfirmation, listGuests} = await openGuestPage();

    await page.submitForm('Continue', {name: 'Rosa Vega'});
    await openConfirmation();

    expect(await listGuests()).toEqual([]);
  });

  test('creates one guest, also after a double press', async () => {
    const {confirmation, listGuests} = await confirmGuest();

    const result = await confirmation.submitForm('Confirm guest');

    expect(result.heading).toBe('Rosa Vega can collect for you');
    expect(await listGuests()).toMatchObject([{name: 'Rosa Vega', email: null, guestUntil: GUEST_UNTIL}]);
  });

  test('tells the recipient until when the guest can collect', async () => {
    const {inbox} = await confirmGuest();

    expect(inbox.emails.at(-1).html).toContain('Rosa Vega can now collect your packages until Mon 18 Jan 2027');
  });

  test('a corrected address removes the guest whom the old one named', async () => {
    const {recipient, call, admin, getRecipient} = await confirmGuest();

    await call(updateRecipient, {recipientId: recipient.id, fields: {email: 'ana@example.com'}}, admin);

    expect((await getRecipient(recipient.id)).designatedPickupId).toBeNull();
  });

  test('shows each error, and keeps what was typed', async () => {
    const {page} = await openGuestPage();

    const {text, document} = await page.submitForm('Continue', {name: ' ', endDate: '2027-01-10'});

    expect(text).toMatch(/Enter their name.*Choose today or a later date/);
    expect(document.querySelector('#endDate').value).toBe('2027-01-10');
  });

  test('shows markup in a name as text', async () => {
    const {page, openConfirmation} = await openGuestPage();

    await page.submitForm('Continue', {name: '<b>Rosa</b>'});

    expect((await openConfirmation()).text).toContain('<b>Rosa</b> will be able');
  });
});
