import {saveMailroomCallable} from '@postnook/domain/mailrooms/callables';
import {FIRST_MAILROOM_ID} from '@postnook/domain/mailrooms/mailroom';
import {applyMailroomChanges} from '@postnook/domain/mailrooms/mailroomChanges';
import {AppError} from '@postnook/domain/shared/errors';
import type {Query} from 'firebase-admin/firestore';
import {getOrganisation, type Database} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {buildQuery} from '../shared/query';
import {updateMailrooms} from './mailroomWriter';

const MAILROOM_COLLECTION_NAMES = ['items', 'batches', 'actionRequests'] as const;

/** A second mailroom makes lists filter by `mailroomId`, which would hide the documents stored without that field. */
function assertDocumentsMigrated({firestore}: Database, orgId: string): Promise<void> {
  return firestore.runTransaction(
    async transaction => {
      const countDocuments = async (query: Query) => (await transaction.get(query.count())).data().count;
      for (const name of MAILROOM_COLLECTION_NAMES) {
        const totalCount = await countDocuments(buildQuery(firestore.collection(name), orgId));
        const migratedCount = await countDocuments(buildQuery(firestore.collection(name), orgId, FIRST_MAILROOM_ID));
        if (migratedCount < totalCount) {
          throw new AppError('migration_pending', `Organisation ${orgId} has ${name} that need data:migrate`);
        }
      }
    },
    {readOnly: true},
  );
}

export const saveMailroom = defineHandler(saveMailroomCallable, async ({database}, {orgId}, {mailroomId, changes}) => {
  if (mailroomId !== FIRST_MAILROOM_ID && (await getOrganisation(database, orgId)).mailrooms.length === 1) {
    await assertDocumentsMigrated(database, orgId);
  }
  await updateMailrooms(database, orgId, ({mailrooms}) => applyMailroomChanges(mailrooms, mailroomId, changes));
  return {};
});
