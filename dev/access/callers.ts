/**
 * `deactivated` and `demoted` hold the token that they got as an admin of this organisation. `otherAdmin` is an admin
 * of another organisation, and `support` has the provider's support claim.
 */
export const CALLER_NAMES = [
  'signedOut',
  'noOrganisation',
  'staff',
  'admin',
  'deactivated',
  'demoted',
  'otherAdmin',
  'support',
] as const;

export type CallerName = (typeof CALLER_NAMES)[number];

/** The values by which a request can name one organisation's data. */
export interface References {
  batchId: string;
  /** The document of a pickup code for `itemId`. */
  codeId: string;
  /** An item that awaits pickup by `recipientId`. */
  itemId: string;
  closedItemId: string;
  /** An outbound item that `recipientId` has left for a courier. */
  draftItemId: string;
  /** An empty mailroom beside the first. */
  annexId: string;
  emptyMailroomId: string;
  /** An uploaded photo that has no item yet. */
  photoKey: string;
  proofId: string;
  recipientId: string;
  recipientEmail: string;
  /** The pickup person of `recipientId`. */
  collectorId: string;
  /** An open snap-and-send request. */
  requestId: string;
  /** A staff member who has not yet accepted their invitation. */
  inviteeId: string;
  inviteeEmail: string;
  inviteeSignInCode: string;
}

/** Returns a copy of `base` for each reference that `buildInput` uses, with that one taken from `replacements`. */
export function replaceEachReference(
  base: References,
  replacements: References,
  buildInput: (references: References) => object,
): [string, References][] {
  return Object.entries(replacements)
    .map(([name, value]): [string, References] => [name, {...base, [name]: value}])
    .filter(([, references]) => JSON.stringify(buildInput(references)) !== JSON.stringify(buildInput(base)));
}
