import {addItemCallable} from '@postnook/domain/intake/callables';
import {buildItem} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import {readRecipient} from '../recipients/recipientWriter';
import {findOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {createItem} from './createItem';
import {findDuplicateId} from './findDuplicate';
import {buildRecipientChange} from './recipientChange';

export const addItem = defineHandler(addItemCallable, async (dependencies, caller, request) => {
  const {database, getTime} = dependencies;
  const {orgId} = caller;
  const {itemId: id, batchId, details, recipientId} = request;
  const item = buildItem({
    id,
    orgId,
    batchId,
    direction: 'inbound',
    createdBy: caller.id,
    receivedAt: getTime(),
    ...details,
  });

  await database.firestore.runTransaction(async transaction => {
    if (findOwnedDocument(await transaction.get(database.items.doc(id)), orgId)) return;
    const duplicateOfItemId = await findDuplicateId(dependencies, item);
    const changes: ItemChange[] = [{kind: 'added_by_hand', actor: caller, fields: {duplicateOfItemId}}];
    if (recipientId) {
      changes.push(
        buildRecipientChange(item, await readRecipient(dependencies, transaction, orgId, recipientId), caller),
      );
    }
    await createItem(dependencies, transaction, item, ...changes);
  });
  return {};
});
