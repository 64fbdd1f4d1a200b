import {expect, test} from 'vitest';
import {findAbsentRecipients} from './absentRecipients';
import {buildRow, buildStored} from './testRows';

const ANA = buildStored({externalId: '007', householdNames: ['Nina Ruiz']});
const NOBODY = {departed: [], unlisted: []};

function findAbsent(roster, recipients = [ANA]) {
  return findAbsentRecipients({rows: [], skippedRows: [], otherSheetRows: [], ...roster}, recipients);
}

test('lists a person who is on no row', () => {
  expect(findAbsent({}).unlisted).toEqual([ANA]);
});

test.each([{archived: true}, {isGuest: true}])('does not list a record with %o', fields => {
  expect(findAbsent({}, [buildStored(fields)])).toEqual(NOBODY);
});

test.each([
  ['a blank address', {email: null}],
  ['a blank address, another unit and a middle name', {email: null, unit: '9D', name: 'Ana M. Ruiz'}],
  ['only their id, without its zeros', {email: null, name: '', externalId: '7'}],
  ['a housemate on their address', {name: 'Marco Ruiz'}],
  ['a housemate without an address', {name: 'Nina Ruiz', email: null}],
])('does not list a person whose row has %s', (_description, fields) => {
  expect(findAbsent({rows: [buildRow(fields)]})).toEqual(NOBODY);
});

test('does not list a person on an invalid row', () => {
  expect(findAbsent({skippedRows: [{...buildRow({email: null}), kind: 'invalid'}]})).toEqual(NOBODY);
});

test('does not list a person on another sheet', () => {
  expect(findAbsent({otherSheetRows: [buildRow()]})).toEqual(NOBODY);
});

test('does not list the survivor of a merged record that is in the file', () => {
  const merged = buildStored({id: 'old', email: 'old@example.com', archived: true, mergedIntoId: 'ana'});

  expect(findAbsent({rows: [buildRow({name: 'A Torres', email: merged.email})]}, [ANA, merged])).toEqual(NOBODY);
});

test('lists a person whose namesake has another address and unit', () => {
  expect(findAbsent({rows: [buildRow({email: 'other@example.com', unit: '9D'})]}).unlisted).toEqual([ANA]);
});

test('lists a person with a departed row apart', () => {
  expect(findAbsent({skippedRows: [{...buildRow(), kind: 'departed'}]})).toEqual({departed: [ANA], unlisted: []});
});

test('does not list a person who has both a departed and a current row', () => {
  expect(findAbsent({rows: [buildRow({unit: '9D'})], skippedRows: [{...buildRow(), kind: 'departed'}]})).toEqual(
    NOBODY,
  );
});
