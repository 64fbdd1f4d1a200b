import type {NameSpan} from '../labels/nameSpan';
import {MAX_ALIAS_COUNT, type Recipient} from '../recipients/recipient';
import {MAX_NAME_LENGTH} from '../shared/fields';
import {getRecipientMatchKeys} from './matchKeys';
import {matchLabel, type CandidateFinder} from './matchLabel';
import {hasInitialForName, parsePersonName} from './personName';
import {listPersonNames} from './recipientNames';
import {scoreName} from './scoreName';

/** An initial or a lone word fits other people too, so as an alias it would attract their packages. */
export function isCompleteName(text: string): boolean {
  const name = parsePersonName(text);
  return name.words.length >= 2 && !hasInitialForName(name);
}

function isNewSpelling(alias: string, recipient: Recipient): boolean {
  const name = parsePersonName(alias);
  return listPersonNames(recipient).every(knownName => scoreName(name, parsePersonName(knownName)) < 1);
}

export function addAlias(recipient: Recipient, alias: string): Recipient {
  return {...recipient, aliases: [...recipient.aliases, alias]};
}

/** Returns a finder for the roster of `findCandidates` as it would be after a change to `recipient`. */
export function replaceRecipient(findCandidates: CandidateFinder, recipient: Recipient): CandidateFinder {
  const recipientKeys = new Set(getRecipientMatchKeys(recipient));
  return async (matchKeys, limit) => {
    const others = (await findCandidates(matchKeys, limit)).filter(({id}) => id !== recipient.id);
    return matchKeys.some(matchKey => recipientKeys.has(matchKey)) ? [recipient, ...others] : others;
  };
}

/**
 * Returns whether saving `alias` makes the label of `spans` match `recipient`. It never does when `alias` is another
 * recipient's name or alias, because both would then reach the threshold.
 */
export async function canSaveAlias(
  alias: string,
  recipient: Recipient,
  spans: NameSpan[],
  findCandidates: CandidateFinder,
): Promise<boolean> {
  if (!isCompleteName(alias) || alias.length > MAX_NAME_LENGTH || !isNewSpelling(alias, recipient)) return false;
  if (recipient.aliases.length >= MAX_ALIAS_COUNT) return false;
  const {recipientId, matchedName} = await matchLabel(
    spans,
    replaceRecipient(findCandidates, addAlias(recipient, alias)),
  );
  return recipientId === recipient.id && matchedName?.text === alias;
}
