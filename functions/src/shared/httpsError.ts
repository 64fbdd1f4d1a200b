import type {AppError, ErrorCode} from '@postnook/domain/shared/errors';
import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';

const STATUS_BY_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  invalid_request: 'invalid-argument',
  not_an_image: 'invalid-argument',
  image_too_large: 'invalid-argument',
  invalid_roster: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  timeout: 'deadline-exceeded',
};

export function convertToHttpsError({code, message, parameters}: AppError): HttpsError {
  return new HttpsError(STATUS_BY_CODE[code] ?? 'failed-precondition', message, {code, parameters});
}
