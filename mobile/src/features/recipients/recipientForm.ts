import type {Recipient} from '@postnook/domain/recipients/recipient';
import {RECIPIENT_FIELD_SCHEMAS} from '@postnook/domain/recipients/recipientFields';
import {z} from 'zod';

/** A line break, a semicolon, or a comma between two whole names, which leaves "Costa, Marta" as one. */
const NAME_SEPARATOR_PATTERN = /[\n;]|(?<=\S \S+), *(?=\S+ \S)/;

/** The household is one text field, so an error in any name is that field's. */
const householdTextSchema = z.string().transform((text, context) => {
  const names = text.split(NAME_SEPARATOR_PATTERN).filter(name => name.trim() !== '');
  const {data, error} = RECIPIENT_FIELD_SCHEMAS.householdNames.safeParse(names);
  if (error) context.addIssue({code: 'custom', message: error.issues[0]?.message});
  return data ?? z.NEVER;
});

export const recipientFormSchema = z.object({
  ...RECIPIENT_FIELD_SCHEMAS,
  householdNames: householdTextSchema,
  isMailContact: z.boolean(),
});

export type RecipientFormInput = z.input<typeof recipientFormSchema>;
export type RecipientFormValues = z.output<typeof recipientFormSchema>;

export function getFormValues(recipient: Partial<Recipient>): RecipientFormInput {
  return {
    name: recipient.name ?? '',
    preferredName: recipient.preferredName ?? '',
    email: recipient.email ?? '',
    phone: recipient.phone ?? '',
    externalId: recipient.externalId ?? '',
    building: recipient.building ?? '',
    unit: recipient.unit ?? '',
    businessName: recipient.businessName ?? '',
    isMailContact: recipient.isMailContact ?? false,
    householdNames: recipient.householdNames?.join('\n') ?? '',
    deskNote: recipient.deskNote ?? '',
  };
}
