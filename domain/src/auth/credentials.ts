import {z} from 'zod';
import {MINUTE_MS} from '../shared/time';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;

export const signInCodeSchema = z.string().regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use ${MIN_PASSWORD_LENGTH} characters or more`)
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`);
