import {z} from 'zod';
import {failureReasonSchema} from '../emails/emailFailure';
import {emailKindNameSchema} from '../emails/emailKindName';
import {requestTypeSchema} from '../requests/actionRequest';
import {documentSchema, timeSchema} from '../shared/fields';

const emailParametersSchema = z.object({
  kind: emailKindNameSchema,
  /** The addressee's. */
  name: z.string().nullable(),
  reason: failureReasonSchema,
  serverReply: z.string().nullable(),
});

/** What an alert says. The app words it. */
const alertMessageSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.literal('request_opened'),
    parameters: z.object({requestType: requestTypeSchema, name: z.string(), carrier: z.string().nullable()}),
  }),
  z.object({code: z.enum(['email_failed', 'email_delayed', 'mail_outage']), parameters: emailParametersSchema}),
  z.object({code: z.literal('more_emails_failed'), parameters: z.object({})}),
  z.object({code: z.literal('mailroom_reopened'), parameters: z.object({mailroomName: z.string()})}),
  /** An alert that was stored as sentences, before alerts had codes. */
  z.object({code: z.literal('text'), parameters: z.object({title: z.string(), body: z.string()})}),
]);

export type AlertMessage = z.infer<typeof alertMessageSchema>;

/** `itemId` is the item that the alert opens. Without one it opens the list of failed e-mails. */
export type Alert = AlertMessage & {itemId: string | null};

export const staffAlertSchema = documentSchema
  .extend({staffId: z.string(), itemId: z.string().nullable(), createdAt: timeSchema})
  .and(alertMessageSchema);

export type StaffAlert = z.infer<typeof staffAlertSchema>;
