import {SYSTEM_ACTOR} from '@postnook/domain/items/itemEvent';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import {enqueueOutcomeEmails} from '../itemActions/outcomeEmails';
import {readItems, writeItemChanges} from '../items/itemWriter';
import type {Dependencies} from '../shared/dependencies';
import {readPages} from '../shared/paging';
import {buildQuery} from '../shared/query';

const PAGE_SIZE = 100;

/**
 * Returns the items whose hold has passed its end date to `awaiting_pickup`, and tells their recipients. A missing item
 * stays held until it is found, because the e-mail would leave it out.
 */
export async function releaseEndedHolds(dependencies: Dependencies, {id: orgId}: Organisation): Promise<void> {
  const {database, getTime} = dependencies;
  const now = getTime();
  const query = buildQuery(database.items, orgId)
    .where('status', '==', 'held')
    .where('holdUntil', '<=', now)
    .orderBy('holdUntil');

  for await (const page of readPages(query, PAGE_SIZE)) {
    const itemIds = page.map(item => item.id);
    await database.firestore.runTransaction(async transaction => {
      const items = await readItems(dependencies, transaction, orgId, itemIds);
      const releasedItems = items
        .filter(({status, holdUntil}) => status === 'held' && holdUntil !== null && holdUntil <= now)
        .filter(item => !item.isMissing)
        .map(before => ({
          before,
          after: writeItemChanges(dependencies, transaction, before, {kind: 'release', actor: SYSTEM_ACTOR}),
        }));
      enqueueOutcomeEmails(dependencies, transaction, releasedItems);
    });
  }
}
