import {z} from 'zod';

export const errorCodeSchema = z.enum([
  // Transport
  'offline',
  'timeout',
  'unknown',
  // Access and input
  'unauthenticated',
  'permission_denied',
  'invalid_request',
  'not_found',
  'rate_limited',
  // Sign-in and staff
  'wrong_credentials',
  'too_many_sign_ins',
  'wrong_sign_in_code',
  'account_in_use',
  'invitation_accepted',
  'last_admin',
  // Mailrooms
  'mailroom_name_in_use',
  'too_many_mailrooms',
  'too_many_shelves',
  'last_mailroom',
  'mailroom_closed',
  'mailroom_not_empty',
  'migration_pending',
  // Media
  'not_an_image',
  'image_too_large',
  'storage_full',
  'capture_unreadable',
  // Items
  'batch_full',
  'item_closed',
  'status_conflict',
  'item_in_transit',
  'item_missing',
  'recipient_archived',
  'recipient_required',
  'shelf_exists',
  // E-mails
  'email_expired',
  // Reports
  'export_too_large',
  'report_incomplete',
  // Pickup
  'collector_not_allowed',
  'wrong_pickup_code',
  'pickup_code_expired',
  'pickup_code_locked',
  // Requests
  'request_resolved',
  'hold_date_passed',
  'photo_required',
  // Recipients
  'email_in_use',
  'external_id_in_use',
  'no_email',
  'invalid_roster',
  'items_open',
  'name_mismatch',
]);

export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The form in which an `AppError` travels in a callable's error details. */
export const errorDetailsSchema = z.object({
  code: errorCodeSchema,
  parameters: z.record(z.string(), z.union([z.string(), z.number()])),
});

type ErrorParameters = z.infer<typeof errorDetailsSchema>['parameters'];

/** An expected failure. `message` is for developers; the app translates `code` with `parameters` for its users. */
export class AppError extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly parameters: ErrorParameters = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}
