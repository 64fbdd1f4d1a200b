import {expect, test} from 'vitest';
import {planImport} from './importPlan';
import {buildRecipient} from './recipient';

const ana = buildRecipient({
  id: 'ana',
  orgId: 'org',
  name: 'Ana Ruiz',
  email: 'ana@example.com',
  unit: '4B',
  updatedAt: 0,
});
const anaRow = {rowNumber: 2, name: 'Ana Ruiz', email: 'ana@example.com', unit: '4B', businessName: null};

function planRows(rows, recipients = [ana], skippedRows = []) {
  return planImport({recipients: rows, skippedRows}, recipients);
}

test('adds a row with an unknown e-mail address', () => {
  expect(planRows([anaRow], []).additions).toEqual([anaRow]);
});

test('lists the fields that a row changes', () => {
  expect(planRows([{...anaRow, unit: '9D'}]).updates).toMatchObject([{changedFields: ['unit']}]);
});

test('counts a row that only lacks a field as unchanged', () => {
  expect(planRows([{...anaRow, unit: null}])).toMatchObject({updates: [], unchangedCount: 1});
});

test('restores an archived recipient who is in the file', () => {
  expect(planRows([anaRow], [{...ana, archived: true}]).updates).toMatchObject([{changedFields: ['archived']}]);
});

test('lists a recipient who is on no row as absent', () => {
  expect(planRows([]).absentRecipients).toEqual([ana]);
});

test('does not list a recipient on a skipped row as absent', () => {
  const skippedRow = {rowNumber: 2, reason: 'No name', email: 'ana@example.com'};

  expect(planRows([], [ana], [skippedRow]).absentRecipients).toEqual([]);
});

test('does not list an archived recipient as absent', () => {
  expect(planRows([], [{...ana, archived: true}]).absentRecipients).toEqual([]);
});
