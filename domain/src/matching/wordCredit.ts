import {distance} from 'fastest-levenshtein';
import {CREDIT} from './nameForms';
import {getNameVariants} from './nicknames';
import {getInitial, isInitial} from './personName';

const LOOKALIKES: Record<string, string> = {rn: 'm', vv: 'w', l: 'i', 1: 'i', 0: 'o', q: 'o', 5: 's', 8: 'b', v: 'u'};
const LOOKALIKE_PATTERN = new RegExp(Object.keys(LOOKALIKES).join('|'), 'g');

/** Endings that turn one given name into another: Daniel and Danielle, Joseph and Josephine. */
const GIVEN_NAME_ENDING_PATTERN = /^(?:.|[ln]+[ae]|i[ae]|[ai]n+[ae]|ett[ae]|ah)$/;

/** Maps the characters that OCR confuses to one of them. `text` is normalized. */
export function foldLookalikes(text: string): string {
  return text.replace(LOOKALIKE_PATTERN, characters => LOOKALIKES[characters] ?? characters);
}

export function getSpellingCredit(labelText: string, rosterText: string): number {
  if (labelText === rosterText) return CREDIT.exact;
  if (foldLookalikes(labelText) !== foldLookalikes(rosterText)) return CREDIT.none;
  // Short names that look alike can be different names: Ian and Lan, Amie and Arnie.
  const couldBeOtherName = Math.min(labelText.length, rosterText.length) < 5 && !/\d/.test(labelText);
  return couldBeOtherName ? CREDIT.partial : CREDIT.lookalike;
}

function getInitialCredit(labelText: string, rosterText: string): number {
  const labelInitial = getInitial(labelText).replace(/\d/, foldLookalikes);
  return labelInitial === getInitial(rosterText) ? CREDIT.partial : CREDIT.none;
}

function countEdits(labelText: string, rosterText: string): number {
  return distance(foldLookalikes(labelText), foldLookalikes(rosterText));
}

function isTruncatedGivenName(labelText: string, rosterText: string): boolean {
  const ending = rosterText.slice(labelText.length);
  return labelText.length >= 5 && rosterText.startsWith(labelText) && !GIVEN_NAME_ENDING_PATTERN.test(ending);
}

/** Given names that differ at either end are usually two names (Jason and Mason, Maria and Mario), not a slip. */
function isMisreadGivenName(labelText: string, rosterText: string): boolean {
  const hasSameEnds = labelText[0] === rosterText[0] && labelText.slice(-2) === rosterText.slice(-2);
  return rosterText.length >= 6 && hasSameEnds && countEdits(labelText, rosterText) === 1;
}

export function getGivenNameCredit(labelText: string, rosterText: string): number {
  if (isInitial(labelText) || isInitial(rosterText)) return getInitialCredit(labelText, rosterText);
  const spellingCredit = getSpellingCredit(labelText, rosterText);
  if (spellingCredit > 0) return spellingCredit;

  const variants = getNameVariants(labelText);
  if (variants.includes(rosterText)) return CREDIT.strong;
  const isKnownName = variants.length > 0;
  const isDamaged = isTruncatedGivenName(labelText, rosterText) || isMisreadGivenName(labelText, rosterText);
  return isDamaged && !isKnownName ? CREDIT.partial : CREDIT.none;
}

export function getSurnameCredit(labelText: string, rosterText: string): number {
  if (isInitial(labelText) || isInitial(rosterText)) return getInitialCredit(labelText, rosterText);
  const spellingCredit = getSpellingCredit(labelText, rosterText);
  if (spellingCredit > 0) return spellingCredit;

  // A short beginning is often a surname of its own: Martin and Martinez, Williams and Williamson.
  if (labelText.length >= 4 && foldLookalikes(rosterText).startsWith(foldLookalikes(labelText))) {
    return labelText.length >= 10 ? CREDIT.strong : CREDIT.partial;
  }
  const maxEditCount = Math.min(2, Math.floor(rosterText.length / 5));
  return countEdits(labelText, rosterText) <= maxEditCount ? CREDIT.partial : CREDIT.none;
}
