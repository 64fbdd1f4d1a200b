import {isDeepStrictEqual} from 'node:util';
import {getReadFields} from '@postnook/domain/intake/itemFields';
import {getItemSpans} from '@postnook/domain/intake/itemMatch';
import type {Item} from '@postnook/domain/items/item';
import {SYSTEM_ACTOR} from '@postnook/domain/items/itemEvent';
import {isClosedStatus} from '@postnook/domain/items/status';
import type {LabelReading} from '@postnook/domain/labels/labelReading';
import {readItem, writeItemChanges} from '../items/itemWriter';
import {matchItem, readMatchChanges} from '../matching/matchItem';
import type {Dependencies} from '../shared/dependencies';
import {markPossibleDuplicates} from '../items/duplicateItems';

export function isAwaitingExtraction(item: Item): boolean {
  return item.extractionStatus === 'pending' && !isClosedStatus(item.status);
}

/** Stores what was read from the label of `item`, and its match. What staff have set meanwhile stays. */
export async function saveExtractionResult(
  dependencies: Dependencies,
  item: Item,
  reading: LabelReading,
): Promise<void> {
  const matchedItem = {...item, ...getReadFields(item, reading)};
  const match = await matchItem(dependencies, matchedItem);

  await dependencies.database.firestore.runTransaction(async transaction => {
    const currentItem = await readItem(dependencies, transaction, item.orgId, item.id);
    if (!isAwaitingExtraction(currentItem)) return;

    const fields = getReadFields(currentItem, reading);
    fields.photoFraming = reading.framing ?? null;
    // The roster can find a name that layout alone did not take for one.
    if (Object.keys(match.fields).length > 0) fields.extractionStatus = 'done';
    const readItemState = {...currentItem, ...fields};

    const isMatchCurrent =
      !currentItem.recipientId && isDeepStrictEqual(getItemSpans(readItemState), getItemSpans(matchedItem));
    const matched = isMatchCurrent ? await readMatchChanges(dependencies, transaction, readItemState, match) : null;
    const kind = fields.extractionStatus === 'done' ? 'label_read' : 'label_unreadable';
    const readChange = {kind, actor: SYSTEM_ACTOR, fields: {...fields, ...matched?.fields}} as const;
    writeItemChanges(dependencies, transaction, currentItem, readChange, ...(matched?.changes ?? []));
  });
  await markPossibleDuplicates(dependencies, item.orgId, matchedItem.trackingNumber);
}
