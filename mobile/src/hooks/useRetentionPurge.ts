import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {purgeImagesAfterRetention} from '@app/services/cachePurge';
import {useMembership, useServices} from './contexts';
import {queryKeys} from './queryKeys';
import {useIsOnline} from './useConnection';
import {useNow} from './useNow';

/** Deletes this phone's images after retention has deleted photos. It waits for a connection, to download the rest again. */
export function useRetentionPurge(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const {id: orgId, photosDeletedUntil} = useMembership().organisation;
  const isOnline = useIsOnline();
  const now = useNow();

  useEffect(() => {
    async function purgeImages(): Promise<void> {
      const isPurged = await purgeImagesAfterRetention(services, {orgId, photosDeletedUntil, now});
      if (isPurged) await queryClient.resetQueries({queryKey: queryKeys.media.allStoredUris});
    }
    if (isOnline) purgeImages().catch(services.reportError);
  }, [services, queryClient, orgId, photosDeletedUntil, isOnline, now]);
}
