import {splitWords} from '../text/normalize';
import {foldLookalikes} from './wordCredit';

const DESIGNATORS = new Set(
  'apartment apt box flat hub mailbox no number office pmb rm room ste suite unit'.split(' '),
);

/** Splits a unit into runs of letters and of digits: "Apt 04-B" is ["4", "b"]. */
function splitUnit(unit: string): string[] {
  return splitWords(unit)
    .flatMap(word => word.match(/\d+|\D+/g) ?? [])
    .filter(run => !DESIGNATORS.has(run))
    .map(run => run.replace(/^0+(?=\d)/, ''));
}

/** Returns the form in which equal units compare equal; it is empty for a missing unit. */
export function normalizeUnit(unit: string | null | undefined): string {
  return splitUnit(unit ?? '').join('');
}

/** `inconclusive` is a missing unit, a part of the other ("240" and "North 240"), or a lookalike ("48" and "4B"). */
export function compareUnits(labelUnit: string, rosterUnit: string): 'equal' | 'inconclusive' | 'different' {
  const [labelRuns, rosterRuns] = [splitUnit(labelUnit), splitUnit(rosterUnit)];
  const [labelText, rosterText] = [labelRuns.join(''), rosterRuns.join('')];
  if (labelText !== '' && labelText === rosterText) return 'equal';

  const isSubset = labelRuns.every(run => rosterRuns.includes(run)) || rosterRuns.every(run => labelRuns.includes(run));
  return isSubset || foldLookalikes(labelText) === foldLookalikes(rosterText) ? 'inconclusive' : 'different';
}
