import {runRetryJob} from '@postnook/dev/testing/emails';
import {parsePickupCode} from '@postnook/dev/testing/pickupCodes';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {DAY_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {issuePickupCode} from './pickupCodes';
import {recordPickup} from './recordPickup';

/**
 * Ana has two items, lives with Marta and has designated Leo. `businessName` also makes Ben, who has one item, her
 * colleague.
 */
async function setUpPickup({businessName = null} = {}) {
  const mailroom = await createTestMailroom();
  const {addRecipient, addItem, dependencies} = mailroom;
  const leo = await addRecipient({name: 'Leo Park'});
  const ana = await addRecipient({designatedPickupId: leo.id, businessName, householdNames: ['Marta Ruiz']});
  const ben = await addRecipient({name: 'Ben Okafor', businessName});
  const addItemFor = async (recipient, status = 'awaiting_pickup') =>
    (await addItem({status, recipientId: recipient.id})).id;
  const [firstId, secondId, bensItemId] = await Promise.all([addItemFor(ana), addItemFor(ana), addItemFor(ben)]);

  function pickUp(fields = {}, caller = mailroom.staff) {
    const defaults = {recipientId: ana.id, collectorId: ana.id, itemIds: [firstId, secondId]};
    return mailroom.call(
      recordPickup,
      {proofId: randomUUID(), proof: {method: 'attestation'}, ...defaults, ...fields},
      caller,
    );
  }

  async function issueCodeProof(recipient) {
    const items = await mailroom.listDocuments('items');
    const request = {sourceId: randomUUID(), itemIds: items.map(item => item.id)};
    return {method: 'code', code: (await issuePickupCode(dependencies, recipient, request)).code};
  }

  const sendDueEmails = () => runRetryJob(mailroom, MINUTE_MS);
  return {...mailroom, leo, ana, ben, firstId, secondId, bensItemId, addItemFor, pickUp, issueCodeProof, sendDueEmails};
}

const WRONG_CODE_PROOF = {method: 'code', code: '000000'};

describe('a pickup', () => {
  test('stores one proof with the collector, the evidence and the staff member', async () => {
    const {pickUp, addPhoto, listDocuments, leo, firstId, secondId} = await setUpPickup();
    const evidenceKey = await addPhoto();

    await pickUp({collectorId: leo.id, proof: {method: 'photo', evidenceKey}});

    expect(await listDocuments('pickupProofs')).toMatchObject([
      {itemIds: [firstId, secondId], collectedByName: 'Leo Park', method: 'photo', evidenceKey, staffName: 'Jo Marsh'},
    ]);
  });

  test('closes only the chosen items', async () => {
    const {pickUp, getItem, firstId, secondId} = await setUpPickup();
    const proofId = randomUUID();

    await pickUp({proofId, itemIds: [firstId]});

    expect(await getItem(firstId)).toMatchObject({status: 'picked_up', pickupProofId: proofId});
    expect(await getItem(secondId)).toMatchObject({status: 'awaiting_pickup', pickupProofId: null});
  });

  test('records "told in person" first for an item that was not yet notified', async () => {
    const {pickUp, addItemFor, listDocuments, ana} = await setUpPickup();

    await pickUp({itemIds: [await addItemFor(ana, 'awaiting_notification')]});

    const events = (await listDocuments('itemEvents')).sort((first, second) => first.sequence - second.sequence);
    expect(events.map(event => event.kind)).toEqual(['tell_in_person', 'pick_up']);
  });

  test('succeeds without further changes when it is repeated', async () => {
    const {pickUp, issueCodeProof, listDocuments, ana} = await setUpPickup();
    const request = {proofId: randomUUID(), proof: await issueCodeProof(ana)};
    await pickUp(request);

    expect(await pickUp(request)).toHaveProperty('itemIds.length', 2);
    expect(await listDocuments('itemEvents')).toHaveLength(2);
  });

  test(
    "from two phones at once makes one proof and rejects the other with the first staff member's name",
    {timeout: 90_000},
    async () => {
      const {pickUp, issueCodeProof, listDocuments, ana, staff, admin} = await setUpPickup();
      const proof = await issueCodeProof(ana);

      const results = await Promise.allSettled([pickUp({proof}, staff), pickUp({proof}, admin)]);

      const proofs = await listDocuments('pickupProofs');
      expect(proofs).toHaveLength(1);
      expect(results.filter(result => result.status === 'rejected')).toMatchObject([
        {reason: {code: 'item_closed', parameters: {status: 'picked_up', name: proofs[0].staffName}}},
      ]);
    },
  );
});

describe('a refusal', () => {
  test('answers a collector who is not designated', async () => {
    const {pickUp, ben} = await setUpPickup();

    await expect(pickUp({collectorId: ben.id})).rejects.toMatchObject({code: 'collector_not_allowed'});
  });

  test("of another person's item closes none of the items", async () => {
    const {pickUp, getItem, firstId, bensItemId} = await setUpPickup();

    await expect(pickUp({itemIds: [firstId, bensItemId]})).rejects.toMatchObject({code: 'collector_not_allowed'});
    expect(await getItem(firstId)).toMatchObject({status: 'awaiting_pickup'});
  });

  test('answers an outbound draft', async () => {
    const {pickUp, addItem, ana} = await setUpPickup();
    const draft = await addItem({direction: 'outbound', recipientId: ana.id});

    await expect(pickUp({itemIds: [draft.id]})).rejects.toMatchObject({code: 'status_conflict'});
  });

  test("answers another organisation's staff", async () => {
    const {pickUp} = await setUpPickup();
    const {staff} = await createTestMailroom();

    await expect(pickUp({}, staff)).rejects.toMatchObject({code: 'not_found'});
  });

  test("answers another organisation's photo as evidence", async () => {
    const {pickUp} = await setUpPickup();
    const evidenceKey = await (await createTestMailroom()).addPhoto();

    await expect(pickUp({proof: {method: 'photo', evidenceKey}})).rejects.toMatchObject({code: 'not_found'});
  });

  test.each(['code', 'photo', 'signature'])('answers a %s proof that holds no evidence', async method => {
    const {pickUp} = await setUpPickup();

    await expect(pickUp({proof: {method}})).rejects.toMatchObject({code: 'invalid_request'});
  });
});

describe('a code', () => {
  test('is used only once', async () => {
    const {pickUp, issueCodeProof, ana, firstId, secondId} = await setUpPickup();
    const proof = await issueCodeProof(ana);
    await pickUp({proof, itemIds: [firstId]});

    await expect(pickUp({proof, itemIds: [secondId]})).rejects.toMatchObject({code: 'pickup_code_expired'});
  });

  test('is refused after 24 hours', async () => {
    const {pickUp, issueCodeProof, ana, clock} = await setUpPickup();
    const proof = await issueCodeProof(ana);
    clock.advance(DAY_MS);

    await expect(pickUp({proof})).rejects.toMatchObject({code: 'pickup_code_expired'});
  });

  test('may be passed to the designated person', async () => {
    const {pickUp, issueCodeProof, ana, leo} = await setUpPickup();

    expect(await pickUp({collectorId: leo.id, proof: await issueCodeProof(ana)})).toHaveProperty('itemIds.length', 2);
  });

  test("of the designated person does not release a resident's items", async () => {
    const {pickUp, issueCodeProof, leo} = await setUpPickup();
    const proof = await issueCodeProof(leo);

    await expect(pickUp({collectorId: leo.id, proof})).rejects.toMatchObject({
      code: 'wrong_pickup_code',
      parameters: {count: 4},
    });
  });

  test('is locked out by five wrong codes sent without verification', async () => {
    const {pickUp, issueCodeProof, ana} = await setUpPickup();
    for (let index = 0; index < 5; index++) await Promise.allSettled([pickUp({proof: WRONG_CODE_PROOF})]);

    await expect(pickUp({proof: await issueCodeProof(ana)})).rejects.toMatchObject({code: 'pickup_code_locked'});
  });

  test('lock leaves the other proofs usable', async () => {
    const {pickUp} = await setUpPickup();
    for (let index = 0; index < 5; index++) await Promise.allSettled([pickUp({proof: WRONG_CODE_PROOF})]);

    expect(await pickUp()).toHaveProperty('itemIds.length', 2);
  });

  test('is replaced by e-mail after a partial pickup', async () => {
    const {pickUp, issueCodeProof, sendDueEmails, inbox, ana, firstId, secondId} = await setUpPickup();

    await pickUp({proof: await issueCodeProof(ana), itemIds: [firstId]});
    await sendDueEmails();

    const newCode = parsePickupCode(inbox.getEmailsTo(ana.email)[0]);
    const proof = {method: 'code', code: newCode};
    expect(await pickUp({proof, itemIds: [secondId]})).toHaveProperty('itemIds.length', 1);
  });

  test('is not replaced when only a missing item is left', async () => {
    const {pickUp, issueCodeProof, setDocument, inbox, ana, firstId, secondId} = await setUpPickup();
    await setDocument(`items/${secondId}`, {isMissing: true});

    await pickUp({itemIds: [firstId], proof: await issueCodeProof(ana)});

    expect(inbox.emails).toEqual([]);
  });

  test('is not replaced when the recipient collects everything', async () => {
    const {pickUp, issueCodeProof, sendDueEmails, inbox, ana} = await setUpPickup();

    await pickUp({proof: await issueCodeProof(ana)});
    await sendDueEmails();

    expect(inbox.emails).toEqual([]);
  });
});

test('a pickup without a code mails the recipient a receipt', async () => {
  const {pickUp, inbox, ana} = await setUpPickup();

  await pickUp();

  expect(inbox.emails).toMatchObject([{address: ana.email, subject: 'You collected 2 packages'}]);
});

test("a pickup with the recipient's own code mails nothing", async () => {
  const {pickUp, issueCodeProof, inbox, ana} = await setUpPickup();

  await pickUp({proof: await issueCodeProof(ana)});

  expect(inbox.emails).toEqual([]);
});

describe('a pickup by a member of the household', () => {
  test('stores their name in the proof', async () => {
    const {pickUp, ana} = await setUpPickup();

    const proof = await pickUp({householdName: 'Marta Ruiz'});

    expect(proof).toMatchObject({collectedById: ana.id, collectedByName: 'Marta Ruiz'});
  });

  test('mails a receipt that names them', async () => {
    const {pickUp, inbox, ana} = await setUpPickup();

    await pickUp({householdName: 'Marta Ruiz'});

    expect(inbox.emails).toMatchObject([{address: ana.email, subject: 'Marta Ruiz collected 2 packages'}]);
  });

  test("accepts the recipient's code", async () => {
    const {pickUp, issueCodeProof, ana} = await setUpPickup();

    const proof = await pickUp({householdName: 'Marta Ruiz', proof: await issueCodeProof(ana)});

    expect(proof).toMatchObject({method: 'code', collectedByName: 'Marta Ruiz'});
  });

  test('is rejected for a householdName that the recipient does not have', async () => {
    const {pickUp} = await setUpPickup();

    await expect(pickUp({householdName: 'Eve Stone'})).rejects.toMatchObject({code: 'collector_not_allowed'});
  });
});

describe('a business pickup', () => {
  test.each(['leo', 'ana'])("releases a colleague's item with %s's code", async holderName => {
    const scenario = await setUpPickup({businessName: 'Acme'});
    const {pickUp, issueCodeProof, leo, firstId, bensItemId} = scenario;
    await scenario.addItemFor(leo);
    const proof = await issueCodeProof(scenario[holderName]);

    expect(await pickUp({collectorId: leo.id, itemIds: [firstId, bensItemId], proof})).toHaveProperty(
      'itemIds.length',
      2,
    );
  });

  test('refuses the code of a colleague who designated nobody', async () => {
    const {pickUp, issueCodeProof, leo, ben, firstId, bensItemId} = await setUpPickup({businessName: 'Acme'});
    const request = {recipientId: ben.id, collectorId: leo.id, itemIds: [firstId, bensItemId]};

    await expect(pickUp({...request, proof: await issueCodeProof(ben)})).rejects.toMatchObject({
      code: 'collector_not_allowed',
    });
  });

  test('mails each addressee one receipt that names the collector', async () => {
    const {pickUp, sendDueEmails, inbox, leo, ana, ben, firstId, secondId, bensItemId} = await setUpPickup({
      businessName: 'Acme',
    });

    await pickUp({collectorId: leo.id, itemIds: [firstId, secondId, bensItemId]});
    await sendDueEmails();

    expect(inbox.getEmailsTo(ana.email)).toMatchObject([{text: expect.stringContaining('Leo Park')}]);
    expect(inbox.getEmailsTo(ben.email)).toMatchObject([{text: expect.stringContaining('Leo Park')}]);
  });

  test('responds while the mail server gives no reply', async () => {
    const {callWithoutDelivery, inbox, listDocuments, ana, leo, firstId} = await setUpPickup({businessName: 'Acme'});
    inbox.setReplyPolicy(() => new Promise(() => {}));
    const parties = {recipientId: ana.id, collectorId: leo.id};

    await callWithoutDelivery(recordPickup, {
      ...parties,
      proofId: randomUUID(),
      itemIds: [firstId],
      proof: {method: 'attestation'},
    });

    expect(await listDocuments('outbox')).toMatchObject([{status: 'pending', failure: null}]);
  });
});
