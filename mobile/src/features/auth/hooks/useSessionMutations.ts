import {requestSignInCodeCallable, verifySignInCodeCallable} from '@postnook/domain/auth/callables';
import type {PasswordSignIn} from '@postnook/domain/auth/credentials';
import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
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
  // Verifying spends the code, so a retry after a failed token exchange reuses the token.
  const customTokenRef = useRef<string | null>(null);
  return useMutation({
    async mutationFn(code: string) {
      customTokenRef.current ??= (await backend.call(verifySignInCodeCallable, {email, code})).customToken;
      await sessionService.signInWithToken(customTokenRef.current);
    },
  });
}

export function useSetPasswordMutation(email: string) {
  const {sessionService} = useRuntime();
  return useMutation({
    async mutationFn(password: string) {
      await sessionService.setPassword(password);
      // A password change revokes the sign-ins made before it, so the session continues on a new one.
      await sessionService.signInWithPassword(email, password);
    },
  });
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
