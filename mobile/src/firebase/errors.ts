import {AppError, errorDetailsSchema, hasErrorCode, type ErrorCode} from '@postnook/domain/shared/errors';
import {z} from 'zod';

const firebaseErrorSchema = z.object({code: z.string(), details: z.unknown().optional()});

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'wrong_credentials',
  'auth/invalid-email': 'wrong_credentials',
  'auth/user-not-found': 'wrong_credentials',
  'auth/wrong-password': 'wrong_credentials',
  'auth/user-disabled': 'permission_denied',
  'auth/user-token-expired': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/requires-recent-login': 'unauthenticated',
  'auth/too-many-requests': 'too_many_sign_ins',
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'timeout',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'permission_denied',
  unauthenticated: 'unauthenticated',
  unavailable: 'timeout',
};

/** Converts an error of any Firebase SDK to an `AppError`, by its code. */
export function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  const details = errorDetailsSchema.safeParse(firebaseError?.details).data;
  const code = details?.code ?? ERROR_CODE_BY_FIREBASE_CODE[firebaseError?.code ?? ''] ?? 'unknown';
  return new AppError(code, String(error), details?.parameters);
}

export function isAuthError(error: unknown): boolean {
  return hasErrorCode(error, 'permission_denied', 'unauthenticated');
}
