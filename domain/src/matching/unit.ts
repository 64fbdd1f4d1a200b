import {splitWords} from '../text/normalize';
import {foldLookalikes} from './wordCredit';

const DESIGNATORS = new Set(
  'apartment apt box flat hub mailbox no number office pmb rm room ste suite unit'.split(' '),
);

/** Splits a unit into runs of letters and of digits: "Apt 04-B" is ["4", "b"]. */
export function splitUnit(unit: string): string[] {
  return splitWords(unit)
    .flatMap(word => word.match(/\d+|\D+/g) ?? [])
    .filter(run => !DESIGNATORS.has(run))
    .map(run => run.replace(/^0+(?=\d)/, ''));
}

/** Returns the letters and digits of a unit, for an index key; it is empty for a missing unit. */
export function normalizeUnit(unit: string | null | undefined): string {
  return splitUnit(unit ?? '').join('');
}

export type UnitComparison = 'equal' | 'inconclusive' | 'different';

const listNumbers = (runs: string[]) => runs.filter(run => /\d/.test(run));

/**
 * `inconclusive` is a missing unit, a part of the other ("240" and "North 240"), a lookalike ("48" and "4B"), or the
 * same digits with a separator on one side only ("123" and "1-23"). "1-23" and "12-3" are `different`.
 */
export function compareUnits(labelUnit: string, rosterUnit: string): UnitComparison {
  const [labelRuns, rosterRuns] = [splitUnit(labelUnit), splitUnit(rosterUnit)];
  const [labelText, rosterText] = [labelRuns.join(''), rosterRuns.join('')];
  if (labelText !== '' && labelText === rosterText) {
    const [labelNumbers, rosterNumbers] = [listNumbers(labelRuns), listNumbers(rosterRuns)];
    if (labelNumbers.join() === rosterNumbers.join()) return 'equal';
    return labelNumbers.length > 1 && rosterNumbers.length > 1 ? 'different' : 'inconclusive';
  }

  const isSubset = labelRuns.every(run => rosterRuns.includes(run)) || rosterRuns.every(run => labelRuns.includes(run));
  return isSubset || foldLookalikes(labelText) === foldLookalikes(rosterText) ? 'inconclusive' : 'different';
}
