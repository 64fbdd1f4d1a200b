export const DEFAULT_FUNCTIONS_REGION = 'us-central1';

/** The callables that are each deployed as a Cloud Function of the same name. */
export const DEDICATED_CALLABLE_NAMES = [
  'createBatch',
  'extractItem',
  'importRecipients',
  'notifyAll',
  'recordPickup',
  'resolveRequest',
  'verifyPickupCode',
];

/** Serves every other callable. Home calls it at launch, so it is warm for the first photo upload. */
export const SHARED_FUNCTION_NAME = 'api';

/** Returns the callable's URL path below the functions' base URL, such as `notifyAll` or `api/putMedia`. */
export function getCallablePath(callableName: string): string {
  return DEDICATED_CALLABLE_NAMES.includes(callableName) ? callableName : `${SHARED_FUNCTION_NAME}/${callableName}`;
}
