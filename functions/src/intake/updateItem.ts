import {updateItemCallable} from '@postnook/domain/intake/callables';
import {getEditedFields} from '@postnook/domain/intake/itemFields';
import {assertItemOpen, type ItemChange} from '@postnook/domain/items/itemChange';
import {canSaveAlias} from '@postnook/domain/matching/alias';
import {readItem, writeItemChanges} from '../items/itemWriter';
import {rematchItems} from '../matching/rematchItems';
import {readRecipient, writeRecipient} from '../recipients/recipientWriter';
import {defineHandler} from '../shared/handler';
import {findDuplicateId} from './findDuplicate';
import {buildRecipientChange} from './recipientChange';

export const updateItem = defineHandler(updateItemCallable, async (dependencies, caller, request) => {
  const {orgId} = caller;
  const {itemId, details, recipientId, saveAlias} = request;

  const recipientWithAlias = await dependencies.database.firestore.runTransaction(async transaction => {
    const item = await readItem(dependencies, transaction, orgId, itemId);
    assertItemOpen(item);
    const recipient = recipientId ? await readRecipient(dependencies, transaction, orgId, recipientId) : null;
    const fields = getEditedFields(item, details);
    const editedItem = {...item, ...fields};
    if (editedItem.trackingNumber !== item.trackingNumber) {
      fields.duplicateOfItemId = await findDuplicateId(dependencies, editedItem);
    }

    const changes: ItemChange[] = [];
    if (Object.keys(fields).length > 0) changes.push({kind: 'edited', actor: caller, fields});
    if (recipient && recipient.id !== item.recipientId) changes.push(buildRecipientChange(item, recipient, caller));
    if (changes.length > 0) writeItemChanges(dependencies, transaction, item, ...changes);

    const alias = item.direction === 'inbound' ? editedItem.recipientNameRaw : null;
    if (!saveAlias || !recipient || !alias || !canSaveAlias(alias, recipient)) return null;
    const updatedRecipient = {...recipient, aliases: [...recipient.aliases, alias]};
    writeRecipient(dependencies, transaction, updatedRecipient);
    return updatedRecipient;
  });

  if (recipientWithAlias) await rematchItems(dependencies, orgId, recipientWithAlias);
  return {};
});
