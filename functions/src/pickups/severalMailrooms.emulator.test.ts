import {randomUUID} from 'node:crypto';
import {sendEmail} from '@postnook/dev/testing/emails';
import {FRONT_DESK, NORTH_HALL, TWO_MAILROOMS, IN_TRANSIT_TO_NORTH} from '@postnook/dev/testing/mailrooms';
import {getLinkUrls, openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {parsePickupCode} from '@postnook/dev/testing/pickupCodes';
import {describe, expect, test} from 'vitest';
import {recordPickup} from './recordPickup';
import {verifyPickupCode} from './verifyPickupCode';

const ON_MY_WAY = 'I’m on my way';

/** Ana has a UPS package at the front desk, unless `itemFields` says otherwise. */
async function setUpMailroom(organisationFields = TWO_MAILROOMS, itemFields = {}) {
  const mailroom = await createPagesMailroom(itemFields, organisationFields);
  const recipientId = mailroom.recipient.id;
  const parties = {recipientId, collectorId: recipientId};

  async function receiveEmail(content = {kind: 'new_code'}) {
    await sendEmail(mailroom, {recipientId, ...content});
    return mailroom.inbox.emails.at(-1);
  }

  return {
    ...mailroom,
    receiveEmail,
    addWaitingItem: fields => mailroom.addItem({status: 'awaiting_pickup', recipientId, carrier: 'DHL', ...fields}),
    openOnMyWayPage: async () => openPage(getLinkUrls((await receiveEmail()).html, ON_MY_WAY)[0]),
    verifyCode: async (code, mailroomId) =>
      (await mailroom.call(verifyPickupCode, {...parties, code, mailroomId})).result,
    collectItem: ({id}, proof) =>
      mailroom.call(recordPickup, {...parties, proofId: randomUUID(), itemIds: [id], proof}),
  };
}

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}

describe('where and when to collect', () => {
  test.each([
    ['new_code', 'awaiting_pickup'],
    ['reminder', 'awaiting_pickup'],
    ['hold_ended', 'awaiting_pickup'],
    ['hold_changed', 'held'],
  ])('the %s e-mail gives the mailroom’s name, directions and opening hours', async (kind, status) => {
    const {receiveEmail, item} = await setUpMailroom({mailrooms: [FRONT_DESK]}, {status});

    const {text} = await receiveEmail({kind, itemIds: [item.id], requestIds: []});

    expect(collapseWhitespace(text)).toContain(
      `Collect at Front desk ${FRONT_DESK.directions} ${FRONT_DESK.openingHours}`,
    );
  });

  test('an only mailroom with no directions or hours adds nothing', async () => {
    const {receiveEmail, createRecipientUrl} = await setUpMailroom({});

    const [email, page] = [await receiveEmail(), await openPage(await createRecipientUrl('items'))];

    expect(`${email.text} ${page.text}`).not.toMatch(/Collect at|Main mailroom/);
  });

  test('an e-mail lists each package under its mailroom', async () => {
    const {receiveEmail, addWaitingItem} = await setUpMailroom();
    await addWaitingItem({mailroomId: 'north', receivedAt: 1});

    const {text} = await receiveEmail();

    expect(collapseWhitespace(text)).toMatch(/Collect at Front desk UPS .* Collect at North Hall DHL /);
  });

  test('the page of all packages lists each under its mailroom, and those in transit last', async () => {
    const {createRecipientUrl, addWaitingItem} = await setUpMailroom();
    await addWaitingItem({mailroomId: 'north'});
    await addWaitingItem({...IN_TRANSIT_TO_NORTH, carrier: 'FedEx'});

    const {text} = await openPage(await createRecipientUrl('items'));

    expect(text).toMatch(/Collect at Front desk.*UPS.*Collect at North Hall.*DHL.*On its way to North Hall.*FedEx/);
  });

  test('markup in the directions stays text', async () => {
    const {receiveEmail} = await setUpMailroom({mailrooms: [{...FRONT_DESK, directions: '<b>Room 1</b>'}]});

    expect((await receiveEmail()).html).toContain('&lt;b&gt;Room 1&lt;/b&gt;');
  });

  test('the link to everything that waits counts letters as letters', async () => {
    const {receiveEmail, addWaitingItem, item} = await setUpMailroom({}, {isLetter: true});
    await addWaitingItem({isLetter: true});

    expect((await receiveEmail({kind: 'reminder', itemIds: [item.id]})).text).toContain('See all 2 letters');
  });
});

