import {useIsRestoring} from '@tanstack/react-query';
import {useEffect, useMemo, type PropsWithChildren} from 'react';
import {LaunchState} from '@app/components/mailroom/launch-state';
import {MembershipContext, useRuntime} from '@app/hooks/contexts';
import {queryKeys} from '@app/hooks/queryKeys';
import {useIsServerResponding} from '@app/hooks/useConnection';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {useRetentionPurge} from '@app/hooks/useRetentionPurge';
import {watchConnectionProbe, watchOrganisation, watchStaffUser} from '@app/repositories/membership';

const ESSENTIAL = {meta: {isEssential: true}};

/** A component of its own, so that its timer renders nothing else again. */
function RetentionPurge() {
  useRetentionPurge();
  return null;
}

/** Renders its children once the staff member and their organisation are known, from the device or the server. */
export function MembershipProvider({uid, children}: PropsWithChildren<{uid: string}>) {
  const {sessionService, packageNumbers} = useRuntime();
  const isRestoring = useIsRestoring();
  const staffUserQuery = useLiveQuery(queryKeys.staff.currentUser, scope => watchStaffUser(scope, uid), ESSENTIAL);
  const organisationQuery = useLiveQuery(queryKeys.organisation, watchOrganisation, ESSENTIAL);

  // After a timeout, this listener's first value takes the banner down.
  useLiveQuery(queryKeys.connectionProbe, watchConnectionProbe, {
    enabled: !useIsServerResponding(),
    meta: {isPersisted: false},
  });

  const staffUser = staffUserQuery.data;
  const organisation = organisationQuery.data;
  const membership = useMemo(
    () => staffUser && organisation && {staffUser, organisation, isAdmin: staffUser.role === 'admin'},
    [staffUser, organisation],
  );

  const numberedOrgId = organisation?.hasPackageNumbers ? organisation.id : null;
  useEffect(() => (numberedOrgId ? packageNumbers.start(numberedOrgId) : undefined), [packageNumbers, numberedOrgId]);

  if (membership) {
    return (
      <MembershipContext value={membership}>
        <RetentionPurge />
        {children}
      </MembershipContext>
    );
  }
  return (
    <LaunchState
      error={isRestoring ? null : (staffUserQuery.error ?? organisationQuery.error)}
      onRetry={() => [staffUserQuery, organisationQuery].forEach(query => query.retry())}
      onSignOut={() => void sessionService.signOut()}
    />
  );
}
