import {getItemSpans, getMatchFields} from '@postnook/domain/intake/itemMatch';
import type {Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import {SYSTEM_ACTOR} from '@postnook/domain/items/itemEvent';
import type {MatchResult} from '@postnook/domain/matching/decideMatch';
import {findHouseholdName} from '@postnook/domain/matching/householdMember';
import type {MatchDoubt} from '@postnook/domain/matching/matchDoubt';
import {matchLabel, type CandidateFinder} from '@postnook/domain/matching/matchLabel';
import {getAddresseeName} from '@postnook/domain/recipients/displayName';
import type {Transaction} from 'firebase-admin/firestore';
import {getReadableDocuments} from '../shared/collection';
import {getOwnedDocument} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';

export function createCandidateFinder({database}: Dependencies, orgId: string): CandidateFinder {
  return async (matchKeys, limit) => {
    const query = buildQuery(database.recipients, orgId).where('matchKeys', 'array-contains-any', matchKeys);
    return getReadableDocuments((await query.limit(limit).get()).docs);
  };
}

/** Turns an automatic match into a suggestion. */
function requireConfirmation(match: MatchResult, doubt: MatchDoubt | null): MatchResult {
  const {recipientId, score} = match;
  const suggestions = recipientId ? [{recipientId, score}] : match.suggestions;
  return {...match, recipientId: null, matchedName: null, suggestions, doubt};
}

/** Matches an inbound item's addressee. It only suggests an outbound item's sender, or a match that staff have undone. */
export async function matchItem(dependencies: Dependencies, item: Item): Promise<MatchResult> {
  const match = await matchLabel(getItemSpans(item), createCandidateFinder(dependencies, item.orgId));
  if (item.direction === 'outbound') return requireConfirmation(match, null);
  return item.matchDoubt === 'cleared_by_staff' ? requireConfirmation(match, item.matchDoubt) : match;
}

/**
 * Returns the fields that store `match` on `item`, and the change that sets its recipient if it is automatic. It reads
 * that recipient in `transaction`, in case they were archived after the match.
 */
export async function readMatchChanges(
  {database}: Dependencies,
  transaction: Transaction,
  item: Item,
  match: MatchResult,
): Promise<{fields: Partial<Item>; changes: ItemChange[]}> {
  if (!match.recipientId) return {fields: getMatchFields(item, match), changes: []};
  const recipient = getOwnedDocument(await transaction.get(database.recipients.doc(match.recipientId)), item.orgId);
  if (recipient.archived) return {fields: getMatchFields(item, requireConfirmation(match, 'archived')), changes: []};
  const householdName = findHouseholdName(recipient, match.fields.recipientNameRaw?.value ?? null);
  const change: ItemChange = {
    kind: 'set_recipient',
    actor: SYSTEM_ACTOR,
    fields: {recipientId: recipient.id, householdName, isInPerson: recipient.email === null},
    parameters: {personName: getAddresseeName({householdName}, recipient)},
  };
  return {fields: getMatchFields(item, match), changes: [change]};
}
