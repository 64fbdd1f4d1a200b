import {formatBuildingAndUnit, joinParts} from './format';

test('absent and repeated parts are left out', () => {
  expect(joinParts('Amazon', null, 'Amazon', false, '2 hours ago')).toBe('Amazon · 2 hours ago');
});

test.each([
  ['Baker Hall', '214', 'Baker Hall 214'],
  [null, '214', '214'],
  ['Baker Hall', null, 'Baker Hall'],
  [undefined, null, ''],
])('building %s and unit %s read as "%s"', (building, unit, expected) => {
  expect(formatBuildingAndUnit(building, unit)).toBe(expected);
});
