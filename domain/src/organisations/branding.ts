import {z} from 'zod';
import {TEMPLATE_PLACEHOLDERS} from '../notifications/template';
import {createRequiredTextSchema, emailSchema} from '../shared/fields';
import {createNameSchema} from './name';
import {DEFAULT_BRAND_COLOR} from './organisation';

const MAX_TEMPLATE_LENGTH = 1000;

/** At one byte a pixel these keep the stored logo under 80 KB; every phone reads it and every e-mail carries it. */
export const MAX_LOGO_WIDTH_PIXELS = 480;
export const MAX_LOGO_HEIGHT_PIXELS = 160;

export const BRAND_COLOR_PRESETS = [
  {name: 'navy', color: DEFAULT_BRAND_COLOR},
  {name: 'blue', color: '#1D4ED8'},
  {name: 'teal', color: '#0F766E'},
  {name: 'gold', color: '#D4AF37'},
  {name: 'red', color: '#9F1239'},
  {name: 'purple', color: '#6D28D9'},
] as const;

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
