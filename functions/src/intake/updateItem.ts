import {updateItemCallable} from '@postnook/domain/intake/callables';
import {getEditedFields} from '@postnook/domain/intake/itemFields';
import {assertItemOpen, type ItemChange} from '@postnook/domain/items/itemChange';
import {findHouseholdName} from '@postnook/domain/matching/householdMember';
import {resolveShelf} from '@postnook/domain/shelves/shelfNames';
import {enqueueOutcomeEmails} from '../itemActions/outcomeEmails';
import {readItem, writeItemChanges} from '../items/itemWriter';
import {matchItem, readMatchChanges} from '../matching/matchItem';
import {readRecipient} from '../recipients/recipientWriter';
import {defineHandler} from '../shared/handler';
import {getDamagePhotoFields, writeDamagePhotos} from './damagePhotos';
import {markPossibleDuplicates} from '../items/duplicateItems';
import {readOrganisation} from '../mailrooms/mailroomWriter';
import {buildClearRecipientChange, buildRecipientChange} from './recipientChange';
import {rememberSpelling} from './rememberSpelling';

export const updateItem = defineHandler(updateItemCallable, async (dependencies, caller, request) => {
  const {orgId} = caller;
  const {itemId, details, damagePhotoKeys, recipientId, clearRecipient, saveAlias} = request;

  const updatedItem = await dependencies.database.firestore.runTransaction(async transaction => {
    const item = await readItem(dependencies, transaction, orgId, itemId);
    assertItemOpen(item);
    const recipient = recipientId ? await readRecipient(dependencies, transaction, orgId, recipientId) : null;
    const fields = getEditedFields(item, details);
    if (fields.location) {
      const organisation = await readOrganisation(dependencies.database, transaction, orgId);
      fields.location = resolveShelf(organisation, item.mailroomId, fields.location);
    }
    if (fields.recipientNameRaw !== undefined && item.direction === 'inbound' && item.recipientId) {
      const currentRecipient = await readRecipient(dependencies, transaction, orgId, item.recipientId);
      fields.householdName = findHouseholdName(currentRecipient, fields.recipientNameRaw);
    }
    const editedItem = {...item, ...fields};
    Object.assign(fields, await getDamagePhotoFields(dependencies, editedItem, damagePhotoKeys));

    const changes: ItemChange[] = [];
    if (Object.keys(fields).length > 0) changes.push({kind: 'edited', actor: caller, fields});
    if (recipient) {
      if (recipient.id !== item.recipientId) changes.push(buildRecipientChange(editedItem, recipient, caller));
    } else if (clearRecipient && item.recipientId) {
      changes.push(buildClearRecipientChange(item, caller));
    } else if (item.status === 'unmatched' && ('recipientNameRaw' in fields || 'unitRaw' in fields)) {
      const matched = await readMatchChanges(
        dependencies,
        transaction,
        editedItem,
        await matchItem(dependencies, editedItem),
      );
      Object.assign(fields, matched.fields);
      changes.push(...matched.changes);
    }
    if (changes.length === 0) return item;
    const changedItem = writeItemChanges(dependencies, transaction, item, ...changes);
    writeDamagePhotos(dependencies, transaction, item, changedItem);
    enqueueOutcomeEmails(dependencies, transaction, [{before: item, after: changedItem}]);
    return changedItem;
  });
  await markPossibleDuplicates(dependencies, orgId, details?.trackingNumber);
  return {isAliasSaved: saveAlias && (await rememberSpelling(dependencies, updatedItem))};
});
