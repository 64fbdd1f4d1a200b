import type {AnalyticsRequest} from '@postnook/domain/analytics/callables';
import type {ItemCriteria} from '@postnook/domain/items/itemFilter';
import type {NameSpan} from '@postnook/domain/labels/nameSpan';
import type {PickupPartyIds} from '@postnook/domain/pickups/callables';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {ReportRequest} from '@postnook/domain/reports/callables';
import type {SearchQuery} from '@postnook/domain/search/searchQuery';
import type {CallableRequest} from '@postnook/domain/shared/callable';
import type {countShelfItemsCallable} from '@postnook/domain/shelves/callables';

/**
 * Every query key. A key holds each argument that its result depends on, and a plural constant is the prefix of a group.
 * The cache on the device is stored under these keys, so changing one discards its saved result.
 */
export const queryKeys = {
  alerts: {
    list: (createdAfter: number, maxCount: number) => ['alerts', createdAfter, maxCount] as const,
  },
  analytics: {
    homeCounts: ['homeCounts'] as const,
    period: (request: AnalyticsRequest, timeZone: string, staleDays: number) =>
      ['analytics', request, timeZone, staleDays] as const,
    monthlyCounts: (request: ReportRequest, timeZone: string) => ['monthlyCounts', request, timeZone] as const,
  },
  batches: {
    open: ['openBatches'] as const,
    items: (batchId: string) => ['batchItems', batchId] as const,
  },
  connectionProbe: ['connectionProbe'] as const,
  emails: {
    failed: ['failedEmails'] as const,
    group: (groupId: string) => ['emailGroup', groupId] as const,
  },
  events: {
    newest: ['newestEvent'] as const,
    byItem: (itemId: string) => ['itemEvents', itemId] as const,
  },
  items: {
    details: ['item'] as const,
    detail: (itemId: string) => ['item', itemId] as const,
    lists: ['itemList'] as const,
    list: (criteria: ItemCriteria) => ['itemList', criteria] as const,
    clearOut: (criteria: ItemCriteria) => ['clearOutItems', criteria] as const,
    copies: (closedItemId: string) => ['itemCopies', closedItemId] as const,
    byTrackingNumber: (trackingNumbers: string[]) => ['itemsByTrackingNumber', trackingNumbers] as const,
    inPerson: (maxCount: number) => ['inPersonItems', maxCount] as const,
    byToken: (tokens: string[]) => ['itemsByToken', tokens] as const,
    byShelf: (mailroomId: string | null, shelf: string) => ['shelfItems', mailroomId, shelf] as const,
    inTransit: (mailroomId: string, direction: string) => ['transfers', mailroomId, direction] as const,
    outboundDrafts: ['outboundDrafts'] as const,
    openByRecipient: (recipientId: string) => ['recipientItems', recipientId, 'open'] as const,
    closedByRecipient: (recipientId: string, openItemIds: string[]) =>
      ['recipientItems', recipientId, 'closed', openItemIds] as const,
  },
  media: {
    allStoredUris: ['mediaUri'] as const,
    storedUri: (mediaKey: string | null | undefined, revision?: string) => ['mediaUri', mediaKey, revision] as const,
    captureUri: (captureId: string | null | undefined) => ['captureUri', captureId] as const,
  },
  organisation: ['organisation'] as const,
  pickups: {
    expected: (mailroomId: string | null, maxCount: number) => ['expectedPickups', mailroomId, maxCount] as const,
    expectedItems: (recipientId: string, mailroomId: string | null) =>
      ['expectedItems', recipientId, mailroomId] as const,
    items: (recipientId: string) => ['pickupItems', recipientId] as const,
    itemsByRecipients: (recipientIds: string[]) => ['pickupItems', recipientIds] as const,
    codeLock: ({recipientId, collectorId}: PickupPartyIds) => ['pickupLock', recipientId, collectorId] as const,
    proof: (proofId: string) => ['pickupProof', proofId] as const,
  },
  recipients: {
    aliasOffer: (recipient: Recipient | undefined, spans: NameSpan[]) => ['aliasOffer', recipient, spans] as const,
  },
  requests: {
    unresolved: ['requests', 'list'] as const,
    unresolvedCount: (newestEventId: string | undefined) => ['requests', 'count', newestEventId] as const,
    detail: (requestId: string) => ['requests', {requestId}] as const,
  },
  search: {
    results: ['search'] as const,
    result: (query: SearchQuery, isRosterLoaded: boolean) => ['search', query, isRosterLoaded] as const,
  },
  sessionStatus: (uid: string | undefined) => ['sessionStatus', uid] as const,
  shelves: {
    counts: ['shelfCounts'] as const,
    count: (request: CallableRequest<typeof countShelfItemsCallable>) => ['shelfCounts', request] as const,
    checks: (mailroomId: string) => ['shelfChecks', mailroomId] as const,
  },
  staff: {
    currentUser: ['staffUser'] as const,
    detail: (staffId: string) => ['staffUser', staffId] as const,
    list: (isActive: boolean, maxCount: number) => ['staffList', isActive, maxCount] as const,
  },
};

/** The union of the keys in `Node`, which is a key, a function that returns one, or a group of those. */
type KeysIn<Node> = Node extends readonly unknown[]
  ? Node
  : Node extends (...parameters: never[]) => infer Key
    ? Key
    : {[Name in keyof Node]: KeysIn<Node[Name]>}[keyof Node];

export type AppQueryKey = readonly [KeysIn<typeof queryKeys>[0], ...unknown[]];

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: AppQueryKey;
    /** `isPersisted: false` keeps a query off the device; `isEssential` keeps it when the saved cache is full. */
    queryMeta: {isPersisted?: boolean; isEssential?: boolean};
  }
}
