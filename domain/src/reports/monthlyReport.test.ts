import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildRecipient} from '../recipients/recipient';
import {buildMonthlyReport, countByRecipient} from './monthlyReport';

const RECIPIENTS_BY_ID = new Map(
  [
    {id: 'zoe', name: 'Zoë Lee', businessName: 'Sable Inc.'},
    {id: 'ana', name: 'Ána Ruiz', businessName: 'Sable'},
    {id: 'ben', name: 'Ben Okafor'},
    {id: 'copy', name: 'B. Okafor', businessName: 'Old Co', mergedIntoId: 'ben'},
  ].map(fields => [fields.id, buildRecipient({orgId: 'org', email: null, updatedAt: 0, ...fields})]),
);

const buildEntry = (recipientId, kind = 'parcel', count = 1) => ({recipientId, kind, count, at: 0, mailroomId: 'main'});
const buildReport = entries => buildMonthlyReport(countByRecipient(entries), RECIPIENTS_BY_ID);

test('counts each kind of entry, and the pages of a scan', () => {
  const entries = [
    buildEntry('ana'),
    buildEntry('ana', 'letter'),
    buildEntry('ana', 'scan', 4),
    buildEntry('ana', 'forward'),
  ];

  expect(buildReport(entries).totals).toEqual({parcels: 1, letters: 1, scannedPages: 4, forwards: 1});
});

test('has no line for a person who only picked up', () => {
  expect(buildReport([buildEntry('ana', 'pickup')]).recipients).toEqual([]);
});

test('sorts people by name without accents, and ends with the items that have no recipient', () => {
  const {recipients} = buildReport([null, 'zoe', 'ben', 'ana'].map(id => buildEntry(id)));

  expect(recipients.map(({recipient}) => recipient?.id)).toEqual(['ana', 'ben', 'zoe', undefined]);
});

test('counts a merged record under its survivor', () => {
  const {recipients} = buildReport([buildEntry('ben'), buildEntry('copy')]);

  expect(recipients).toMatchObject([{recipient: {id: 'ben'}, counts: {parcels: 2}}]);
});

test('groups the spellings of one business', () => {
  const {businesses} = buildReport([null, 'zoe', 'ben', 'ana'].map(id => buildEntry(id)));

  expect(businesses).toMatchObject([
    {name: 'Sable', recipientCount: 2, counts: {parcels: 2}},
    {name: null, recipientCount: 1, counts: {parcels: 2}},
  ]);
});

test('counts every parcel once in the totals, by recipient and by business', () => {
  const sumParcels = lines => lines.reduce((sum, {counts}) => sum + counts.parcels, 0);

  fc.assert(
    fc.property(fc.array(fc.constantFrom(null, 'unknown', ...RECIPIENTS_BY_ID.keys())), ids => {
      const {totals, recipients, businesses} = buildReport(ids.map(id => buildEntry(id)));
      expect([totals.parcels, sumParcels(recipients), sumParcels(businesses)]).toEqual(Array(3).fill(ids.length));
    }),
    {seed: 1},
  );
});
