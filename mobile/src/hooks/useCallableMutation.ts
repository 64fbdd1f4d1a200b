import type {Callable, CallableRequest, CallableResponse} from '@postnook/domain/shared/callable';
import {useMutation, type UseMutationOptions} from '@tanstack/react-query';
import {showErrorToast} from '@app/utils/toast';
import {useRuntime} from './contexts';

/** Calls a function. A failure shows as a toast, unless `options.onError` shows it another way. */
export function useCallableMutation<Contract extends Callable>(
  contract: Contract,
  options?: Omit<UseMutationOptions<CallableResponse<Contract>, Error, CallableRequest<Contract>>, 'mutationFn'>,
) {
  const {backend} = useRuntime();
  return useMutation({
    mutationFn: (request: CallableRequest<Contract>) => backend.call(contract, request),
    onError: showErrorToast,
    ...options,
  });
}
