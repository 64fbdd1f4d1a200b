import type {ItemChange} from '@postnook/domain/items/itemChange';
import {getMailroom} from '@postnook/domain/mailrooms/mailroom';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import {renameShelfCallable} from '@postnook/domain/shelves/callables';
import {isOnShelf} from '@postnook/domain/shelves/shelfCheck';
import {applyShelfRename, type ShelfRename} from '@postnook/domain/shelves/shelfNames';
import {readItems, writeItemChanges} from '../items/itemWriter';
import {readOrganisation} from '../mailrooms/mailroomWriter';
import type {Database} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {readPages} from '../shared/paging';
import {getShelfCheckReference} from './shelfChecks';
import {ITEMS_PER_TRANSACTION, buildShelfItemsQuery} from './shelfItems';

/** Renames the shelf in its mailroom's list, and carries its last check. Returns the organisation as it was. */
function storeRename(database: Database, orgId: string, rename: ShelfRename): Promise<Organisation> {
  const {mailroomId, oldName, newName} = rename;
  const oldCheckReference = getShelfCheckReference(database, orgId, {mailroomId, shelf: oldName});
  const newCheckReference = getShelfCheckReference(database, orgId, {mailroomId, shelf: newName});

  return database.firestore.runTransaction(async transaction => {
    const organisation = await readOrganisation(database, transaction, orgId);
    const check = (await transaction.get(oldCheckReference)).data();
    transaction.update(database.organisations.doc(orgId), {...applyShelfRename(organisation, rename)});
    transaction.delete(oldCheckReference);
    // A shelf that is already listed under `newName` keeps its own check.
    if (!getMailroom(organisation, mailroomId).shelves.includes(newName)) {
      if (check) transaction.set(newCheckReference, {...check, id: newCheckReference.id, shelf: newName});
      else transaction.delete(newCheckReference);
    }
    return organisation;
  });
}

/** The list changes first, so that an item which is created while the others are carried gets the new name. */
export const renameShelf = defineHandler(renameShelfCallable, async (dependencies, caller, rename) => {
  const {database} = dependencies;
  const {orgId} = caller;
  const organisation = await storeRename(database, orgId, rename);

  const oldShelf = {mailroomId: rename.mailroomId, shelf: rename.oldName};
  const fields = {location: rename.newName};
  const change: ItemChange = {kind: 'shelf_renamed', actor: caller, fields, parameters: fields};
  for await (const page of readPages(buildShelfItemsQuery(database, organisation, oldShelf), ITEMS_PER_TRANSACTION)) {
    const itemIds = page.map(({id}) => id);
    await database.firestore.runTransaction(async transaction => {
      for (const item of await readItems(dependencies, transaction, orgId, itemIds)) {
        if (isOnShelf(item, oldShelf)) writeItemChanges(dependencies, transaction, item, change);
      }
    });
  }
  return {};
});
