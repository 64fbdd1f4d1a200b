import {z} from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_SHORT_TEXT_LENGTH = 40;

/** A document id or media key. The character set keeps it to one Firestore path segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/, 'Use 1 to 128 letters, digits or hyphens');

/** Every stored time is a count of milliseconds since the Unix epoch. */
export const timeSchema = z.number().int().nonnegative();

export const confidenceSchema = z.number().min(0).max(1);

/** An unquoted RFC 5322 local part, and a domain that may be internationalised. Zod's default refuses `&` and `ü`. */
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(?:\.[\w!#$%&'*+/=?^`{|}~-]+)*@(?:[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .max(MAX_EMAIL_LENGTH, `Use ${MAX_EMAIL_LENGTH} characters or fewer`)
  .pipe(z.email({pattern: EMAIL_PATTERN, error: 'Enter a valid e-mail address'}));

/** A lone surrogate, which UTF-8 cannot encode, or a control character other than a tab or line break. */
const INVALID_CHARACTER_PATTERN = /\p{Cs}|(?![\t\n\r])\p{Cc}/u;

/** A field no longer than a name is one line, since it can appear in an e-mail header. Longer ones may have several. */
function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer`)
    .refine(text => !INVALID_CHARACTER_PATTERN.test(text), 'This has a hidden or broken character. Type it again.')
    .refine(text => maxLength > MAX_NAME_LENGTH || !/[\t\n\r]/.test(text), 'Use a single line of text');
}

export function createRequiredTextSchema(maxLength: number, emptyMessage = 'Fill this in') {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Parses a blank string as `null`, so that "no value" has one stored form. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullable()
    .transform(text => text || null);
}

/** Admits twice `maxByteCount`, so that a file near the limit gets its handler's more helpful error. */
export function createBase64Schema(maxByteCount: number) {
  return z.string().max(Math.ceil((2 * maxByteCount) / 3) * 4, `Use a file of ${maxByteCount} bytes or fewer`);
}

export function createIdListSchema(maxCount: number) {
  return z
    .array(idSchema)
    .min(1, 'Choose at least one')
    .max(maxCount, `Choose ${maxCount} or fewer`)
    .transform(ids => [...new Set(ids)]);
}

/** The fields of every document that belongs to an organisation. */
export const documentSchema = z.object({id: z.string(), orgId: z.string()});
