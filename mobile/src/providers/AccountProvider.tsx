import {focusManager} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {RosterContext, ScopeContext, useRuntime} from '@app/hooks/contexts';
import {useErasurePurge} from '@app/hooks/useErasurePurge';
import {createPersistOptions, removeExcessQueries} from '@app/services/queryCache';
import {createRosterSync} from '@app/services/rosterSync';
import {createQueryClient} from './queryClient';

/** A component of its own, so that a change to the roster renders nothing else again. */
function ErasurePurge() {
  useErasurePurge();
  return null;
}

/** Holds one account's cache, roster and uploads. Give it a `key`, so that another account starts from nothing. */
export function AccountProvider({uid, orgId, children}: PropsWithChildren<{uid: string; orgId: string}>) {
  const {services, backend, sessionStore, captureQueue} = useRuntime();
  const [{scope, queryClient, persistOptions, rosterSync}] = useState(() => {
    const {firebase, storage, cacheFiles, reportError} = services;
    const accountScope = {firestore: firebase.firestore, orgId};
    return {
      scope: accountScope,
      queryClient: createQueryClient(),
      persistOptions: createPersistOptions(storage, sessionStore, {uid, orgId}),
      rosterSync: createRosterSync({scope: accountScope, backend, cacheFiles, reportError}),
    };
  });

  useEffect(() => rosterSync.start(), [rosterSync]);
  useEffect(() => captureQueue.start(orgId), [captureQueue, orgId]);
  // In the background no screen is mounting, so a query without observers is really unused.
  useEffect(
    () =>
      focusManager.subscribe(isFocused => {
        if (!isFocused) removeExcessQueries(queryClient.getQueryCache());
      }),
    [queryClient],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <ScopeContext value={scope}>
        <RosterContext value={rosterSync}>
          <ErasurePurge />
          {children}
        </RosterContext>
      </ScopeContext>
    </PersistQueryClientProvider>
  );
}