describe('I’m on my way', () => {
  test.each([
    [{mailroomId: 'north'}, ['main', 'north']],
    [IN_TRANSIT_TO_NORTH, ['main']],
  ])('with a second package %j reaches %j', async (fields, expectedIds) => {
    const {openOnMyWayPage, addWaitingItem, listDocuments} = await setUpMailroom();
    await addWaitingItem(fields);

    await (await openOnMyWayPage()).submitForm(ON_MY_WAY);

    const [{mailroomIds}] = await listDocuments('expectedPickups');
    expect(mailroomIds.sort()).toEqual(expectedIds);
  });

  test('asks the recipient to wait while everything is in transit', async () => {
    const {openOnMyWayPage} = await setUpMailroom(TWO_MAILROOMS, IN_TRANSIT_TO_NORTH);

    expect((await openOnMyWayPage()).heading).toBe('Please wait before you come');
  });

  test('continues in the other mailroom after a pickup', async () => {
    const {openOnMyWayPage, addWaitingItem, collectItem, listDocuments, item} = await setUpMailroom();
    await addWaitingItem({mailroomId: 'north'});
    await (await openOnMyWayPage()).submitForm(ON_MY_WAY);

    await collectItem(item, {method: 'attestation'});

    expect(await listDocuments('expectedPickups')).toMatchObject([{mailroomIds: ['north']}]);
  });
});

describe('a code that is used at the front desk', () => {
  async function useCodeAtFrontDesk() {
    const mailroom = await setUpMailroom({mailrooms: [FRONT_DESK, NORTH_HALL, {...NORTH_HALL, id: 'south'}]});
    const northItem = await mailroom.addWaitingItem({mailroomId: NORTH_HALL.id});
    const localItem = await mailroom.addWaitingItem({});
    const proof = {method: 'code', code: parsePickupCode(await mailroom.receiveEmail())};
    mailroom.inbox.setReplyPolicy(() => 421);
    await mailroom.collectItem(mailroom.item, proof);
    return {...mailroom, northItem, localItem, proof};
  }

  test('still works in the other mailroom, also while the mail server is down', async () => {
    const {collectItem, getItem, northItem, proof} = await useCodeAtFrontDesk();

    await collectItem(northItem, proof);

    expect(await getItem(northItem.id)).toMatchObject({status: 'picked_up'});
  });

  test('is spent at the front desk', async () => {
    const {collectItem, verifyCode, localItem, proof} = await useCodeAtFrontDesk();

    expect(await verifyCode(proof.code, 'main')).toBe('spent');
    await expect(collectItem(localItem, proof)).rejects.toMatchObject({code: 'pickup_code_expired'});
  });

  test('is spent in a mailroom where nothing waited at that time', async () => {
    const {collectItem, addWaitingItem, northItem, proof} = await useCodeAtFrontDesk();
    const southItem = await addWaitingItem({mailroomId: 'south'});

    await collectItem(northItem, proof);

    await expect(collectItem(southItem, proof)).rejects.toMatchObject({code: 'pickup_code_expired'});
  });

  test('is spent in the other mailroom once the package there is collected with another proof', async () => {
    const {collectItem, addWaitingItem, verifyCode, northItem, proof} = await useCodeAtFrontDesk();
    await collectItem(northItem, {method: 'attestation'});

    await addWaitingItem({mailroomId: 'north'});

    expect(await verifyCode(proof.code, 'north')).toBe('spent');
  });

  test.each([
    ['Acme', 'accepted'],
    ['Globex', 'spent'],
  ])('for Acme is, where a package for %s waits, %s', async (businessName, expectedResult) => {
    const mailroom = await setUpMailroom();
    const {addRecipient, addWaitingItem, call, item, recipient} = mailroom;
    const {id: collectorId} = await addRecipient({name: 'Leo Park'});
    await mailroom.setDocument(`recipients/${recipient.id}`, {businessName: 'Acme', designatedPickupId: collectorId});
    const otherRecipient = await addRecipient({name: 'Ben Okafor', businessName});
    const northItem = await addWaitingItem({recipientId: otherRecipient.id, mailroomId: 'north'});
    const code = parsePickupCode(await mailroom.receiveEmail());
    const parties = {recipientId: recipient.id, collectorId};

    const pickup = {proofId: randomUUID(), itemIds: [item.id], remoteItemIds: [northItem.id]};
    await call(recordPickup, {...parties, ...pickup, proof: {method: 'code', code}});

    expect(await call(verifyPickupCode, {...parties, code, mailroomId: 'north'})).toMatchObject({
      result: expectedResult,
    });
  });

  test('works in the other mailroom for a package that its e-mail did not list', async () => {
    const {receiveEmail, addWaitingItem, collectItem, verifyCode, item} = await setUpMailroom();
    const code = parsePickupCode(await receiveEmail());
    await addWaitingItem({mailroomId: 'north'});

    await collectItem(item, {method: 'code', code});

    expect(await verifyCode(code, 'north')).toBe('accepted');
  });
});

test('a package in transit cannot be handed over', async () => {
  const {collectItem, item} = await setUpMailroom(TWO_MAILROOMS, IN_TRANSIT_TO_NORTH);

  await expect(collectItem(item, {method: 'attestation'})).rejects.toMatchObject({code: 'item_in_transit'});
});
