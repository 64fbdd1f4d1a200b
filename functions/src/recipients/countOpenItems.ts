import {OPEN_STATUSES} from '@postnook/domain/items/status';
import {countOpenItemsCallable} from '@postnook/domain/rosterImport/callables';
import {countBy} from 'es-toolkit';
import {defineHandler} from '../shared/handler';
import {buildQuery} from '../shared/query';

export const countOpenItems = defineHandler(countOpenItemsCallable, async ({database}, {orgId}) => {
  const {docs} = await buildQuery(database.items, orgId)
    .where('status', 'in', OPEN_STATUSES)
    .orderBy('receivedAt', 'desc')
    .select('recipientId', 'direction')
    .get();
  const recipientIds: string[] = docs.flatMap(snapshot =>
    snapshot.get('direction') === 'outbound' ? [] : (snapshot.get('recipientId') ?? []),
  );
  return {itemCountsByRecipientId: countBy(recipientIds, recipientId => recipientId)};
});
