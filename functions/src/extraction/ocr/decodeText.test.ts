import {expect, test} from 'vitest';
import {chooseReading} from './chooseReading';
import {createTextDecoder} from './decodeText';

const ALPHABET = ['', ...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789中', ' '];
const decodeText = createTextDecoder(ALPHABET);

/** Each step is a certain character, or probabilities by character. A blank step follows each. */
function decodeSteps(steps) {
  const distributions = steps.flatMap(step => [typeof step === 'string' ? {[step]: 1} : step, {'': 1}]);
  return decodeText(Float32Array.from(distributions.flatMap(step => ALPHABET.map(character => step[character] ?? 0))));
}

const readSteps = steps => chooseReading([decodeSteps(steps)]);

test('certain characters give their text with full confidence', () => {
  expect(readSteps([...'ANNA LEE'])).toEqual({text: 'ANNA LEE', confidence: 1, alternatives: []});
});

test('a character that repeats without a blank is read once', () => {
  const steps = ['A', 'A', 'L'].flatMap(step => ALPHABET.map(character => Number(character === step)));
  expect(chooseReading([decodeText(Float32Array.from(steps))]).text).toBe('AL');
});

test('the lexicon decides an unsure letter', () => {
  expect(readSteps([...'VELASQUE', {L: 0.7, Z: 0.3}]).text).toBe('VELASQUEZ');
});

test('the lexicon does not change a name that was read with certainty', () => {
  expect(readSteps([...'VELASQUEL']).text).toBe('VELASQUEL');
});

test('an unlikely space is kept between two names', () => {
  expect(readSteps([...'DANDRE', {'': 0.98, ' ': 0.02}, ...'TILLMAN']).text).toBe('DANDRE TILLMAN');
});

test('a character that no address has is replaced by the next likeliest', () => {
  expect(readSteps(['4', {中: 0.8, B: 0.2}]).text).toBe('4B');
});

test('two views that disagree give a low confidence', () => {
  const decodings = [decodeSteps([...'11', {C: 0.6, L: 0.4}]), decodeSteps([...'11', {C: 0.4, L: 0.6}])];
  expect(chooseReading(decodings).confidence).toBeLessThan(0.7);
});

test('a line with no characters has no text and no confidence', () => {
  expect(readSteps([''])).toEqual({text: '', confidence: 0, alternatives: []});
});
