import {expect, test} from 'vitest';
import {buildRecipient} from '../recipients/recipient';
import {canSaveAlias} from './alias';

const recipient = buildRecipient({
  id: 'id',
  orgId: 'org',
  name: 'Xiaoyu Chen',
  email: 'chen@example.com',
  aliases: ['Grace Chen'],
  updatedAt: 0,
});

test('allows a new spelling', () => {
  expect(canSaveAlias('Gracie Chen', recipient)).toBe(true);
});

test.each(['G. Chen', 'Chen, G', 'Grace C.', 'Chen', 'Ms Chen', ''])('refuses the incomplete name "%s"', labelName => {
  expect(canSaveAlias(labelName, recipient)).toBe(false);
});

test.each(['CHEN, XIAOYU', 'grace chen'])('refuses the known spelling "%s"', labelName => {
  expect(canSaveAlias(labelName, recipient)).toBe(false);
});

test('refuses a twenty-first alias', () => {
  expect(canSaveAlias('Gracie Chen', {...recipient, aliases: Array(20).fill('Grace Chen')})).toBe(false);
});
