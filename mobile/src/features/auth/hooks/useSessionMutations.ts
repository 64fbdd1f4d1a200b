import {getSessionStatusCallable, requestSignInCodeCallable} from '@postnook/domain/auth/callables';
import type {PasswordSignIn} from '@postnook/domain/auth/credentials';
import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '@app/hooks/contexts';
import {queryKeys} from '@app/hooks/queryKeys';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {useCallableQuery} from '@app/hooks/useServerQuery';

export function usePasswordSignInMutation() {
  const {sessionService} = useRuntime();
  return useMutation({
    mutationFn: ({email, password}: PasswordSignIn) => sessionService.signInWithPassword(email, password),
  });
}

export function useCodeRequestMutation() {
  const {backend} = useRuntime();
  return useIdempotentMutation({
    mutationFn: (email: string, emailId) => backend.call(requestSignInCodeCallable, {emailId, email}),
    // The form shows each error.
    onError: undefined,
  });
}

export function useCodeSignInMutation(email: string) {
  const {backend, sessionService} = useRuntime();
  return useMutation({
    mutationFn: (code: string) => backend.runRequest(() => sessionService.signInWithCode(email, code)),
  });
}

export function useSetPasswordMutation(email: string) {
  const {sessionService} = useRuntime();
  return useMutation({mutationFn: (password: string) => sessionService.setPassword(email, password)});
}

export function useSessionStatusQuery(uid: string | undefined) {
  return useCallableQuery(queryKeys.sessionStatus(uid), getSessionStatusCallable, {}, {gcTime: 0});
}

/** Resolves to whether the account now has an organisation. */
export function useOrganisationCheckMutation() {
  const {backend, sessionService, sessionStore} = useRuntime();
  return useMutation({
    async mutationFn() {
      await backend.runRequest(sessionService.refreshSession);
      return Boolean(sessionStore.getState().session?.orgId);
    },
  });
}
