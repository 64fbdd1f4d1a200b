import {maxBy} from 'es-toolkit/array';
import {distance} from 'fastest-levenshtein';
import type {LabelField} from '../labels/labelFields';
import type {NameSpan} from '../labels/nameSpan';
import type {Recipient} from '../recipients/recipient';
import {namesOtherBuilding} from './building';
import {normalizeBusinessName} from './businessName';
import {CREDIT, getUnspacedForms} from './nameForms';
import {joinWords, parsePersonName, type PersonName} from './personName';
import {listPersonNames, listRecipientNames, type RecipientName} from './recipientNames';
import {scoreName} from './scoreName';
import {compareUnits, type UnitComparison} from './unit';
import {getSpellingCredit} from './wordCredit';

export const AUTO_MATCH_THRESHOLD = 0.85;
export const HALF_NAME_SCORE = 0.5;
const UNIT_BONUS = 0.1;
const MIN_GUESSED_NAME_LENGTH = 10;
const MIN_OTHER_GUESS_COUNT = 2;

interface NameMatch {
  /** The span's text, or the alternative reading of it that scored more. */
  labelText: string;
  matchedName: RecipientName;
  /** True when the two texts were compared as the names of businesses. */
  isBusiness: boolean;
  nameScore: number;
}

export interface ScoredRecipient extends NameMatch {
  span: NameSpan;
  recipient: Recipient;
  /** `nameScore` plus the unit's bonus, capped at 1. */
  score: number;
  /** The unit of the label that fits the recipient's best. */
  labelUnit: LabelField | undefined;
  unitComparison: UnitComparison;
  /** From 0 to 1, by edit distance. It orders suggestions and can prevent a match, but never makes one. */
  similarity: number;
}

function listCompleteTexts(name: PersonName): string[] {
  return getUnspacedForms(name).flatMap(({text, maxCredit}) => (maxCredit === CREDIT.exact ? [text] : []));
}

/** Compares `labelName` with `otherNames`, with and without their middle names, and in either order. */
export function getNameSimilarity(labelName: string, otherNames: string[]): number {
  const otherTexts = otherNames.map(parsePersonName).flatMap(listCompleteTexts);
  const similarities = listCompleteTexts(parsePersonName(labelName)).flatMap(labelText =>
    otherTexts.map(text => 1 - distance(labelText, text) / Math.max(labelText.length, text.length)),
  );
  return Math.max(0, ...similarities);
}

export function scoreBusinessName(labelText: string, businessName: string): number {
  const labelBusiness = normalizeBusinessName(labelText);
  return labelBusiness ? getSpellingCredit(labelBusiness, normalizeBusinessName(businessName)) : 0;
}

/** Tells whether the recogniser made several guesses at one letter of `name`, and agreed with it on all the others. */
function hasOneUnreadLetter({text, alternatives}: NameSpan, name: PersonName): boolean {
  const nameText = joinWords(name.words);
  const isOneEditAway = (reading: string) => distance(joinWords(parsePersonName(reading).words), nameText) === 1;
  return (
    nameText.length >= MIN_GUESSED_NAME_LENGTH &&
    isOneEditAway(text) &&
    alternatives.filter(isOneEditAway).length >= MIN_OTHER_GUESS_COUNT
  );
}

/** Compares each reading of `span` with `matchedName`. A roster may hold a business in its name column. */
function listNameMatches(span: NameSpan, matchedName: RecipientName): NameMatch[] {
  const personName = matchedName.kind === 'business' ? null : parsePersonName(matchedName.text);
  const minPersonScore = personName && hasOneUnreadLetter(span, personName) ? CREDIT.lookalike : 0;
  return [span.text, ...span.alternatives].map((labelText, index) => {
    const credit = index === 0 ? CREDIT.exact : CREDIT.lookalike;
    const personScore = personName ? Math.max(minPersonScore, scoreName(parsePersonName(labelText), personName)) : 0;
    const businessScore =
      !personName || span.kind === 'organisation' ? scoreBusinessName(labelText, matchedName.text) : 0;
    const nameScore = credit * Math.max(personScore, businessScore);
    return {labelText, matchedName, isBusiness: businessScore > personScore, nameScore};
  });
}

const UNIT_RANKS: Record<UnitComparison, number> = {equal: 2, inconclusive: 1, different: 0};

/** Returns whether the label names only the business of `recipient`, who is its mail contact. */
export function isMailContactMatch({isMailContact, archived}: Recipient, {matchedName, nameScore}: NameMatch): boolean {
  return isMailContact && !archived && matchedName.kind === 'business' && nameScore >= AUTO_MATCH_THRESHOLD;
}

function scoreRecipient(span: NameSpan, recipient: Recipient, match: NameMatch, buildings: string[]): ScoredRecipient {
  const compareUnit = (unit?: LabelField) => compareUnits(unit?.value ?? '', recipient.unit ?? '');
  const labelUnit = maxBy(span.units, unit => UNIT_RANKS[compareUnit(unit)]);
  let unitComparison = compareUnit(labelUnit);
  if (unitComparison === 'equal' && labelUnit && recipient.building) {
    if (namesOtherBuilding(span, labelUnit.value, recipient.building, buildings)) unitComparison = 'inconclusive';
  }
  // A business's mail can carry the unit of any of its members.
  if (unitComparison === 'different' && isMailContactMatch(recipient, match)) unitComparison = 'inconclusive';
  const score = Math.min(1, match.nameScore + (unitComparison === 'equal' ? UNIT_BONUS : 0));
  return {
    ...match,
    span,
    recipient,
    // Rounded, so that floating-point error cannot decide a comparison with the threshold.
    score: Math.round(score * 100) / 100,
    labelUnit,
    unitComparison,
    similarity: getNameSimilarity(span.text, listPersonNames(recipient)),
  };
}

/** A saved spelling belongs to one person: it ends others' nickname credit, and earns none for another's exact name. */
function isSuperseded(match: NameMatch, exactMatch: NameMatch): boolean {
  return match.nameScore < 1 && [match, exactMatch].some(({matchedName}) => matchedName.kind === 'alias');
}

function areColleagues(left: Recipient, right: Recipient): boolean {
  return normalizeBusinessName(left.businessName) === normalizeBusinessName(right.businessName);
}

/** Scores each of `candidates` by the name of theirs that fits `span` best. A business's name is its mail contact's. */
export function scoreRecipients(span: NameSpan, candidates: Recipient[]): ScoredRecipient[] {
  const matchLists = candidates.map(recipient => ({
    recipient,
    matches: listRecipientNames(recipient).flatMap(name => listNameMatches(span, name)),
  }));
  const exactMatches = matchLists.flatMap(({matches}) => matches.filter(({nameScore}) => nameScore === 1));
  const mailContacts = matchLists
    .filter(({recipient, matches}) => matches.some(match => isMailContactMatch(recipient, match)))
    .map(({recipient}) => recipient);
  const buildings = candidates.flatMap(({building}) => building ?? []);

  return matchLists.flatMap(({recipient, matches}) => {
    const hasOtherContact =
      !mailContacts.includes(recipient) && mailContacts.some(contact => areColleagues(contact, recipient));
    const limitScore = (match: NameMatch) =>
      (hasOtherContact && match.matchedName.kind === 'business') ||
      exactMatches.some(exactMatch => isSuperseded(match, exactMatch))
        ? {...match, nameScore: Math.min(match.nameScore, HALF_NAME_SCORE)}
        : match;
    const bestMatch = maxBy(matches.map(limitScore), ({nameScore}) => nameScore);
    return bestMatch ? scoreRecipient(span, recipient, bestMatch, buildings) : [];
  });
}
