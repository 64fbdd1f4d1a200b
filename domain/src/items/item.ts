import {z} from 'zod';
import {emailFailureSchema} from '../emails/emailFailure';
import {labelFieldNameSchema} from '../labels/labelFields';
import {nameSpanSchema} from '../labels/nameSpan';
import {FIRST_MAILROOM_ID} from '../mailrooms/mailroom';
import {matchDoubtSchema} from '../matching/matchDoubt';
import {photoFramingSchema} from '../media/photoFraming';
import {confidenceSchema, documentSchema, timeSchema} from '../shared/fields';
import {itemStatusSchema} from './status';

export const directionSchema = z.enum(['inbound', 'outbound']);
export type Direction = z.infer<typeof directionSchema>;

const suggestionSchema = z.object({recipientId: z.string(), score: confidenceSchema});
export type Suggestion = z.infer<typeof suggestionSchema>;

const transferSchema = z.object({
  fromMailroomId: z.string(),
  /** The shelf to which an undo returns the item. */
  fromLocation: z.string().nullable(),
  toMailroomId: z.string(),
  sentAt: timeSchema,
});

export type Transfer = z.infer<typeof transferSchema>;

const finalNoticeSchema = z.object({
  /** The last moment of the final date. */
  collectBy: timeSchema,
  /** Set by a scheduled job once `collectBy` has passed, so that a list finds the item by an equality filter. */
  isExpired: z.boolean(),
});
export type FinalNotice = z.infer<typeof finalNoticeSchema>;

export const itemSchema = documentSchema.extend({
  direction: directionSchema,
  status: itemStatusSchema,
  /** `null` for an item added by hand, and after its photo's retention period. */
  photoKey: z.string().nullable(),
  /** `null` until the label has been read, and for a photo with no text. */
  photoFraming: photoFramingSchema.nullable(),

  carrier: z.string().nullable(),
  trackingNumber: z.string().nullable(),
  retailer: z.string().nullable(),
  senderName: z.string().nullable(),
  senderAddress: z.string().nullable(),
  recipientNameRaw: z.string().nullable(),
  unitRaw: z.string().nullable(),
  businessNameRaw: z.string().nullable(),
  destinationAddress: z.string().nullable(),
  /** Holds only the fields that were read from the label and that staff have not confirmed. */
  fieldConfidence: z.partialRecord(labelFieldNameSchema, confidenceSchema),
  /** The evidence for matching an inbound label again. Emptied when staff type the name, and at the notification. */
  nameSpans: z.array(nameSpanSchema),
  /** `manual` once staff have entered or corrected the details; a reading is applied only while `pending`. */
  extractionStatus: z.enum(['pending', 'done', 'failed', 'manual']),

  /** The addressee of an inbound item, or the sender of an outbound one. */
  recipientId: z.string().nullable(),
  /** The member of the recipient's household whom the item is for. `null` when it is for the recipient. */
  householdName: z.string().nullable(),
  /** Whether the recipient has no e-mail address. It is kept up to date while the item awaits notification. */
  isInPerson: z.boolean(),
  /** The match score, or 1 when staff chose the recipient. */
  matchConfidence: confidenceSchema,
  suggestions: z.array(suggestionSchema),
  /** Why an unmatched item was not matched automatically. */
  matchDoubt: matchDoubtSchema.nullable(),
  /** Increases with each change of recipient, which invalidates the links in earlier e-mails. */
  recipientVersion: z.number(),

  /** The number on the box, unique among open items. `null` for an outbound item, and while numbers are off. */
  packageNumber: z.number().nullable(),
  /** The number that the phone showed for the box, when it was no longer available at upload. */
  replacedPackageNumber: z.number().nullable(),
  mailroomId: z.string(),
  /** Set while the item is in transit. `mailroomId` is then already its destination. */
  transfer: transferSchema.nullable(),
  /** The name of a shelf within the item's mailroom. */
  location: z.string().nullable(),
  /** Increases each time that staff shelve the item or see it on its shelf, so that an older check cannot flag it. */
  shelfVersion: z.number(),
  /** True from a shelf check that did not find the item until it is found or closed. */
  isMissing: z.boolean(),
  notes: z.string().nullable(),
  perishable: z.boolean(),
  isLetter: z.boolean(),
  isDamaged: z.boolean(),
  /** Shown to the recipient, unlike `notes`, while `isDamaged` is true. */
  damageNote: z.string().nullable(),
  /** Empty unless `isDamaged` is true, and after the photos' retention period. */
  damagePhotoKeys: z.array(z.string()),
  batchId: z.string().nullable(),
  /** True while the item's batch is still being scanned or reviewed. */
  inReview: z.boolean(),
  /** True once another open item has had the same tracking number. Home checks only these items for copies. */
  mayHaveDuplicate: z.boolean(),
  /** The tracking number for which staff confirmed that this item is not a copy of another. */
  keptTrackingNumber: z.string().nullable(),
  /** The closed item that "Log again" created this one from. */
  previousItemId: z.string().nullable(),
  /** True when an item that this one was created from already counts the arrival, so that it is not billed twice. */
  isRepeatArrival: z.boolean(),

  /** The outbox entry that is announcing the item; it keeps a second "Notify all" from sending again. */
  pendingEmailId: z.string().nullable(),
  /** True when the mail server's reply to an arrival e-mail was lost, so the current recipient may have got it. */
  isNotificationUnconfirmed: z.boolean(),
  /** Why an e-mail about the item was not delivered. A closed item can have one too. */
  emailFailure: emailFailureSchema.nullable(),
  openRequestId: z.string().nullable(),
  holdUntil: timeSchema.nullable(),
  /** `null` until the mail server has accepted a final notice. A hold or a change of recipient ends it. */
  finalNotice: finalNoticeSchema.nullable(),
  forwardAddress: z.string().nullable(),
  /** The number on the label that a forwarded item left with. */
  forwardTrackingNumber: z.string().nullable(),
  pickupProofId: z.string().nullable(),
  /** From `receivedAt` to the pickup; stored so that an aggregation query can average it. */
  pickupDurationMs: z.number().nullable(),

  createdBy: z.string(),
  receivedAt: timeSchema,
  notifiedAt: timeSchema.nullable(),
  remindedAt: timeSchema.nullable(),
  closedAt: timeSchema.nullable(),
  closedByName: z.string().nullable(),
  /** True once its addressee has been erased. Only what is counted remains. */
  isErased: z.boolean(),
});

