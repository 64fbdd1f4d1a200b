import {addItemCallable} from '@postnook/domain/intake/callables';
import {buildItem} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import {alertIfReopened} from '../mailrooms/mailroomWriter';
import {matchItem, readMatchChanges} from '../matching/matchItem';
import {readRecipient} from '../recipients/recipientWriter';
import {findOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {runQueuedTransaction} from '../shared/queuedTransaction';
import {createItem, listContendedDocuments} from './createItem';
import {markPossibleDuplicates} from '../items/duplicateItems';
import {buildRecipientChange} from './recipientChange';
import {rememberSpelling} from './rememberSpelling';

export const addItem = defineHandler(addItemCallable, async (dependencies, caller, request) => {
  const {database, getTime} = dependencies;
  const {orgId} = caller;
  const {itemId: id, batchId, mailroomId, details, recipientId, saveAlias} = request;
  const item = buildItem({
    id,
    orgId,
    batchId,
    mailroomId,
    direction: 'inbound',
    createdBy: caller.id,
    receivedAt: getTime(),
    ...details,
  });

  const contendedDocuments = listContendedDocuments(database, item, null);
  const creation = await runQueuedTransaction(database, contendedDocuments, async transaction => {
    if (findOwnedDocument(await transaction.get(database.items.doc(id)), orgId)) return null;
    const recipient = recipientId ? await readRecipient(dependencies, transaction, orgId, recipientId) : null;
    const {fields, changes} = recipient
      ? {fields: {}, changes: [buildRecipientChange(item, recipient, caller)]}
      : await readMatchChanges(dependencies, transaction, item, await matchItem(dependencies, item));
    const addedChange: ItemChange = {kind: 'added_by_hand', actor: caller, fields};
    return createItem(dependencies, transaction, item, null, addedChange, ...changes);
  });
  await markPossibleDuplicates(dependencies, orgId, item.trackingNumber);
  if (!creation) return {isCreated: false, isAliasSaved: false};
  await alertIfReopened(dependencies, creation);
  return {isCreated: true, isAliasSaved: saveAlias && (await rememberSpelling(dependencies, creation.item))};
});
