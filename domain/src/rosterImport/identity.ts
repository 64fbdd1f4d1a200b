import {getInitial, parsePersonName} from '../matching/personName';
import {normalizeUnit} from '../matching/unit';
import {areNamesEqual} from '../recipients/household';
import {splitWords} from '../text/normalize';
import type {RowIdentity} from './roster';

type Location = Pick<RowIdentity, 'building' | 'unit'>;

function isWordCovered(word: string, otherWords: string[]): boolean {
  return otherWords.some(other => other === word || other === getInitial(word) || getInitial(other) === word);
}

/**
 * Returns whether one name is the other, or a fuller form of it: "Leo Park" and "Leo J. Park", or "Ana Ruiz" and
 * "Ana Ruiz-Torres". Nicknames and near spellings are different names, because housemates can differ by as little.
 */
export function isSamePersonName(left: string, right: string): boolean {
  if (left === right || areNamesEqual(left, right)) return true;
  const [leftName, rightName] = [parsePersonName(left), parsePersonName(right)];
  const [leftGiven, ...leftOthers] = leftName.words;
  const [rightGiven, ...rightOthers] = rightName.words;
  if (!leftGiven || leftGiven.text !== rightGiven?.text || leftName.generation !== rightName.generation) return false;

  const leftWords = leftOthers.flatMap(word => word.parts);
  const rightWords = rightOthers.flatMap(word => word.parts);
  return (
    leftWords.every(word => isWordCovered(word, rightWords)) || rightWords.every(word => isWordCovered(word, leftWords))
  );
}

/** A spreadsheet drops the leading zeros of an id or a unit that it takes for a number. */
export function stripLeadingZeros(text: string): string {
  return text.replace(/^0+(?=\d+$)/, '');
}

function areDifferent(left: string | null, right: string | null, normalize: (text: string) => string): boolean {
  return left !== null && right !== null && normalize(left) !== normalize(right);
}

export function areIdsDifferent(left: string | null, right: string | null): boolean {
  return areDifferent(left, right, stripLeadingZeros);
}

/** A unit or a building that one side lacks is not a difference. */
export function areLocationsDifferent(left: Location, right: Location): boolean {
  return (
    areDifferent(left.unit, right.unit, normalizeUnit) ||
    areDifferent(left.building, right.building, building => splitWords(building).join(''))
  );
}

export function getNameAndUnitKey({name, unit}: Pick<RowIdentity, 'name' | 'unit'>): string {
  return `${splitWords(name).join('')}|${normalizeUnit(unit)}`;
}

/** Groups `values` by a key, and leaves out those whose key is `null`. */
export function indexBy<Value>(values: Iterable<Value>, getKey: (value: Value) => string | null): Map<string, Value[]> {
  const index = new Map<string, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    if (key === null) continue;
    const group = index.get(key) ?? [];
    group.push(value);
    index.set(key, group);
  }
  return index;
}
