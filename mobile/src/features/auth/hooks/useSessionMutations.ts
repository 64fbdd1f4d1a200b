import {requestSignInCodeCallable} from '@postnook/domain/auth/callables';
import type {PasswordSignIn} from '@postnook/domain/auth/credentials';
import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '@app/hooks/contexts';

export function usePasswordSignInMutation() {
  const {sessionService} = useRuntime();
  return useMutation({
    mutationFn: ({email, password}: PasswordSignIn) => sessionService.signInWithPassword(email, password),
  });
}

export function useCodeRequestMutation() {
  const {backend, services} = useRuntime();
  return useMutation({
    mutationFn: (email: string) => backend.call(requestSignInCodeCallable, {emailId: services.createId(), email}),
  });
}

export function useCodeSignInMutation(email: string) {
  const {backend, sessionService} = useRuntime();
  return useMutation({mutationFn: (code: string) => backend.run(() => sessionService.signInWithCode(email, code))});
}

export function useSetPasswordMutation(email: string) {
  const {sessionService} = useRuntime();
  return useMutation({mutationFn: (password: string) => sessionService.setPassword(email, password)});
}

/** Resolves to whether the account now has an organisation. */
export function useOrganisationCheckMutation() {
  const {backend, sessionService, sessionStore} = useRuntime();
  return useMutation({
    async mutationFn() {
      await backend.run(sessionService.refreshSession);
      return Boolean(sessionStore.getState().session?.orgId);
    },
  });
}
