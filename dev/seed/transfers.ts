import {randomUUID} from 'node:crypto';
import {FIRST_MAILROOM_ID} from '@postnook/domain/mailrooms/mailroom';
import type {StaffUser} from '@postnook/domain/staff/staffUser';
import type {Dependencies} from '@postnook/functions/shared/dependencies';
import {buildQuery} from '@postnook/functions/shared/query';
import {transferItems} from '@postnook/functions/transfers/transferItems';

/** Sends one waiting package from `fromMailroomId` to the first mailroom through the callable, and leaves it in transit. */
export async function seedTransfer(dependencies: Dependencies, {id: uid, orgId}: StaffUser, fromMailroomId: string) {
  const {docs} = await buildQuery(dependencies.database.items, orgId, fromMailroomId)
    .where('status', '==', 'awaiting_pickup')
    .limit(1)
    .get();
  await transferItems.run(
    dependencies,
    {uid, orgId},
    {changeId: randomUUID(), itemIds: docs.map(({id}) => id), step: {action: 'send', mailroomId: FIRST_MAILROOM_ID}},
  );
}
