import type {Organisation} from '@postnook/domain/organisations/organisation';
import {isGuestExpired} from '@postnook/domain/recipients/recipientStatus';
import {readRecipient, readRecipientsByField, writeRecipient} from '../recipients/recipientWriter';
import type {Dependencies} from '../shared/dependencies';
import {readPages} from '../shared/paging';
import {buildQuery} from '../shared/query';

const PAGE_SIZE = 100;

function removeGuest(dependencies: Dependencies, orgId: string, guestId: string): Promise<void> {
  return dependencies.database.firestore.runTransaction(async transaction => {
    const guest = await readRecipient(dependencies, transaction, orgId, guestId);
    if (!isGuestExpired(guest, dependencies.getTime())) return;
    const designators = await readRecipientsByField(dependencies, transaction, orgId, 'designatedPickupId', guestId);
    for (const designator of designators) {
      writeRecipient(dependencies, transaction, {...designator, designatedPickupId: null});
    }
    // The record stays, because pickup proofs refer to it and phones synchronise only changed records.
    writeRecipient(dependencies, transaction, {...guest, archived: true, guestUntil: null});
  });
}

/** Ends the designation of each guest whose last day has passed. A pickup checks that day itself. */
export async function removeExpiredGuests(dependencies: Dependencies, {id: orgId}: Organisation): Promise<void> {
  const query = buildQuery(dependencies.database.recipients, orgId)
    .where('guestUntil', '<', dependencies.getTime())
    .orderBy('guestUntil');
  for await (const guests of readPages(query, PAGE_SIZE)) {
    for (const {id} of guests) await removeGuest(dependencies, orgId, id);
  }
}
