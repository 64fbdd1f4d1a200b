import {expect, test} from 'vitest';
import {truncateText} from './truncate';

test.each([
  ['Ana Ruiz', 3, 'Ana'],
  ['Ana', 8, 'Ana'],
  ['太𠮷田', 2, '太'],
  ['太𠮷田', 3, '太𠮷'],
])('truncates %s at %i code units to %s', (text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});
