import {randomBytes} from 'node:crypto';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {requestTypeSchema} from '@postnook/domain/requests/actionRequest';
import {DAY_MS} from '@postnook/domain/shared/time';
import {CompactSign, compactVerify, errors} from 'jose';
import {z} from 'zod';
import {getAddressHash} from './addressHash';
import {computeHmac} from './codes';
import type {Config} from './config';
import type {Dependencies} from './dependencies';

export const LINK_LIFETIME_DAYS = 30;

const SIGNING_ALGORITHM = 'HS256';
const TOKEN_ID_BYTES = 9;

export const pageTargetSchema = z.discriminatedUnion('page', [
  z.object({page: z.literal('request'), itemId: z.string(), recipientVersion: z.number(), type: requestTypeSchema}),
  z.object({page: z.literal('items')}),
  z.object({page: z.literal('new_code')}),
  // `codeId` is the document of the e-mail's own pickup code, which outlives the link.
  z.object({page: z.literal('on_my_way'), codeId: z.string()}),
  z.object({page: z.literal('pickup_person')}),
  // A `pickupPersonId` of `null` confirms the removal of the current pickup person.
  z.object({page: z.literal('confirm_pickup_person'), pickupPersonId: z.string().nullable()}),
  z.object({page: z.literal('guest')}),
  z.object({page: z.literal('confirm_guest'), name: z.string(), guestUntil: z.number().nullable()}),
  z.object({page: z.literal('away')}),
  // An `awayUntil` of `null` confirms the end of the absence.
  z.object({page: z.literal('confirm_away'), awayUntil: z.number().nullable()}),
]);

const pageLinkSchema = pageTargetSchema.and(
  z.object({orgId: z.string(), recipientId: z.string(), addressHash: z.string()}),
);

const pageTokenSchema = z.object({id: z.string(), expiresAt: z.number(), link: pageLinkSchema});

export type PageTarget = z.infer<typeof pageTargetSchema>;
export type PageToken = z.infer<typeof pageTokenSchema>;
export type LinkTo<Page extends PageTarget['page']> = Extract<PageToken['link'], {page: Page}>;

type LinkDependencies = Pick<Dependencies, 'config' | 'getTime'>;

function deriveSigningKey(config: Config): Uint8Array {
  return Buffer.from(computeHmac(config, 'page-link'), 'hex');
}

/** Returns the signed URL of a page, for an e-mail to `recipient`. Each call creates a token with its own id. */
export async function createPageUrl(
  {config, getTime}: LinkDependencies,
  recipient: Recipient,
  target: PageTarget,
  expiresAt = getTime() + LINK_LIFETIME_DAYS * DAY_MS,
): Promise<string> {
  const link = {
    ...target,
    orgId: recipient.orgId,
    recipientId: recipient.id,
    addressHash: getAddressHash(config, recipient),
  };
  const token: PageToken = {id: randomBytes(TOKEN_ID_BYTES).toString('hex'), expiresAt, link};
  const signedToken = await new CompactSign(Buffer.from(JSON.stringify(token)))
    .setProtectedHeader({alg: SIGNING_ALGORITHM})
    .sign(deriveSigningKey(config));
  const url = new URL(config.pagesUrl);
  url.searchParams.set('token', signedToken);
  return url.href;
}

/**
 * Returns the token, or `null` unless this server signed it. It does not check `expiresAt`, because an expired link to
 * a closed item still shows that the item is handled.
 */
export async function verifyPageToken(config: Config, signedToken: string): Promise<PageToken | null> {
  try {
    const {payload} = await compactVerify(signedToken, deriveSigningKey(config), {algorithms: [SIGNING_ALGORITHM]});
    return pageTokenSchema.parse(JSON.parse(Buffer.from(payload).toString()));
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
