import {finishBatchCallable} from '@postnook/domain/intake/callables';
import {defineHandler} from '../shared/handler';
import {finishBatchReview} from './finishBatchReview';

export const finishBatch = defineHandler(finishBatchCallable, async (dependencies, caller, {batchId}) => {
  await finishBatchReview(dependencies, caller.orgId, batchId);
  return {};
});
