import type {Item} from '@postnook/domain/items/item';
import type {LabelField, LabelFieldName} from '@postnook/domain/labels/labelFields';
import type {Addressee} from '@postnook/domain/matching/addressee';
import {matchAddressee, type CandidateFinder, type MatchResult} from '@postnook/domain/matching/matchAddressee';
import {getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';

function createCandidateFinder({database}: Dependencies, orgId: string): CandidateFinder {
  return async (matchKey, limit) => {
    const query = database.recipients.where('orgId', '==', orgId).where('matchKeys', 'array-contains', matchKey);
    const {docs} = await query.limit(limit).get();
    return getReadableDocuments(docs);
  };
}

/** A field without a confidence was typed or confirmed by staff. */
function getLabelField(item: Item, fieldName: LabelFieldName): LabelField | undefined {
  const value = item[fieldName];
  return value ? {value, confidence: item.fieldConfidence[fieldName] ?? 1} : undefined;
}

export function getAddressee(item: Item): Addressee {
  return {
    name: getLabelField(item, 'recipientNameRaw'),
    unit: getLabelField(item, 'unitRaw'),
    businessName: getLabelField(item, 'businessNameRaw'),
  };
}

/** Matches an inbound item's addressee. For an outbound item it only suggests senders, whom staff confirm. */
export async function matchItem(dependencies: Dependencies, item: Item): Promise<MatchResult> {
  const findCandidates = createCandidateFinder(dependencies, item.orgId);
  if (item.direction === 'inbound') return matchAddressee(getAddressee(item), findCandidates);

  const sender = {name: getLabelField(item, 'senderName')};
  const {recipientId, score, suggestions} = await matchAddressee(sender, findCandidates);
  return {recipientId: null, score, suggestions: recipientId ? [{recipientId, score}] : suggestions};
}
