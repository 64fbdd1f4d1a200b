import {SYSTEM_ACTOR} from '@postnook/domain/items/itemEvent';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import {readItems, writeItemChanges} from '../items/itemWriter';
import type {Dependencies} from '../shared/dependencies';
import {readPages} from '../shared/paging';
import {buildQuery} from '../shared/query';

const PAGE_SIZE = 100;

/** Sets `finalNotice.isExpired` on the waiting items whose final date has passed. */
export async function expireFinalNotices(dependencies: Dependencies, {id: orgId}: Organisation): Promise<void> {
  const {database, getTime} = dependencies;
  const now = getTime();
  const query = buildQuery(database.items, orgId)
    .where('status', '==', 'awaiting_pickup')
    .where('finalNotice.isExpired', '==', false)
    .where('finalNotice.collectBy', '<', now)
    .orderBy('finalNotice.collectBy');

  for await (const page of readPages(query, PAGE_SIZE)) {
    const itemIds = page.map(item => item.id);
    await database.firestore.runTransaction(async transaction => {
      for (const item of await readItems(dependencies, transaction, orgId, itemIds)) {
        const {status, finalNotice} = item;
        if (status !== 'awaiting_pickup' || !finalNotice || finalNotice.isExpired || finalNotice.collectBy >= now)
          continue;
        const fields = {finalNotice: {...finalNotice, isExpired: true}};
        writeItemChanges(dependencies, transaction, item, {kind: 'final_date_passed', actor: SYSTEM_ACTOR, fields});
      }
    });
  }
}
