import {z} from 'zod';
import {emailSchema} from '../shared/fields';
import {MINUTE_MS} from '../shared/time';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export const signInCodeSchema = z.string().regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail');

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`);

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
});

export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;

export const newPasswordFormSchema = z.object({
  password: passwordSchema.min(MIN_PASSWORD_LENGTH, `Use ${MIN_PASSWORD_LENGTH} characters or more`),
});
