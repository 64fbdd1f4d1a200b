import {getDisplayName} from '@postnook/domain/recipients/displayName';
import {areNamesEqual} from '@postnook/domain/recipients/household';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {splitWords} from '@postnook/domain/text/normalize';
import {i18n} from '@app/i18n';
import {formatRecipientDetails, joinParts} from './format';

/** "ID 20417 · ana@example.com": what no two recipients share. */
function formatIdentifiers({externalId, email, phone}: Recipient): string {
  return joinParts(externalId && i18n.t('people.externalId', {externalId}), email ?? phone ?? i18n.t('people.noEmail'));
}

/** Returns the line that tells `recipient` from a namesake among `listedRecipients`, or from anyone without details. */
export function formatDistinction(recipient: Recipient, listedRecipients: readonly Recipient[]): string | null {
  const name = getDisplayName(recipient);
  const hasNamesake = listedRecipients.some(
    other => other.id !== recipient.id && areNamesEqual(getDisplayName(other), name),
  );
  return hasNamesake || !formatRecipientDetails(recipient) ? formatIdentifiers(recipient) : null;
}

/** Returns the member of the household whom `query` names better than it names the recipient. */
function findQueriedMember(recipient: Recipient, query: string): string | null {
  const queryWords = splitWords(query);
  const countMatches = (name: string) =>
    queryWords.filter(queryWord => splitWords(name).some(word => word.startsWith(queryWord))).length;
  const ownCount = Math.max(countMatches(recipient.name), countMatches(getDisplayName(recipient)));
  const [member] = [...recipient.householdNames].sort((left, right) => countMatches(right) - countMatches(left));
  return member && countMatches(member) > ownCount ? member : null;
}

export function joinLines(...lines: (string | null | undefined | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Returns the texts of a row among `listedRecipients`. It is titled with the household member whom `query` names. */
export function formatRecipientRow(recipient: Recipient, listedRecipients: readonly Recipient[] = [], query = '') {
  const name = getDisplayName(recipient);
  const householdName = findQueriedMember(recipient, query);
  const otherNames = [name, ...recipient.householdNames].filter(other => other !== (householdName ?? name));
  return {
    householdName,
    title: householdName ?? name,
    subtitle: joinLines(
      formatRecipientDetails(recipient),
      formatDistinction(recipient, listedRecipients),
      !householdName && name !== recipient.name && i18n.t('people.rosterName', {name: recipient.name}),
      otherNames.length > 0 && i18n.t('people.withHousehold', {names: otherNames.join(', ')}),
    ),
  };
}
