import {describe, expect, test} from 'vitest';
import {planImport} from './importPlan';
import {buildRow, buildStored} from './testRows';

const ANA = buildStored();
const LEO = {name: 'Leo Park', email: 'leo@example.com', unit: '2C'};

function planRows(rowFields, recipients = [ANA], selection = []) {
  const rows = rowFields.map((fields, index) => buildRow({rowNumber: index + 2, ...fields}));
  const plan = planImport({rows, skippedRows: []}, recipients, new Map(selection));
  return {
    ...plan,
    added: plan.additions.map(({updated}) => updated),
    updated: plan.updates.map(({updated}) => updated),
  };
}

describe('finding the person', () => {
  test('updates the address of the person with the same name and unit', () => {
    expect(planRows([{email: 'new@example.com'}])).toMatchObject({
      added: [],
      updated: [{id: 'ana', email: 'new@example.com'}],
    });
  });

  test('updates the name and address of the person with the same id', () => {
    const fields = {externalId: '7', name: 'Ana Torres', email: 'torres@example.com', unit: '9D'};

    expect(planRows([fields], [buildStored({externalId: '7'})])).toMatchObject({
      added: [],
      updated: [{id: 'ana', ...fields}],
    });
  });

  test.each([
    ['another unit', {}, {unit: '9D'}],
    ['another building', {building: 'Baker Hall'}, {building: 'Morrill Tower'}],
    ['another id', {externalId: '7'}, {externalId: '8'}],
    ['no unit', {unit: null}, {unit: null}],
  ])('adds a namesake with another address and %s', (_description, storedFields, rowFields) => {
    const plan = planRows([{email: 'other@example.com', ...rowFields}], [buildStored(storedFields)]);

    expect(plan).toMatchObject({added: [{email: 'other@example.com'}], updated: []});
  });

  test('lets two people exchange addresses', () => {
    const plan = planRows(
      [
        {externalId: '1', email: LEO.email},
        {...LEO, externalId: '2', email: ANA.email},
      ],
      [buildStored({externalId: '1'}), buildStored({...LEO, id: 'leo', externalId: '2'})],
    );

    expect(plan.updated).toMatchObject([
      {id: 'ana', email: LEO.email},
      {id: 'leo', email: ANA.email},
    ]);
  });

  test("skips a row that would give someone another recipient's address", () => {
    const plan = planRows([{email: LEO.email}], [ANA, buildStored({...LEO, id: 'leo'})]);

    expect(plan).toMatchObject({updated: [], skippedRows: [{reason: 'This e-mail address is also Leo Park’s'}]});
  });

  test('does not match a guest', () => {
    expect(planRows([{unit: null}], [buildStored({isGuest: true, email: null, unit: null})]).added).toHaveLength(1);
  });
});

describe('fields', () => {
  test('keeps a field that the row lacks', () => {
    expect(planRows([{unit: null}])).toMatchObject({updated: [], unchangedCount: 1});
  });

  test('keeps the leading zeros that a spreadsheet dropped', () => {
    const stored = buildStored({unit: '012', externalId: '0041200'});

    expect(planRows([{unit: '12', externalId: '41200'}], [stored]).unchangedCount).toBe(1);
  });

  test('keeps the name of a person whose row uses an alias', () => {
    expect(planRows([{}], [buildStored({name: 'Ana Torres', aliases: ['Ana Ruiz']})]).unchangedCount).toBe(1);
  });

  test('restores an archived person without their forwarding address', () => {
    const plan = planRows([{}], [buildStored({archived: true, forwardAddress: '1 Elm St'})]);

    expect(plan.updated).toMatchObject([{archived: false, forwardAddress: null}]);
  });

  test('ends the mail contact role of a person who changes business', () => {
    const plan = planRows([{businessName: 'Sable'}], [buildStored({businessName: 'Lumen Labs', isMailContact: true})]);

    expect(plan.updated).toMatchObject([{isMailContact: false}]);
  });
});

