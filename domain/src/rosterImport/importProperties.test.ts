import fc from 'fast-check';
import {expect, test} from 'vitest';
import {findAbsentRecipients} from './absentRecipients';
import {listImportedRows, planWrites} from './importedRows';
import {planImport} from './importPlan';
import {mergeRepeatedRows} from './repeatedRows';
import {buildRow, buildStored} from './testRows';
import {listKeys} from './uniqueKeys';

const OPTIONS = {seed: 1, numRuns: 500};

// Few values, so that rows and recipients often share a name, an address, an id or a unit.
const nameArbitrary = fc.constantFrom('Ana Ruiz', 'Marco Ruiz', 'Nina Ruiz', 'Leo Park', 'Leo J. Park', 'Ivy Chen');
const personFields = {
  name: nameArbitrary,
  email: fc.constantFrom(null, ...[...'abcde'].map(letter => `${letter}@example.com`)),
  externalId: fc.constantFrom(null, null, null, '1', '2', '3'),
  unit: fc.constantFrom(null, '4B', '2C'),
  phone: fc.constantFrom(null, '555 0101'),
};
const rosterArbitrary = fc.array(fc.record(personFields), {maxLength: 6}).map(people => ({
  rows: mergeRepeatedRows(people.map((fields, index) => buildRow({...fields, rowNumber: index + 2}))),
  skippedRows: [],
  otherSheetRows: [],
}));
const recipientsArbitrary = fc
  .array(fc.record({...personFields, archived: fc.boolean(), householdNames: fc.subarray(['Nina Ruiz', 'Tom Vane'])}), {
    maxLength: 4,
  })
  .map(people => people.map((fields, index) => buildStored({...fields, id: `stored-${index}`, deskNote: 'Call first'})))
  .filter(hasUniqueKeys);

function hasUniqueKeys(recipients) {
  const keys = recipients.flatMap(listKeys);
  return new Set(keys).size === keys.length;
}

/** Plans as the app does, with every row ticked, and writes as the server does. */
function runImport(roster, recipients) {
  const plan = planImport(roster, recipients, new Map(roster.rows.map(row => [row.rowNumber, true])));
  const rows = listImportedRows(plan, 'import');
  const {writes, rejectedIndexes} = planWrites(rows, recipients);
  const written = writes.map(({stored, recipient, requestedId}) => ({...recipient, id: stored?.id ?? requestedId}));
  const saved = [...new Map([...recipients, ...written].map(recipient => [recipient.id, recipient])).values()];
  return {plan, rows, written, rejectedIndexes, saved};
}

function checkProperty(assertProperty) {
  fc.assert(fc.property(rosterArbitrary, recipientsArbitrary, assertProperty), OPTIONS);
}

test('repeating an import writes nothing', () => {
  checkProperty((roster, recipients) => {
    expect(runImport(roster, runImport(roster, recipients).saved).written).toEqual([]);
  });
});

test('sending a batch twice writes nothing more', () => {
  checkProperty((roster, recipients) => {
    const {rows, saved} = runImport(roster, recipients);

    expect(planWrites(rows, saved)).toEqual({writes: [], rejectedIndexes: []});
  });
});

test('the server writes what the preview showed', () => {
  checkProperty((roster, recipients) => {
    const {plan, written} = runImport(roster, recipients);
    const describeAll = people => people.map(({id, orgId, ...fields}) => JSON.stringify(fields)).sort();

    expect(describeAll(written)).toEqual(describeAll([...plan.additions, ...plan.updates].map(({updated}) => updated)));
  });
});

test('addresses and ids stay unique', () => {
  checkProperty((roster, recipients) => {
    expect(hasUniqueKeys(runImport(roster, recipients).saved)).toBe(true);
  });
});

test('nobody who is in the file is archived', () => {
  checkProperty((roster, recipients) => {
    const updatedIds = runImport(roster, recipients).written.map(({id}) => id);

    for (const absent of findAbsentRecipients(roster, recipients).unlisted) {
      expect(updatedIds).not.toContain(absent.id);
      expect(roster.rows.flatMap(listKeys).filter(key => listKeys(absent).includes(key))).toEqual([]);
    }
  });
});

test('nobody is renamed by a housemate', () => {
  checkProperty((roster, recipients) => {
    const {saved} = runImport(roster, recipients);

    recipients.forEach(({name, externalId, householdNames}, index) => {
      const newName = saved[index].name;
      if (newName === name) return;
      expect(householdNames).not.toContain(newName);
      if (externalId === null) expect([name, newName].sort()).toEqual(['Leo J. Park', 'Leo Park']);
    });
  });
});

test('no field is cleared, and a household name stays unless it becomes a recipient', () => {
  checkProperty((roster, recipients) => {
    const {saved} = runImport(roster, recipients);

    recipients.forEach((stored, index) => {
      const clearedFields = Object.keys(stored).filter(field => stored[field] !== null && saved[index][field] === null);
      expect(clearedFields).toEqual([]);
      const currentNames = saved.flatMap(({name, archived}) => (archived ? [] : name));
      expect([...saved[index].householdNames, ...currentNames]).toEqual(expect.arrayContaining(stored.householdNames));
    });
  });
});
