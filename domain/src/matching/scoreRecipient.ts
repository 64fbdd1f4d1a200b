import {distance} from 'fastest-levenshtein';
import type {Recipient} from '../recipients/recipient';
import type {ParsedAddressee} from './addressee';
import {getBusinessNames} from './businessName';
import {CREDIT, getUnspacedForms} from './nameForms';
import {parsePersonName, type PersonName} from './personName';
import {scoreName} from './scoreName';
import {compareUnits} from './unit';
import {getSpellingCredit} from './wordCredit';

const UNIT_BONUS = 0.1;

export interface ScoredRecipient {
  recipient: Recipient;
  /** The name's score plus the unit's bonus, capped at 1. */
  score: number;
  nameScore: number;
  unitComparison: ReturnType<typeof compareUnits>;
  /** From 0 to 1, by edit distance. It orders suggestions and can prevent a match, but never makes one. */
  similarity: number;
}

function getSimilarity(left: string, right: string): number {
  return 1 - distance(left, right) / Math.max(left.length, right.length, 1);
}

function listCompleteTexts(name: PersonName): string[] {
  return getUnspacedForms(name).flatMap(({text, maxCredit}) => (maxCredit === CREDIT.exact ? [text] : []));
}

/** Compares the names with and without their middle names, and in either order. */
function getNameSimilarity(labelName: PersonName, rosterNames: PersonName[]): number {
  const rosterTexts = rosterNames.flatMap(listCompleteTexts);
  const similarities = listCompleteTexts(labelName).flatMap(labelText =>
    rosterTexts.map(rosterText => getSimilarity(labelText, rosterText)),
  );
  return Math.max(0, ...similarities);
}

function scoreBusiness({businessName}: ParsedAddressee, recipient: Recipient): number {
  if (!businessName) return 0;
  return Math.max(...getBusinessNames(recipient).map(text => getSpellingCredit(businessName, text)));
}

export function scoreRecipient(addressee: ParsedAddressee, recipient: Recipient): ScoredRecipient {
  const names = [recipient.name, ...recipient.aliases].map(parsePersonName);
  const nameScore = Math.max(
    scoreBusiness(addressee, recipient),
    ...names.map(name => scoreName(addressee.name, name)),
  );
  const unitComparison = compareUnits(addressee.unit, recipient.unit ?? '');
  const score = Math.min(1, nameScore + (unitComparison === 'equal' ? UNIT_BONUS : 0));
  return {
    recipient,
    // Rounded, so that floating-point error cannot decide a comparison with the threshold.
    score: Math.round(score * 100) / 100,
    nameScore,
    unitComparison,
    similarity: getNameSimilarity(addressee.name, names),
  };
}
