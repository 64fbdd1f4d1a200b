import type {EmailFailure} from '@postnook/domain/items/item';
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

/** Every earlier command, from the greeting through the login to MAIL FROM, is the same for all messages. */
const MESSAGE_COMMANDS = ['RCPT TO', 'DATA'];

/** The enhanced codes for an unknown address and for a full or disabled mailbox. */
const MAILBOX_REFUSAL_PATTERN = /^5\d\d[ -]5\.[12]\./;

export type SendFailure = Pick<EmailFailure, 'reason' | 'serverReply'>;

/**
 * Only a 5xx reply about the message itself is `rejected`, and so final. One to the login or the sender is
 * `deferred`, so that the e-mails go out once the account is repaired.
 * Any error without an SMTP reply is `unreachable`.
 */
export function classifySendError(error: unknown): SendFailure {
  const {command = '', responseCode, response = ''} = mailerErrorSchema.safeParse(error).data ?? {};
  if (!responseCode) return {reason: 'unreachable', serverReply: null};
  const isAboutMessage = MESSAGE_COMMANDS.includes(command);
  return {
    reason: responseCode >= 500 && isAboutMessage ? 'rejected' : 'deferred',
    serverReply: response.slice(0, MAX_SERVER_REPLY_LENGTH),
  };
}

/** Whether the server may have accepted the message, because it was transmitted and no reply followed. */
export function isReplyLost(error: unknown): boolean {
  const {isTransmitted = false, responseCode} = mailerErrorSchema.safeParse(error).data ?? {};
  return isTransmitted && !responseCode;
}

export function isMailboxRefusal(serverReply: string): boolean {
  return MAILBOX_REFUSAL_PATTERN.test(serverReply);
}

/** Leaves out the text of a server's reply, which often quotes the recipient's address. */
export function getLoggableFields(error: unknown): object {
  const {code, responseCode} = mailerErrorSchema.safeParse(error).data ?? {};
  return responseCode ? {code, responseCode} : {code, error: String(error)};
}
