import type {EmailFailure} from '@postnook/domain/items/item';
import {z} from 'zod';

const MAX_SERVER_REPLY_LENGTH = 200;

/** The fields that nodemailer adds to its errors. The last two are present when the server replied. */
const mailerErrorSchema = z.object({
  code: z.string(),
  responseCode: z.number().optional(),
  response: z.string().optional(),
});

export type SendFailure = Pick<EmailFailure, 'reason' | 'serverReply'>;

/** Any error without an SMTP reply counts as `unreachable`, so that it is retried. */
export function classifySendError(error: unknown): SendFailure {
  const {responseCode, response} = mailerErrorSchema.safeParse(error).data ?? {};
  if (!responseCode) return {reason: 'unreachable', serverReply: null};
  return {
    reason: responseCode >= 500 ? 'rejected' : 'deferred',
    serverReply: response?.slice(0, MAX_SERVER_REPLY_LENGTH) ?? null,
  };
}

/** Leaves out the text of a server's reply, which often quotes the recipient's address. */
export function getLoggableFields(error: unknown): object {
  const {code, responseCode} = mailerErrorSchema.safeParse(error).data ?? {};
  return responseCode ? {code, responseCode} : {code, error: String(error)};
}
