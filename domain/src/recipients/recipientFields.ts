import {uniqWith} from 'es-toolkit/array';
import {z} from 'zod';
import {isCompleteName} from '../matching/alias';
import {
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
  idSchema,
} from '../shared/fields';
import {areNamesEqual} from './household';
import {MAX_ALIAS_COUNT, MAX_HOUSEHOLD_NAME_COUNT} from './recipient';

export const MAX_DESK_NOTE_LENGTH = 200;

/** At least three digits, with the punctuation of a written number and an optional extension. */
const PHONE_PATTERN = /^[+(]*(?:\d[ ()./-]*){3,}(?:(?:x|ext\.?) ?\d+)?$/i;

export const householdNameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter their name');

/** The rule of each field that an admin types or imports. A blank text is `null`. */
export const RECIPIENT_FIELD_SCHEMAS = {
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter their name'),
  preferredName: createOptionalTextSchema(MAX_NAME_LENGTH),
  email: createOptionalTextSchema(MAX_EMAIL_LENGTH).pipe(emailSchema.nullable()),
  phone: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH).refine(
    phone => phone === null || PHONE_PATTERN.test(phone),
    'Enter a phone number, such as 555 010 0123',
  ),
  externalId: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
  building: createOptionalTextSchema(MAX_NAME_LENGTH),
  unit: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
  businessName: createOptionalTextSchema(MAX_NAME_LENGTH),
  deskNote: createOptionalTextSchema(MAX_DESK_NOTE_LENGTH),
  householdNames: z
    .array(householdNameSchema)
    .max(MAX_HOUSEHOLD_NAME_COUNT, `A household has ${MAX_HOUSEHOLD_NAME_COUNT} other people at most`)
    .transform(names => uniqWith(names, areNamesEqual)),
};

export const aliasSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the name as labels spell it').refine(
  isCompleteName,
  'Enter a first and last name. An initial could fit someone else.',
);

const profileSchema = z.object({...RECIPIENT_FIELD_SCHEMAS, isMailContact: z.boolean()});

/** The fields of a recipient whom an admin adds. Only the name is required. */
export const newRecipientSchema = profileSchema.partial().required({name: true});

/** The fields that an admin edits. */
export const recipientFieldsSchema = profileSchema.extend({
  aliases: z
    .array(aliasSchema)
    .max(MAX_ALIAS_COUNT, `Keep ${MAX_ALIAS_COUNT} other names or fewer`)
    .transform(aliases => [...new Set(aliases)]),
  designatedPickupId: idSchema.nullable(),
});
