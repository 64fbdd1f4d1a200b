import {z} from 'zod';
import {isCompleteName} from '../matching/alias';
import {
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
  idSchema,
} from '../shared/fields';
import {MAX_ALIAS_COUNT} from './recipient';

/** The fields that a roster file can hold. */
export const recipientDetailsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter their name'),
  email: emailSchema,
  unit: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
  businessName: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export type RecipientDetails = z.output<typeof recipientDetailsSchema>;

export const aliasSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the name as labels spell it').refine(
  isCompleteName,
  'Enter a first and last name. An initial could fit someone else.',
);

/** The fields that an admin edits. */
export const recipientFieldsSchema = recipientDetailsSchema.extend({
  aliases: z
    .array(aliasSchema)
    .max(MAX_ALIAS_COUNT, `Keep ${MAX_ALIAS_COUNT} other names or fewer`)
    .transform(aliases => [...new Set(aliases)]),
  designatedPickupId: idSchema.nullable(),
});
