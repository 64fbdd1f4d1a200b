import {CREDIT, getMiddleNames, getNameHalves, getUnspacedForms, listLabelNameHalves, type NameForm} from './nameForms';
import {hasInitialForName, isInitial, joinWords, type PersonName} from './personName';
import {getGivenNameCredit, getSpellingCredit, getSurnameCredit} from './wordCredit';

type CreditFunction = (labelText: string, rosterText: string) => number;

function scoreHalf(labelForms: NameForm[], rosterForms: NameForm[], getCredit: CreditFunction): number {
  const credits = labelForms.flatMap(labelForm =>
    rosterForms
      // Two names that share only a part are different: Min-jun and Min-seo.
      .filter(rosterForm => Math.max(labelForm.maxCredit, rosterForm.maxCredit) === CREDIT.exact)
      .map(rosterForm => getCredit(labelForm.text, rosterForm.text) * labelForm.maxCredit * rosterForm.maxCredit),
  );
  return Math.max(CREDIT.none, ...credits);
}

/** Returns the middle names of `name` if `otherName` has none of them, and otherwise an empty array. */
function listUnsharedMiddleNames(name: PersonName, otherName: PersonName): string[] {
  const otherTexts = otherName.words.flatMap(word => [word.text, ...word.parts]);
  const middleNames = getMiddleNames(name);
  const isPresent = (middleName: string) => otherTexts.some(text => getSurnameCredit(middleName, text) > 0);
  return middleNames.some(isPresent) ? [] : middleNames;
}

/** A missing middle name or generation costs nothing, but two different ones mean two people. */
function areContradictory(labelName: PersonName, rosterName: PersonName): boolean {
  const generations = new Set([labelName.generation, rosterName.generation]);
  if (generations.size === 2 && !generations.has(null)) return true;
  return (
    listUnsharedMiddleNames(labelName, rosterName).length > 0 &&
    listUnsharedMiddleNames(rosterName, labelName).length > 0
  );
}

/** The first and last words of "Ana Ruiz and Leo Park" or "Ana Ruiz Baker Hall" are not one person's name. */
function couldBeTwoNames(labelName: PersonName, rosterName: PersonName): boolean {
  return listUnsharedMiddleNames(labelName, rosterName).filter(text => !isInitial(text)).length >= 2;
}

function scoreHalves(labelName: PersonName, rosterName: PersonName): number {
  const rosterHalves = getNameHalves(rosterName);
  const hasSingleWord = labelName.words.length === 1 || rosterName.words.length === 1;
  const scores = listLabelNameHalves(labelName).map(labelHalves => {
    const givenCredit = scoreHalf(labelHalves.givenForms, rosterHalves.givenForms, getGivenNameCredit);
    const surnameCredit = scoreHalf(labelHalves.surnameForms, rosterHalves.surnameForms, getSurnameCredit);
    return (hasSingleWord ? Math.max(givenCredit, surnameCredit) : givenCredit + surnameCredit) / 2;
  });
  return Math.max(...scores);
}

function getEqualityCredit(labelText: string, rosterText: string): number {
  return labelText === rosterText ? CREDIT.exact : CREDIT.none;
}

function scoreUnspaced(labelName: PersonName, rosterName: PersonName): number {
  if (labelName.words.length <= 2 && hasInitialForName(labelName)) return 0;
  const labelForm = {text: joinWords(labelName.words), maxCredit: CREDIT.exact};
  // Joined to the surname, a short lookalike ("Ian" for "Lan") would pass for a long one.
  const getCredit = labelName.words.length === 1 ? getSpellingCredit : getEqualityCredit;
  return scoreHalf([labelForm], getUnspacedForms(rosterName), getCredit);
}

/** Returns the overlap of two names from 0 to 1, with the given name and the surname as equal halves. */
export function scoreName(labelName: PersonName, rosterName: PersonName): number {
  const maxHalvesScore = couldBeTwoNames(labelName, rosterName) ? (CREDIT.partial + CREDIT.exact) / 2 : 1;
  const halvesScore = Math.min(scoreHalves(labelName, rosterName), maxHalvesScore);
  const score = Math.max(halvesScore, scoreUnspaced(labelName, rosterName));
  return areContradictory(labelName, rosterName) ? Math.min(score, (CREDIT.weak + CREDIT.exact) / 2) : score;
}
