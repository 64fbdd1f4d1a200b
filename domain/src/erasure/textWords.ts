import {maxBy, uniq} from 'es-toolkit/array';
import type {Item} from '../items/item';
import {splitWords} from '../text/normalize';
import {ITEM_RULES, listPersonalFields} from './fieldRules';
import {listStrings, listTokens} from './redact';
import type {Subject} from './subject';

/** Returns the words of the item's personal fields, which are stored with it so that an erasure can look it up. */
export function getTextWords(item: Item): string[] {
  const fields = listPersonalFields(ITEM_RULES).filter(field => ITEM_RULES[field].kind === 'value');
  const texts = fields.flatMap(field => listStrings(item[field]));
  return uniq(texts.flatMap(listTokens).map(token => token.word));
}

/** Returns words of which every item that refers to `subject` has one. A name that is added later adds its word last. */
export function listLookupWords({recordIds, contacts, names}: Subject): string[] {
  // The longest word of a term is likely its rarest.
  return uniq(
    [...recordIds, ...contacts, ...names].flatMap(term => maxBy(splitWords(term), word => word.length) ?? []),
  );
}
