import {useMutation, type UseMutationOptions} from '@tanstack/react-query';
import {useRef} from 'react';
import {showErrorToast} from '@app/utils/toast';
import {useServices} from './contexts';

interface IdempotentMutationOptions<Data, Variables> extends Omit<
  UseMutationOptions<Data, Error, Variables>,
  'mutationFn'
> {
  /** Sends `retryId` as the id of the change, or of what it creates. */
  mutationFn(variables: Variables, retryId: string): Promise<Data>;
  /** Keeps the id when the variables change, for a form that must create one record at most. */
  isSingleRecord?: boolean;
}

/**
 * A failed request may still have been applied, so a retry with the same variables gets the same `retryId`. A success
 * or other variables start a new one. A failure shows as a toast, unless `onError` shows it another way.
 */
export function useIdempotentMutation<Data, Variables = void>({
  mutationFn,
  isSingleRecord = false,
  ...options
}: IdempotentMutationOptions<Data, Variables>) {
  const {createId} = useServices();
  const unconfirmedRequestRef = useRef<{key: string; retryId: string}>(null);

  return useMutation({
    async mutationFn(variables: Variables) {
      const key = isSingleRecord ? '' : JSON.stringify([variables]);
      const previous = unconfirmedRequestRef.current;
      const request = previous?.key === key ? previous : {key, retryId: createId()};
      unconfirmedRequestRef.current = request;
      const data = await mutationFn(variables, request.retryId);
      if (unconfirmedRequestRef.current === request) unconfirmedRequestRef.current = null;
      return data;
    },
    onError: showErrorToast,
    ...options,
  });
}
