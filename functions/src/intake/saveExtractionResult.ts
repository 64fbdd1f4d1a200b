import {isDeepStrictEqual} from 'node:util';
import {getReadFields} from '@postnook/domain/intake/itemFields';
import type {Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import {SYSTEM_ACTOR} from '@postnook/domain/items/itemEvent';
import {isClosedStatus} from '@postnook/domain/items/status';
import type {LabelReading} from '@postnook/domain/labels/labelReading';
import {readItem, writeItemChanges} from '../items/itemWriter';
import {getAddressee, matchItem} from '../matching/matchItem';
import {readRecipient} from '../recipients/recipientWriter';
import type {Dependencies} from '../shared/dependencies';
import {findDuplicateId} from './findDuplicate';

export function isAwaitingExtraction(item: Item): boolean {
  return item.extractionStatus === 'pending' && !isClosedStatus(item.status);
}

/** Stores what was read from the label of `item`, and its match. What staff have set meanwhile stays. */
export async function saveExtractionResult(
  dependencies: Dependencies,
  item: Item,
  {fields: labelFields}: LabelReading,
): Promise<void> {
  const matchedItem = {...item, ...getReadFields(item, labelFields)};
  const [match, duplicateId] = await Promise.all([
    matchItem(dependencies, matchedItem),
    findDuplicateId(dependencies, matchedItem),
  ]);

  await dependencies.database.firestore.runTransaction(async transaction => {
    const currentItem = await readItem(dependencies, transaction, item.orgId, item.id);
    if (!isAwaitingExtraction(currentItem)) return;

    const fields = getReadFields(currentItem, labelFields);
    const readItemState = {...currentItem, ...fields};
    if (readItemState.trackingNumber === matchedItem.trackingNumber) fields.duplicateOfItemId = duplicateId;
    const kind = fields.extractionStatus === 'done' ? 'label_read' : 'label_unreadable';
    const changes: ItemChange[] = [{kind, actor: SYSTEM_ACTOR, fields}];

    if (!currentItem.recipientId && isDeepStrictEqual(getAddressee(readItemState), getAddressee(matchedItem))) {
      fields.matchConfidence = match.score;
      fields.suggestions = match.suggestions;
      const recipient =
        match.recipientId && (await readRecipient(dependencies, transaction, item.orgId, match.recipientId));
      if (recipient && !recipient.archived) {
        changes.push({
          kind: 'set_recipient',
          actor: SYSTEM_ACTOR,
          fields: {recipientId: recipient.id},
          parameters: {personName: recipient.name},
        });
      }
    }
    writeItemChanges(dependencies, transaction, currentItem, ...changes);
  });
}
