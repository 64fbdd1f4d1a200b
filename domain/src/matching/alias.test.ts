import {expect, test} from 'vitest';
import {createFieldSpans} from '../labels/nameSpan';
import {buildRecipient} from '../recipients/recipient';
import {canSaveAlias} from './alias';
import {createMemoryCandidateFinder} from './memoryCandidates';

const buildPerson = fields =>
  buildRecipient({id: fields.name, orgId: 'org', email: 'a@example.com', updatedAt: 0, ...fields});
const XIAOYU = buildPerson({name: 'Xiaoyu Chen', unit: '4B', aliases: ['Grace Chen']});

function checkAlias(alias, {recipient = XIAOYU, others = [], unit = undefined} = {}) {
  const spans = createFieldSpans({
    recipientNameRaw: {value: alias, confidence: 0.95},
    unitRaw: unit && {value: unit, confidence: 0.95},
  });
  return canSaveAlias(alias, recipient, spans, createMemoryCandidateFinder([recipient, ...others.map(buildPerson)]));
}

test('allows a new spelling', async () => {
  expect(await checkAlias('Gracie Chen')).toBe(true);
});

test.each(['G. Chen', 'Chen, G', 'Grace C.', 'Chen', 'Ms Chen', ''])(
  'refuses the incomplete name "%s"',
  async alias => {
    expect(await checkAlias(alias)).toBe(false);
  },
);

test.each(['CHEN, XIAOYU', 'grace chen'])('refuses the known spelling "%s"', async alias => {
  expect(await checkAlias(alias)).toBe(false);
});

test('refuses a twenty-first alias', async () => {
  expect(await checkAlias('Gracie Chen', {recipient: {...XIAOYU, aliases: Array(20).fill('Grace Chen')}})).toBe(false);
});

test("allows another recipient's nickname", async () => {
  expect(await checkAlias('Dan Chen', {others: [{name: 'Daniel Chen'}]})).toBe(true);
});

test.each([{name: 'Daniel Chen'}, {name: 'Daniel Chen', archived: true}, {name: 'Wei Chen', aliases: ['Daniel Chen']}])(
  'refuses a name that %j has',
  async other => {
    expect(await checkAlias('Daniel Chen', {others: [other]})).toBe(false);
  },
);

test('allows a label with an old unit', async () => {
  expect(await checkAlias('Gracie Chen', {unit: '9D'})).toBe(true);
});

test('refuses a label with the unit of someone who has part of the name', async () => {
  expect(await checkAlias('Gracie Chen', {unit: '9D', others: [{name: 'Wei Chen', unit: '9D'}]})).toBe(false);
});
