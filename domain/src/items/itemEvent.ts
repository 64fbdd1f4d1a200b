import {z} from 'zod';
import {requestTypeSchema} from '../requests/actionRequest';
import {documentSchema, timeSchema} from '../shared/fields';
import {ITEM_ACTIONS} from './status';

/** Events that leave the status as it is. Each status change is an event of its action's kind. */
const ANNOTATION_KINDS = [
  'scanned',
  'added_by_hand',
  'logged_again',
  'label_read',
  'label_unreadable',
  'edited',
  'moved',
  'shelf_renamed',
  'missing',
  'found',
  'transfer_sent',
  'transfer_received',
  'transfer_undone',
  'duplicate_found',
  'duplicate_kept',
  'address_missing',
  'address_added',
  'recipient_merged',
  'email_resent',
  'email_failed',
  'reminder_sent',
  'record_sent',
  'final_notice_sent',
  'final_date_passed',
  'request_opened',
  'request_accepted',
  'request_completed',
  'request_declined',
  'request_cancelled',
] as const;

export const itemEventKindSchema = z.enum([...ITEM_ACTIONS, ...ANNOTATION_KINDS]);
export type ItemEventKind = z.infer<typeof itemEventKindSchema>;

/** The values that the app words an event with. */
const eventParametersSchema = z.object({
  /** The recipient or the collector, as named at the time. */
  personName: z.string().nullish(),
  /** As named at the time. */
  mailroomName: z.string().nullish(),
  location: z.string().nullish(),
  forwardAddress: z.string().nullish(),
  /** The last day of a hold, as `yyyy-MM-dd` in the organisation's time zone. */
  holdDate: z.iso.date().nullish(),
  /** The last day to collect, in the same form. */
  finalDate: z.iso.date().nullish(),
  requestType: requestTypeSchema.nullish(),
  /** The number of pages that a Snap and send mailed. */
  pageCount: z.number().nullish(),
  /** Text that a staff member typed. */
  reason: z.string().nullish(),
  serverReply: z.string().nullish(),
});

export type EventParameters = z.infer<typeof eventParametersSchema>;

export const itemEventSchema = documentSchema.extend({
  itemId: z.string(),
  kind: itemEventKindSchema,
  actorId: z.string(),
  actorName: z.string(),
  at: timeSchema,
  /** Orders the events that one transaction writes for an item, which share `at`. */
  sequence: z.number(),
  parameters: eventParametersSchema,
});

export type ItemEvent = z.infer<typeof itemEventSchema>;

/** Returns whether `event` says whose the item is. A pickup or a courier's handover names its collector instead. */
export function isAssignmentEvent({kind, parameters}: ItemEvent): boolean {
  // The choice of an outbound item's sender is recorded as an edit.
  if (kind === 'edited') return Boolean(parameters.personName);
  return kind === 'set_recipient' || kind === 'change_recipient' || kind === 'clear_recipient';
}

/** A staff member, a recipient or the server. */
export interface Actor {
  id: string;
  name: string;
}

export const SYSTEM_ACTOR: Actor = {id: 'system', name: 'Postnook'};
