import {mapValues} from 'es-toolkit/object';
import {isPlainObject} from 'es-toolkit/predicate';
import {splitWords} from '../text/normalize';
import {getNameWords, isInitial, type Subject} from './subject';

export const REDACTION_MARK = '[erased]';

interface Token {
  word: string;
  start: number;
  end: number;
}

/** A possessive ending is not part of its word, and any other apostrophe is. */
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’`](?![sS]\b)[\p{L}\p{M}\p{N}]+)*/gu;

export function listTokens(text: string): Token[] {
  return [...text.matchAll(WORD_PATTERN)].map(({0: match, index}) => ({
    word: splitWords(match).join(''),
    start: index,
    end: index + match.length,
  }));
}

/** Returns each run of `tokens` whose words, once `arrangeWords` has ordered them, are `termWords`. */
function findRuns(tokens: Token[], termWords: string[], arrangeWords = (words: string[]) => words): Token[][] {
  return tokens
    .flatMap((token, index) => (termWords.includes(token.word) ? [tokens.slice(index, index + termWords.length)] : []))
    .filter(run => arrangeWords(run.map(token => token.word)).join() === termWords.join());
}

/** Returns functions that find and replace the subject's names and contacts in any text of a JSON value. */
export function createRedactor({names, contacts}: Subject) {
  const nameTerms = names.map(getNameWords);
  // A name such as "J Smith" needs its initial to identify anyone.
  const literalTerms = [...contacts.map(splitWords), ...names.map(splitWords).filter(words => words.length > 1)];

  function redactText(text: string): string {
    const tokens = listTokens(text);
    const nameTokens = tokens.filter(token => !isInitial(token.word));
    // A name of one word, such as Will, counts only as the whole text.
    const searchedNames = nameTerms.filter(words => words.length > 1 || tokens.length === 1);
    const runs = [
      ...searchedNames.flatMap(words => findRuns(nameTokens, words, runWords => runWords.sort())),
      ...literalTerms.flatMap(words => findRuns(tokens, words)),
    ];
    const ranges = runs.map(run => ({start: run[0]?.start ?? 0, end: run.at(-1)?.end ?? 0}));

    let redacted = '';
    let position = 0;
    for (const {start, end} of ranges.sort((left, right) => left.start - right.start)) {
      if (start >= position) redacted += text.slice(position, start) + REDACTION_MARK;
      position = Math.max(position, end);
    }
    return redacted + text.slice(position);
  }

  function redactValue<Value>(value: Value): Value {
    if (typeof value === 'string') return redactText(value) as Value;
    if (Array.isArray(value)) return value.map(redactValue) as Value;
    return isPlainObject(value) ? (mapValues(value, redactValue) as Value) : value;
  }

  return {redactValue, isMentioned: (value: unknown) => listStrings(value).some(text => redactText(text) !== text)};
}

export function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return Array.isArray(value) || isPlainObject(value) ? Object.values(value).flatMap(listStrings) : [];
}
