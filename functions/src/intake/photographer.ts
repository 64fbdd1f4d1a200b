import type {Actor} from '@postnook/domain/items/itemEvent';
import type {StaffCaller} from '../shared/caller';
import {getOwnedDocument, type Database} from '../shared/database';

/** Returns who took a photo. On a shared phone that can be a colleague of the caller, even one since deactivated. */
export async function getPhotographer(database: Database, caller: StaffCaller, takenBy: string): Promise<Actor> {
  if (takenBy === caller.id) return caller;
  const {id, displayName} = getOwnedDocument(await database.staffUsers.doc(takenBy).get(), caller.orgId);
  return {id, name: displayName};
}
