/**
 * The index keys that find a label's candidates without reading the roster. Each key that decides a match combines two
 * facts (both halves of the name, or one half and the unit), so a common surname or a shared unit returns few people.
 * Keys are stored with each recipient: a change to their form needs every recipient written again.
 */
import type {NameSpan} from '../labels/nameSpan';
import type {Recipient} from '../recipients/recipient';
import {normalizeBusinessName} from './businessName';
import {CREDIT, getNameHalves, getUnspacedForms, listLabelNameHalves, type NameForm} from './nameForms';
import {getNameVariants} from './nicknames';
import {getInitial, hasInitialForName, isInitial, joinWords, parsePersonName, type PersonName} from './personName';
import {listPersonNames, listRecipientNames, type NamedRecipient} from './recipientNames';
import {normalizeUnit} from './unit';
import {foldLookalikes} from './wordCredit';

const PREFIX_LENGTH = 3;

type MatchableRecipient = NamedRecipient & Pick<Recipient, 'unit' | 'isMailContact'>;

/** Leaves out the forms that cannot reach an automatic match without the unit and a complete other half. */
function getIndexedTexts(forms: NameForm[]): string[] {
  return forms.filter(form => form.maxCredit >= CREDIT.strong && !isInitial(form.text)).map(form => form.text);
}

function getPrefix(text: string): string {
  return [...foldLookalikes(text)].slice(0, PREFIX_LENGTH).join('');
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
    isInitial(text) ? [] : [`word:${text}`, `word:${text}:${getInitial(endTexts[1 - index] ?? '')}`],
  );
  return unit ? [...wordKeys, `unit:${unit}`] : wordKeys;
}

/** Finds the mail contact of a business that has more members than one query returns. */
export function getMailContactKey(businessName: string): string {
  return `contact:${foldLookalikes(normalizeBusinessName(businessName))}`;
}

export function getRecipientMatchKeys(recipient: MatchableRecipient): string[] {
  const unit = normalizeUnit(recipient.unit);
  const nameKeys = listPersonNames(recipient)
    .map(parsePersonName)
    .flatMap(name => {
      const {givenForms, surnameForms} = getNameHalves(name);
      return [
        ...getHalfKeys(getIndexedTexts(givenForms), getIndexedTexts(surnameForms), unit),
        ...getWholeTextKeys(getUnspacedForms(name).map(form => form.text)),
        ...getBroadKeys(name, unit),
      ];
    });
  const businessNames = listRecipientNames(recipient).map(({text}) => normalizeBusinessName(text));
  const {isMailContact, businessName} = recipient;
  const contactKeys = isMailContact && businessName ? [getMailContactKey(businessName)] : [];
  return [...new Set([...nameKeys, ...getWholeTextKeys(businessNames), ...contactKeys])];
}

function getReadingKeys(text: string, units: string[]): string[] {
  const name = parsePersonName(text);
  const halfKeys = listLabelNameHalves(name).flatMap(({givenForms, surnameForms}) => {
    const givenNames = getIndexedTexts(givenForms).flatMap(givenName => [givenName, ...getNameVariants(givenName)]);
    return units.flatMap(unit => getHalfKeys(givenNames, getIndexedTexts(surnameForms), unit));
  });
  const unspacedName = name.words.length <= 2 && hasInitialForName(name) ? '' : joinWords(name.words);
  return [...halfKeys, ...getWholeTextKeys([unspacedName, normalizeBusinessName(text)])];
}

/** Returns keys that together find every recipient who can score enough for an automatic match. */
export function getDecisiveKeys({text, alternatives, units}: NameSpan): string[] {
  const unitKeys = units.length > 0 ? units.map(({value}) => normalizeUnit(value)) : [''];
  return [...new Set([text, ...alternatives].flatMap(reading => getReadingKeys(reading, unitKeys)))];
}

export function getSuggestionKeys({text, units: [unit]}: NameSpan): string[] {
  return [...new Set(getBroadKeys(parsePersonName(text), normalizeUnit(unit?.value)))];
}
