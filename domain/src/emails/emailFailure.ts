import {z} from 'zod';
import {timeSchema} from '../shared/fields';
import {emailKindNameSchema} from './emailKindName';

export const failureReasonSchema = z.enum([
  /** The address or the message is refused for good. It is the only reason that is not retried. */
  'rejected',
  /** This one mailbox takes no mail for now. */
  'mailbox_unavailable',
  /** The mail server or the provider's account takes no mail for now. */
  'deferred',
  /** The mail server gave no reply. */
  'unreachable',
  /** The e-mail could not be drafted or rendered, so the mail server was not asked. */
  'internal',
]);

export type FailureReason = z.infer<typeof failureReasonSchema>;

/** Why the last attempt at an e-mail failed. */
export const emailFailureSchema = z.object({
  /** The outbox entry that failed, which Resend repeats. */
  emailId: z.string(),
  kind: emailKindNameSchema,
  /** Who the attempt went to; `null` when it failed before the e-mail was drafted. */
  addressee: z.object({name: z.string(), email: z.string()}).nullable(),
  reason: failureReasonSchema,
  serverReply: z.string().nullable(),
  willRetry: z.boolean(),
  at: timeSchema,
});

export type EmailFailure = z.infer<typeof emailFailureSchema>;
