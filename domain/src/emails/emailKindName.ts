import {z} from 'zod';

/** The server defines each kind in its feature, and the app has a label for each. */
export const emailKindNameSchema = z.enum([
  'arrival',
  'reminder',
  'final_notice',
  'new_code',
  'hold_ended',
  'hold_changed',
  'transfer_arrived',
  'item_closed',
  'item_reassigned',
  'request_resolved',
  'pickup_receipt',
  'item_record',
  'outbound_sent',
  'pickup_person_confirmation',
  'pickup_person_changed',
  'guest_confirmation',
  'away_confirmation',
  'away_set',
  'monthly_report',
  'invitation',
  'sign_in_code',
  'support_request',
  'branding_test',
]);

export type EmailKindName = z.infer<typeof emailKindNameSchema>;

const COLLECTION_EMAIL_KINDS: EmailKindName[] = [
  'arrival',
  'reminder',
  'final_notice',
  'new_code',
  'hold_ended',
  'transfer_arrived',
];

/** Each of these carries a pickup code that covers all the recipient's items, so any one replaces the others. */
export function isCollectionEmail(kind: EmailKindName): boolean {
  return COLLECTION_EMAIL_KINDS.includes(kind);
}
