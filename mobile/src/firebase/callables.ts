import type {Callable, CallableRequest, CallableResponse} from '@postnook/domain/shared/callable';
import {getCallablePath} from '@postnook/domain/shared/cloudFunctions';
import {SECOND_MS} from '@postnook/domain/shared/time';
import {withTimeout} from '@postnook/domain/shared/timeout';
import {httpsCallable, type Functions} from 'firebase/functions';
import {convertToAppError} from './errors';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

export async function callFunction<Contract extends Callable>(
  functions: Functions,
  contract: Contract,
  request: CallableRequest<Contract>,
): Promise<CallableResponse<Contract>> {
  const timeout = contract.timeoutMs ?? DEFAULT_TIMEOUT_MS;
  const sendRequest = httpsCallable(functions, getCallablePath(contract.name), {timeout});
  try {
    // The SDK's timeout starts only once it has an ID token, and refreshing one can hang for a minute.
    const {data} = await withTimeout(sendRequest(request), timeout);
    return contract.response.parse(data) as CallableResponse<Contract>;
  } catch (error) {
    throw convertToAppError(error);
  }
}
