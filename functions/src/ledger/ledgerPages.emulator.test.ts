import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {encodeEntries} from '@postnook/domain/ledger/ledgerEntry';
import {DAY_MS} from '@postnook/domain/shared/time';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {compactLedger} from './compactLedger';
import {postToLedger, readLedgerEntries} from './ledgerPages';

const buildEntry = fields => ({kind: 'parcel', at: 0, count: 1, mailroomId: 'main', recipientId: null, ...fields});

async function createLedger() {
  const {dependencies, orgId, listDocuments} = await createTestMailroom();
  const {firestore} = dependencies.database;
  const sources = [];

  /** Changes the source at each index to the entries at that index. */
  async function postEntries(entriesBySource) {
    const batch = firestore.batch();
    entriesBySource.forEach((entries, index) => {
      const source = {id: `item-${index}`, orgId, ledgerEntries: encodeEntries(entries)};
      postToLedger(firestore, batch, sources[index] ?? {}, source);
      sources[index] = source;
    });
    await batch.commit();
  }

  return {
    firestore,
    postEntries,
    compact: () => compactLedger(firestore, orgId, 4),
    readEntries: () => readLedgerEntries(firestore, {orgId, mailroomId: null, range: {start: 0, end: 31 * DAY_MS}}),
    listPageSizes: async () =>
      (await listDocuments('ledgerPages')).map(page => Object.keys(page.entries).length).sort(),
  };
}

test('holds the last entries of each document after any sequence of changes and compactions', async () => {
  const {postEntries, compact, readEntries} = await createLedger();
  const entries = fc
    .record({at: fc.integer({min: 0, max: 20 * DAY_MS}), recipientId: fc.constantFrom('a', null)})
    .map(buildEntry);
  const versions = fc.sample(fc.array(fc.array(entries, {maxLength: 2}), {minLength: 12, maxLength: 12}), {
    seed: 1,
    numRuns: 5,
  });
  const sortEntries = list => list.map(entry => encodeEntries([entry])).sort();

  for (const [index, version] of versions.entries()) {
    await postEntries(version);
    if (index % 2 === 0) await compact();

    expect(sortEntries(await readEntries())).toEqual(sortEntries(version.flat()));
  }
});

test('a change writes to no page that other documents share', async () => {
  const {postEntries, compact, listPageSizes} = await createLedger();
  await postEntries(range(2).map(() => [buildEntry()]));
  await compact();

  await postEntries(range(4).map(() => [buildEntry()]));

  expect(await listPageSizes()).toEqual([1, 1, 2]);
});

test('compaction fills a week’s page and then starts another', async () => {
  const {postEntries, compact, listPageSizes} = await createLedger();
  await postEntries(range(3).map(() => [buildEntry()]));
  await compact();
  await postEntries(range(9).map(() => [buildEntry()]));

  await compact();

  expect(await listPageSizes()).toEqual([1, 4, 4]);
});

test('compaction keeps a change that is made after its read', async () => {
  const {firestore, postEntries, compact, readEntries} = await createLedger();
  await postEntries([[buildEntry({recipientId: 'ana'})]]);
  const batch = firestore.batch();
  const commitBatch = batch.commit.bind(batch);
  batch.commit = () => postEntries([[buildEntry({recipientId: 'ben'})]]).then(commitBatch);
  vi.spyOn(firestore, 'batch').mockReturnValueOnce(batch);

  await compact();

  expect(await readEntries()).toMatchObject([{recipientId: 'ben'}]);
});

test('writes nothing for a change that keeps the entries', async () => {
  const {dependencies, orgId} = await createTestMailroom();
  const source = {id: 'item', orgId, ledgerEntries: encodeEntries([buildEntry()])};
  const writer = {set: vi.fn()};

  postToLedger(dependencies.database.firestore, writer, source, source);

  expect(writer.set).not.toHaveBeenCalled();
});
