import {erasePerson, readCounts} from '@postnook/dev/testing/erasure';
import {openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {PERSONAL_TEXT_PATTERN, createPersonMailroom} from '@postnook/dev/testing/personMailroom';
import {searchDatabase} from '@postnook/dev/testing/searchDatabase';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {allKeyed, once, range, uniq} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {addRecipient} from '../recipients/addRecipient';
import {restoreRecipient} from '../recipients/restoreRecipient';
import {continueErasure, resumeErasures} from './continueErasure';
import {eraseRecipient} from './eraseRecipient';
import {LOOKUP_PAGE_SIZE} from './erasureSteps';
import {startErasure} from './startErasure';

describe('a person with every kind of data', () => {
  /** The setup takes seconds, so these tests share one erasure. It returns only values: the server ends with one test. */
  const getErasureResult = once(async () => {
    const mailroom = await createPersonMailroom();
    const {zelda, leo, photoKeys, leoPhotoKey, leoItemId} = mailroom;
    const {firestore} = mailroom.dependencies.database;
    const pattern = new RegExp([PERSONAL_TEXT_PATTERN.source, ...photoKeys].join('|'), 'i');
    const before = await allKeyed({matches: searchDatabase(firestore, pattern), counts: readCounts(mailroom)});

    await erasePerson(mailroom, zelda);

    const after = await allKeyed({
      matches: searchDatabase(firestore, pattern),
      idMatches: searchDatabase(firestore, new RegExp(zelda.id)),
      counts: readCounts(mailroom),
      leo: mailroom.getRecipient(leo.id),
      leoItem: mailroom.getItem(leoItemId),
    });
    return {before, after, leoPhotoKey};
  });

  test('is found in eight collections before the erasure', async () => {
    const {before} = await getErasureResult();

    expect(uniq(before.matches.map(match => match.split('/')[0])).sort()).toEqual([
      'actionRequests',
      'itemEvents',
      'items',
      'media',
      'outbox',
      'pickupProofs',
      'recipients',
      'staffAlerts',
    ]);
  });

  test('leaves no personal text or photo in any collection', async () => {
    const {after} = await getErasureResult();

    expect(after.matches).toEqual([]);
  });

  test('leaves no e-mail, pickup code or erasure job with their id', async () => {
    const {after} = await getErasureResult();

    expect(after.idMatches).not.toContainEqual(expect.stringMatching(/^(outbox|pickupCodes|erasures)/));
  });

  test('stays in the counts', async () => {
    const {before, after} = await getErasureResult();

    expect(after.counts).toEqual(before.counts);
  });

  test('is removed from the record of the recipient who designated them', async () => {
    const {after} = await getErasureResult();

    expect(after.leo).toMatchObject({name: 'Leo Park', designatedPickupId: null, deskNote: 'Ask [erased] first'});
  });

  test('is redacted from another recipient’s item, which keeps its label', async () => {
    const {after, leoPhotoKey} = await getErasureResult();

    expect(after.leoItem).toMatchObject({recipientNameRaw: 'LEO PARK', photoKey: leoPhotoKey, notes: '[erased] rang'});
  });
});

describe('refusals', () => {
  test.each([
    ['an item that waits', ({id}) => ({recipientId: id, status: 'held'})],
    ['an outbound item', ({id}) => ({recipientId: id, direction: 'outbound'})],
    ['an unmatched item with their name', () => ({recipientNameRaw: 'RUIZ, ANA'})],
  ])('refuses while %s is open', async (_name, buildFields) => {
    const mailroom = await createTestMailroom();
    const ana = await mailroom.addRecipient();
    await mailroom.addItem(buildFields(ana));

    await expect(erasePerson(mailroom, ana)).rejects.toMatchObject({code: 'items_open'});
    expect(await mailroom.getRecipient(ana.id)).toMatchObject({name: 'Ana Ruiz', erasedAt: null});
  });

  test.each(['Ana', ''])('refuses the confirmation "%s"', async confirmedName => {
    const mailroom = await createTestMailroom();

    await expect(erasePerson(mailroom, await mailroom.addRecipient(), confirmedName)).rejects.toMatchObject({
      code: 'name_mismatch',
    });
  });
});

test('a removed item does not leave its batch’s count a second time', async () => {
  const mailroom = await createTestMailroom();
  const ana = await mailroom.addRecipient();
  const {id: batchId} = await mailroom.addBatch({itemCount: 3});
  await mailroom.addItem({recipientId: ana.id, status: 'voided', batchId});

  await erasePerson(mailroom, ana);

  expect(await mailroom.listDocuments('batches')).toMatchObject([{itemCount: 3}]);
});

test('the scheduled job finishes an erasure that its phone abandoned', async () => {
  const mailroom = await createTestMailroom();
  const {dependencies, orgId, clock} = mailroom;
  const {id: recipientId, name} = await mailroom.addRecipient();
  await Promise.all(
    range(LOOKUP_PAGE_SIZE + 1).map(() => mailroom.addItem({recipientId, status: 'returned', notes: 'Fragile'})),
  );
  await startErasure(dependencies, orgId, {recipientId, confirmedName: name});
  expect(await continueErasure(dependencies, recipientId, 0)).toMatchObject({isComplete: false});

  clock.advance(15 * MINUTE_MS);
  await resumeErasures(dependencies);

  expect(await searchDatabase(dependencies.database.firestore, /Fragile|Ana Ruiz/)).toEqual([]);
  expect(await mailroom.getRecipient(recipientId)).toMatchObject({isErasurePending: false});
});

describe('afterwards', () => {
  async function createErasedMailroom() {
    const mailroom = await createPagesMailroom({status: 'returned'});
    const url = await mailroom.createRecipientUrl('items');
    await erasePerson(mailroom, mailroom.recipient);
    return {...mailroom, url, recipientId: mailroom.recipient.id};
  }

  test('a repeated call reports completion without the name', async () => {
    const {call, admin, recipientId} = await createErasedMailroom();

    expect(await call(eraseRecipient, {recipientId, confirmedName: ''}, admin)).toEqual({
      isComplete: true,
      completedPercent: 100,
    });
  });

  test('a link in an old e-mail has ended', async () => {
    const {url} = await createErasedMailroom();

    expect((await openPage(url)).html).toContain('This link no longer works');
  });

  test('the record cannot be restored, or filled again by a late retry of its creation', async () => {
    const {call, admin, recipientId} = await createErasedMailroom();
    const fields = {name: 'Ana Ruiz', email: 'ana@example.com', unit: null, businessName: null};

    await expect(call(restoreRecipient, {recipientId}, admin)).rejects.toMatchObject({code: 'not_found'});
    await expect(call(addRecipient, {recipientId, fields}, admin)).rejects.toMatchObject({code: 'not_found'});
  });
});
