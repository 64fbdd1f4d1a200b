import type {NameSpan} from '../labels/nameSpan';
import {splitUnit} from './unit';
import {foldLookalikes} from './wordCredit';

const BUILDING_WORDS = new Set('bldg building hall house lodge manor quad residence tower towers'.split(' '));

/** Returns the form in which "Baker Hall" and "BAKER" compare equal. */
function getBuildingKey(words: string[]): string {
  return foldLookalikes(words.filter(word => !BUILDING_WORDS.has(word) && word !== 'the').join(''));
}

/** Removes one occurrence of each of `removedWords`. */
function removeWords(words: string[], removedWords: string[]): string[] {
  return removedWords.reduce((remainingWords, removedWord) => {
    const removedIndex = remainingWords.indexOf(removedWord);
    return remainingWords.filter((_, index) => index !== removedIndex);
  }, words);
}

/** Returns the words of each line of the span's block, without the span's name and without `unit`. */
function listLineWords({text, blockLines = []}: NameSpan, unit: string): string[][] {
  const [nameWords, unitWords] = [splitUnit(text), splitUnit(unit)];
  const removeIfPresent = (words: string[], removedWords: string[]) =>
    removedWords.every(word => words.includes(word)) ? removeWords(words, removedWords) : words;
  return blockLines.map(line => removeIfPresent(removeIfPresent(splitUnit(line), nameWords), unitWords));
}

/**
 * Returns whether the address of `span` names a building, and not `building`. A line names one when it has a word such
 * as "Hall", or is one of `knownBuildings`.
 */
export function namesOtherBuilding(span: NameSpan, unit: string, building: string, knownBuildings: string[]): boolean {
  const lines = listLineWords(span, unit);
  const lineKeys = lines.map(getBuildingKey).filter(Boolean);
  const isNamed = (name: string) => lineKeys.includes(getBuildingKey(splitUnit(name)));
  if (isNamed(building)) return false;
  return knownBuildings.some(isNamed) || lines.flat().some(word => BUILDING_WORDS.has(word));
}