describe('households', () => {
  test.each(['Marco Ruiz', 'Ana Ruiz Jr.', 'Anna Ruiz'])('adds %s on a known address to the household', name => {
    const plan = planRows([{name, externalId: '8', phone: '555 0101', preferredName: 'M'}]);

    expect(plan.updated).toEqual([{...ANA, householdNames: [name]}]);
  });

  test('takes a fuller form of the name for the same person', () => {
    expect(planRows([{name: 'Ana M. Ruiz-Torres'}]).updated).toMatchObject([
      {name: 'Ana M. Ruiz-Torres', householdNames: []},
    ]);
  });

  test('changes nothing when the rows of a household change their order', () => {
    expect(planRows([{name: 'Marco Ruiz'}, {}], [buildStored({householdNames: ['Marco Ruiz']})]).updated).toEqual([]);
  });

  test('moves a housemate who gets an address to a record of their own', () => {
    const plan = planRows(
      [{}, {name: 'Marco Ruiz', email: 'marco@example.com'}],
      [buildStored({householdNames: ['Marco Ruiz', 'Nina Ruiz']})],
    );

    expect(plan).toMatchObject({added: [{name: 'Marco Ruiz'}], updated: [{householdNames: ['Nina Ruiz']}]});
  });

  test('keeps a housemate who has a namesake in the same unit of another building', () => {
    const plan = planRows(
      [{building: 'North'}, {name: 'Marco Ruiz', email: 'marco@example.com', building: 'South'}],
      [buildStored({building: 'North', householdNames: ['Marco Ruiz']})],
    );

    expect(plan).toMatchObject({added: [{name: 'Marco Ruiz'}], updated: []});
  });

  test('does not restore an archived person for another name on their address', () => {
    const plan = planRows([{name: 'Ivy Chen'}], [buildStored({archived: true})]);

    expect(plan).toMatchObject({
      updated: [],
      skippedRows: [{reason: 'This e-mail address is also Ana Ruiz’s, who is archived'}],
    });
  });

  test('skips the fourteenth person on one address', () => {
    const plan = planRows(
      Array.from({length: 14}, (_, index) => ({name: `Person${index} Ruiz`})),
      [],
    );

    expect(plan.skippedRows).toMatchObject([{rowNumber: 15}]);
  });
});

describe('people without an address', () => {
  test('lists a new one as skipped, by name', () => {
    expect(planRows([{email: null}], []).skippedRows).toMatchObject([{kind: 'no_email', name: 'Ana Ruiz'}]);
  });

  test('adds one whom the admin ticks', () => {
    expect(planRows([{email: null, phone: '555 0101'}], [], [[2, true]]).added).toMatchObject([
      {email: null, phone: '555 0101'},
    ]);
  });

  test('keeps the address of a known person whose cell is blank', () => {
    expect(planRows([{email: null}])).toMatchObject({unchangedCount: 1, skippedRows: []});
  });

  test('reports the mistyped address of a known person without offering to add them', () => {
    expect(planRows([{email: null, invalidEmail: 'ana at example'}]).skippedRows).toMatchObject([{kind: 'invalid'}]);
  });
});

describe('merged records', () => {
  const MERGED = buildStored({id: 'old', email: 'old@example.com', archived: true, mergedIntoId: 'ana'});

  test('applies their row to the survivor, whose address stays', () => {
    const plan = planRows([{email: MERGED.email, unit: '9D'}], [MERGED, ANA]);

    expect(plan).toMatchObject({added: [], updated: [{id: 'ana', email: ANA.email, unit: '9D'}]});
  });

  test('skips their row when the survivor has one too', () => {
    const plan = planRows([{email: MERGED.email}, {}], [MERGED, ANA]);

    expect(plan).toMatchObject({added: [], updated: [], skippedRows: [{rowNumber: 2}]});
  });
});

test('leaves out a row that the admin unticks', () => {
  expect(planRows([{unit: '9D'}, LEO], [ANA], [[2, false]])).toMatchObject({updated: [], added: [LEO]});
});
