import {joinParts} from './format';

test('absent and repeated parts are left out', () => {
  expect(joinParts('Amazon', null, 'Amazon', false, '2 hours ago')).toBe('Amazon · 2 hours ago');
});
