import {expect, test} from 'vitest';
import {assignColumn, getMappingProblem} from './roster';

test('takes a column away from the field that had it', () => {
  expect(assignColumn({name: 0, unit: 1}, 'businessName', 1)).toEqual({name: 0, businessName: 1});
});

test('removes a field from the mapping', () => {
  expect(assignColumn({name: 0, unit: 1}, 'unit', undefined)).toEqual({name: 0});
});

test('drops the full name when a column is chosen for one half of it', () => {
  expect(assignColumn({name: 0, givenName: 1}, 'surname', 2)).toEqual({givenName: 1, surname: 2});
});

test.each([
  [{name: 0}, /No e-mail column/],
  [{email: 0, givenName: 1}, /No name column/],
])('reports what the mapping %o lacks', (mapping, problem) => {
  expect(getMappingProblem(mapping)).toMatch(problem);
});
