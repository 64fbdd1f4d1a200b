import {z} from 'zod';
import {defineCallable} from '../shared/callable';
import {idSchema} from '../shared/fields';

export const TREND_DAY_COUNT = 7;

export const NO_TRANSFERS = {incoming: 0, outgoing: 0, unannounced: 0};

const homeCountsSchema = z.object({
  awaitingNotification: z.number(),
  /** Those of `awaitingNotification` whose batch is no longer in review, and that are not in transit. */
  readyToNotify: z.number(),
  /** Those of `readyToNotify` that are missing, which Notify all leaves out. */
  readyMissing: z.number().default(0),
  /** Those of the rest whose recipient has no e-mail address, which it leaves out too. */
  inPerson: z.number().default(0),
  /** The flagged copies among what then remains, which it also leaves out. */
  duplicateItemIds: z.array(z.string()).default([]),
  /** The items in transit to and from the mailroom. `unannounced` counts those of `awaitingNotification` among them. */
  transfers: z.object({incoming: z.number(), outgoing: z.number(), unannounced: z.number()}).default(NO_TRANSFERS),
  awaitingPickup: z.number(),
  held: z.number(),
  unmatched: z.number(),
  stale: z.number(),
  emailFailed: z.number(),
  perishable: z.number(),
  missing: z.number().default(0),
  pastFinalDate: z.number().default(0),
  waitingForCourier: z.number().default(0),
  pickedUpToday: z.number(),
  /** For each of the last TREND_DAY_COUNT days, today last. */
  receivedByDay: z.array(z.number()),
});

export type HomeCounts = z.infer<typeof homeCountsSchema>;

/** One call for all of Home's counts: as separate client queries, each would also pay for the rules' staff look-up. */
export const getHomeCountsCallable = defineCallable({
  name: 'getHomeCounts',
  access: 'staff',
  /** Without `mailroomId`, the counts cover every mailroom. */
  request: z.object({mailroomId: idSchema.nullish()}),
  response: homeCountsSchema,
  timeoutMs: 20_000,
});
