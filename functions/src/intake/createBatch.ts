import {createBatchCallable} from '@postnook/domain/intake/callables';
import {findOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {runQueuedTransaction} from '../shared/queuedTransaction';
import {getPhotographer} from './photographer';

export const createBatch = defineHandler(
  createBatchCallable,
  async ({database, getTime}, caller, {batchId, mailroomId, takenBy}) => {
    const {orgId} = caller;
    const {id: staffId, name: staffName} = await getPhotographer(database, caller, takenBy);
    const reference = database.batches.doc(batchId);

    await runQueuedTransaction(database, [reference], async transaction => {
      if (findOwnedDocument(await transaction.get(reference), orgId)) return;
      transaction.create(reference, {
        id: batchId,
        orgId,
        mailroomId,
        staffId,
        staffName,
        itemCount: 0,
        open: true,
        createdAt: getTime(),
      });
    });
    return {};
  },
);
