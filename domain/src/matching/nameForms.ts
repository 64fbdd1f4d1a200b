import {getInitial, isInitial, joinWords, type NameWord, type PersonName} from './personName';

/**
 * What a half of a name earns, from 0 to 1. With the other half exact, `strong` scores 0.9 and matches by itself,
 * `partial` scores 0.8 and needs the unit, and `weak` only ranks a suggestion.
 */
export const CREDIT = {exact: 1, lookalike: 0.9, strong: 0.8, partial: 0.6, weak: 0.4, none: 0} as const;

/** One way to write a half of a name, and the most that a match with it earns. */
export interface NameForm {
  text: string;
  maxCredit: number;
}

export interface NameHalves {
  givenForms: NameForm[];
  surnameForms: NameForm[];
}

function createForms(texts: string[], maxCredit: number): NameForm[] {
  return texts.map(text => ({text, maxCredit}));
}

/** "de la Cruz" is complete as "delacruz" and as "cruz". */
function getCompleteForms(word: NameWord | undefined): NameForm[] {
  return word ? createForms([...new Set([word.text, word.parts.join('')])], CREDIT.exact) : [];
}

function getHyphenatedParts(word: NameWord | undefined): string[] {
  return word && word.parts.length > 1 ? word.parts.filter(part => !isInitial(part)) : [];
}

export function getMiddleNames({words}: PersonName): string[] {
  return words.slice(1, -1).map(word => word.text);
}

/** Splits a name in its written order. A middle word may be a second given name or the first of two surnames. */
export function getNameHalves(name: PersonName): NameHalves {
  const {words} = name;
  const middleNames = getMiddleNames(name).filter(text => !isInitial(text));
  const hasMiddleNames = middleNames.length > 0;
  return {
    givenForms: [
      ...getCompleteForms(words[0]),
      ...createForms(hasMiddleNames ? [joinWords(words.slice(0, 2))] : [], CREDIT.exact),
      ...createForms(getHyphenatedParts(words[0]).slice(0, 1), CREDIT.partial),
      ...createForms(middleNames, CREDIT.weak),
    ],
    surnameForms: [
      ...getCompleteForms(words.at(-1)),
      ...createForms(hasMiddleNames ? [joinWords(words.slice(-2))] : [], CREDIT.exact),
      ...createForms(getHyphenatedParts(words.at(-1)), CREDIT.strong),
      ...createForms(middleNames, CREDIT.partial),
    ],
  };
}

/** Splits a label's name in its written order and with the surname first, which a leading initial rules out. */
export function listLabelNameHalves(name: PersonName): NameHalves[] {
  const [firstWord, secondWord] = name.words;
  if (!firstWord || !secondWord || isInitial(firstWord.text)) return [getNameHalves(name)];
  const givenForms = [...new Set([secondWord, name.words.at(-1)])].flatMap(getCompleteForms);
  return [getNameHalves(name), {givenForms, surnameForms: getCompleteForms(firstWord)}];
}

/** Returns the ways that a recipient's name reads when its spaces are lost. */
export function getUnspacedForms({words}: PersonName): NameForm[] {
  const [given, surname] = [words[0]?.text, words.at(-1)?.text];
  if (!given || !surname) return [];
  if (words.length === 1) return createForms([given], CREDIT.exact);
  return [
    ...createForms([joinWords(words), given + surname, surname + given], CREDIT.exact),
    {text: getInitial(given) + surname, maxCredit: (CREDIT.partial + CREDIT.exact) / 2},
  ];
}
