import {parsePersonName} from './personName';
import {listRecipientNames, type NamedRecipient} from './recipientNames';
import {scoreName} from './scoreName';
import {HALF_NAME_SCORE} from './scoreRecipient';

/**
 * Returns the entry of `householdNames` that `labelText` means. Returns `null` when it means the recipient, when it
 * fits two people equally, and when it shares no more than half of a name that has several words.
 */
export function findHouseholdName(recipient: NamedRecipient, labelText: string | null): string | null {
  if (!labelText || recipient.householdNames.length === 0) return null;
  const labelName = parsePersonName(labelText);
  const [best, second] = listRecipientNames(recipient)
    .filter(({kind}) => kind !== 'business')
    .map(name => ({...name, score: scoreName(labelName, parsePersonName(name.text))}))
    .sort((left, right) => right.score - left.score);
  if (best?.kind !== 'household' || best.score === second?.score) return null;

  const isSufficient = labelName.words.length === 1 ? best.score === HALF_NAME_SCORE : best.score > HALF_NAME_SCORE;
  return isSufficient || best.score === 1 ? best.text : null;
}
