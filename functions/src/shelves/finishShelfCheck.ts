import {getMailroom} from '@postnook/domain/mailrooms/mailroom';
import {finishShelfCheckCallable} from '@postnook/domain/shelves/callables';
import {applyObservation} from '@postnook/domain/shelves/shelfCheck';
import {resolveShelf} from '@postnook/domain/shelves/shelfNames';
import {chunk, uniqBy} from 'es-toolkit';
import {countItems} from '../analytics/analyticsQueries';
import {readItems, writeItemChanges} from '../items/itemWriter';
import {getOrganisation} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {getShelfCheckReference} from './shelfChecks';
import {ITEMS_PER_TRANSACTION, buildShelfItemsQuery} from './shelfItems';

export const finishShelfCheck = defineHandler(finishShelfCheckCallable, async (dependencies, caller, request) => {
  const {database, getTime} = dependencies;
  const {orgId} = caller;
  const organisation = await getOrganisation(database, orgId);
  const {id: mailroomId} = getMailroom(organisation, request.mailroomId);
  const reference = {mailroomId, shelf: resolveShelf(organisation, mailroomId, request.shelf)};

  const uniqueObservations = uniqBy(request.observations, ({itemId}) => itemId);
  for (const observations of chunk(uniqueObservations, ITEMS_PER_TRANSACTION)) {
    const itemIds = observations.map(({itemId}) => itemId);
    await database.firestore.runTransaction(async transaction => {
      const items = await readItems(dependencies, transaction, orgId, itemIds);
      for (const [index, observation] of observations.entries()) {
        const item = items[index];
        const result = item && applyObservation(item, observation, reference, caller);
        if (result) writeItemChanges(dependencies, transaction, result.item, ...result.changes);
      }
    });
  }

  const shelfItems = buildShelfItemsQuery(database, organisation, reference);
  const [totalCount, missingCount] = await Promise.all([
    countItems(shelfItems),
    countItems(shelfItems.where('isMissing', '==', true)),
  ]);
  const counts = {foundCount: totalCount - missingCount, missingCount};
  const checkReference = getShelfCheckReference(database, orgId, reference);
  await checkReference.set({
    id: checkReference.id,
    orgId,
    ...reference,
    ...counts,
    checkedAt: getTime(),
    checkedBy: caller.id,
    checkedByName: caller.name,
  });
  return counts;
});
