import {z} from 'zod';
import {directionSchema} from '../items/item';
import {mailroomIdSchema} from '../mailrooms/mailroom';
import {leasedNumberSchema} from '../packageNumbers/packageNumber';
import {defineCallable, emptyResponseSchema} from '../shared/callable';
import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  createOptionalTextSchema,
  idSchema,
  timeSchema,
} from '../shared/fields';
import type {LabelFieldName} from '../labels/labelFields';
import {MAX_DAMAGE_PHOTO_COUNT} from './damagePhotos';
import {MAX_BARCODE_COUNT, MAX_BARCODE_LENGTH} from './phoneBarcodes';

export const MAX_LABEL_FIELD_LENGTHS: Record<LabelFieldName, number> = {
  carrier: MAX_SHORT_TEXT_LENGTH,
  trackingNumber: 60,
  retailer: MAX_NAME_LENGTH,
  senderName: MAX_NAME_LENGTH,
  senderAddress: MAX_ADDRESS_LENGTH,
  recipientNameRaw: MAX_NAME_LENGTH,
  unitRaw: MAX_SHORT_TEXT_LENGTH,
  businessNameRaw: MAX_NAME_LENGTH,
  destinationAddress: MAX_ADDRESS_LENGTH,
};

const MAX_DAMAGE_NOTE_LENGTH = 300;

const locationSchema = createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH);

/** What staff can type about an item. The edit form and the server both validate with it. */
export const itemDetailsSchema = z.object({
  carrier: createOptionalTextSchema(MAX_LABEL_FIELD_LENGTHS.carrier),
  trackingNumber: createOptionalTextSchema(MAX_LABEL_FIELD_LENGTHS.trackingNumber).transform(
    text => text?.replace(/\s/g, '').toUpperCase() ?? null,
  ),
  retailer: createOptionalTextSchema(MAX_LABEL_FIELD_LENGTHS.retailer),
  senderName: createOptionalTextSchema(MAX_LABEL_FIELD_LENGTHS.senderName),
  senderAddress: createOptionalTextSchema(MAX_LABEL_FIELD_LENGTHS.senderAddress),
  recipientNameRaw: createOptionalTextSchema(MAX_LABEL_FIELD_LENGTHS.recipientNameRaw),
  unitRaw: createOptionalTextSchema(MAX_LABEL_FIELD_LENGTHS.unitRaw),
  destinationAddress: createOptionalTextSchema(MAX_LABEL_FIELD_LENGTHS.destinationAddress),
  location: locationSchema,
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  perishable: z.boolean(),
  isLetter: z.boolean(),
  isDamaged: z.boolean(),
  damageNote: createOptionalTextSchema(MAX_DAMAGE_NOTE_LENGTH),
});

export type ItemDetails = z.output<typeof itemDetailsSchema>;

/** Saves the label's spelling of the name as an alias of the item's recipient, if the label then matches them. */
const saveAliasSchema = z.boolean().default(false);
const aliasResponseSchema = z.object({isAliasSaved: z.boolean()});

export const createBatchCallable = defineCallable({
  name: 'createBatch',
  access: 'staff',
  /** `takenBy` is the staff member who scanned the batch; someone else may be uploading it. */
  request: z.object({batchId: idSchema, mailroomId: mailroomIdSchema, takenBy: idSchema}),
  response: emptyResponseSchema,
});

export const extractItemCallable = defineCallable({
  name: 'extractItem',
  access: 'staff',
  request: z.discriminatedUnion('warmUp', [
    z.object({
      warmUp: z.literal(false).optional(),
      /** Also the key that the photo was uploaded under. */
      itemId: idSchema,
      direction: directionSchema,
      batchId: idSchema.nullable(),
      mailroomId: mailroomIdSchema,
      location: locationSchema,
      takenBy: idSchema,
      takenAt: timeSchema,
      /** The label's barcodes, as the phone decoded them from its live picture. */
      barcodes: z.array(z.string().max(MAX_BARCODE_LENGTH)).max(MAX_BARCODE_COUNT).nullish(),
      /** The number that the phone showed at the shutter. Without one, the server chooses. */
      leasedNumber: leasedNumberSchema.nullish(),
    }),
    // Only starts the reader. It is not a callable of its own, because it must reach this function's instances.
    z.object({warmUp: z.literal(true)}),
  ]),
  response: emptyResponseSchema,
  timeoutMs: 60_000,
});

/** Logs an inbound item that has no photo. */
export const addItemCallable = defineCallable({
  name: 'addItem',
  access: 'staff',
  request: z.object({
    itemId: idSchema,
    batchId: idSchema.nullable(),
    mailroomId: mailroomIdSchema,
    details: itemDetailsSchema.partial(),
    recipientId: idSchema.nullable(),
    saveAlias: saveAliasSchema,
  }),
  /** `isCreated` is false when `itemId` already exists, and then none of the request's values is applied. */
  response: aliasResponseSchema.extend({isCreated: z.boolean()}),
});

export const updateItemCallable = defineCallable({
  name: 'updateItem',
  access: 'staff',
  request: z.object({
    itemId: idSchema,
    /** Only the fields to change or to confirm, so that two people's edits of different fields both hold. */
    details: itemDetailsSchema.partial().default({}),
    /** Replaces the item's damage photos. Each new one was uploaded under a key from `getDamagePhotoKey`. */
    damagePhotoKeys: z.array(idSchema).max(MAX_DAMAGE_PHOTO_COUNT).nullish(),
    /** The addressee of an inbound item, or the sender of an outbound one. */
    recipientId: idSchema.nullish(),
    /** Sets an inbound item that has not been notified back to unmatched, unless `recipientId` names someone. */
    clearRecipient: z.boolean().default(false),
    saveAlias: saveAliasSchema,
  }),
  response: aliasResponseSchema,
});

/** Ends a batch's review without notifying anyone. */
export const finishBatchCallable = defineCallable({
  name: 'finishBatch',
  access: 'staff',
  request: z.object({batchId: idSchema}),
  response: emptyResponseSchema,
});

/** Confirms that an item is a package of its own, although another open one has its tracking number. */
export const keepDuplicateCallable = defineCallable({
  name: 'keepDuplicate',
  access: 'staff',
  request: z.object({itemId: idSchema}),
  response: emptyResponseSchema,
});
