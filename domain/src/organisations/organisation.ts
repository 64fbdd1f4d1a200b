import {z} from 'zod';
import {buildMailroom, mailroomSchema} from '../mailrooms/mailroom';
import {requestTypeSchema, type RequestType} from '../requests/actionRequest';
import {documentSchema, timeSchema} from '../shared/fields';
import {shelfRenameSchema} from '../shelves/shelfNames';

export const DEFAULT_BRAND_COLOR = '#1A2B4A';

export const organisationSchema = documentSchema.extend({
  name: z.string(),
  /** A PNG as a `data:` URL. */
  logoUrl: z.string().nullable(),
  brandColor: z.string(),
  senderName: z.string(),
  /** The mailroom's own address, used as Reply-To. */
  replyToEmail: z.string(),
  /** The opening text of the arrival e-mail, with placeholders. */
  templateText: z.string(),
  staleDays: z.number(),
  timeZone: z.string(),
  mailrooms: z.array(mailroomSchema),
  /** Gives a shelf's current name for one that a phone stored earlier. */
  shelfRenames: z.array(shelfRenameSchema),
  /** Whether new packages get a number to write on the box. */
  hasPackageNumbers: z.boolean(),
  /** What recipients can ask for, in no order. It does not limit what staff do. */
  offeredServices: z.array(requestTypeSchema),
  /** Days to keep the photos of closed items; `null` keeps them. */
  photoRetentionDays: z.number().nullable(),
  /** The retention job has finished every item that closed before this time. */
  photosDeletedUntil: timeSchema,
  createdAt: timeSchema,
});

export type Organisation = z.infer<typeof organisationSchema>;

type OrganisationInput = Pick<Organisation, 'id' | 'name' | 'replyToEmail' | 'timeZone' | 'createdAt'>;

export function buildOrganisation(input: OrganisationInput): Organisation {
  return {
    orgId: input.id,
    logoUrl: null,
    brandColor: DEFAULT_BRAND_COLOR,
    senderName: input.name,
    templateText: 'Hi {firstName}, you have {packages} ready to collect at {organisation}.',
    staleDays: 7,
    mailrooms: [buildMailroom()],
    shelfRenames: [],
    hasPackageNumbers: true,
    offeredServices: [...requestTypeSchema.options],
    photoRetentionDays: null,
    photosDeletedUntil: 0,
    ...input,
  };
}

/** Returns the offered services in the order of their buttons. */
export function listOfferedServices({offeredServices}: Organisation): RequestType[] {
  return requestTypeSchema.options.filter(type => offeredServices.includes(type));
}
