import {z} from 'zod';
import {FIRST_MAILROOM_ID} from '../mailrooms/mailroom';
import {documentSchema, timeSchema} from '../shared/fields';

export const requestTypeSchema = z.enum(['hold', 'forward', 'snap_send', 'discard']);
export type RequestType = z.infer<typeof requestTypeSchema>;

/** The names that recipients and staff see, as on the e-mail's buttons. */
export const REQUEST_TYPE_LABELS: Record<RequestType, string> = {
  hold: 'Hold',
  forward: 'Forward',
  snap_send: 'Snap and send',
  discard: 'Discard',
};

/** The statuses in which a request still needs staff. */
export const UNRESOLVED_REQUEST_STATUSES = ['open', 'accepted'] as const;

export const actionRequestSchema = documentSchema.extend({
  itemId: z.string(),
  /** The item's mailroom. While the request is unresolved, it follows the item. */
  mailroomId: z.string(),
  recipientId: z.string(),
  type: requestTypeSchema,
  forwardAddress: z.string().nullable(),
  holdUntil: timeSchema.nullable(),
  /** `cancelled` means that the item closed, or its recipient or their address changed, before staff resolved it. */
  status: z.enum([...UNRESOLVED_REQUEST_STATUSES, 'completed', 'declined', 'cancelled']),
  reason: z.string().nullable(),
  /** The pages of a completed `snap_send`, in order. Empty after their retention period. */
  resultPhotoKeys: z.array(z.string()),
  /** The number of pages that were sent. Retention leaves it. */
  pageCount: z.number(),
  forwardTrackingNumber: z.string().nullable(),
  createdAt: timeSchema,
  resolvedAt: timeSchema.nullable(),
  resolvedByName: z.string().nullable(),
});

export type ActionRequest = z.infer<typeof actionRequestSchema>;

type ActionRequestInput = Pick<ActionRequest, 'id' | 'orgId' | 'itemId' | 'recipientId' | 'type' | 'createdAt'> &
  Partial<ActionRequest>;

export function buildActionRequest(input: ActionRequestInput): ActionRequest {
  return {
    mailroomId: FIRST_MAILROOM_ID,
    status: 'open',
    forwardAddress: null,
    holdUntil: null,
    reason: null,
    resultPhotoKeys: [],
    pageCount: 0,
    forwardTrackingNumber: null,
    resolvedAt: null,
    resolvedByName: null,
    ...input,
  };
}

export function isRequestUnresolved({status}: ActionRequest): boolean {
  return UNRESOLVED_REQUEST_STATUSES.some(unresolvedStatus => unresolvedStatus === status);
}
