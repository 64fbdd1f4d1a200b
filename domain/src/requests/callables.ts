import {z} from 'zod';
import {forwardTrackingFormSchema} from '../items/callables';
import {MAX_MEDIA_BYTES} from '../media/mediaStore';
import {defineCallable, emptyResponseSchema} from '../shared/callable';
import {createBase64Schema, createIdListSchema, createRequiredTextSchema, idSchema} from '../shared/fields';
import {requestTypeSchema} from './actionRequest';
import {MAX_SCAN_PAGE_COUNT} from './scanLimits';

export const MAX_REASON_LENGTH = 300;

export const declineFormSchema = z.object({
  reason: createRequiredTextSchema(MAX_REASON_LENGTH, 'Tell them why, in a few words'),
});

const resolutionSchema = z.discriminatedUnion('action', [
  z.object({action: z.literal('accept')}),
  // Each field is ignored for the other types of request.
  forwardTrackingFormSchema.partial().extend({
    action: z.literal('complete'),
    /** The keys of `putScanPage`, in page order. A `snap_send` request requires them. */
    resultPhotoKeys: createIdListSchema(MAX_SCAN_PAGE_COUNT).optional(),
  }),
  declineFormSchema.extend({action: z.literal('decline')}),
]);

export type Resolution = z.infer<typeof resolutionSchema>;

export const resolveRequestCallable = defineCallable({
  name: 'resolveRequest',
  access: 'staff',
  request: z.object({requestId: idSchema, resolution: resolutionSchema}),
  response: emptyResponseSchema,
});

/** Like `putMedia`, but stores the photo as an upright JPEG of at most MAX_SCAN_PAGE_BYTES. */
export const putScanPageCallable = defineCallable({
  name: 'putScanPage',
  access: 'staff',
  request: z.object({key: idSchema, base64: createBase64Schema(MAX_MEDIA_BYTES)}),
  response: emptyResponseSchema,
  timeoutMs: 60_000,
});

/** Changes one service, so that two admins' changes of different services both hold. */
export const setServiceOfferedCallable = defineCallable({
  name: 'setServiceOffered',
  access: 'admin',
  request: z.object({type: requestTypeSchema, isOffered: z.boolean()}),
  response: emptyResponseSchema,
});
