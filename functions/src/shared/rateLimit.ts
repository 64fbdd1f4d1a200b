import {AppError, hasErrorCode} from '@postnook/domain/shared/errors';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {z} from 'zod';
import {computeHmac} from './codes';
import {deleteAtSchema, getCollection} from './collection';
import type {Dependencies} from './dependencies';

const rateLimitWindowSchema = z.object({
  count: z.number(),
  endsAt: z.number(),
  requestHashes: z.array(z.string()).default([]),
  deleteAt: deleteAtSchema,
});

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/**
 * Counts one use of `limit` by `subject`, and throws `rate_limited` past the limit. Calls with the same `requestId`
 * count once, so pass one only for a request whose repeat has no further effect. Both are stored hashed.
 */
export async function consumeRateLimit(
  dependencies: Dependencies,
  limit: RateLimit,
  subject: string,
  requestId?: string,
): Promise<void> {
  const {database, config, getTime} = dependencies;
  const windows = getCollection(database.firestore, 'rateLimits', rateLimitWindowSchema);
  const reference = windows.doc(computeHmac(config, limit.name, subject));
  const requestHash = requestId && computeHmac(config, limit.name, subject, requestId);

  await database.firestore.runTransaction(async transaction => {
    const now = getTime();
    const stored = (await transaction.get(reference)).data();
    const {count, endsAt, requestHashes} =
      stored && stored.endsAt > now ? stored : {count: 0, endsAt: now + limit.windowMs, requestHashes: [] as string[]};
    if (requestHash && requestHashes.includes(requestHash)) return;
    if (count >= limit.maxCount) {
      throw new AppError('rate_limited', `Rate limit ${limit.name} allows ${limit.maxCount} uses per window`, {
        count: Math.ceil((endsAt - now) / MINUTE_MS),
      });
    }
    transaction.set(reference, {
      count: count + 1,
      endsAt,
      requestHashes: requestHash ? [...requestHashes, requestHash] : requestHashes,
      deleteAt: new Date(endsAt),
    });
  });
}

/** Like `consumeRateLimit`, but returns false past the limit. */
export async function tryConsumeRateLimit(...parameters: Parameters<typeof consumeRateLimit>): Promise<boolean> {
  try {
    await consumeRateLimit(...parameters);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'rate_limited')) return false;
    throw error;
  }
}
