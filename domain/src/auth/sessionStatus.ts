import {z} from 'zod';

/** `revoked` is a sign-in that is older than the account's password. */
export const sessionStatusSchema = z.enum(['active', 'deactivated', 'revoked', 'no_organisation']);

export type SessionStatus = z.infer<typeof sessionStatusSchema>;
