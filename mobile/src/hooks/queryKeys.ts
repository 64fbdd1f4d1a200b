/** The first element of every query key. A hook appends the arguments that its result depends on. */
type QuerySubject =
  | 'alerts'
  | 'analytics'
  | 'batchItems'
  | 'captureUri'
  | 'connectionProbe'
  | 'homeCounts'
  | 'item'
  | 'itemEvents'
  | 'itemList'
  | 'mediaUri'
  | 'newestEvent'
  | 'openBatches'
  | 'organisation'
  | 'outboundDrafts'
  | 'pickupItems'
  | 'pickupLock'
  | 'pickupProof'
  | 'recipientItems'
  | 'requests'
  | 'search'
  | 'staffList'
  | 'staffUser';

export type AppQueryKey = readonly [QuerySubject, ...unknown[]];

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: AppQueryKey;
    /** `isPersisted: false` keeps a query off the device; `isEssential` keeps it when the saved cache is full. */
    queryMeta: {isPersisted?: boolean; isEssential?: boolean};
  }
}
