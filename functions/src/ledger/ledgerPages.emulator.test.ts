import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {encodeEntries} from '@postnook/domain/ledger/ledgerEntry';
import {DAY_MS} from '@postnook/domain/shared/time';
import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {postToLedger, readLedgerEntries} from './ledgerPages';

const buildEntry = fields => ({kind: 'parcel', at: 0, count: 1, mailroomId: 'main', recipientId: null, ...fields});

test('holds the last entries of each document after any sequence of changes', async () => {
  const {dependencies, orgId} = await createTestMailroom();
  const {firestore} = dependencies.database;
  const entries = fc
    .record({at: fc.integer({min: 0, max: 30 * DAY_MS}), recipientId: fc.constantFrom('a', null)})
    .map(buildEntry);
  const histories = fc.sample(fc.array(fc.array(entries, {maxLength: 2}), {minLength: 1, maxLength: 4}), {
    seed: 1,
    numRuns: 20,
  });
  const batch = firestore.batch();
  histories.forEach((history, index) => {
    const versions = history.map(version => ({id: `item-${index}`, orgId, ledgerEntries: encodeEntries(version)}));
    versions.forEach((version, versionIndex) =>
      postToLedger(firestore, batch, versions[versionIndex - 1] ?? {}, version),
    );
  });
  await batch.commit();

  const stored = await readLedgerEntries(firestore, {orgId, mailroomId: null, range: {start: 0, end: 31 * DAY_MS}});

  const sortEntries = list => list.map(entry => encodeEntries([entry])).sort();
  expect(sortEntries(stored)).toEqual(sortEntries(histories.flatMap(history => history.at(-1))));
});

test('writes nothing for a change that keeps the entries', async () => {
  const {dependencies, orgId} = await createTestMailroom();
  const source = {id: 'item', orgId, ledgerEntries: encodeEntries([buildEntry({})])};
  const writer = {set: vi.fn()};

  postToLedger(dependencies.database.firestore, writer, source, source);

  expect(writer.set).not.toHaveBeenCalled();
});
