import {splitWords} from '@postnook/domain/text/normalize';
import {computeMean, computeSum, findBest} from '../statistics';
import type {DecodedText, Reading} from './decodeText';

export interface RecognizedText {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

/** Readings that differ only in case, spaces, punctuation, or O and I for 0 and 1, give the same field. */
function getEquivalenceKey(text: string): string {
  return splitWords(text).join('').replaceAll('0', 'o').replace(/[1l]/g, 'i');
}

/** Returns the group of `readings` with the greatest total weight, among those that `getKey` makes. */
function findHeaviestGroup(readings: Reading[], getKey: (text: string) => string): Reading[] {
  const groups = new Map<string, Reading[]>();
  for (const reading of readings) {
    const key = getKey(reading.text);
    groups.set(key, [...(groups.get(key) ?? []), reading]);
  }
  return findBest([...groups.values()], sumWeights) ?? [];
}

function sumWeights(readings: Reading[]): number {
  return computeSum(readings.map(({weight}) => weight));
}

/** Chooses the text on which the decodings of one line agree most. Their disagreement lowers its confidence. */
export function chooseReading(decodings: DecodedText[]): RecognizedText {
  const readings = decodings.flatMap(decoding => decoding.readings);
  const equivalents = findHeaviestGroup(readings, getEquivalenceKey);
  const [best] = findHeaviestGroup(equivalents, text => text);
  if (!best?.text) return {text: '', confidence: 0};
  const agreement = sumWeights(equivalents) / sumWeights(readings);
  const legibility = computeMean(decodings.map(decoding => decoding.legibility));
  return {text: best.text, confidence: legibility * Math.sqrt(agreement)};
}
