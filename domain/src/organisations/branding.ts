import {z} from 'zod';
import {TEMPLATE_PLACEHOLDERS} from '../notifications/template';
import {createRequiredTextSchema, emailSchema} from '../shared/fields';
import {createNameSchema} from './name';

export const MAX_TEMPLATE_LENGTH = 1000;
export const MAX_LOGO_UPLOAD_BYTES = 5_000_000;

/** Returns the first `{…}` that is not a placeholder, or the first unpaired brace. */
function findUnknownPlaceholder(text: string): string | undefined {
  const knownPlaceholders = TEMPLATE_PLACEHOLDERS.map(name => `{${name}}`);
  return text.match(/\{[^{}]*\}|[{}]/g)?.find(match => !knownPlaceholders.includes(match));
}

const templateTextSchema = createRequiredTextSchema(MAX_TEMPLATE_LENGTH, 'Write a message').superRefine(
  (text, context) => {
    const unknown = findUnknownPlaceholder(text);
    if (unknown) context.addIssue(`“${unknown}” is not a placeholder. Remove it or use one from the list.`);
  },
);

export const brandColorSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^#?[0-9A-F]{6}$/, 'Enter a colour code such as #1A2B4A')
  .transform(color => (color.startsWith('#') ? color : `#${color}`));

export const brandingSchema = z.object({
  brandColor: brandColorSchema,
  senderName: createNameSchema('Enter the name that e-mails come from'),
  replyToEmail: emailSchema,
  templateText: templateTextSchema,
});

export type Branding = z.output<typeof brandingSchema>;
