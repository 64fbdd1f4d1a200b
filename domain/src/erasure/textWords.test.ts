import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildItem} from '../items/item';
import {createRedactor} from './redact';
import {getTextWords, listLookupWords} from './textWords';

const subject = {recordIds: ['7f3a-90bc12'], names: ['Zoë O’Keefe', 'J Li', '田中太郎'], contacts: ['+1 555 0100']};

function isFound(fields) {
  const textWords = getTextWords(buildItem({direction: 'inbound', ...fields}));
  return listLookupWords(subject).some(word => textWords.includes(word));
}

test('finds every note in which the redactor finds the subject', () => {
  const word = fc.constantFrom('ZOE', "O'Keefe's", 'okeefe,', 'J.', 'Li', '1-555-0100', '田中太郎', 'parcel');
  const text = fc.array(word, {maxLength: 4}).map(words => words.join(' '));

  fc.assert(
    fc.property(text, notes => !createRedactor(subject).isMentioned(notes) || isFound({notes})),
    {seed: 1},
  );
});

test('finds an item that suggests the subject', () => {
  expect(isFound({suggestions: [{recipientId: '7f3a-90bc12', score: 0.6}]})).toBe(true);
});

test('does not find an item that has only their first name', () => {
  expect(isFound({recipientNameRaw: 'ZOE PARK'})).toBe(false);
});
