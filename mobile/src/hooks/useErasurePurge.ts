import {useIsRestoring, useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {purgeCachesAfterErasure} from '@app/services/cachePurge';
import {useScope, useServices} from './contexts';
import {useRoster} from './useRoster';

/** Deletes this phone's cached copies when its roster shows a finished erasure, whoever started it and whenever. */
export function useErasurePurge(): void {
  const services = useServices();
  const {orgId} = useScope();
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const {recipientsById} = useRoster();
  const erasedCount = useMemo(
    () => [...recipientsById.values()].filter(record => record.erasedAt !== null && !record.isErasurePending).length,
    [recipientsById],
  );

  useEffect(() => {
    if (isRestoring) return;
    purgeCachesAfterErasure(services, queryClient, {orgId, erasedCount}).catch(services.reportError);
  }, [services, queryClient, orgId, erasedCount, isRestoring]);
}
