import {MAX_ALIAS_COUNT, type Recipient} from '../recipients/recipient';
import {MAX_NAME_LENGTH} from '../shared/fields';
import {hasInitialForName, parsePersonName} from './personName';
import {scoreName} from './scoreName';

/** An initial or a lone word fits other people too, so as an alias it would attract their packages. */
export function isCompleteName(text: string): boolean {
  const name = parsePersonName(text);
  return name.words.length >= 2 && !hasInitialForName(name);
}

/** Returns whether a label's spelling is complete, new for `recipient`, and fits in their list of aliases. */
export function canSaveAlias(labelName: string, recipient: Recipient): boolean {
  if (!isCompleteName(labelName) || labelName.length > MAX_NAME_LENGTH) return false;
  if (recipient.aliases.length >= MAX_ALIAS_COUNT) return false;
  const name = parsePersonName(labelName);
  return [recipient.name, ...recipient.aliases].every(knownName => scoreName(name, parsePersonName(knownName)) < 1);
}
