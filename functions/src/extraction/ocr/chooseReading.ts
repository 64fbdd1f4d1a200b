import {splitWords} from '@postnook/domain/text/normalize';
import {mean, sum} from 'es-toolkit';
import type {DecodedText, Reading} from './decodeText';

const MAX_ALTERNATIVE_COUNT = 4;
const MIN_ALTERNATIVE_LIKELIHOOD = 0.02;

export interface TextAlternative {
  text: string;
  /** Its probability as a fraction of the best reading's. */
  likelihood: number;
}

export interface RecognizedText {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** Other readings of the line that the recogniser finds plausible, likeliest first. */
  alternatives: TextAlternative[];
}

/** Readings that differ only in case, spaces, punctuation, or O and I for 0 and 1, give the same field. */
function getEquivalenceKey(text: string): string {
  return splitWords(text).join('').replaceAll('0', 'o').replace(/[1l]/g, 'i');
}

/** Groups `readings` by `getKey`, the group with the greatest total weight first. */
function groupReadings(readings: Reading[], getKey: (text: string) => string): Reading[][] {
  const groups = new Map<string, Reading[]>();
  for (const reading of readings) {
    const key = getKey(reading.text);
    groups.set(key, [...(groups.get(key) ?? []), reading]);
  }
  return [...groups.values()].sort((first, second) => sumWeights(second) - sumWeights(first));
}

function sumWeights(readings: Reading[]): number {
  return sum(readings.map(({weight}) => weight));
}

function getLikeliestText(readings: Reading[]): string {
  return groupReadings(readings, text => text)[0]?.[0]?.text ?? '';
}

/** Chooses the text on which the decodings of one line agree most. Their disagreement lowers its confidence. */
export function chooseReading(decodings: DecodedText[]): RecognizedText {
  const readings = decodings.flatMap(decoding => decoding.readings);
  const [equivalents = [], ...otherGroups] = groupReadings(readings, getEquivalenceKey);
  const text = getLikeliestText(equivalents);
  if (!text) return {text: '', confidence: 0, alternatives: []};
  const alternatives = otherGroups
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(group => ({text: getLikeliestText(group), likelihood: sumWeights(group) / sumWeights(equivalents)}))
    .filter(({likelihood}) => likelihood >= MIN_ALTERNATIVE_LIKELIHOOD);
  const agreement = sumWeights(equivalents) / sumWeights(readings);
  const legibility = mean(decodings.map(decoding => decoding.legibility));
  return {text, confidence: legibility * Math.sqrt(agreement), alternatives};
}

export function isSameText(first: string, second: string): boolean {
  return getEquivalenceKey(first) === getEquivalenceKey(second);
}
