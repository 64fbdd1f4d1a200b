import {computeMean} from '../statistics';

/** The network was trained mostly on Chinese, and gives the space between Latin words a low probability. */
const SPACE_THRESHOLD = 0.05;
const LATIN_CHARACTER = /^[!-~À-ÖØ-öø-ž（），：＃]?$/;

export interface RecognizedText {
  text: string;
  /** From 0 to 1: the mean of the characters' average probability and their lowest one. */
  confidence: number;
}

/** Returns a greedy CTC decoder for the recogniser's output that considers only Latin characters. */
export function createTextDecoder(alphabet: string[]): (probabilities: Float32Array) => RecognizedText {
  const latinIndexes = [...alphabet.keys()].filter(index => LATIN_CHARACTER.test(alphabet[index] ?? ' '));

  return probabilities => {
    let text = '';
    let previousIndex = 0;
    let hasPendingSpace = false;
    const characterProbabilities: number[] = [];
    for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
      const getProbability = (index: number) => probabilities[offset + index] ?? 0;
      const index = latinIndexes.reduce((best, next) => (getProbability(next) > getProbability(best) ? next : best));
      const spaceProbability = getProbability(alphabet.length - 1);
      const isSpace = spaceProbability > getProbability(index);
      if (index === 0 || isSpace) {
        hasPendingSpace ||= spaceProbability > SPACE_THRESHOLD;
      } else if (index === previousIndex) {
        characterProbabilities.push(Math.max(characterProbabilities.pop() ?? 0, getProbability(index)));
      } else {
        text += `${hasPendingSpace ? ' ' : ''}${alphabet[index]}`;
        characterProbabilities.push(getProbability(index));
        hasPendingSpace = false;
      }
      previousIndex = isSpace ? 0 : index;
    }
    const confidence = text ? (computeMean(characterProbabilities) + Math.min(...characterProbabilities)) / 2 : 0;
    return {text: text.normalize('NFKC').trim(), confidence};
  };
}
