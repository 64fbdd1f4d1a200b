import type {EmailFailure, FailureReason} from '@postnook/domain/emails/emailFailure';
import {truncateText} from '@postnook/domain/text/truncate';
import {z} from 'zod';

const MAX_SERVER_REPLY_LENGTH = 200;

/** The fields that nodemailer adds to its errors. `responseCode` and `response` are present when the server replied. */
const mailerErrorSchema = z.object({
  code: z.string(),
  command: z.string().optional(),
  responseCode: z.number().optional(),
  response: z.string().optional(),
  /** Added by the mailer: whether the whole message had been passed to the connection. */
  isTransmitted: z.boolean().optional(),
});

// The numbers in these patterns are the subject and detail of an enhanced status code (RFC 3463).

/** One mailbox is unknown, disabled or full. */
const MAILBOX_CODE_PATTERN = /^\d{3}[ -]\d\.(1\.(10|[1-36])|2\.[1-3]) /;
const MAILBOX_TEXT_PATTERN = /mailbox|no such user|user unknown|unknown user|invalid recipient|greylist/i;

/** The provider's account has a problem with its sender, login, permission to relay, or sending quota. */
const ACCOUNT_REPLY_PATTERN =
  /^530|^\d{3}[ -]\d\.(1\.[78]|4\.5) |sender|from address|send ?as|sending|submission|relay(ing)? |authenticat/i;

/** One message is too large, or its content is refused. */
const MESSAGE_REPLY_PATTERN = /^552|^\d{3}[ -]5\.(3\.4|6\.\d+) /;

function classifyReply(command: string, responseCode: number, response: string): FailureReason {
  // Every earlier command, from the greeting through the login to MAIL FROM, is the same for all messages.
  if (command !== 'RCPT TO' && command !== 'DATA') return 'deferred';
  // The code outranks the text, which can quote an address that contains a word of the account pattern.
  const hasMailboxCode = MAILBOX_CODE_PATTERN.test(response);
  if (!hasMailboxCode && ACCOUNT_REPLY_PATTERN.test(response)) return 'deferred';

  const isAboutMailbox = hasMailboxCode || MAILBOX_TEXT_PATTERN.test(response);
  if (responseCode < 500) return isAboutMailbox ? 'mailbox_unavailable' : 'deferred';
  // Providers report account problems at DATA in many wordings, so an unknown reply there is retried.
  return isAboutMailbox || command === 'RCPT TO' || MESSAGE_REPLY_PATTERN.test(response) ? 'rejected' : 'deferred';
}

/** Interprets an error of `Mailer.sendMail`. */
export function classifySendError(error: unknown): Pick<EmailFailure, 'reason' | 'serverReply'> {
  const {command = '', responseCode, response = ''} = mailerErrorSchema.safeParse(error).data ?? {};
  if (!responseCode) return {reason: 'unreachable', serverReply: null};
  return {
    reason: classifyReply(command, responseCode, response),
    serverReply: truncateText(response, MAX_SERVER_REPLY_LENGTH),
  };
}

/** Whether the reason would fail any other e-mail too. */
export function isOutage(reason: FailureReason): boolean {
  return reason === 'deferred' || reason === 'unreachable';
}

/** Whether the server may have accepted the message, because it was transmitted and no reply followed. */
export function isReplyLost(error: unknown): boolean {
  const {isTransmitted = false, responseCode} = mailerErrorSchema.safeParse(error).data ?? {};
  return isTransmitted && !responseCode;
}

/** Leaves out the text of a server's reply, which often quotes the recipient's address. */
export function getLoggableFields(error: unknown): object {
  const {code, responseCode} = mailerErrorSchema.safeParse(error).data ?? {};
  return responseCode ? {code, responseCode} : {code, error: String(error)};
}
