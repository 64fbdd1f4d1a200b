import {expect, test} from 'vitest';
import {formatItemTitle} from './format';

test('a carrier that is also the retailer is named once', () => {
  expect(formatItemTitle({carrier: 'Amazon', retailer: 'Amazon', senderName: null})).toBe('Amazon');
});
