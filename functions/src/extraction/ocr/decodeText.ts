import {mean, sum} from 'es-toolkit';
import {scoreWord} from '../patterns/lexicon';

/** The characters of addresses and tracking numbers, including the full-width punctuation that the network prefers. */
const LABEL_CHARACTER = /^[A-Za-z\dÀ-ÖØ-öø-ž#&'()*,./:@ （），：-]?$/;
const WORD_CHARACTER = /[\p{L}\d]/u;
/** The network was trained mostly on Chinese, and underrates the space between Latin words by about this factor. */
const SPACE_BOOST = 10;
/** Of crowded characters the network drops one more often than it invents one. */
const CHARACTER_BOOST = 2;
const MIN_CHARACTER_PROBABILITY = 0.004;
const MAX_BRANCH_COUNT = 5;
const BEAM_WIDTH = 24;
const MIN_RELATIVE_WEIGHT = 0.001;

export interface Reading {
  text: string;
  /** The network's probability of `text`, multiplied by the preference for its length and its words. */
  weight: number;
}

export interface DecodedText {
  readings: Reading[];
  /** From 0 to 1: the average probability of the likeliest character, over the steps that hold one. */
  legibility: number;
}

/** A character that one step along the line may hold. The empty character is the CTC blank. */
interface Option {
  character: string;
  probability: number;
}

interface Hypothesis extends Reading {
  /** The unfinished word at the end of `text`, which is not yet in `weight`. */
  word: string;
  /** CTC reads a character that repeats without a blank between as one. */
  previousCharacter: string;
}

function extendHypothesis(hypothesis: Hypothesis, {character, probability}: Option): Hypothesis {
  const {text, word, previousCharacter} = hypothesis;
  const weight = hypothesis.weight * probability;
  const isRedundantSpace = character === ' ' && (text === '' || text.endsWith(' '));
  if (character === '' || character === previousCharacter || isRedundantSpace) {
    return {text, word, weight, previousCharacter: character};
  }
  return WORD_CHARACTER.test(character)
    ? {text: text + character, word: word + character, weight: weight * CHARACTER_BOOST, previousCharacter: character}
    : {text: text + character, word: '', weight: weight * Math.exp(scoreWord(word)), previousCharacter: character};
}

/** Merges the hypotheses that have the same text and state, and keeps the heaviest. */
function pruneBeam(hypotheses: Hypothesis[]): Hypothesis[] {
  const merged = new Map<string, Hypothesis>();
  for (const hypothesis of hypotheses) {
    const key = `${hypothesis.text}\n${hypothesis.previousCharacter}`;
    merged.set(key, {...hypothesis, weight: hypothesis.weight + (merged.get(key)?.weight ?? 0)});
  }
  const ranked = [...merged.values()].sort((first, second) => second.weight - first.weight);
  const minWeight = (ranked[0]?.weight ?? 0) * MIN_RELATIVE_WEIGHT;
  return ranked.slice(0, BEAM_WIDTH).filter(({weight}) => weight >= minWeight);
}

/** Returns the likeliest characters of one step, with their probabilities normalised over the label's characters. */
function listOptions(stepProbabilities: Float32Array, characters: [number, string][]): Option[] {
  const options: Option[] = [];
  for (const [index, character] of characters) {
    const probability = (stepProbabilities[index] ?? 0) * (character === ' ' ? SPACE_BOOST : 1);
    if (probability >= MIN_CHARACTER_PROBABILITY) options.push({character, probability});
  }
  if (options.length === 0) return [{character: '', probability: 1}];
  const total = Math.max(1, sum(options.map(({probability}) => probability)));
  return options
    .sort((first, second) => second.probability - first.probability)
    .slice(0, MAX_BRANCH_COUNT)
    .map(({character, probability}) => ({character, probability: probability / total}));
}

/**
 * Returns a CTC beam-search decoder for the recogniser's output, which has one probability for each step and each entry
 * of `alphabet`. Where the network is unsure, the lexicon decides; it cannot add a character that the network rules out.
 */
export function createTextDecoder(alphabet: string[]): (probabilities: Float32Array) => DecodedText {
  const characters = [...alphabet.entries()]
    .filter(([, character]) => LABEL_CHARACTER.test(character))
    .map(([index, character]): [number, string] => [index, character.normalize('NFKC')]);

  return probabilities => {
    const steps: Option[][] = [];
    for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
      steps.push(listOptions(probabilities.subarray(offset, offset + alphabet.length), characters));
    }
    let beam: Hypothesis[] = [{text: '', word: '', weight: 1, previousCharacter: ''}];
    for (const options of steps) {
      beam = pruneBeam(beam.flatMap(hypothesis => options.map(option => extendHypothesis(hypothesis, option))));
    }
    const characterProbabilities = steps.flatMap(([best]) => (best?.character.trim() ? best.probability : []));
    return {
      readings: beam.map(({text, word, weight}) => ({text: text.trim(), weight: weight * Math.exp(scoreWord(word))})),
      legibility: characterProbabilities.length > 0 ? mean(characterProbabilities) : 0,
    };
  };
}
