import {expect, test} from 'vitest';
import {formatShape, getQueryShape, hasIndex} from './indexRules';

function buildQuery(operatorsByField: Record<string, string>, directionsByField = {}) {
  const filters = Object.entries(operatorsByField).map(([fieldPath, op]) => ({fieldFilter: {field: {fieldPath}, op}}));
  return {
    from: [{collectionId: 'items'}],
    where: {compositeFilter: {op: 'AND', filters}},
    orderBy: Object.entries(directionsByField).map(([fieldPath, direction]) => ({field: {fieldPath}, direction})),
  };
}

const NO_INDEXES = {indexes: [], fieldOverrides: []};
const NEWEST_FIRST_INDEX = {
  indexes: [
    {
      collectionGroup: 'items',
      fields: [
        {fieldPath: 'orgId', order: 'ASCENDING'},
        {fieldPath: 'status', order: 'ASCENDING'},
        {fieldPath: 'receivedAt', order: 'DESCENDING'},
      ],
    },
  ],
  fieldOverrides: [],
};

test('equality filters need no composite index', () => {
  expect(hasIndex(getQueryShape(buildQuery({orgId: 'EQUAL', status: 'IN'})), NO_INDEXES)).toBe(true);
});

test('an equality filter with a range filter needs a composite index', () => {
  expect(hasIndex(getQueryShape(buildQuery({orgId: 'EQUAL', closedAt: 'LESS_THAN'})), NO_INDEXES)).toBe(false);
});

test('an exempt field has no single-field index, and neither have its subfields', () => {
  const file = {indexes: [], fieldOverrides: [{collectionGroup: 'items', fieldPath: 'content', indexes: []}]};

  expect(hasIndex(getQueryShape(buildQuery({'content.kind': 'EQUAL'})), file)).toBe(false);
});

test('a composite index serves its equality filters in any order', () => {
  const query = buildQuery({status: 'IN', orgId: 'EQUAL'}, {receivedAt: 'DESCENDING', __name__: 'DESCENDING'});

  expect(hasIndex(getQueryShape(query), NEWEST_FIRST_INDEX)).toBe(true);
});

test.each([
  ['the opposite direction', {orgId: 'EQUAL', status: 'IN'}, {receivedAt: 'ASCENDING'}],
  ['the implicit ascending order of a range', {orgId: 'EQUAL', status: 'IN', receivedAt: 'LESS_THAN'}, {}],
  ['ids in the opposite direction', {orgId: 'EQUAL', status: 'IN'}, {receivedAt: 'DESCENDING', __name__: 'ASCENDING'}],
  ['fewer filters', {orgId: 'EQUAL'}, {receivedAt: 'DESCENDING'}],
  ['an array filter', {orgId: 'EQUAL', status: 'ARRAY_CONTAINS'}, {receivedAt: 'DESCENDING'}],
])('a composite index does not serve %s', (_, filters, orders) => {
  expect(hasIndex(getQueryShape(buildQuery(filters, orders)), NEWEST_FIRST_INDEX)).toBe(false);
});

test('an averaged field comes last in the index', () => {
  const shape = getQueryShape(buildQuery({orgId: 'EQUAL', closedAt: 'LESS_THAN'}), ['pickupDurationMs']);

  expect(formatShape(shape)).toBe('items(orgId ASCENDING, closedAt ASCENDING, pickupDurationMs ASCENDING)');
});
