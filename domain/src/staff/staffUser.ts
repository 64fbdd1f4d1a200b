import {z} from 'zod';
import {documentSchema, timeSchema} from '../shared/fields';

export const roleSchema = z.enum(['admin', 'staff']);
export type Role = z.infer<typeof roleSchema>;

/** `id` is the Firebase Authentication uid. */
export const staffUserSchema = documentSchema.extend({
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  active: z.boolean(),
  biometricEnabled: z.boolean(),
  alertsReadAt: timeSchema,
  /** The `yyyy-MM` month of the next report to e-mail to this admin; `null` while they want none. */
  nextReportMonth: z.string().nullable(),
  createdAt: timeSchema,
  /** When the invitation was accepted; `null` until the first sign-in. */
  joinedAt: timeSchema.nullable(),
  /** A sign-in from before this time gives no access. */
  sessionsValidFrom: timeSchema,
});

export type StaffUser = z.infer<typeof staffUserSchema>;

/** The only fields that a staff member may write, and only on their own document. */
export type StaffPreferences = Pick<StaffUser, 'biometricEnabled' | 'displayName' | 'alertsReadAt'>;

type StaffUserInput = Pick<StaffUser, 'id' | 'orgId' | 'email' | 'displayName' | 'role' | 'createdAt'>;

export function buildStaffUser(input: StaffUserInput): StaffUser {
  return {
    active: true,
    biometricEnabled: false,
    alertsReadAt: input.createdAt,
    nextReportMonth: null,
    joinedAt: null,
    sessionsValidFrom: 0,
    ...input,
  };
}
