/**
 * The index keys that find a label's candidates without reading the roster. Each key that decides a match combines two
 * facts (both halves of the name, or one half and the unit), so a common surname or a shared unit returns few people.
 * Keys are stored with each recipient: a change to their form needs every recipient written again.
 */
import type {Recipient} from '../recipients/recipient';
import type {ParsedAddressee} from './addressee';
import {getBusinessNames} from './businessName';
import {CREDIT, getNameHalves, getUnspacedForms, listLabelNameHalves, type NameForm} from './nameForms';
import {getNameVariants} from './nicknames';
import {hasInitialForName, isInitial, joinWords, parsePersonName, type PersonName} from './personName';
import {normalizeUnit} from './unit';
import {foldLookalikes} from './wordCredit';

const PREFIX_LENGTH = 3;

type MatchableRecipient = Pick<Recipient, 'name' | 'aliases' | 'unit' | 'businessName'>;

/** Leaves out the forms that cannot reach an automatic match without the unit and a complete other half. */
function getIndexedTexts(forms: NameForm[]): string[] {
  return forms.filter(form => form.maxCredit >= CREDIT.strong && !isInitial(form.text)).map(form => form.text);
}

function getPrefix(text: string): string {
  return foldLookalikes(text).slice(0, PREFIX_LENGTH);
}

function getHalfKeys(givenNames: string[], surnames: string[], unit: string): string[] {
  return [
    ...givenNames.flatMap(givenName => surnames.map(surname => `name:${getPrefix(givenName)}:${getPrefix(surname)}`)),
    ...(unit ? [...givenNames, ...surnames].map(text => `unit:${unit}:${getPrefix(text)}`) : []),
  ];
}

function getWholeTextKeys(texts: string[]): string[] {
  return texts.filter(Boolean).map(text => `text:${foldLookalikes(text)}`);
}

/** Broad keys, which find people when one half of the name is missing or misread. */
function getBroadKeys({words}: PersonName, unit: string): string[] {
  const endTexts = [words[0], words.at(-1)].flatMap(word => (word ? [foldLookalikes(word.text)] : []));
  const wordKeys = endTexts.flatMap((text, index) =>
    isInitial(text) ? [] : [`word:${text}`, `word:${text}:${endTexts[1 - index]?.charAt(0)}`],
  );
  return unit ? [...wordKeys, `unit:${unit}`] : wordKeys;
}

export function getRecipientMatchKeys(recipient: MatchableRecipient): string[] {
  const unit = normalizeUnit(recipient.unit);
  const nameKeys = [recipient.name, ...recipient.aliases].map(parsePersonName).flatMap(name => {
    const {givenForms, surnameForms} = getNameHalves(name);
    return [
      ...getHalfKeys(getIndexedTexts(givenForms), getIndexedTexts(surnameForms), unit),
      ...getWholeTextKeys(getUnspacedForms(name).map(form => form.text)),
      ...getBroadKeys(name, unit),
    ];
  });
  return [...new Set([...nameKeys, ...getWholeTextKeys(getBusinessNames(recipient))])];
}

/** Returns keys that together find every recipient who can score enough for an automatic match. */
export function getDecisiveKeys({name, unit, businessName}: ParsedAddressee): string[] {
  const halfKeys = listLabelNameHalves(name).flatMap(({givenForms, surnameForms}) => {
    const givenNames = getIndexedTexts(givenForms).flatMap(text => [text, ...getNameVariants(text)]);
    return getHalfKeys(givenNames, getIndexedTexts(surnameForms), normalizeUnit(unit));
  });
  const unspacedName = name.words.length <= 2 && hasInitialForName(name) ? '' : joinWords(name.words);
  return [...new Set([...halfKeys, ...getWholeTextKeys([unspacedName, businessName])])];
}

export function getSuggestionKeys({name, unit}: ParsedAddressee): string[] {
  return [...new Set(getBroadKeys(name, normalizeUnit(unit)))];
}
