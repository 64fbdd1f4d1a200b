import {MAX_NAME_LENGTH, createRequiredTextSchema} from '../shared/fields';

/** A name that appears in e-mail headers, so it has no line breaks or other control characters. */
export function createNameSchema(emptyMessage: string) {
  return createRequiredTextSchema(MAX_NAME_LENGTH, emptyMessage).regex(/^\P{Cc}*$/u, 'Use a single line of text');
}
