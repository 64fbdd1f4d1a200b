import {getMonthlyCountsCallable, type ReportRequest} from '@postnook/domain/reports/callables';
import {buildMonthlyReport} from '@postnook/domain/reports/monthlyReport';
import {useMemo} from 'react';
import {useMembership} from '@app/hooks/contexts';
import {queryKeys} from '@app/hooks/queryKeys';
import {useRoster} from '@app/hooks/useRoster';
import {useCallableQuery} from '@app/hooks/useServerQuery';

/** Joins the server's counts with the roster. It is fetched at each visit, so that it agrees with an export. */
export function useMonthlyReportQuery(request: ReportRequest) {
  const {timeZone} = useMembership().organisation;
  const {isLoaded, recipientsById, error: rosterError} = useRoster();
  const query = useCallableQuery(
    queryKeys.analytics.monthlyCounts(request, timeZone),
    getMonthlyCountsCallable,
    request,
    {
      staleTime: 0,
      meta: {isPersisted: false},
    },
  );
  const recipientCounts = query.data?.recipientCounts;
  const data = useMemo(
    () => (recipientCounts && isLoaded ? buildMonthlyReport(recipientCounts, recipientsById) : undefined),
    [recipientCounts, isLoaded, recipientsById],
  );
  return {...query, data, error: query.error ?? (isLoaded ? null : rosterError)};
}
