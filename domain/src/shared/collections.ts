export const COLLECTION_NAMES = [
  'organisations',
  'staffUsers',
  'recipients',
  'items',
  'itemEvents',
  'batches',
  'pickupProofs',
  'actionRequests',
  'media',
  'staffAlerts',
  'pickupCodes',
  'pickupLocks',
  'outbox',
  'signInCodes',
  'spentTokens',
  'rateLimits',
  'supportRequests',
  'appliedChanges',
  'organisationLocks',
  'deployment',
] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];
