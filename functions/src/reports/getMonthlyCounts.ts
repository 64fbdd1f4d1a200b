import {getMonthlyCountsCallable} from '@postnook/domain/reports/callables';
import {readScope} from '../analytics/readScope';
import {defineHandler} from '../shared/handler';
import {readMonthlyCounts} from './readMonthlyCounts';

export const getMonthlyCounts = defineHandler(getMonthlyCountsCallable, async ({database}, {orgId}, request) => {
  const {organisation} = await readScope(database, orgId, request.mailroomId);
  return {recipientCounts: await readMonthlyCounts(database, organisation, request)};
});