export type Item = z.infer<typeof itemSchema>;
export type ItemPhoto = Pick<Item, 'photoKey' | 'photoFraming'>;

type ItemInput = Pick<Item, 'id' | 'orgId' | 'direction' | 'createdBy' | 'receivedAt'> & Partial<Item>;

export function buildItem(input: ItemInput): Item {
  return {
    status: input.direction === 'inbound' ? 'unmatched' : 'draft',
    photoKey: null,
    photoFraming: null,
    carrier: null,
    trackingNumber: null,
    retailer: null,
    senderName: null,
    senderAddress: null,
    recipientNameRaw: null,
    unitRaw: null,
    businessNameRaw: null,
    destinationAddress: null,
    fieldConfidence: {},
    nameSpans: [],
    extractionStatus: 'manual',
    recipientId: null,
    householdName: null,
    isInPerson: false,
    matchConfidence: 0,
    suggestions: [],
    matchDoubt: null,
    recipientVersion: 0,
    packageNumber: null,
    replacedPackageNumber: null,
    mailroomId: FIRST_MAILROOM_ID,
    transfer: null,
    location: null,
    shelfVersion: 0,
    isMissing: false,
    notes: null,
    perishable: false,
    isLetter: false,
    isDamaged: false,
    damageNote: null,
    damagePhotoKeys: [],
    batchId: null,
    inReview: false,
    mayHaveDuplicate: false,
    keptTrackingNumber: null,
    previousItemId: null,
    isRepeatArrival: false,
    pendingEmailId: null,
    isNotificationUnconfirmed: false,
    emailFailure: null,
    openRequestId: null,
    holdUntil: null,
    finalNotice: null,
    forwardAddress: null,
    forwardTrackingNumber: null,
    pickupProofId: null,
    pickupDurationMs: null,
    notifiedAt: null,
    remindedAt: null,
    closedAt: null,
    closedByName: null,
    isErased: false,
    ...input,
  };
}
