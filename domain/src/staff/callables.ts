import {z} from 'zod';
import {deliveryStateSchema} from '../emails/outboxEmail';
import {createNameSchema} from '../organisations/name';
import {timeZoneSchema} from '../organisations/timeZone';
import {defineCallable, emptyResponseSchema} from '../shared/callable';
import {emailSchema, idSchema} from '../shared/fields';
import {roleSchema} from './staffUser';

const nameSchema = createNameSchema('Enter a name');

const invitationResultSchema = z.object({staffId: z.string(), delivery: deliveryStateSchema});

export const invitationFormSchema = z.object({displayName: nameSchema, email: emailSchema, role: roleSchema});
export type InvitationForm = z.infer<typeof invitationFormSchema>;

export const createOrganisationCallable = defineCallable({
  name: 'createOrganisation',
  access: 'support',
  request: z.object({
    organisationId: idSchema,
    name: nameSchema,
    timeZone: timeZoneSchema,
    adminName: nameSchema,
    adminEmail: emailSchema,
  }),
  response: invitationResultSchema,
  timeoutMs: 60_000,
});

export const inviteStaffCallable = defineCallable({
  name: 'inviteStaff',
  access: 'admin',
  request: invitationFormSchema.extend({emailId: idSchema}),
  response: invitationResultSchema,
  timeoutMs: 60_000,
});

export const resendInvitationCallable = defineCallable({
  name: 'resendInvitation',
  access: 'admin',
  request: z.object({emailId: idSchema, staffId: idSchema}),
  response: invitationResultSchema,
  timeoutMs: 60_000,
});

/** Removes someone who has never signed in, which frees their address for any organisation. */
export const withdrawInvitationCallable = defineCallable({
  name: 'withdrawInvitation',
  access: 'admin',
  request: z.object({staffId: idSchema}),
  response: emptyResponseSchema,
});

/** Changes a staff member's role, or deactivates or reactivates them. An absent field keeps its value. */
export const updateStaffCallable = defineCallable({
  name: 'updateStaff',
  access: 'admin',
  request: z.object({staffId: idSchema, role: roleSchema.optional(), active: z.boolean().optional()}),
  response: emptyResponseSchema,
});
